import { createAmount, mapRange, type NumericAmount } from '../quantities/amount';
import { convertToUnit, convertValue } from '../quantities/convert-amount';
import { isWithinTolerance } from '../quantities/rounding';
import type { UnitCode, UnitSystem } from '../quantities/units';
import { LineReader } from './line-reader';
import { parsePastedQuantity } from './parse-pasted-quantity';
import { findUnitEquivalent } from './unit-words';
import { APPROXIMATION, DIGIT, FILL_WORD } from './vocabulary';

/** The smaller units that can follow each unit with no joining word, as in "1 lb 4 oz". */
const SUBUNITS: Partial<Record<UnitCode, UnitCode[]>> = {
  lb: ['oz'],
  kg: ['g'],
  l: ['ml'],
  uk_pint: ['uk_fl_oz'],
  us_pint: ['us_fl_oz'],
  us_cup: ['us_tbsp', 'us_tsp'],
  tbsp: ['tsp'],
  us_tbsp: ['us_tsp'],
};

/** The unit factors are rounded, so a US cup is 16 US tbsp only to this precision. */
const UNIT_RATIO_TOLERANCE = 1e-4;
/** 15 oz is a remainder of a pound, whereas 16 oz restates it. */
const MAX_REMAINDER_RATIO = 0.99;
/** Bounds in different units that are closer than this are one amount twice: "100g - 4oz". */
const MIN_MIXED_UNIT_RANGE_RATIO = 1.2;
/** Authors round their own conversions, as in "10g (½oz)". */
const SECOND_AMOUNT_TOLERANCE = 0.45;

const OPERATOR_PATTERN = /^(?:\([^()]*\) ?)?,? ?((?:plus|and|minus|less)\b|[+&])/i;
/** "1.000 g" is one gram in Britain and one thousand in much of Europe. */
const AMBIGUOUS_POINT_PATTERN = /\b[1-9]\d?\.\d\d0\b/;
const QUALIFIERS = `(?:(?:${APPROXIMATION}|${FILL_WORD}|a(?= )) ?)*`;
const SECOND_AMOUNT_SEPARATOR_PATTERN = new RegExp(String.raw`^(?:[/|=,;–-]|or\b)? ?${QUALIFIERS}`, 'i');
const STICKS_PATTERN = new RegExp(String.raw`^${DIGIT}(?:${DIGIT}|[ ./-])*sticks?\b`, 'i');
const SLASHED_NUMBER_PATTERN = new RegExp(`^/${DIGIT}+(?= )`);

function readSingleAmount(reader: LineReader, unitSystem: UnitSystem): NumericAmount | null {
  return reader.tryRead(() => {
    const measurement = reader.readMeasurement();
    const equivalent = measurement && findUnitEquivalent(measurement.unitId, unitSystem);
    if (!measurement || !equivalent) return null;

    const { quantityText, unitId } = measurement;
    // Only grams and millilitres come in thousands: "1,250 kg" is 1.25 kg.
    const allowsThousands = unitId === 'gram' || unitId === 'milliliter';
    if (allowsThousands && AMBIGUOUS_POINT_PATTERN.test(quantityText)) return null;
    const range = parsePastedQuantity(allowsThousands ? quantityText : quantityText.replace(/,/g, '.'));
    return range && { ...createAmount(0, equivalent.unit), ...mapRange(range, (value) => value * equivalent.factor) };
  });
}

function addAmounts(first: NumericAmount, secondQuantity: number, secondUnit: UnitCode): NumericAmount {
  const exactRatio = convertValue(1, first.unit, secondUnit);
  const integerRatio = Math.round(exactRatio);
  const ratio = isWithinTolerance(exactRatio, integerRatio, UNIT_RATIO_TOLERANCE) ? integerRatio : exactRatio;
  // Scales and jugs are marked in ounces, whereas cups and spoons come in fractions.
  return secondUnit.endsWith('oz')
    ? createAmount(first.quantity * ratio + secondQuantity, secondUnit)
    : createAmount(first.quantity + secondQuantity / ratio, first.unit);
}

