import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row with a switch. The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfacePressed }}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden pointerEvents="none">
            <Switch
              value={isOn}
              trackColor={{ false: colors.outline, true: colors.primary }}
              thumbColor={colors.onPrimary}
              ios_backgroundColor={colors.outline}
            />
          </View>
        }
      />
    </Pressable>
  );
}
