import type { UnitSystem } from '../quantities/units';
import { listInflections } from '../text/list-inflections';
import { normaliseSearchText } from '../text/normalise-search-text';
import { cachePerFoods } from './cache-per-foods';
import type { Food } from './food';
import { listFoodTerms } from './food-terms';
import { FOOD_IDS_BY_REGIONAL_NAME } from './regional-names';

const getFoodsByTerm = cachePerFoods((foods) => {
  const foodsByTerm = new Map<string, Food>();
  listFoodTerms(foods).forEach((term) => foodsByTerm.set(term.normalisedText, term.food));
  return foodsByTerm;
});

/**
 * Returns the food whose whole name, synonym or alias is `name`, ignoring case, accents, hyphens and simple plurals.
 * `unitSystem` selects the meaning of a regional name: 'us' the American one, 'uk' and 'metric' the British one.
 */
export function matchFood(foods: readonly Food[], name: string, unitSystem: UnitSystem): Food | null {
  const foodsByTerm = getFoodsByTerm(foods);
  for (const term of listInflections(normaliseSearchText(name))) {
    const regionalIds = FOOD_IDS_BY_REGIONAL_NAME.get(term);
    if (regionalIds) {
      const foodId = unitSystem === 'us' ? regionalIds.us : regionalIds.uk;
      return foods.find((food) => food.id === foodId) ?? null;
    }

    const food = foodsByTerm.get(term);
    if (food) return food;
  }
  return null;
}
