import type { ParsedRecipe } from '../parsing/parse-recipe-text';
import { buildRecipeForm, DEFAULT_SERVINGS, type RecipeForm } from './recipe-form';
import { createRowForm, isEmptyRow } from './row-form';

/** 'append' keeps everything that was typed. 'replace' keeps only the photo and the recipe colour. */
export type MergeMode = 'append' | 'replace';

interface MergeOptions {
  mode: MergeMode;
  showFractions: boolean;
  createId: () => string;
}

export function mergeParsedRecipe(form: RecipeForm, parsed: ParsedRecipe, options: MergeOptions): RecipeForm {
  const parsedRows = parsed.rows.map((row) => ({
    ...createRowForm(row, options.createId(), options.showFractions),
    needsReview: row.needsReview,
  }));
  const details = { ...parsed, servings: parsed.servings ?? DEFAULT_SERVINGS, rowColourDefault: form.rowColourDefault };
  const parsedForm = { ...buildRecipeForm(details, parsedRows), newPhotoUri: form.newPhotoUri };
  if (options.mode === 'replace') return parsedForm;

  const typedRows = form.rows.filter((row) => !isEmptyRow(row));
  const hasTypedRows = typedRows.length > 0;
  const hasTypedYield = form.servings.input !== String(DEFAULT_SERVINGS) || form.yieldLabel !== '';
  return {
    ...(hasTypedRows || hasTypedYield ? form : parsedForm),
    title: form.title.trim() === '' ? parsed.title : form.title,
    tagline: form.tagline.trim() === '' ? parsed.tagline : form.tagline,
    unitSystem: hasTypedRows ? form.unitSystem : parsed.unitSystem,
    rows: [...typedRows, ...parsedRows],
  };
}
