import { addHours } from 'date-fns/addHours';
import { type ReactNode, useState } from 'react';

import { Icon, ListCard, ListRow } from '@/design-system';
import type { GlucoseSample, GlucoseUnit } from '@/domain/glucose';
import { getGlucoseBand } from '@/domain/glucoseBands';
import { findLowestSample, findNearestSample } from '@/domain/glucoseSearch';
import { formatGlucoseChange, type MealResponse } from '@/domain/mealResponse';
import { formatCount } from '@/domain/numbers';

import { ReadingRow } from '../ReadingRow';

const MAX_COLLAPSED_ROW_COUNT = 6;

interface MealReadingListProps {
  eatenAt: string;
  response: MealResponse;
  unit: GlucoseUnit;
}

/** Selects the rows of the collapsed list. The lowest reading is among them if it is below range. */
function selectKeySamples({ eatenAt, response, unit }: MealReadingListProps): GlucoseSample[] {
  const { samples, before, peak, afterTwoHours } = response;
  const lowest = findLowestSample(samples);
  const isBelowRange = lowest !== null && ['veryLow', 'low'].includes(getGlucoseBand(lowest, unit));
  const keySamples = [
    before,
    findNearestSample(samples, addHours(eatenAt, 1)),
    peak,
    afterTwoHours,
    samples.at(-1),
    isBelowRange ? lowest : null,
  ];
  return samples.filter((sample) => keySamples.includes(sample));
}

/** The readings around a meal, each with its change from the pre-meal value. */
export function MealReadingList(props: MealReadingListProps): ReactNode {
  const { response, unit } = props;
  const { samples, before } = response;
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = samples.length > MAX_COLLAPSED_ROW_COUNT;

  return (
    <ListCard>
      {(isCollapsible && !isExpanded ? selectKeySamples(props) : samples).map((sample) => (
        <ReadingRow
          key={`${sample.takenAt} ${sample.valueMgDl}`}
          sample={sample}
          unit={unit}
          detail={sample === before ? 'before' : formatGlucoseChange(sample, before, unit)}
        />
      ))}
      {isCollapsible && (
        <ListRow
          title={isExpanded ? 'Show fewer' : `Show all ${formatCount(samples.length, 'reading')}`}
          titleVariant="label"
          titleColor="link"
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="link" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
