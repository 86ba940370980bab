import { distance as getEditDistance } from 'fastest-levenshtein';

import { normalizeText } from '@/domain/text';

interface SearchableFood {
  name: string;
  aliases?: string[];
  popularity?: number;
}

/** Returns the matching foods, best first. `typoCount` applies to each word of `query`. */
export type FoodSearch<Food> = (query: string, typoCount: number) => Food[];

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_WORD_COUNT = 6;
const MIN_WORD_LENGTH_FOR_TYPOS = 4;
const MAX_SPELLING_COUNT = 8;
const EXACT_MATCH_RANK = 100;
const PREFIX_MATCH_RANK = 2;
const RANK_PENALTY_PER_WORD = 2;

function splitIntoWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’]/g, '')
      .match(/[^\s,()/&-]+/g) ?? []
  );
}

/** Puts a space before every word, so that a search for " word" matches only at a word's start. */
function joinWords(words: string[]): string {
  return ` ${words.join(' ')}`;
}

function getMatchRank(text: string, queryText: string): number {
  if (text === queryText) return EXACT_MATCH_RANK;
  return text.startsWith(queryText) ? PREFIX_MATCH_RANK : 0;
}

/** Returns `word` if a known word starts with it, or else the known words within `typoCount` edits. */
function listSpellings(word: string, vocabulary: string[], typoCount: number): string[] {
  const allowsTypos = typoCount > 0 && word.length >= MIN_WORD_LENGTH_FOR_TYPOS;
  if (!allowsTypos || vocabulary.some((knownWord) => knownWord.startsWith(word))) return [word];
  return vocabulary.filter(
    (knownWord) =>
      Math.abs(knownWord.length - word.length) <= typoCount &&
      getEditDistance(knownWord, word) <= typoCount,
  );
}

/**
 * Indexes each name and alias of `foods`. Every word of a query must start a word of one name.
 * Short names and popular foods rank first.
 */
export function createFoodSearch<Food extends SearchableFood>(
  foods: readonly Food[],
): FoodSearch<Food> {
  const entries = foods.flatMap((food) =>
    [food.name, ...(food.aliases ?? [])].map(splitIntoWords).map((words) => ({
      food,
      words,
      text: joinWords(words),
      baseRank: (food.popularity ?? 0) - RANK_PENALTY_PER_WORD * words.length,
    })),
  );
  entries.sort((first, second) => second.baseRank - first.baseRank);
  // The words of the likeliest foods come first, and are the ones a typo is corrected to.
  const vocabulary = [...new Set(entries.flatMap((entry) => entry.words))];

  return function searchFoods(query, typoCount) {
    const queryWords = splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT);
    if (queryWords.join('').length < MIN_QUERY_LENGTH) return [];

    let matches = entries;
    for (const word of queryWords) {
      const prefixes = listSpellings(word, vocabulary, typoCount)
        .slice(0, MAX_SPELLING_COUNT)
        .map((spelling) => ` ${spelling}`);
      matches = matches.filter(({ text }) => prefixes.some((prefix) => text.includes(prefix)));
    }

    const queryText = joinWords(queryWords);
    const rankedMatches = matches
      .map(({ food, text, baseRank }) => ({ food, rank: baseRank + getMatchRank(text, queryText) }))
      .sort((first, second) => second.rank - first.rank);
    return [...new Set(rankedMatches.map((match) => match.food))];
  };
}
