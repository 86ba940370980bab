import * as Haptics from 'expo-haptics';

import type { HapticEffect } from './types';

const playersByEffect: Record<HapticEffect, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(effect: HapticEffect): void {
  // A device without a haptic engine rejects, which must not interrupt the action.
  playersByEffect[effect]().catch(() => undefined);
}
