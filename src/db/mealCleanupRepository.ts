import { and, isNotNull, lte, or } from 'drizzle-orm';

import { getMealFilePaths } from '@/domain/meal';

import { isDraft } from './conditions';
import type { Database } from './database';
import { meals } from './schema/meals';

const mediaColumns = { photoUri: meals.photoUri, audioUri: meals.audioUri };

/** Deletes the drafts created at or before `cutoff`, and returns the paths of their files. */
export async function deleteDraftsUpTo(database: Database, cutoff: Date): Promise<string[]> {
  const rows = await database.write((orm) =>
    orm
      .delete(meals)
      .where(and(isDraft, lte(meals.createdAt, cutoff.toISOString())))
      .returning(mediaColumns),
  );
  return rows.flatMap(getMealFilePaths);
}

/** Returns the path of every photo and recording that a meal or a draft refers to. */
export async function listMediaPaths(database: Database): Promise<string[]> {
  const rows = await database.read((orm) =>
    orm
      .select(mediaColumns)
      .from(meals)
      .where(or(isNotNull(meals.photoUri), isNotNull(meals.audioUri))),
  );
  return rows.flatMap(getMealFilePaths);
}
