import { type Amount, hasQuantity, mapRange, type NumericAmount } from './amount';
import { roundToSignificantFigures } from './rounding';
import { isMeasuredUnit, type UnitCode, UNITS, type UnitSystem } from './units';

/** Below 1, so that 1 US tbsp (0.986 UK tbsp) stays a tablespoon. */
const MIN_TABLESPOONS = 0.97;
/** Volumes from this many tablespoons upward are not measured with spoons. */
export const SPOON_LIMIT_TABLESPOONS = 3;
export const OUNCES_PER_POUND = 16;

const IMPERIAL_VOLUME_UNITS = {
  uk: { teaspoon: 'tsp', tablespoon: 'tbsp', fluidOunce: 'uk_fl_oz', pint: 'uk_pint' },
  us: { teaspoon: 'us_tsp', tablespoon: 'us_tbsp', fluidOunce: 'us_fl_oz', pint: 'us_pint' },
} as const;

/** Converts `value` between two units that share a base unit. */
export function convertValue(value: number, sourceUnit: UnitCode, targetUnit: UnitCode): number {
  return sourceUnit === targetUnit ? value : (value * UNITS[sourceUnit].toBase) / UNITS[targetUnit].toBase;
}

/** True when `amount`, at 3 significant figures in `unit`, is at least `threshold`. A range counts by its first non-zero end. */
export function isAtLeast(amount: NumericAmount, threshold: number, unit: UnitCode): boolean {
  const value = amount.quantity === 0 ? (amount.quantityMax ?? 0) : amount.quantity;
  return roundToSignificantFigures(convertValue(value, amount.unit, unit)) >= threshold;
}

function selectMassUnit(amount: NumericAmount, unitSystem: UnitSystem): UnitCode {
  if (unitSystem === 'metric') return amount.unit === 'kg' ? 'kg' : 'g';
  return isAtLeast(amount, OUNCES_PER_POUND, 'oz') ? 'lb' : 'oz';
}

function selectVolumeUnit(amount: NumericAmount, unitSystem: UnitSystem): UnitCode {
  if (unitSystem === 'metric') return isAtLeast(amount, UNITS.l.toBase, 'ml') ? 'l' : 'ml';
  if (unitSystem === 'us' && amount.unit === 'us_cup') return 'us_cup';

  const { teaspoon, tablespoon, fluidOunce, pint } = IMPERIAL_VOLUME_UNITS[unitSystem];
  if (isAtLeast(amount, SPOON_LIMIT_TABLESPOONS, tablespoon)) return isAtLeast(amount, 1, pint) ? pint : fluidOunce;
  return isAtLeast(amount, MIN_TABLESPOONS, tablespoon) ? tablespoon : teaspoon;
}

/** `baseRatio` is target base units per source base unit: 1 within a dimension, or derived from a density across two. */
function replaceUnit<Input extends NumericAmount>(amount: Input, unit: UnitCode, baseRatio: number): Input {
  if (unit === amount.unit) return amount;
  return { ...amount, ...mapRange(amount, (value) => convertValue(value * baseRatio, amount.unit, unit)), unit };
}

/** Converts a mass or volume to the unit that `unitSystem` uses at its magnitude. Other amounts are returned unchanged. */
export function convertToSystem<Input extends Amount>(amount: Input, unitSystem: UnitSystem): Input {
  if (!hasQuantity(amount) || !isMeasuredUnit(amount.unit)) return amount;
  const selectUnit = UNITS[amount.unit].dimension === 'mass' ? selectMassUnit : selectVolumeUnit;
  return replaceUnit(amount, selectUnit(amount, unitSystem), 1);
}

/** Returns null when `unit` is incompatible with `amount`. Mass and volume are compatible only through `densityGPerMl`. */
export function convertToUnit<Input extends NumericAmount>(
  amount: Input,
  unit: UnitCode,
  densityGPerMl: number | null,
): Input | null {
  if (unit === amount.unit) return amount;
  if (!isMeasuredUnit(amount.unit) || !isMeasuredUnit(unit)) return null;

  const { dimension } = UNITS[unit];
  if (dimension === UNITS[amount.unit].dimension) return replaceUnit(amount, unit, 1);
  if (densityGPerMl === null) return null;
  return replaceUnit(amount, unit, dimension === 'mass' ? densityGPerMl : 1 / densityGPerMl);
}
