import { isWithinTolerance, roundToSignificantFigures } from './rounding';

export const FRACTION_TOLERANCE = 0.03;
/** The unit factors have 4 to 6 significant figures, so 2 US tbsp equals ⅛ cup only to this precision. */
const EXACT_EIGHTH_TOLERANCE = 5e-5;

/** The fractions on a set of measuring cups and spoons, ascending, with both whole-number neighbours. */
export const MEASURING_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];

const FRACTION_GLYPHS = new Map([
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [3 / 8, '⅜'],
  [1 / 2, '½'],
  [5 / 8, '⅝'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [7 / 8, '⅞'],
]);

const groupedNumberFormat = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 15 });

export interface DisplayNumber {
  text: string;
  /** The value that `text` denotes, after rounding. */
  value: number;
}

function roundToDecimal(value: number): DisplayNumber {
  const integer = Math.round(value);
  const rounded = isWithinTolerance(value, integer) ? integer : roundToSignificantFigures(value);
  // String() is much faster than Intl, and in this interval it needs no grouping and writes no exponent.
  const text = rounded >= 1e-6 && rounded < 1000 ? String(rounded) : groupedNumberFormat.format(rounded);
  return { text, value: rounded };
}

/** Returns the measuring fraction nearest to the fractional part of `value`, or null when it is over 3% of `value` away. */
export function findMeasuringFraction(value: number): number | null {
  const remainder = value % 1;
  const nearest = MEASURING_FRACTIONS.reduce((best, fraction) =>
    Math.abs(remainder - fraction) <= Math.abs(remainder - best) ? fraction : best,
  );
  return isWithinTolerance(value, Math.floor(value) + nearest, FRACTION_TOLERANCE) ? nearest : null;
}

function findFraction(value: number, integerPart: number): number | null {
  const remainder = value - integerPart;
  const eighth = Math.round(remainder * 8) / 8;
  if (Math.abs(remainder - eighth) <= Math.min(value, 10) * EXACT_EIGHTH_TOLERANCE) return eighth;
  return findMeasuringFraction(value);
}

/** Rounds to an exact eighth or a measuring fraction within 3% when `allowFraction` is true, otherwise to a decimal. */
export function roundForDisplay(value: number, allowFraction: boolean): DisplayNumber {
  const integerPart = Math.floor(value);
  const fraction = allowFraction ? findFraction(value, integerPart) : null;
  if (fraction === null) return roundToDecimal(value);

  const glyph = FRACTION_GLYPHS.get(fraction);
  if (glyph === undefined) return roundToDecimal(integerPart + fraction);
  return { text: integerPart === 0 ? glyph : formatNumber(integerPart) + glyph, value: integerPart + fraction };
}

/** Formats an integer in full and any other value to 3 significant figures, with digit grouping. */
export function formatNumber(value: number): string {
  return roundToDecimal(value).text;
}

/** Removes digit grouping from formatted text, because `parseQuantity` rejects "1,000" as ambiguous. */
export function removeDigitGrouping(text: string): string {
  return text.replaceAll(',', '');
}