function readAddition(reader: LineReader, first: NumericAmount, unitSystem: UnitSystem): NumericAmount | null {
  const operator = reader.read(OPERATOR_PATTERN);
  reader.read(/^,/);
  const second = readSingleAmount(reader, first.unit === 'us_cup' ? 'us' : unitSystem);
  const converted = second && convertToUnit(second, first.unit, null);
  if (!second || !converted || first.quantityMax !== undefined || second.quantityMax !== undefined) return null;

  const isRemainder = converted.quantity < Math.min(first.quantity, 1) * MAX_REMAINDER_RATIO;
  const isSubunit = SUBUNITS[first.unit]?.includes(second.unit) === true && isRemainder;
  if (operator === null && !isSubunit) return null;
  const sum = addAmounts(first, /minus|less/i.test(operator ?? '') ? -second.quantity : second.quantity, second.unit);
  return sum.quantity > 0 ? sum : null;
}

function readCompoundAmount(reader: LineReader, unitSystem: UnitSystem): NumericAmount | null {
  const readAdditions = (amount: NumericAmount): NumericAmount => {
    const sum = reader.tryRead(() => readAddition(reader, amount, unitSystem));
    return sum === null ? amount : readAdditions(sum);
  };
  const first = readSingleAmount(reader, unitSystem);
  return first && readAdditions(first);
}

/** Reads the end of a range whose bounds each have a unit: "750g-1kg". */
function readUpperBound(reader: LineReader, lower: NumericAmount, unitSystem: UnitSystem): NumericAmount | null {
  const separator = reader.read(/^(?:[-–—]|(?:to|or)\b)/i);
  const upper = separator === null ? null : readCompoundAmount(reader, unitSystem);
  const quantityMax = upper && convertToUnit(upper, lower.unit, null)?.quantity;
  if (!upper || !quantityMax) return null;

  const minRatio = upper.unit === lower.unit || separator === 'to' ? 1 : MIN_MIXED_UNIT_RANGE_RATIO;
  return quantityMax > lower.quantity * minRatio ? { ...lower, quantityMax } : null;
}

/** Without a density, any weight can restate a volume. */
function canRestate(second: NumericAmount, amount: NumericAmount): boolean {
  const converted = convertToUnit(second, amount.unit, null);
  if (converted === null) return true;
  return second.unit !== amount.unit && isWithinTolerance(amount.quantity, converted.quantity, SECOND_AMOUNT_TOLERANCE);
}

function readSecondAmount(reader: LineReader, amount: NumericAmount, unitSystem: UnitSystem): string | null {
  const text = reader.remainder;
  const separator = reader.read(SECOND_AMOUNT_SEPARATOR_PATTERN) ?? '';
  const second = readCompoundAmount(reader, unitSystem);
  if (second === null) return reader.read(STICKS_PATTERN);
  reader.tryRead(() => readUpperBound(reader, second, unitSystem));
  // A slash always introduces a restatement, even a miscalculated one.
  return separator.startsWith('/') || canRestate(second, amount) ? reader.getTextSince(text) : null;
}

function skipSecondAmounts(reader: LineReader, amount: NumericAmount, unitSystem: UnitSystem): void {
  const secondAmount = reader.tryRead(() => readSecondAmount(reader, amount, unitSystem));
  if (secondAmount === null) reader.read(SLASHED_NUMBER_PATTERN);
  else skipSecondAmounts(reader, amount, unitSystem);
}

/** Reads a weight or volume, and discards restatements that follow it, such as the "/5½oz" of "150g/5½oz". */
export function readMeasuredAmount(reader: LineReader, unitSystem: UnitSystem): NumericAmount | null {
  const lower = readCompoundAmount(reader, unitSystem);
  if (lower === null) return null;
  const amount = reader.tryRead(() => readUpperBound(reader, lower, unitSystem)) ?? lower;
  skipSecondAmounts(reader, amount, unitSystem);
  return amount;
}

/** True when all of `text` restates the weight or volume `amount` in other units: "about 240 ml", "2 sticks". */
export function isSecondAmount(text: string, amount: NumericAmount, unitSystem: UnitSystem): boolean {
  const reader = new LineReader(text);
  skipSecondAmounts(reader, amount, unitSystem);
  return reader.remainder !== text && /^(?:(?:in )?total)?$/i.test(reader.remainder);
}
