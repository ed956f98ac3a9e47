import { parseQuantity } from '../quantities/parse-quantity';

export type TemperatureScale = 'celsius' | 'fahrenheit' | 'gas';

export interface Temperature {
  scale: TemperatureScale;
  /** One value, or the two ends of a range. */
  values: number[];
  isFan: boolean;
  startIndex: number;
  endIndex: number;
}

/** Without a degree sign or word, a smaller number before "C" is cups: "2 C flour". */
const MIN_UNMARKED_DEGREES = 30;

/** A hyphen before three digits is a dash, not a minus sign. */
const DEGREES = String.raw`(?:[-−]\d{1,2}|\d{1,3})(?:[.,]\d{1,2})?`;
const DEGREE_MARK = String.raw`(?:[°º˚⁰*o]|deg(?:rees?|s)?\.?)`;
const SCALE = String.raw`(?:celsius|celcius|centigrade|fahrenheit|farenheit|[cf])(?![a-zà-ÿ\d]|\.c\b)|[℃℉]`;
const RANGE_SEPARATOR = String.raw`\s?(?:[-–—]|to|and|or)\s?`;
const FAN = String.raw`(?:fan(?:[-\s](?:forced|assisted))?|convection)(?:\soven)?`;
const GAS_MARK = String.raw`(?:1/[24]|[¼½]|10|[1-9]½?)(?!\d)`;

const DEGREES_PATTERN = new RegExp(
  String.raw`(?<![\d°º]|\d[.,]|\d[cf]|[°º][cf])(?:(${DEGREES})[°º]?${RANGE_SEPARATOR})?(${DEGREES})` +
    String.raw`[-\s]?(${DEGREE_MARK})?\s?(${SCALE})`,
  'gi',
);
const GAS_PATTERN = new RegExp(
  String.raw`\b(?:gas(?:\s(?:mark|mk\.?|no\.?))?|regulo):?\s?(${GAS_MARK})(?:(?:[-–]|\s(?:to|or)\s)(${GAS_MARK}))?` +
    String.raw`(?!\s?(?:min|hour|hr|sec))`,
  'gi',
);
/** In "180C fan 160C" the word belongs to the second temperature. */
const FAN_SUFFIX_PATTERN = new RegExp(
  String.raw`^\s?(?:\(${FAN}\)|(?:(?:for|in|with)\s(?:an?\s)?)?${FAN}\b(?!\s?\d{3}))`,
  'i',
);
const FAN_PREFIX_PATTERN = new RegExp(String.raw`(?<!non-|no\s)\b${FAN}:?\s?(?:(?:to|at)\s)?$`, 'i');
const FAN_CONTEXT_LENGTH = 32;

function parseValues(texts: (string | undefined)[]): number[] {
  return texts.flatMap((text = '') => {
    const magnitude = parseQuantity(text.replace(/^[-−]/, ''));
    if (!magnitude.ok) return [];
    return [/^[-−]/.test(text) ? -magnitude.value : magnitude.value];
  });
}

function findDegrees(text: string): Temperature[] {
  const temperatures: Temperature[] = [];
  for (const match of text.matchAll(DEGREES_PATTERN)) {
    const [matchedText, lowerText, upperText, degreeMark, scaleText = ''] = match;
    const [upper = 0, lower] = parseValues([upperText, lowerText]);
    if (degreeMark === undefined && /^[cf]$/i.test(scaleText) && upper >= 0 && upper < MIN_UNMARKED_DEGREES) continue;

    const matchEndIndex = match.index + matchedText.length;
    const prefixStartIndex = Math.max(temperatures.at(-1)?.endIndex ?? 0, match.index - FAN_CONTEXT_LENGTH);
    const fanSuffix = FAN_SUFFIX_PATTERN.exec(text.slice(matchEndIndex, matchEndIndex + FAN_CONTEXT_LENGTH))?.[0] ?? '';
    // The first number is not a lower bound in "gas 4 or 180C" or "from 220 to 180C".
    const isRange = lower !== undefined && lower < upper && (upper < MIN_UNMARKED_DEGREES || lower >= upper / 2);
    temperatures.push({
      scale: /^[c℃]/i.test(scaleText) ? 'celsius' : 'fahrenheit',
      values: isRange ? [lower, upper] : [upper],
      isFan: fanSuffix !== '' || FAN_PREFIX_PATTERN.test(text.slice(prefixStartIndex, match.index)),
      startIndex: match.index,
      endIndex: matchEndIndex + fanSuffix.length,
    });
  }
  return temperatures;
}

function findGasMarks(text: string): Temperature[] {
  return [...text.matchAll(GAS_PATTERN)].map((match) => ({
    scale: 'gas',
    values: parseValues([match[1], match[2]]),
    isFan: false,
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Finds every temperature in `text` that names its scale, in order of position. */
export function findTemperatures(text: string): Temperature[] {
  if (!/[\d¼½]/.test(text)) return [];
  return [...findDegrees(text), ...findGasMarks(text)].sort((first, second) => first.endIndex - second.endIndex);
}
