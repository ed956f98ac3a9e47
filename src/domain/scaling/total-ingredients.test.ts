import { buildIngredient, buildRecord } from '@dev/recipe-builders';

import { totalIngredients } from './total-ingredients';

function listTotals(...rows) {
  return totalIngredients(buildRecord({}, rows).rows).map(({ quantity, unit }) => `${quantity} ${unit}`);
}

test('rows with one name add up in the unit of the first', () => {
  expect(listTotals(buildIngredient(200, 'g', 'Butter'), buildIngredient(0.1, 'kg', 'butter'))).toEqual(['300 g']);
});

test('rows with one name and incompatible units stay separate', () => {
  expect(listTotals(buildIngredient(1, 'count', 'Lemon'), buildIngredient(2, 'slice', 'Lemon'))).toEqual([
    '1 count',
    '2 slice',
  ]);
});

test('a range counts by its upper bound', () => {
  expect(listTotals(buildIngredient(3, 'clove', 'Garlic', { quantityMax: 4 }))).toEqual(['4 clove']);
});

test('a rounded count counts by its unrounded value', () => {
  expect(listTotals(buildIngredient(2.5, 'count', 'Eggs', { unrounded: { quantity: 2.25 } }))).toEqual(['2.25 count']);
});

test('rows without a positive quantity are omitted', () => {
  expect(listTotals(buildIngredient(null, 'count', 'Salt'), buildIngredient(0, 'g', 'Sugar'))).toEqual([]);
});
