import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { failNextCall, listStoredRecords, pressButton, renderRecipe, selectOption } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const BATTER = buildRecord({ servings: 1, unitSystem: 'us' }, [
  buildIngredient(2, 'us_cup', 'Flour', { foodId: 'plain-flour' }),
]);

async function replaceFlourUnit(tileName) {
  await pressButton(/Flour/);
  await selectOption(tileName);
  await pressButton(/in this recipe$/);
}

test('replaces the unit of the row', async () => {
  await renderRecipe(BATTER);
  await replaceFlourUnit('250 g, grams');
  expect(screen.getByRole('button', { name: '250 g Flour' })).toBeOnTheScreen();
});

test('Undo restores the previous unit', async () => {
  await renderRecipe(BATTER);
  await replaceFlourUnit('250 g, grams');
  await pressButton('Undo');
  expect(screen.getByRole('button', { name: '2 cups Flour' })).toBeOnTheScreen();
});

test('a replacement in a scaled view does not store the scale', async () => {
  const { storage } = await renderRecipe(BATTER);
  await pressButton('Increase yield');
  await replaceFlourUnit('500 g, grams');
  expect(listStoredRecords(storage)).toMatchObject([
    { recipe: { servings: 1 }, rows: [{ quantity: expect.closeTo(250, 1), unit: 'g' }] },
  ]);
});

test('a replacement in a converted view shows the chosen unit', async () => {
  await renderRecipe(BATTER);
  await pressButton('Scale & Convert');
  await selectOption('Metric');
  await pressButton('Use just for now');
  await replaceFlourUnit(/ounces$/);
  expect(screen.getByRole('button', { name: '8¾ oz Flour' })).toBeOnTheScreen();
});

test('a failed write shows an error', async () => {
  const { storage } = await renderRecipe(BATTER);
  failNextCall(storage, 'setItem');
  await replaceFlourUnit('250 g, grams');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
});

test('a unit that puts the quantity above 100,000 cannot be stored', async () => {
  await renderRecipe(buildRecord({}, [buildIngredient(200, 'kg', 'Flour')]));
  await pressButton(/Flour/);
  await selectOption('200,000 g, grams');
  expect(screen.getByRole('button', { name: /in this recipe$/ })).toBeDisabled();
});

test('a name without a foodId has no density', async () => {
  await renderRecipe(buildRecord({}, [buildIngredient(8, 'oz', 'Butter')]));
  await pressButton(/Butter/);
  expect(screen.getByText('No density for this food')).toBeOnTheScreen();
});

test.each([
  ['a count', buildIngredient(2, 'count', 'Food'), 'Counted, not measured'],
  ['a pinch', buildIngredient(1, 'pinch', 'Food'), 'A pinch is a pinch'],
  ['a text amount', buildIngredient(null, 'count', 'Food', { quantityText: 'to taste' }), "This one's up to you"],
  ['a count of butter sticks', buildIngredient(2, 'stick', 'Food', { foodId: 'butter' }), "That's 227 g"],
])('%s gets an explanation', async (_, row, expected) => {
  await renderRecipe(buildRecord({}, [row]));
  await pressButton(/Food/);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
