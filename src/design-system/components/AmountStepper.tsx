import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDecimalInput, parseDecimal } from '@/domain/numbers';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../tokens/layout';
import { IconButton } from './IconButton';
import { NumberField, type NumberFieldProps } from './NumberField';

interface AmountStepperProps extends Omit<NumberFieldProps, 'size' | 'leading' | 'trailing'> {
  step: number;
  max: number;
}

/** A large number field whose buttons move to the next multiple of `step`. */
export function AmountStepper({ step, max, ...fieldProps }: AmountStepperProps): ReactNode {
  const amount = parseDecimal(fieldProps.value) ?? 0;
  const previousAmount = Math.min((Math.ceil(amount / step) - 1) * step, max);
  const nextAmount = (Math.floor(amount / step) + 1) * step;
  const name = fieldProps.label.toLowerCase();
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  function setAmount(newAmount: number): void {
    const text = formatDecimalInput(newAmount);
    fieldProps.onChangeText(text);
    setAnnouncement(`${text} ${fieldProps.unit}`);
  }

  return (
    <NumberField
      {...fieldProps}
      size="large"
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="minus"
            label={`Decrease ${name}`}
            color="text"
            isOutlined
            isDisabled={previousAmount < 0}
            onPress={() => setAmount(previousAmount)}
          />
          <IconButton
            icon="plus"
            label={`Increase ${name}`}
            color="text"
            isOutlined
            isDisabled={nextAmount > max}
            onPress={() => setAmount(nextAmount)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.md } });
