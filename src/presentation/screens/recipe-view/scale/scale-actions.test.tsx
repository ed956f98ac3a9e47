import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import {
  advanceTime,
  failNextCall,
  fillField,
  listStoredRecords,
  pressButton,
  renderRecipe,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

const BREAD = buildRecord({ title: 'Bread', servings: 12 }, [buildIngredient(600, 'g', 'Flour')]);

async function previewYield(text, options) {
  const app = await renderRecipe(BREAD, options);
  await pressButton('Scale & Convert');
  await fillField('Target yield', text);
  return app;
}

function listStoredServings(storage) {
  return listStoredRecords(storage).map(({ recipe }) => recipe.servings);
}

describe('Apply to recipe', () => {
  test('stores the exact target servings', async () => {
    const { storage } = await previewYield('7');
    await pressButton('Apply to recipe');
    expect(listStoredServings(storage)).toEqual([7]);
  });

  test.each(['12', '1001', 'abc'])('is disabled for the target yield %j', async (text) => {
    await previewYield(text);
    expect(screen.getByRole('button', { name: 'Apply to recipe' })).toBeDisabled();
  });

  test('shows a failed write in the sheet, which keeps its input', async () => {
    const { storage } = await previewYield('7');
    failNextCall(storage, 'setItem');
    await pressButton('Apply to recipe');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
    expect(screen.getByLabelText('Target yield')).toHaveDisplayValue('7');
  });
});

describe('Undo', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await previewYield('7'));
    await pressButton('Apply to recipe');
  });

  test('stores the previous rows', async () => {
    await pressButton('Undo');
    expect(listStoredRecords(storage)[0].rows).toEqual(BREAD.rows);
  });

  test('shows a failed write', async () => {
    failNextCall(storage, 'setItem');
    await pressButton('Undo');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
  });

  test('can be retried after a failed write', async () => {
    failNextCall(storage, 'setItem');
    await pressButton('Undo');
    await pressButton('Undo');
    expect(listStoredServings(storage)).toEqual([12]);
  });

  test('is offered for 8 seconds', async () => {
    await advanceTime(7000);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Save as copy', () => {
  test('opens the copy', async () => {
    await previewYield('6');
    await pressButton('Save as copy');
    expect(screen.getByRole('heading', { name: 'Bread (copy)' })).toBeOnTheScreen();
  });

  test('adds one recipe on a double tap', async () => {
    const { storage } = await previewYield('6');
    await fireEvent.press(screen.getByRole('button', { name: 'Save as copy' }));
    await pressButton('Save as copy');
    expect(listStoredServings(storage)).toEqual([12, 6]);
  });

  test('shows a failed write', async () => {
    const { storage } = await previewYield('6');
    failNextCall(storage, 'setItem');
    await pressButton('Save as copy');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
  });

  test('continues after a purchase at the free limit', async () => {
    await previewYield('6', { recipes: [BREAD, ...generateRecipes(4, 1)] });
    await pressButton('Save as copy');
    await pressButton('Buy Plus');
    await pressButton('Continue');
    expect(screen.getByRole('heading', { name: 'Bread (copy)' })).toBeOnTheScreen();
  });
});

describe('Use just for now', () => {
  test('shows a size that is too large to store', async () => {
    await previewYield('1200');
    await pressButton('Use just for now');
    expect(screen.getByRole('button', { name: '60,000 g Flour, 60 kg' })).toBeOnTheScreen();
  });

  test('stores nothing', async () => {
    const { storage } = await previewYield('6');
    await pressButton('Use just for now');
    expect(listStoredServings(storage)).toEqual([12]);
  });
});
