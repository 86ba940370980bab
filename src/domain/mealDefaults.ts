import type { Meal, MealItem } from './meal';
import { getDefaultMealType } from './mealType';

export type MealFields = Pick<Meal, 'userId' | 'inputMethod'> & Partial<Meal>;
export type MealItemFields = Pick<MealItem, 'name' | 'portionG' | 'carbsPer100G' | 'source'> &
  Partial<MealItem>;

/** Completes `fields` into a draft that is created and eaten at `now`. */
export function buildMeal(id: string, now: Date, fields: MealFields): Meal {
  const timestamp = now.toISOString();
  return {
    id,
    status: 'draft',
    eatenAt: timestamp,
    mealType: getDefaultMealType(now),
    customTitle: '',
    photoUri: null,
    audioUri: null,
    transcript: null,
    notes: '',
    items: [],
    overrideCarbsG: null,
    isOverrideInherited: false,
    confidence: null,
    pendingAnalysis: null,
    unrecognizedPhrases: [],
    droppedItemCount: 0,
    isFavorite: false,
    isLowTreatment: false,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...fields,
  };
}

export function buildMealItem(id: string, fields: MealItemFields): MealItem {
  return {
    id,
    portionUnit: 'g',
    barcode: null,
    edited: false,
    foodId: null,
    emoji: null,
    isPortionAssumed: false,
    hasStatedCarbs: false,
    originalName: null,
    alternatives: [],
    ...fields,
  };
}
