import { type IngredientForm, resolveAmount } from '@/domain/editing/row-form';
import { formatMeasurement, type FormatOptions } from '@/domain/quantities/format-measurement';

/** Formats the amount as the finished recipe shows it. An invalid quantity is returned as typed. */
export function formatFormMeasurement(row: IngredientForm, options: FormatOptions): string {
  const amount = resolveAmount(row);
  return amount.ok ? formatMeasurement(amount.value, options) : row.quantityInput;
}

/** Formats amount and name as one phrase, for example "2 cups Plain flour". */
export function formatFormIngredient(row: IngredientForm, options: FormatOptions): string {
  return `${formatFormMeasurement(row, options)} ${row.name}`.trim();
}
