import { type Amount, hasQuantity, type NumericAmount } from './amount';
import { type DisplayNumber, roundForDisplay } from './format-number';
import { SIZE_LABELS, UNIT_SYSTEM_LABELS, type UnitCode, UNITS, UNITS_BY_SYSTEM, type UnitSystem } from './units';

export interface FormatOptions {
  showFractions: boolean;
  /** The recipe's system. A UK or US unit from another system gets a prefix. */
  unitSystem: UnitSystem;
}

const FRACTIONAL_UNITS = new Set<UnitCode>([...UNITS_BY_SYSTEM.uk, ...UNITS_BY_SYSTEM.us]);

/** Rounds the number or range of `amount`. For a range, `value` is the upper bound. */
export function roundQuantityForDisplay(amount: NumericAmount, showFractions: boolean): DisplayNumber {
  const allowFraction = showFractions && FRACTIONAL_UNITS.has(amount.unit);
  const lower = roundForDisplay(amount.quantity, allowFraction);
  if (amount.quantityMax === undefined) return lower;

  const upper = roundForDisplay(amount.quantityMax, allowFraction);
  return upper.value <= lower.value ? lower : { text: `${lower.text}–${upper.text}`, value: upper.value };
}

/** Formats the label that follows `displayValue`, for example "cups" or "US cup". */
export function formatUnitLabel(unit: UnitCode, displayValue: number, unitSystem: UnitSystem): string {
  const { label, pluralLabel, system } = UNITS[unit];
  const inflectedLabel = displayValue > 1 ? pluralLabel : label;
  const needsPrefix = (system === 'uk' || system === 'us') && system !== unitSystem;
  return needsPrefix ? `${UNIT_SYSTEM_LABELS[system]} ${inflectedLabel}` : inflectedLabel;
}

/** Formats quantity, size and unit, for example "1½ cups" or "2 large cloves". Empty when there is no amount. */
export function formatMeasurement(amount: Amount, options: FormatOptions): string {
  const sizeLabel = amount.size === null ? '' : SIZE_LABELS[amount.size];
  if (!hasQuantity(amount)) {
    // "a few" + sprig reads "a few sprigs", whereas a mass or volume unit means nothing without a number.
    const isNamedCount = UNITS[amount.unit].dimension === 'count' || amount.unit === 'pinch';
    const impliedValue = /\b(few|several|some|couple)\b/i.test(amount.quantityText ?? '') ? 2 : 1;
    const unitLabel = isNamedCount ? formatUnitLabel(amount.unit, impliedValue, options.unitSystem) : '';
    return joinWords([amount.quantityText ?? '', sizeLabel, unitLabel]);
  }

  const { text, value } = roundQuantityForDisplay(amount, options.showFractions);
  return joinWords([text, sizeLabel, formatUnitLabel(amount.unit, value, options.unitSystem)]);
}

function joinWords(words: string[]): string {
  return words.filter(Boolean).join(' ');
}
