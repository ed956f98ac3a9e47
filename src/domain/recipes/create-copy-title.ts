import { MAX_TITLE_LENGTH } from './limits';

const COPY_SUFFIX = ' (copy)';

/** Marks `title` as a copy, unless the suffix would exceed the title limit. */
export function createCopyTitle(title: string): string {
  return title.length + COPY_SUFFIX.length > MAX_TITLE_LENGTH ? title : title + COPY_SUFFIX;
}
