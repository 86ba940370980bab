import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { DEVICE_KINDS, READING_SOURCES, SENSOR_LIMIT_FLAGS } from '@/domain/glucose';

export const importBatches = sqliteTable('import_batches', {
  id: text().primaryKey(),
  /** A description of the export. Its real file name can hold the user's name. */
  fileName: text().notNull(),
  rowCount: integer().notNull(),
  skippedCount: integer().notNull(),
  importedAt: text().notNull(),
});

/** The originals of imported readings that the user edited or deleted. Later imports skip them. */
export const removedReadings = sqliteTable(
  'removed_readings',
  {
    takenAt: text().notNull(),
    valueMgDl: real().notNull(),
    importBatchId: text()
      .notNull()
      .references(() => importBatches.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.takenAt, table.valueMgDl] })],
);

export const glucoseReadings = sqliteTable(
  'glucose_readings',
  {
    id: text().primaryKey(),
    userId: text().notNull(),
    takenAt: text().notNull(),
    valueMgDl: real().notNull(),
    source: text({ enum: READING_SOURCES }).notNull(),
    importBatchId: text().references(() => importBatches.id, { onDelete: 'cascade' }),
    deviceKind: text({ enum: DEVICE_KINDS }).notNull(),
    sensorLimitFlag: text({ enum: SENSOR_LIMIT_FLAGS }),
  },
  (table) => [
    uniqueIndex('glucose_readings_taken_at_value').on(table.takenAt, table.valueMgDl),
    index('glucose_readings_import_batch_id').on(table.importBatchId),
  ],
);
