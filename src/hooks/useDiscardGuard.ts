import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/providers/ServicesContext';

interface DiscardGuardOptions {
  hasChanges: boolean;
  title: string;
  message: string;
  isSheet?: boolean;
  /** Runs after the user confirms, and calls `leaveScreen` when it has finished. */
  onDiscard?: (leaveScreen: () => void) => void;
  /** Adds a "Keep as draft" button, whose handler works like `onDiscard`. */
  onKeepDraft?: (leaveScreen: () => void) => void;
}

/**
 * Asks before Back, a swipe or any other navigation discards changes.
 * Returns a function to call before navigating away with the changes saved.
 */
export function useDiscardGuard({
  hasChanges,
  title,
  message,
  isSheet = false,
  onDiscard = (leaveScreen) => leaveScreen(),
  onKeepDraft,
}: DiscardGuardOptions): () => void {
  const { showDialog } = useServices();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, ({ data, repeat }) => {
    function leaveScreen(): void {
      setIsLeaving(true);
      repeat();
    }
    // Android reports a swipe or a tap outside as POP, after it has already removed the sheet.
    if (isSheet && Platform.OS === 'android' && data.action.type === 'POP') {
      leaveScreen();
      showDialog('Your changes were not kept', 'The sheet was closed before you confirmed them.');
      return;
    }

    showDialog(title, message, [
      { text: 'Keep editing', style: 'cancel' },
      ...(onKeepDraft ? [{ text: 'Keep as draft', onPress: () => onKeepDraft(leaveScreen) }] : []),
      { text: 'Discard', style: 'destructive', onPress: () => onDiscard(leaveScreen) },
    ]);
  });

  return function disableGuard() {
    setIsLeaving(true);
    disablePrevention();
  };
}
