import { exceedsQuantityLimit } from '../quantities/amount';
import { convertToSystem } from '../quantities/convert-amount';
import { scaleAmount } from '../quantities/scale-amount';
import type { UnitSystem } from '../quantities/units';
import { convertButterSticksToMass, convertDryVolumeToMass } from './convert-ingredient';
import { MAX_SERVINGS, MIN_SERVINGS } from './limits';
import type { Recipe, RecipeRecord } from './recipe';
import type { IngredientRow } from './row';

export interface RecipeTransform {
  /** Null keeps the recipe's own servings. */
  targetServings: number | null;
  /** Null keeps every row's unit. */
  targetUnitSystem: UnitSystem | null;
  shouldConvertVolumeToMass: boolean;
  /** Rows whose unit the user chose individually. They are scaled but not converted. */
  fixedUnitRowIds: readonly string[];
}

export const IDENTITY_TRANSFORM: RecipeTransform = {
  targetServings: null,
  targetUnitSystem: null,
  shouldConvertVolumeToMass: false,
  fixedUnitRowIds: [],
};

export function getScaleFactor(recipe: Recipe, transform: RecipeTransform): number {
  return (transform.targetServings ?? recipe.servings) / recipe.servings;
}

export function transformIngredient(row: IngredientRow, recipe: Recipe, transform: RecipeTransform): IngredientRow {
  const scaled = scaleAmount(row, getScaleFactor(recipe, transform));
  if (transform.fixedUnitRowIds.includes(row.id)) return scaled;

  if (transform.shouldConvertVolumeToMass) {
    const mass = convertDryVolumeToMass(scaled) ?? convertButterSticksToMass(scaled);
    if (mass !== null) return convertToSystem(mass, transform.targetUnitSystem ?? recipe.unitSystem);
  }
  return transform.targetUnitSystem === null ? scaled : convertToSystem(scaled, transform.targetUnitSystem);
}

/** Scales, then converts, every ingredient. Headings, steps and notes are never rewritten. */
export function transformRecipe({ recipe, rows }: RecipeRecord, transform: RecipeTransform): RecipeRecord {
  return {
    recipe: {
      ...recipe,
      servings: transform.targetServings ?? recipe.servings,
      unitSystem: transform.targetUnitSystem ?? recipe.unitSystem,
    },
    rows: rows.map((row) => (row.kind === 'ingredient' ? transformIngredient(row, recipe, transform) : row)),
  };
}

/** Relies on `transformRecipe` returning the same row object when a row does not change. */
export function hasTransformEffect(original: RecipeRecord, transformed: RecipeRecord): boolean {
  return (
    original.recipe.servings !== transformed.recipe.servings ||
    original.recipe.unitSystem !== transformed.recipe.unitSystem ||
    original.rows.some((row, index) => row !== transformed.rows[index])
  );
}

export type BoundsError = 'servings-too-small' | 'servings-too-large' | 'quantity-too-large';

/** A transformed recipe outside these bounds can be displayed but not stored. */
export function findBoundsError({ recipe, rows }: RecipeRecord): BoundsError | null {
  if (recipe.servings < MIN_SERVINGS) return 'servings-too-small';
  if (recipe.servings > MAX_SERVINGS) return 'servings-too-large';
  return rows.some((row) => row.kind === 'ingredient' && exceedsQuantityLimit(row)) ? 'quantity-too-large' : null;
}
