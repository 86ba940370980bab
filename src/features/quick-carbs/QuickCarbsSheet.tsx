import { type ReactNode, useState } from 'react';

import { storeMeal } from '@/db/mealRepository';
import {
  AmountStepper,
  Button,
  Checkbox,
  Footnote,
  Section,
  Sheet,
  TotalBar,
} from '@/design-system';
import { getFieldError, overrideFieldSchema } from '@/domain/fieldSchemas';
import { MAX_OVERRIDE_G } from '@/domain/limits';
import { buildMeal } from '@/domain/mealDefaults';
import { LOW_TREATMENT_FIELDS, LOW_TREATMENT_LABEL } from '@/domain/mealType';
import { formatDecimalInput } from '@/domain/numbers';
import { formatCarbs } from '@/features/foods/portionLabels';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import { CarbPresetGrid } from './CarbPresetGrid';

/** Logs a carb figure with no foods. */
export function QuickCarbsSheet(): ReactNode {
  const { createId } = useServices();
  const playHaptic = useHaptics();
  const [text, setText] = useState('');
  const [isLowTreatment, setIsLowTreatment] = useState(false);
  const closeSheet = useCloseSheet(text !== '');
  const carbsG = overrideFieldSchema.safeParse(text).data ?? null;

  const saveAction = useDiaryMutation({
    write({ database, userId }) {
      const meal = buildMeal(createId(), new Date(), {
        userId,
        inputMethod: 'manual',
        status: 'saved',
        overrideCarbsG: carbsG,
      });
      return storeMeal(database, isLowTreatment ? { ...meal, ...LOW_TREATMENT_FIELDS } : meal);
    },
    failureTitle: 'Could not save these carbs',
    onSuccess() {
      playHaptic('success');
      closeSheet();
    },
  });

  function selectPreset(presetG: number): void {
    playHaptic('selection');
    setText(formatDecimalInput(presetG));
  }

  return (
    <Sheet
      title="Quick carbs"
      footer={
        <TotalBar
          caption={isLowTreatment ? LOW_TREATMENT_LABEL : 'Eaten now'}
          total={formatCarbs(carbsG)}
        >
          <Button label="Save" isDisabled={carbsG === null} onPress={saveAction.mutate} />
        </TotalBar>
      }
    >
      <CarbPresetGrid selectedG={carbsG} onSelect={selectPreset} />
      <Checkbox label="Treating a low" isChecked={isLowTreatment} onChange={setIsLowTreatment} />
      <Section title="Or type the grams of carbs">
        <AmountStepper
          label="Carbs"
          unit="g"
          step={1}
          max={MAX_OVERRIDE_G}
          value={text}
          error={text === '' ? undefined : getFieldError(overrideFieldSchema, text)}
          onChangeText={setText}
        />
      </Section>
      {isLowTreatment && <Footnote>Your report counts low treatments apart from meals.</Footnote>}
    </Sheet>
  );
}
