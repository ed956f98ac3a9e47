import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import {
  advanceTime,
  failNextCall,
  fillField,
  listStoredRecords,
  pressButton,
  renderEditor,
  renderNewRecipe,
  selectOption,
} from '@dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const SOUP = buildRecord({ title: 'Soup' }, [buildIngredient(200, 'g', 'Leeks'), buildStep('Simmer.')]);

describe('saving', () => {
  test('a new recipe stores every detail', async () => {
    const { storage } = await renderNewRecipe();
    await fillField('Title', ' Muffins ');
    await fillField('Tagline', 'Best warm');
    await fillField('Servings or yield', '12');
    await fillField('Yield label', 'muffins');
    await selectOption('US');
    await pressButton('Recipe colour, None');
    await selectOption('Recipe colour, Basil');

    await pressButton('Save');

    expect(listStoredRecords(storage)[0].recipe).toMatchObject({
      title: 'Muffins',
      tagline: 'Best warm',
      servings: 12,
      yieldLabel: 'muffins',
      unitSystem: 'us',
      rowColourDefault: '#2F9E55',
    });
  });

  test('a new recipe starts in the default unit system', async () => {
    await renderNewRecipe({ settings: { defaultUnitSystem: 'uk' } });

    expect(screen.getByRole('radio', { name: 'UK' })).toBeChecked();
  });

  test('Recipe View replaces the editor of a new recipe', async () => {
    await renderNewRecipe();
    await fillField('Title', 'Toast');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Recipes' })).toBeVisible();
  });

  test('saving an edit returns to the updated Recipe View', async () => {
    await renderEditor(SOUP);
    await fillField('Title', 'Leek Soup');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Leek Soup' })).toBeVisible();
  });

  test('a double tap on Save stores one recipe', async () => {
    const { storage } = await renderNewRecipe();
    await fillField('Title', 'Toast');
    const { setItem } = storage;
    storage.setItem = (key, value) => new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 100));
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime();

    expect(listStoredRecords(storage)).toHaveLength(1);
  });

  test('a failed save shows the error and keeps the typed text', async () => {
    const { storage } = await renderEditor(SOUP);
    await fillField('Title', 'Leek Soup');
    failNextCall(storage, 'setItem');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek Soup');
  });

  test('an unchanged yield keeps its exact value', async () => {
    const { storage } = await renderEditor(buildRecord({ servings: 10.5812 }));

    await pressButton('Save');

    expect(listStoredRecords(storage)[0].recipe.servings).toBe(10.5812);
  });

  test('switching the unit system changes no amount', async () => {
    await renderEditor(buildRecord({ unitSystem: 'us' }, [buildIngredient(1, 'us_pint', 'Stock')]));

    await selectOption('UK');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^1 US pint Stock/ })).toBeVisible();
  });
});

describe('validation', () => {
  test.each([
    ['Title', 'Give your recipe a title.', '  '],
    ['Title', "Keep this to 100 characters. It's 1 over.", 'a'.repeat(101)],
    ['Tagline', "Keep this to 140 characters. It's 10 over.", 'a'.repeat(150)],
    ['Yield label', "Keep this to 30 characters. It's 1 over.", 'a'.repeat(31)],
    ['Servings or yield', 'Enter a number from 1 to 1,000.', '1001'],
    ['Servings or yield', 'Enter a number.', ''],
  ])('%s blocks Save with "%s"', async (label, expectedMessage, text) => {
    const { storage } = await renderEditor(SOUP);
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listStoredRecords(storage)).toMatchObject([SOUP]);
  });

  test('text over a limit is reported before Save, without truncation', async () => {
    await renderEditor(SOUP);

    await fillField('Title', 'a'.repeat(105));
    await advanceTime(1000);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(105));
    expect(screen.getByRole('alert')).toHaveTextContent(/5 over/);
  });

  test('correcting a field removes its error', async () => {
    await renderNewRecipe();
    await pressButton('Save');

    await fillField('Title', 'Toast');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Android Back', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

  async function pressAndroidBack() {
    const [, listener] = addEventListener.mock.lastCall as [string, () => void];
    await act(() => void listener());
    await advanceTime();
  }

  test('asks before discarding changes', async () => {
    await renderEditor(SOUP);
    await fillField('Title', 'Leek Soup');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('closes the Ingredient Picker and stays in the editor', async () => {
    await renderEditor(SOUP);
    await pressButton('Add ingredient');

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Edit recipe' })).toBeVisible();
  });
});

describe('leaving', () => {
  test('Cancel leaves an unchanged recipe without asking', async () => {
    await renderEditor(SOUP);

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Soup' })).toBeVisible();
  });

  test('Keep editing returns to the typed text', async () => {
    await renderEditor(SOUP);
    await fillField('Title', 'Leek Soup');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek Soup');
  });

  test('Discard returns to the unchanged recipe', async () => {
    await renderEditor(SOUP);
    await pressButton('200 g Leeks');
    await pressButton('Delete ingredient');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('heading', { name: 'Soup' })).toBeVisible();
    expect(screen.getByRole('button', { name: '200 g Leeks' })).toBeVisible();
  });

  test('an Import opened on top leaves the typed text in the editor', async () => {
    const { documents } = await renderEditor(SOUP);
    await fillField('Title', 'Leek Soup');

    await act(() => documents.openFile('not a recipe'));
    await advanceTime();
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leek Soup');
  });
});
