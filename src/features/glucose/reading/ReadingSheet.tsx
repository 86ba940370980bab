import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { findReading } from '@/db/readingRepository';
import {
  Button,
  FieldError,
  FieldRow,
  IconButton,
  ListCard,
  Notice,
  NumberField,
  Section,
  SegmentedControl,
  Sheet,
  spacing,
} from '@/design-system';
import { formatReadingValue, GLUCOSE_UNITS, type GlucoseReading } from '@/domain/glucose';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/providers/ServicesContext';

import { changeUnit } from './readingForm';
import { useReadingForm } from './useReadingForm';

const UNIT_OPTIONS = GLUCOSE_UNITS.map((unit) => ({ value: unit, label: unit }));

function ReadingEditor({ reading }: { reading: GlucoseReading | null }): ReactNode {
  const { DateTimeField } = useServices();
  const { isGlucoseUnitConfirmed } = useProfile();
  const now = useCurrentTime();
  const { input, errors, isSaving, editInput, submitForm, confirmDeletion } =
    useReadingForm(reading);

  return (
    <Sheet
      title={reading ? 'Edit reading' : 'Add reading'}
      headerAction={
        reading && (
          <IconButton
            icon="trash-can-outline"
            label="Delete this reading"
            color="danger"
            onPress={confirmDeletion}
          />
        )
      }
      footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}
    >
      <Section title="Glucose value">
        <NumberField
          label="Glucose value"
          size="large"
          unit={input.unit}
          autoFocus={!reading}
          value={input.valueText}
          error={errors.value}
          onChangeText={(valueText) => editInput({ ...input, valueText })}
        />
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={input.unit}
          onChange={(unit) => editInput(changeUnit(input, reading, unit))}
        />
      </Section>
      <View style={{ gap: spacing.xs }}>
        <ListCard>
          <FieldRow title="Time">
            <DateTimeField
              label="Reading time"
              mode="datetime"
              value={new Date(input.takenAt)}
              maximumDate={endOfDay(now)}
              onChange={(time) =>
                editInput({ ...input, takenAt: startOfMinute(time).toISOString() })
              }
            />
          </FieldRow>
        </ListCard>
        <FieldError message={errors.time} />
      </View>
      {reading?.sensorLimitFlag && (
        <Notice
          tone="warning"
          message={`The device reported ${formatReadingValue(reading, input.unit)}, with no number. Leave the value empty to keep that.`}
        />
      )}
      {!isGlucoseUnitConfirmed && (
        <Notice
          tone="glucose"
          message={`Check that your meter uses ${input.unit}. Farro will show glucose in this unit, and you can change it in Settings.`}
        />
      )}
    </Sheet>
  );
}

/** Keeps the first `reading`, so that the sheet stays whole while it closes after a deletion. */
function StoredReadingEditor(props: { reading: GlucoseReading | null }): ReactNode {
  const [reading] = useState(props.reading);
  return reading ? <ReadingEditor reading={reading} /> : <Redirect href="/glucose" />;
}

/** Edits the reading that the route's `readingId` parameter names, or adds one. */
export function ReadingSheet(): ReactNode {
  const { readingId = '' } = useLocalSearchParams<{ readingId?: string }>();
  const reading = useDiaryQuery(['reading', readingId], (database) =>
    findReading(database, readingId),
  );
  if (readingId === '') return <ReadingEditor reading={null} />;
  return reading === undefined ? null : <StoredReadingEditor reading={reading} />;
}
