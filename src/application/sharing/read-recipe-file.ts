import { createFailure, type Result } from '@/domain/result';
import { MAX_FILE_BYTES, parseRecipeFile, type RecipeFileError } from '@/domain/sharing/recipe-file';
import type { SharedRecipeFile } from '@/domain/sharing/recipe-file-schema';

import type { Documents } from '../ports/documents';

export type ReadFileError = RecipeFileError | 'read-failed';
export type ReadFileResult = Result<SharedRecipeFile, ReadFileError>;

export async function readRecipeFile(documents: Documents, fileUri: string): Promise<ReadFileResult> {
  try {
    const text = await documents.readIncomingFile(fileUri, MAX_FILE_BYTES);
    return text === null ? createFailure('file-too-large') : parseRecipeFile(text);
  } catch {
    return createFailure('read-failed');
  }
}
