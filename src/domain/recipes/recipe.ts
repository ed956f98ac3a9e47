import { z } from 'zod';

import { UNIT_SYSTEMS } from '../quantities/units';
import {
  MAX_ROW_COUNT,
  MAX_SERVINGS,
  MAX_TAGLINE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_YIELD_LABEL_LENGTH,
  MIN_SERVINGS,
} from './limits';
import { type RowContent, rowSchema } from './row';
import { ROW_COLOURS } from './row-colours';

/** The fields that the author edits. */
export const recipeDetailsSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  tagline: z.string().max(MAX_TAGLINE_LENGTH),
  servings: z.number().min(MIN_SERVINGS).max(MAX_SERVINGS),
  yieldLabel: z.string().max(MAX_YIELD_LABEL_LENGTH),
  unitSystem: z.enum(UNIT_SYSTEMS),
  rowColourDefault: z.enum(ROW_COLOURS).nullable(),
});

const recipeSchema = recipeDetailsSchema.extend({
  id: z.string().min(1),
  /** Relative to the document directory, whose absolute path changes across iOS updates. */
  photoUri: z.string().nullable(),
  isExample: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const recipeRecordSchema = z.object({ recipe: recipeSchema, rows: z.array(rowSchema).max(MAX_ROW_COUNT) });

export type RecipeDetails = z.infer<typeof recipeDetailsSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

/** A stored recipe with its rows in display order. */
export type RecipeRecord = z.infer<typeof recipeRecordSchema>;

/** The input of an insert or update. The recipe store assigns ids, positions, timestamps and the photo. */
export interface RecipeContent {
  recipe: RecipeDetails;
  rows: RowContent[];
}
