import { hasLetter } from './clean-line';
import { findMeasurements } from './find-measurements';
import { startsWithVerb } from './line-shapes';
import type { ParsedIngredient } from './parse-ingredient-line';
import { startsWithNumericName } from './replace-number-words';
import { DIGIT, DIGIT_PATTERN } from './vocabulary';

/** A second quantity that scaling would miss: "2 eggs, plus 1 yolk". */
const ADDITION_PATTERN = new RegExp(String.raw`(?:^|, )(?:plus|and|\+) ?${DIGIT}`, 'i');
/** Numbers that describe a food: "70% chocolate", "type 00", "5-spice", "10-year balsamic". */
const DESCRIPTIVE_NUMBER_PATTERN = /[\d.–-]+ ?%|\b(?:type|no\.?|t) ?\d+|\b00\b|\d+[ -](?:spice|grain|year|month|day)/gi;
const UNIT_START_PATTERN =
  /^(?:each|and|or|plus|[a-z]+ (?:hundred|thousand)|tb?sps?|(?:tea|table)spoons?|cups?|oz|ounces?|lbs?|pints?|k?g|ml)\b/i;
const SENTENCE_WORD_PATTERN = /\b(?:you|i|we|is|are|will|should)\b/i;

/** True when an amount may have been missed or misread, or the line may not be an ingredient at all. */
export function isDoubtfulIngredient({ quantity, quantityText, name, note }: ParsedIngredient): boolean {
  if (!hasLetter(name) || UNIT_START_PATTERN.test(name)) return true;
  if (!startsWithNumericName(name) && DIGIT_PATTERN.test(name.replace(DESCRIPTIVE_NUMBER_PATTERN, ''))) return true;
  if (ADDITION_PATTERN.test(note)) return true;
  if (quantity !== null || quantityText !== null) return false;
  return findMeasurements(note).length > 0 || startsWithVerb(name) || SENTENCE_WORD_PATTERN.test(`${name} ${note}`);
}
