import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { generateIngredients } from '@dev/sample-library';
import {
  advanceTime,
  fillField,
  listStoredRecords,
  pressButton,
  renderEditor,
  runAccessibilityAction,
} from '@dev/testing/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { CardSegment } from '@/presentation/components/card-segment';

// Every editor row renders one CardSegment, so its calls count row renders.
jest.mock('@/presentation/components/card-segment', () => ({
  CardSegment: jest.fn(jest.requireActual('@/presentation/components/card-segment').CardSegment),
}));

const LEEKS = buildIngredient(200, 'g', 'Leeks');
const ROUNDED_EGGS = buildIngredient(2.5, 'count', 'Eggs', { unrounded: { quantity: 2.25 } });

/** Returns a function that saves the recipe and resolves to its stored rows. */
async function editRows(rows) {
  const { storage } = await renderEditor(buildRecord({}, rows));
  return async () => {
    await pressButton('Save');
    return listStoredRecords(storage)[0].rows;
  };
}

describe('amounts', () => {
  test('editing a note keeps the exact quantity behind the rounded text', async () => {
    const saveRows = await editRows([buildIngredient(236.588, 'ml', 'Milk')]);
    await pressButton('237 ml Milk');

    await fillField('Note', 'warm');

    expect(await saveRows()).toMatchObject([{ quantity: 236.588, note: 'warm' }]);
  });

  test('an unchanged count keeps its unrounded value', async () => {
    const saveRows = await editRows([ROUNDED_EGGS]);
    await pressButton('2.5 Eggs');

    await fillField('Note', 'beaten');

    expect(await saveRows()).toMatchObject([{ note: 'beaten', unrounded: { quantity: 2.25 } }]);
  });

  test('editing a count clears its unrounded value', async () => {
    const saveRows = await editRows([ROUNDED_EGGS]);
    await pressButton('2.5 Eggs');

    await fillField('Quantity', '3');

    expect((await saveRows())[0]).not.toHaveProperty('unrounded');
  });

  test.each([
    ['1 1/2', { quantity: 1.5 }],
    ['2 to 3', { quantity: 2, quantityMax: 3 }],
    ['to taste', { quantity: null, quantityText: 'to taste' }],
  ])('the quantity "%s" is stored as %j', async (text, expectedAmount) => {
    const saveRows = await editRows([LEEKS]);
    await pressButton('200 g Leeks');

    await fillField('Quantity', text);

    expect(await saveRows()).toMatchObject([expectedAmount]);
  });

  test('a fraction key appends to the focused quantity', async () => {
    await editRows([LEEKS]);
    await pressButton('200 g Leeks');
    await fireEvent(screen.getByLabelText('Quantity'), 'focus');

    await pressButton('One half');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('200½');
  });

  test('Save expands the first row with an error', async () => {
    const saveRows = await editRows([LEEKS, buildStep('Simmer.')]);
    await pressButton('200 g Leeks');
    await fillField('Quantity', '1/0');
    await pressButton('Step 1, Simmer.');

    await saveRows();

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1/0');
    expect(screen.getByRole('alert')).toHaveTextContent("A fraction can't have 0 on the bottom.");
  });
});

describe('adding and deleting', () => {
  test('a heading and a step are stored in the order they were added', async () => {
    const saveRows = await editRows([LEEKS]);

    await pressButton('Add heading');
    await fillField('Heading', 'Method');
    await pressButton('Add step');
    await fillField('Step', 'Simmer.');

    expect(await saveRows()).toMatchObject([LEEKS, buildHeading('Method'), buildStep('Simmer.')]);
  });

  test('empty rows are dropped on save', async () => {
    const saveRows = await editRows([LEEKS, buildIngredient(null, 'count', '')]);

    await pressButton('Add step');

    expect(await saveRows()).toMatchObject([LEEKS]);
  });

  test('a recipe with 500 rows accepts no more', async () => {
    await editRows(generateIngredients(500));

    await pressButton('Add step');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 500 rows/);
  });

  test('a deleted row is not saved', async () => {
    const saveRows = await editRows([LEEKS, buildStep('Simmer.')]);
    await pressButton('Step 1, Simmer.');

    await pressButton('Delete step');

    expect(await saveRows()).toMatchObject([LEEKS]);
  });

  test('Undo restores a deleted row with its position and typed text', async () => {
    const saveRows = await editRows([LEEKS, buildStep('Simmer.')]);
    await pressButton('200 g Leeks');
    await fillField('Note', 'sliced');
    await pressButton('Delete ingredient');

    await pressButton('Undo');

    expect(await saveRows()).toMatchObject([{ name: 'Leeks', note: 'sliced' }, { text: 'Simmer.' }]);
  });

  test('deleting an invalid row does not pass its error to the next row', async () => {
    await editRows([LEEKS, ROUNDED_EGGS]);
    await pressButton('200 g Leeks');
    await fillField('Quantity', '1/0');

    await pressButton('Delete ingredient');
    await advanceTime(1000);

    expect(screen.queryByText(/0 on the bottom/)).toBeNull();
  });
});

describe('reordering', () => {
  test('Move down keeps the typed text with its row', async () => {
    const saveRows = await editRows([LEEKS, buildStep('Simmer.')]);
    await pressButton('200 g Leeks');
    await fillField('Note', 'sliced');
    await pressButton('Done');

    await runAccessibilityAction('200 g Leeks, sliced', 'moveDown');

    expect(await saveRows()).toMatchObject([{ text: 'Simmer.' }, { name: 'Leeks', note: 'sliced' }]);
  });

  test('Move up renumbers the steps', async () => {
    await editRows([buildStep('Serve.'), buildStep('Simmer.')]);

    await runAccessibilityAction('Step 2, Simmer.', 'moveUp');

    expect(screen.getByRole('button', { name: 'Step 1, Simmer.' })).toBeVisible();
  });

  test('the first row offers only Move down', async () => {
    await editRows([LEEKS, buildStep('Simmer.')]);

    expect(screen.getByRole('button', { name: '200 g Leeks' })).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});

test("No colour removes a row's colour", async () => {
  const saveRows = await editRows([buildStep('Simmer.', '#D9A406')]);
  await pressButton('Step 1, Simmer.');

  await pressButton('No colour');

  expect(await saveRows()).toMatchObject([{ colour: null }]);
});

describe('large recipes', () => {
  test('a keystroke in a 100-row recipe re-renders only its own row', async () => {
    const editedRow = { ...LEEKS, colour: '#D9A406' };
    await editRows([buildHeading('Base'), editedRow, ...generateIngredients(98)]);
    await pressButton('200 g Leeks');
    jest.mocked(CardSegment).mockClear();

    await fillField('Note', 's');

    const renderedColours = new Set(jest.mocked(CardSegment).mock.calls.map(([props]) => props.colour));
    expect(renderedColours).toEqual(new Set([editedRow.colour]));
  });

  test('opening a 150-row recipe mounts only its first rows', async () => {
    await editRows(generateIngredients(150));

    expect(screen.getAllByRole('button', { name: /^Reorder row/ }).length).toBeLessThan(20);
  });
});
