import { createContext, useContext } from 'react';

import { formatHint } from '@/domain/quantities/format-hint';
import { formatMeasurement } from '@/domain/quantities/format-measurement';
import type { Recipe } from '@/domain/recipes/recipe';
import type { IngredientRow } from '@/domain/recipes/row';
import type { RowColour } from '@/domain/recipes/row-colours';
import { type RecipeTransform, transformIngredient } from '@/domain/recipes/transform-recipe';

import { useFormatOptions } from '../hooks/use-format-options';

interface DisplayedRecipe {
  recipe: Recipe;
  displayTransform: RecipeTransform;
}

/** Rows read the transform from context, so that a change re-renders the mounted amounts and not the list around them. */
export const DisplayedRecipeContext = createContext<DisplayedRecipe | null>(null);

export function useDisplayedRecipe(): DisplayedRecipe {
  const value = useContext(DisplayedRecipeContext);
  if (value === null) throw new Error('DisplayedRecipeContext is null: the component has no provider');
  return value;
}

interface DisplayedIngredient {
  /** The row after the display transform. */
  row: IngredientRow;
  colour: RowColour | null;
  measurement: string;
  hint: string | null;
  /** Amount and name, for example "8 oz Butter" or "Salt, to taste". */
  summary: string;
  /** The whole row as one phrase, for screen readers. */
  label: string;
}

export function useDisplayedIngredient(storedRow: IngredientRow): DisplayedIngredient {
  const { recipe, displayTransform } = useDisplayedRecipe();
  const options = useFormatOptions(displayTransform.targetUnitSystem ?? recipe.unitSystem);
  const row = transformIngredient(storedRow, recipe, displayTransform);
  const measurement = formatMeasurement(row, options);
  const hint = formatHint(row, options);
  const summary = row.quantity === null ? joinPhrases([row.name, measurement]) : `${measurement} ${row.name}`.trim();
  const colour = row.colour ?? recipe.rowColourDefault;
  return { row, colour, measurement, hint, summary, label: joinPhrases([summary, row.note, hint]) };
}

function joinPhrases(phrases: (string | null)[]): string {
  return phrases.filter(Boolean).join(', ');
}
