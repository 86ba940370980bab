import type { ReactNode } from 'react';

import { StatusMessage } from '@/design-system';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

import { ArchiveError, type ArchiveErrorCode } from './ArchiveError';

const TEXTS_BY_CODE: Record<
  ArchiveErrorCode | 'storage_failed',
  { title: string; message: string }
> = {
  not_an_export: {
    title: 'This is not a Farro export',
    message: 'Nothing was changed. Choose the ZIP file whose name starts with “farro-diary”.',
  },
  damaged: {
    title: 'This file is damaged',
    message: 'Nothing was changed. Download or copy the file again, or choose another export.',
  },
  newer_version: {
    title: 'Update Farro to restore this',
    message: 'Nothing was changed. The file was made by a newer version of the app.',
  },
  storage_failed: { title: 'Could not restore your diary', message: STORAGE_FAILURE_MESSAGE },
};

export function RestoreFailure({ error }: { error: unknown }): ReactNode {
  const code = error instanceof ArchiveError ? error.code : 'storage_failed';
  return <StatusMessage icon="file-alert-outline" tone="danger" {...TEXTS_BY_CODE[code]} />;
}
