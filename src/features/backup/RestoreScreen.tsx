import type { ReactNode } from 'react';

import { Button, Screen, StatusMessage } from '@/design-system';
import { formatDate } from '@/domain/dates';
import { type Fact, FactList } from '@/features/settings/FactList';
import { useHaptics } from '@/hooks/useHaptics';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { getOperationMarker } from '@/providers/operationMarkers';
import { useServices } from '@/providers/ServicesContext';

import { ArchiveError } from './ArchiveError';
import type { Archive } from './archiveReader';
import { DiaryCountsCard } from './DiaryCountsCard';
import { ProgressScreen } from './ProgressScreen';
import { restoreDiary } from './restoreDiary';
import { RestoreFailure } from './RestoreFailure';
import { RestoreSummary } from './RestoreSummary';
import { useArchivePicker } from './useArchivePicker';
import { useCancelableTask } from './useCancelableTask';

const TITLE = 'Restore';

const FACTS: Fact[] = [
  {
    icon: 'playlist-plus',
    title: 'Adds what is missing',
    text: 'That includes anything you have deleted since the export. Nothing is added twice.',
  },
  {
    icon: 'pencil-outline',
    title: 'Keeps your newer edits',
    text: 'If a meal is in both places, the later version is kept.',
  },
];

interface ArchiveRestoreProps {
  archive: Archive;
  onChooseFile: () => void;
}

function ArchiveRestore({ archive, onChooseFile }: ArchiveRestoreProps): ReactNode {
  const diary = useDiary();
  const { persistentFiles, preferenceStorage } = useServices();
  const refreshDiary = useRefreshDiary();
  const playHaptic = useHaptics();
  const task = useCancelableTask(async (options) => {
    const result = await getOperationMarker(preferenceStorage, diary.userId, 'restore')
      .trackOperation(() => restoreDiary(diary, persistentFiles, archive, options))
      .finally(refreshDiary);
    playHaptic('success');
    return result;
  });

  if (task.isRunning)
    return <ProgressScreen title={TITLE} label="Restoring your diary" task={task} />;
  if (task.result) return <RestoreSummary result={task.result} />;

  const canRestore = !(task.error instanceof ArchiveError);
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {canRestore && <Button label={task.error ? 'Retry' : 'Restore'} onPress={task.start} />}
          <Button
            variant={canRestore ? 'text' : 'primary'}
            label="Choose another file"
            onPress={onChooseFile}
          />
        </>
      }
    >
      {task.error ? (
        <RestoreFailure error={task.error} />
      ) : (
        <>
          <DiaryCountsCard
            title="In this export"
            detail={formatDate(archive.manifest.exportedAt)}
            counts={archive.manifest.counts}
          />
          <FactList title="What restoring does" facts={FACTS} />
        </>
      )}
    </Screen>
  );
}

export function RestoreScreen(): ReactNode {
  const { selection, isPicking, pickArchive } = useArchivePicker();
  if (isPicking) {
    return (
      <Screen title={TITLE}>
        <StatusMessage icon="spinner" title="Opening the file" />
      </Screen>
    );
  }
  if (selection && 'archive' in selection) {
    return <ArchiveRestore archive={selection.archive} onChooseFile={pickArchive} />;
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button label={selection ? 'Choose another file' : 'Choose file'} onPress={pickArchive} />
      }
    >
      {selection ? (
        <RestoreFailure error={selection.error} />
      ) : (
        <StatusMessage
          icon="backup-restore"
          title="Bring your diary back"
          message="Choose a ZIP file that you exported from Farro. You will see what it holds before anything is added."
        />
      )}
    </Screen>
  );
}
