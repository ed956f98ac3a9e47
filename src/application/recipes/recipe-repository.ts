import { z } from 'zod';

import { type RecipeRecord, recipeRecordSchema } from '@/domain/recipes/recipe';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import type { AppDependencies } from '../ports/app-dependencies';
import type { PhotoSource } from '../ports/photo-storage';
import { parseStoredJson, type WriteError, writeJson } from '../storage/json-storage';

const RECIPE_KEY_PREFIX = 'recipe:';
const EXAMPLES_SEEDED_KEY = 'examples-seeded';
const SCHEMA_VERSION = 1;

const storedRecordSchema = recipeRecordSchema.extend({ schemaVersion: z.literal(SCHEMA_VERSION) });

export type SaveError = WriteError | 'photo-write-failed' | 'invalid-recipe';

/** A new photo file's content. `stored` duplicates another recipe's photo. */
export type NewPhoto = PhotoSource | { kind: 'stored'; photoUri: string };

interface StoredLibrary {
  records: RecipeRecord[];
  /** Ids of records that failed validation. They stay in storage, with their photos. */
  unreadableIds: string[];
  areExamplesSeeded: boolean;
}

export interface RecipeRepository {
  loadLibrary: () => Promise<Result<StoredLibrary, 'read-failed'>>;
  /** Stores `record` and, when given, `newPhoto` as its photo. Stores both or neither. */
  saveRecord: (record: RecipeRecord, newPhoto: NewPhoto | null) => Promise<Result<RecipeRecord, SaveError>>;
  deleteRecord: (record: RecipeRecord) => Promise<Result<null, 'write-failed'>>;
  deleteUnusedPhoto: (photoUri: string | null) => Promise<void>;
  markExamplesSeeded: () => Promise<Result<null, WriteError>>;
}

export type RepositoryDependencies = Pick<AppDependencies, 'storage' | 'photoStorage' | 'createId'>;

export function createRecipeRepository({ storage, photoStorage, createId }: RepositoryDependencies): RecipeRepository {
  async function loadLibrary(): ReturnType<RecipeRepository['loadLibrary']> {
    try {
      const keys = await storage.getAllKeys();
      const entries = await storage.getItems(keys.filter((key) => key.startsWith(RECIPE_KEY_PREFIX)));
      const records: RecipeRecord[] = [];
      const unreadableIds: string[] = [];
      for (const [key, json] of entries) {
        const id = key.slice(RECIPE_KEY_PREFIX.length);
        const stored = parseStoredJson(json, storedRecordSchema);
        if (stored?.recipe.id === id) records.push({ recipe: stored.recipe, rows: stored.rows });
        else unreadableIds.push(id);
      }
      return createSuccess({ records, unreadableIds, areExamplesSeeded: keys.includes(EXAMPLES_SEEDED_KEY) });
    } catch {
      return createFailure('read-failed');
    }
  }

  async function resolvePhotoSource(newPhoto: NewPhoto): Promise<PhotoSource | null> {
    if (newPhoto.kind !== 'stored') return newPhoto;
    const base64 = await photoStorage.readBase64(newPhoto.photoUri);
    return base64 === null ? null : { kind: 'base64', base64 };
  }

  /** The value is the new file's `photoUri`, or null when `newPhoto` duplicates a file that is missing. */
  async function writePhoto(newPhoto: NewPhoto): Promise<Result<string | null, 'photo-write-failed'>> {
    const photoUri = `photos/${createId()}.jpg`;
    try {
      const source = await resolvePhotoSource(newPhoto);
      if (source === null) return createSuccess(null);
      await photoStorage.savePhoto(source, photoUri);
      return createSuccess(photoUri);
    } catch {
      await deleteUnusedPhoto(photoUri);
      return createFailure('photo-write-failed');
    }
  }

  async function writeRecord(record: RecipeRecord): Promise<Result<RecipeRecord, SaveError>> {
    // A record that fails validation here would be unreadable at the next launch.
    const validated = recipeRecordSchema.safeParse(record);
    if (!validated.success) return createFailure('invalid-recipe');

    const key = RECIPE_KEY_PREFIX + record.recipe.id;
    const written = await writeJson(storage, key, { schemaVersion: SCHEMA_VERSION, ...validated.data });
    return written.ok ? createSuccess(validated.data) : written;
  }

  async function saveRecord(record: RecipeRecord, newPhoto: NewPhoto | null): Promise<Result<RecipeRecord, SaveError>> {
    if (newPhoto === null) return writeRecord(record);

    const photo = await writePhoto(newPhoto);
    if (!photo.ok) return photo;
    const saved = await writeRecord({ ...record, recipe: { ...record.recipe, photoUri: photo.value } });
    if (!saved.ok) await deleteUnusedPhoto(photo.value);
    return saved;
  }

  async function deleteRecord({ recipe }: RecipeRecord): Promise<Result<null, 'write-failed'>> {
    try {
      await storage.removeItem(RECIPE_KEY_PREFIX + recipe.id);
    } catch {
      return createFailure('write-failed');
    }
    await deleteUnusedPhoto(recipe.photoUri);
    return createSuccess(null);
  }

  async function deleteUnusedPhoto(photoUri: string | null): Promise<void> {
    // A failure leaves an unreferenced file and affects no recipe, so it does not fail the calling operation.
    if (photoUri !== null) await photoStorage.deletePhoto(photoUri).catch(() => undefined);
  }

  return {
    loadLibrary,
    saveRecord,
    deleteRecord,
    deleteUnusedPhoto,
    markExamplesSeeded: () => writeJson(storage, EXAMPLES_SEEDED_KEY, true),
  };
}
