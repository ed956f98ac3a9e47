import foodsJson from '@assets/data/foods.json';

import type { Food } from './food';

export const FOODS = foodsJson as readonly Food[];

let foodsById: Map<string, Food> | undefined;

/** Returns null for a null `foodId` and for an id that this release does not know. */
export function findFoodById(foodId: string | null): Food | null {
  if (foodId === null) return null;
  foodsById ??= new Map(FOODS.map((food) => [food.id, food]));
  return foodsById.get(foodId) ?? null;
}
