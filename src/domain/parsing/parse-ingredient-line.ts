import { type Amount, exceedsQuantityLimit, hasQuantity, MAX_QUANTITY_TEXT_LENGTH } from '../quantities/amount';
import type { UnitSystem } from '../quantities/units';
import { MAX_INGREDIENT_NAME_LENGTH, MAX_NOTE_LENGTH } from '../recipes/limits';
import { normaliseLine, removeBullet } from './clean-line';
import { NO_AMOUNT, readLeadingAmount } from './read-leading-amount';
import { findNamedUnit } from './read-portion';
import { readTrailingAmount } from './read-trailing-amount';
import { removeSecondAmounts } from './remove-second-amounts';
import { type Description, splitDescription } from './split-description';
import { findWordEndIndex } from './split-text';
import { PACKAGE_NOUN } from './vocabulary';

export type ParsedIngredient = Amount & { name: string; note: string };

type IngredientParts = Description & { amount: Amount };

const MAX_LINE_LENGTH = MAX_INGREDIENT_NAME_LENGTH + MAX_NOTE_LENGTH;

const PACKAGE_PATTERN = new RegExp(String.raw`\b${PACKAGE_NOUN}`, 'i');
const QUANTITY_TEXT_PATTERN = /^(to taste|as (?:needed|required|desired))\.?$/i;
const TRAILING_NOUN_PATTERN =
  /(?<=garlic) (?:clove|bulb|head)s?$|(?<=celery|lemon ?grass) (?:stick|stalk|rib)s?$|(?<=fennel) bulbs?$|(?<! or| and) sprigs?$/i;

/** Reads "2 garlic cloves" like "2 cloves garlic". */
function extractTrailingNoun(parts: IngredientParts): IngredientParts {
  const { amount, name, notes } = parts;
  const match = TRAILING_NOUN_PATTERN.exec(name);
  if (match === null) return parts;

  const noun = match[0].trim();
  const unit = amount.unit === 'count' && hasQuantity(amount) ? findNamedUnit(noun) : null;
  const foodName = name.slice(0, match.index);
  return unit === null
    ? { amount, name: foodName, notes: [noun, ...notes] }
    : { amount: { ...amount, unit }, name: foodName, notes };
}

function extractQuantityText(parts: IngredientParts): IngredientParts {
  const { amount, name, notes } = parts;
  const note = notes.find((candidate) => QUANTITY_TEXT_PATTERN.test(candidate));
  if (note === undefined || hasQuantity(amount) || amount.quantityText !== null) return parts;
  const quantityText = note.replace(QUANTITY_TEXT_PATTERN, '$1').toLowerCase();
  return { amount: { ...amount, quantityText }, name, notes: notes.filter((candidate) => candidate !== note) };
}

/** Uses `text` as the name, and continues it in the note when it is too long. */
export function keepAsTyped(amount: Amount, text: string): ParsedIngredient {
  const nameEndIndex = findWordEndIndex(text, MAX_INGREDIENT_NAME_LENGTH);
  return { ...amount, name: text.slice(0, nameEndIndex), note: text.slice(nameEndIndex).trim() };
}

function isWithinLimits(amount: Amount): boolean {
  return !exceedsQuantityLimit(amount) && (amount.quantityText ?? '').length <= MAX_QUANTITY_TEXT_LENGTH;
}

/**
 * Splits one ingredient line into amount, name and note. `unitSystem` selects the size of spoons, fluid ounces and
 * pints. A line with no valid amount is kept as typed. Nothing is truncated, so `note` exceeds `MAX_NOTE_LENGTH` when
 * the line is too long for a name and a note together.
 */
export function parseIngredientLine(text: string, unitSystem: UnitSystem): ParsedIngredient {
  const line = removeBullet(normaliseLine(text));
  if (line.length > MAX_LINE_LENGTH) return keepAsTyped(NO_AMOUNT, line);

  const leading = readLeadingAmount(line, unitSystem);
  const reading = leading.amount === NO_AMOUNT ? (readTrailingAmount(line, unitSystem) ?? leading) : leading;
  const isPackaged = PACKAGE_PATTERN.test([reading.amount.unit, ...reading.notes].join(' '));
  const description = splitDescription(reading.description, isPackaged);
  if (description.name === '' || !isWithinLimits(reading.amount)) return keepAsTyped(NO_AMOUNT, line);

  const notes = [...reading.notes, ...description.notes].filter(Boolean);
  const parts = extractQuantityText(extractTrailingNoun({ amount: reading.amount, name: description.name, notes }));
  const { amount, name } = parts;
  const note = removeSecondAmounts(parts.notes, amount, unitSystem).join(', ');
  if (name.length <= MAX_INGREDIENT_NAME_LENGTH && note.length <= MAX_NOTE_LENGTH) return { ...amount, name, note };
  return keepAsTyped(amount, note === '' ? name : `${name}, ${note}`);
}
