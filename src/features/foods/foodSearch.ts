import { distance as getEditDistance } from 'fastest-levenshtein';

import { removeLeadingAmount, splitIntoSearchWords } from './searchWords';

interface SearchableFood {
  name: string;
  aliases?: string[];
  popularity?: number;
}

/** One name or alias of a food. */
interface SearchEntry<Food> {
  food: Food;
  words: string[];
  baseScore: number;
}

/** Returns the matching foods, best first. `typoCount` applies to each word of `query`. */
export type FoodSearch<Food> = (query: string, typoCount: number) => Food[];

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 6;
const MIN_WORD_LENGTH_FOR_TYPOS = 4;

const EXACT_NAME_SCORE = 100;
const WHOLE_WORDS_SCORE = 6;
const FIRST_WORD_SCORE = 2;
const ALIAS_PENALTY = 5;
const PENALTY_PER_WORD = 2;

function listEntries<Food extends SearchableFood>(food: Food): SearchEntry<Food>[] {
  return [food.name, ...(food.aliases ?? [])].map(splitIntoSearchWords).map((words, index) => ({
    food,
    words,
    baseScore:
      (food.popularity ?? 0) - PENALTY_PER_WORD * words.length - (index > 0 ? ALIAS_PENALTY : 0),
  }));
}

function listTranspositions(word: string): string[] {
  return [...word]
    .slice(1)
    .map(
      (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
    );
}

/** Maps each known word that matches `word` to whether it matches whole, and not just by prefix. */
function matchKnownWords(
  word: string,
  vocabulary: string[],
  typoCount: number,
): Map<string, boolean> {
  const completions = vocabulary.filter((knownWord) => knownWord.startsWith(word));
  if (completions.length > 0 || typoCount === 0 || word.length < MIN_WORD_LENGTH_FOR_TYPOS) {
    return new Map(completions.map((knownWord) => [knownWord, knownWord === word]));
  }
  const corrections = vocabulary.filter(
    (knownWord) =>
      Math.abs(knownWord.length - word.length) <= typoCount &&
      getEditDistance(knownWord, word) <= typoCount,
  );
  return new Map(
    [...corrections, ...listTranspositions(word)].map((correction) => [correction, true]),
  );
}

function getMatchScore(words: string[], wordMatches: Map<string, boolean>[]): number {
  const areWordsWhole = wordMatches.every((matches) => words.some((word) => matches.get(word)));
  if (areWordsWhole && words.length === wordMatches.length) return EXACT_NAME_SCORE;
  const startsWithQuery = wordMatches[0]?.has(words[0] ?? '');
  return (areWordsWhole ? WHOLE_WORDS_SCORE : 0) + (startsWithQuery ? FIRST_WORD_SCORE : 0);
}

/**
 * Indexes each name and alias of `foods`. Every word of a query must start a word of one name.
 * Short names and popular foods rank first.
 */
export function createFoodSearch<Food extends SearchableFood>(
  foods: readonly Food[],
): FoodSearch<Food> {
  const entriesByWord = new Map<string, SearchEntry<Food>[]>();
  for (const entry of foods.flatMap(listEntries)) {
    for (const word of entry.words) {
      if (!entriesByWord.has(word)) entriesByWord.set(word, []);
      entriesByWord.get(word)?.push(entry);
    }
  }
  const vocabulary = [...entriesByWord.keys()];

  return function searchFoods(query, typoCount) {
    const queryWords = splitIntoSearchWords(removeLeadingAmount(query)).slice(
      0,
      MAX_QUERY_WORD_COUNT,
    );
    if (queryWords.join('').length < MIN_QUERY_LENGTH) return [];

    const wordMatches = queryWords.map((word) => matchKnownWords(word, vocabulary, typoCount));
    const results = [...(wordMatches[0]?.keys() ?? [])]
      .flatMap((word) => entriesByWord.get(word) ?? [])
      .filter(({ words }) =>
        wordMatches.every((matches) => words.some((word) => matches.has(word))),
      )
      .map(({ food, words, baseScore }) => ({
        food,
        score: baseScore + getMatchScore(words, wordMatches),
      }))
      .sort((first, second) => second.score - first.score);
    return [...new Set(results.map((result) => result.food))];
  };
}
