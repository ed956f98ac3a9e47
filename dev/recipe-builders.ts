import type { UnitCode } from '@/domain/quantities/units';
import type { Recipe, RecipeRecord } from '@/domain/recipes/recipe';
import type { IngredientContent, RowContent } from '@/domain/recipes/row';

export function buildIngredient(
  quantity: number | null,
  unit: UnitCode,
  name: string,
  overrides: Partial<IngredientContent> = {},
): IngredientContent {
  const emptyFields = { text: '', colour: null, quantityText: null, size: null, foodId: null, note: '' };
  return { kind: 'ingredient', ...emptyFields, quantity, unit, name, ...overrides };
}

export function buildHeading(text: string, colour: RowContent['colour'] = null): RowContent {
  return { kind: 'heading', text, colour };
}

export function buildStep(text: string, colour: RowContent['colour'] = null): RowContent {
  return { kind: 'step', text, colour };
}

/** Builds a stored record. Its id defaults to a slug of its title. */
export function buildRecord(overrides: Partial<Recipe> = {}, rows: RowContent[] = []): RecipeRecord {
  const title = overrides.title ?? 'Test Recipe';
  const recipe: Recipe = {
    id: title.toLowerCase().replaceAll(' ', '-'),
    title,
    tagline: '',
    photoUri: null,
    servings: 4,
    yieldLabel: 'servings',
    unitSystem: 'metric',
    rowColourDefault: null,
    isExample: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
  return {
    recipe,
    rows: rows.map((row, position) => ({ ...row, id: `${recipe.id}-${position}`, recipeId: recipe.id, position })),
  };
}
