import { type Amount, createAmount, type NumericAmount } from '../quantities/amount';
import { UNITS, type UnitSystem } from '../quantities/units';
import { LineReader } from './line-reader';
import { parsePastedQuantity } from './parse-pasted-quantity';
import { readMeasuredAmount } from './read-measured-amount';
import { readPortion } from './read-portion';
import { replaceNumberWords, startsWithNumericName } from './replace-number-words';
import {
  APPROXIMATION,
  createAlternation,
  DIGIT,
  FILL_WORD,
  NUMBER_START_PATTERN,
  PACKAGE_NOUN,
  PREPARATION_ADVERB,
  QUANTITY,
  SIZE_WORD,
  VAGUE_NOUN,
} from './vocabulary';

export interface LeadingAmount {
  amount: Amount;
  notes: string[];
  /** The rest of the line, from the food onwards. */
  description: string;
}

export const NO_AMOUNT: Amount = { quantity: null, quantityText: null, unit: 'count', size: null };

const PART = createAlternation('juice zest rind peel seeds leaves kernels pulp flesh meat yolks? whites?');
const PART_MODIFIER = createAlternation(
  `${PREPARATION_ADVERB} ${PART} the and & fresh grated pared squeezed strained scraped`,
);
const PART_PATTERN = new RegExp(`^((?:${PART_MODIFIER},? )*${PART}(?: only| scraped)?) (?:of |from )?`, 'i');
const QUALIFIER_PATTERN = new RegExp(
  String.raw`^(?:${APPROXIMATION}|(?:an? )?${FILL_WORD}|up to|at least|just (?:under|over)|another|plus|or)(?![a-z])`,
  'i',
);
const LABEL_PATTERN = /^\(?(optional|(?:for|to) [a-z ]{3,20}(?=[:)])|garnish(?=:))[:),]* /i;

const MEASURE = String.raw`(?:(?:tea|table|dessert) ?spoon|tsp|tbs|cup|pint|quart\b|gallon|pound|ounce|fl\b|lit(?:re|er)|kilo)`;
const MEASURE_MODIFIER = String.raw`(?:${FILL_WORD}|${SIZE_WORD}|US|UK|imperial)`;
const MODIFIED_MEASURE_PATTERN = new RegExp(
  String.raw`^(${DIGIT}(?:${DIGIT}|[ ./–-]|to )*)\(?(${MEASURE_MODIFIER})\)? (?=${MEASURE})`,
  'i',
);
const SINGLE_MEASURE_PATTERN = new RegExp(
  String.raw`^(?:an? (?=(?:${MEASURE_MODIFIER} )?${MEASURE})|(?=${FILL_WORD} ${MEASURE}p?\b|${MEASURE}p? of ))`,
  'i',
);

