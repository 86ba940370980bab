import { getLabelCarbsPer100G } from '@/domain/fiber';
import type { Meal } from '@/domain/meal';
import { buildMealItem } from '@/domain/mealDefaults';
import { findCatalogFood, findFoodEmoji } from '@/features/foods/catalog';
import type { AnalysisResult, AnalyzedItem } from '@/services/api/analysisResult';

interface ApplyAnalysisOptions {
  subtractsFiber: boolean;
  createId: () => string;
}

/** Includes the item's own food, so that a swap can be reversed. */
function listAlternatives({
  foodId,
  portionG,
  isPortionAssumed,
  alternatives,
}: AnalyzedItem): AnalyzedItem['alternatives'] {
  return foodId === null ? alternatives : [{ foodId, portionG, isPortionAssumed }, ...alternatives];
}

/** Adds the analyzed items after the rows that the user typed, which stay unchanged. */
export function applyAnalysis(
  draft: Meal,
  result: AnalysisResult,
  { subtractsFiber, createId }: ApplyAnalysisOptions,
): Meal {
  const analyzedItems = result.items.map((item) =>
    buildMealItem(createId(), {
      name: item.name,
      portionG: item.portionG,
      carbsPer100G: getLabelCarbsPer100G(item, subtractsFiber),
      source: 'ai',
      foodId: item.foodId,
      emoji: findCatalogFood(item.foodId)?.emoji ?? findFoodEmoji(item.name),
      isPortionAssumed: item.isPortionAssumed,
      hasStatedCarbs: item.statedCarbsG !== null,
      alternatives: listAlternatives(item),
    }),
  );
  return {
    ...draft,
    items: [...draft.items, ...analyzedItems],
    confidence: result.confidence,
    unrecognizedPhrases: result.unrecognizedPhrases,
    droppedItemCount: result.droppedItemCount,
    pendingAnalysis: null,
  };
}
