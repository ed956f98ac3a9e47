import { type Amount, createAmount, hasQuantity, type NumericAmount } from './amount';
import { convertValue } from './convert-amount';
import { formatMeasurement, type FormatOptions, roundQuantityForDisplay } from './format-measurement';
import { isWithinTolerance } from './rounding';
import { type HintTerms, selectHintTerms } from './select-hint-terms';
import { UNITS } from './units';

/** A hint that differs from the amount by more than this starts with "about". */
const EXACT_HINT_TOLERANCE = 0.005;

interface BoundHint {
  terms: HintTerms;
  text: string;
  isExact: boolean;
}

/** Returns null when no hint applies to `bound`, or the hint would repeat it. */
function createBoundHint(bound: NumericAmount, options: FormatOptions): BoundHint | null {
  const terms = selectHintTerms(bound, options);
  if (terms.length === 0) return null;
  const separator = UNITS[bound.unit].dimension === 'mass' ? ' ' : ' + ';
  const text = terms.map((term) => formatMeasurement(term, options)).join(separator);
  if (text === formatMeasurement(bound, options)) return null;

  const getDisplayedValue = (term: NumericAmount): number => roundQuantityForDisplay(term, options.showFractions).value;
  const total = terms.reduce((sum, term) => sum + convertValue(getDisplayedValue(term), term.unit, bound.unit), 0);
  return { terms, text, isExact: isWithinTolerance(bound.quantity, total, EXACT_HINT_TOLERANCE) };
}

function joinBoundHints(lower: BoundHint, upper: BoundHint, options: FormatOptions): string {
  if (lower.text === upper.text) return lower.text;
  const [first, second, ...remainingTerms] = [...lower.terms, ...upper.terms];
  if (first && first.unit === second?.unit && remainingTerms.length === 0) {
    return formatMeasurement({ ...first, quantityMax: second.quantity }, options);
  }
  return `${lower.text} to ${upper.text}`;
}

/** Formats what a cook would measure `amount` with, or returns null when `formatMeasurement` already says it. */
export function formatHint(amount: Amount, options: FormatOptions): string | null {
  if (!hasQuantity(amount) || amount.quantity === 0) return null;

  const lower = createBoundHint(createAmount(amount.quantity, amount.unit), options);
  const upper =
    amount.quantityMax === undefined ? lower : createBoundHint(createAmount(amount.quantityMax, amount.unit), options);
  if (lower && upper) {
    const text = joinBoundHints(lower, upper, options);
    return lower.isExact && upper.isExact ? text : `about ${text}`;
  }

  if (amount.unrounded === undefined) return null;
  const unroundedText = roundQuantityForDisplay({ ...amount, ...amount.unrounded }, false).text;
  return unroundedText === roundQuantityForDisplay(amount, false).text ? null : `rounded from ${unroundedText}`;
}
