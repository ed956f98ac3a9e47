import { cachePerFoods } from './cache-per-foods';
import { DESCRIPTOR_WORDS } from './descriptor-words';
import type { Food } from './food';
import { type FoodTerm, getDisplayName, listFoodTerms } from './food-terms';
import { findMatchingPattern, padText, parseQueryWords, type QueryWord } from './query-words';

const MAX_RESULT_COUNT = 50;

/** The first three weights separate the results into tiers. The others order the results within a tier. */
const SCORE_WEIGHTS = {
  missingDescriptor: -12_000,
  exactMatch: 10_000,
  substringMatch: -10_000,
  verbatimMatch: 1000,
  popularityLevel: 150,
  firstWord: 140,
  wholeWords: 120,
  character: -1,
};

const SCORES_BY_TERM_KIND = { name: 160, synonym: 0, alias: -200 };

interface IndexEntry {
  term: FoodTerm;
  paddedText: string;
  /** The part of the score that does not depend on the query. */
  baseScore: number;
}

interface SearchQuery {
  words: QueryWord[];
  /** The words that are not descriptors, or all the words if there are only descriptors ("fillet steak"). */
  requiredWords: QueryWord[];
  paddedText: string;
}

interface TermMatch {
  term: FoodTerm;
  score: number;
}

const getSearchIndex = cachePerFoods((foods): IndexEntry[] =>
  listFoodTerms(foods).map((term) => ({
    term,
    paddedText: padText(term.normalisedText),
    baseScore:
      SCORES_BY_TERM_KIND[term.kind] +
      term.food.popularity * SCORE_WEIGHTS.popularityLevel +
      term.normalisedText.length * SCORE_WEIGHTS.character,
  })),
);

function createSearchQuery(words: QueryWord[]): SearchQuery {
  const foodWords = words.filter(({ text }) => !DESCRIPTOR_WORDS.has(text));
  return {
    words,
    requiredWords: foodWords.length > 0 ? foodWords : words,
    paddedText: padText(words.map(({ text }) => text).join(' ')),
  };
}

/** Returns null if the entry lacks any of `query.requiredWords`. */
function scoreEntry({ paddedText, baseScore }: IndexEntry, query: SearchQuery): number | null {
  let matchedCount = 0;
  let hasOnlyWholeWords = true;
  let hasSubstringMatch = false;
  let matchesFirstWord = false;
  for (const queryWord of query.words) {
    const pattern = findMatchingPattern(paddedText, queryWord);
    if (pattern) {
      matchedCount += 1;
      hasOnlyWholeWords &&= pattern.kind === 'word';
      hasSubstringMatch ||= pattern.kind === 'substring';
      matchesFirstWord ||= paddedText.startsWith(pattern.literal);
    } else if (query.requiredWords.includes(queryWord)) {
      return null;
    }
  }

  const isExactMatch = hasOnlyWholeWords && paddedText.trim().split(' ').length === matchedCount;
  return (
    baseScore +
    (query.words.length - matchedCount) * SCORE_WEIGHTS.missingDescriptor +
    (isExactMatch ? SCORE_WEIGHTS.exactMatch : 0) +
    (paddedText === query.paddedText ? SCORE_WEIGHTS.verbatimMatch : 0) +
    (hasSubstringMatch ? SCORE_WEIGHTS.substringMatch : 0) +
    (hasOnlyWholeWords ? SCORE_WEIGHTS.wholeWords : 0) +
    (matchesFirstWord ? SCORE_WEIGHTS.firstWord : 0)
  );
}

/** Returns the best-scoring term of each food that matches, unsorted. */
function findBestMatches(index: IndexEntry[], query: SearchQuery): TermMatch[] {
  const candidates = query.requiredWords.reduce(
    (remaining, { requiredLiteral }) => remaining.filter((entry) => entry.paddedText.includes(requiredLiteral)),
    index,
  );

  const matchesByFood = new Map<Food, TermMatch>();
  for (const entry of candidates) {
    const { term } = entry;
    const score = scoreEntry(entry, query);
    const bestScore = matchesByFood.get(term.food)?.score ?? Number.NEGATIVE_INFINITY;
    if (score !== null && score > bestScore) matchesByFood.set(term.food, { term, score });
  }
  return [...matchesByFood.values()];
}

/**
 * Returns the foods that match `query`, best first. Where a synonym matches better than the main name, the result's
 * `name` is that synonym. The index of `foods` is built by the first non-empty query.
 */
export function queryFoods(foods: readonly Food[], query: string): Food[] {
  const queryWords = parseQueryWords(query);
  if (queryWords.length === 0) return [];

  return findBestMatches(getSearchIndex(foods), createSearchQuery(queryWords))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ term }) => ({ ...term.food, name: getDisplayName(term) }));
}
