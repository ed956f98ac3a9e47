import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import { createFakeBilling } from '@dev/stand-ins/fake-billing';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';
import { failNextCall, openRecipe, pressButton, pressByRole, renderApp, selectOption } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { version: '4.5.6' } } }));

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

describe('preferences', () => {
  test('the theme applies at once', async () => {
    await openSettings();

    await selectOption('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F5FB' });
  });

  test('the theme is passed to setNativeTheme', async () => {
    const { setNativeTheme } = await openSettings();

    await selectOption('Dark');

    expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  test.each([
    ['US', 'US'],
    ['GB', 'UK'],
    ['FR', 'Metric'],
    [null, 'Metric'],
  ])('region %s starts with the %s unit system', async (regionCode, expectedLabel) => {
    await openSettings({ dependencies: { regionCode } });

    expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
  });

  test('the sample follows the fractions switch', async () => {
    await openSettings();
    expect(screen.getByText('Like 1½ cups and ¼ tsp')).toBeVisible();

    await pressByRole('switch', 'Show fractions');

    expect(screen.getByText('Like 1.5 cups and 0.25 tsp')).toBeVisible();
  });

  test('a recipe shows decimals once fractions are off', async () => {
    await openSettings({ recipes: [buildRecord({ title: 'Cake' }, [buildIngredient(1.5, 'tsp', 'Salt')])] });

    await pressByRole('switch', 'Show fractions');
    await pressButton('Back');
    await openRecipe('Cake');

    expect(screen.getByRole('button', { name: '1.5 tsp Salt' })).toBeOnTheScreen();
  });

  test('every preference survives a restart', async () => {
    const { restartApp } = await openSettings();
    await selectOption('Light');
    await selectOption('US');
    await pressByRole('switch', 'Show fractions');

    await restartApp();
    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'US' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Show fractions' })).not.toBeChecked();
  });

  test('a failed write shows an error and keeps the previous value', async () => {
    const { storage } = await openSettings();
    failNextCall(storage, 'setItem');

    await selectOption('Dark');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved/);
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('corrupt stored settings load as the defaults', async () => {
    await openSettings({ entries: { settings: '{"theme":' } });

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

describe('example recipes', () => {
  test('restoring adds the missing examples to the list', async () => {
    await openSettings({ recipes: [] });

    await pressButton('Restore example recipes');
    await pressButton('Back');

    expect(screen.getByText('Blueberry Pancakes')).toBeOnTheScreen();
    expect(screen.getByText('Roast Tomato Soup')).toBeOnTheScreen();
  });

  test('restoring says when both are already present', async () => {
    await openSettings();

    await pressButton('Restore example recipes');

    expect(screen.getByRole('alert')).toHaveTextContent('Both examples are already here');
  });

  test('restoring at the free limit continues after a purchase', async () => {
    await openSettings({ recipes: generateRecipes(5, 1) });

    await pressButton('Restore example recipes');
    await pressButton('Buy Plus');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Example recipes restored');
  });

  test('restoring is not offered when the library failed to load', async () => {
    const storage = { ...createMemoryStorage(), getAllKeys: () => Promise.reject(new Error('I/O error')) };

    await openSettings({ dependencies: { storage } });

    expect(screen.queryByRole('button', { name: 'Restore example recipes' })).toBeNull();
  });
});

describe('purchase', () => {
  test('a free user sees the recipe count', async () => {
    await openSettings({ recipes: generateRecipes(3, 1) });

    expect(screen.getByText('3 of 5 recipes used')).toBeVisible();
  });

  test('a purchase that is pending at launch shows as pending', async () => {
    await openSettings({ dependencies: { billing: createFakeBilling({ statusResult: 'pending' }) } });

    expect(screen.getByText('Your purchase is pending')).toBeVisible();
  });

  test('the status changes after buying through Get Plus', async () => {
    await openSettings();

    await pressButton('Get Plus');
    await pressButton('Buy Plus');
    await pressButton('Continue');

    expect(screen.getByText('Plus is active')).toBeVisible();
  });

  test('Restore purchase activates Plus', async () => {
    await openSettings({ dependencies: { billing: createFakeBilling({ restoreResult: 'success' }) } });

    await pressButton('Restore purchase');

    expect(screen.getByText('Plus is active')).toBeVisible();
  });

  test('Restore purchase is busy until the store answers', async () => {
    await openSettings({ dependencies: { billing: createFakeBilling({ delayMs: 5000 }) } });

    await pressButton('Restore purchase');

    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeBusy();
  });

  test('Restore purchase reports an unreachable store and keeps Plus', async () => {
    const billing = createFakeBilling({ restoreResult: 'unavailable' });
    await openSettings({ hasPlus: true, dependencies: { billing } });

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/store can't be reached/);
    expect(screen.getByText('Plus is active')).toBeVisible();
  });
});

test.each([
  ['the configured version', '4.5.6'],
  ['the privacy statement', /Pottle collects no data/],
  ['the credits', /USDA SR28.*Fluent Emoji by Microsoft.*Plus Jakarta Sans.*Ionicons/],
])('About shows %s', async (_, expectedText) => {
  await openSettings();

  expect(screen.getByText(expectedText)).toBeVisible();
});
