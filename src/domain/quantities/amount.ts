import { z } from 'zod';

import { SIZES, UNIT_CODES, type UnitCode } from './units';

export const MAX_QUANTITY = 100_000;
export const MAX_QUANTITY_TEXT_LENGTH = 60;

const quantitySchema = z.number().min(0).max(MAX_QUANTITY);

/** A single value, or a range when `quantityMax` is present. */
export interface QuantityRange {
  quantity: number;
  quantityMax?: number;
}

export const amountSchema = z.object({
  quantity: quantitySchema.nullable(),
  quantityMax: quantitySchema.optional(),
  quantityText: z.string().max(MAX_QUANTITY_TEXT_LENGTH).nullable(),
  unit: z.enum(UNIT_CODES),
  size: z.enum(SIZES).nullable(),
  /** A count's values before rounding. The next scaling starts from them, so repeated scaling does not drift. */
  unrounded: z.object({ quantity: z.number().min(0), quantityMax: z.number().min(0).optional() }).optional(),
});

export type Amount = z.infer<typeof amountSchema>;
export type NumericAmount = Amount & QuantityRange;

export function createAmount(quantity: number, unit: UnitCode): NumericAmount {
  return { quantity, quantityText: null, unit, size: null };
}

export function hasQuantity<Input extends Amount>(amount: Input): amount is Input & QuantityRange {
  return amount.quantity !== null;
}

export function mapRange(range: QuantityRange, mapValue: (value: number) => number): QuantityRange {
  const quantity = mapValue(range.quantity);
  return range.quantityMax === undefined ? { quantity } : { quantity, quantityMax: mapValue(range.quantityMax) };
}

export function exceedsQuantityLimit(amount: Pick<Amount, 'quantity' | 'quantityMax'>): boolean {
  return (amount.quantityMax ?? amount.quantity ?? 0) > MAX_QUANTITY;
}
