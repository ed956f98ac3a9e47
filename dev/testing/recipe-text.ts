import { parseRecipeText } from '@/domain/parsing/parse-recipe-text';

export const PARSE_OPTIONS = { unitSystem: null, defaultUnitSystem: 'metric' } as const;

/** Returns the parsed recipe, or undefined when `text` is rejected. */
export function parseText(text: string, options = {}) {
  return parseRecipeText(text, { ...PARSE_OPTIONS, ...options }).value;
}

/** Lists each parsed row as "kind: name or text". */
export function listRows(text: string) {
  return parseText(text).rows.map((row) => `${row.kind}: ${row.name ?? row.text}`);
}

export function joinLines(...lines: string[]) {
  return lines.join('\n');
}
