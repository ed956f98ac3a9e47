import type { RecipeStoreError } from '@/application/recipes/recipe-store';

/** 'limit-reached' has no message, because it leads to Upgrade. */
export const STORAGE_ERROR_MESSAGES: Record<Exclude<RecipeStoreError, 'limit-reached'>, string> = {
  'write-failed': "That couldn't be saved, so nothing has changed. Free up some space and try again.",
  'photo-write-failed': "The photo couldn't be saved, so nothing has changed. Free up some space and try again.",
  'value-too-large': 'This recipe is too long to save. Try splitting it in two.',
  'invalid-recipe': "This recipe has an amount or some text that's too big to save.",
  'library-not-loaded': "Your recipes haven't loaded, so nothing can be added yet.",
  'recipe-not-found': 'This recipe has been deleted.',
  'recipe-changed': "The recipe has changed since then, so it's been left as it is.",
};
