import { expect } from '@playwright/test';

import { clickButton, getButton, launchApp, swipeCard, test } from '../support/test';

test('a recipe deleted by swiping is absent after a restart', async ({ page }) => {
  await launchApp(page);
  await swipeCard(page, 'Blueberry Pancakes');
  await clickButton(page, 'Delete Blueberry Pancakes');
  await clickButton(page, 'Delete');
  await page.getByText('Recipe deleted').waitFor();

  await page.reload();

  await expect(page.getByText(/Roast Tomato Soup|Blueberry Pancakes/)).toHaveText(['Roast Tomato Soup']);
});

test('a library of 2,000 recipes mounts only the cards near the viewport', async ({ page }) => {
  await launchApp(page, { scenario: 'recipeCount=2000&rowCount=1' });
  const cards = getButton(page, /A weeknight favourite/);
  await cards.first().waitFor();

  expect(await cards.count()).toBeLessThan(20);
});

test('a landscape tablet shows three cards a row', async ({ page }) => {
  await page.setViewportSize({ width: 1194, height: 834 });
  await launchApp(page, { scenario: 'recipeCount=6' });
  const cards = getButton(page, /A weeknight favourite/);

  await expect
    .poll(() => cards.evaluateAll((elements) => new Set(elements.map((card) => card.getBoundingClientRect().x)).size))
    .toBe(3);
});
