import { normaliseSearchText } from '../text/normalise-search-text';
import type { Food } from './food';

export function queryFoods(foods: readonly Food[], query: string): Food[] {
  const normalisedQuery = normaliseSearchText(query);
  return foods.filter((food) => normaliseSearchText(food.searchKey).includes(normalisedQuery));
}
