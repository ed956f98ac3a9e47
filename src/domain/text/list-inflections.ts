// The plural patterns also accept a partly typed suffix ("tomatoe", "berri"), so results stay stable between keystrokes.
const SUFFIX_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/s$/, ''],
  [/([hiosx])es?$/, '$1'],
  [/i(es?)?$/, 'y'],
  [/v(es?)?$/, 'f'],
  [/([^s])$/, '$1s'],
  [/([hiosx])$/, '$1es'],
  [/y$/, 'ies'],
  [/f$/, 'ves'],
];

/**
 * Returns lower-case `text`, then the candidate singular and plural forms of its last word. Some candidates are not
 * English words, so use them only as look-up keys.
 */
export function listInflections(text: string): string[] {
  return [...new Set([text, ...SUFFIX_RULES.map(([pattern, replacement]) => text.replace(pattern, replacement))])];
}
