import { and, eq, isNotNull, lte, or } from 'drizzle-orm';

import type { Meal } from '@/domain/meal';

import type { Database } from './database';
import { meals } from './schema/meals';

const mediaColumns = { photoUri: meals.photoUri, audioUri: meals.audioUri };

function collectMediaPaths(rows: Pick<Meal, 'photoUri' | 'audioUri'>[]): string[] {
  return rows.flatMap((row) => [row.photoUri, row.audioUri]).filter((path) => path !== null);
}

/** Deletes the drafts created at or before `cutoff`, and returns the paths of their files. */
export async function deleteDraftsUpTo(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await database.write((orm) =>
    orm
      .delete(meals)
      .where(and(eq(meals.status, 'draft'), lte(meals.createdAt, cutoff.toISOString())))
      .returning(mediaColumns),
  );
  return collectMediaPaths(rows);
}

/** Returns the path of every photo and recording that a meal or a draft refers to. */
export async function listMediaPaths(database: Database): Promise<string[]> {
  const rows = await database.read((orm) =>
    orm
      .select(mediaColumns)
      .from(meals)
      .where(or(isNotNull(meals.photoUri), isNotNull(meals.audioUri))),
  );
  return collectMediaPaths(rows);
}
