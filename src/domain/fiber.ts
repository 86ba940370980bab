import { roundToOneDecimal } from './numbers';

interface NutrientValues {
  /** Total carbohydrate, including fiber. */
  carbsPer100G: number;
  /** Null for a figure that does not come from the catalog, which is never changed. */
  fiberPer100G: number | null;
}

/** Returns the carbs per 100 g as the food labels that the user knows would state them. */
export function getLabelCarbsPer100G(
  { carbsPer100G, fiberPer100G }: NutrientValues,
  subtractsFiber: boolean,
): number {
  if (!subtractsFiber || !fiberPer100G || fiberPer100G > carbsPer100G) return carbsPer100G;
  return roundToOneDecimal(carbsPer100G - fiberPer100G);
}
