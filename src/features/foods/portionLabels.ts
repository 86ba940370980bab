import type { MealItem, PortionUnit } from '@/domain/meal';
import { formatGrams, formatNumber } from '@/domain/numbers';

export function getPortionLabel(unit: PortionUnit): string {
  return unit === 'ml' ? 'Portion volume' : 'Portion weight';
}

export function getCarbsPer100Label(unit: PortionUnit): string {
  return `Carbs per 100 ${unit}`;
}

/** "200 g · 30 g per 100 g" */
export function formatItemFigures({ portionG, carbsPer100G, portionUnit }: MealItem): string {
  return `${formatNumber(portionG)} ${portionUnit} · ${formatGrams(carbsPer100G)} per 100 ${portionUnit}`;
}

/** "60 g carbs", with a dash for an unknown figure. */
export function formatCarbs(carbsG: number | null): string {
  return `${carbsG === null ? '–' : formatNumber(carbsG)} g carbs`;
}
