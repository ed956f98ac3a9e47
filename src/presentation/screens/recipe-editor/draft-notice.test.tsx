import { buildRecord, buildStep } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import {
  failNextCall,
  fillField,
  listStoredRecords,
  openRecipe,
  pressButton,
  renderEditor,
  renderNewRecipe,
} from '@dev/testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

const SOUP = buildRecord({ title: 'Soup' }, [buildStep('Simmer.')]);

async function restartWithSoupDraft() {
  const app = await renderEditor(SOUP);
  await fillField('Title', 'Leek Soup');
  await app.restartApp();
  return app;
}

async function restartWithNewDraft(recipes = [SOUP]) {
  const app = await renderNewRecipe({ recipes });
  await fillField('Title', 'Toast');
  await app.restartApp();
  return app;
}

async function saveNewRecipe(title) {
  await pressButton('New recipe');
  await fillField('Title', title);
  await pressButton('Save');
  await pressButton('Back');
}

function queryDraftOffer() {
  return screen.queryByRole('button', { name: 'Continue editing' });
}

function listStoredTitles(storage) {
  return listStoredRecords(storage).map(({ recipe }) => recipe.title);
}

test('a restored draft saves over its recipe', async () => {
  const { storage } = await restartWithSoupDraft();

  await pressButton('Continue editing');
  await pressButton('Save');

  expect(listStoredTitles(storage)).toEqual(['Leek Soup']);
  expect(screen.getByRole('heading', { name: 'Leek Soup' })).toBeVisible();
});

test('invalid input is restored as typed', async () => {
  const { restartApp } = await renderEditor(SOUP);
  await fillField('Servings or yield', '1/0');

  await restartApp();
  await pressButton('Continue editing');

  expect(screen.getByLabelText('Servings or yield')).toHaveDisplayValue('1/0');
});

test('deleting a row is kept in the draft', async () => {
  const { restartApp } = await renderEditor(SOUP);
  await pressButton('Step 1, Simmer.');
  await pressButton('Delete step');

  await restartApp();
  await pressButton('Continue editing');

  expect(screen.getByText('What goes in first?')).toBeVisible();
});

test('leaving the foreground stores the draft without waiting for a pause in typing', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  addEventListener.mockClear();
  const { restartApp } = await renderEditor(SOUP);
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Leek Soup');

  await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  await restartApp();

  expect(screen.getByText('You have unsaved changes to “Leek Soup”.')).toBeVisible();
});

test('an unchanged editor leaves no draft', async () => {
  const { restartApp } = await renderEditor(SOUP);
  await fillField('Title', 'Leek Soup');
  await fillField('Title', 'Soup');

  await restartApp();

  expect(queryDraftOffer()).toBeNull();
});

test.each([
  ['saving', ['Continue editing', 'Save']],
  ['discarding in the editor', ['Continue editing', 'Cancel', 'Discard']],
  ['discarding from the list', ['Discard draft', 'Discard']],
])('%s deletes the draft', async (_, buttonNames) => {
  const { restartApp } = await restartWithSoupDraft();

  for (const name of buttonNames) await pressButton(name);
  await restartApp();

  expect(queryDraftOffer()).toBeNull();
});

test('writing another new recipe leaves the draft on offer', async () => {
  const { restartApp } = await restartWithNewDraft();

  await saveNewRecipe('Porridge');
  await restartApp();

  expect(screen.getByText("You hadn't saved “Toast” yet.")).toBeVisible();
});

test('the offer warns when the recipe has been saved since the draft', async () => {
  await restartWithSoupDraft();

  await openRecipe('Soup');
  await pressButton('Edit');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText(/will replace a newer version/)).toBeVisible();
});

test('a draft of a deleted recipe saves as a new recipe', async () => {
  const { storage } = await restartWithSoupDraft();
  await pressButton('Delete Soup');
  await pressButton('Delete');

  await pressButton('Continue editing');
  await pressButton('Save');

  expect(listStoredTitles(storage)).toEqual(['Leek Soup']);
});

test('saving at the free limit continues after the upgrade', async () => {
  await restartWithNewDraft(generateRecipes(4, 0));
  await saveNewRecipe('Porridge');
  await pressButton('Continue editing');

  await pressButton('Save');
  await pressButton('Buy Plus');
  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Toast' })).toBeVisible();
});

test('a failed draft write is shown in the editor', async () => {
  const { storage } = await renderEditor(SOUP);
  failNextCall(storage, 'setItem');

  await fillField('Title', 'Leek Soup');

  expect(screen.getByText(/can't keep a draft/)).toBeVisible();
});
