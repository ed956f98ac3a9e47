import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { LONGEST_RECIPE, VICTORIA_SPONGE } from '../support/sample-recipes';
import { clickButton } from '../support/test';

const QUERIES_BY_STATE = {
  'empty-query': '',
  results: 'carr',
  'no-match': "Nan's chutney mix",
  'whole-line': '1 1/2 cups brown sugar',
  'longest-text': LONGEST_RECIPE.recipe.title,
};

async function searchFoods(page: Page, query: string) {
  await clickButton(page, 'New recipe');
  await clickButton(page, 'Add ingredient');
  await page.getByRole('searchbox', { name: 'Search foods' }).fill(query);
}

for (const [state, query] of Object.entries(QUERIES_BY_STATE)) {
  defineScreenshot(`picker-${state}`, { recipes: [VICTORIA_SPONGE] }, (page) => searchFoods(page, query));
}

defineScreenshot('picker-next-ingredient', {}, async (page) => {
  await searchFoods(page, '200 g flour');
  await page.keyboard.press('Enter');
});
