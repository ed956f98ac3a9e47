import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { clickButton, getButton } from '../support/test';

const RECIPE_TEXT = `Chocolate Chip Cookies
Makes 24 cookies

Ingredients
2 1/4 cups all-purpose flour
1 tsp baking soda
1 cup butter, softened
2 large eggs
2 cups chocolate chips

Directions
1. Heat the oven to 375°F.
2. Beat everything together and drop spoonfuls onto a tray.
3. Bake for 10 minutes.`;

const UNCLEAR_TEXT = RECIPE_TEXT.replace('1 tsp baking soda', '1/0 tsp baking soda');

const TEXTS_BY_STATE = {
  empty: '',
  parsed: RECIPE_TEXT,
  'lines-to-check': UNCLEAR_TEXT,
  'too-long': RECIPE_TEXT + ' Leave them to cool on the tray, then move them to a rack.'.repeat(900),
};

async function enterRecipeText(page: Page, text: string) {
  await clickButton(page, 'New recipe');
  await clickButton(page, 'Paste a recipe');
  await page.getByRole('textbox', { name: 'Recipe text' }).fill(text);
}

for (const [state, text] of Object.entries(TEXTS_BY_STATE)) {
  defineScreenshot(`paste-${state}`, {}, (page) => enterRecipeText(page, text));
}

defineScreenshot('paste-review', {}, async (page) => {
  await enterRecipeText(page, UNCLEAR_TEXT);
  await clickButton(page, 'Continue');
  await getButton(page, /Check this line$/).scrollIntoViewIfNeeded();
});
