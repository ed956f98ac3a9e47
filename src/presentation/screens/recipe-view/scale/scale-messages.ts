import { MAX_QUANTITY } from '@/domain/quantities/amount';
import { formatNumber } from '@/domain/quantities/format-number';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipes/limits';
import type { BoundsError } from '@/domain/recipes/transform-recipe';
import type { ScaleInputError } from '@/domain/scaling/scale-input';
import { MAX_FACTOR, MIN_FACTOR } from '@/domain/scaling/scale-steps';
import { NUMBER_ERROR_MESSAGES } from '@/presentation/messages/number-errors';

export const SCALE_ERROR_MESSAGES: Record<ScaleInputError, string> = {
  ...NUMBER_ERROR_MESSAGES,
  zero: 'Enter a number above 0.',
  'factor-out-of-range': `Enter a factor from ${MIN_FACTOR} to ${MAX_FACTOR}.`,
};

export const BOUNDS_ERROR_MESSAGES: Record<BoundsError, string> = {
  'servings-too-small': `A saved recipe makes at least ${MIN_SERVINGS}.`,
  'servings-too-large': `A saved recipe makes at most ${formatNumber(MAX_SERVINGS)}.`,
  'quantity-too-large': `A saved amount can be at most ${formatNumber(MAX_QUANTITY)}.`,
};
