export interface CatalogFood {
  id: string;
  name: string;
  aliases: string[];
  emoji: string;
  /** Total carbohydrate, including fiber. */
  carbsPer100G: number;
  fiberPer100G: number;
  typicalPortionG: number;
  portions: { unit: string; weightG: number }[];
  alternativeIds: string[];
  /** From 0 (rarely eaten) to 9. */
  popularity: number;
}

/** Returns the catalog, which is evaluated on the first call and not at start-up. */
export function getCatalog(): CatalogFood[] {
  return require('./catalog.generated.json');
}

let foodsById: Map<string, CatalogFood> | undefined;

export function findCatalogFood(foodId: string | null): CatalogFood | undefined {
  if (foodId === null) return undefined;
  foodsById ??= new Map(getCatalog().map((food) => [food.id, food]));
  return foodsById.get(foodId);
}

/** Returns the emoji of the catalog food that has `name` as its name or an alias. */
export function findFoodEmoji(name: string): string | null {
  const lowercaseName = name.toLowerCase();
  const isSameName = (candidate: string): boolean => candidate.toLowerCase() === lowercaseName;
  return (
    getCatalog().find((food) => isSameName(food.name) || food.aliases.some(isSameName))?.emoji ??
    null
  );
}
