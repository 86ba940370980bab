import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { userProducts } from './schema/products';

export type UserProduct = typeof userProducts.$inferSelect;

export async function storeUserProduct(database: Database, product: UserProduct): Promise<void> {
  await database.write((orm) =>
    orm
      .insert(userProducts)
      .values(product)
      .onConflictDoUpdate({ target: userProducts.barcode, set: product }),
  );
}

export async function findUserProduct(
  database: Database,
  barcode: string,
): Promise<UserProduct | null> {
  const product = await database.read((orm) =>
    orm.select().from(userProducts).where(eq(userProducts.barcode, barcode)).get(),
  );
  return product ?? null;
}
