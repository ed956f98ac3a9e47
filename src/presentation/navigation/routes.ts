import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RecipeTransform } from '@/domain/recipes/transform-recipe';

export type UpgradeReason = 'recipe-limit' | 'pdf' | 'send' | 'settings';

export type RouteParams = {
  RecipeList: undefined;
  RecipeView: { recipeId: string };
  /** A null `recipeId` creates a recipe. */
  RecipeEditor: { recipeId: string | null; shouldRestoreDraft?: boolean };
  Cook: { recipeId: string; displayTransform: RecipeTransform };
  Import: { fileUri: string };
  Settings: undefined;
  Upgrade: { reason: UpgradeReason };
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
