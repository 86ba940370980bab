import type { Meal } from '@/domain/meal';
import { formatCount } from '@/domain/numbers';

/** A part of the input that is not in the total. */
export interface Omission {
  message: string;
  /** The unrecognized words, or null for items that the analysis returned in an invalid form. */
  phrase: string | null;
}

export function listOmissions(meal: Meal): Omission[] {
  const omissions: Omission[] = meal.unrecognizedPhrases.map((phrase) => ({
    message: `Not counted: “${phrase}”`,
    phrase,
  }));
  if (meal.droppedItemCount > 0) {
    omissions.push({
      message: `Not counted: ${formatCount(meal.droppedItemCount, 'food')} that could not be read`,
      phrase: null,
    });
  }
  return omissions;
}

/** Removes the omission at `index` of `listOmissions`, once the user has added or dismissed it. */
export function resolveOmission(meal: Meal, index: number): Meal {
  if (index < meal.unrecognizedPhrases.length) {
    return {
      ...meal,
      unrecognizedPhrases: meal.unrecognizedPhrases.filter(
        (_phrase, phraseIndex) => phraseIndex !== index,
      ),
    };
  }
  return { ...meal, droppedItemCount: Math.max(0, meal.droppedItemCount - 1) };
}
