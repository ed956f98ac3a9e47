import { readFileSync } from 'node:fs';

import { buildRecord } from '@dev/recipe-builders';
import type { Page } from '@playwright/test';

import { EXAMPLES } from '@/domain/recipes/examples';
import { MAX_FILE_BYTES, serialiseRecipeFile } from '@/domain/sharing/recipe-file';

import { defineScreenshot } from '../support/define-screenshot';
import { FIVE_RECIPES, LONGEST_RECIPE, VICTORIA_SPONGE } from '../support/sample-recipes';
import { chooseFile, clickButton } from '../support/test';

const [soup] = EXAMPLES;
const SOUP_FILE = serialiseRecipeFile(
  buildRecord(soup.recipe, soup.rows),
  readFileSync('assets/covers/roast-tomato-soup.jpg', 'base64'),
);

async function pickFile(page: Page, text = SOUP_FILE) {
  await chooseFile(page, 'Import a recipe', {
    name: 'Recipe.pottle',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
  await page.getByRole('heading', { name: 'Import a recipe' }).waitFor();
}

defineScreenshot('import-reading', { scenario: 'documents=pending' }, pickFile);
defineScreenshot('import-preview', { recipes: [] }, pickFile);
defineScreenshot('import-no-photo', {}, (page) => pickFile(page, serialiseRecipeFile(VICTORIA_SPONGE, null)));
defineScreenshot('import-longest-text', {}, (page) => pickFile(page, serialiseRecipeFile(LONGEST_RECIPE, null)));
defineScreenshot('import-unreadable', {}, (page) => pickFile(page, '{"formatVersion":2}'));
defineScreenshot('import-too-large', {}, (page) => pickFile(page, ' '.repeat(MAX_FILE_BYTES + 1)));
defineScreenshot('import-at-limit', { recipes: FIVE_RECIPES }, pickFile);
defineScreenshot('import-failed-save', { recipes: [], scenario: 'storage=failing-writes' }, async (page) => {
  await pickFile(page);
  await clickButton(page, 'Import');
});
