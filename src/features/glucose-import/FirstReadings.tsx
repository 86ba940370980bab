import type { ReactNode } from 'react';

import { ListCard, ListRow, Section, Text } from '@/design-system';
import { formatDate, formatTime } from '@/domain/dates';
import { formatReadingValue } from '@/domain/glucose';

import type { ReadResult } from './reader/types';

const PREVIEW_READING_COUNT = 5;

/** Shows the earliest readings in the file's unit, so that they can be compared with the file. */
export function FirstReadings({ result }: { result: ReadResult }): ReactNode {
  const samples = result.samples.slice(0, PREVIEW_READING_COUNT);
  const unit = result.units[0] === 'mmol/L' ? 'mmol/L' : 'mg/dL';
  if (samples.length === 0) return null;

  return (
    <Section title={samples.length === 1 ? 'Reading' : `First ${samples.length} readings`}>
      <ListCard>
        {samples.map((sample) => {
          const timeText = `${formatDate(sample.takenAt)}, ${formatTime(sample.takenAt)}`;
          const valueText = formatReadingValue(sample, unit);
          const unitText = sample.sensorLimitFlag ? '' : ` ${unit}`;
          return (
            <ListRow
              key={`${sample.takenAt} ${sample.valueMgDl}`}
              title={timeText}
              titleColor="textSecondary"
              accessibilityLabel={`${timeText}, ${valueText}${unitText}`}
              trailing={
                <Text variant="label">
                  {valueText}
                  <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
                    {unitText}
                  </Text>
                </Text>
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
