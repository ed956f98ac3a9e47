import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { fillField, pressButton, renderRecipe, selectOption, TABLET_WINDOW } from '@dev/testing/render-app';
import { screen, within } from '@testing-library/react-native';

async function convertRecipe(systemLabel) {
  await pressButton('Scale & Convert');
  await selectOption(systemLabel);
  await pressButton('Apply to recipe');
}

test('acceptance 3: 200 g flour and 3 eggs scaled from 4 to 6 servings are 300 g and 4.5', async () => {
  await renderRecipe(
    buildRecord({ servings: 4 }, [buildIngredient(200, 'g', 'flour'), buildIngredient(3, 'count', 'eggs')]),
  );

  await pressButton('Scale & Convert');
  await fillField('Target yield', '6');
  await pressButton('Apply to recipe');

  expect(screen.getByRole('button', { name: '300 g flour' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '4.5 eggs' })).toBeOnTheScreen();
});

test('acceptance 4: 1 US cup converted to metric is 237 ml', async () => {
  await renderRecipe(buildRecord({ unitSystem: 'us' }, [buildIngredient(1, 'us_cup', 'milk')]));

  await convertRecipe('Metric');

  expect(screen.getByText('237 ml')).toBeOnTheScreen();
});

test('acceptance 5: a pinch converted to US and back is "1 pinch" each time', async () => {
  await renderRecipe(buildRecord({ unitSystem: 'uk' }, [buildIngredient(1, 'pinch', 'salt')]));

  for (const systemLabel of ['US', 'UK']) {
    await convertRecipe(systemLabel);
    expect(screen.getByText(`${systemLabel} measures`)).toBeOnTheScreen();
    expect(screen.getByText('1 pinch')).toBeOnTheScreen();
  }
});

test('acceptance 6: 8 oz converts to 227 g, and to a volume only for a food with a density', async () => {
  await renderRecipe(
    buildRecord({}, [
      buildIngredient(8, 'oz', 'butter', { foodId: 'butter' }),
      buildIngredient(8, 'oz', 'chicken', { foodId: 'chicken-breast' }),
    ]),
  );

  await pressButton('8 oz butter');
  expect(screen.getByText('227 g')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1 cup, US' })).toBeOnTheScreen();

  await pressButton('Close');
  await pressButton('8 oz chicken');
  expect(screen.queryByRole('radio', { name: /cup/ })).toBeNull();
  expect(screen.getByRole('radio', { name: /^No density for this food/ })).toBeDisabled();
});

test('acceptance 10: a landscape tablet shows ingredients and method in two columns', async () => {
  const rows = [
    buildHeading('Dough'),
    buildIngredient(500, 'g', 'Flour'),
    ...['Mix.', 'Knead.', 'Bake.'].map((text) => buildStep(text)),
  ];

  await renderRecipe(buildRecord({}, rows), { window: TABLET_WINDOW });

  expect(screen.getByTestId('band-columns')).toHaveStyle({ flexDirection: 'row' });
  expect(within(screen.getByTestId('ingredient-column')).getByText('Flour')).toBeOnTheScreen();
  expect(screen.getByTestId('method-column')).toHaveTextContent('1Mix.2Knead.3Bake.');
});
