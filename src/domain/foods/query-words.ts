import { listInflections } from '../text/list-inflections';
import { normaliseSearchText } from '../text/normalise-search-text';

/** A shorter query word matches only the start of a word, because it occurs inside most names. */
const MIN_SUBSTRING_LENGTH = 3;

type MatchKind = 'word' | 'prefix' | 'substring';

interface WordPattern {
  kind: MatchKind;
  /** The literal to find in padded text. A leading or trailing space anchors it to a word boundary. */
  literal: string;
}

export interface QueryWord {
  text: string;
  /** Ordered from the strongest kind of match to the weakest. */
  patterns: WordPattern[];
  /** A literal that every pattern contains, so that one comparison rejects most texts. */
  requiredLiteral: string;
}

/** Surrounds `normalisedText` with spaces, so that each of its words has a space on both sides. */
export function padText(normalisedText: string): string {
  return ` ${normalisedText} `;
}

function findCommonPrefix(first: string, second: string): string {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length += 1;
  return first.slice(0, length);
}

function createQueryWord(text: string): QueryWord {
  const isShort = text.length < MIN_SUBSTRING_LENGTH;
  const wordForms = isShort ? [text] : listInflections(text);
  const patterns = wordForms.map((form): WordPattern => ({ kind: 'word', literal: padText(form) }));
  patterns.push({ kind: 'prefix', literal: ` ${text}` });
  if (isShort) return { text, patterns, requiredLiteral: ` ${text}` };

  patterns.push({ kind: 'substring', literal: text });
  return { text, patterns, requiredLiteral: wordForms.reduce(findCommonPrefix) };
}

export function parseQueryWords(query: string): QueryWord[] {
  const words = normaliseSearchText(query).match(/[^ ,.;:()/]+/g) ?? [];
  return words.map(createQueryWord);
}

/** Returns the strongest pattern of `queryWord` that occurs in `paddedText`. */
export function findMatchingPattern(paddedText: string, queryWord: QueryWord): WordPattern | undefined {
  return queryWord.patterns.find(({ literal }) => paddedText.includes(literal));
}
