import { normaliseSearchText } from '../text/normalise-search-text';
import { findMatchingPattern, padText, parseQueryWords, type QueryWord } from './query-words';

/** `start` is inclusive and `end` is exclusive, as in `String.prototype.slice`. */
interface MatchRange {
  start: number;
  end: number;
}

function findNormalisedRange(normalisedName: string, queryWord: QueryWord): MatchRange | null {
  const paddedName = padText(normalisedName);
  const pattern = findMatchingPattern(paddedName, queryWord);
  if (!pattern) return null;

  // The padding shifts indexes by 1, which the leading space of an anchored literal cancels.
  const start = paddedName.indexOf(pattern.literal) - (pattern.kind === 'substring' ? 1 : 0);
  return { start, end: start + pattern.literal.trim().length };
}

function mergeRanges(ranges: MatchRange[]): MatchRange[] {
  const merged: MatchRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** Returns the sorted, non-overlapping index ranges of `name` that the words of `query` match. */
export function findMatchRanges(name: string, query: string): MatchRange[] {
  const normalisedName = normaliseSearchText(name);
  // Normalising removes characters, so map each index of `name` to the normalised length up to and including it.
  const normalisedLengths = Array.from(
    { length: name.length },
    (_, index) => normaliseSearchText(name.slice(0, index + 1)).length,
  );

  const ranges = parseQueryWords(query)
    .flatMap((queryWord) => findNormalisedRange(normalisedName, queryWord) ?? [])
    .map(({ start, end }) => ({
      start: normalisedLengths.findIndex((length) => length > start),
      end: normalisedLengths.findIndex((length) => length >= end) + 1,
    }));
  return mergeRanges(ranges);
}
