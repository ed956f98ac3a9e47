import fc from 'fast-check';

import { amountSchema } from './amount';
import { parseQuantityField } from './parse-quantity-field';

test.each([
  ['2-3', 2, 3],
  ['2 – 3', 2, 3],
  ['2 to 3', 2, 3],
  ['1/2-3/4', 0.5, 0.75],
  ['1-1½', 1, 1.5],
  ['1-1/2 to 2', 1.5, 2],
  ['1-1/2-2', 1.5, 2],
  ['0-1/2', 0, 0.5],
])('%j is the range %d–%d', (text, quantity, quantityMax) => {
  expect(parseQuantityField(text)).toEqual({ ok: true, value: { quantity, quantityMax, quantityText: null } });
});

test('a hyphenated mixed number is one value', () => {
  expect(parseQuantityField('2-1/2')).toEqual({ ok: true, value: { quantity: 2.5, quantityText: null } });
});

test.each([
  [' to taste ', 'to taste'],
  ['', null],
])('%j has no quantity and the text %j', (text, quantityText) => {
  expect(parseQuantityField(text)).toEqual({ ok: true, value: { quantity: null, quantityText } });
});

test.each([
  ['3-2', 'descending-range'],
  ['100001', 'quantity-too-large'],
  ['1-100001', 'quantity-too-large'],
  ['1,000-2,000', 'ambiguous-comma'],
  ['2 or so', 'not-a-number'],
  ['-1', 'negative'],
  ['a'.repeat(61), 'quantity-text-too-long'],
])('%j fails with %s', (text, error) => {
  expect(parseQuantityField(text)).toEqual({ ok: false, error });
});

test('any text gives an error code or a storable amount', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789 .,/-–½⅓⁄²eto'), maxLength: 10 });
  fc.assert(
    fc.property(fc.oneof(texts, fc.string({ unit: 'binary' })), (text) => {
      const result = parseQuantityField(text);
      return !result.ok || amountSchema.safeParse({ ...result.value, unit: 'g', size: null }).success;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
