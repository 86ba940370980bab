import type { ReactNode } from 'react';

import { ListCard, Section, SegmentedControl, SwitchRow } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';
import { usePreferences } from '@/providers/PreferencesProvider';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** The settings that all accounts on this phone share. */
export function DeviceSettings(): ReactNode {
  const { preferences, updatePreferences } = usePreferences();
  const playHaptic = useHaptics();
  return (
    <Section title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(appearance) => {
          playHaptic('selection');
          updatePreferences({ appearance });
        }}
      />
      <ListCard>
        <SwitchRow
          title="Haptics"
          subtitle="A light tap when you choose or save"
          isOn={preferences.isHapticsEnabled}
          onChange={(isHapticsEnabled) => updatePreferences({ isHapticsEnabled })}
        />
      </ListCard>
    </Section>
  );
}
