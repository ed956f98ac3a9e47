import { type NumberError, parseQuantity } from '../quantities/parse-quantity';
import { createFailure, type Result } from '../result';

export type PositiveNumberError = NumberError | 'zero';

export function parsePositiveNumber(text: string): Result<number, PositiveNumberError> {
  const parsed = parseQuantity(text);
  return parsed.ok && parsed.value === 0 ? createFailure('zero') : parsed;
}
