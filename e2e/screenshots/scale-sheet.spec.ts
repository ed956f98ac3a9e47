import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { FIVE_RECIPES, LONGEST_RECIPE } from '../support/sample-recipes';
import { clickButton, getButton, openRecipe, selectOption, submitField } from '../support/test';

const KEYBOARD_HEIGHT = 260;
const SEED = { recipes: FIVE_RECIPES };

async function openScaleSheet(page: Page, title = 'Victoria Sponge') {
  await openRecipe(page, title);
  await clickButton(page, 'Scale & Convert');
}

defineScreenshot('scale-unchanged', SEED, openScaleSheet);
defineScreenshot('scale-longest-text', { recipes: [LONGEST_RECIPE] }, (page) =>
  openScaleSheet(page, LONGEST_RECIPE.recipe.title),
);

defineScreenshot('scale-metric-by-weight', {}, async (page) => {
  await openScaleSheet(page, 'Blueberry Pancakes');
  await submitField(page, 'Target yield', '18');
  await selectOption(page, 'Metric');
  await page.getByRole('switch').click();
});

defineScreenshot('scale-invalid-factor', SEED, async (page) => {
  await openScaleSheet(page);
  await selectOption(page, 'Factor');
  await submitField(page, 'Scale factor', '25');
});

defineScreenshot('scale-out-of-bounds', SEED, async (page) => {
  await openScaleSheet(page);
  await submitField(page, 'Target yield', '1200');
});

defineScreenshot('scale-available-amount', SEED, async (page) => {
  await openScaleSheet(page);
  await selectOption(page, 'I have…');
  await selectOption(page, 'g');
  await submitField(page, 'Amount you have', '170');
});

defineScreenshot('scale-pan-size', SEED, async (page) => {
  await openScaleSheet(page);
  await selectOption(page, 'Tin');
  await page.getByRole('radio', { name: 'Rectangle' }).last().click();
});

defineScreenshot('scale-unscaled-mentions', SEED, async (page) => {
  await openScaleSheet(page);
  await clickButton(page, 'Decrease target yield');
  await page.mouse.wheel(0, 3000);
});

defineScreenshot('scale-keyboard-open', SEED, async (page) => {
  await openScaleSheet(page);
  await page.getByRole('textbox', { name: 'Target yield' }).click();
  // A browser shows no keyboard, so the viewport shrinks to the area above one.
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
});

defineScreenshot('scale-copy-at-limit', SEED, async (page) => {
  await openScaleSheet(page);
  await clickButton(page, 'Save as copy');
  await getButton(page, 'Save as copy').waitFor({ state: 'detached' });
});

defineScreenshot('scale-failed-save', { ...SEED, scenario: 'storage=failing-writes' }, async (page) => {
  await openScaleSheet(page);
  await selectOption(page, 'US');
  await clickButton(page, 'Apply to recipe');
});

defineScreenshot('view-undo-toast', {}, async (page) => {
  await openScaleSheet(page, 'Roast Tomato Soup');
  await selectOption(page, 'US');
  await clickButton(page, 'Apply to recipe');
  await getButton(page, 'Undo').waitFor();
});
