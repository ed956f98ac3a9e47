import sanitiseFileName from 'sanitize-filename';

import type { FileType } from './file-types';

/** At 4 bytes a code point, the name and its extension fit in the file systems' 255 bytes. */
const MAX_BASE_NAME_CODE_POINTS = 60;
const DEFAULT_BASE_NAME = 'Recipe';

export function createFileName(title: string, { extension }: FileType): string {
  const truncatedTitle = Array.from(title).slice(0, MAX_BASE_NAME_CODE_POINTS).join('');
  const baseName = sanitiseFileName(truncatedTitle, { replacement: ' ' })
    .replace(/\s+/g, ' ')
    // A leading full stop would hide the file.
    .replace(/^[. ]+/, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
