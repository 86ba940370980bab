import type { ReactNode } from 'react';

import { Notice } from '@/design-system';
import { AuthErrorNotice } from '@/features/auth/AuthErrorNotice';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';
import { getErrorCode } from '@/services/ServiceError';

import { deleteLocalAccount, deleteServerAccount } from './accountDeletion';
import { DeletionForm } from './DeletionForm';
import { useAccountMutation } from './useAccountMutation';

function DeletionErrorNotice({ error }: { error: Error | null }): ReactNode {
  const code = getErrorCode(error);
  const isUnanswered = code === 'unreachable' || code === 'timeout' || code === 'invalid_response';
  if (!isUnanswered) return <AuthErrorNotice error={error} />;
  return (
    <Notice
      tone="danger"
      icon="cloud-off-outline"
      message="No answer from the server. Try again when you are online. If your request did arrive, Farro will delete your diary when it next starts."
    />
  );
}

export function DeleteAccountScreen(): ReactNode {
  const services = useServices();
  const { database, userId } = useDiary();
  const { replaceSession } = useSession();

  const deletion = useAccountMutation(async (session) => {
    await deleteServerAccount(services, session);
    // Signing out unmounts every screen that reads the database, including this one.
    await replaceSession(null);
    try {
      await database.close();
      await deleteLocalAccount(services, userId);
      services.showDialog(
        'Account deleted',
        'Your account and its diary on this phone have been deleted.',
      );
    } catch {
      services.showDialog(
        'Account deleted',
        'Part of your diary is still on this phone. Farro will delete it when it next starts.',
      );
    }
  });

  return (
    <DeletionForm
      title="Delete account"
      description="This removes your account from the server, then your whole diary from this phone. It needs a connection."
      isPending={deletion.isPending}
      errorNotice={<DeletionErrorNotice error={deletion.error} />}
      onConfirm={deletion.mutate}
    />
  );
}
