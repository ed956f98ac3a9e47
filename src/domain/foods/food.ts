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
  /** The name and its synonyms. */
  searchKey: string;
  /** The USDA SR28 NDB number that `densityGPerMl` comes from. */
  usdaNumber: string | null;
  isLiquid: boolean;
}
