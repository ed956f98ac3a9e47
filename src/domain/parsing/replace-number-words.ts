import { parseQuantity } from '../quantities/parse-quantity';
import { createAlternation, DIGIT } from './vocabulary';

const CARDINALS = new Map([
  ...'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'
    .split(' ')
    .map((word, index): [string, number] => [word, index + 1]),
  ...Object.entries({ eighteen: 18, 'twenty-four': 24, twenty: 20, thirty: 30, forty: 40, fifty: 50 }),
]);
const DENOMINATORS: Partial<Record<string, number>> = { half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 };
const DOZEN = 12;

const CARDINAL = createAlternation([...CARDINALS.keys()].join(' '));
const CARDINAL_PATTERN = new RegExp(
  String.raw`^(${CARDINAL})(?:( or | to )(${CARDINAL}))?(?=[ -])(?!.${CARDINAL}\b)`,
  'i',
);
const FRACTION_WORD_PATTERN =
  /^(?:(\d+)[ -]and[ -])?(?:(an?|one|[1-3])[ -])?(half|third|quarter|fourth|eighth)s?[ -](?!pounder)/i;
const MIXED_NUMBER_PATTERN = /^(\d+) ?(?:and|&|\+) ?(?=\d\/\d|[¼-¾⅐-⅞])/i;
const FRACTION_OF_PATTERN = /^(\d\/\d|[¼-¾⅐-⅞])(?:rd|th)?s? (?:of )?(?:an? )?/i;
const DOZEN_PATTERN = new RegExp(String.raw`^(?:an? |((?:${DIGIT}|[ ./])+))?dozen\b`, 'i');
const TRAILING_HALF_PATTERN = /^(?:an?|(\d+)) ([a-z]+) and a half\b/i;
const UNSPACED_RANGE_PATTERN = new RegExp(`^(${DIGIT}+)-? ?(to|or)[ -]?(?=${DIGIT})`, 'i');

/** Foods whose names start with a number. */
const NUMERIC_NAME_PATTERN =
  /^(?:half[ -](?:and|&|n)[ -]half|half[ -]fat|(?:five|seven|[57])[ -](?:spice|grain)\b|(?:seven|7)[ -]?up\b|00|1000 island)/i;

export function startsWithNumericName(text: string): boolean {
  return NUMERIC_NAME_PATTERN.test(text);
}

function formatCardinal(word: string | undefined): string {
  return word === undefined ? '' : String(CARDINALS.get(word.toLowerCase()));
}

function replaceCardinals(text: string): string {
  const match = CARDINAL_PATTERN.exec(text);
  if (match === null) return text;
  // Without the "x", "one ½-inch piece" would read as 1½ inches.
  const remainder = text.slice(match[0].length).replace(/^ (?=[\d¼-¾⅐-⅞])/, ' x ');
  return formatCardinal(match[1]) + (match[2] ?? '') + formatCardinal(match[3]) + remainder;
}

function replaceFractionWord(text: string): string {
  const match = FRACTION_WORD_PATTERN.exec(text);
  if (match === null) return text;
  const [matchedText, integer = '', numeratorText, word = ''] = match;
  const numerator = Number(numeratorText) || 1;
  const denominator = DENOMINATORS[word.toLowerCase()] ?? 1;
  // "2 half chickens" counts halves, whereas "3 quarters of a cup" is a fraction.
  if (numerator > 1 && !/s[ -]$/i.test(matchedText)) return text;
  return `${integer} ${numerator}/${denominator} ${text.slice(matchedText.length)}`.trimStart();
}

function replaceDozen(text: string): string {
  return text.replace(DOZEN_PATTERN, (match, countText: string | undefined) => {
    const count = parseQuantity(countText ?? '1');
    return count.ok ? String(DOZEN * count.value) : match;
  });
}

/** Rewrites the number that starts `text` in digits: "one and a half cups" becomes "1 1/2 cups". */
export function replaceNumberWords(text: string): string {
  if (startsWithNumericName(text)) return text;
  return replaceDozen(
    replaceFractionWord(replaceCardinals(text))
      .replace(TRAILING_HALF_PATTERN, (_match, count: string | undefined, noun: string) => `${count ?? 1} 1/2 ${noun}`)
      .replace(MIXED_NUMBER_PATTERN, '$1 ')
      .replace(FRACTION_OF_PATTERN, '$1 ')
      .replace(UNSPACED_RANGE_PATTERN, '$1 $2 '),
  );
}
