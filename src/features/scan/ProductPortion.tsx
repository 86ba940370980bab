import type { ReactNode } from 'react';

import { AmountStepper, Chip, ChipScroller, Section } from '@/design-system';
import { MAX_PORTION_G } from '@/domain/limits';
import { formatDecimalInput, formatNumber } from '@/domain/numbers';
import { getPortionLabel } from '@/features/foods/portionLabels';
import { useHaptics } from '@/hooks/useHaptics';

import { listPortionPresets, type ProductFieldsProps } from './productFields';

const PORTION_STEP_G = 5;

export function ProductPortion({ product, food, errors, onChange }: ProductFieldsProps): ReactNode {
  const playHaptic = useHaptics();
  const presets = listPortionPresets(product);
  const label = `${getPortionLabel(food.portionUnit)}${product.isPrepared ? ' when prepared' : ''}`;
  const setPortion = (portionG: string): void => onChange({ portionG, isPortionAssumed: false });

  return (
    <Section title={label} warning={food.isPortionAssumed ? 'Assumed' : undefined}>
      {presets.length > 0 && (
        <ChipScroller>
          {presets.map((preset) => {
            const amountText = `${formatNumber(preset.amount)} ${food.portionUnit}`;
            const fieldText = formatDecimalInput(preset.amount);
            return (
              <Chip
                key={preset.amount}
                label={preset.label ? `${preset.label} · ${amountText}` : amountText}
                isSelected={food.portionG === fieldText}
                onPress={() => {
                  playHaptic('selection');
                  setPortion(fieldText);
                }}
              />
            );
          })}
        </ChipScroller>
      )}
      <AmountStepper
        label={label}
        unit={food.portionUnit}
        step={PORTION_STEP_G}
        max={MAX_PORTION_G}
        value={food.portionG}
        onChangeText={setPortion}
        error={errors.portionG}
      />
    </Section>
  );
}
