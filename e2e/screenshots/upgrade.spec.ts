import type { Page } from '@playwright/test';

import { defineScreenshot } from '../support/define-screenshot';
import { FIVE_RECIPES } from '../support/sample-recipes';
import { clickButton, openRecipe } from '../support/test';

function defineLimitScreenshot(name: string, scenario: string, buttonName?: string) {
  defineScreenshot(name, { recipes: FIVE_RECIPES, scenario }, async (page) => {
    await clickButton(page, 'New recipe');
    if (buttonName) await clickButton(page, buttonName);
  });
}

defineLimitScreenshot('upgrade-none', '');
defineLimitScreenshot('upgrade-pending', 'buyResult=pending', 'Buy Plus');
defineLimitScreenshot('upgrade-active', 'billingDelayMs=0', 'Buy Plus');
defineLimitScreenshot('upgrade-failed', 'buyResult=unavailable', 'Buy Plus');
defineLimitScreenshot('upgrade-nothing-to-restore', '', 'Restore purchase');

async function selectShareOption(page: Page, buttonName: string) {
  await openRecipe(page, 'Blueberry Pancakes');
  await clickButton(page, 'Share/Export, Plus');
  await clickButton(page, buttonName);
  await page.getByRole('heading', { name: 'Pottle Plus' }).waitFor();
}

defineScreenshot('upgrade-from-pdf', {}, (page) => selectShareOption(page, 'PDF'));
defineScreenshot('upgrade-from-send', {}, (page) => selectShareOption(page, 'Send recipe'));
