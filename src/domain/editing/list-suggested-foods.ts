import type { Food } from '../foods/food';
import { findFoodById } from '../foods/food-database';
import { STAPLE_FOOD_IDS } from '../foods/staple-foods';
import type { RecipeRecord } from '../recipes/recipe';

const MAX_USED_FOOD_COUNT = 8;
/** Bounds the work of opening the picker in a large library. */
const MAX_SCANNED_RECIPE_COUNT = 100;

/**
 * Lists the foods for an empty query: those used most often in the newest `records`, under the name that the user gave
 * them, then the remaining staples. `records` is ordered from oldest to newest.
 */
export function listSuggestedFoods(records: readonly RecipeRecord[]): { usedFoods: Food[]; stapleFoods: Food[] } {
  const usagesByFoodId = new Map<string, { food: Food; name: string; count: number }>();
  const ownRecords = records.slice(-MAX_SCANNED_RECIPE_COUNT).filter(({ recipe }) => !recipe.isExample);
  for (const row of ownRecords.flatMap(({ rows }) => rows)) {
    if (row.kind !== 'ingredient') continue;
    const food = findFoodById(row.foodId);
    if (food === null) continue;
    usagesByFoodId.set(food.id, { food, name: row.name, count: (usagesByFoodId.get(food.id)?.count ?? 0) + 1 });
  }

  const usedFoods = [...usagesByFoodId.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_USED_FOOD_COUNT)
    .map(({ food, name }) => ({ ...food, name }));
  const stapleIds = STAPLE_FOOD_IDS.filter((id) => !usedFoods.some((food) => food.id === id));
  return { usedFoods, stapleFoods: stapleIds.flatMap((id) => findFoodById(id) ?? []) };
}
