import MiniSearch from 'minisearch';

import { normalizeText } from '@/domain/text';

import { type CatalogFood, getCatalog } from './catalog';

interface SearchableFood {
  name: string;
  aliases?: string[];
  popularity?: number;
}

export type FoodSearch<Food> = (query: string, limit: number) => Food[];

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 6;

function splitIntoWords(text: string): string[] {
  return normalizeText(text)
    .replace(/['’]/g, '')
    .split(/[\s,()/&-]+/)
    .filter(Boolean);
}

function getMaxTypoCount(word: string): number {
  if (word.length < 4) return 0;
  return word.length < 5 ? 1 : 2;
}

/**
 * Indexes each name and alias of `foods`. A search matches every word of the query by prefix, and
 * allows typos only when nothing matches without them. Short names and popular foods rank first.
 */
export function createFoodSearch<Food extends SearchableFood>(
  foods: readonly Food[],
): FoodSearch<Food> {
  const entries = foods.flatMap((food) =>
    [food.name, ...(food.aliases ?? [])].map((name) => {
      const words = splitIntoWords(name);
      return { food, text: words.join(' '), wordCount: words.length };
    }),
  );
  const index = new MiniSearch({
    fields: ['text'],
    tokenize: (text) => text.split(' '),
    searchOptions: { combineWith: 'AND', prefix: true },
  });
  index.addAll(entries.map(({ text }, id) => ({ id, text })));

  return function searchFoods(query, limit) {
    const text = splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT).join(' ');
    if (text.length < MIN_QUERY_LENGTH) return [];

    let matches = index.search(text);
    if (matches.length === 0)
      matches = index.search(text, { fuzzy: (word) => Math.min(1, getMaxTypoCount(word)) });
    if (matches.length === 0) matches = index.search(text, { fuzzy: getMaxTypoCount });

    const rankedEntries = matches
      .flatMap((match) => entries[match.id] ?? [])
      .map(({ food, ...entry }) => ({
        food,
        rank: (entry.text === text ? 100 : 0) + (food.popularity ?? 0) - 2 * entry.wordCount,
      }))
      .sort((first, second) => second.rank - first.rank);
    return [...new Set(rankedEntries.map((entry) => entry.food))].slice(0, limit);
  };
}

let catalogSearch: FoodSearch<CatalogFood> | undefined;

/** Builds the catalog's index on the first call. */
export function getCatalogSearch(): FoodSearch<CatalogFood> {
  return (catalogSearch ??= createFoodSearch(getCatalog()));
}
