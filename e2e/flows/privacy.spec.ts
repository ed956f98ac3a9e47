import { expect } from '@playwright/test';

import { chooseFile, clickButton, launchApp, selectOption, test } from '../support/test';

const RECIPE_TEXT = 'Shortbread\nMakes 12 biscuits\n2 cups flour\n2 sticks butter\nBake at 325°F for 20 minutes.';

test("a walk through every screen requests only the app's own assets", async ({ page, context, baseURL }) => {
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));
  async function clickButtons(...names: (string | RegExp)[]) {
    for (const name of names) await clickButton(page, name);
  }

  await launchApp(page);
  await clickButtons('Settings', /Get Plus/, 'Buy Plus', 'Continue', 'Back', 'New recipe', 'Paste a recipe');
  await page.getByRole('textbox', { name: 'Recipe text' }).fill(RECIPE_TEXT);
  await clickButtons('Continue', 'Add ingredient');
  await page.getByRole('searchbox').fill('sugar');
  await clickButtons(/^Caster sugar/, 'Save', 'Scale & Convert');
  await selectOption(page, 'Metric');
  await clickButtons(
    'Apply to recipe',
    '473 ml flour',
    'Close',
    'Cook',
    'Start cooking',
    'Close',
    'Share/Export',
    'PDF',
  );
  const [download] = await Promise.all([page.waitForEvent('download'), clickButtons('Share/Export', 'Send recipe')]);
  await clickButton(page, 'Back');
  await chooseFile(page, 'Import a recipe', await download.path());
  await clickButtons('Import', 'Edit');

  const ownUrlPattern = new RegExp(`^(blob:|data:|${baseURL}/(\\?$|_expo/static/|assets/|favicon\\.ico$))`);
  expect(requestedUrls.length).toBeGreaterThan(0);
  expect(requestedUrls.filter((url) => !ownUrlPattern.test(url))).toEqual([]);
});
