import { createAmount } from './amount';
import { scaleAmount } from './scale-amount';

test.each([
  [3, 0.75, 2.5],
  [1, 0.1, 0.5],
  [0, 3, 0],
  [7, 1 / 3, 2.5],
  [49, 0.75 / 49, 1],
])('a count of %d × %d is %d', (quantity, factor, expected) => {
  expect(scaleAmount(createAmount(quantity, 'count'), factor).quantity).toBe(expected);
});

test('a mass stays unrounded', () => {
  expect(scaleAmount(createAmount(100, 'g'), 1 / 3).quantity).toBeCloseTo(33.3333333333, 9);
});

test('a text-only amount is unchanged', () => {
  const amount = { quantity: null, quantityText: 'to taste', unit: 'count', size: null };
  expect(scaleAmount(amount, 3)).toEqual(amount);
});

test('a count that needs no rounding has no unrounded value', () => {
  expect(scaleAmount(scaleAmount(createAmount(3, 'count'), 1 / 7), 7).unrounded).toBeUndefined();
});
