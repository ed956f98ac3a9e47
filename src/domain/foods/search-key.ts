import { normaliseSearchText } from '../text/normalise-search-text';
import type { Food } from './food';

const TERM_SEPARATOR = '|';
const ALIAS_PREFIX = '~';
const FOOD_SEPARATOR = '#';

/**
 * Returns the normalised terms (name, synonyms and aliases) of each food, in the order of `foods`. All keys are
 * normalised as one string, which is several times faster than one call per term on an engine without a JIT.
 */
export function listNormalisedTerms(foods: readonly Food[]): string[][] {
  const joinedKeys = foods.map((food) => food.searchKey).join(FOOD_SEPARATOR);
  return normaliseSearchText(joinedKeys.replaceAll(ALIAS_PREFIX, ''))
    .split(FOOD_SEPARATOR)
    .map((searchKey) => searchKey.split(TERM_SEPARATOR));
}

/** Returns the display text of each term of `food`, or null for an alias, in the order of `listNormalisedTerms`. */
export function listTermLabels(food: Food): (string | null)[] {
  return food.searchKey.split(TERM_SEPARATOR).map((term) => (term.startsWith(ALIAS_PREFIX) ? null : term));
}
