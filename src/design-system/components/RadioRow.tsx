import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useColors } from '../theme/ColorSchemeContext';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One of several exclusive options in a `ListCard`. */
export function RadioRow({ title, subtitle, isSelected, onSelect }: RadioRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      onPress={() => onSelect()}
      style={({ pressed }) => pressed && { backgroundColor: colors.surfacePressed }}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          isSelected ? (
            <Icon name="check-circle" color="link" />
          ) : (
            <Icon name="circle-outline" color="outline" />
          )
        }
      />
    </Pressable>
  );
}
