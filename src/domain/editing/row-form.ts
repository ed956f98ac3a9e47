import { z } from 'zod';

import { type Amount, amountSchema, hasQuantity } from '../quantities/amount';
import { roundQuantityForDisplay } from '../quantities/format-measurement';
import { removeDigitGrouping } from '../quantities/format-number';
import { parseQuantityField, type QuantityFieldError } from '../quantities/parse-quantity-field';
import type { IngredientContent, RowContent } from '../recipes/row';
import { ROW_COLOURS } from '../recipes/row-colours';
import { createSuccess, type Result } from '../result';

const commonShape = {
  /** Identifies the row while it is edited and reordered. */
  key: z.string(),
  colour: z.enum(ROW_COLOURS).nullable(),
  needsReview: z.boolean(),
};

export const textRowFormSchema = z.object({ ...commonShape, kind: z.enum(['heading', 'step']), text: z.string() });

export const ingredientFormSchema = z.object({
  ...commonShape,
  kind: z.literal('ingredient'),
  quantityInput: z.string(),
  unit: amountSchema.shape.unit,
  size: amountSchema.shape.size,
  name: z.string(),
  foodId: z.string().nullable(),
  note: z.string(),
  /** The exact amount that the row started with, and the rounded text that represented it. */
  initial: z.object({ amount: amountSchema, quantityInput: z.string() }),
});

type TextRowForm = z.infer<typeof textRowFormSchema>;
export type IngredientForm = z.infer<typeof ingredientFormSchema>;
export type RowForm = TextRowForm | IngredientForm;

export const EMPTY_INGREDIENT: IngredientContent = {
  kind: 'ingredient',
  text: '',
  colour: null,
  quantity: null,
  quantityText: null,
  unit: 'count',
  size: null,
  foodId: null,
  name: '',
  note: '',
};

function formatQuantityInput(amount: Amount, showFractions: boolean): string {
  if (!hasQuantity(amount)) return amount.quantityText ?? '';
  return removeDigitGrouping(roundQuantityForDisplay(amount, showFractions).text);
}

export function createRowForm(row: RowContent, key: string, showFractions: boolean): RowForm {
  const common = { key, colour: row.colour, needsReview: false };
  if (row.kind !== 'ingredient') return { ...common, kind: row.kind, text: row.text };

  const { kind, name, foodId, note, quantity, quantityMax, quantityText, unit, size, unrounded } = row;
  const amount = { quantity, quantityMax, quantityText, unit, size, unrounded };
  const quantityInput = formatQuantityInput(amount, showFractions);
  return { ...common, kind, quantityInput, unit, size, name, foodId, note, initial: { amount, quantityInput } };
}

/** Returns the exact initial amount while quantity, unit and size are unchanged, and otherwise the amount as typed. */
export function resolveAmount(row: IngredientForm): Result<Amount, QuantityFieldError> {
  const { quantityInput, unit, size, initial } = row;
  const isUnchanged =
    quantityInput.trim() === initial.quantityInput.trim() &&
    unit === initial.amount.unit &&
    size === initial.amount.size;
  if (isUnchanged) return createSuccess(initial.amount);

  const parsed = parseQuantityField(quantityInput);
  return parsed.ok ? createSuccess({ ...parsed.value, unit, size }) : parsed;
}

/** An empty row is dropped on save. */
export function isEmptyRow(row: RowForm): boolean {
  const text = row.kind === 'ingredient' ? row.quantityInput + row.name + row.note : row.text;
  return text.trim() === '';
}
