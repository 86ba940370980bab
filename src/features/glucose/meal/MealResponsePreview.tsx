import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, Text } from '@/design-system';
import type { GlucoseSample } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';
import { getMealWindow } from '@/domain/mealResponse';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import { Sparkline } from '../chart/Sparkline';
import { formatReadingWithUnit } from '../readingLabels';
import { loadMealResponse } from './loadMealGlucose';

/** Wide enough for most responses, so that the curves of several meals share one scale. */
const SHARED_DOMAIN = { minMgDl: 50, maxMgDl: 280 };
const SPARKLINE_WIDTH = 104;

function LabeledReading({
  label,
  sample,
}: {
  label: string;
  sample: GlucoseSample | null;
}): ReactNode {
  const { glucoseUnit } = useProfile();
  return (
    <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.4}>
      {`${label} `}
      <Text variant="labelSmall" color={sample ? 'glucose' : 'textSecondary'}>
        {sample ? formatReadingWithUnit(sample, glucoseUnit) : '–'}
      </Text>
    </Text>
  );
}

/** A meal's glucose in one row. It fills the available width and has no padding of its own. */
export function MealResponsePreview({ meal: { eatenAt } }: { meal: Meal }): ReactNode {
  const response = useDiaryQuery(['mealResponse', eatenAt], (database) =>
    loadMealResponse(database, eatenAt),
  );
  if (!response) return null;
  if (response.samples.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        No glucose readings
      </Text>
    );
  }
  return (
    <View accessible style={styles.row}>
      <View style={styles.textColumn}>
        <LabeledReading label="Before" sample={response.before} />
        <LabeledReading label={response.isContinuous ? 'Peak' : 'Highest'} sample={response.peak} />
      </View>
      <Sparkline
        range={getMealWindow(eatenAt)}
        samples={response.samples}
        minimumDomain={SHARED_DOMAIN}
        width={SPARKLINE_WIDTH}
        mealTime={eatenAt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  textColumn: { flex: 1 },
});
