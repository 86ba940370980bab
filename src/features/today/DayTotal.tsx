import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Quantity, Text } from '@/design-system';
import { formatGrams, formatNumber } from '@/domain/numbers';

import { useAnimatedCount } from './useAnimatedCount';

export function DayTotal({ totalCarbsG }: { totalCarbsG: number }): ReactNode {
  const count = useAnimatedCount(totalCarbsG);
  return (
    <View
      accessible
      aria-label={`Carbs today: ${formatGrams(totalCarbsG)}`}
      style={{ alignItems: 'center' }}
    >
      <Text variant="bodySmall" color="textSecondary">
        Carbs today
      </Text>
      <Quantity
        size="hero"
        value={formatNumber(count === totalCarbsG ? count : Math.round(count))}
        unit="g"
      />
    </View>
  );
}
