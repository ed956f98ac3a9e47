import { createAmount, type NumericAmount } from './amount';
import { convertValue, isAtLeast, OUNCES_PER_POUND, SPOON_LIMIT_TABLESPOONS } from './convert-amount';
import { type FormatOptions, roundQuantityForDisplay } from './format-measurement';
import { findMeasuringFraction, FRACTION_TOLERANCE, MEASURING_FRACTIONS } from './format-number';
import { isWithinTolerance, roundToStep } from './rounding';
import { type UnitCode, UNITS } from './units';

const MIN_PINCHES_FOR_HINT = 4;
const SMALLEST_SPOON_TEASPOONS = 1 / 8;
const SMALLEST_CUP = 1 / 4;
const MAX_TABLESPOONS_WITHOUT_HINT = 4;

/** Amounts that add up to the hinted value, for example 1 lb and 2 oz. Empty when no hint applies. */
export type HintTerms = NumericAmount[];

type SpoonUnits = readonly [teaspoon: UnitCode, tablespoon: UnitCode];
const METRIC_SPOONS: SpoonUnits = ['tsp', 'tbsp'];
const US_SPOONS: SpoonUnits = ['us_tsp', 'us_tbsp'];

function getValueIn(amount: NumericAmount, unit: UnitCode): number {
  return convertValue(amount.quantity, amount.unit, unit);
}

function expressInUnit(amount: NumericAmount, unit: UnitCode): HintTerms {
  return [createAmount(getValueIn(amount, unit), unit)];
}

function expressInSpoons(amount: NumericAmount, [teaspoon, tablespoon]: SpoonUnits): HintTerms {
  const tablespoons = getValueIn(amount, tablespoon);
  const nearestHalf = roundToStep(tablespoons, 1 / 2);
  if (nearestHalf >= 1 && isWithinTolerance(tablespoons, nearestHalf, FRACTION_TOLERANCE)) {
    return [createAmount(nearestHalf, tablespoon)];
  }
  if (!isAtLeast(amount, SMALLEST_SPOON_TEASPOONS * (1 - FRACTION_TOLERANCE), teaspoon)) {
    const pinches = roundToStep(getValueIn(amount, 'pinch'), 1 / 2);
    return pinches === 0 ? [] : [createAmount(pinches, 'pinch')];
  }

  const teaspoons = getValueIn(amount, teaspoon);
  const roundedTeaspoons = roundToStep(teaspoons, teaspoons < 1 ? 1 / 8 : 1 / 4);
  const terms = [
    createAmount(Math.floor(roundedTeaspoons / 3), tablespoon),
    createAmount(roundedTeaspoons % 3, teaspoon),
  ];
  return terms.filter((term) => term.quantity > 0);
}

function expressInCups(amount: NumericAmount): HintTerms {
  const cups = getValueIn(amount, 'us_cup');
  const nearestFraction = findMeasuringFraction(cups);
  if (nearestFraction !== null) return [createAmount(Math.floor(cups) + nearestFraction, 'us_cup')];
  if (cups < SMALLEST_CUP) return expressInSpoons(amount, US_SPOONS);

  const measures = MEASURING_FRACTIONS.map((fraction) => Math.floor(cups) + fraction);
  const largestMeasure = Math.max(...measures.filter((measure) => measure <= cups));
  const tablespoons = roundToStep(convertValue(cups - largestMeasure, 'us_cup', 'us_tbsp'), 1 / 2);
  const terms = [createAmount(largestMeasure, 'us_cup'), createAmount(tablespoons, 'us_tbsp')];
  return terms.filter((term) => term.quantity > 0);
}

function expressInPoundsAndOunces(amount: NumericAmount): HintTerms {
  if (!isAtLeast(amount, OUNCES_PER_POUND, 'oz')) return expressInUnit(amount, 'oz');
  const ounces = Math.round(getValueIn(amount, 'oz'));
  const terms = [
    createAmount(Math.floor(ounces / OUNCES_PER_POUND), 'lb'),
    createAmount(ounces % OUNCES_PER_POUND, 'oz'),
  ];
  return terms.filter((term) => term.quantity > 0);
}

function expressLargeSpoonAmount(amount: NumericAmount): HintTerms {
  if (UNITS[amount.unit].system === 'us') return expressInCups(amount);
  return expressInUnit(amount, isAtLeast(amount, 1, 'l') ? 'l' : 'ml');
}

function isDisplayedAsDecimal(amount: NumericAmount, options: FormatOptions): boolean {
  return roundQuantityForDisplay(amount, options.showFractions).text.includes('.');
}

function selectSpoonTerms(amount: NumericAmount, spoons: SpoonUnits, options: FormatOptions): HintTerms {
  const [teaspoon, tablespoon] = spoons;
  if (isAtLeast(amount, MAX_TABLESPOONS_WITHOUT_HINT, tablespoon)) return expressLargeSpoonAmount(amount);
  const isReadableTeaspoons =
    amount.unit === teaspoon && !isAtLeast(amount, 1, tablespoon) && !isDisplayedAsDecimal(amount, options);
  return isReadableTeaspoons ? [] : expressInSpoons(amount, spoons);
}

/** Selects the measures that a cook would use for a single value. */
export function selectHintTerms(amount: NumericAmount, options: FormatOptions): HintTerms {
  switch (amount.unit) {
    case 'g':
      return isAtLeast(amount, 1, 'kg') ? expressInUnit(amount, 'kg') : [];
    case 'kg':
      return isAtLeast(amount, 1, 'kg') ? [] : expressInUnit(amount, 'g');
    case 'oz':
      if (isAtLeast(amount, OUNCES_PER_POUND, 'oz')) return expressInPoundsAndOunces(amount);
      return amount.quantity < 1 && isDisplayedAsDecimal(amount, options) ? expressInUnit(amount, 'g') : [];
    case 'lb':
      return isDisplayedAsDecimal(amount, options) ? expressInPoundsAndOunces(amount) : [];
    case 'ml':
      if (isAtLeast(amount, 1, 'l')) return expressInUnit(amount, 'l');
      return isAtLeast(amount, SPOON_LIMIT_TABLESPOONS, 'tbsp') ? [] : expressInSpoons(amount, METRIC_SPOONS);
    case 'l':
      return isAtLeast(amount, 1, 'l') ? [] : expressInUnit(amount, 'ml');
    case 'tsp':
    case 'tbsp':
      return selectSpoonTerms(amount, METRIC_SPOONS, options);
    case 'us_tsp':
    case 'us_tbsp':
      return selectSpoonTerms(amount, US_SPOONS, options);
    case 'us_cup':
      return isDisplayedAsDecimal(amount, options) ? expressInCups(amount) : [];
    case 'us_fl_oz':
    case 'us_pint':
    case 'us_quart':
      return expressInCups(amount);
    case 'uk_pint':
      return isDisplayedAsDecimal(amount, options) ? expressInUnit(amount, 'uk_fl_oz') : [];
    case 'pinch':
      return amount.quantity >= MIN_PINCHES_FOR_HINT ? expressInSpoons(amount, METRIC_SPOONS) : [];
    default:
      return [];
  }
}
