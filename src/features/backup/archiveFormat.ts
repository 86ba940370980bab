/** The export format, which docs/data.md describes. */
import { z } from 'zod';

import type { ReadingPage, UnpagedRecords } from '@/db/backupRows';
import { GLUCOSE_UNITS, glucoseReadingSchema } from '@/domain/glucose';
import { mealItemSchema, mealSchema } from '@/domain/meal';

export const FORMAT_NAME = 'farro-export';
/** Raise it when a field is added or changed, and keep reading the earlier versions. */
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'farro.json';

// A meal's id and extensions form the names of its files, so none can contain a path.
const extensionSchema = z
  .string()
  .regex(/^\w{1,8}$/)
  .nullable();
const mealRecordSchema = mealSchema.omit({ userId: true, photoUri: true, audioUri: true }).extend({
  id: z.string().regex(/^[\w-]{1,100}$/),
  photoExtension: extensionSchema,
  audioExtension: extensionSchema,
});

export const mealPageSchema = z.array(mealRecordSchema);

const { id, takenAt, valueMgDl, userId, ...readingGroupShape } = glucoseReadingSchema.shape;

export const readingPageSchema = z.object({
  ...readingGroupShape,
  rows: z.array(z.tuple([id, takenAt, valueMgDl])),
}) satisfies z.ZodType<ReadingPage>;

const countSchema = z.int().min(0);

const unpagedRecordsSchema = z.object({
  settings: z.object({
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    isGlucoseUnitConfirmed: z.boolean(),
    subtractsFiber: z.boolean(),
    isFiberSettingConfirmed: z.boolean(),
    importTimeZone: z.string().nullable(),
  }),
  importBatches: z.array(
    z.object({
      id: z.string(),
      fileName: z.string(),
      rowCount: countSchema,
      skippedCount: countSchema,
      importedAt: z.iso.datetime(),
    }),
  ),
  removedReadings: z.array(z.object({ takenAt, valueMgDl, importBatchId: z.string() })),
  products: z.array(
    mealItemSchema.pick({ name: true, carbsPer100G: true, portionUnit: true }).extend({
      barcode: z.string(),
      servingG: mealItemSchema.shape.portionG,
      updatedAt: z.iso.datetime(),
    }),
  ),
}) satisfies z.ZodType<UnpagedRecords>;

/** The part of the manifest that every version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: z.iso.datetime(),
  counts: z.object({ mealCount: countSchema, photoCount: countSchema, readingCount: countSchema }),
  mealPages: z.array(z.string()),
  readingPages: z.array(z.string()),
  ...unpagedRecordsSchema.shape,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type MealRecord = z.infer<typeof mealRecordSchema>;
