import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { listSavedMeals } from '@/db/mealRepository';
import {
  AnimatedListCard,
  Chip,
  ChipScroller,
  Screen,
  Section,
  StatusMessage,
} from '@/design-system';
import { sumFinalCarbsG } from '@/domain/carbs';
import { getDayRange } from '@/domain/dates';
import type { Meal } from '@/domain/meal';
import { InterruptedRestoreNotice } from '@/features/backup/InterruptedRestoreNotice';
import { DraftList } from '@/features/drafts/DraftList';
import { LatestGlucoseCard } from '@/features/glucose/latest/LatestGlucoseCard';
import { InterruptedImportNotice } from '@/features/glucose-import/InterruptedImportNotice';
import { MealRow } from '@/features/meals/MealRow';
import { UsualMealChips } from '@/features/repeat/UsualMealChips';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';

import { DayTotal } from './DayTotal';
import { InputMethodBar } from './InputMethodBar';
import { TodayHeader } from './TodayHeader';

function MealList({ meals }: { meals: Meal[] }): ReactNode {
  if (meals.length === 0) {
    return (
      <StatusMessage
        icon="silverware-variant"
        title="No meals yet today"
        message="Take a photo, scan a pack, say it or type it."
      />
    );
  }
  return (
    <Section title="Meals">
      <AnimatedListCard>
        {meals.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
      </AnimatedListCard>
    </Section>
  );
}

export function TodayScreen(): ReactNode {
  const now = useCurrentTime();
  const today = getDayRange(now);
  const meals = useDiaryQuery(['savedMeals', today], (database) => listSavedMeals(database, today));

  return (
    <Screen
      footer={
        <>
          <ChipScroller>
            <Chip
              icon="plus"
              label="Quick carbs"
              onPress={() => router.navigate('/sheets/quick-carbs')}
            />
            <UsualMealChips now={now} />
          </ChipScroller>
          <InputMethodBar />
        </>
      }
    >
      <TodayHeader now={now} />
      {meals && (
        <>
          <DayTotal totalCarbsG={sumFinalCarbsG(meals)} />
          <InterruptedImportNotice />
          <InterruptedRestoreNotice />
          <LatestGlucoseCard />
          <DraftList />
          <MealList meals={meals} />
        </>
      )}
    </Screen>
  );
}
