import { z } from 'zod';

import { MAX_CARBS_PER_100_G, MAX_NAME_LENGTH, MAX_OVERRIDE_G, MAX_PORTION_G } from './limits';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack', 'other'] as const;
export const INPUT_METHODS = ['photo', 'barcode', 'voice', 'manual'] as const;
export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export const MEAL_STATUSES = ['draft', 'saved'] as const;
export const ANALYSIS_KINDS = ['image', 'text'] as const;
export const ITEM_SOURCES = ['ai', 'product', 'user'] as const;
export const PORTION_UNITS = ['g', 'ml'] as const;

export type MealType = (typeof MEAL_TYPES)[number];
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
export type PortionUnit = (typeof PORTION_UNITS)[number];

export const foodAlternativeSchema = z.object({
  foodId: z.string(),
  portionG: z.number().min(0).max(MAX_PORTION_G),
  isPortionAssumed: z.boolean(),
});

export const mealItemSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  portionG: z.number().min(0).max(MAX_PORTION_G),
  carbsPer100G: z.number().min(0).max(MAX_CARBS_PER_100_G),
  /** With "ml", `portionG` is a volume and `carbsPer100G` is per 100 ml. */
  portionUnit: z.enum(PORTION_UNITS),
  source: z.enum(ITEM_SOURCES),
  barcode: z.string().nullable(),
  edited: z.boolean(),
  /** The catalog food, if the item is one. */
  foodId: z.string().nullable(),
  emoji: z.string().nullable(),
  isPortionAssumed: z.boolean(),
  /** The user stated the item's carbs, so `portionG` and `carbsPer100G` are placeholders. */
  hasStatedCarbs: z.boolean(),
  /** The name that the analysis or the product gave the item, once the user has edited it. */
  originalName: z.string().nullable(),
  /** The analyzed food and those it is easily mistaken for, each with the described amount's weight. */
  alternatives: z.array(foodAlternativeSchema),
});

export const mealSchema = z.object({
  id: z.string(),
  userId: z.string(),
  status: z.enum(MEAL_STATUSES),
  eatenAt: z.iso.datetime(),
  mealType: z.enum(MEAL_TYPES),
  /** Empty while the title follows the foods; see `getMealTitle`. */
  customTitle: z.string(),
  inputMethod: z.enum(INPUT_METHODS),
  /** Relative to the app's document directory, which iOS moves on update. */
  photoUri: z.string().nullable(),
  /** A recording that is not transcribed yet, relative like `photoUri`. */
  audioUri: z.string().nullable(),
  /** The typed or spoken description, or the note sent with a photo. */
  transcript: z.string().nullable(),
  notes: z.string(),
  items: z.array(mealItemSchema),
  overrideCarbsG: z.number().min(0).max(MAX_OVERRIDE_G).nullable(),
  /** The override was copied from an earlier meal, so an item edit clears it. */
  isOverrideInherited: z.boolean(),
  confidence: z.enum(CONFIDENCE_LEVELS).nullable(),
  /** The analysis that a draft is waiting for: of its photo and note, or of its text alone. */
  pendingAnalysis: z.enum(ANALYSIS_KINDS).nullable(),
  unrecognizedPhrases: z.array(z.string()),
  droppedItemCount: z.int().min(0),
  isFavorite: z.boolean(),
  isLowTreatment: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type MealItem = z.infer<typeof mealItemSchema>;
export type Meal = z.infer<typeof mealSchema>;

export function getMealFilePaths(meal: Pick<Meal, 'photoUri' | 'audioUri'>): string[] {
  return [meal.photoUri, meal.audioUri].filter((path) => path !== null);
}
