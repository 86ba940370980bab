import type { ReactNode } from 'react';

import type { ColorName } from '../tokens/colors';
import { Text } from './Text';

const variantsBySize = {
  hero: { value: 'numberHero', unit: 'bodyLarge' },
  large: { value: 'numberLarge', unit: 'body' },
  medium: { value: 'number', unit: 'bodySmall' },
  small: { value: 'numberSmall', unit: 'bodySmall' },
} as const;

interface QuantityProps {
  /** The formatted number. Null shows a dash. */
  value: string | null;
  unit?: string;
  size?: keyof typeof variantsBySize;
  color?: ColorName;
}

/** A thin number with its unit on the same baseline. */
export function Quantity({ value, unit, size = 'small', color }: QuantityProps): ReactNode {
  const variants = variantsBySize[size];
  return (
    <Text variant={variants.value} color={value === null ? 'textSecondary' : color}>
      {value ?? '–'}
      {unit !== undefined && (
        <Text
          variant={variants.unit}
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          style={{ letterSpacing: 0 }}
        >{` ${unit.replaceAll(' ', '\u00a0')}`}</Text>
      )}
    </Text>
  );
}
