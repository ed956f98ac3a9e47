import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { IngredientRow } from '@/domain/recipes/row';
import type { RecipeTransform } from '@/domain/recipes/transform-recipe';

export interface RecipeViewActions {
  goBack: () => void;
  openEditor: () => void;
  openShareSheet: () => void;
  openScaleSheet: () => void;
  openConversionSheet: (row: IngredientRow) => void;
  changeTransform: (transform: RecipeTransform) => void;
}

export interface RecipeViewPartProps {
  record: RecipeRecord;
  actions: RecipeViewActions;
}
