import { and, type Column, eq, gte, lt, type SQL } from 'drizzle-orm';

import type { TimeRange } from '@/domain/dates';

import { meals } from './schema/meals';

export const isSaved = eq(meals.status, 'saved');
export const isDraft = eq(meals.status, 'draft');

/** `column` holds ISO timestamps in UTC, which sort as text. */
export function isInRange(column: Column, { start, end }: TimeRange): SQL | undefined {
  return and(gte(column, start.toISOString()), lt(column, end.toISOString()));
}
