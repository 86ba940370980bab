import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useForm, useWatch } from 'react-hook-form';

import { Button, FieldError, Screen, Section, TextField } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { EMPTY_FOOD_FORM, getFoodFormErrors } from '@/features/foods/foodForm';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { MealPhoto } from '@/features/meals/MealPhoto';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { FoodRowCard } from './FoodRowCard';
import { getInitialManualForm, isRowBlank, manualFormSchema } from './manualFormSchema';
import { useStoreManualDraft } from './useStoreManualDraft';

interface ManualFormProps {
  draft: Meal | null;
  barcode: string | null;
}

export function ManualForm({ draft, barcode }: ManualFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(manualFormSchema),
    defaultValues: getInitialManualForm(draft, barcode),
  });
  const { errors, isDirty, isSubmitted } = formState;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const hasDescription = useWatch({ control, name: 'description' }).trim() !== '';
  const hasRows = useWatch({ control, name: 'rows' }).some((row) => !isRowBlank(row.food));

  const disableGuard = useDiscardGuard({
    hasChanges: isDirty,
    title: 'Discard what you typed?',
    message: 'It has not been saved.',
  });
  const storeDraft = useStoreManualDraft(draft, (storedDraft) => {
    disableGuard();
    router.replace(getDraftRoute(storedDraft));
  });
  const submitWithAnalysis = handleSubmit((form) =>
    storeDraft.mutate({ ...form, skipsAnalysis: false }),
  );
  const submitRowsOnly = handleSubmit((form) =>
    storeDraft.mutate({ ...form, skipsAnalysis: true }),
  );

  return (
    <Screen
      title="Manual"
      footer={
        <>
          <FieldError message={errors.rows && 'Complete or remove the marked food.'} />
          <Button
            label="Continue"
            isDisabled={!hasDescription && !hasRows}
            onPress={submitWithAnalysis}
          />
        </>
      }
    >
      {draft && <MealPhoto meal={draft} />}
      <Controller
        control={control}
        name="description"
        render={({ field, fieldState }) => (
          <TextField
            label="Describe your meal"
            placeholder="For example, a bowl of porridge with half a banana"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Section title="Foods you have figures for">
        {fields.map((row, index) => (
          <Controller
            key={row.id}
            control={control}
            name={`rows.${index}.food`}
            render={({ field }) => (
              <FoodRowCard
                food={field.value}
                errors={getFoodFormErrors(field.value, isSubmitted && !isRowBlank(field.value))}
                onChange={field.onChange}
                onRemove={() => remove(index)}
              />
            )}
          />
        ))}
        <Button
          variant="text"
          icon="plus"
          label="Add food"
          onPress={() => append({ food: EMPTY_FOOD_FORM })}
        />
      </Section>
      {draft && hasDescription && hasRows && (
        <Button variant="secondary" label="Count only these foods" onPress={submitRowsOnly} />
      )}
    </Screen>
  );
}
