import { expect } from '@playwright/test';

import {
  clickButton,
  dragPointer,
  getButton,
  launchApp,
  openRecipe,
  selectOption,
  submitField,
  test,
} from '../support/test';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openRecipe(page, 'Blueberry Pancakes');
});

test('a scaled and converted recipe is intact after a restart', async ({ page }) => {
  await clickButton(page, 'Scale & Convert');
  await submitField(page, 'Target yield', '18');
  await selectOption(page, 'Metric');
  await clickButton(page, 'Apply to recipe');
  await clickButton(page, '710 ml Plain flour');
  await selectOption(page, '375 g, grams');
  await clickButton(page, 'Use 375 g in this recipe');
  await page.getByText('Changed to grams').waitFor();

  await page.reload();
  await clickButton(page, /18 pancakes, Metric$/);

  await expect(getButton(page, '375 g Plain flour')).toBeVisible();
  await expect(getButton(page, '532 ml Buttermilk')).toBeVisible();
});

test('rotating a tablet to landscape puts the method to the right of the ingredients', async ({ page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });

  const ingredients = (await page.getByTestId('ingredient-column').first().boundingBox())!;
  const method = (await page.getByTestId('method-column').first().boundingBox())!;
  expect(method.x).toBeGreaterThan(ingredients.x + ingredients.width);
});

test('a sheet closed by dragging opens again', async ({ page }) => {
  await clickButton(page, '2 cups Plain flour');
  await dragPointer(page.getByTestId('DraggableView'), { x: 0, y: 200 });
  await getButton(page, 'Close').waitFor({ state: 'detached' });

  await clickButton(page, '2 cups Plain flour');

  await expect(page.getByText('250 g')).toBeInViewport();
});

test('swiping left in cook mode shows the next step', async ({ page }) => {
  await clickButton(page, 'Cook');
  await clickButton(page, 'Start cooking');

  await dragPointer(page.getByRole('progressbar'), { x: -150, y: 0 });

  await expect(page.getByText('Step 2 of 6')).toBeVisible();
});
