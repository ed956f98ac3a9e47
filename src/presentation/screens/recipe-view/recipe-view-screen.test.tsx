import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { fillField, pressButton, renderRecipe } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

const BREAD = buildRecord({ servings: 4 }, [buildIngredient(200, 'g', 'Flour')]);

test('the stepper rescales the amounts', async () => {
  await renderRecipe(BREAD);
  await pressButton('Increase yield');
  expect(screen.getByText('250 g')).toBeOnTheScreen();
});

test('the stepper stores nothing', async () => {
  const { storage } = await renderRecipe(BREAD);
  const entriesBefore = new Map(storage.entries);
  await pressButton('Increase yield');
  expect(storage.entries).toEqual(entriesBefore);
});

test('Reset shows the stored amounts', async () => {
  await renderRecipe(BREAD);
  await pressButton('Decrease yield');
  await pressButton(/Reset$/);
  expect(screen.getByText('200 g')).toBeOnTheScreen();
});

test('a view stepped back to its own size follows a later edit of the servings', async () => {
  await renderRecipe(BREAD);
  await pressButton('Increase yield');
  await pressButton('Decrease yield');
  await pressButton('Edit');
  await fillField('Servings or yield', '8');
  await pressButton('Save');
  expect(screen.getByText('200 g')).toBeOnTheScreen();
});

test('the stepper stops at 1', async () => {
  await renderRecipe(buildRecord({ servings: 1 }));
  expect(screen.getByRole('button', { name: 'Decrease yield' })).toBeDisabled();
});

test('an ingredient reads as one phrase with its note and hint', async () => {
  await renderRecipe(buildRecord({}, [buildIngredient(1500, 'g', 'Potatoes', { note: 'peeled' })]));
  expect(screen.getByRole('button', { name: '1,500 g Potatoes, peeled, 1.5 kg' })).toBeOnTheScreen();
});

test('showFractions off shows decimals', async () => {
  await renderRecipe(buildRecord({}, [buildIngredient(1.5, 'oz', 'Butter')]), { settings: { showFractions: false } });
  expect(screen.getByText('1.5 oz')).toBeOnTheScreen();
});

test('a step shows the equivalents of its oven temperature', async () => {
  await renderRecipe(buildRecord({}, [buildStep('Bake at 350°F until set.')]));
  expect(screen.getByText('180°C · gas 4')).toBeOnTheScreen();
});

test('rowColourDefault tints a row that has no colour', async () => {
  await renderRecipe(buildRecord({ rowColourDefault: '#D9A406' }, [buildStep('Stir.')]));
  expect(screen.getAllByTestId('row-surface').at(-1)).toHaveStyle({ backgroundColor: '#FDF1C9' });
});

test('a recipe without rows offers to add them', async () => {
  await renderRecipe(buildRecord());
  expect(screen.getByRole('button', { name: 'Add ingredients' })).toBeOnTheScreen();
});
