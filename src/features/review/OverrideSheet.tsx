import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AmountStepper, Button, Footnote, Section, Sheet } from '@/design-system';
import { getEstimatedCarbsG, getFinalCarbsG, hasCarbTotal, isAdjusted } from '@/domain/carbs';
import { getFieldError, overrideFieldSchema } from '@/domain/fieldSchemas';
import { MAX_OVERRIDE_G } from '@/domain/limits';
import type { Meal } from '@/domain/meal';
import { formatDecimalInput, formatGrams } from '@/domain/numbers';
import { useCloseSheet } from '@/hooks/useCloseSheet';

import { type EditMeal, useMealEditor } from './mealEditor';
import { setOverride } from './mealEdits';

function OverrideForm({ meal, editMeal }: { meal: Meal; editMeal: EditMeal }): ReactNode {
  const initialText = hasCarbTotal(meal) ? formatDecimalInput(getFinalCarbsG(meal)) : '';
  const [text, setText] = useState(initialText);
  const closeSheet = useCloseSheet(text !== initialText);
  const overrideCarbsG = overrideFieldSchema.safeParse(text).data ?? null;

  function applyOverride(valueG: number | null): void {
    closeSheet(() => editMeal((current) => setOverride(current, valueG)));
  }

  return (
    <Sheet
      title="Set the total"
      footer={
        <Button
          label="Done"
          isDisabled={overrideCarbsG === null}
          onPress={() => (text === initialText ? closeSheet() : applyOverride(overrideCarbsG))}
        />
      }
    >
      <Section title="Total carbs">
        <AmountStepper
          label="Total carbs"
          unit="g"
          step={1}
          max={MAX_OVERRIDE_G}
          value={text}
          error={text === initialText ? undefined : getFieldError(overrideFieldSchema, text)}
          onChangeText={setText}
        />
      </Section>
      {meal.items.length > 0 && (
        <Footnote>{`The foods add up to ${formatGrams(getEstimatedCarbsG(meal))}. Your total replaces that, and the meal is marked as adjusted.`}</Footnote>
      )}
      {isAdjusted(meal) && (
        <Button variant="secondary" label="Use the estimate" onPress={() => applyOverride(null)} />
      )}
    </Sheet>
  );
}

export function OverrideSheet(): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  const { meal, editMeal } = useMealEditor(mealId);
  return meal ? <OverrideForm meal={meal} editMeal={editMeal} /> : <Redirect href="/" />;
}
