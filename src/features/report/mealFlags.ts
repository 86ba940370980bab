import { isAdjusted, isTotalIncomplete } from '@/domain/carbs';
import type { Meal } from '@/domain/meal';
import { listOmissions } from '@/features/meals/omissions';
import { getConfidenceMarker } from '@/features/meals/totalMarker';

/** A qualifier of a meal's total. */
interface MealFlag {
  label: string;
  tone: 'neutral' | 'warning' | 'danger';
  definition: string;
  appliesTo: (meal: Meal) => boolean;
}

const MEAL_FLAGS: MealFlag[] = [
  {
    label: 'adjusted',
    tone: 'neutral',
    definition: 'the user replaced the estimate with their own figure',
    appliesTo: isAdjusted,
  },
  {
    label: 'incomplete',
    tone: 'warning',
    definition: 'part of the meal was not recognised and is not counted',
    appliesTo: isTotalIncomplete,
  },
  {
    label: 'low confidence',
    tone: 'danger',
    definition: 'the estimate rests on uncertain foods or amounts',
    appliesTo: (meal) => getConfidenceMarker(meal)?.tone === 'danger',
  },
];

export function listFlags(meal: Meal): MealFlag[] {
  return MEAL_FLAGS.filter((flag) => flag.appliesTo(meal));
}

/** Returns the flags that occur in `meals`, each with its number of meals. */
export function countFlags(meals: readonly Meal[]): (MealFlag & { count: number })[] {
  return MEAL_FLAGS.map((flag) => ({ ...flag, count: meals.filter(flag.appliesTo).length })).filter(
    ({ count }) => count > 0,
  );
}

/** Returns the user's note, followed by what an incomplete total leaves out. */
export function listMealNotes(meal: Meal): string[] {
  const omissions = isTotalIncomplete(meal) ? listOmissions(meal) : [];
  return [meal.notes, ...omissions.map(({ message }) => message)].filter((note) => note !== '');
}
