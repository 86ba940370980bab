import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, Icon, Quantity, radius, spacing } from '@/design-system';
import { formatGrams, formatNumber } from '@/domain/numbers';

const PRESETS_G = [5, 10, 15, 20, 25, 30];

interface CarbPresetGridProps {
  selectedG: number | null;
  onSelect: (presetG: number) => void;
}

/** The targets are large because hands shake during a low. */
export function CarbPresetGrid({ selectedG, onSelect }: CarbPresetGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Grams of carbs" style={styles.grid}>
      {PRESETS_G.map((presetG) => (
        <Pressable
          key={presetG}
          role="radio"
          aria-label={formatGrams(presetG)}
          aria-checked={presetG === selectedG}
          onPress={() => onSelect(presetG)}
          style={({ pressed }) => [
            styles.preset,
            pressed && styles.pressed,
            presetG === selectedG && styles.selected,
          ]}
        >
          <Quantity size="medium" value={formatNumber(presetG)} unit="g" />
          {presetG === selectedG && (
            <View style={styles.tick}>
              <Icon name="check-circle" size={16} color="onSelected" />
            </View>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surface,
  },
  tick: { position: 'absolute', top: 6, right: spacing.sm },
  pressed: { backgroundColor: colors.surfacePressed },
  selected: { borderColor: colors.onSelected, backgroundColor: colors.selected },
}));
