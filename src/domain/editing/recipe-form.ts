import { z } from 'zod';

import { formatNumber, removeDigitGrouping } from '../quantities/format-number';
import { type NumberError, parseQuantity } from '../quantities/parse-quantity';
import type { UnitSystem } from '../quantities/units';
import { type RecipeDetails, recipeDetailsSchema, type RecipeRecord } from '../recipes/recipe';
import { createFailure, createSuccess, type Result } from '../result';
import { createRowForm, ingredientFormSchema, type RowForm, textRowFormSchema } from './row-form';

export const DEFAULT_SERVINGS = 4;

/** The editor's values as typed. It applies no length or range limits, because a draft may hold invalid input. */
export const recipeFormSchema = z.object({
  title: z.string(),
  tagline: z.string(),
  /** `initial` is the exact value that the rounded `input` started from. */
  servings: z.object({ input: z.string(), initial: z.number() }),
  yieldLabel: z.string(),
  unitSystem: recipeDetailsSchema.shape.unitSystem,
  rowColourDefault: recipeDetailsSchema.shape.rowColourDefault,
  /** A temporary file that replaces the stored photo on save. */
  newPhotoUri: z.string().nullable(),
  isStoredPhotoRemoved: z.boolean(),
  rows: z.array(z.discriminatedUnion('kind', [textRowFormSchema, ingredientFormSchema])),
});

export type RecipeForm = z.infer<typeof recipeFormSchema>;

function formatServingsInput(servings: number): string {
  return removeDigitGrouping(formatNumber(servings));
}

export function buildRecipeForm(details: RecipeDetails, rows: RowForm[]): RecipeForm {
  return {
    title: details.title,
    tagline: details.tagline,
    servings: { input: formatServingsInput(details.servings), initial: details.servings },
    yieldLabel: details.yieldLabel,
    unitSystem: details.unitSystem,
    rowColourDefault: details.rowColourDefault,
    newPhotoUri: null,
    isStoredPhotoRemoved: false,
    rows,
  };
}

export function createEmptyForm(unitSystem: UnitSystem): RecipeForm {
  return buildRecipeForm(
    { title: '', tagline: '', servings: DEFAULT_SERVINGS, yieldLabel: '', unitSystem, rowColourDefault: null },
    [],
  );
}

export function createRecordForm({ recipe, rows }: RecipeRecord, showFractions: boolean): RecipeForm {
  return buildRecipeForm(
    recipe,
    rows.map((row) => createRowForm(row, row.id, showFractions)),
  );
}

/** Returns the exact `initial` value while its text is unchanged, and otherwise the number as typed. */
export function resolveServings({
  input,
  initial,
}: RecipeForm['servings']): Result<number, NumberError | 'out-of-range'> {
  if (input.trim() === formatServingsInput(initial)) return createSuccess(initial);

  const parsed = parseQuantity(input);
  if (!parsed.ok) return parsed;
  return recipeDetailsSchema.shape.servings.safeParse(parsed.value).success ? parsed : createFailure('out-of-range');
}
