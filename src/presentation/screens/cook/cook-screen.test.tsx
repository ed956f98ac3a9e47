import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { pressButton, pressByRole, renderRecipe, TABLET_WINDOW } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FLOUR = buildIngredient(200, 'g', 'Flour');
const STEPS = [buildStep('Sift the flour.'), buildStep('Bake at 180°C.')];

async function openCookMode(rows = [FLOUR, ...STEPS], options = {}) {
  await renderRecipe(buildRecord({ servings: 4 }, rows), options);
  await pressButton('Increase yield');
  await pressButton('Cook');
}

test('the checklist has the amounts that the view shows', async () => {
  await openCookMode();
  expect(screen.getByRole('checkbox', { name: '250 g Flour' })).toBeOnTheScreen();
});

test('a checked ingredient is still checked when opened from a step', async () => {
  await openCookMode();
  await pressByRole('checkbox', '250 g Flour');
  await pressButton('Start cooking');
  await pressButton('Ingredients');
  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a step shows the amounts of the ingredients that it mentions', async () => {
  await openCookMode();
  await pressButton('Start cooking');
  expect(screen.getByText('250 g Flour')).toBeOnTheScreen();
});

test('a step shows the equivalents of its oven temperature', async () => {
  await openCookMode(STEPS);
  await pressButton('Next step');
  expect(screen.getByText('350°F · gas 4')).toBeOnTheScreen();
});

test('Previous returns to the preceding step', async () => {
  await openCookMode(STEPS);
  await pressButton('Next step');
  await pressButton('Previous');
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 2' })).toBeOnTheScreen();
});

test('the last step leads to the finished state', async () => {
  await openCookMode(STEPS);
  await pressButton('Next step');
  await pressButton('Finish');
  expect(screen.getByText('All done')).toBeOnTheScreen();
});

test('a tablet shows the checklist beside the first step', async () => {
  await openCookMode(undefined, { window: TABLET_WINDOW });
  expect(screen.getByRole('checkbox')).toBeOnTheScreen();
  expect(screen.getByText('Sift the flour.')).toBeOnTheScreen();
});

test('a recipe without steps shows a notice', async () => {
  await openCookMode([FLOUR]);
  expect(screen.getByText(/no steps yet/)).toBeOnTheScreen();
});

test('the display is kept awake only while cook mode is open', async () => {
  let isKeptAwake = false;
  useKeepAwake.mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      isKeptAwake = true;
      return () => (isKeptAwake = false);
    }, []);
  });

  await openCookMode();
  expect(isKeptAwake).toBe(true);
  await pressButton('Close');
  expect(isKeptAwake).toBe(false);
});
