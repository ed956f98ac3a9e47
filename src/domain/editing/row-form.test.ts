import { buildIngredient } from '@dev/recipe-builders';

import { createRowForm, type IngredientForm, resolveAmount } from './row-form';

function createIngredientForm(quantity, unit, overrides = {}) {
  return createRowForm(buildIngredient(quantity, unit, 'Milk', overrides), 'key', true) as IngredientForm;
}

test.each([
  ['1125', createIngredientForm(1125, 'g')],
  ['1½', createIngredientForm(1.5, 'us_cup')],
  ['2–3', createIngredientForm(2, 'tbsp', { quantityMax: 3 })],
  ['to taste', createIngredientForm(null, 'count', { quantityText: 'to taste' })],
])('the quantity field starts as "%s"', (expectedInput, form) => {
  expect(form.quantityInput).toBe(expectedInput);
});

test('changing only the unit takes the number that the user sees', () => {
  const form = createIngredientForm(236.588, 'ml');

  expect(resolveAmount({ ...form, unit: 'g' })).toMatchObject({ value: { quantity: 237, unit: 'g' } });
});

test('replacing a range with one number removes quantityMax', () => {
  const form = createIngredientForm(2, 'tbsp', { quantityMax: 3 });

  expect(resolveAmount({ ...form, quantityInput: '4' })).toEqual({
    ok: true,
    value: { quantity: 4, quantityText: null, unit: 'tbsp', size: null },
  });
});
