import type { Billing, BillingStatus } from '../ports/billing';

/** Includes the time that the user spends in the store's payment sheet. */
export const BILLING_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 3000;

type FinalStatus = Exclude<BillingStatus, { state: 'pending' }> | { state: 'failed'; error: 'timeout' };

const TIMEOUT_STATUS: FinalStatus = { state: 'failed', error: 'timeout' };

export async function callBilling(billing: Billing, method: keyof Billing): Promise<BillingStatus> {
  try {
    return await billing[method]();
  } catch {
    return { state: 'failed', error: 'store-unavailable' };
  }
}

/**
 * Calls `method`, then polls `getStatus` while the purchase is pending. Resolves within `BILLING_TIMEOUT_MS`, and
 * passes a purchase that is confirmed after that to `onLatePurchase`.
 */
export function requestFinalStatus(
  billing: Billing,
  method: keyof Billing,
  onLatePurchase: (purchaseRef: string) => void,
): Promise<FinalStatus> {
  return new Promise((resolve) => {
    let hasTimedOut = false;
    const timeoutId = setTimeout(() => {
      hasTimedOut = true;
      resolve(TIMEOUT_STATUS);
    }, BILLING_TIMEOUT_MS);

    function handleStatus(status: BillingStatus): void {
      if (hasTimedOut) {
        if (status.state === 'active') onLatePurchase(status.purchaseRef);
      } else if (status.state === 'pending') {
        setTimeout(() => void callBilling(billing, 'getStatus').then(handleStatus), POLL_INTERVAL_MS);
      } else {
        clearTimeout(timeoutId);
        resolve(status);
      }
    }

    void callBilling(billing, method).then(handleStatus);
  });
}
