import { and, eq, gt, inArray, isNull, lt, sql } from 'drizzle-orm';

import type { GlucoseReading } from '@/domain/glucose';
import type { Meal } from '@/domain/meal';

import type { Orm } from './database';
import { insertMeals, selectMeals } from './mealRows';
import type { UserProfile } from './profileRepository';
import { glucoseReadings, importBatches, removedReadings } from './schema/glucose';
import { meals } from './schema/meals';
import { userProducts } from './schema/products';
import { userProfile } from './schema/profile';

const { id, takenAt, valueMgDl, source, importBatchId, deviceKind, sensorLimitFlag } =
  glucoseReadings;
const {
  glucoseUnit,
  isGlucoseUnitConfirmed,
  subtractsFiber,
  isFiberSettingConfirmed,
  importTimeZone,
} = userProfile;
const settingColumns = {
  glucoseUnit,
  isGlucoseUnitConfirmed,
  subtractsFiber,
  isFiberSettingConfirmed,
  importTimeZone,
};

/** The parts of a diary that are small enough to be read at once. */
export interface UnpagedRecords {
  settings: Pick<UserProfile, keyof typeof settingColumns>;
  importBatches: (typeof importBatches.$inferSelect)[];
  removedReadings: (typeof removedReadings.$inferSelect)[];
  products: (typeof userProducts.$inferSelect)[];
}

/** The fields that many readings have in common. */
type ReadingGroup = Omit<GlucoseReading, 'id' | 'userId' | 'takenAt' | 'valueMgDl'>;
type ReadingRow = [id: string, takenAt: string, valueMgDl: number];

export interface ReadingPage extends ReadingGroup {
  rows: ReadingRow[];
}

export async function selectUnpagedRecords(orm: Orm): Promise<UnpagedRecords> {
  const settings = await orm.select(settingColumns).from(userProfile).get();
  if (!settings) throw new Error('Table user_profile has no row');
  return {
    settings,
    importBatches: await orm.select().from(importBatches),
    removedReadings: await orm.select().from(removedReadings),
    products: await orm.select().from(userProducts),
  };
}

export async function selectMealIds(orm: Orm): Promise<string[]> {
  const rows = await orm.select({ id: meals.id }).from(meals).orderBy(meals.eatenAt);
  return rows.map((row) => row.id);
}

export function selectMealsById(orm: Orm, mealIds: string[]): Promise<Meal[]> {
  return selectMeals(orm, inArray(meals.id, mealIds));
}

export function selectReadingGroups(orm: Orm): Promise<ReadingGroup[]> {
  return orm
    .selectDistinct({ source, importBatchId, deviceKind, sensorLimitFlag })
    .from(glucoseReadings);
}

/** Passes every reading of `group` to `handlePage`, as raw rows because mapping them is slow. */
export async function forEachReadingPage(
  orm: Orm,
  group: ReadingGroup,
  pageSize: number,
  handlePage: (page: ReadingPage) => Promise<void>,
): Promise<void> {
  const isInGroup = and(
    eq(source, group.source),
    eq(deviceKind, group.deviceKind),
    sql`${importBatchId} is ${group.importBatchId}`,
    sql`${sensorLimitFlag} is ${group.sensorLimitFlag}`,
  );
  const rowId = sql<number>`rowid`;
  let lastRowId = 0;
  for (;;) {
    const rows = await orm
      .select({ id, takenAt, valueMgDl, rowId })
      .from(glucoseReadings)
      .where(and(isInGroup, gt(rowId, lastRowId)))
      .orderBy(rowId)
      .limit(pageSize)
      .values();
    if (rows.length === 0) return;
    for (const row of rows) lastRowId = Number(row.pop());
    await handlePage({ ...group, rows: rows as ReadingRow[] });
  }
}

/** Applies each of `settings` that the user has not chosen in this diary. */
async function mergeSettings(orm: Orm, settings: UnpagedRecords['settings']): Promise<void> {
  await orm
    .update(userProfile)
    .set({
      glucoseUnit: settings.glucoseUnit,
      isGlucoseUnitConfirmed: settings.isGlucoseUnitConfirmed,
    })
    .where(eq(isGlucoseUnitConfirmed, false));
  await orm
    .update(userProfile)
    .set({
      subtractsFiber: settings.subtractsFiber,
      isFiberSettingConfirmed: settings.isFiberSettingConfirmed,
    })
    .where(eq(isFiberSettingConfirmed, false));
  await orm
    .update(userProfile)
    .set({ importTimeZone: settings.importTimeZone })
    .where(isNull(importTimeZone));
}

/** Adds `records`. A stored product is replaced only by a newer one. */
export async function mergeUnpagedRecords(orm: Orm, records: UnpagedRecords): Promise<void> {
  await mergeSettings(orm, records.settings);
  for (const batch of records.importBatches) {
    await orm.insert(importBatches).values(batch).onConflictDoNothing();
  }
  for (const reading of records.removedReadings) {
    await orm.insert(removedReadings).values(reading).onConflictDoNothing();
  }
  for (const product of records.products) {
    await orm
      .insert(userProducts)
      .values(product)
      .onConflictDoUpdate({
        target: userProducts.barcode,
        set: product,
        setWhere: lt(userProducts.updatedAt, product.updatedAt),
      });
  }
}

/** Inserts `newMeals`, replacing the stored meals that have their ids. */
export async function upsertMeals(orm: Orm, newMeals: Meal[]): Promise<void> {
  const mealIds = newMeals.map((meal) => meal.id);
  await orm.delete(meals).where(inArray(meals.id, mealIds));
  await insertMeals(orm, newMeals);
}
