import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { updateProfile } from '@/db/profileRepository';
import { Button, Introduction, Notice, Screen, StatusMessage } from '@/design-system';
import { formatCount } from '@/domain/numbers';
import { type Fact, FactList } from '@/features/settings/FactList';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

import { StoredCountsCard } from './DiaryCountsCard';
import { exportDiary } from './exportDiary';
import { ProgressScreen } from './ProgressScreen';
import { useCancelableTask } from './useCancelableTask';

const TITLE = 'Export all data';

const FACTS: Fact[] = [
  {
    icon: 'cloud-off-outline',
    title: 'The server has no copy',
    text: 'Signing in on another phone does not bring your diary back.',
  },
  {
    icon: 'cellphone',
    title: 'Your phone’s own backup',
    text:
      Platform.OS === 'ios'
        ? 'An iCloud or computer backup of this iPhone includes your diary, unless you leave Farro out of it.'
        : 'Android’s cloud backup does not include your diary, so export it regularly.',
  },
  {
    icon: 'lock-open-variant-outline',
    title: 'Keep the file private',
    text: 'It has no password. Save it somewhere safe, away from this phone.',
  },
];

export function ExportScreen(): ReactNode {
  const diary = useDiary();
  const services = useServices();
  const sharing = useDiaryMutation({
    write: (_diary, path: string) =>
      services.documents.shareFile(services.cacheFiles.getUri(path), 'application/zip'),
    failureTitle: 'Could not save the export',
  });
  // The share sheet does not report whether the user saved the file or dismissed it.
  const confirmation = useDiaryMutation({
    write: ({ database }) => updateProfile(database, { lastExportedAt: new Date().toISOString() }),
    failureTitle: 'Could not record the date of this export',
    onSuccess: () => router.back(),
  });
  const task = useCancelableTask(async (options) => {
    const result = await exportDiary(diary, services, options);
    if (!options.signal.aborted) sharing.mutate(result.path);
    return result;
  });

  if (task.isRunning)
    return <ProgressScreen title={TITLE} label="Exporting your diary" task={task} />;
  if (task.error) {
    return (
      <Screen title={TITLE} footer={<Button label="Retry" onPress={task.start} />}>
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Could not export your diary"
          message={STORAGE_FAILURE_MESSAGE}
        />
      </Screen>
    );
  }
  if (task.result) {
    const { path, missingPhotoCount } = task.result;
    return (
      <Screen
        title={TITLE}
        footer={
          <>
            <Button label="I have saved it" onPress={confirmation.mutate} />
            <Button
              variant="text"
              label="Save the file again"
              onPress={() => sharing.mutate(path)}
            />
          </>
        }
      >
        <StatusMessage
          icon="folder-zip-outline"
          title="Your export is ready"
          message="Check that the file is where you saved it. It only protects your diary once it is off this phone."
        />
        {missingPhotoCount > 0 && (
          <Notice
            tone="warning"
            message={`Every meal is in the file, but ${formatCount(missingPhotoCount, 'photo')} could not be found on this phone.`}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={<Button icon="export-variant" label="Export" onPress={task.start} />}
    >
      <Introduction>
        Save your whole diary and its settings as one ZIP file, which Farro can restore on any
        phone.
      </Introduction>
      <StoredCountsCard />
      <FactList title="Good to know" facts={FACTS} />
    </Screen>
  );
}
