import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseStoredJson } from '../storage/json-storage';
import type { StoreDependencies } from '../storage/store-dependencies';

export const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  plus: z.boolean(),
  purchaseRef: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
  state: z.enum(['none', 'pending', 'active', 'failed']),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const NO_ENTITLEMENT: Entitlement = { plus: false, purchaseRef: null, verifiedAt: null, state: 'none' };

export interface EntitlementState {
  entitlement: Entitlement;
  /** Resolves once the cached entitlement is in memory. Never waits for the app store. */
  loadEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({ storage }: StoreDependencies): EntitlementStore {
  return createStore<EntitlementState>((setState) => ({
    entitlement: NO_ENTITLEMENT,
    loadEntitlement: async () => {
      const json = await storage.getItem(ENTITLEMENT_KEY).catch(() => null);
      setState({ entitlement: parseStoredJson(json, entitlementSchema) ?? NO_ENTITLEMENT });
    },
  }));
}
