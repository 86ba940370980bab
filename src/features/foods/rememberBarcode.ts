import type { Database } from '@/db/database';
import { storeUserProduct } from '@/db/userProductRepository';
import type { MealItem } from '@/domain/meal';

/** Stores the figures that the user entered for the barcode of `item`, if it has one. */
export async function rememberBarcode(database: Database, item: MealItem): Promise<void> {
  const { barcode, name, carbsPer100G, portionG, portionUnit } = item;
  if (barcode === null) return;
  await storeUserProduct(database, {
    barcode,
    name,
    carbsPer100G,
    servingG: portionG,
    portionUnit,
    updatedAt: new Date().toISOString(),
  });
}
