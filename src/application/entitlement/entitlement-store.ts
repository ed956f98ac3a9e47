import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, BillingError } from '../ports/billing';
import { parseStoredJson, writeJson } from '../storage/json-storage';
import type { StoreDependencies } from '../storage/store-dependencies';
import { callBilling, requestFinalStatus } from './billing-request';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  plus: z.boolean(),
  purchaseRef: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
  state: z.enum(['none', 'pending', 'active', 'failed']),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** After 'purchase-not-cached', Plus is active in memory and the next launch obtains it from the app store again. */
export type PurchaseError = BillingError | 'timeout' | 'nothing-to-restore' | 'purchase-not-cached';

const NO_ENTITLEMENT: Entitlement = { plus: false, purchaseRef: null, verifiedAt: null, state: 'none' };

export interface EntitlementState {
  entitlement: Entitlement;
  /** The billing call in progress. 'getStatus' awaits a purchase that was still pending at launch. */
  pendingMethod: keyof Billing | null;
  purchaseError: PurchaseError | null;

  /** Resolves once the cached entitlement is in memory, then checks it with the app store in the background. */
  loadEntitlement: () => Promise<void>;
  /** Resolves to true when the app store confirms the purchase. */
  buyPlus: () => Promise<boolean>;
  /** Resolves to true when the app store confirms an earlier purchase. */
  restorePurchase: () => Promise<boolean>;
  clearPurchaseError: () => void;
}

export type EntitlementStore = StoreApi<EntitlementState>;

/**
 * Only a purchase and its revocation are written to storage. The other states stay in memory, so they cannot
 * overwrite a cached purchase that failed to load.
 */
export function createEntitlementStore({
  storage,
  billing,
  enqueueWrite,
}: Pick<StoreDependencies, 'storage' | 'billing' | 'enqueueWrite'>): EntitlementStore {
  return createStore<EntitlementState>((setState, getState) => {
    /** Changes memory first, unlike the other stores: a completed payment must count even when the write fails. */
    async function commitEntitlement(entitlement: Entitlement): Promise<void> {
      setState({ entitlement, pendingMethod: null, purchaseError: null });
      const written = await enqueueWrite(() => writeJson(storage, ENTITLEMENT_KEY, entitlement));
      if (!written.ok && entitlement.plus) setState({ purchaseError: 'purchase-not-cached' });
    }

    function activatePlus(purchaseRef: string): Promise<void> {
      return commitEntitlement({ plus: true, purchaseRef, verifiedAt: new Date().toISOString(), state: 'active' });
    }

    /** Never downgrades an active entitlement. */
    function setProgress(
      state: Entitlement['state'],
      pendingMethod: EntitlementState['pendingMethod'],
      purchaseError: PurchaseError | null,
    ): void {
      const { entitlement } = getState();
      setState({
        entitlement: entitlement.plus ? entitlement : { ...entitlement, state },
        pendingMethod,
        purchaseError,
      });
    }

    async function runBillingRequest(method: keyof Billing): Promise<boolean> {
      if (getState().pendingMethod !== null) return false;
      setProgress('pending', method, null);

      const status = await requestFinalStatus(billing, method, (purchaseRef) => void activatePlus(purchaseRef));
      // An earlier request succeeded in the meantime, which makes this purchase's outcome irrelevant.
      if (method !== 'restore' && getState().entitlement.plus) return true;

      if (status.state === 'active') await activatePlus(status.purchaseRef);
      else if (status.state === 'failed') setProgress('failed', null, status.error);
      else setProgress('none', null, method === 'restore' ? 'nothing-to-restore' : null);
      return status.state === 'active';
    }

    async function recheckEntitlement(cached: Entitlement): Promise<void> {
      const status = await callBilling(billing, 'getStatus');
      const isRevoked = status.state === 'none' && cached.plus && getState().entitlement === cached;
      if (isRevoked) await commitEntitlement(NO_ENTITLEMENT);
      if (getState().entitlement.plus) return;

      if (status.state === 'active') await activatePlus(status.purchaseRef);
      if (status.state === 'pending') await runBillingRequest('getStatus');
    }

    return {
      entitlement: NO_ENTITLEMENT,
      pendingMethod: null,
      purchaseError: null,

      loadEntitlement: async () => {
        const json = await storage.getItem(ENTITLEMENT_KEY).catch(() => null);
        const stored = parseStoredJson(json, entitlementSchema);
        const entitlement = stored?.plus ? stored : NO_ENTITLEMENT;
        setState({ entitlement });
        void recheckEntitlement(entitlement);
      },

      buyPlus: () => runBillingRequest('buy'),
      restorePurchase: () => runBillingRequest('restore'),

      clearPurchaseError: () => {
        if (getState().purchaseError !== null) setProgress('none', null, null);
      },
    };
  });
}
