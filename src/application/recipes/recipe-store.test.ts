import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import { generateRecipes } from '@dev/sample-library';
import { launchRecipeStore } from '@dev/testing/launch-recipe-store';
import { createTestDependencies } from '@dev/testing/test-dependencies';

import { EXAMPLES } from '@/domain/recipes/examples';

import storedRecipeV1 from './fixtures/stored-recipe-v1.json';

const SOUP = buildRecord({ title: 'Soup' }, [buildIngredient(200, 'g', 'Leeks')]);
const PHOTO = { kind: 'base64', base64: 'b2xk' };

async function loadStore(seed) {
  const dependencies = createTestDependencies(seed);
  const store = await launchRecipeStore(dependencies);
  return { ...dependencies, ...store.getState(), store, restartStore: () => launchRecipeStore(dependencies) };
}

function listTitles(store) {
  return [...store.getState().recordsById.values()].map(({ recipe }) => recipe.title);
}

describe('loading', () => {
  test('a version 1 record loads with every field', async () => {
    const { recipe, rows } = storedRecipeV1;
    const { recordsById } = await loadStore({
      entries: { [`recipe:${recipe.id}`]: JSON.stringify(storedRecipeV1) },
    });
    expect(recordsById.get(recipe.id)).toEqual({ recipe, rows });
  });

  describe.each([
    ['malformed JSON', '{"schemaVersion":1,"rec'],
    ['a newer schemaVersion', JSON.stringify({ ...SOUP, schemaVersion: 2 })],
    ['an invalid field', JSON.stringify({ ...SOUP, schemaVersion: 1, rows: [{ kind: 'video' }] })],
  ])('one record with %s among 200', (_, json) => {
    const seed = { recipes: generateRecipes(199, 3), hasPlus: true, entries: { 'recipe:soup': json } };

    test('leaves 199 usable', async () => {
      const { recordsById, unreadableIds } = await loadStore(seed);
      expect([recordsById.size, unreadableIds]).toEqual([199, ['soup']]);
    });

    test('stays in storage through later writes', async () => {
      const { storage, insertRecipe, deleteRecipe } = await loadStore(seed);
      await insertRecipe(SOUP, null);
      await deleteRecipe('lemon-loaf-1');
      expect(storage.entries.get('recipe:soup')).toBe(json);
    });
  });

  test.each(['settings', 'entitlement'])('every recipe loads despite corrupt %s data', async (key) => {
    const { recordsById } = await loadStore({ recipes: generateRecipes(8, 1), entries: { [key]: '{"' } });
    expect(recordsById.size).toBe(8);
  });

  test('a failed read does not count as a first launch', async () => {
    const dependencies = createTestDependencies();
    jest.spyOn(dependencies.storage, 'getAllKeys').mockRejectedValue(new Error('Injected read failure'));
    const store = await launchRecipeStore(dependencies);
    expect([store.getState().loadStatus, listTitles(store)]).toEqual(['failed', []]);
  });

  test.each([
    ['insertRecipe', [SOUP, null]],
    ['restoreExamples', []],
  ])('%s is refused after a failed read', async (methodName, parameters) => {
    const dependencies = createTestDependencies();
    jest.spyOn(dependencies.storage, 'getItems').mockRejectedValue(new Error('Injected read failure'));
    const store = await launchRecipeStore(dependencies);
    expect(await store.getState()[methodName](...parameters)).toEqual({ ok: false, error: 'library-not-loaded' });
  });

  test('the order is the same after a restart', async () => {
    const { store, restartStore } = await loadStore();
    expect(listTitles(await restartStore())).toEqual(listTitles(store));
  });
});

describe('examples', () => {
  test('restoring adds the missing example and keeps the edited one', async () => {
    const { store, updateRecipe, deleteRecipe, restoreExamples } = await loadStore();
    await updateRecipe(EXAMPLES[0].id, SOUP, 'unchanged');
    await deleteRecipe(EXAMPLES[1].id);
    await restoreExamples();
    expect(listTitles(store)).toEqual(['Soup', 'Blueberry Pancakes']);
  });

  test('restoring does not overwrite an unreadable example', async () => {
    const key = `recipe:${EXAMPLES[0].id}`;
    const { storage, restoreExamples } = await loadStore({ recipes: [], entries: { [key]: '{' } });
    await restoreExamples();
    expect(storage.entries.get(key)).toBe('{');
  });

  test('a copy of an example is not an example', async () => {
    const { recordsById, insertRecipe } = await loadStore();
    const inserted = await insertRecipe(recordsById.get(EXAMPLES[0].id), null);
    expect(inserted.value.recipe.isExample).toBe(false);
  });
});

