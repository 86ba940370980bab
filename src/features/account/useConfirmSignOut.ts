import { router } from 'expo-router';

import { useLastExportLabel } from '@/features/backup/useLastExportLabel';
import { useServices } from '@/providers/ServicesContext';
import { useSession } from '@/providers/SessionProvider';
import { STORAGE_FAILURE_MESSAGE } from '@/providers/storageFailureMessage';

/** Returns a function that offers an export and then signs out, with or without a connection. */
export function useConfirmSignOut(): () => void {
  const { auth, showDialog } = useServices();
  const { session, replaceSession } = useSession();
  const lastExportLabel = useLastExportLabel();

  async function signOut(): Promise<void> {
    if (!session) return;
    try {
      await replaceSession(null);
    } catch {
      showDialog('Could not sign out', STORAGE_FAILURE_MESSAGE);
      return;
    }
    // A token that the server could not revoke has already been erased from this phone.
    await auth.signOut(session.token).catch(() => undefined);
  }

  return function confirmSignOut() {
    showDialog(
      'Sign out?',
      `Your diary stays on this phone for when you sign in again. The server has no copy of it. ${lastExportLabel}.`,
      [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Export first', onPress: () => router.navigate('/settings/export') },
        { text: 'Sign out', style: 'destructive', onPress: signOut },
      ],
    );
  };
}
