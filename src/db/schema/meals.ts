import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  ANALYSIS_KINDS,
  CONFIDENCE_LEVELS,
  INPUT_METHODS,
  ITEM_SOURCES,
  MEAL_STATUSES,
  MEAL_TYPES,
  type MealItem,
  PORTION_UNITS,
} from '@/domain/meal';

export const meals = sqliteTable(
  'meals',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    status: text({ enum: MEAL_STATUSES }).notNull(),
    eatenAt: text().notNull(),
    mealType: text({ enum: MEAL_TYPES }).notNull(),
    customTitle: text().notNull(),
    inputMethod: text({ enum: INPUT_METHODS }).notNull(),
    photoUri: text(),
    audioUri: text(),
    transcript: text(),
    notes: text().notNull(),
    overrideCarbsG: real(),
    isOverrideInherited: integer({ mode: 'boolean' }).notNull(),
    confidence: text({ enum: CONFIDENCE_LEVELS }),
    pendingAnalysis: text({ enum: ANALYSIS_KINDS }),
    unrecognizedPhrases: text({ mode: 'json' }).$type<string[]>().notNull(),
    droppedItemCount: integer().notNull(),
    isFavorite: integer({ mode: 'boolean' }).notNull(),
    isLowTreatment: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),

    // Derived on every write; see mealRows.ts.
    title: text().notNull(),
    estimatedCarbsG: real().notNull(),
    searchText: text().notNull(),
    mealKey: text().notNull(),
  },
  (table) => [
    index('meals_status_eaten_at').on(table.status, table.eatenAt),
    index('meals_meal_key').on(table.mealKey, table.status, table.eatenAt),
    index('meals_is_favorite').on(table.isFavorite, table.status, table.eatenAt),
  ],
);

export const mealItems = sqliteTable(
  'meal_items',
  {
    id: text().primaryKey(),
    mealId: text()
      .notNull()
      .references(() => meals.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    portionG: real().notNull(),
    carbsPer100G: real('carbs_per_100_g').notNull(),
    portionUnit: text({ enum: PORTION_UNITS }).notNull(),
    source: text({ enum: ITEM_SOURCES }).notNull(),
    barcode: text(),
    edited: integer({ mode: 'boolean' }).notNull(),
    foodId: text(),
    emoji: text(),
    isPortionAssumed: integer({ mode: 'boolean' }).notNull(),
    hasStatedCarbs: integer({ mode: 'boolean' }).notNull(),
    originalName: text(),
    alternatives: text({ mode: 'json' }).$type<MealItem['alternatives']>().notNull(),

    // Derived on every write; see mealRows.ts.
    carbsG: real().notNull(),
    normalizedName: text().notNull(),
  },
  (table) => [
    index('meal_items_meal_id').on(table.mealId, table.position),
    index('meal_items_normalized_name').on(table.normalizedName),
    index('meal_items_original_name').on(table.originalName),
  ],
);
