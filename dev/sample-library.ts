import type { Entitlement } from '@/application/entitlement/entitlement-store';
import type { Settings } from '@/application/settings/settings-store';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { RowContent } from '@/domain/recipes/row';

import { buildHeading, buildIngredient, buildRecord, buildStep } from './recipe-builders';

const FLAVOURS = ['Lemon', 'Ginger', 'Smoky', 'Herb', 'Crème Fraîche', 'Chilli', 'Garlic'];
const DISHES = ['Loaf', 'Stew', 'Tart', 'Noodles', 'Salad', 'Pie', 'Risotto', 'Buns', 'Curry'];
const ROWS_PER_GROUP = 15;
const STEPS_PER_GROUP = 4;

const INGREDIENTS = [
  buildIngredient(2.25, 'us_cup', 'Plain flour', { foodId: 'plain-flour', note: 'sifted' }),
  buildIngredient(4, 'oz', 'Butter', { foodId: 'butter' }),
  buildIngredient(3, 'count', 'Eggs', { size: 'large' }),
  buildIngredient(250, 'ml', 'Milk', { foodId: 'milk' }),
  buildIngredient(1.5, 'us_tsp', 'Baking powder'),
  buildIngredient(2, 'clove', 'Garlic', { quantityMax: 3 }),
  buildIngredient(450, 'g', 'Carrots', { foodId: 'carrot', note: 'grated' }),
  buildIngredient(1, 'pinch', 'Salt'),
  buildIngredient(2, 'us_tbsp', 'Olive oil'),
  buildIngredient(1.5, 'lb', 'Potatoes'),
  buildIngredient(1, 'us_pint', 'Stock'),
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function generateIngredients(rowCount: number): RowContent[] {
  return Array.from({ length: rowCount }, (_, index) => getCyclicItem(INGREDIENTS, index));
}

function generateRow(index: number): RowContent {
  const indexInGroup = index % ROWS_PER_GROUP;
  if (indexInGroup === 0) return buildHeading(`Part ${index / ROWS_PER_GROUP + 1}`);
  if (indexInGroup < ROWS_PER_GROUP - STEPS_PER_GROUP) return getCyclicItem(INGREDIENTS, index - 1);
  return buildStep(`Stir everything together, then bake at 350°F for ${index} minutes, until golden at the edges.`);
}

export function generateRecipes(recipeCount: number, rowCount: number): RecipeRecord[] {
  const rows = Array.from({ length: rowCount }, (_, index) => generateRow(index));
  return Array.from({ length: recipeCount }, (_, index) => {
    const title = `${getCyclicItem(FLAVOURS, index)} ${getCyclicItem(DISHES, index)} ${index + 1}`;
    const createdAt = new Date(Date.UTC(2026, 0, 1) - index * 1000).toISOString();
    return buildRecord({ title, tagline: 'A weeknight favourite', unitSystem: 'us', createdAt }, rows);
  });
}

export interface LibrarySeed {
  /** When omitted, the app treats the launch as its first and adds the examples. */
  recipes?: RecipeRecord[];
  hasPlus?: boolean;
  settings?: Partial<Settings>;
  /** Raw storage entries, written last. */
  entries?: Record<string, string>;
}

/** Returns the storage entries that hold `seed`, in the format of docs/storage.md. */
export function createLibraryEntries(seed: LibrarySeed): Record<string, string> {
  const entries: Record<string, string> = {};
  if (seed.recipes) entries['examples-seeded'] = 'true';
  for (const record of seed.recipes ?? []) {
    entries[`recipe:${record.recipe.id}`] = JSON.stringify({ schemaVersion: 1, ...record });
  }
  if (seed.hasPlus) {
    const verifiedAt = '2026-01-01T00:00:00.000Z';
    const entitlement: Entitlement = { plus: true, purchaseRef: 'sample-purchase', verifiedAt, state: 'active' };
    entries.entitlement = JSON.stringify(entitlement);
  }
  if (seed.settings) {
    const settings: Settings = { theme: 'system', defaultUnitSystem: 'metric', showFractions: true, ...seed.settings };
    entries.settings = JSON.stringify(settings);
  }
  return { ...entries, ...seed.entries };
}
