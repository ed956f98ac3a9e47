export type BillingError = 'store-unavailable' | 'purchase-refused';

export type BillingStatus =
  | { state: 'none' }
  | { state: 'pending' }
  | { state: 'active'; purchaseRef: string }
  | { state: 'failed'; error: BillingError };

/** The app store's one-time Plus purchase. The app treats a rejection as 'store-unavailable'. */
export interface Billing {
  /** Shows no interface. 'none' revokes a cached entitlement, so an unreachable store must resolve to 'failed'. */
  getStatus: () => Promise<BillingStatus>;
  /** Resolves to 'none' when the user cancels, and to 'pending' when the payment awaits approval. */
  buy: () => Promise<BillingStatus>;
  /** Resolves to 'none' when the store account has no purchase. */
  restore: () => Promise<BillingStatus>;
}
