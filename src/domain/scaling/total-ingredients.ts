import { convertIngredient, type NumericIngredient } from '../recipes/convert-ingredient';
import type { Row } from '../recipes/row';
import { normaliseSearchText } from '../text/normalise-search-text';

/**
 * Lists how much of each ingredient a recipe needs, adding up rows that have the same name and compatible units.
 * A range counts by its upper bound, so that a recipe scaled to an available amount never needs more than that.
 */
export function totalIngredients(rows: readonly Row[]): NumericIngredient[] {
  const totalsByName = new Map<string, NumericIngredient[]>();
  for (const row of rows) {
    if (row.kind !== 'ingredient') continue;
    const { quantity, quantityMax } = row.unrounded ?? row;
    const required = quantityMax ?? quantity ?? 0;
    if (required === 0) continue;

    const ingredient = { ...row, quantity: required, quantityMax: undefined, unrounded: undefined };
    const name = normaliseSearchText(row.name);
    totalsByName.set(name, addToTotals(totalsByName.get(name) ?? [], ingredient));
  }
  return [...totalsByName.values()].flat();
}

function addToTotals(totals: NumericIngredient[], ingredient: NumericIngredient): NumericIngredient[] {
  for (const total of totals) {
    const converted = convertIngredient(ingredient, total.unit);
    if (converted === null) continue;
    return totals.map((entry) =>
      entry === total ? { ...total, quantity: total.quantity + converted.quantity } : entry,
    );
  }
  return [...totals, ingredient];
}
