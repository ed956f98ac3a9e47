import { createFailure, createSuccess, type Result } from '../result';
import { type Amount, exceedsQuantityLimit, MAX_QUANTITY_TEXT_LENGTH, type QuantityRange } from './amount';
import { normaliseNumberText, type NumberError, parseQuantity } from './parse-quantity';

export type QuantityFieldError = NumberError | 'descending-range' | 'quantity-too-large' | 'quantity-text-too-long';

type QuantityFields = Pick<Amount, 'quantity' | 'quantityMax' | 'quantityText'>;

/** "to" takes precedence over "-", because a hyphen also joins a mixed number: "1-1/2 to 2". */
function splitRange(text: string): [string, string] | null {
  const match = /^(.+?) ?to ?(.+)$/i.exec(text) ?? /^(\d+-\d+\/\d+|[^-]+)-(.+)$/.exec(text);
  return match?.[1] !== undefined && match[2] !== undefined ? [match[1], match[2]] : null;
}

function parseRange(text: string): Result<QuantityRange, QuantityFieldError> {
  const single = parseQuantity(text);
  if (single.ok) return createSuccess({ quantity: single.value });

  const bounds = splitRange(text);
  if (bounds === null) return single;
  const lower = parseQuantity(bounds[0]);
  if (!lower.ok) return lower;
  const upper = parseQuantity(bounds[1]);
  if (!upper.ok) return upper;

  if (upper.value < lower.value) return createFailure('descending-range');
  if (upper.value === lower.value) return createSuccess({ quantity: lower.value });
  return createSuccess({ quantity: lower.value, quantityMax: upper.value });
}

/** Parses an ingredient's quantity field: empty, a number, a range, or digit-free text such as "to taste". */
export function parseQuantityField(text: string): Result<QuantityFields, QuantityFieldError> {
  const trimmed = text.trim();
  if (trimmed.length > MAX_QUANTITY_TEXT_LENGTH) return createFailure('quantity-text-too-long');

  const normalised = normaliseNumberText(trimmed);
  if (!/\d/.test(normalised)) return createSuccess({ quantity: null, quantityText: trimmed === '' ? null : trimmed });

  const range = parseRange(normalised.replace(/ ?- ?/g, '-'));
  if (!range.ok) return range;
  if (exceedsQuantityLimit(range.value)) return createFailure('quantity-too-large');
  return createSuccess({ ...range.value, quantityText: null });
}
