import { createLibraryEntries } from '@dev/sample-library';
import { createFakeBilling } from '@dev/stand-ins/fake-billing';
import { createMemoryStorage } from '@dev/stand-ins/memory-storage';

import { createWriteQueue } from '../storage/write-queue';
import { BILLING_TIMEOUT_MS } from './billing-request';
import { createEntitlementStore } from './entitlement-store';

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2026, 5, 1) }));

function createPlusStorage() {
  return createMemoryStorage(createLibraryEntries({ hasPlus: true }));
}

async function loadStore(billing, storage = createMemoryStorage()) {
  const store = createEntitlementStore({ billing, storage, enqueueWrite: createWriteQueue() });
  await store.getState().loadEntitlement();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function runAction(store, actionName, durationMs = 1000) {
  void store.getState()[actionName]();
  await jest.advanceTimersByTimeAsync(durationMs);
}

describe('buyPlus', () => {
  test('is pending until the store answers', async () => {
    const store = await loadStore(createFakeBilling({ delayMs: 5000 }));

    await runAction(store, 'buyPlus');

    expect(store.getState().entitlement).toMatchObject({ plus: false, state: 'pending' });
  });

  test('caches a successful purchase', async () => {
    const storage = createMemoryStorage();
    const store = await loadStore(createFakeBilling({ delayMs: 1000 }), storage);

    await runAction(store, 'buyPlus');

    expect(JSON.parse(storage.entries.get('entitlement'))).toEqual({
      plus: true,
      purchaseRef: 'fake-purchase',
      verifiedAt: '2026-06-01T00:00:01.000Z',
      state: 'active',
    });
  });

  test.each([
    ['refused', 'failed', 'purchase-refused'],
    ['unavailable', 'failed', 'store-unavailable'],
    ['pending', 'failed', 'timeout'],
    ['none', 'none', null],
  ])('result %s ends in state %s with error %s', async (buyResult, state, purchaseError) => {
    const store = await loadStore(createFakeBilling({ buyResult }));

    await runAction(store, 'buyPlus', BILLING_TIMEOUT_MS);

    expect(store.getState()).toMatchObject({ entitlement: { plus: false, state }, purchaseError, pendingMethod: null });
  });

  test('treats a rejection as an unavailable store', async () => {
    const store = await loadStore({ ...createFakeBilling(), buy: () => Promise.reject(new Error('Disconnected')) });

    await runAction(store, 'buyPlus');

    expect(store.getState().purchaseError).toBe('store-unavailable');
  });

  test('ignores a second call while the first is pending', async () => {
    const billing = createFakeBilling({ delayMs: 5000 });
    const buy = jest.spyOn(billing, 'buy');
    const store = await loadStore(billing);

    await runAction(store, 'buyPlus');
    await runAction(store, 'buyPlus');

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('unlocks when a pending payment is approved before the timeout', async () => {
    const billing = createFakeBilling({ buyResult: 'pending' });
    const store = await loadStore(billing);
    await runAction(store, 'buyPlus');

    billing.getStatus = createFakeBilling({ statusResult: 'success' }).getStatus;
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.getState().entitlement.plus).toBe(true);
  });

  test('stops polling after the timeout', async () => {
    const store = await loadStore(createFakeBilling({ buyResult: 'pending' }));

    await runAction(store, 'buyPlus', 2 * BILLING_TIMEOUT_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('unlocks when the success arrives after the timeout', async () => {
    const store = await loadStore(createFakeBilling({ delayMs: 2 * BILLING_TIMEOUT_MS }));

    await runAction(store, 'buyPlus', 2 * BILLING_TIMEOUT_MS);

    expect(store.getState()).toMatchObject({ entitlement: { plus: true, state: 'active' }, purchaseError: null });
  });

  test('reports no error for a retry that fails after the first attempt succeeded', async () => {
    const billing = createFakeBilling({ delayMs: BILLING_TIMEOUT_MS + 1000 });
    const store = await loadStore(billing);
    await runAction(store, 'buyPlus', BILLING_TIMEOUT_MS);

    billing.buy = createFakeBilling({ buyResult: 'refused', delayMs: 2000 }).buy;
    await runAction(store, 'buyPlus', 2000);

    expect(store.getState()).toMatchObject({ entitlement: { plus: true }, purchaseError: null, pendingMethod: null });
  });

  test('unlocks when the write fails', async () => {
    const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('Disk full')) };
    const store = await loadStore(createFakeBilling(), storage);

    await runAction(store, 'buyPlus');

    expect(store.getState()).toMatchObject({ entitlement: { plus: true }, purchaseError: 'purchase-not-cached' });
  });
});

describe('restorePurchase', () => {
  test('reports an account without a purchase', async () => {
    const store = await loadStore(createFakeBilling());

    await runAction(store, 'restorePurchase');

    expect(store.getState()).toMatchObject({ entitlement: { state: 'none' }, purchaseError: 'nothing-to-restore' });
  });

  test.each(['unavailable', 'pending', 'none'])('result %s keeps an active entitlement', async (restoreResult) => {
    const store = await loadStore(createFakeBilling({ restoreResult }), createPlusStorage());

    await runAction(store, 'restorePurchase', BILLING_TIMEOUT_MS);

    expect(store.getState().entitlement).toMatchObject({ plus: true, state: 'active' });
  });
});

describe('loadEntitlement', () => {
  test.each([
    ['is unavailable', createFakeBilling().getStatus],
    ['rejects', () => Promise.reject(new Error('Disconnected'))],
    ['never answers', () => new Promise(() => undefined)],
  ])('keeps a cached purchase when the store %s', async (_, getStatus) => {
    const store = await loadStore({ ...createFakeBilling(), getStatus }, createPlusStorage());

    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(store.getState()).toMatchObject({ entitlement: { plus: true, state: 'active' }, purchaseError: null });
  });

  test('unlocks a purchase that completed while the app was closed', async () => {
    const store = await loadStore(createFakeBilling({ statusResult: 'success' }));

    expect(store.getState().entitlement.plus).toBe(true);
  });

  test('times out a purchase that is still pending', async () => {
    const store = await loadStore(createFakeBilling({ statusResult: 'pending' }));
    expect(store.getState().entitlement.state).toBe('pending');

    await jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

    expect(store.getState().purchaseError).toBe('timeout');
  });

  test('revokes a cached purchase that the store no longer has', async () => {
    const store = await loadStore(createFakeBilling({ statusResult: 'none' }), createPlusStorage());

    expect(store.getState().entitlement.plus).toBe(false);
  });

  test('ignores a revocation that was requested before the latest restore', async () => {
    const getStatus = () => new Promise((resolve) => setTimeout(resolve, 5000, { state: 'none' }));
    const billing = { ...createFakeBilling({ restoreResult: 'success' }), getStatus };
    const store = await loadStore(billing, createPlusStorage());

    await runAction(store, 'restorePurchase', 5000);

    expect(store.getState().entitlement.plus).toBe(true);
  });

  test('loads a corrupt entry as no entitlement', async () => {
    const store = await loadStore(createFakeBilling(), createMemoryStorage({ entitlement: '{"plus":true' }));

    expect(store.getState().entitlement).toMatchObject({ plus: false, state: 'none' });
  });

  test('never overwrites a cached purchase after a failed read', async () => {
    const storage = { ...createPlusStorage(), getItem: () => Promise.reject(new Error('I/O error')) };
    const store = await loadStore(createFakeBilling({ buyResult: 'refused', statusResult: 'none' }), storage);

    await runAction(store, 'buyPlus');
    await runAction(store, 'restorePurchase');

    expect(storage.entries).toEqual(createPlusStorage().entries);
  });
});
