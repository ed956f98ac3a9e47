import { isButter } from '../foods/food';
import { findFoodById } from '../foods/food-database';
import { hasQuantity, mapRange, type QuantityRange } from '../quantities/amount';
import { convertToUnit, convertValue, isAtLeast, SPOON_LIMIT_TABLESPOONS } from '../quantities/convert-amount';
import { UNIT_CODES, type UnitCode, UNITS, UNITS_BY_SYSTEM, type UnitSystem } from '../quantities/units';
import type { IngredientRow } from './row';

const OUNCES_PER_BUTTER_STICK = 4;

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

/** Returns `row` in grams when it counts sticks of butter. Otherwise null. */
export function convertButterSticksToMass(row: IngredientRow): NumericIngredient | null {
  if (row.unit !== 'stick' || !hasQuantity(row) || !isButter(findFoodById(row.foodId))) return null;
  const grams = mapRange(row.unrounded ?? row, (sticks) => convertValue(sticks * OUNCES_PER_BUTTER_STICK, 'oz', 'g'));
  return { ...row, ...grams, unit: 'g', size: null, unrounded: undefined };
}

/** Returns `row` in grams when it is a non-liquid food with a density, measuring 3 tbsp or more. Otherwise null. */
export function convertDryVolumeToMass(row: IngredientRow): NumericIngredient | null {
  if (!hasQuantity(row) || UNITS[row.unit].dimension !== 'volume') return null;
  const isDry = findFoodById(row.foodId)?.isLiquid === false;
  return isDry && isAtLeast(row, SPOON_LIMIT_TABLESPOONS, 'us_tbsp') ? convertIngredient(row, 'g') : null;
}
