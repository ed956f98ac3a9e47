import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { FIVE_RECIPES } from '../support/sample-recipes';
import { chooseFile, clickButton, getButton, launchApp, openRecipe, test } from '../support/test';

const VERSION_1_FILE_PATH = 'src/domain/sharing/fixtures/version-1.pottle';

/** In the browser, dropping a file on the page stands in for opening it from another app. */
function dropFile(page: Page, filePath: string) {
  return page.evaluate(
    (text) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([text], 'Recipe.pottle'));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    readFileSync(filePath, 'utf8'),
  );
}

/** Reads a stored recipe and its photo, without the fields that each device assigns. */
function readStoredContent(page: Page, title: string) {
  return page.evaluate((expectedTitle) => {
    const { recipe, rows } = Object.entries(localStorage)
      .filter(([key]) => key.startsWith('recipe:'))
      .map(([, json]) => JSON.parse(json))
      .find((record) => record.recipe.title === expectedTitle);
    const { id, photoUri, isExample, createdAt, updatedAt, ...details } = recipe;
    return { details, rows: rows.map(({ id, recipeId, ...row }) => row), photoBase64: localStorage.getItem(photoUri) };
  }, title);
}

test('a recipe sent from one browser context imports into another unchanged', async ({ browser, page }) => {
  const senderContext = await browser.newContext();
  const senderPage = await senderContext.newPage();
  await launchApp(senderPage, { hasPlus: true });
  await openRecipe(senderPage, 'Roast Tomato Soup');
  await clickButton(senderPage, 'Share/Export');
  const [download] = await Promise.all([senderPage.waitForEvent('download'), clickButton(senderPage, 'Send recipe')]);
  expect(download.suggestedFilename()).toBe('Roast Tomato Soup.pottle');

  await launchApp(page, { recipes: [] });
  await chooseFile(page, 'Import a recipe', await download.path());
  await clickButton(page, 'Import');

  await expect(getButton(page, '900 g Tomatoes, halved')).toBeVisible();
  expect(await readStoredContent(page, 'Roast Tomato Soup')).toEqual(
    await readStoredContent(senderPage, 'Roast Tomato Soup'),
  );
  await senderContext.close();
});

test('an import at the free limit continues after a purchase', async ({ page }) => {
  await launchApp(page, { recipes: FIVE_RECIPES });
  await chooseFile(page, 'Import a recipe', VERSION_1_FILE_PATH);

  for (const buttonName of ['Import', 'Buy Plus', 'Continue']) await clickButton(page, buttonName);

  await expect(getButton(page, 'Caster sugar, to serve')).toBeVisible();
});

test('sending continues after a purchase', async ({ page }) => {
  await launchApp(page);
  await openRecipe(page, 'Blueberry Pancakes');
  for (const buttonName of ['Share/Export, Plus', 'Send recipe', 'Buy Plus']) await clickButton(page, buttonName);

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Continue')]);

  expect(download.suggestedFilename()).toBe('Blueberry Pancakes.pottle');
});

test('importing an opened file keeps the changes in an open editor', async ({ page }) => {
  await launchApp(page);
  await clickButton(page, 'New recipe');
  const titleField = page.getByRole('textbox', { name: 'Title', exact: true });
  await titleField.fill('Half-written stew');

  await dropFile(page, VERSION_1_FILE_PATH);
  await clickButton(page, 'Import');

  await expect(titleField).toHaveValue('Half-written stew');
});
