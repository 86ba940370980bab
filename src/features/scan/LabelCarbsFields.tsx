import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError, NumberField, Section, SegmentedControl, spacing } from '@/design-system';
import { parseDecimal } from '@/domain/numbers';
import { getCarbsPer100Label } from '@/features/foods/portionLabels';

import {
  convertToCarbsPer100G,
  formatOptionalInput,
  type ProductFieldsProps,
} from './productFields';

interface LabelForm {
  basis: 'per100' | 'perServing';
  carbsPer100G: string;
  servingG: string;
  servingCarbsG: string;
}

/** Takes the carb figure per 100 g, or per serving, which is all that a US or Canadian label gives. */
export function LabelCarbsFields({
  product,
  food,
  errors,
  onChange,
  onServingChange,
}: ProductFieldsProps): ReactNode {
  const [form, setForm] = useState<LabelForm>({
    basis: 'per100',
    carbsPer100G: food.carbsPer100G,
    servingG: formatOptionalInput(product.isPrepared ? null : product.servingG),
    servingCarbsG: '',
  });
  const preparation = product.isPrepared ? ' prepared' : '';
  const per100Label = `${getCarbsPer100Label(food.portionUnit)}${preparation}`;
  const servingFields = [
    { name: 'servingG', label: `Serving size${preparation}`, unit: food.portionUnit },
    { name: 'servingCarbsG', label: 'Carbs per serving', unit: 'g' },
  ] as const;
  const servingError =
    food.carbsPer100G === ''
      ? 'Enter the serving size and its carbs'
      : 'The carbs cannot be more than the serving size';

  function changeForm(changes: Partial<LabelForm>): void {
    const newForm = { ...form, ...changes };
    const isServingChanged = newForm.servingG !== form.servingG;
    const isPortionDefault = food.isPortionAssumed || food.portionG === form.servingG;
    setForm(newForm);
    if (isServingChanged) onServingChange(parseDecimal(newForm.servingG));
    onChange({
      portionG: isServingChanged && isPortionDefault ? newForm.servingG : food.portionG,
      carbsPer100G:
        newForm.basis === 'per100'
          ? newForm.carbsPer100G
          : convertToCarbsPer100G(newForm.servingCarbsG, newForm.servingG),
    });
  }

  return (
    <>
      <SegmentedControl
        label="The label’s figure"
        options={[
          { value: 'per100', label: `Per 100 ${food.portionUnit}` },
          { value: 'perServing', label: 'Per serving' },
        ]}
        value={form.basis}
        onChange={(basis) => changeForm({ basis })}
      />
      {form.basis === 'per100' ? (
        <Section title={per100Label} detail={product.includesFiber ? 'Including fibre' : undefined}>
          <NumberField
            label={per100Label}
            unit="g carbs"
            value={form.carbsPer100G}
            onChangeText={(carbsPer100G) => changeForm({ carbsPer100G })}
            error={errors.carbsPer100G}
          />
        </Section>
      ) : (
        <View style={styles.fields}>
          <View style={styles.row}>
            {servingFields.map(({ name, label, unit }) => (
              <View key={name} style={styles.column}>
                <Section title={label}>
                  <NumberField
                    label={label}
                    unit={unit}
                    value={form[name]}
                    onChangeText={(text) => changeForm({ [name]: text })}
                  />
                </Section>
              </View>
            ))}
          </View>
          <FieldError message={errors.carbsPer100G && servingError} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1 },
});
