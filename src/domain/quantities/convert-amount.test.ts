import { createAmount } from './amount';
import { convertToSystem, convertToUnit } from './convert-amount';

test.each([
  ['oz', 'g', 28.3495],
  ['lb', 'g', 453.592],
  ['uk_pint', 'ml', 568.261],
  ['us_pint', 'ml', 473.176],
  ['uk_fl_oz', 'ml', 28.4131],
  ['us_fl_oz', 'ml', 29.5735],
  ['us_cup', 'ml', 236.588],
  ['tsp', 'ml', 5],
  ['tbsp', 'ml', 15],
  ['us_tsp', 'ml', 4.929],
  ['us_tbsp', 'ml', 14.787],
  ['us_quart', 'us_pint', 2],
])('1 %s in %s is %d', (sourceUnit, targetUnit, expected) => {
  expect(convertToUnit(createAmount(1, sourceUnit), targetUnit, null).quantity).toBe(expected);
});

test('a volume converts to mass by density', () => {
  expect(convertToUnit(createAmount(100, 'ml'), 'g', 0.5).quantity).toBe(50);
});

test('a mass converts to volume by density', () => {
  expect(convertToUnit(createAmount(100, 'g'), 'ml', 0.5).quantity).toBe(200);
});

test.each([
  ['g', 'ml', null],
  ['pinch', 'ml', 1],
  ['clove', 'tin', 1],
])('%s does not convert to %s with density %j', (sourceUnit, targetUnit, density) => {
  expect(convertToUnit(createAmount(1, sourceUnit), targetUnit, density)).toBeNull();
});

test('both ends of a range take the unit of the lower end', () => {
  const converted = convertToSystem({ ...createAmount(30, 'ml'), quantityMax: 60 }, 'uk');
  expect(converted).toMatchObject({ quantity: 2, quantityMax: 4, unit: 'tbsp' });
});
