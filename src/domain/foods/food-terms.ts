import { normaliseSearchText } from '../text/normalise-search-text';
import type { Food } from './food';

const TERM_SEPARATOR = '|';
const ALIAS_PREFIX = '~';
const FOOD_SEPARATOR = '#';

/** One entry of a food's `searchKey`. */
export interface FoodTerm {
  food: Food;
  kind: 'name' | 'synonym' | 'alias';
  /** The position of the term in `food.searchKey`. */
  termIndex: number;
  normalisedText: string;
}

export function listFoodTerms(foods: readonly Food[]): FoodTerm[] {
  // One call for all keys avoids thousands of regular expression calls, which are slow on an engine without a JIT.
  const joinedKeys = foods.map((food) => food.searchKey).join(FOOD_SEPARATOR);
  const normalisedKeys = normaliseSearchText(joinedKeys).split(FOOD_SEPARATOR);

  const terms: FoodTerm[] = [];
  foods.forEach((food, foodIndex) => {
    normalisedKeys[foodIndex]?.split(TERM_SEPARATOR).forEach((text, termIndex) => {
      if (text.startsWith(ALIAS_PREFIX)) {
        terms.push({ food, kind: 'alias', termIndex, normalisedText: text.slice(ALIAS_PREFIX.length) });
      } else {
        terms.push({ food, kind: termIndex === 0 ? 'name' : 'synonym', termIndex, normalisedText: text });
      }
    });
  });
  return terms;
}

/** Returns a synonym as it is written in `searchKey`, and the food's name for any other kind of term. */
export function getDisplayName({ food, kind, termIndex }: FoodTerm): string {
  const synonym = kind === 'synonym' ? food.searchKey.split(TERM_SEPARATOR)[termIndex] : undefined;
  return synonym ?? food.name;
}
