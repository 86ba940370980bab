import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice, Screen, StatusMessage } from '@/design-system';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useRefreshDiary } from '@/hooks/useRefreshDiary';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';

import { deleteAllData } from './deleteAllData';
import { DeletionForm } from './DeletionForm';

const TITLE = 'Delete all data';

export function DeleteDataScreen(): ReactNode {
  const diary = useDiary();
  const services = useServices();
  const refreshDiary = useRefreshDiary();
  const deletion = useExclusiveMutation({
    // A failure can come after the rows are gone.
    mutationFn: () => deleteAllData(diary, services).finally(refreshDiary),
  });

  if (deletion.isSuccess) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={() => router.dismissTo('/')} />}>
        <StatusMessage
          icon="check"
          tone="success"
          title="All data deleted"
          message="Your diary is empty. Your account and settings have not changed."
        />
      </Screen>
    );
  }
  return (
    <DeletionForm
      title={TITLE}
      description="This removes every meal, photo, recording, glucose reading, product and report from this phone. Your account stays."
      isPending={deletion.isPending}
      errorNotice={
        deletion.isError && (
          <Notice
            tone="danger"
            message="Not everything could be deleted. Check that your phone has free space, then try again."
          />
        )
      }
      onConfirm={deletion.mutate}
    />
  );
}
