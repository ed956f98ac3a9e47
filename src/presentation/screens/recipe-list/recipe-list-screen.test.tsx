import { buildRecord } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import { failNextCall, fillField, pressButton, renderApp, runAccessibilityAction } from '@dev/testing/render-app';
import { createTestDependencies } from '@dev/testing/test-dependencies';
import { screen } from '@testing-library/react-native';

const SOUP = buildRecord({ title: 'Soup' });

test('a card reads as its title, tagline, yield and system', async () => {
  await renderApp();
  expect(
    screen.getByRole('button', { name: 'Blueberry Pancakes, Tall, fluffy and worth getting up for, 12 pancakes, US' }),
  ).toBeOnTheScreen();
});

test('search hides the recipes that do not match', async () => {
  await renderApp();
  await fillField('Search your recipes', 'SMOKY');
  expect(screen.getAllByText(/Roast Tomato Soup|Blueberry Pancakes/)).toEqual([screen.getByText('Roast Tomato Soup')]);
});

test('a search without a match shows the empty state', async () => {
  await renderApp();
  await fillField('Search your recipes', 'lasagne');
  expect(screen.getByText('No recipes match')).toBeOnTheScreen();
});

test('the free count excludes the examples', async () => {
  await renderApp();
  expect(screen.getByText('0 of 5')).toBeOnTheScreen();
});

test('a Plus user sees no count', async () => {
  await renderApp({ recipes: generateRecipes(3, 1), hasPlus: true });
  expect(screen.queryByText(/of 5/)).toBeNull();
});

test('the empty state restores the examples', async () => {
  await renderApp({ recipes: [] });
  await pressButton('Restore example recipes');
  expect(screen.getByText('Blueberry Pancakes')).toBeOnTheScreen();
});

test('the delete accessibility action asks for confirmation', async () => {
  await renderApp({ recipes: [SOUP] });
  await runAccessibilityAction(/^Soup,/, 'delete');
  expect(screen.getByText('Delete this recipe?')).toBeOnTheScreen();
});

test('declining the confirmation keeps the recipe', async () => {
  await renderApp({ recipes: [SOUP] });
  await pressButton('Delete Soup');
  await pressButton('Keep it');
  expect(screen.getByText('Soup')).toBeOnTheScreen();
});

test('a failed delete shows an error', async () => {
  const { storage } = await renderApp({ recipes: [SOUP] });
  failNextCall(storage, 'removeItem');
  await pressButton('Delete Soup');
  await pressButton('Delete');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be deleted/);
});

test('unreadable records are counted in a notice', async () => {
  await renderApp({ recipes: [SOUP], entries: { 'recipe:first': '{', 'recipe:second': '[]' } });
  expect(screen.getByRole('alert')).toHaveTextContent(/2 recipes couldn't be opened/);
});

test('failed seeding shows an error', async () => {
  const dependencies = createTestDependencies();
  failNextCall(dependencies.photoStorage, 'savePhoto');
  await renderApp({ dependencies });
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't finish adding the example recipes/);
});

test('Retry loads the recipes after a failed read', async () => {
  const dependencies = createTestDependencies({ recipes: [SOUP] });
  const getItems = jest.spyOn(dependencies.storage, 'getItems').mockRejectedValue(new Error('Injected read failure'));
  await renderApp({ dependencies });
  getItems.mockRestore();
  await pressButton('Retry');
  expect(screen.getByText('Soup')).toBeOnTheScreen();
});