const COUNT_PATTERN = new RegExp(`^${QUANTITY}`, 'i');
const COUNT_END_PATTERN = /^(?: (?!%|percent|per cent|hundred|thousand|dozen)|[(×*]|x[ \d]|[a-z]{3})/i;
const DIMENSIONS_PATTERN =
  /^\d+(?:[x×]\d+[ -]?(?:in|cm|")| ?[x×] ?\d+[ -]?(?:inch|in|cm|") (?:\S+ )?(?:pan|tin|dish|tray)\b)/i;
/** "1 500 g flour" is either 1,500 g or one pack of 500 g. */
const AMBIGUOUS_THOUSANDS_PATTERN = /^1 \d{3} ?(?:g|ml)\b/i;
/** The count in "12 1/4-inch slices", which otherwise reads as a length of 12¼ inches. */
const COUNT_BEFORE_LENGTH_PATTERN = /^\d+(?= (?:\d\/\d|[¼-¾⅐-⅞])[ -]?(?:inch|in|cm)\b\S* (?:thick )?[a-z]+s\b)/i;
/** The count in "2 - 15 oz cans", which otherwise reads as a range of 2 to 15 oz. */
const COUNT_BEFORE_PACK_PATTERN = new RegExp(
  String.raw`^([1-4]) ?[-–] ?(?=(?:\d\d|[6-9])[\d.]*[ -]?[a-z]+\.? ${PACKAGE_NOUN}(?:e?s)?\b)`,
  'i',
);
const VAGUE_COUNT_PATTERN =
  /^(?:(?:a )?(?:few|couple(?: of)?)|a little(?! gem)(?: bit of)?|several|some|plenty of|lots of)(?= )/i;
const VAGUE_NOUN_PATTERN = new RegExp(`^(?:${VAGUE_NOUN}|knob|drop)$`, 'i');

function createResult(amount: Amount, notes: (string | null)[], reader: LineReader): LeadingAmount {
  reader.read(/^(?:of (?:the |an? )?|[-–—:,.] )/i);
  return { amount, notes: notes.filter((note) => note !== null), description: reader.remainder };
}

/** After a weight or volume, a portion is only a remark: the "tin" of "400g tin tomatoes". */
function readMeasuredRemarks(reader: LineReader, amount: NumericAmount): LeadingAmount {
  reader.read(/^\(s\)/i);
  const bracketed = reader.read(/^[([] ?([^()[\]]*?) ?[)\]]/);
  const text = reader.remainder;
  const { noun, size } = readPortion(reader);
  // In "1 tsp medium curry powder" the size word is part of the name.
  if (noun === null && size === 'medium' && UNITS[amount.unit].dimension === 'volume') reader.remainder = text;
  return createResult(amount, [bracketed, reader.getTextSince(text)], reader);
}

function readCountText(reader: LineReader): string | null {
  const countText = COUNT_PATTERN.exec(reader.remainder)?.[0];
  if (countText === undefined || !COUNT_END_PATTERN.test(reader.remainder.slice(countText.length))) return null;
  const isMeasurement = DIMENSIONS_PATTERN.test(reader.remainder) || reader.peekMeasurement() !== null;
  return isMeasurement ? null : reader.read(COUNT_PATTERN);
}

function selectUnitSystem(modifier: string | undefined): UnitSystem | null {
  if (modifier?.toLowerCase() === 'us') return 'us';
  return /^(?:uk|imperial)$/i.test(modifier ?? '') ? 'uk' : null;
}

function readNumericAmount(text: string, unitSystem: UnitSystem): LeadingAmount | null {
  const numericText = replaceNumberWords(text)
    .replace(SINGLE_MEASURE_PATTERN, '1 ')
    .replace(/^(\d{1,2}) (?=0\d\d)/, '$1');
  if (!NUMBER_START_PATTERN.test(numericText) || startsWithNumericName(numericText)) return null;

  const modifier = MODIFIED_MEASURE_PATTERN.exec(numericText)?.[2];
  const statedSystem = selectUnitSystem(modifier);
  const reader = new LineReader(numericText);
  const packCountText = reader.read(COUNT_BEFORE_PACK_PATTERN) ?? reader.read(COUNT_BEFORE_LENGTH_PATTERN);
  if (packCountText === null) {
    const measureReader = new LineReader(numericText.replace(MODIFIED_MEASURE_PATTERN, '$1'));
    const amount = readMeasuredAmount(measureReader, statedSystem ?? unitSystem);
    if (amount !== null) return addNote(statedSystem ? null : modifier, readMeasuredRemarks(measureReader, amount));
  }

  const range = parsePastedQuantity(packCountText ?? readCountText(reader) ?? '');
  if (range === null) return null;
  reader.read(/^(?:x(?=[ \d(])(?! large)|[×*])/i);
  const { size, unit, noun, note } = readPortion(reader);
  if (noun === null && AMBIGUOUS_THOUSANDS_PATTERN.test(numericText)) return null;
  return createResult({ ...NO_AMOUNT, ...range, size, unit }, [note], reader);
}

/** Reads an amount that has no number: "a pinch of", "a few sprigs", "an", "2cm piece of". */
function readImpliedAmount(text: string): LeadingAmount | null {
  const reader = new LineReader(text);
  const vagueCount = reader.read(VAGUE_COUNT_PATTERN);
  const hasArticle = reader.read(/^an? /i) !== null;
  const portionText = reader.remainder;
  const { size, unit, noun, note } = readPortion(reader);

  if (vagueCount !== null) {
    return createResult({ ...NO_AMOUNT, quantityText: vagueCount.toLowerCase(), size, unit }, [note], reader);
  }
  if (VAGUE_NOUN_PATTERN.test(noun ?? '') && !/\d/.test(note)) {
    return createResult({ ...NO_AMOUNT, quantityText: reader.getTextSince(text).toLowerCase() }, [], reader);
  }
  // "a selection of cheeses" is not one of anything.
  if (hasArticle && noun === null && /^(?:\S+ ){1,2}of /i.test(reader.remainder)) return null;
  if (hasArticle || noun?.toLowerCase() === UNITS[unit].label) {
    return createResult({ ...createAmount(1, unit), size }, [note], reader);
  }
  const isLength = new LineReader(text).peekMeasurement()?.isLength;
  const isPortion = isLength ?? (noun !== null || (size !== null && size !== 'medium'));
  return isPortion ? createResult(NO_AMOUNT, [reader.getTextSince(portionText)], reader) : null;
}

function addNote(note: string | null | undefined, result: LeadingAmount | null): LeadingAmount | null {
  return result && note ? { ...result, notes: [note, ...result.notes] } : result;
}

function readQualifiedAmount(text: string, unitSystem: UnitSystem): LeadingAmount | null {
  const reader = new LineReader(text);
  const qualifier = reader.read(QUALIFIER_PATTERN)?.toLowerCase().replace(/[~≈]/, 'about').replace(/^an? /, '');
  const qualified =
    qualifier === undefined ? null : addNote(qualifier, readNumericAmount(reader.remainder, unitSystem));
  return qualified ?? readNumericAmount(text, unitSystem);
}

/** Reads "Juice of 1 lime" as 1 lime with the note "juice". */
function readPartAmount(text: string, unitSystem: UnitSystem): LeadingAmount | null {
  const reader = new LineReader(text);
  const part = reader.read(PART_PATTERN);
  if (part === null) return null;
  const result = readQualifiedAmount(reader.remainder, unitSystem) ?? readImpliedAmount(reader.remainder);
  return result?.description ? addNote(part.toLowerCase(), result) : null;
}

/** Splits the amount from the start of a normalised line. `amount` is `NO_AMOUNT` when the line starts with none. */
export function readLeadingAmount(line: string, unitSystem: UnitSystem): LeadingAmount {
  const reader = new LineReader(line);
  const label = reader.read(LABEL_PATTERN)?.toLowerCase() ?? null;
  const text = reader.remainder;
  const result = readQualifiedAmount(text, unitSystem) ?? readPartAmount(text, unitSystem) ?? readImpliedAmount(text);
  return addNote(label, result) ?? { amount: NO_AMOUNT, notes: label === null ? [] : [label], description: text };
}
