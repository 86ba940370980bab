import type { Tone } from '@/design-system';
import { isAdjusted, isTotalIncomplete } from '@/domain/carbs';
import type { Confidence, Meal } from '@/domain/meal';

export interface Marker {
  label: string;
  tone: Tone;
}

const CONFIDENCE_MARKERS: Record<Confidence, Marker> = {
  low: { label: 'Low confidence', tone: 'danger' },
  medium: { label: 'Medium confidence', tone: 'warning' },
  high: { label: 'High confidence', tone: 'success' },
};

/** Returns the marker that goes with a meal's total in lists, if it needs one. */
export function getTotalMarker(meal: Meal): Marker | null {
  if (isAdjusted(meal)) return { label: 'adjusted', tone: 'neutral' };
  if (isTotalIncomplete(meal)) return { label: 'incomplete', tone: 'warning' };
  return null;
}

/** Says how far the estimate can be trusted, or where the figures are from if nothing was estimated. */
export function getConfidenceMarker(meal: Meal): Marker | null {
  if (meal.items.length === 0) return null;
  if (meal.confidence) return CONFIDENCE_MARKERS[meal.confidence];
  const hasProduct = meal.items.some((item) => item.source === 'product');
  return { label: hasProduct ? 'Product data' : 'Your figures', tone: 'neutral' };
}
