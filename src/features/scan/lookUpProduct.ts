import { differenceInDays } from 'date-fns/differenceInDays';

import type { Database } from '@/db/database';
import { cacheProduct, findCachedProduct } from '@/db/productCacheRepository';
import { findUserProduct, type UserProduct } from '@/db/userProductRepository';
import { type Product, UNKNOWN_PRODUCT } from '@/domain/product';
import type { ScannedBarcode } from '@/services/device/captureTypes';
import type { ProductService } from '@/services/products/productService';

import { listLookupCodes, normalizeBarcode } from './barcodes';
import { hasPreparedSuffix } from './preparedName';

/** Recipes change, so an older cache entry is used only when no newer data can be fetched. */
const MAX_CACHE_AGE_DAYS = 30;

export interface ScannedProduct extends Product {
  barcode: string;
  /** "corrected" is an Open Food Facts product with a name or carb figure from the user. */
  source: 'product' | 'corrected' | 'user';
  /** The portion that the user had when they entered the figures. */
  userPortionG?: number;
}

interface LookupContext {
  database: Database;
  products: ProductService;
  signal?: AbortSignal;
}

async function fetchAndCacheProduct(
  scannedBarcode: ScannedBarcode,
  { database, products, signal }: LookupContext,
): Promise<Product | null> {
  for (const code of listLookupCodes(scannedBarcode)) {
    const product = await products.fetchProduct(code, signal);
    if (!product) continue;
    const barcode = normalizeBarcode(scannedBarcode.digits);
    const entry = { ...product, barcode, fetchedAt: new Date().toISOString() };
    // A product that cannot be cached is still shown.
    await cacheProduct(database, entry).catch(() => undefined);
    return product;
  }
  return null;
}

async function findOpenFoodFactsProduct(
  scannedBarcode: ScannedBarcode,
  context: LookupContext,
): Promise<Product | null> {
  const entry = await findCachedProduct(context.database, normalizeBarcode(scannedBarcode.digits));
  if (!entry) return fetchAndCacheProduct(scannedBarcode, context);
  if (differenceInDays(new Date(), entry.fetchedAt) < MAX_CACHE_AGE_DAYS) return entry;
  return (await fetchAndCacheProduct(scannedBarcode, context).catch(() => null)) ?? entry;
}

function mergeUserProduct(userProduct: UserProduct, cachedProduct: Product | null): ScannedProduct {
  const { barcode, name, carbsPer100G, portionUnit } = userProduct;
  return {
    ...UNKNOWN_PRODUCT,
    barcode,
    name,
    carbsPer100G,
    portionUnit,
    isPrepared: hasPreparedSuffix(name),
    servingG: cachedProduct?.portionUnit === portionUnit ? cachedProduct.servingG : null,
    userPortionG: userProduct.servingG > 0 ? userProduct.servingG : undefined,
    source: cachedProduct ? 'corrected' : 'user',
  };
}

/** Tries the user's own figures, the cache, then the network. Returns null for an unknown product. */
export async function lookUpProduct(
  scannedBarcode: ScannedBarcode,
  context: LookupContext,
): Promise<ScannedProduct | null> {
  const barcode = normalizeBarcode(scannedBarcode.digits);
  const userProduct = await findUserProduct(context.database, barcode);
  if (userProduct) {
    return mergeUserProduct(userProduct, await findCachedProduct(context.database, barcode));
  }

  const product = await findOpenFoodFactsProduct(scannedBarcode, context);
  return product && { ...product, barcode, source: 'product' };
}
