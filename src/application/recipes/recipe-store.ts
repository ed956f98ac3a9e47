import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Example, EXAMPLES } from '@/domain/recipes/examples';
import { FREE_RECIPE_LIMIT } from '@/domain/recipes/limits';
import type { Recipe, RecipeContent, RecipeRecord } from '@/domain/recipes/recipe';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import type { EnqueueWrite } from '../storage/write-queue';
import {
  createRecipeRepository,
  type NewPhoto,
  type RepositoryDependencies,
  type SaveError,
} from './recipe-repository';

type InsertError = SaveError | 'limit-reached' | 'library-not-loaded';
type UpdateError = SaveError | 'recipe-not-found';
type ReplaceError = SaveError | 'recipe-changed';
export type RecipeStoreError = InsertError | UpdateError | ReplaceError;

export interface RecipeState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Iterates from the oldest recipe to the newest. */
  recordsById: ReadonlyMap<string, RecipeRecord>;
  unreadableIds: readonly string[];
  hasSeedingFailed: boolean;

  /** True when adding a recipe requires Plus. */
  isAtLimit: () => boolean;
  loadRecipes: () => Promise<void>;
  /** The only way to add a new, pasted, copied or imported recipe. Enforces the free limit and assigns new ids. */
  insertRecipe: (content: RecipeContent, photo: NewPhoto | null) => Promise<Result<RecipeRecord, InsertError>>;
  /** `photo` is 'unchanged', a replacement, or null to remove the photo. */
  updateRecipe: (
    id: string,
    content: RecipeContent,
    photo: NewPhoto | null | 'unchanged',
  ) => Promise<Result<RecipeRecord, UpdateError>>;
  /** Compare-and-swap for Apply and Undo: stores `replacement` only while `expected` is still the stored record. */
  replaceRecord: (expected: RecipeRecord, replacement: RecipeRecord) => Promise<Result<RecipeRecord, ReplaceError>>;
  deleteRecipe: (id: string) => Promise<Result<null, 'write-failed'>>;
  /** Adds the missing examples. The value is their count. */
  restoreExamples: () => Promise<Result<number, InsertError>>;
}

export type RecipeStore = StoreApi<RecipeState>;

interface RecipeStoreDependencies extends RepositoryDependencies {
  enqueueWrite: EnqueueWrite;
  hasPlus: () => boolean;
}

/** Counts the recipes that the free limit applies to. */
export function selectOwnRecipeCount({ recordsById }: RecipeState): number {
  return recordsById.size - EXAMPLES.filter(({ id }) => recordsById.has(id)).length;
}

/** An unreadable example is not missing, because restoring it would overwrite the stored record. */
export function listMissingExamples({ recordsById, unreadableIds }: RecipeState): Example[] {
  return EXAMPLES.filter(({ id }) => !recordsById.has(id) && !unreadableIds.includes(id));
}

function getSortKey({ recipe }: RecipeRecord): string {
  return recipe.createdAt + recipe.id;
}

export function createRecipeStore(dependencies: RecipeStoreDependencies): RecipeStore {
  const { createId, enqueueWrite, hasPlus } = dependencies;
  const repository = createRecipeRepository(dependencies);

  function buildRecord(
    content: RecipeContent,
    identity: Pick<Recipe, 'id' | 'photoUri' | 'isExample' | 'createdAt'>,
  ): RecipeRecord {
    return {
      recipe: { ...content.recipe, ...identity, updatedAt: new Date().toISOString() },
      rows: content.rows.map((row, position) => ({ ...row, id: createId(), recipeId: identity.id, position })),
    };
  }

  return createStore<RecipeState>((setState, getState) => {
    function isAtLimit(): boolean {
      return !hasPlus() && selectOwnRecipeCount(getState()) >= FREE_RECIPE_LIMIT;
    }

    async function commitRecord(
      record: RecipeRecord,
      photo: NewPhoto | null,
    ): Promise<Result<RecipeRecord, SaveError>> {
      const saved = await repository.saveRecord(record, photo);
      if (saved.ok) setState({ recordsById: new Map(getState().recordsById).set(record.recipe.id, saved.value) });
      return saved;
    }

    async function addMissingExamples(): Promise<Result<number, SaveError>> {
      const examples = listMissingExamples(getState());
      for (const example of examples) {
        const identity = { id: example.id, photoUri: null, isExample: true, createdAt: new Date().toISOString() };
        const saved = await commitRecord(buildRecord(example, identity), { kind: 'example', cover: example.cover });
        if (!saved.ok) return saved;
      }
      const marked = await repository.markExamplesSeeded();
      if (!marked.ok) return marked;
      setState({ hasSeedingFailed: false });
      return createSuccess(examples.length);
    }

    return {
      loadStatus: 'loading',
      recordsById: new Map(),
      unreadableIds: [],
      hasSeedingFailed: false,
      isAtLimit,

      loadRecipes: () =>
        enqueueWrite(async () => {
          setState({ loadStatus: 'loading' });
          const library = await repository.loadLibrary();
          if (!library.ok) {
            setState({ loadStatus: 'failed' });
            return;
          }

          const { records, unreadableIds, areExamplesSeeded } = library.value;
          records.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
          setState({ recordsById: new Map(records.map((record) => [record.recipe.id, record])), unreadableIds });
          const hasSeedingFailed = !areExamplesSeeded && !(await addMissingExamples()).ok;
          setState({ loadStatus: 'ready', hasSeedingFailed });
        }),

      insertRecipe: (content, photo) =>
        enqueueWrite(async () => {
          if (getState().loadStatus !== 'ready') return createFailure('library-not-loaded');
          if (isAtLimit()) return createFailure('limit-reached');
          const identity = { id: createId(), photoUri: null, isExample: false, createdAt: new Date().toISOString() };
          return commitRecord(buildRecord(content, identity), photo);
        }),

      updateRecipe: (id, content, photo) =>
        enqueueWrite(async () => {
          const previous = getState().recordsById.get(id);
          if (!previous) return createFailure('recipe-not-found');

          const { photoUri, isExample, createdAt } = previous.recipe;
          if (photo === 'unchanged')
            return commitRecord(buildRecord(content, { id, photoUri, isExample, createdAt }), null);

          const saved = await commitRecord(buildRecord(content, { id, photoUri: null, isExample, createdAt }), photo);
          if (saved.ok) await repository.deleteUnusedPhoto(photoUri);
          return saved;
        }),

      replaceRecord: (expected, replacement) =>
        enqueueWrite(async () => {
          if (getState().recordsById.get(expected.recipe.id) !== expected) return createFailure('recipe-changed');
          const recipe = { ...replacement.recipe, updatedAt: new Date().toISOString() };
          return commitRecord({ recipe, rows: replacement.rows }, null);
        }),

      deleteRecipe: (id) =>
        enqueueWrite(async () => {
          const record = getState().recordsById.get(id);
          if (!record) return createSuccess(null);

          const deleted = await repository.deleteRecord(record);
          if (!deleted.ok) return deleted;
          const recordsById = new Map(getState().recordsById);
          recordsById.delete(id);
          setState({ recordsById });
          return deleted;
        }),

      restoreExamples: () =>
        enqueueWrite(async () => {
          if (getState().loadStatus !== 'ready') return createFailure('library-not-loaded');
          if (listMissingExamples(getState()).length > 0 && isAtLimit()) return createFailure('limit-reached');
          return addMissingExamples();
        }),
    };
  });
}
