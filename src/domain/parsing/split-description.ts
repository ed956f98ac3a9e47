import { hasLetter } from './clean-line';
import { LineReader } from './line-reader';
import { scanMeasurements } from './scan-measurements';
import {
  APPROXIMATION,
  createAlternation,
  DIGIT,
  PARTICIPLE,
  PREPARATION_ADVERB,
  PREPARATION_WORD,
} from './vocabulary';

export interface Description {
  name: string;
  notes: string[];
}

const BRACKETS_PATTERN = / ?[([]((?:[^()[\]]|\([^()]*\))*)(?:[)\]]|$)/g;
const CLAUSE_SEPARATOR_PATTERN = /,(?!\d)|(?<!\d),|;| [-–] |—|: |\.{2,}/g;

const ADVERBS = String.raw`(?:${PREPARATION_ADVERB}[\s-])*`;
const PREPARATION = createAlternation(`
  ${ADVERBS}${PREPARATION_WORD} (?:${PREPARATION_ADVERB}_|fresh_)+(?:ground|milled|toasted) additional
`);
const LEADING_PREPARATION_PATTERN = new RegExp(
  `^(${PREPARATION}(?:,? (?:and |or )?${PREPARATION})*),? (?!(?:and|or) )`,
  'i',
);
/** Products sold under a preparation word. */
const PREPARED_PRODUCT_PATTERN =
  /^(?:minced (?:beef|lamb|pork|turkey|chicken|veal|meat|steak)|crushed (?:red pepper|chill|ice|tomatoes|pineapple)|(?:chopped|peeled) (?:plum )?tomatoes|shredded (?:coconut|suet|wheat)|toasted sesame oil|cracked wheat|mashed potato|sliced (?:white )?bread)/i;

const REMARK_WORD = createAlternation(`
  for plus such_as like preferably ideally optional if as at_room ${APPROXIMATION} depending each weighing
  or_(?:more|less|so|to|as) to(?=_[a-z])
`);
const REMARK_PATTERN = new RegExp(
  String.raw` (?:${REMARK_WORD}(?![a-z'-])|\+ |(?:or|from|with|in) (?!00)${DIGIT}|` +
    String.raw`${ADVERBS}${PARTICIPLE}(?= *$| *\(| (?:and|or|with|in|into|to|on|for|from|then|until|fine|thin|overnight|[a-z]+(?:ly|wise))\b))`,
  'i',
);

/** Words that cannot be a name alone, so a comma after them does not end the name: "skinless, boneless chicken". */
const ADJECTIVE = createAlternation(`
  ${PREPARATION_ADVERB} [a-z-]+less (?![a-z]*(?:seed|weed))[a-z-]+ed bone_in skin_on fresh frozen ripe firm soft hard raw
  cold hot warm dry large small medium thin thick long whole lean fine coarse plain sweet mild strong light dark good
  white green yellow black brown pink organic natural free_range (?:good|high|best)_quality (?:low|full|non)_?[a-z]+ and or but
`);
const ADJECTIVE_PATTERN = new RegExp(`^${ADJECTIVE}(?:[ ,]+|$)`, 'i');
const REMARK_CLAUSE_PATTERN = new RegExp(
  String.raw`^(?:${REMARK_WORD}|${PREPARATION_ADVERB}|${PARTICIPLE}|more|any|either|not|homemade|zest|juice|rind|leaves|stalks|stems|[a-z]+less)\b|` +
    String.raw`\b(?:${PARTICIPLE}|only|parts?|reserved|discarded|left|intact|bought|on|off|out|in|into|to|at|with|from)\b|${DIGIT}`,
  'i',
);
const MAX_LIST_ITEM_WORD_COUNT = 7;

/** Replaces bracketed text with filler of the same length, so that a search skips it. */
function maskBrackets(text: string): string {
  return text.replace(BRACKETS_PATTERN, (match) => '('.repeat(match.length));
}

