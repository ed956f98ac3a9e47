import { buildRecord } from '@dev/recipe-builders';
import { pressButton, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function deleteRecipe(title) {
  await pressButton(`Delete ${title}`);
  await pressButton('Delete');
}

test('acceptance 1: a launch after deleting the examples shows the empty state with New recipe', async () => {
  const { restartApp } = await renderApp();
  await deleteRecipe('Blueberry Pancakes');
  await deleteRecipe('Roast Tomato Soup');

  await restartApp();

  expect(screen.getByText('No recipes yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New recipe' })).toBeVisible();
});

test('acceptance 12: a deleted recipe is absent after a restart', async () => {
  const { restartApp } = await renderApp({ recipes: [buildRecord({ title: 'Soup' }), buildRecord({ title: 'Stew' })] });
  await deleteRecipe('Soup');

  await restartApp();

  expect(screen.queryByText('Soup')).toBeNull();
  expect(screen.getByText('Stew')).toBeOnTheScreen();
});
