import { usePreferences } from '@/providers/PreferencesProvider';
import { useServices } from '@/providers/ServicesContext';
import type { HapticEffect } from '@/services/device/types';

/** Returns a function that plays a haptic effect unless the user has turned haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { playHaptic } = useServices();
  const { preferences } = usePreferences();
  return (effect) => {
    if (preferences.isHapticsEnabled) playHaptic(effect);
  };
}
