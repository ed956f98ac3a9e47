import type { Billing, BillingStatus } from '@/application/ports/billing';

export function createFakeBilling(
  buyResult: BillingStatus = { state: 'active', purchaseRef: 'fake-purchase' },
): Billing {
  return {
    getStatus: () => Promise.resolve({ state: 'failed', error: 'store-unavailable' }),
    buy: () => Promise.resolve(buyResult),
    restore: () => Promise.resolve({ state: 'none' }),
  };
}

export function createScenarioBilling(parameters: URLSearchParams): Billing {
  return createFakeBilling(
    parameters.get('billing') === 'refused' ? { state: 'failed', error: 'purchase-refused' } : undefined,
  );
}
