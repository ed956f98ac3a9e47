import { MAX_SERVINGS, MAX_YIELD_LABEL_LENGTH, MIN_SERVINGS } from '../recipes/limits';
import { removeBullet } from './clean-line';
import { parsePastedQuantity } from './parse-pasted-quantity';
import { replaceNumberWords } from './replace-number-words';
import { APPROXIMATION, createAlternation, DIGIT, QUANTITY } from './vocabulary';

export interface RecipeYield {
  servings: number;
  /** Empty for servings. */
  yieldLabel: string;
}

/** A yield, a time or a similar fact about the whole recipe. */
export interface RecipeDetail {
  text: string;
  recipeYield: RecipeYield | null;
  /** True when `recipeYield` holds all that `text` says, which it does not for "Serves 4-6". */
  isYieldComplete: boolean;
}

const MAX_DETAIL_LINE_LENGTH = 200;

const YIELD_LABEL = createAlternation('serves servings makes yields? feeds portions number_of_servings');
const TIME_LABEL = createAlternation(`
  (?:prep(?:aration)?|cook(?:ing)?|total|active)(?:_time)? ready_in time
  (?:bak(?:e|ing)|chill(?:ing)?|rest(?:ing)?|ris(?:e|ing)|proving|additional|inactive|hands_on)_time
`);
const FACT_LABEL = createAlternation('course cuisine category difficulty calories author source keywords? diet');
const SERVING_NOUN = createAlternation(String.raw`servings? serving\(s\) people persons? portions?`);

const BARE_LABEL_PATTERN = new RegExp(`^(?:${YIELD_LABEL}|${TIME_LABEL}):?$`, 'i');
const TIME_PATTERN = new RegExp(
  String.raw`^${TIME_LABEL} ?[:–-]? ?(?:${APPROXIMATION} ?|less than |over )?${DIGIT}[\d¼-¾ ./–to-]{0,12}(?:m|h|mins?|minutes?|hrs?|hours?|days?)\b.{0,30}$`,
  'i',
);
/** "Cook 5 minutes, stirring." is an instruction. */
const TIMED_INSTRUCTION_PATTERN = /^cook (?!time).*(?:[,.]| until | more| per | each )/i;
const FACT_PATTERN = new RegExp(`^${FACT_LABEL}: `, 'i');
const YIELD_PATTERN = new RegExp(
  `^${YIELD_LABEL} ?[:–-]? ?(?:(?:serves|makes) )?(${APPROXIMATION} ?|up to )?(.+?)\\.?$`,
  'i',
);
const UNLABELLED_YIELD_PATTERN = new RegExp(
  String.raw`^(?:for )?(\d[\d –to-]{0,8} ${SERVING_NOUN})[.:]?$|^for (\d+):?$`,
  'i',
);
const YIELD_VALUE_PATTERN = new RegExp(`^(${QUANTITY}) ?(?:x )?(.*)$`, 'i');
const SERVING_NOUN_PATTERN = new RegExp(`^${SERVING_NOUN}?$`, 'i');
const DETAIL_SEPARATOR_PATTERN = new RegExp(
  String.raw` ?[|•·] ?|(?<=\d|\d ?[a-z]{1,12})[,;.]? (?:[-–/] )?(?=(?:${YIELD_LABEL}|${TIME_LABEL})[ :–-]{1,3}(?:${APPROXIMATION} ?)?${DIGIT})`,
  'i',
);

function parseYield(text: string): RecipeDetail | null {
  const [, qualifier, labelledValue] = YIELD_PATTERN.exec(text) ?? [];
  const [, countedValue, bareValue] = UNLABELLED_YIELD_PATTERN.exec(text) ?? [];
  const value = replaceNumberWords(`${labelledValue ?? countedValue ?? bareValue ?? ''} `).trim();
  const [, quantityText = '', noun = ''] = YIELD_VALUE_PATTERN.exec(value) ?? [];
  const range = parsePastedQuantity(quantityText);
  if (range === null) return null;
  if (range.quantity < MIN_SERVINGS || range.quantity > MAX_SERVINGS) {
    return { text, recipeYield: null, isYieldComplete: false };
  }

  const isServings = SERVING_NOUN_PATTERN.test(noun);
  const label = isServings || /^(?:serves|feeds)/i.test(text) ? '' : noun.replace(/ ?[,;(].*|\. .*/, '');
  const yieldLabel = label.length > MAX_YIELD_LABEL_LENGTH || SERVING_NOUN_PATTERN.test(label) ? '' : label;
  const isYieldComplete =
    qualifier === undefined && range.quantityMax === undefined && (isServings || yieldLabel === noun);
  return { text, recipeYield: { servings: range.quantity, yieldLabel }, isYieldComplete };
}

function parseDetail(text: string): RecipeDetail | null {
  const isFact = (TIME_PATTERN.test(text) && !TIMED_INSTRUCTION_PATTERN.test(text)) || FACT_PATTERN.test(text);
  return isFact ? { text, recipeYield: null, isYieldComplete: false } : parseYield(text);
}

/** True when a web page has put a label and its value on separate lines: "Prep Time", "10 mins". */
export function isSplitDetail(labelText: string, valueText: string): boolean {
  return (
    BARE_LABEL_PATTERN.test(labelText) &&
    valueText.length <= MAX_DETAIL_LINE_LENGTH &&
    parseDetail(`${labelText} ${valueText}`) !== null
  );
}

/** Parses a line such as "Serves 4 | Prep: 10 mins". Returns an empty array when the line starts with no detail. */
export function parseDetailLine(text: string): RecipeDetail[] {
  if (text.length > MAX_DETAIL_LINE_LENGTH) return [];
  const parts = text
    .replace(/^\((.*)\)$/, '$1')
    .split(DETAIL_SEPARATOR_PATTERN)
    .map(removeBullet)
    .filter(Boolean);
  if (parseDetail(parts[0] ?? '') === null) return [];
  return parts.map((part) => parseDetail(part) ?? { text: part, recipeYield: null, isYieldComplete: false });
}
