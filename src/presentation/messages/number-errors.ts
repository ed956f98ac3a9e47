import { MAX_QUANTITY, MAX_QUANTITY_TEXT_LENGTH } from '@/domain/quantities/amount';
import { formatNumber } from '@/domain/quantities/format-number';
import type { QuantityFieldError } from '@/domain/quantities/parse-quantity-field';

export const NUMBER_ERROR_MESSAGES: Record<QuantityFieldError, string> = {
  empty: 'Enter a number.',
  'not-a-number': 'Use a number such as 2, 1.5 or 1 1/2.',
  negative: "The number can't be negative.",
  'zero-denominator': "A fraction can't have 0 on the bottom.",
  'ambiguous-comma': 'That comma could mean thousands or a decimal point. Leave it out, or use a full stop.',
  'descending-range': 'Put the smaller number first, as in 2-3.',
  'quantity-too-large': `The most you can enter is ${formatNumber(MAX_QUANTITY)}.`,
  'quantity-text-too-long': `Keep this to ${MAX_QUANTITY_TEXT_LENGTH} characters.`,
};