export function splitClauses(text: string): string[] {
  const clauses: string[] = [];
  let startIndex = 0;
  for (const separator of maskBrackets(text).matchAll(CLAUSE_SEPARATOR_PATTERN)) {
    clauses.push(text.slice(startIndex, separator.index).trim());
    startIndex = separator.index + separator[0].length;
  }
  return [...clauses, text.slice(startIndex).trim()].filter(Boolean);
}

function hasOnlyAdjectives(text: string): boolean {
  const reader = new LineReader(text.replace(BRACKETS_PATTERN, ''));
  while (reader.read(ADJECTIVE_PATTERN) !== null);
  return !hasLetter(reader.remainder);
}

/** Returns the index at which a remark with no comma before it starts: "butter for greasing". */
function findRemarkIndex(text: string): number {
  const masked = maskBrackets(text);
  const remarkIndex = REMARK_PATTERN.exec(masked)?.index ?? text.length;
  const measurement = scanMeasurements(masked.slice(0, remarkIndex)).find(
    ({ startIndex }) => masked[startIndex - 1] === ' ',
  );
  const index = measurement?.startIndex ?? remarkIndex;
  return index < text.length && hasOnlyAdjectives(text.slice(0, index)) ? text.length : index;
}

/** The name takes several clauses when it starts with adjectives or lists foods: "peanut, corn or olive oil". */
function countNameClauses(clauses: string[]): number {
  const foodIndex = clauses.findIndex((clause) => !hasOnlyAdjectives(clause));
  if (foodIndex === -1) return 1;

  for (const [offset, clause] of clauses.slice(foodIndex + 1).entries()) {
    const item = clause.replace(BRACKETS_PATTERN, '');
    const isFood =
      !REMARK_CLAUSE_PATTERN.test(item.replace(/^(?:or|and) /i, '')) &&
      !hasOnlyAdjectives(item) &&
      item.split(' ').length <= MAX_LIST_ITEM_WORD_COUNT;
    // "butter, or margarine" names a substitute, which belongs in the note.
    if (!isFood || (offset === 0 && /^or /i.test(item))) break;
    if (/(?:^| )(?:or|and|&|and\/or) /i.test(item)) return foodIndex + offset + 2;
  }
  return foodIndex + 1;
}

function splitLeadingPreparation(text: string, isPackaged: boolean): Description {
  if (isPackaged || PREPARED_PRODUCT_PATTERN.test(text)) return { name: text, notes: [] };
  const prefix = /^fresh (?!ground)/i.exec(text)?.[0] ?? '';
  const reader = new LineReader(text.slice(prefix.length));
  const preparation = reader.read(LEADING_PREPARATION_PATTERN);
  return { name: prefix + reader.remainder, notes: preparation === null ? [] : [preparation.toLowerCase()] };
}

function unwrapBrackets(text: string): string {
  const trimmed = text.replace(/^[ ,]+/, '').trim();
  const inner = /^\(([^()]*|\([^()]*\))\)$/.exec(trimmed)?.[1];
  return inner === undefined ? trimmed : unwrapBrackets(inner);
}

/**
 * Splits what follows the amount into the food's name and the remarks about it. When `isPackaged` is true, a leading
 * preparation word names the product and stays in the name: "1 can diced tomatoes".
 */
export function splitDescription(description: string, isPackaged: boolean): Description {
  const clauses = splitClauses(description);
  const nameClauseCount = clauses.length > 1 ? countNameClauses(clauses) : 1;
  const head = clauses.slice(0, nameClauseCount).join(', ');
  const remarkIndex = findRemarkIndex(head);

  const nameText = head.slice(0, remarkIndex);
  const bracketed = [...nameText.matchAll(BRACKETS_PATTERN)].map((match) => match[1] ?? '');
  const bareName = nameText.replace(BRACKETS_PATTERN, ' ').replace(/ +(?=[ ,])| *[.:]? *$/g, '');
  const { name, notes } = splitLeadingPreparation(bareName.trim(), isPackaged);
  const remarks = [...bracketed, head.slice(remarkIndex), ...clauses.slice(nameClauseCount)];
  return { name, notes: [...notes, ...remarks.map(unwrapBrackets)].filter(Boolean) };
}
