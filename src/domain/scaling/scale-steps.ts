import { MAX_SERVINGS, MIN_SERVINGS } from '../recipes/limits';

export const MIN_FACTOR = 0.1;
export const MAX_FACTOR = 20;

const FACTOR_STEPS = [MIN_FACTOR, 0.25, 0.5, 0.75, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, MAX_FACTOR];

/** The values that a stepper's buttons lead to. Null at a bound. */
export interface AdjacentValues {
  previousValue: number | null;
  nextValue: number | null;
}

export function getAdjacentServings(servings: number): AdjacentValues {
  const previousValue = Math.min(MAX_SERVINGS, Math.ceil(servings) - 1);
  const nextValue = Math.floor(servings) + 1;
  return {
    previousValue: previousValue >= MIN_SERVINGS ? previousValue : null,
    nextValue: nextValue <= MAX_SERVINGS ? nextValue : null,
  };
}

export function getAdjacentFactors(factor: number): AdjacentValues {
  return {
    previousValue: FACTOR_STEPS.findLast((step) => step < factor) ?? null,
    nextValue: FACTOR_STEPS.find((step) => step > factor) ?? null,
  };
}
