import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { COLOURED_RECIPE, LONGEST_RECIPE, VICTORIA_SPONGE } from '../support/sample-recipes';
import { clickButton, clickListButton, getButton, getField, openRecipe, selectOption } from '../support/test';

const SPONGE_LIBRARY = { recipes: [VICTORIA_SPONGE] };

async function editRecipe(page: Page, title: string) {
  await openRecipe(page, title);
  await clickButton(page, 'Edit');
}

function fillField(page: Page, name: string, text: string) {
  return getField(page, name).fill(text);
}

defineScreenshot('editor-new', {}, (page) => clickButton(page, 'New recipe'));

defineScreenshot('editor-existing', {}, (page) => editRecipe(page, 'Blueberry Pancakes'));

defineScreenshot('editor-ingredient-row', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await clickButton(page, '8 oz Butter, softened');
  await selectOption(page, 'Row colour, Honey');
  await page.getByRole('textbox', { name: 'Quantity' }).click();
});

defineScreenshot('editor-step-row', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await clickListButton(page, /^Step 1,/);
});

defineScreenshot('editor-heading-row', { recipes: [COLOURED_RECIPE] }, async (page) => {
  await editRecipe(page, 'Rainbow Salad');
  await clickButton(page, /^Heading,/);
});

defineScreenshot('editor-recipe-colour', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await selectOption(page, 'Metric');
  await clickButton(page, 'Recipe colour, None');
  await selectOption(page, 'Recipe colour, Rhubarb');
});

defineScreenshot('editor-field-errors', {}, async (page) => {
  await clickButton(page, 'New recipe');
  await fillField(page, 'Servings or yield', '0');
  await clickButton(page, 'Save');
});

defineScreenshot('editor-row-errors', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await clickButton(page, '8 oz Caster sugar');
  await fillField(page, 'Quantity', '1,000');
  await clickButton(page, '3 large Eggs');
  await fillField(page, 'Quantity', '1/0');
  await clickButton(page, 'Save');
});

defineScreenshot('editor-dragging', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await getButton(page, 'Reorder row 5').evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
  const box = (await getButton(page, 'Reorder row 5').boundingBox())!;
  await getButton(page, 'Reorder row 5').hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  await page.mouse.move(box.x + 22, box.y - 65, { steps: 10 });
});

defineScreenshot('editor-row-deleted', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await clickButton(page, '3 large Eggs');
  await clickButton(page, 'Delete ingredient');
});

defineScreenshot('editor-unit-picker', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await clickButton(page, '8 oz Caster sugar');
  await clickButton(page, 'Unit, oz');
});

defineScreenshot('editor-photo-source', {}, async (page) => {
  await editRecipe(page, 'Blueberry Pancakes');
  await clickButton(page, 'Change photo');
});

for (const [state, fault] of Object.entries({ processing: 'pending', denied: 'denied' })) {
  defineScreenshot(`editor-photo-${state}`, { scenario: `photo=${fault}` }, async (page) => {
    await clickButton(page, 'New recipe');
    await clickButton(page, 'Add photo');
    await clickButton(page, 'Take a photo');
  });
}

defineScreenshot('editor-discard', SPONGE_LIBRARY, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await fillField(page, 'Title', 'Birthday Cake');
  await clickButton(page, 'Cancel');
});

defineScreenshot('editor-failed-save', { ...SPONGE_LIBRARY, scenario: 'storage=failing-writes' }, async (page) => {
  await editRecipe(page, 'Victoria Sponge');
  await fillField(page, 'Title', 'Birthday Cake');
  await clickButton(page, 'Save');
});

defineScreenshot('editor-draft-offer', {}, async (page) => {
  await clickButton(page, 'New recipe');
  await fillField(page, 'Title', 'Banana Bread');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('draft:')));
  await page.reload();
  await getButton(page, 'Continue editing').waitFor();
});

defineScreenshot('editor-longest-text', { recipes: [LONGEST_RECIPE] }, (page) =>
  editRecipe(page, LONGEST_RECIPE.recipe.title),
);

defineScreenshot('editor-longest-row', { recipes: [LONGEST_RECIPE] }, async (page) => {
  await editRecipe(page, LONGEST_RECIPE.recipe.title);
  await clickButton(page, /^99,999/);
});
