import { z } from 'zod';

import { amountSchema } from '../quantities/amount';
import { MAX_INGREDIENT_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_ROW_TEXT_LENGTH } from './limits';
import { ROW_COLOURS } from './row-colours';

const commonShape = {
  /** The heading or step. Empty for an ingredient. */
  text: z.string().max(MAX_ROW_TEXT_LENGTH),
  colour: z.enum(ROW_COLOURS).nullable(),
};

const identityShape = { id: z.string(), recipeId: z.string(), position: z.int().min(0) };

export const headingContentSchema = z.object({ kind: z.literal('heading'), ...commonShape });
export const stepContentSchema = z.object({ kind: z.literal('step'), ...commonShape });
export const ingredientContentSchema = z.object({
  kind: z.literal('ingredient'),
  ...commonShape,
  ...amountSchema.shape,
  foodId: z.string().nullable(),
  name: z.string().max(MAX_INGREDIENT_NAME_LENGTH),
  note: z.string().max(MAX_NOTE_LENGTH),
});

export const rowSchema = z.discriminatedUnion('kind', [
  headingContentSchema.extend(identityShape),
  stepContentSchema.extend(identityShape),
  ingredientContentSchema.extend(identityShape),
]);

export type IngredientContent = z.infer<typeof ingredientContentSchema>;

/** A row without the identity fields that the recipe store assigns. */
export type RowContent = z.infer<typeof headingContentSchema> | z.infer<typeof stepContentSchema> | IngredientContent;

export type Row = z.infer<typeof rowSchema>;
export type StepRow = Extract<Row, { kind: 'step' }>;
export type IngredientRow = Extract<Row, { kind: 'ingredient' }>;
