import { createAlternation, DIGIT } from './vocabulary';

const CARDINALS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DENOMINATORS: Partial<Record<string, number>> = { half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 };
const DOZEN = 12;

const CARDINAL = createAlternation(CARDINALS.join(' '));
const CARDINAL_PATTERN = new RegExp(String.raw`^(${CARDINAL})(?:( or | to )(${CARDINAL}))?(?=[ -])`, 'i');
const FRACTION_WORD_PATTERN =
  /^(?:(\d+)[ -]and[ -])?(?:(an?|one|[1-3])[ -])?(half|third|quarter|fourth|eighth)s?[ -](?!pounder)/i;
const MIXED_NUMBER_PATTERN = /^(\d+) ?(?:and|&|\+) ?(?=\d\/\d|[¼-¾⅐-⅞])/i;
const FRACTION_OF_PATTERN = /^(\d\/\d|[¼-¾⅐-⅞])(?:rd|th)?s? (?:of )?(?:an? )?/i;
const DOZEN_PATTERN = /^(?:(an?|\d+|1\/2|½) )?dozen\b/i;
const UNSPACED_RANGE_PATTERN = new RegExp(`^(${DIGIT}+)-? ?(to|or)[ -]?(?=${DIGIT})`, 'i');

/** Foods whose names start with a number. */
const NUMERIC_NAME_PATTERN =
  /^(?:half[ -](?:and|&|n)[ -]half|half[ -]fat|(?:five|seven|[57])[ -](?:spice|grain)\b|(?:seven|7)[ -]?up\b|00|1000 island)/i;

export function startsWithNumericName(text: string): boolean {
  return NUMERIC_NAME_PATTERN.test(text);
}

function formatCardinal(word: string | undefined): string {
  return word === undefined ? '' : String(CARDINALS.indexOf(word.toLowerCase()) + 1);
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
  return text.replace(DOZEN_PATTERN, (_match, count: string | undefined) =>
    String(DOZEN * (count === '1/2' || count === '½' ? 0.5 : Number(count) || 1)),
  );
}

/** Rewrites the number that starts `text` in digits: "one and a half cups" becomes "1 1/2 cups". */
export function replaceNumberWords(text: string): string {
  if (startsWithNumericName(text)) return text;
  return replaceDozen(
    replaceFractionWord(replaceCardinals(text))
      .replace(MIXED_NUMBER_PATTERN, '$1 ')
      .replace(FRACTION_OF_PATTERN, '$1 ')
      .replace(UNSPACED_RANGE_PATTERN, '$1 $2 '),
  );
}
