import { type Amount, hasQuantity, mapRange } from './amount';
import { isWithinTolerance, roundToStep } from './rounding';
import { isMeasuredUnit } from './units';

const COUNT_STEP = 0.5;

function roundCount(count: number): number {
  return count === 0 ? 0 : Math.max(COUNT_STEP, roundToStep(count, COUNT_STEP));
}

/** Multiplies `amount` by `factor`. Mass and volume stay unrounded; counts and pinches round to the nearest half. */
export function scaleAmount<Input extends Amount>(amount: Input, factor: number): Input {
  if (factor === 1 || !hasQuantity(amount)) return amount;

  const multiplyValue = (value: number): number => value * factor;
  if (isMeasuredUnit(amount.unit)) return { ...amount, ...mapRange(amount, multiplyValue) };

  const unrounded = mapRange(amount.unrounded ?? amount, multiplyValue);
  const rounded = mapRange(unrounded, roundCount);
  const isExact =
    isWithinTolerance(unrounded.quantity, rounded.quantity) &&
    isWithinTolerance(unrounded.quantityMax ?? 0, rounded.quantityMax ?? 0);
  return { ...amount, ...rounded, unrounded: isExact ? undefined : unrounded };
}
