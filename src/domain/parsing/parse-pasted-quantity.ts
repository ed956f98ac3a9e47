import type { QuantityRange } from '../quantities/amount';
import { parseQuantityField } from '../quantities/parse-quantity-field';

/** Parses a number or range from a pasted line, where "1,000" is one thousand. Returns null when it is invalid. */
export function parsePastedQuantity(text: string): QuantityRange | null {
  // "11/2" is usually "1 1/2" with its space lost.
  if (/\d\d[/⁄]\d(?!\d)/.test(text)) return null;
  const result = parseQuantityField(text.replace(/\b([1-9]\d{0,2}),(?=\d{3}\b)/g, '$1').replace(/ or /i, ' to '));
  if (!result.ok || result.value.quantity === null) return null;
  const { quantity, quantityMax } = result.value;
  return quantityMax === undefined ? { quantity } : { quantity, quantityMax };
}
