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

export interface TransformSheetProps {
  /** The record as it was when the sheet opened, so that the sheet's own write does not change its content. */
  record: RecipeRecord;
  displayTransform: RecipeTransform;
  onTransformChange: (transform: RecipeTransform) => void;
  onClosed: () => void;
}
