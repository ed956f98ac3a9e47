import { z } from 'zod';

import { recipeFormSchema, resolveServings } from '@/domain/editing/recipe-form';
import { ingredientFormSchema, isEmptyRow, resolveAmount, textRowFormSchema } from '@/domain/editing/row-form';
import { formatNumber } from '@/domain/quantities/format-number';
import { DEFAULT_YIELD_LABEL } from '@/domain/recipes/format-yield';
import {
  MAX_INGREDIENT_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_ROW_COUNT,
  MAX_ROW_TEXT_LENGTH,
  MAX_SERVINGS,
  MAX_TAGLINE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_YIELD_LABEL_LENGTH,
  MIN_SERVINGS,
} from '@/domain/recipes/limits';
import type { RecipeContent } from '@/domain/recipes/recipe';
import type { RowContent } from '@/domain/recipes/row';
import { NUMBER_ERROR_MESSAGES } from '@/presentation/messages/number-errors';

export const ROW_LIMIT_MESSAGE = `A recipe can have up to ${MAX_ROW_COUNT} rows. Try splitting it in two.`;

const SERVINGS_ERROR_MESSAGES = {
  ...NUMBER_ERROR_MESSAGES,
  'out-of-range': `Enter a number from ${MIN_SERVINGS} to ${formatNumber(MAX_SERVINGS)}.`,
};

function createTextSchema(maxLength: number): z.ZodString {
  const formatMessage = (length: number): string =>
    `Keep this to ${formatNumber(maxLength)} characters. It's ${formatNumber(length - maxLength)} over.`;
  return z
    .string()
    .trim()
    .max(maxLength, { error: ({ input }) => formatMessage((input as string).length) });
}

function rejectField(context: z.RefinementCtx, fieldName: string, message: string): never {
  context.addIssue({ code: 'custom', path: [fieldName], message });
  return z.NEVER;
}

export const ingredientNameSchema = createTextSchema(MAX_INGREDIENT_NAME_LENGTH);

const textRowSchema = textRowFormSchema
  .extend({ text: createTextSchema(MAX_ROW_TEXT_LENGTH) })
  .transform((row): RowContent | null =>
    isEmptyRow(row) ? null : { kind: row.kind, text: row.text, colour: row.colour },
  );

const ingredientSchema = ingredientFormSchema
  .extend({ name: ingredientNameSchema, note: createTextSchema(MAX_NOTE_LENGTH) })
  .transform((row, context): RowContent | null => {
    if (isEmptyRow(row)) return null;
    const amount = resolveAmount(row);
    if (!amount.ok) return rejectField(context, 'quantityInput', NUMBER_ERROR_MESSAGES[amount.error]);
    if (row.name === '') return rejectField(context, 'name', 'Choose an ingredient, or delete this row.');

    const { kind, colour, name, foodId, note } = row;
    return { kind, text: '', colour, name, foodId, note, ...amount.value };
  });

/** Declares the rules of every editor input, and converts a valid form to recipe content without its empty rows. */
export const validationSchema = recipeFormSchema
  .extend({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give your recipe a title.'),
    tagline: createTextSchema(MAX_TAGLINE_LENGTH),
    servings: recipeFormSchema.shape.servings.transform((field, context) => {
      const servings = resolveServings(field);
      return servings.ok ? servings.value : rejectField(context, 'input', SERVINGS_ERROR_MESSAGES[servings.error]);
    }),
    yieldLabel: createTextSchema(MAX_YIELD_LABEL_LENGTH).transform((label) => label || DEFAULT_YIELD_LABEL),
    rows: z.array(z.discriminatedUnion('kind', [textRowSchema, ingredientSchema])),
  })
  .transform(({ rows, newPhotoUri, isStoredPhotoRemoved, ...recipe }): RecipeContent => ({
    recipe,
    rows: rows.filter((row) => row !== null),
  }));
