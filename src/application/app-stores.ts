import { createDraftStore, type DraftStore } from './drafts/draft-store';
import { createEntitlementStore, type EntitlementStore } from './entitlement/entitlement-store';
import type { AppDependencies } from './ports/app-dependencies';
import { createRecipeStore, type RecipeStore } from './recipes/recipe-store';
import { createSettingsStore, type SettingsStore } from './settings/settings-store';
import { createWriteQueue } from './storage/write-queue';

export interface AppStores {
  recipeStore: RecipeStore;
  settingsStore: SettingsStore;
  entitlementStore: EntitlementStore;
  draftStore: DraftStore;
}

export function createAppStores(dependencies: AppDependencies): AppStores {
  const storeDependencies = { ...dependencies, enqueueWrite: createWriteQueue() };
  const entitlementStore = createEntitlementStore(storeDependencies);
  const hasPlus = (): boolean => entitlementStore.getState().entitlement.plus;
  return {
    recipeStore: createRecipeStore({ ...storeDependencies, hasPlus }),
    settingsStore: createSettingsStore(storeDependencies),
    entitlementStore,
    draftStore: createDraftStore(storeDependencies),
  };
}

/** Loads the recipes last, so that the list first renders with the correct theme and limit. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.settingsStore.getState().loadSettings(),
    stores.entitlementStore.getState().loadEntitlement(),
    stores.draftStore.getState().loadDrafts(),
  ]);
  await stores.recipeStore.getState().loadRecipes();
}
