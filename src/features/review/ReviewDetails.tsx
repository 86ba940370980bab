import { endOfDay } from 'date-fns/endOfDay';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Chip,
  ChipGroup,
  FieldError,
  FieldRow,
  ListCard,
  ListRow,
  Section,
  TextField,
} from '@/design-system';
import { type Meal, MEAL_TYPES } from '@/domain/meal';
import { getDefaultMealTitle } from '@/domain/mealTitle';
import { LOW_TREATMENT_FIELDS, LOW_TREATMENT_LABEL, MEAL_TYPE_LABELS } from '@/domain/mealType';
import { formatCarbs } from '@/features/foods/portionLabels';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import type { EditMeal } from './mealEditor';
import { setEatenAt } from './mealEdits';
import { getEatenAtError, getNotesError, getTitleError } from './mealErrors';

export function ReviewDetails({ meal, editMeal }: { meal: Meal; editMeal: EditMeal }): ReactNode {
  const { DateTimeField } = useServices();
  const now = useCurrentTime();
  const playHaptic = useHaptics();

  function setFields(fields: Partial<Meal>): void {
    editMeal((current) => ({ ...current, ...fields }));
  }

  function selectMealType(fields: Pick<Meal, 'mealType' | 'isLowTreatment'>): void {
    playHaptic('selection');
    setFields(fields);
  }

  return (
    <>
      <ListCard>
        <ListRow
          title="Set the total myself"
          value={meal.overrideCarbsG === null ? undefined : formatCarbs(meal.overrideCarbsG)}
          hasChevron
          onPress={() =>
            router.navigate({ pathname: '/sheets/override', params: { mealId: meal.id } })
          }
        />
        <FieldRow title="Time">
          <DateTimeField
            label="Meal time"
            mode="datetime"
            value={new Date(meal.eatenAt)}
            maximumDate={endOfDay(now)}
            onChange={(eatenAt) => editMeal((current) => setEatenAt(current, eatenAt))}
          />
        </FieldRow>
      </ListCard>
      <FieldError message={getEatenAtError(meal, now)} />
      <Section title="Meal type">
        <ChipGroup>
          {MEAL_TYPES.map((mealType) => (
            <Chip
              key={mealType}
              label={MEAL_TYPE_LABELS[mealType]}
              isSelected={meal.mealType === mealType && !meal.isLowTreatment}
              onPress={() => selectMealType({ mealType, isLowTreatment: false })}
            />
          ))}
          <Chip
            label={LOW_TREATMENT_LABEL}
            isSelected={meal.isLowTreatment}
            onPress={() => selectMealType(LOW_TREATMENT_FIELDS)}
          />
        </ChipGroup>
      </Section>
      <TextField
        label="Title"
        placeholder={getDefaultMealTitle(meal)}
        returnKeyType="done"
        value={meal.customTitle}
        error={getTitleError(meal)}
        onChangeText={(customTitle) => setFields({ customTitle })}
      />
      <TextField
        label="Notes"
        multiline
        value={meal.notes}
        error={getNotesError(meal)}
        onChangeText={(notes) => setFields({ notes })}
      />
    </>
  );
}
