import { findFoodById } from '../foods/food-database';
import type { QuantityRange } from '../quantities/amount';
import { convertToUnit } from '../quantities/convert-amount';
import { UNIT_CODES, type UnitCode, UNITS_BY_SYSTEM, type UnitSystem } from '../quantities/units';
import type { IngredientRow } from './row';

export type NumericIngredient = IngredientRow & QuantityRange;

/** Returns null when `unit` is incompatible. Mass and volume cross only by the density of the row's `foodId`. */
export function convertIngredient(row: NumericIngredient, unit: UnitCode): NumericIngredient | null {
  return convertToUnit(row, unit, findFoodById(row.foodId)?.densityGPerMl ?? null);
}

/** Lists `row` in every compatible unit, its own included. Among volumes, those of `unitSystem` come first. */
export function listConversions(row: NumericIngredient, unitSystem: UnitSystem): NumericIngredient[] {
  const units = new Set<UnitCode>([
    'g',
    'kg',
    'oz',
    'lb',
    ...UNITS_BY_SYSTEM[unitSystem],
    ...UNITS_BY_SYSTEM.metric,
    ...UNITS_BY_SYSTEM.us,
    ...UNIT_CODES,
  ]);
  return [...units].flatMap((unit) => convertIngredient(row, unit) ?? []);
}
