import { buildRecord } from '@dev/recipe-builders';
import { generateIngredients, generateRecipes } from '@dev/sample-library';

import { defineScreenshot } from '../support/define-screenshot';
import { COLOURED_RECIPE, LONGEST_RECIPE, VICTORIA_SPONGE } from '../support/sample-recipes';
import { clickButton, openRecipe } from '../support/test';

const RECORDS_BY_STATE = {
  'no-photo': VICTORIA_SPONGE,
  'no-rows': buildRecord({ title: 'Shakshuka' }),
  'no-steps': buildRecord({ title: 'Batter', unitSystem: 'us' }, generateIngredients(5)),
  'coloured-rows': COLOURED_RECIPE,
  'longest-text': LONGEST_RECIPE,
};

for (const [state, record] of Object.entries(RECORDS_BY_STATE)) {
  defineScreenshot(`view-${state}`, { recipes: [record] }, (page) => openRecipe(page, record.recipe.title));
}

defineScreenshot('view-example', {}, (page) => openRecipe(page, 'Roast Tomato Soup'));

defineScreenshot('view-scaled', {}, async (page) => {
  await openRecipe(page, 'Blueberry Pancakes');
  for (let count = 0; count < 6; count += 1) await clickButton(page, 'Increase yield');
});

defineScreenshot('view-60-rows-scrolled', { recipes: generateRecipes(1, 60) }, async (page) => {
  await openRecipe(page, 'Lemon Loaf 1');
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 760);
});
