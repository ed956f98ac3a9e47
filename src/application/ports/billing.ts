export type BillingStatus =
  | { state: 'none' }
  | { state: 'pending' }
  | { state: 'active'; purchaseRef: string }
  | { state: 'failed'; error: 'store-unavailable' | 'purchase-refused' };

export interface Billing {
  getStatus: () => Promise<BillingStatus>;
  buy: () => Promise<BillingStatus>;
  restore: () => Promise<BillingStatus>;
}
