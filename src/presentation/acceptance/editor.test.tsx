import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { fillField, openRecipe, pressButton, renderApp, renderRecipe, selectOption } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

test('acceptance 2: a recipe created with the picker shows "2 medium Carrot"', async () => {
  await renderApp({ recipes: [] });
  await pressButton('New recipe');
  await fillField('Title', 'Soup');
  await pressButton('Add ingredient');
  await fillField('Search foods', 'carr');
  await pressButton('Carrot, Vegetables');
  await fillField('Quantity', '2');
  await pressButton('Unit');
  await selectOption('medium');

  await pressButton('Save');
  await pressButton('Back');
  await openRecipe('Soup');

  expect(screen.getByRole('button', { name: '2 medium Carrot' })).toBeVisible();
});

test('acceptance 11: a row colour persists in the dark theme, with light text on its dark tint', async () => {
  await renderRecipe(buildRecord({ title: 'Toast' }, [buildIngredient(20, 'g', 'Butter')]));
  await pressButton('Edit');
  await pressButton('20 g Butter');
  await selectOption('Row colour, Honey');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Settings');
  await selectOption('Dark');
  await pressButton('Back');
  await openRecipe('Toast');

  expect(screen.getByTestId('row-surface')).toHaveStyle({ backgroundColor: '#3D3517' });
  expect(screen.getByText('Butter')).toHaveStyle({ color: '#F1F5FB' });
});
