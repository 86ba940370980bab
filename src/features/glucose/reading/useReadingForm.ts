import { router } from 'expo-router';
import { useState } from 'react';

import { deleteReading, storeReading } from '@/db/readingRepository';
import type { GlucoseReading, GlucoseUnit } from '@/domain/glucose';
import { parseGlucoseEntry } from '@/domain/glucoseEntry';
import { useDiaryMutation } from '@/hooks/useDiaryMutation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHaptics } from '@/hooks/useHaptics';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/providers/ServicesContext';

import {
  formatValueText,
  getReadingErrors,
  isValueUnedited,
  type Measurement,
  type ReadingErrors,
  type ReadingInput,
} from './readingForm';

interface ReadingForm {
  input: ReadingInput;
  /** The errors of the last attempt to save. Any edit clears them. */
  errors: ReadingErrors;
  isSaving: boolean;
  editInput: (input: ReadingInput) => void;
  submitForm: () => void;
  confirmDeletion: () => void;
}

/** Edits `reading`, or adds one if it is null. */
export function useReadingForm(reading: GlucoseReading | null): ReadingForm {
  const { createId, showDialog } = useServices();
  const { glucoseUnit } = useProfile();
  const playHaptic = useHaptics();
  const [{ id, takenAt: initialTakenAt }] = useState(
    () => reading ?? { id: createId(), takenAt: new Date().toISOString() },
  );
  const [input, setInput] = useState<ReadingInput>({
    valueText: formatValueText(reading, glucoseUnit),
    unit: glucoseUnit,
    takenAt: initialTakenAt,
  });
  const [errors, setErrors] = useState<ReadingErrors>({});
  const hasChanges =
    input.valueText !== formatValueText(reading, input.unit) || input.takenAt !== initialTakenAt;
  const disableGuard = useDiscardGuard({
    hasChanges,
    title: reading ? 'Discard your changes?' : 'Discard this reading?',
    message: reading ? 'They have not been saved.' : 'It has not been saved.',
  });

  function showDay(takenAt: string): void {
    disableGuard();
    router.dismissTo({ pathname: '/glucose', params: { takenAt } });
  }

  const saving = useDiaryMutation({
    // An edited reading leaves its import batch, so that undoing the import keeps the edit.
    write: (
      { database, userId },
      { unit, valueMgDl, sensorLimitFlag }: Measurement & { unit: GlucoseUnit },
    ) =>
      storeReading(
        database,
        {
          id,
          userId,
          takenAt: input.takenAt,
          valueMgDl,
          sensorLimitFlag,
          source: 'manual',
          importBatchId: null,
          deviceKind: reading?.deviceKind ?? 'meter',
        },
        unit,
      ),
    failureTitle: 'Could not save this reading',
    onSuccess(result) {
      if (result === 'duplicate') {
        return setErrors({ time: 'You already have this reading at this time' });
      }
      playHaptic('success');
      showDay(input.takenAt);
    },
  });
  const deletion = useDiaryMutation({
    write: ({ database }) => deleteReading(database, id),
    failureTitle: 'Could not delete this reading',
    onSuccess: () => showDay(initialTakenAt),
  });

  function saveTypedValue(): void {
    const { valueMgDl, alternative } = parseGlucoseEntry(input.valueText, input.unit);
    if (valueMgDl === null) return;
    const typedValue = { unit: input.unit, valueMgDl, sensorLimitFlag: null };
    if (!alternative) return saving.mutate(typedValue);

    const valueText = input.valueText.trim();
    showDialog(
      `Did you mean ${alternative.unit}?`,
      `${valueText} is very low in mg/dL and very high in mmol/L.`,
      [
        { text: 'Cancel', style: 'cancel' },
        ...[typedValue, { ...typedValue, ...alternative }].map((value) => ({
          text: `Save ${valueText} ${value.unit}`,
          onPress: () => saving.mutate(value),
        })),
      ],
    );
  }

  return {
    input,
    errors,
    isSaving: saving.isPending,
    editInput(editedInput) {
      setInput(editedInput);
      setErrors({});
    },
    submitForm() {
      const currentErrors = getReadingErrors(input, reading, new Date());
      setErrors(currentErrors);
      if (currentErrors.value || currentErrors.time) return;
      if (!reading || !isValueUnedited(input, reading)) saveTypedValue();
      else if (hasChanges) saving.mutate({ ...reading, unit: input.unit });
      else showDay(initialTakenAt);
    },
    confirmDeletion() {
      showDialog('Delete this reading?', 'This cannot be undone.', [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Delete', style: 'destructive', onPress: () => deletion.mutate() },
      ]);
    },
  };
}
