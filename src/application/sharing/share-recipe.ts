import type { RecipeRecord } from '@/domain/recipes/recipe';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { createFileName } from '@/domain/sharing/create-file-name';
import { PDF_FILE_TYPE, RECIPE_FILE_TYPE } from '@/domain/sharing/file-types';
import { getPageFormat } from '@/domain/sharing/page-format';
import { serialiseRecipeFile } from '@/domain/sharing/recipe-file';
import { type PrintOptions, renderRecipeHtml } from '@/domain/sharing/render-recipe-html';

import type { AppDependencies } from '../ports/app-dependencies';

const FILE_TYPES = { pdf: PDF_FILE_TYPE, send: RECIPE_FILE_TYPE };

export type ShareAction = keyof typeof FILE_TYPES;
export type ShareError = 'file-creation-failed' | 'share-sheet-failed';

/** `transform` and `showFractions` apply to a PDF. A recipe file always holds the stored recipe. */
interface ShareRequest extends Pick<PrintOptions, 'transform' | 'showFractions'> {
  action: ShareAction;
  record: RecipeRecord;
  /** When aborted before the file is ready, the system share sheet does not open. */
  signal: AbortSignal;
}

type ShareDependencies = Pick<AppDependencies, 'documents' | 'photoStorage' | 'regionCode'>;

async function createOutgoingFile(
  { documents, photoStorage, regionCode }: ShareDependencies,
  { action, record, transform, showFractions }: ShareRequest,
): Promise<string> {
  const { title, photoUri } = record.recipe;
  const fileName = createFileName(title, FILE_TYPES[action]);
  const photoBase64 = photoUri === null ? null : await photoStorage.readBase64(photoUri);
  if (action === 'send') return documents.createTextFile(fileName, serialiseRecipeFile(record, photoBase64));

  const pageFormat = getPageFormat(regionCode);
  const html = renderRecipeHtml(record, { transform, showFractions, photoBase64, pageFormat });
  return documents.createPdfFile(fileName, html, pageFormat);
}

/** Creates a PDF or a recipe file and opens the system share sheet with it. */
export async function shareRecipe(
  dependencies: ShareDependencies,
  request: ShareRequest,
): Promise<Result<null, ShareError>> {
  const fileUri = await createOutgoingFile(dependencies, request).catch(() => null);
  if (fileUri === null) return createFailure('file-creation-failed');
  try {
    if (!request.signal.aborted) await dependencies.documents.shareFile(fileUri, FILE_TYPES[request.action]);
    return createSuccess(null);
  } catch {
    return createFailure('share-sheet-failed');
  }
}
