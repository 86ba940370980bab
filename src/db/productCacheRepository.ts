import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { productCache } from './schema/products';

export type CachedProduct = typeof productCache.$inferSelect;

export async function cacheProduct(database: Database, product: CachedProduct): Promise<void> {
  await database.write((orm) =>
    orm
      .insert(productCache)
      .values(product)
      .onConflictDoUpdate({ target: productCache.barcode, set: product }),
  );
}

export async function findCachedProduct(
  database: Database,
  barcode: string,
): Promise<CachedProduct | null> {
  const [product] = await database.read((orm) =>
    orm.select().from(productCache).where(eq(productCache.barcode, barcode)),
  );
  return product ?? null;
}
