import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Debounces a message that changes with each keystroke. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** An announcement interrupts the previous one, so simultaneous messages are joined. */
const pendingMessages = new Set<string>();

function announcePendingMessages(): void {
  if (pendingMessages.size === 0) return;
  AccessibilityInfo.announceForAccessibility([...pendingMessages].join('\n'));
  pendingMessages.clear();
}

/**
 * Has the screen reader speak each new `message` once, while its screen has focus.
 * `aria-live` cannot do this: iOS ignores it, and so does `Text` on Android.
 */
export function useAnnouncement(
  message: string | undefined,
  { skipsInitialMessage = false } = {},
): void {
  const isFocused = useIsFocused();
  const announcedMessageRef = useRef(skipsInitialMessage ? message : undefined);

  useEffect(() => {
    if (!message) announcedMessageRef.current = undefined;
    if (!message || !isFocused || message === announcedMessageRef.current) return;

    pendingMessages.add(message);
    const timer = setTimeout(() => {
      announcedMessageRef.current = message;
      announcePendingMessages();
    }, ANNOUNCEMENT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      pendingMessages.delete(message);
    };
  }, [message, isFocused]);
}
