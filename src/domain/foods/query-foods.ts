import { cachePerFoods } from './cache-per-foods';
import { DESCRIPTOR_WORDS } from './descriptor-words';
import type { Food } from './food';
import { findMatchingPattern, padText, parseQueryWords, type QueryWord } from './query-words';
import { listNormalisedTerms, listTermLabels } from './search-key';

const MAX_RESULT_COUNT = 50;

/** The first three weights form tiers: each outweighs the sum of all the weights after them. */
const SCORE_WEIGHTS = {
  missingDescriptor: -12_000,
  exactMatch: 10_000,
  substringMatch: -10_000,
  wholeWords: 250,
  firstWord: 150,
  popularityLevel: 100,
  mainName: 40,
  alias: -200,
  character: -1,
};

/** One name, synonym or alias of a food. */
interface SearchTerm {
  food: Food;
  displayName: string;
  paddedText: string;
  /** The part of the score that does not depend on the query. */
  baseScore: number;
}

interface TermMatch {
  term: SearchTerm;
  score: number;
}

const getSearchTerms = cachePerFoods((foods) => {
  const textsByFood = listNormalisedTerms(foods);
  const terms: SearchTerm[] = [];
  foods.forEach((food, foodIndex) => {
    const labels = listTermLabels(food);
    textsByFood[foodIndex]?.forEach((text, termIndex) => {
      const label = labels[termIndex];
      const baseScore =
        food.popularity * SCORE_WEIGHTS.popularityLevel +
        text.length * SCORE_WEIGHTS.character +
        (label === food.name ? SCORE_WEIGHTS.mainName : 0) +
        (label === null ? SCORE_WEIGHTS.alias : 0);
      terms.push({ food, displayName: label ?? food.name, paddedText: padText(text), baseScore });
    });
  });
  return terms;
});

/** Returns null if the term lacks any of `requiredWords`, which is a subset of `queryWords`. */
function scoreTerm(
  { paddedText, baseScore }: SearchTerm,
  queryWords: QueryWord[],
  requiredWords: QueryWord[],
): number | null {
  let matchedCount = 0;
  let hasOnlyWholeWords = true;
  let hasSubstringMatch = false;
  let matchesFirstWord = false;
  for (const queryWord of queryWords) {
    const pattern = findMatchingPattern(paddedText, queryWord);
    if (pattern) {
      matchedCount += 1;
      hasOnlyWholeWords &&= pattern.kind === 'word';
      hasSubstringMatch ||= pattern.kind === 'substring';
      matchesFirstWord ||= paddedText.startsWith(pattern.literal);
    } else if (requiredWords.includes(queryWord)) {
      return null;
    }
  }

  const isExactMatch = hasOnlyWholeWords && paddedText.trim().split(' ').length === matchedCount;
  return (
    baseScore +
    (queryWords.length - matchedCount) * SCORE_WEIGHTS.missingDescriptor +
    (isExactMatch ? SCORE_WEIGHTS.exactMatch : 0) +
    (hasSubstringMatch ? SCORE_WEIGHTS.substringMatch : 0) +
    (hasOnlyWholeWords ? SCORE_WEIGHTS.wholeWords : 0) +
    (matchesFirstWord ? SCORE_WEIGHTS.firstWord : 0)
  );
}

/** Descriptors are optional, unless the query has no other word ("fillet steak"). */
function selectRequiredWords(queryWords: QueryWord[]): QueryWord[] {
  const foodWords = queryWords.filter(({ text }) => !DESCRIPTOR_WORDS.has(text));
  return foodWords.length > 0 ? foodWords : queryWords;
}

/** Returns the best-scoring term of each food that matches, unsorted. */
function findBestMatches(terms: SearchTerm[], queryWords: QueryWord[]): TermMatch[] {
  const requiredWords = selectRequiredWords(queryWords);
  const candidates = requiredWords.reduce(
    (remaining, { requiredLiteral }) => remaining.filter((term) => term.paddedText.includes(requiredLiteral)),
    terms,
  );

  const matchesByFood = new Map<Food, TermMatch>();
  for (const term of candidates) {
    const score = scoreTerm(term, queryWords, requiredWords);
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

  return findBestMatches(getSearchTerms(foods), queryWords)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ term }) => ({ ...term.food, name: term.displayName }));
}
