import { addHours } from 'date-fns/addHours';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, IconTile, ListCard, ListRow, Section, StatisticRow, Text } from '@/design-system';
import { formatTime } from '@/domain/dates';
import type { Meal } from '@/domain/meal';
import { getMealWindow } from '@/domain/mealResponse';
import { getMealTitle } from '@/domain/mealTitle';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { useProfile } from '@/hooks/useProfile';

import { GlucoseChart } from '../chart/GlucoseChart';
import { loadMealGlucose } from './loadMealGlucose';
import { MealReadingList } from './MealReadingList';
import { listResponseStatistics } from './responseStatistics';

const TITLE = 'Glucose around this meal';
const CHART_HEIGHT = 176;
const TIME_TICKS = [
  { hourOffset: -1, label: '−1 h' },
  { hourOffset: 0, label: 'Meal' },
  { hourOffset: 1, label: '+1 h' },
  { hourOffset: 2, label: '+2 h' },
  { hourOffset: 3, label: '+3 h' },
];

function NoReadings({ eatenAt }: { eatenAt: string }): ReactNode {
  return (
    <Section title={TITLE}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="water-outline" tone="glucose" />}
          title="No readings"
          titleVariant="label"
          subtitle="Add or import readings from 1 h before to 3 h after this meal"
          hasChevron
          onPress={() => router.navigate({ pathname: '/glucose', params: { takenAt: eatenAt } })}
        />
      </ListCard>
    </Section>
  );
}

export function MealGlucoseSection({ meal }: { meal: Meal }): ReactNode {
  const { eatenAt } = meal;
  const { glucoseUnit } = useProfile();
  const glucose = useDiaryQuery(['mealGlucose', eatenAt], (database) =>
    loadMealGlucose(database, eatenAt),
  );
  if (!glucose) return null;

  const { response, meals } = glucose;
  if (response.samples.length === 0) return <NoReadings eatenAt={eatenAt} />;
  const otherMealLabels = meals
    .filter(({ id }) => id !== meal.id)
    .map((otherMeal) => `${getMealTitle(otherMeal)} at ${formatTime(otherMeal.eatenAt)}`)
    .reverse();

  return (
    <Section title={`${TITLE}, ${glucoseUnit}`}>
      <Card>
        <StatisticRow statistics={listResponseStatistics(response, glucoseUnit)} />
        <GlucoseChart
          range={getMealWindow(eatenAt)}
          samples={response.samples}
          meals={meals}
          highlightedMealId={meal.id}
          timeTicks={TIME_TICKS.map(({ hourOffset, label }) => ({
            time: addHours(eatenAt, hourOffset),
            label,
          }))}
          unit={glucoseUnit}
          height={CHART_HEIGHT}
        />
        {otherMealLabels.length > 0 && (
          <Text variant="bodySmall" color="textSecondary">
            {`Also eaten: ${otherMealLabels.join('; ')}`}
          </Text>
        )}
      </Card>
      <MealReadingList eatenAt={eatenAt} response={response} unit={glucoseUnit} />
    </Section>
  );
}
