import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { expect, type Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { MAX_ROW_TEXT_LENGTH } from '@/domain/recipes/limits';
import type { RowContent } from '@/domain/recipes/row';

import { clickButton, launchApp, type LaunchOptions, openRecipe, test } from '../support/test';

/** About the printable width of A4, in CSS pixels. */
const PRINT_VIEWPORT = { width: 680, height: 1000 };

/** Exports through the app, and opens the HTML that it prints in a page of its own. */
async function openPrintedDocument(page: Page, options: LaunchOptions = {}) {
  await launchApp(page, { hasPlus: true, ...options });
  await openRecipe(page, options.recipes?.[0].recipe.title ?? 'Roast Tomato Soup');
  await clickButton(page, 'Share/Export');
  await clickButton(page, 'PDF');
  const html = await page
    .locator('#print-frame')
    .evaluate(async (frame: HTMLIFrameElement) => (await fetch(frame.src)).text());

  const printPage = await page.context().newPage();
  const requestedUrls: string[] = [];
  printPage.on('request', (request) => requestedUrls.push(request.url()));
  await printPage.setViewportSize(PRINT_VIEWPORT);
  await printPage.setContent(html);
  return { printPage, requestedUrls };
}

async function exportPdf(page: Page, options?: LaunchOptions) {
  const { printPage } = await openPrintedDocument(page, options);
  return getDocumentProxy(new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })));
}

async function exportPageTexts(page: Page, rows: RowContent[]) {
  const { text } = await extractText(await exportPdf(page, { recipes: [buildRecord({}, rows)] }));
  return text;
}

/** Builds a step of `length` characters that starts with "First" and ends with "Last". */
function buildMarkedStep(length: number) {
  return buildStep(`${'First '.padEnd(length - 5, 'stir the sauce well ')} Last`);
}

function countOccurrences(pageTexts: string[], word: string) {
  return pageTexts.map((text) => text.replaceAll(' ', '').split(word).length - 1);
}

test('an example recipe is one page with its title, ingredients and steps in reading order', async ({ page }) => {
  const pdf = await exportPdf(page);

  const { text, totalPages } = await extractText(pdf, { mergePages: true });
  expect(totalPages).toBe(1);
  expect(text.replace(/\s+/g, ' ')).toMatch(
    /Roast Tomato Soup.*900 g Tomatoes.*1 Heat the oven to 200°C \(400°F · gas 6\)/,
  );
});

test('the photo is embedded at its full size', async ({ page }) => {
  const bytes = await (await exportPdf(page)).getData();

  expect(Buffer.from(bytes).includes('/Subtype /Image\n/Width 1600\n/Height 1200')).toBe(true);
});

for (const [locale, expectedWidth, expectedHeight] of [
  ['en-GB', 595, 842],
  ['en-US', 612, 792],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the page is ${expectedWidth} × ${expectedHeight} pt`, async ({ page }) => {
      const [, , width, height] = (await (await exportPdf(page)).getPage(1)).view;

      expect([Math.round(width), Math.round(height)]).toEqual([expectedWidth, expectedHeight]);
    });
  });
}

for (const stepLength of [400, MAX_ROW_TEXT_LENGTH]) {
  test(`no step of ${stepLength} characters is split across pages`, async ({ page }) => {
    const steps = Array.from({ length: 12 }, () => buildMarkedStep(stepLength));

    const pageTexts = await exportPageTexts(page, [buildIngredient(1, 'l', 'Stock'), ...steps]);

    expect(pageTexts.length).toBeGreaterThan(1);
    expect(countOccurrences(pageTexts, 'Last')).toEqual(countOccurrences(pageTexts, 'First'));
  });
}

test('every heading is on the same page as its first row', async ({ page }) => {
  const groups = Array.from({ length: 100 }, (_, index) => [
    buildHeading('Part'),
    buildIngredient(1, 'l', 'Stock'),
    buildMarkedStep(20 + (index % 7) * 25),
  ]);

  const pageTexts = await exportPageTexts(page, groups.flat());

  expect(pageTexts.length).toBeGreaterThan(1);
  expect(countOccurrences(pageTexts, 'PART')).toEqual(countOccurrences(pageTexts, 'Stock'));
});

test('ingredients are beside the steps', async ({ page }) => {
  const { printPage } = await openPrintedDocument(page);

  const ingredientBox = (await printPage.getByText('Tomatoes, halved').boundingBox())!;
  const stepBox = (await printPage.getByText('Heat the oven').boundingBox())!;

  expect(stepBox.x).toBeGreaterThan(ingredientBox.x + ingredientBox.width);
  expect(Math.abs(stepBox.y - ingredientBox.y)).toBeLessThan(5);
});

for (const [width, height] of [
  [900, 1600],
  [1600, 1600],
  [1600, 500],
]) {
  test(`a photo of ${width} × ${height} px keeps its aspect ratio`, async ({ page }) => {
    const photoBase64 = await page.evaluate(
      (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg').split(',')[1],
      { width, height },
    );
    const recipes = [buildRecord({ photoUri: 'photos/test.jpg' })];

    const { printPage } = await openPrintedDocument(page, { recipes, entries: { 'photos/test.jpg': photoBase64 } });

    const photoBox = (await printPage.locator('img').boundingBox())!;
    expect(photoBox.width / photoBox.height).toBeCloseTo(width / height);
  });
}

test('the page is dark on white in the dark theme', async ({ page }) => {
  const { printPage } = await openPrintedDocument(page, { settings: { theme: 'dark' } });

  await printPage.emulateMedia({ colorScheme: 'dark' });

  await expect(printPage.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(printPage.locator('h1')).toHaveCSS('color', 'rgb(16, 26, 46)');
});

test('the document requests nothing', async ({ page }) => {
  const { requestedUrls } = await openPrintedDocument(page);

  expect(requestedUrls).toEqual([]);
});
