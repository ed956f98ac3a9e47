import { type Amount, createAmount, hasQuantity, type NumericAmount } from '../quantities/amount';
import { formatMeasurement } from '../quantities/format-measurement';
import { isWithinTolerance } from '../quantities/rounding';
import { isMeasuredUnit, UNITS, type UnitSystem } from '../quantities/units';
import { LineReader } from './line-reader';
import { isSecondAmount, readMeasuredAmount } from './read-measured-amount';
import { DIGIT } from './vocabulary';

/** A stick of butter is 113 g or 118 ml, which authors round in several ways. */
const STICK_BASE_QUANTITY = 115;
const STICK_TOLERANCE = 0.1;

/** Excludes a remark with a number, such as "or 6 tomatoes (2 cups)", whose brackets restate that number. */
const BRACKETED_REMARK_PATTERN = new RegExp(String.raw`^((?:(?!${DIGIT})[^(])*) \(([^()]*)\)$`);

function removeBracketedSecondAmount(note: string, amount: NumericAmount, unitSystem: UnitSystem): string {
  const [, remark = '', bracketed] = BRACKETED_REMARK_PATTERN.exec(note) ?? [];
  return bracketed !== undefined && isSecondAmount(bracketed, amount, unitSystem) ? remark : note;
}

/** Rewrites the total in "2 sticks (226 g)" as "113 g each", which stays true when the sticks are scaled. */
function formatTotalPerStick(note: string, stickCount: number): string {
  const reader = new LineReader(note);
  const total = readMeasuredAmount(reader, 'us');
  if (total === null || reader.remainder !== '') return note;

  const perStick = createAmount(total.quantity / stickCount, total.unit);
  const isTotal = isWithinTolerance(STICK_BASE_QUANTITY, perStick.quantity * UNITS[total.unit].toBase, STICK_TOLERANCE);
  return isTotal ? `${formatMeasurement(perStick, { showFractions: true, unitSystem: 'us' })} each` : note;
}

/**
 * Removes from `notes` what only restates `amount`, because it would go stale on scaling. A count keeps its weight,
 * since the app cannot derive one from the other.
 */
export function removeSecondAmounts(notes: string[], amount: Amount, unitSystem: UnitSystem): string[] {
  if (!hasQuantity(amount)) return notes;
  if (amount.unit === 'stick') return notes.map((note) => formatTotalPerStick(note, amount.quantity));
  if (!isMeasuredUnit(amount.unit)) return notes;
  return notes
    .filter((note) => !isSecondAmount(note, amount, unitSystem))
    .map((note) => removeBracketedSecondAmount(note, amount, unitSystem));
}
