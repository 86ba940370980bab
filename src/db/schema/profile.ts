import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GLUCOSE_UNITS } from '@/domain/glucose';

/** Has one row, because each account has its own database file. */
export const userProfile = sqliteTable('user_profile', {
  id: text().primaryKey(),
  authSubject: text().notNull(),
  glucoseUnit: text({ enum: GLUCOSE_UNITS }).notNull(),
  isGlucoseUnitConfirmed: integer({ mode: 'boolean' }).notNull().default(false),
  subtractsFiber: integer({ mode: 'boolean' }).notNull(),
  isFiberSettingConfirmed: integer({ mode: 'boolean' }).notNull().default(false),
  /** The IANA zone for imported times that have none. */
  importTimeZone: text(),
  lastExportedAt: text(),
  disclaimerAcceptedAt: text().notNull(),
  createdAt: text().notNull(),
});
