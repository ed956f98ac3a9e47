import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../storage/store-dependencies';

const DRAFT_KEY = 'editor-draft';

export interface DraftState {
  draftJson: string | null;
  loadDraft: () => Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore({ storage }: StoreDependencies): DraftStore {
  return createStore<DraftState>((setState) => ({
    draftJson: null,
    loadDraft: async () => setState({ draftJson: await storage.getItem(DRAFT_KEY).catch(() => null) }),
  }));
}
