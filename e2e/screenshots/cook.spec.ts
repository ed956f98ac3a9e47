import { buildRecord } from '@dev/recipe-builders';
import { generateIngredients } from '@dev/sample-library';
import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { LONGEST_RECIPE } from '../support/sample-recipes';
import { clickButton, openRecipe } from '../support/test';

async function openCookMode(page: Page, title = 'Roast Tomato Soup') {
  await openRecipe(page, title);
  await clickButton(page, 'Cook');
  await page.getByText('the screen stays on').waitFor();
}

async function advanceUntil(page: Page, text: string) {
  while (!(await page.getByText(text).isVisible())) await clickButton(page, /Start cooking|Next step|Finish/);
}

defineScreenshot('cook-checklist', {}, async (page) => {
  await openCookMode(page);
  await page.getByRole('checkbox', { name: /Tomatoes/ }).click();
});

for (const [state, text] of Object.entries({
  'first-step': 'Step 1 of 5',
  'last-step': 'Step 5 of 5',
  finished: 'All done',
})) {
  defineScreenshot(`cook-${state}`, {}, async (page) => {
    await openCookMode(page);
    await advanceUntil(page, text);
  });
}

defineScreenshot(
  'cook-no-steps',
  { recipes: [buildRecord({ title: 'Batter', unitSystem: 'us' }, generateIngredients(5))] },
  (page) => openCookMode(page, 'Batter'),
);

defineScreenshot('cook-longest-text', { recipes: [LONGEST_RECIPE] }, async (page) => {
  await openCookMode(page, LONGEST_RECIPE.recipe.title);
  await advanceUntil(page, 'Step 1 of 1');
});