describe('the free limit', () => {
  test('accepts five of seven concurrent inserts, not counting the examples', async () => {
    const { insertRecipe } = await loadStore();
    const results = await Promise.all(Array.from({ length: 7 }, () => insertRecipe(SOUP, null)));
    expect(results.map((result) => result.error).filter(Boolean)).toEqual(['limit-reached', 'limit-reached']);
  });

  test('does not apply with Plus', async () => {
    const { insertRecipe } = await loadStore({ recipes: generateRecipes(5, 1), hasPlus: true });
    expect((await insertRecipe(SOUP, null)).ok).toBe(true);
  });

  test('does not block editing a library that exceeds it', async () => {
    const { updateRecipe } = await loadStore({ recipes: generateRecipes(8, 1) });
    expect((await updateRecipe('lemon-loaf-1', SOUP, 'unchanged')).ok).toBe(true);
  });
});

describe('photos', () => {
  test('replacing a photo deletes the previous file', async () => {
    const { photoStorage, insertRecipe, updateRecipe } = await loadStore({ recipes: [] });
    const { value } = await insertRecipe(SOUP, PHOTO);
    await updateRecipe(value.recipe.id, SOUP, { kind: 'base64', base64: 'bmV3' });
    expect([...photoStorage.files.values()]).toEqual(['bmV3']);
  });

  test("deleting the original keeps the copy's photo", async () => {
    const { photoStorage, insertRecipe, deleteRecipe } = await loadStore({ recipes: [] });
    const original = (await insertRecipe(SOUP, PHOTO)).value;
    const copy = (await insertRecipe(original, { kind: 'stored', photoUri: original.recipe.photoUri })).value;
    await deleteRecipe(original.recipe.id);
    expect([...photoStorage.files]).toEqual([[copy.recipe.photoUri, PHOTO.base64]]);
  });

  test('a copy of a recipe whose photo file is missing has no photo', async () => {
    const { insertRecipe } = await loadStore({ recipes: [] });
    const { value } = await insertRecipe(SOUP, { kind: 'stored', photoUri: 'photos/missing.jpg' });
    expect(value.recipe.photoUri).toBeNull();
  });
});

describe('writes', () => {
  test('replaceRecord does not overwrite a later edit', async () => {
    const { recordsById, updateRecipe, replaceRecord } = await loadStore({ recipes: [SOUP] });
    await updateRecipe('soup', buildRecord({ title: 'Edited' }), 'unchanged');
    expect(await replaceRecord(recordsById.get('soup'), SOUP)).toEqual({ ok: false, error: 'recipe-changed' });
  });

  test('an update queued behind a delete does not recreate the recipe', async () => {
    const { updateRecipe, deleteRecipe, restartStore } = await loadStore({ recipes: [SOUP] });
    await Promise.all([deleteRecipe('soup'), updateRecipe('soup', SOUP, 'unchanged')]);
    expect(listTitles(await restartStore())).toEqual([]);
  });

  test('overlapping updates are stored in call order', async () => {
    const { updateRecipe, restartStore } = await loadStore({ recipes: [SOUP] });
    await Promise.all([
      updateRecipe('soup', buildRecord({ title: 'First' }), PHOTO),
      updateRecipe('soup', buildRecord({ title: 'Second' }), 'unchanged'),
    ]);
    expect(listTitles(await restartStore())).toEqual(['Second']);
  });

  test('a record that would fail validation at the next launch is refused', async () => {
    const { insertRecipe } = await loadStore();
    const inserted = await insertRecipe(buildRecord({}, [buildIngredient(Number.NaN, 'g', 'Flour')]), null);
    expect(inserted).toEqual({ ok: false, error: 'invalid-recipe' });
  });

  test('a record too large for Android to read back is refused', async () => {
    const { insertRecipe } = await loadStore();
    const inserted = await insertRecipe(buildRecord({}, Array(500).fill(buildStep('米'.repeat(2000)))), null);
    expect(inserted).toEqual({ ok: false, error: 'value-too-large' });
  });
});
