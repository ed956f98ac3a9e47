import { createMemoryStorage } from '@dev/stand-ins/memory-storage';

import { createEmptyForm } from '@/domain/editing/recipe-form';

import { createWriteQueue } from '../storage/write-queue';
import { createDraftStore } from './draft-store';

const CONTENT = { id: 'first', recipeId: null, isPickingPhoto: false, form: createEmptyForm('metric') };

function serialiseDraft(overrides = {}) {
  return JSON.stringify({ schemaVersion: 1, savedAt: '2026-01-01T00:00:00.000Z', ...CONTENT, ...overrides });
}

async function loadStore(storage) {
  const store = createDraftStore({ storage, enqueueWrite: createWriteQueue() });
  await store.getState().loadDrafts();
  return store;
}

test('a saved draft is recovered by the next launch', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).getState().saveDraft(CONTENT);

  const store = await loadStore(storage);

  expect(store.getState().recoveredDrafts).toMatchObject([{ schemaVersion: 1, ...CONTENT }]);
});

test('the draft of an open editor is not offered in the same launch', async () => {
  const store = await loadStore(createMemoryStorage());

  await store.getState().saveDraft(CONTENT);

  expect(store.getState().recoveredDrafts).toEqual([]);
});

test('drafts are recovered newest first', async () => {
  const newerJson = serialiseDraft({ id: 'second', savedAt: '2026-02-01T00:00:00.000Z' });

  const store = await loadStore(createMemoryStorage({ 'draft:first': serialiseDraft(), 'draft:second': newerJson }));

  expect(store.getState().recoveredDrafts.map(({ id }) => id)).toEqual(['second', 'first']);
});

test.each([
  ['malformed JSON', '{'],
  ['a newer schemaVersion', serialiseDraft({ schemaVersion: 2 })],
])('a draft with %s is skipped and left in storage', async (_, json) => {
  const storage = createMemoryStorage({ 'draft:first': json });

  const store = await loadStore(storage);

  expect(store.getState().recoveredDrafts).toEqual([]);
  expect(storage.entries.get('draft:first')).toBe(json);
});

test('a failed delete keeps the draft in recoveredDrafts', async () => {
  const storage = createMemoryStorage({ 'draft:first': serialiseDraft() });
  const store = await loadStore(storage);
  jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Injected removeItem failure'));

  expect(await store.getState().deleteDraft('first')).toEqual({ ok: false, error: 'write-failed' });
  expect(store.getState().recoveredDrafts).toHaveLength(1);
});
