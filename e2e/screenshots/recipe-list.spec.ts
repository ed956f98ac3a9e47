import { buildRecord } from '@dev/recipe-builders';

import { defineScreenshot } from '../support/define-screenshot';
import { FIVE_RECIPES, LONGEST_RECIPE } from '../support/sample-recipes';
import { clickButton, swipeCard } from '../support/test';

defineScreenshot('list-examples', {});
defineScreenshot('list-loading', { scenario: 'storage=pending-reads' });
defineScreenshot('list-empty', { recipes: [] });
defineScreenshot('list-at-limit', { recipes: FIVE_RECIPES });
defineScreenshot('list-plus', { scenario: 'recipeCount=20' });
defineScreenshot('list-longest-text-and-missing-photo', {
  recipes: [LONGEST_RECIPE, buildRecord({ title: 'Fish Supper', photoUri: 'photos/missing.jpg' })],
});
defineScreenshot('list-unreadable-records', { entries: { 'recipe:corrupt': '{' } });
defineScreenshot('list-failed-load', { scenario: 'storage=failing-reads' });
defineScreenshot('list-no-match', {}, (page) => page.getByRole('searchbox').fill('lasagne'));
defineScreenshot('list-swiped', {}, (page) => swipeCard(page, 'Blueberry Pancakes'));
defineScreenshot('list-delete-confirmation', {}, async (page) => {
  await swipeCard(page, 'Blueberry Pancakes');
  await clickButton(page, 'Delete Blueberry Pancakes');
});
