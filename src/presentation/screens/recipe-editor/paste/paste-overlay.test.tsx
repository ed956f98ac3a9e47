import { fillField, listStoredRecords, pressButton, renderNewRecipe, selectOption } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const RECIPE_TEXT = 'Chowder\nServes 6\n\nIngredients\n2 cups corn\n1 pint milk\n\nDirections\nSimmer until thick.';
const UNCLEAR_TEXT = RECIPE_TEXT.replace('2 cups', '1/0 cups');

async function enterRecipeText(text) {
  await pressButton('Paste a recipe');
  await fillField('Recipe text', text);
}

async function renderNewRecipeWithStep() {
  await renderNewRecipe();
  await pressButton('Add step');
  await fillField('Step', 'Warm the bowls.');
  await pressButton('Done');
}

test('Paste fills the field from the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(RECIPE_TEXT);
  await renderNewRecipe();
  await pressButton('Paste a recipe');

  await pressButton('Paste');

  expect(screen.getByLabelText('Recipe text')).toHaveProp('value', RECIPE_TEXT);
});

test('an empty clipboard is reported', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');
  await renderNewRecipe();
  await pressButton('Paste a recipe');

  await pressButton('Paste');

  expect(screen.getByRole('alert')).toHaveTextContent('Nothing to paste. Copy a recipe first.');
});

test('the summary shows the title, yield and row counts', async () => {
  await renderNewRecipe();

  await enterRecipeText(RECIPE_TEXT);

  for (const text of ['Chowder', '6 servings', '2 ingredients', '1 step']) expect(screen.getByText(text)).toBeVisible();
});

test('the inferred unit system is selected', async () => {
  await renderNewRecipe();

  await enterRecipeText(RECIPE_TEXT);

  expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
});

test('the pasted text is saved as a recipe', async () => {
  const { storage } = await renderNewRecipe();
  await enterRecipeText(RECIPE_TEXT);

  await pressButton('Continue');
  await pressButton('Save');

  expect(listStoredRecords(storage)[0]).toMatchObject({
    recipe: { title: 'Chowder', servings: 6, unitSystem: 'us' },
    rows: [{ quantity: 2, unit: 'us_cup' }, { unit: 'us_pint', foodId: 'milk' }, { text: 'Simmer until thick.' }],
  });
});

test('choosing UK reads a pint as a UK pint', async () => {
  const { storage } = await renderNewRecipe();
  await enterRecipeText(RECIPE_TEXT);

  await selectOption('UK');
  await pressButton('Continue');
  await pressButton('Save');

  expect(listStoredRecords(storage)[0].rows[1]).toMatchObject({ quantity: 1, unit: 'uk_pint' });
});

test('an unclear line is kept as typed and marked in the editor', async () => {
  await renderNewRecipe();
  await enterRecipeText(UNCLEAR_TEXT);

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: '1/0 cups corn. Check this line' })).toBeVisible();
  expect(screen.getByText('1 to check')).toBeVisible();
});

test('opening a marked row removes its mark', async () => {
  await renderNewRecipe();
  await enterRecipeText(UNCLEAR_TEXT);
  await pressButton('Continue');

  await pressButton(/Check this line$/);

  expect(screen.queryByText('1 to check')).toBeNull();
});

test('text over 50,000 characters is refused', async () => {
  await renderNewRecipe();

  await enterRecipeText('a'.repeat(50_001));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 50,000 characters/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('closing and reopening keeps the text', async () => {
  await renderNewRecipe();
  await enterRecipeText('Chowder');

  await pressButton('Close');
  await pressButton('Paste a recipe');

  expect(screen.getByLabelText('Recipe text')).toHaveDisplayValue('Chowder');
});

test('a typed title is kept', async () => {
  await renderNewRecipe();
  await fillField('Title', 'Friday Soup');
  await enterRecipeText(RECIPE_TEXT);

  await pressButton('Continue');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Friday Soup');
});

test('Add to recipe appends to the typed rows', async () => {
  await renderNewRecipeWithStep();
  await enterRecipeText(RECIPE_TEXT);

  await pressButton('Add to recipe');

  expect(screen.getByRole('button', { name: 'Step 1, Warm the bowls.' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Step 2, Simmer until thick.' })).toBeVisible();
});

test('Replace recipe removes the typed rows after a confirmation', async () => {
  await renderNewRecipeWithStep();
  await enterRecipeText(RECIPE_TEXT);

  await pressButton('Replace recipe');
  await pressButton('Replace');

  expect(screen.getByRole('button', { name: 'Step 1, Simmer until thick.' })).toBeVisible();
});

test('Cancel asks before discarding a pasted recipe', async () => {
  await renderNewRecipe();
  await enterRecipeText(RECIPE_TEXT);
  await pressButton('Continue');

  await pressButton('Cancel');

  expect(screen.getByText('Discard this recipe?')).toBeVisible();
});

test('a pasted recipe is kept as a draft', async () => {
  const { restartApp } = await renderNewRecipe();
  await enterRecipeText(RECIPE_TEXT);
  await pressButton('Continue');

  await restartApp();

  expect(screen.getByText("You hadn't saved “Chowder” yet.")).toBeVisible();
});
