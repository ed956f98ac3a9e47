import { z } from 'zod';

import { MAX_ROW_COUNT } from '../recipes/limits';
import { recipeDetailsSchema } from '../recipes/recipe';
import {
  headingContentSchema,
  type IngredientContent,
  ingredientContentSchema,
  stepContentSchema,
} from '../recipes/row';
import { isPhotoData } from './photo-data';

export const FORMAT_VERSION = 1;

const COLOUR_KEYS = ['colour', 'rowColourDefault'];
const RECIPE_DEFAULTS = { tagline: '', yieldLabel: '', rowColourDefault: null };
const ROW_DEFAULTS = { colour: null, quantityText: null, size: null, foodId: null, note: '' };

/** Scaling rounds a count to the nearest 0.5, and raises a smaller one to 0.5. */
const MAX_COUNT_ROUNDING_ERROR = 0.5;

/** Before `schema` validates an object, replaces its null and absent fields with `defaults` and upper-cases colours. */
function normaliseFields<Schema extends z.ZodType>(defaults: object, schema: Schema): z.ZodType<z.infer<Schema>> {
  return z.preprocess((input) => {
    if (typeof input !== 'object' || input === null) return input;
    const entries = Object.entries(input as Record<string, unknown>)
      // A null `quantity` is a text-only amount, whereas an absent one is an error.
      .filter(([key, value]) => value !== null || key === 'quantity')
      .map(([key, value]): [string, unknown] => [
        key,
        COLOUR_KEYS.includes(key) && typeof value === 'string' ? value.toUpperCase() : value,
      ]);
    return { ...defaults, ...Object.fromEntries(entries) };
  }, schema);
}

/** Scaling starts from `unrounded`, so a value left over from a different `quantity` would give wrong amounts. */
function dropStaleUnrounded<Row extends IngredientContent>(row: Row): Row {
  const { quantity, quantityMax, unrounded } = row;
  if (unrounded === undefined) return row;
  const roundingError = Math.max(
    Math.abs(unrounded.quantity - (quantity ?? 0)),
    Math.abs((unrounded.quantityMax ?? unrounded.quantity) - (quantityMax ?? quantity ?? 0)),
  );
  return roundingError <= MAX_COUNT_ROUNDING_ERROR ? row : { ...row, unrounded: undefined };
}

/** For the sender's ids and timestamps. An import assigns its own, so an invalid one is no reason to refuse a file. */
const informationalTextSchema = z.string().optional().catch(undefined);

const recipeSchema = recipeDetailsSchema.extend({
  isExample: z.boolean().optional().catch(undefined),
  createdAt: informationalTextSchema,
  updatedAt: informationalTextSchema,
});

const rowIdentityShape = {
  id: informationalTextSchema,
  recipeId: informationalTextSchema,
  position: z.number().optional(),
};

const rowSchema = z.discriminatedUnion('kind', [
  headingContentSchema.extend(rowIdentityShape),
  stepContentSchema.extend(rowIdentityShape),
  ingredientContentSchema
    .extend({ ...rowIdentityShape, text: ingredientContentSchema.shape.text.default('') })
    .transform(dropStaleUnrounded),
]);

/** Keeps the array order unless every row has a `position`. */
function sortByPosition<Row extends { position?: number }>(rows: Row[]): Row[] {
  if (rows.some(({ position }) => position === undefined)) return rows;
  return [...rows].sort((first, second) => (first.position ?? 0) - (second.position ?? 0));
}

const photoSchema = z
  .string()
  .nullish()
  .transform((text) => text?.replace(/^data:image\/\w+;base64,/, '').replace(/\s+/g, '') || null)
  .pipe(z.base64().refine(isPhotoData).nullable());

export const recipeFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  recipe: normaliseFields(RECIPE_DEFAULTS, recipeSchema),
  rows: z
    .array(z.unknown())
    .max(MAX_ROW_COUNT)
    .pipe(z.array(normaliseFields(ROW_DEFAULTS, rowSchema)))
    .transform(sortByPosition),
  photoBase64: photoSchema,
});

export type SharedRecipeFile = z.infer<typeof recipeFileSchema>;
