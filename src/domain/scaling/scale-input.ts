import { formatNumber, removeDigitGrouping } from '../quantities/format-number';
import { isWithinTolerance } from '../quantities/rounding';
import type { NumericIngredient } from '../recipes/convert-ingredient';
import type { RecipeRecord } from '../recipes/recipe';
import { createFailure, createSuccess, type Result } from '../result';
import { calculatePanArea, createDefaultPan, type PanSize } from './pan-size';
import { parsePositiveNumber, type PositiveNumberError } from './parse-positive-number';
import { MAX_FACTOR, MIN_FACTOR } from './scale-steps';
import { totalIngredients } from './total-ingredients';

/** A number field. `exactValue` is set while `text` is the rounded form of a value that the user did not type. */
export interface NumberInput {
  text: string;
  exactValue?: number;
}

export type ScaleInput =
  | { mode: 'servings'; value: NumberInput }
  | { mode: 'factor'; value: NumberInput }
  /** `required` is the recipe's amount, in the unit of `value`. */
  | { mode: 'availableAmount'; value: NumberInput; required: NumericIngredient }
  | { mode: 'panSize'; source: PanSize; target: PanSize };

export type ScaleMode = ScaleInput['mode'];
export type ScaleInputError = PositiveNumberError | 'factor-out-of-range';

export function createNumberInput(value: number): NumberInput {
  return { text: removeDigitGrouping(formatNumber(value)), exactValue: value };
}

/** Creates the input of `mode`, pre-filled to give `targetServings`. Pans start equal, because their size is unknown. */
export function createScaleInput(mode: ScaleMode, { recipe, rows }: RecipeRecord, targetServings: number): ScaleInput {
  const factor = targetServings / recipe.servings;
  if (mode === 'factor') return { mode, value: createNumberInput(factor) };
  if (mode === 'panSize') {
    const pan = createDefaultPan(recipe.unitSystem === 'metric' ? 'cm' : 'in');
    return { mode, source: pan, target: pan };
  }
  if (mode === 'availableAmount') {
    const [required] = totalIngredients(rows);
    if (required) return { mode, required, value: createNumberInput(required.quantity * factor) };
  }
  return { mode: 'servings', value: createNumberInput(targetServings) };
}

function readNumber({ text, exactValue }: NumberInput): Result<number, PositiveNumberError> {
  return exactValue === undefined ? parsePositiveNumber(text) : createSuccess(exactValue);
}

function resolveFactor(input: ScaleInput, recipeServings: number): Result<number, ScaleInputError> {
  if (input.mode === 'panSize') {
    const sourceArea = calculatePanArea(input.source);
    if (!sourceArea.ok) return sourceArea;
    const targetArea = calculatePanArea(input.target);
    return targetArea.ok ? createSuccess(targetArea.value / sourceArea.value) : targetArea;
  }

  const number = readNumber(input.value);
  if (!number.ok) return number;
  if (input.mode === 'servings') return createSuccess(number.value / recipeServings);
  if (input.mode === 'availableAmount') return createSuccess(number.value / input.required.quantity);

  const isTyped = input.value.exactValue === undefined;
  return isTyped && (number.value < MIN_FACTOR || number.value > MAX_FACTOR)
    ? createFailure('factor-out-of-range')
    : number;
}

/** Resolves any way of scaling to servings. A whole number comes out exact, without floating-point error. */
export function resolveTargetServings(input: ScaleInput, recipeServings: number): Result<number, ScaleInputError> {
  const factor = resolveFactor(input, recipeServings);
  if (!factor.ok) return factor;
  const servings = recipeServings * factor.value;
  return createSuccess(isWithinTolerance(servings, Math.round(servings)) ? Math.round(servings) : servings);
}
