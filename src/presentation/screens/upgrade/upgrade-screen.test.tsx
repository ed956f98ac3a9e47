import { generateRecipes } from '@dev/sample-library';
import { createFakeBilling } from '@dev/stand-ins/fake-billing';
import { advanceTime, failNextCall, pressButton, renderApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

import { BILLING_TIMEOUT_MS } from '@/application/entitlement/billing-request';
import { storeBilling } from '@/infrastructure/store-billing';

async function openUpgradeAtLimit(billing = createFakeBilling()) {
  const app = await renderApp({ recipes: generateRecipes(5, 1), dependencies: { billing } });
  await pressButton('New recipe');
  return app;
}

test('says that the free recipes are used up', async () => {
  await openUpgradeAtLimit();

  expect(screen.getByText(/You've filled your 5 free recipes/)).toBeVisible();
});

test('shows the pending state and disables both buttons until the store answers', async () => {
  await openUpgradeAtLimit(createFakeBilling({ delayMs: 5000 }));

  await pressButton('Buy Plus');

  expect(screen.getByText('Waiting for the store to confirm…')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy Plus' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

test('continues to the editor after a purchase', async () => {
  await openUpgradeAtLimit();

  await pressButton('Buy Plus');
  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'New recipe' })).toBeVisible();
});

test('returns to the list when closed without a purchase', async () => {
  await openUpgradeAtLimit();

  await pressButton('Close');

  expect(screen.getByText('5 of 5')).toBeVisible();
});

test('keeps Plus after a restart with the store unreachable', async () => {
  const { billing, restartApp } = await openUpgradeAtLimit();
  await pressButton('Buy Plus');
  billing.getStatus = storeBilling.getStatus;

  await restartApp();

  expect(screen.getByText('Pottle Plus')).toBeVisible();
  expect(screen.queryByText('5 of 5')).toBeNull();
});

test.each([
  ['a refusal', createFakeBilling({ buyResult: 'refused' }), /declined the purchase/],
  ['the production adapter', storeBilling, /store can't be reached/],
])('shows the failure from %s', async (_, billing, expectedMessage) => {
  await openUpgradeAtLimit(billing);

  await pressButton('Buy Plus');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Buy Plus' })).toBeEnabled();
});

test('shows no earlier failure when opened again', async () => {
  await openUpgradeAtLimit(createFakeBilling({ buyResult: 'refused' }));
  await pressButton('Buy Plus');
  await pressButton('Close');

  await pressButton('New recipe');

  expect(screen.getByText('One purchase. No account, no subscription.')).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('reports a timeout', async () => {
  await openUpgradeAtLimit(createFakeBilling({ buyResult: 'pending' }));
  await pressButton('Buy Plus');

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByRole('alert')).toHaveTextContent(/hasn't confirmed yet/);
});

test('replaces the timeout with the active state when the purchase succeeds late', async () => {
  await openUpgradeAtLimit(createFakeBilling({ delayMs: 2 * BILLING_TIMEOUT_MS }));
  await pressButton('Buy Plus');

  await advanceTime(2 * BILLING_TIMEOUT_MS);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('restores an earlier purchase', async () => {
  await openUpgradeAtLimit(createFakeBilling({ restoreResult: 'success' }));

  await pressButton('Restore purchase');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('says when there is nothing to restore', async () => {
  await openUpgradeAtLimit();

  await pressButton('Restore purchase');

  expect(screen.getByText(/no purchase to restore/)).toBeVisible();
});

test('unlocks Plus with a warning when the purchase cannot be written', async () => {
  const { storage } = await openUpgradeAtLimit();
  failNextCall(storage, 'setItem');

  await pressButton('Buy Plus');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be saved on this device/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeVisible();
});
