import { isMeasuredUnit, type Size, UNIT_CODES, type UnitCode, UNITS } from '../quantities/units';
import type { LineReader } from './line-reader';
import { DIGIT, PORTION_ADJECTIVE, PORTION_NOUN, SIZE_WORD, VAGUE_NOUN } from './vocabulary';

/** What lies between a count and the food: the "large (14 oz) cans of" in "2 large (14 oz) cans of beans". */
export interface Portion {
  size: Size | null;
  unit: UnitCode;
  /** The portion noun as written, whether or not it is a unit. */
  noun: string | null;
  /** The words that `size` and `unit` do not hold. */
  note: string;
}

const NAMED_UNITS = new Map(
  UNIT_CODES.filter((unit) => !isMeasuredUnit(unit) && unit !== 'count').flatMap((unit): [string, UnitCode][] => [
    [UNITS[unit].label, unit],
    [UNITS[unit].pluralLabel, unit],
  ]),
);

const SIZE_PATTERN = new RegExp(`^(${SIZE_WORD}),?(?= )(?! (?:or|to|and) )`, 'i');
const SIZE_RANGE_PATTERN = new RegExp(
  String.raw`^${SIZE_WORD}(?:[ -](?:or|to)[ -]|[/-])(?:${DIGIT}\S* )?${SIZE_WORD}(?= )`,
  'i',
);
const ADJECTIVE_PATTERN = new RegExp(`^(${PORTION_ADJECTIVE}),?(?= )`, 'i');
const NOUN_PATTERN = new RegExp(
  String.raw`^(${[...NAMED_UNITS.keys()].join('|')}|${PORTION_NOUN}|${VAGUE_NOUN}(?:e?s)?)(?:\(e?s\)|\.)?(?=[ ,/])`,
  'i',
);
/** Foods whose names start with a portion noun. */
const NOUN_NAME_PATTERN =
  /^(?:rib[ -](?:eye|roast|of beef)|(?:strip|cube) steak|pot (?:roast|barley)|glass noodle|bottle gourd|stem ginger|leaf (?:lettuce|spinach|gelatin))/i;
const BRACKETED_PATTERN = /^\( ?([^()]*?) ?\)/;
const DIMENSIONS_PATTERN = new RegExp(
  String.raw`^${DIGIT}(?:${DIGIT}|[./])*(?:["”″]|- (?:to|or) |-? ?(?:x|×|by)[ -]?(?=\d))`,
  'i',
);
const DIMENSION_WORD_PATTERN = /^-?(?:thick|long|wide|diameter|sized?)\b/i;
/** After the noun there must be a food: "4 cloves, crushed" is the spice. */
const NO_FOOD_PATTERN = /^(?:$|[,;]|(?:or|and|for|to|plus)\b)/i;

export function findNamedUnit(word: string): UnitCode | null {
  return NAMED_UNITS.get(word.toLowerCase()) ?? null;
}

function parseSize(word: string): Size {
  if (/^s/i.test(word)) return 'small';
  if (/^m/i.test(word)) return 'medium';
  return /^[lb]/i.test(word) ? 'large' : 'xlarge';
}

/** Reads a pack size or dimensions as written: "400g/14oz", "9x13-inch", "1cm-thick". */
function readPackSize(reader: LineReader): string | null {
  const text = reader.remainder;
  const readPart = (): unknown => reader.read(DIMENSIONS_PATTERN) ?? reader.readMeasurement();
  const readNextPart = (): unknown => {
    reader.read(/^[/x×]/);
    return readPart();
  };
  if (readPart() === null) return null;
  while (reader.tryRead(readNextPart) !== null);
  reader.read(DIMENSION_WORD_PATTERN);
  return reader.getTextSince(text);
}

/** Reads the pack size in "2 cans (14 oz) beans", "2 cans, 14 oz each, beans" or "1 tin 400g beans". */
function readPackSizeAfterNoun(reader: LineReader): string | null {
  return (
    reader.read(BRACKETED_PATTERN) ??
    reader.tryRead(() => {
      reader.read(/^[,/]/);
      const packSize = readPackSize(reader);
      const suffix = reader.read(/^(each\b|),?/i) ?? '';
      return packSize && `${packSize} ${suffix}`.trim();
    })
  );
}

function readModifiers(reader: LineReader, allowAdjectives: boolean): { size: Size | null; words: string[] } {
  const words: string[] = [];
  let size: Size | null = null;
  for (;;) {
    const word = reader.read(BRACKETED_PATTERN) ?? readPackSize(reader) ?? reader.read(SIZE_RANGE_PATTERN);
    const sizeWord: string | null = word === null && size === null ? reader.read(SIZE_PATTERN) : null;
    if (sizeWord !== null) {
      size = parseSize(sizeWord);
      continue;
    }
    const modifier = word ?? (allowAdjectives ? reader.read(ADJECTIVE_PATTERN) : null);
    if (modifier === null) return { size, words };
    words.push(modifier);
  }
}

function readPortionWithNoun(reader: LineReader): Portion | null {
  const { size, words } = readModifiers(reader, true);
  const noun = NOUN_NAME_PATTERN.test(reader.remainder) ? null : reader.read(NOUN_PATTERN);
  if (noun === null) return null;
  const packSize = readPackSizeAfterNoun(reader);
  if (NO_FOOD_PATTERN.test(reader.remainder)) return null;

  const unit = findNamedUnit(noun);
  const note = [...words, packSize, unit === null ? noun : null].filter(Boolean).join(' ');
  return { size, unit: unit ?? 'count', noun, note };
}

export function readPortion(reader: LineReader): Portion {
  const portion = reader.tryRead(() => readPortionWithNoun(reader));
  if (portion !== null) return portion;
  const { size, words } = readModifiers(reader, false);
  return { size, unit: 'count', noun: null, note: words.join(' ') };
}
