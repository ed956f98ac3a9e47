import { defineScreenshot } from '../support/define-screenshot';
import { LONGEST_RECIPE } from '../support/sample-recipes';
import { clickButton, type LaunchOptions, openRecipe } from '../support/test';

function defineShareScreenshot(name: string, options: LaunchOptions, buttonNames: string[]) {
  defineScreenshot(name, options, async (page) => {
    await openRecipe(page, options.recipes?.[0].recipe.title ?? 'Blueberry Pancakes');
    for (const buttonName of buttonNames) await clickButton(page, buttonName);
  });
}

defineShareScreenshot('share-free', {}, ['Share/Export, Plus']);
defineShareScreenshot('share-scaled', { hasPlus: true }, ['Increase yield', 'Share/Export']);
defineShareScreenshot('share-working', { hasPlus: true, scenario: 'documents=pending' }, ['Share/Export', 'PDF']);
defineShareScreenshot('share-failed', { hasPlus: true, scenario: 'documents=failing' }, ['Share/Export', 'PDF']);
defineShareScreenshot('share-longest-text', { recipes: [LONGEST_RECIPE] }, ['Share/Export, Plus']);
