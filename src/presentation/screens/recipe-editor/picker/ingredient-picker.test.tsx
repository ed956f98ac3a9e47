import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import {
  advanceTime,
  fillField,
  listStoredRecords,
  pressButton,
  renderEditor,
  selectOption,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const SOUP = buildRecord({ unitSystem: 'us' }, [buildIngredient(2, 'count', 'Leeks', { foodId: 'leek' })]);

/** Returns a function that saves the recipe and resolves to its last stored row. */
async function editSoup() {
  const { storage } = await renderEditor(SOUP);
  return async () => {
    await pressButton('Save');
    return listStoredRecords(storage)[0].rows.at(-1);
  };
}

async function searchNewIngredient(query) {
  const saveLastRow = await editSoup();
  await pressButton('Add ingredient');
  await fillField('Search foods', query);
  return saveLastRow;
}

async function submitField(label) {
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

test('an empty query lists the foods that the user already uses before the staples', async () => {
  await searchNewIngredient('');

  const [firstOption, secondOption] = screen.getAllByRole('button', { name: /, / });
  expect(firstOption).toHaveAccessibleName('Leeks, Vegetables');
  expect(secondOption).toHaveAccessibleName('Egg, Eggs');
});

test('picking a synonym stores that name with the food reference', async () => {
  const saveLastRow = await searchNewIngredient('zucchini');

  await pressButton('Zucchini, Vegetables');

  expect(await saveLastRow()).toMatchObject({ name: 'Zucchini', foodId: 'courgette' });
});

test('free text is offered beside results and has no food reference', async () => {
  const saveLastRow = await searchNewIngredient('carrot');

  await pressButton('Use “carrot” as typed');

  expect(await saveLastRow()).toMatchObject({ name: 'carrot', foodId: null });
});

test('a query with no match shows the empty state', async () => {
  await searchNewIngredient('xyzzy');

  expect(screen.getByText('No matching foods')).toBeVisible();
});

test('a name past the limit is refused with a message', async () => {
  await searchNewIngredient('x'.repeat(121));

  await submitField('Search foods');

  expect(screen.getByRole('alert')).toHaveTextContent("Keep this to 120 characters. It's 1 over.");
});

test('closing the picker adds no row', async () => {
  await searchNewIngredient('carr');

  await pressButton('Close');

  expect(screen.getAllByRole('button', { name: /^Reorder row/ })).toHaveLength(1);
});

test('a whole line sets the amount, food and note at once', async () => {
  const saveLastRow = await searchNewIngredient('1 1/2 cups flour, sifted');

  await submitField('Search foods');
  await pressButton('Close');

  expect(await saveLastRow()).toMatchObject({ quantity: 1.5, unit: 'us_cup', foodId: 'plain-flour', note: 'sifted' });
});

test('the return key leads through name, quantity and unit to the next ingredient', async () => {
  await searchNewIngredient('milk');

  await submitField('Search foods');
  await fillField('Quantity', '2');
  await submitField('Quantity');
  await selectOption('US cups');

  expect(screen.getByRole('heading', { name: 'Next ingredient' })).toBeVisible();
  expect(screen.getByText('Added 2 cups Milk')).toBeVisible();
});

test('typing over a picked name clears the food reference', async () => {
  const saveLastRow = await editSoup();
  await pressButton('2 Leeks');
  await pressButton('Ingredient, Leeks');

  await fillField('Search foods', 'Leek tops');
  await pressButton('Use “Leek tops” as typed');

  expect(await saveLastRow()).toMatchObject({ name: 'Leek tops', foodId: null });
});

test('confirming an unchanged name keeps the food reference', async () => {
  const saveLastRow = await editSoup();
  await pressButton('2 Leeks');
  await pressButton('Ingredient, Leeks');

  await pressButton('Use “Leeks” as typed');

  expect(await saveLastRow()).toMatchObject({ foodId: 'leek' });
});

test("the unit picker lists the recipe's own system first", async () => {
  await editSoup();
  await pressButton('2 Leeks');

  await pressButton('Unit');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('US cups');
});
