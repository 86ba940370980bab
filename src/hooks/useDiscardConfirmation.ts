import { useServices } from '@/providers/ServicesContext';

/**
 * Returns a function that calls `onDiscard`, after a question if `hasChanges` is true. It is for
 * actions that `useDiscardGuard` cannot intercept, because they discard before any navigation.
 */
export function useDiscardConfirmation(hasChanges: boolean, onDiscard: () => void): () => void {
  const { showDialog } = useServices();
  if (!hasChanges) return onDiscard;
  return () =>
    showDialog('Discard what you typed?', 'It has not been saved.', [
      { text: 'Keep editing', style: 'cancel' },
      { text: 'Discard', style: 'destructive', onPress: () => onDiscard() },
    ]);
}
