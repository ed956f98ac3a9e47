export const FOOD_CATEGORIES = [
  'Vegetables',
  'Mushrooms',
  'Fruit',
  'Herbs',
  'Spices & seasonings',
  'Meat',
  'Poultry & game',
  'Fish & seafood',
  'Dairy',
  'Eggs',
  'Cheese',
  'Flours & grains',
  'Pasta & noodles',
  'Bread & pastry',
  'Beans & pulses',
  'Nuts & seeds',
  'Oils & fats',
  'Sauces & stocks',
  'Pickles & preserves',
  'Baking',
  'Sugars & syrups',
  'Sweets & snacks',
  'Drinks',
  'Wine & spirits',
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];

export interface Food {
  /** A stable slug. Recipes store it, so it never changes. */
  id: string;
  name: string;
  category: FoodCategory;
  densityGPerMl: number | null;
  /**
   * The name, then its synonyms and aliases, separated by `|`. An alias starts with `~`: it is searched and matched
   * like a synonym, but never displayed. Example: `Plain flour|All-purpose flour|~flour`.
   */
  searchKey: string;
  /** The USDA SR28 NDB number that `densityGPerMl` comes from. */
  usdaNumber: string | null;
  /** True for a pourable liquid that a metric recipe measures in millilitres. */
  isLiquid: boolean;
  /** How often recipes use the food, from 0 (rarely) to 3 (most often). Ranks search results. */
  popularity: number;
}

/** True for dairy butter, and false for nut and fruit butters. */
export function isButter(food: Food | null): boolean {
  return food?.category === 'Dairy' && food.id.endsWith('butter');
}
