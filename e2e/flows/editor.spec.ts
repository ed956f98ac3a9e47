import { generateRecipes } from '@dev/sample-library';
import { expect, type Page } from '@playwright/test';

import { VICTORIA_SPONGE } from '../support/sample-recipes';
import {
  chooseFile,
  clickButton,
  dragPointer,
  getButton,
  getField,
  launchApp,
  openRecipe,
  selectOption,
  test,
} from '../support/test';

/** A JPEG APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise. */
const ROTATION_SEGMENT = Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');

async function editRecipe(page: Page, record: typeof VICTORIA_SPONGE) {
  await launchApp(page, { recipes: [record] });
  await openRecipe(page, record.recipe.title);
  await clickButton(page, 'Edit');
}

async function startRecipe(page: Page) {
  await launchApp(page, { recipes: [] });
  await clickButton(page, 'New recipe');
}

async function dragRow(page: Page, fromRowNumber: number, toRowNumber: number) {
  const target = (await getButton(page, `Reorder row ${toRowNumber}`).boundingBox())!;
  await getButton(page, `Reorder row ${fromRowNumber}`).hover();
  await page.mouse.down();
  await expect(getButton(page, `Reorder row ${toRowNumber}`)).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
}

async function createJpeg(page: Page, width: number, height: number) {
  const dataUri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      canvas.getContext('2d')!.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1]!, 'base64');
}

/** Saves a recipe with the photo, restarts, and returns the dimensions of the image on its card. */
async function savePhotoAndRestart(page: Page, buffer: Buffer) {
  await getField(page, 'Title').fill('Toast');
  await clickButton(page, 'Add photo');
  await chooseFile(page, 'Choose from library', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await clickButton(page, 'Save');
  await getButton(page, 'Edit').waitFor();
  await page.reload();
  return page.locator('img[src^="data:image/jpeg"]').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  });
}

test('a dragged row keeps its new position and its typed text after saving', async ({ page }) => {
  await editRecipe(page, VICTORIA_SPONGE);
  await clickButton(page, '8 oz Butter, softened');
  await getField(page, 'Note').fill('very soft');
  await clickButton(page, 'Done');

  await dragRow(page, 2, 4);
  await expect(getButton(page, /^(8 oz|3 large)/).first()).toContainText('Caster sugar');
  await clickButton(page, 'Save');
  await getButton(page, 'Edit').waitFor();

  await expect(getButton(page, /^(8 oz|3 large)/)).toHaveText([/Caster sugar/, /Eggs/, /Butter.*very soft/, /flour/]);
});

test('a tap on a drag handle after a pan leaves the rows usable', async ({ page }) => {
  await editRecipe(page, VICTORIA_SPONGE);
  await dragPointer(page.getByText('Makes', { exact: true }), { x: 0, y: 100 });

  await getButton(page, 'Reorder row 2').click({ delay: 100 });
  await clickButton(page, '8 oz Caster sugar');

  await expect(getField(page, 'Quantity')).toHaveValue('8');
});

test('a large photo is stored at 1600 px on its long edge and survives a restart', async ({ page }) => {
  await startRecipe(page);

  expect(await savePhotoAndRestart(page, await createJpeg(page, 2400, 1800))).toEqual([1600, 1200]);
});

test('a small photo is not upscaled', async ({ page }) => {
  await startRecipe(page);

  expect(await savePhotoAndRestart(page, await createJpeg(page, 640, 480))).toEqual([640, 480]);
});

test('a photo with an EXIF rotation is stored upright', async ({ page }) => {
  await startRecipe(page);
  const jpeg = await createJpeg(page, 2400, 1800);
  const rotatedJpeg = Buffer.concat([jpeg.subarray(0, 2), ROTATION_SEGMENT, jpeg.subarray(2)]);

  expect(await savePhotoAndRestart(page, rotatedJpeg)).toEqual([1200, 1600]);
});

test('an unsaved recipe is offered back after a restart', async ({ page }) => {
  await startRecipe(page);
  await getField(page, 'Title').fill('Flapjacks');
  await clickButton(page, 'Add step');
  await getField(page, 'Step').fill('Melt the butter.');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Melt the butter.'));

  await page.reload();
  await clickButton(page, 'Continue editing');

  await expect(getField(page, 'Title')).toHaveValue('Flapjacks');
  await expect(getButton(page, 'Step 1, Melt the butter.')).toBeVisible();
});

test('a recipe on the clipboard becomes a saved recipe', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await startRecipe(page);
  await page.evaluate(() =>
    navigator.clipboard.writeText('Porridge\nServes 2\n\n100g oats\n500 ml milk\n\nSimmer gently.'),
  );

  await clickButton(page, 'Paste a recipe');
  await clickButton(page, 'Paste');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Porridge' })).toBeVisible();
  await expect(getButton(page, '100 g oats')).toBeVisible();
});

test('focus moves through name, quantity and unit, and on to the next ingredient', async ({ page }) => {
  await startRecipe(page);
  await clickButton(page, 'Add ingredient');

  await page.keyboard.type('flour\n');
  await expect(getField(page, 'Quantity')).toBeFocused();
  await page.keyboard.type('200\n');
  await selectOption(page, 'grams');

  await expect(page.getByRole('searchbox', { name: 'Search foods' })).toBeFocused();
  await expect(page.getByText('Added 200 g Plain flour')).toBeVisible();
});

test('a fraction key extends the quantity and leaves it focused', async ({ page }) => {
  await editRecipe(page, VICTORIA_SPONGE);
  await clickButton(page, '8 oz Caster sugar');
  await getField(page, 'Quantity').click();

  await clickButton(page, 'One half');

  await expect(getField(page, 'Quantity')).toHaveValue('8½');
  await expect(getField(page, 'Quantity')).toBeFocused();
});

test('the focused field stays visible when the list shrinks as it does for a keyboard', async ({ page }) => {
  await editRecipe(page, VICTORIA_SPONGE);
  await clickButton(page, '3 large Eggs');
  await getField(page, 'Note').click();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getField(page, 'Note')).toBeInViewport({ ratio: 1 });
});

test('a step added to a 150-row recipe is scrolled to and focused', async ({ page }) => {
  await editRecipe(page, generateRecipes(1, 150)[0]!);

  await clickButton(page, 'Add step');

  await expect(getField(page, 'Step')).toBeFocused();
  await expect(getField(page, 'Step')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls to an invalid row that is far off screen', async ({ page }) => {
  await editRecipe(page, generateRecipes(1, 150)[0]!);
  await getButton(page, '3 large Eggs').first().click();
  await getField(page, 'Quantity').fill('1/0');
  await clickButton(page, 'Add step');
  await expect(getField(page, 'Step')).toBeInViewport();

  await clickButton(page, 'Save');

  await expect(getField(page, 'Quantity')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls back to a missing title', async ({ page }) => {
  await editRecipe(page, VICTORIA_SPONGE);
  await getField(page, 'Title').fill('');
  await clickButton(page, /^Step 3,/);

  await clickButton(page, 'Save');

  await expect(page.getByText('Give your recipe a title.')).toBeInViewport();
});
