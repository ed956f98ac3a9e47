import { fillField, openRecipe, pressButton, pressByRole, renderApp } from '@dev/testing/render-app';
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
  await pressByRole('radio', 'medium');

  await pressButton('Save');
  await pressButton('Back');
  await openRecipe('Soup');

  expect(screen.getByRole('button', { name: '2 medium Carrot' })).toBeVisible();
});
