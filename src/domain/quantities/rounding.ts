/** Relative error that floating-point arithmetic can accumulate; values closer than this are the same value. */
const FLOAT_TOLERANCE = 1e-9;
const SIGNIFICANT_FIGURES = 3;

export function isWithinTolerance(value: number, target: number, relativeTolerance = FLOAT_TOLERANCE): boolean {
  return Math.abs(value - target) <= value * relativeTolerance;
}

/** Rounds to the nearest multiple of `step`, ties upward. */
export function roundToStep(value: number, step: number): number {
  return Math.round(value / step + FLOAT_TOLERANCE) * step;
}

/** Rounds to 3 significant figures, ties upward. */
export function roundToSignificantFigures(value: number): number {
  return Number((value * (1 + FLOAT_TOLERANCE)).toPrecision(SIGNIFICANT_FIGURES));
}
