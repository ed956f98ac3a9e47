import { defineScreenshot } from '../support/define-screenshot';
import { FIVE_RECIPES } from '../support/sample-recipes';
import { clickButton, type LaunchOptions } from '../support/test';

function defineSettingsScreenshot(name: string, options: LaunchOptions, buttonName?: string) {
  defineScreenshot(name, options, async (page) => {
    await clickButton(page, 'Settings');
    if (buttonName) await clickButton(page, buttonName);
  });
}

defineSettingsScreenshot('settings-free', { recipes: FIVE_RECIPES.slice(0, 3) });
defineSettingsScreenshot('settings-plus', { hasPlus: true });
defineSettingsScreenshot('settings-restoring', { scenario: 'billingDelayMs=50000' }, 'Restore purchase');
defineSettingsScreenshot('settings-nothing-to-restore', {}, 'Restore purchase');
defineSettingsScreenshot('settings-examples-present', {}, 'Restore example recipes');

defineScreenshot('settings-about', {}, async (page) => {
  await clickButton(page, 'Settings');
  await page.getByText(/Ionicons/).evaluate((element) => element.scrollIntoView());
});
