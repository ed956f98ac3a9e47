import { buildIngredient, buildRecord } from '@dev/recipe-builders';
import { launchRecipeStore } from '@dev/testing/launch-recipe-store';
import { createTestDependencies } from '@dev/testing/test-dependencies';

const ORIGINAL = buildRecord({ title: 'Soup', photoUri: 'photos/soup.jpg' }, [buildIngredient(200, 'g', 'Leeks')]);
const CHANGED = buildRecord({ ...ORIGINAL.recipe, servings: 8 }, [buildIngredient(400, 'g', 'Leeks')]);
const NEW_PHOTO = { kind: 'base64', base64: 'bmV3' };

const OPERATIONS = {
  save: (state) => state.updateRecipe('soup', CHANGED, NEW_PHOTO),
  'photo removal': (state) => state.updateRecipe('soup', CHANGED, null),
  'Apply or Undo': (state) => state.replaceRecord(state.recordsById.get('soup'), CHANGED),
  copy: (state) => state.insertRecipe(CHANGED, { kind: 'stored', photoUri: 'photos/soup.jpg' }),
  import: (state) => state.insertRecipe(CHANGED, NEW_PHOTO),
  delete: (state) => state.deleteRecipe('soup'),
};

function createSeededDependencies() {
  const dependencies = createTestDependencies({ recipes: [ORIGINAL] });
  dependencies.photoStorage.files.set('photos/soup.jpg', 'b2xk');
  return dependencies;
}

/** Makes call number `callNumber` of the storage or photo method `methodName` reject. */
function injectFailure({ storage, photoStorage }, methodName, callNumber = 1) {
  const port = methodName in storage ? storage : photoStorage;
  const originalMethod = port[methodName];
  let callCount = 0;
  port[methodName] = (...parameters) => {
    callCount += 1;
    return callCount === callNumber
      ? Promise.reject(new Error(`Injected ${methodName} failure`))
      : originalMethod(...parameters);
  };
}

describe.each([
  ['save', 'savePhoto'],
  ['save', 'setItem'],
  ['photo removal', 'setItem'],
  ['Apply or Undo', 'setItem'],
  ['copy', 'readBase64'],
  ['copy', 'savePhoto'],
  ['copy', 'setItem'],
  ['import', 'savePhoto'],
  ['import', 'setItem'],
  ['delete', 'removeItem'],
])('%s with a failing %s', (operationName, methodName) => {
  let dependencies, store, result;

  beforeEach(async () => {
    dependencies = createSeededDependencies();
    store = await launchRecipeStore(dependencies);
    injectFailure(dependencies, methodName);
    result = await OPERATIONS[operationName](store.getState());
  });

  test('returns an error', () => {
    expect(result.ok).toBe(false);
  });

  test('keeps the previous state in memory', () => {
    expect([...store.getState().recordsById.values()]).toEqual([ORIGINAL]);
  });

  test('leaves the original recipe after a restart', async () => {
    expect([...(await launchRecipeStore(dependencies)).getState().recordsById.values()]).toEqual([ORIGINAL]);
  });

  test('leaves only the original photo', () => {
    expect([...dependencies.photoStorage.files]).toEqual([['photos/soup.jpg', 'b2xk']]);
  });
});

test('a save whose previous photo cannot be deleted is wholly new after a restart', async () => {
  const dependencies = createSeededDependencies();
  injectFailure(dependencies, 'deletePhoto');
  await OPERATIONS.save((await launchRecipeStore(dependencies)).getState());

  const { recipe } = (await launchRecipeStore(dependencies)).getState().recordsById.get('soup');
  expect([recipe.servings, dependencies.photoStorage.files.get(recipe.photoUri)]).toEqual([8, NEW_PHOTO.base64]);
});

describe.each([
  ['savePhoto', 1],
  ['savePhoto', 2],
  ['setItem', 1],
  ['setItem', 2],
  ['setItem', 3],
])('first-launch seeding with a failing %s call number %d', (methodName, callNumber) => {
  let dependencies, store;

  beforeEach(async () => {
    dependencies = createTestDependencies();
    injectFailure(dependencies, methodName, callNumber);
    store = await launchRecipeStore(dependencies);
  });

  test('reports the failure', () => {
    expect(store.getState().hasSeedingFailed).toBe(true);
  });

  test('has both examples with their photos after a restart', async () => {
    const records = [...(await launchRecipeStore(dependencies)).getState().recordsById.values()];
    expect(records.map(({ recipe }) => dependencies.photoStorage.files.has(recipe.photoUri))).toEqual([true, true]);
  });
});
