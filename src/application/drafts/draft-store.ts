import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { recipeFormSchema } from '@/domain/editing/recipe-form';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import { parseStoredJson, type WriteError, writeJson } from '../storage/json-storage';
import type { StoreDependencies } from '../storage/store-dependencies';

const DRAFT_KEY_PREFIX = 'draft:';
const SCHEMA_VERSION = 1;

const draftSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Each opened editor has its own id, so that it never overwrites another editor's draft. */
  id: z.string(),
  /** Null for a new recipe. */
  recipeId: z.string().nullable(),
  savedAt: z.iso.datetime(),
  /** True while the camera or photo library is open, when Android may destroy the app's activity. */
  isPickingPhoto: z.boolean(),
  form: recipeFormSchema,
});

export type Draft = z.infer<typeof draftSchema>;

export interface DraftState {
  /** The drafts that earlier launches left unsaved, newest first. */
  recoveredDrafts: readonly Draft[];
  /** Skips an unreadable draft and leaves it in storage. */
  loadDrafts: () => Promise<void>;
  saveDraft: (content: Omit<Draft, 'schemaVersion' | 'savedAt'>) => Promise<Result<null, WriteError>>;
  deleteDraft: (id: string) => Promise<Result<null, 'write-failed'>>;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore({
  storage,
  enqueueWrite,
}: Pick<StoreDependencies, 'storage' | 'enqueueWrite'>): DraftStore {
  async function readDrafts(): Promise<Draft[]> {
    const keys = await storage.getAllKeys();
    const entries = await storage.getItems(keys.filter((key) => key.startsWith(DRAFT_KEY_PREFIX)));
    return entries
      .flatMap(([, json]) => parseStoredJson(json, draftSchema) ?? [])
      .sort((first, second) => (first.savedAt > second.savedAt ? -1 : 1));
  }

  return createStore<DraftState>((setState, getState) => ({
    recoveredDrafts: [],

    loadDrafts: async () => setState({ recoveredDrafts: await readDrafts().catch(() => []) }),

    saveDraft: (content) => {
      const draft: Draft = { schemaVersion: SCHEMA_VERSION, savedAt: new Date().toISOString(), ...content };
      return enqueueWrite(() => writeJson(storage, DRAFT_KEY_PREFIX + draft.id, draft));
    },

    deleteDraft: (id) =>
      enqueueWrite(async () => {
        try {
          await storage.removeItem(DRAFT_KEY_PREFIX + id);
        } catch {
          return createFailure('write-failed');
        }
        setState({ recoveredDrafts: getState().recoveredDrafts.filter((draft) => draft.id !== id) });
        return createSuccess(null);
      }),
  }));
}
