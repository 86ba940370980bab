import { z } from 'zod';

import { MAX_CARBS_PER_100_G, MAX_PORTION_G } from '@/domain/limits';
import { PORTION_UNITS } from '@/domain/meal';
import type { Product } from '@/domain/product';

import { parseResponseBody } from '../api/apiClient';

/** Responses mix numbers and numeric strings. `z.coerce` would turn "" and null into 0. */
const numericSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
const carbsSchema = numericSchema.pipe(z.number().min(0).max(MAX_CARBS_PER_100_G));

const productSchema = z.object({
  product_name: z.string().trim().catch(''),
  brands: z.string().catch(''),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  serving_quantity: numericSchema
    .pipe(z.number().positive().max(MAX_PORTION_G))
    .nullable()
    .catch(null),
  serving_quantity_unit: z.enum(PORTION_UNITS).nullable().catch(null),
  nutrition_data_per: z.string().catch(''),
});

const responseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal(0) }),
  z.object({ status: z.literal(1), product: productSchema }),
]);

export const PRODUCT_FIELD_NAMES = Object.keys(productSchema.shape);

/** In order of preference. */
const CARB_NUTRIMENTS = [
  { key: 'carbohydrates_100g', includesFiber: false, isPrepared: false },
  { key: 'carbohydrates-total_100g', includesFiber: true, isPrepared: false },
  { key: 'carbohydrates_prepared_100g', includesFiber: false, isPrepared: true },
  { key: 'carbohydrates-total_prepared_100g', includesFiber: true, isPrepared: true },
];

/** A label rounds each figure separately, so its sugars can slightly exceed its carbs. */
const ROUNDING_TOLERANCE_G = 1;

/** Reads the first figure present. If it is impossible, the record's others are not trusted. */
function readCarbs(
  nutriments: Record<string, unknown>,
): Pick<Product, 'carbsPer100G' | 'includesFiber' | 'isPrepared'> {
  const nutriment = CARB_NUTRIMENTS.find(({ key }) => (nutriments[key] ?? '') !== '');
  const carbs = carbsSchema.safeParse(nutriment && nutriments[nutriment.key]);
  const sugarsKey = nutriment?.isPrepared ? 'sugars_prepared_100g' : 'sugars_100g';
  const minCarbsG = (carbsSchema.safeParse(nutriments[sugarsKey]).data ?? 0) - ROUNDING_TOLERANCE_G;
  if (!nutriment || !carbs.success || carbs.data < minCarbsG) {
    return { carbsPer100G: null, includesFiber: false, isPrepared: false };
  }
  const { includesFiber, isPrepared } = nutriment;
  return { carbsPer100G: carbs.data, includesFiber, isPrepared };
}

/** Parses an Open Food Facts version 2 response. Returns null for an unknown product. */
export function parseProductResponse(body: unknown): Product | null {
  const response = parseResponseBody(responseSchema, body);
  if (response.status === 0) return null;

  const { product } = response;
  const servingUnit = product.serving_quantity_unit;
  const portionUnit = product.nutrition_data_per === '100ml' ? 'ml' : (servingUnit ?? 'g');
  // A serving in grams cannot be multiplied by a figure per 100 ml.
  const isServingUsable = servingUnit === null || servingUnit === portionUnit;
  return {
    name: product.product_name,
    brand: product.brands.split(',')[0]?.trim() || null,
    servingG: isServingUsable ? product.serving_quantity : null,
    portionUnit,
    ...readCarbs(product.nutriments),
  };
}
