import { convertToCelsius } from './convert-temperature';
import type { Temperature } from './find-temperatures';

/** Just under gas ¼, where the conventional table starts. */
const MIN_OVEN_CELSIUS = 105;
const CONTEXT_LENGTH = 200;

const FAT = '(?:oil|fat|lard|ghee|dripping|shortening)';
const OVEN_CUE = String.raw`(?<!dutch\s)oven(?:\s(?:has\s)?reache[sd])?|bake|roast|grill|broil|air[-\s]?fry(?:er)?`;
const THERMOMETER_CUE = String.raw`thermometer|probe|internal|reach(?:es|ed)?|registers?|reads|(?<!(?:the|a)\s)boil|fry(?:er|ing)?|(?:pre)?heat\s(?:\S+\s){0,4}${FAT}`;

const CUE_PATTERN = new RegExp(String.raw`\b(?:(${OVEN_CUE})|${THERMOMETER_CUE})\b`, 'gi');
const SUBSTANCE_PATTERN = new RegExp(String.raw`\b(?:${FAT}|sugar|syrup|caramel|toffee|fudge|candy|jam)\b`, 'i');
const OVEN_SUFFIX_PATTERN = /^\)?\s(?:preheated\s)?oven/i;
/** Too long for frying, so frying in an earlier sentence is not a cue. */
const LONG_DURATION_SUFFIX_PATTERN = /^\)?\sfor\s[^.]{0,16}(?:hour|hr|[2-9]\d\s?min)/i;
const THERMOMETER_SUFFIX_PATTERN = new RegExp(
  String.raw`^\)?,?\s(?:${FAT}\b|on\s(?:\S+\s){1,3}thermometer|\(?(?:the\s)?(?:soft|firm|hard)[-\s](?:ball|crack))`,
  'i',
);

/** Returns null when `text` has no cue. */
function isLastCueOven(text: string): boolean | null {
  const lastCue = [...text.matchAll(CUE_PATTERN)].at(-1);
  return lastCue === undefined ? null : lastCue[1] !== undefined;
}

/** Distinguishes an oven setting from a thermometer reading by the words around `temperature` in `text`. */
export function isOvenSetting(temperature: Temperature, text: string): boolean {
  const { scale, values, isFan, startIndex, endIndex } = temperature;
  if (scale === 'gas' || isFan) return true;

  const maxValue = Math.max(...values);
  if ((scale === 'celsius' ? maxValue : convertToCelsius(maxValue)) < MIN_OVEN_CELSIUS) return false;

  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);
  if (OVEN_SUFFIX_PATTERN.test(suffix)) return true;
  if (THERMOMETER_SUFFIX_PATTERN.test(suffix)) return false;

  const prefix = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  const sentence = prefix.split(/[.!?]\s+(?=[A-Z])/).at(-1) ?? '';
  if (SUBSTANCE_PATTERN.test(sentence)) return isLastCueOven(sentence) ?? false;
  return isLastCueOven(LONG_DURATION_SUFFIX_PATTERN.test(suffix) ? sentence : prefix) ?? true;
}
