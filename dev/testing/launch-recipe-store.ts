import { createAppStores, loadAppStores } from '@/application/app-stores';

import type { TestDependencies } from './test-dependencies';

/** Creates and loads the stores, as a launch does, and returns the recipe store. A second call is a restart. */
export async function launchRecipeStore(dependencies: TestDependencies) {
  const stores = createAppStores(dependencies);
  await loadAppStores(stores);
  return stores.recipeStore;
}
