import type { ReactNode } from 'react';

import { ProgressMessage } from '@/design-system';

import { abortImportTask, useImportStore } from './importStore';

export function ImportProgress({ title, message }: { title: string; message: string }): ReactNode {
  const percent = useImportStore((state) => state.progressPercent);
  return (
    <ProgressMessage title={title} message={message} percent={percent} onCancel={abortImportTask} />
  );
}
