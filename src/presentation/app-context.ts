import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/application/app-stores';
import type { DraftState } from '@/application/drafts/draft-store';
import type { EntitlementState } from '@/application/entitlement/entitlement-store';
import type { AppDependencies } from '@/application/ports/app-dependencies';
import type { RecipeState } from '@/application/recipes/recipe-store';
import type { SettingsState } from '@/application/settings/settings-store';

interface AppContextValue {
  dependencies: AppDependencies;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext is null: the component is rendered outside <App>');
  return value;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

/** For event handlers that need the latest state. Rendering uses the selector hooks below. */
export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useRecipeStore<Slice>(selector: (state: RecipeState) => Slice): Slice {
  return useStore(useStores().recipeStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settingsStore, selector);
}

export function useEntitlementStore<Slice>(selector: (state: EntitlementState) => Slice): Slice {
  return useStore(useStores().entitlementStore, selector);
}

export function useDraftStore<Slice>(selector: (state: DraftState) => Slice): Slice {
  return useStore(useStores().draftStore, selector);
}

export function useHasPlus(): boolean {
  return useEntitlementStore((state) => state.entitlement.plus);
}
