import { MAX_STORED_VALUE_BYTES } from '../recipes/limits';
import type { RecipeContent, RecipeRecord } from '../recipes/recipe';

/** The storage limit of one value, less the version field that is stored with a record. */
export const MAX_RECORD_BYTES = MAX_STORED_VALUE_BYTES - '"schemaVersion":1,'.length;

const PLACEHOLDER_ID = '00000000-0000-0000-0000-000000000000';
const PLACEHOLDER_TIMESTAMP = new Date(0).toISOString();

/** Returns the UTF-8 size of the JSON record that storing `content` creates. */
export function measureRecordBytes(content: RecipeContent, hasPhoto: boolean): number {
  const record: RecipeRecord = {
    recipe: {
      ...content.recipe,
      id: PLACEHOLDER_ID,
      photoUri: hasPhoto ? `photos/${PLACEHOLDER_ID}.jpg` : null,
      isExample: false,
      createdAt: PLACEHOLDER_TIMESTAMP,
      updatedAt: PLACEHOLDER_TIMESTAMP,
    },
    rows: content.rows.map((row, position) => ({ ...row, id: PLACEHOLDER_ID, recipeId: PLACEHOLDER_ID, position })),
  };
  return new TextEncoder().encode(JSON.stringify(record)).length;
}
