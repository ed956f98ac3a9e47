import type { AppDependencies } from '@/application/ports/app-dependencies';
import type { KeyValueStorage } from '@/application/ports/key-value-storage';

import { createLibraryEntries, generateRecipes } from './sample-library';
import { createScenarioBilling } from './stand-ins/fake-billing';
import { createMemoryStorage } from './stand-ins/memory-storage';

const DEFAULT_ROW_COUNT = 25;

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Storage failure injected by the "storage" scenario parameter'));
}

const STORAGE_FAULTS: Record<string, Partial<KeyValueStorage>> = {
  'failing-writes': { setItem: rejectOperation, removeItem: rejectOperation },
  'failing-reads': { getAllKeys: rejectOperation },
  'pending-reads': { getAllKeys: () => new Promise(() => undefined) },
};

function createGeneratedStorage(parameters: URLSearchParams): KeyValueStorage {
  const startMs = performance.now();
  const rowCount = Number(parameters.get('rowCount') ?? DEFAULT_ROW_COUNT);
  const recipes = generateRecipes(Number(parameters.get('recipeCount')), rowCount);
  const storage = createMemoryStorage(createLibraryEntries({ recipes, hasPlus: true }));
  // The launch benchmark subtracts this duration.
  performance.measure('generate-library', { start: startMs });
  return storage;
}

/** Replaces billing with the fake and applies the scenario `parameters` listed in docs/development.md. */
export function applyScenario(dependencies: AppDependencies, parameters: URLSearchParams): AppDependencies {
  const storage = parameters.has('recipeCount') ? createGeneratedStorage(parameters) : dependencies.storage;
  return {
    ...dependencies,
    storage: { ...storage, ...STORAGE_FAULTS[parameters.get('storage') ?? ''] },
    billing: createScenarioBilling(parameters),
  };
}
