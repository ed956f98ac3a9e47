import { defineScreenshot } from '../support/define-screenshot';
import { LONGEST_RECIPE, VICTORIA_SPONGE } from '../support/sample-recipes';
import { clickButton, clickListButton, openRecipe, selectOption } from '../support/test';

const SEED = { recipes: [VICTORIA_SPONGE] };

const INGREDIENTS_BY_STATE = {
  'no-density': /Sponge flour/,
  count: /Eggs/,
  pinch: /Salt/,
  'text-only': /Icing sugar/,
  range: /Raspberry jam/,
};

for (const [state, name] of Object.entries(INGREDIENTS_BY_STATE)) {
  defineScreenshot(`convert-${state}`, SEED, async (page) => {
    await openRecipe(page, 'Victoria Sponge');
    await clickListButton(page, name);
  });
}

defineScreenshot('convert-density', SEED, async (page) => {
  await openRecipe(page, 'Victoria Sponge');
  await clickListButton(page, /Butter/);
  await selectOption(page, '227 g, grams');
});

defineScreenshot('convert-scaled', {}, async (page) => {
  await openRecipe(page, 'Blueberry Pancakes');
  await clickButton(page, 'Increase yield');
  await clickListButton(page, /Plain flour/);
});

defineScreenshot('convert-longest-text', { recipes: [LONGEST_RECIPE] }, async (page) => {
  await openRecipe(page, LONGEST_RECIPE.recipe.title);
  await clickListButton(page, /^99,999/);
});
