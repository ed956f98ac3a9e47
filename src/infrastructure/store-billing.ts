import type { Billing, BillingStatus } from '@/application/ports/billing';

function reportStoreUnavailable(): Promise<BillingStatus> {
  return Promise.resolve({ state: 'failed', error: 'store-unavailable' });
}

/** The app links no billing library, so this adapter never grants Plus. A StoreKit and Play Billing adapter goes here. */
export const storeBilling: Billing = {
  getStatus: reportStoreUnavailable,
  buy: reportStoreUnavailable,
  restore: reportStoreUnavailable,
};
