import type { ReactNode } from 'react';

import { ProgressMessage, Screen } from '@/design-system';

import type { CancelableTask } from './useCancelableTask';

interface ProgressScreenProps {
  title: string;
  label: string;
  task: CancelableTask<unknown>;
}

export function ProgressScreen({ title, label, task }: ProgressScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <ProgressMessage
        title={label}
        message="Keep Farro open until this finishes."
        percent={task.percent}
        onCancel={task.cancel}
      />
    </Screen>
  );
}
