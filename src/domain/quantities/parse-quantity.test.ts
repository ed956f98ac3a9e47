import { parseQuantity } from './parse-quantity';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['2.', 2],
  ['3/4', 0.75],
  ['3 / 4', 0.75],
  ['1 1/2', 1.5],
  ['1-1/2', 1.5],
  ['1½', 1.5],
  ['1 ½', 1.5],
  ['1¹⁄₂', 1.5],
  ['\t1\u00A01⁄2 \n', 1.5],
  ['１２', 12],
  ['0,125', 0.125],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
])('%j is %d', (text, value) => {
  expect(parseQuantity(text)).toEqual({ ok: true, value });
});

test.each([
  [' ', 'empty'],
  ['1/0', 'zero-denominator'],
  ['-1', 'negative'],
  ['1e3', 'not-a-number'],
  ['2abc', 'not-a-number'],
  ['0x10', 'not-a-number'],
  ['Infinity', 'not-a-number'],
  ['1.2.3', 'not-a-number'],
  ['1 3/2', 'not-a-number'],
  ['1,000', 'ambiguous-comma'],
])('%j fails with %s', (text, error) => {
  expect(parseQuantity(text)).toEqual({ ok: false, error });
});

test('a number that overflows a double fails', () => {
  expect(parseQuantity('9'.repeat(400))).toEqual({ ok: false, error: 'not-a-number' });
});
