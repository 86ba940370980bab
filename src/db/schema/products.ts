import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PORTION_UNITS } from '@/domain/meal';

/** Open Food Facts data. Its license forbids mixing it with other product data. */
export const productCache = sqliteTable('product_cache', {
  barcode: text().primaryKey(),
  name: text().notNull(),
  brand: text(),
  carbsPer100G: real('carbs_per_100_g'),
  servingG: real(),
  portionUnit: text({ enum: PORTION_UNITS }).notNull(),
  includesFiber: integer({ mode: 'boolean' }).notNull(),
  isPrepared: integer({ mode: 'boolean' }).notNull(),
  fetchedAt: text().notNull(),
});

/** What the user entered for a barcode. */
export const userProducts = sqliteTable('user_products', {
  barcode: text().primaryKey(),
  name: text().notNull(),
  carbsPer100G: real('carbs_per_100_g').notNull(),
  servingG: real().notNull(),
  portionUnit: text({ enum: PORTION_UNITS }).notNull(),
  updatedAt: text().notNull(),
});
