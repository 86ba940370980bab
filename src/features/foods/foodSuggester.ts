import { getLabelCarbsPer100G } from '@/domain/fiber';

import { type CatalogFood, findCatalogFood, getCatalog } from './catalog';
import { convertCatalogFoodToOption, type FoodOption } from './foodOption';
import { createFoodSearch, type FoodSearch } from './foodSearch';

export interface FoodSuggestion extends FoodOption {
  isOwn: boolean;
}

const MAX_SUGGESTION_COUNT = 5;
const MAX_OWN_SUGGESTION_COUNT = 3;
const MAX_TYPO_COUNT = 2;

let catalogSearch: FoodSearch<CatalogFood> | undefined;

/** An own food whose figure is still the catalog's follows the current fiber setting. */
function applyFiberSetting(ownFood: FoodOption, subtractsFiber: boolean): FoodOption {
  const food = findCatalogFood(ownFood.foodId);
  const hasCatalogFigure =
    food && [food.carbsPer100G, getLabelCarbsPer100G(food, true)].includes(ownFood.carbsPer100G);
  return hasCatalogFigure ? convertCatalogFoodToOption(food, subtractsFiber) : ownFood;
}

/**
 * Returns a function that suggests `ownFoods` first, then the catalog's. It allows typos only when
 * nothing matches with fewer. The catalog's index is built on the first call, not at start-up.
 */
export function createFoodSuggester(
  ownFoods: FoodOption[],
  subtractsFiber: boolean,
): (query: string) => FoodSuggestion[] {
  const searchCatalog = (catalogSearch ??= createFoodSearch(getCatalog()));
  const searchOwnFoods = createFoodSearch(
    ownFoods.map((food) => applyFiberSetting(food, subtractsFiber)),
  );

  function findSuggestions(query: string, typoCount: number): FoodSuggestion[] {
    const ownSuggestions = searchOwnFoods(query, typoCount)
      .slice(0, MAX_OWN_SUGGESTION_COUNT)
      .map((food) => ({ ...food, isOwn: true }));
    const catalogSuggestions = searchCatalog(query, typoCount)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map((food) => ({ ...convertCatalogFoodToOption(food, subtractsFiber), isOwn: false }))
      .filter(
        (food) =>
          !ownSuggestions.some(
            (own) => own.name === food.name && own.carbsPer100G === food.carbsPer100G,
          ),
      );
    return [...ownSuggestions, ...catalogSuggestions].slice(0, MAX_SUGGESTION_COUNT);
  }

  return function suggestFoods(query) {
    for (let typoCount = 0; typoCount <= MAX_TYPO_COUNT; typoCount += 1) {
      const suggestions = findSuggestions(query, typoCount);
      if (suggestions.length > 0) return suggestions;
    }
    return [];
  };
}
