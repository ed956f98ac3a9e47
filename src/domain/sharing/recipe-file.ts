import { z } from 'zod';

import type { RecipeRecord } from '../recipes/recipe';
import { createFailure, createSuccess, type Result } from '../result';
import { isPhotoData } from './photo-data';
import { FORMAT_VERSION, recipeFileSchema, type SharedRecipeFile } from './recipe-file-schema';
import { MAX_RECORD_BYTES, measureRecordBytes } from './record-size';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** Reserves `MAX_RECORD_BYTES`, so that re-exporting an imported recipe never exceeds `MAX_FILE_BYTES`. */
const MAX_PHOTO_BASE64_LENGTH = MAX_FILE_BYTES - MAX_RECORD_BYTES;

export type RecipeFileError =
  | 'file-too-large'
  | 'empty-file'
  | 'not-a-recipe-file'
  | 'damaged-file'
  | 'newer-version'
  | 'unknown-version'
  | 'missing-title'
  | 'invalid-servings'
  | 'invalid-quantity'
  | 'unknown-unit'
  | 'unknown-colour'
  | 'invalid-row'
  | 'text-too-long'
  | 'too-many-rows'
  | 'recipe-too-large'
  | 'invalid-photo'
  | 'photo-too-large';

const ERRORS_BY_FIELD: Partial<Record<PropertyKey, RecipeFileError>> = {
  formatVersion: 'unknown-version',
  title: 'missing-title',
  servings: 'invalid-servings',
  unitSystem: 'unknown-unit',
  rowColourDefault: 'unknown-colour',
  rows: 'invalid-row',
  quantity: 'invalid-quantity',
  quantityMax: 'invalid-quantity',
  unit: 'unknown-unit',
  size: 'unknown-unit',
  colour: 'unknown-colour',
  photoBase64: 'invalid-photo',
};

const versionSchema = z.object({ formatVersion: z.unknown().optional() });

/** Maps a validation issue to the error of the innermost field on its path that has one. */
function classifyIssue(issue: z.core.$ZodIssue): RecipeFileError | undefined {
  if (issue.code === 'too_big' && issue.origin === 'string') return 'text-too-long';
  if (issue.code === 'too_big' && issue.origin === 'array') return 'too-many-rows';
  return issue.path.map((field) => ERRORS_BY_FIELD[field]).findLast(Boolean);
}

function parseJson(text: string): Result<unknown, RecipeFileError> {
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === '') return createFailure('empty-file');
  try {
    return createSuccess<unknown>(JSON.parse(json));
  } catch {
    return createFailure(json.includes('formatVersion') ? 'damaged-file' : 'not-a-recipe-file');
  }
}

/** Validates the text of a recipe file. The value's rows are in display order, and it always fits in storage. */
export function parseRecipeFile(text: string): Result<SharedRecipeFile, RecipeFileError> {
  if (text.length > MAX_FILE_BYTES) return createFailure('file-too-large');
  const json = parseJson(text);
  if (!json.ok) return json;

  const formatVersion = versionSchema.safeParse(json.value).data?.formatVersion;
  if (formatVersion === undefined) return createFailure('not-a-recipe-file');
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) return createFailure('newer-version');

  const { data: file, error } = recipeFileSchema.safeParse(json.value);
  if (error) return createFailure(error.issues.map(classifyIssue)[0] ?? 'damaged-file');
  if ((file.photoBase64?.length ?? 0) > MAX_PHOTO_BASE64_LENGTH) return createFailure('photo-too-large');
  if (measureRecordBytes(file, file.photoBase64 !== null) > MAX_RECORD_BYTES) return createFailure('recipe-too-large');
  return createSuccess(file);
}

/** Omits a `photoBase64` that is not an image, so that a corrupt photo file does not make the recipe unreadable. */
export function serialiseRecipeFile(record: RecipeRecord, photoBase64: string | null): string {
  const { id, photoUri, ...recipe } = record.recipe;
  const file: SharedRecipeFile = {
    formatVersion: FORMAT_VERSION,
    recipe,
    rows: record.rows,
    photoBase64: photoBase64 !== null && isPhotoData(photoBase64) ? photoBase64 : null,
  };
  return JSON.stringify(file);
}
