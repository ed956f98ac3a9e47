import type { UnitSystem } from '../quantities/units';
import { type LeadingAmount, readLeadingAmount } from './read-leading-amount';
import { APPROXIMATION, DIGIT } from './vocabulary';

const AMOUNT_START_PATTERN = new RegExp(
  String.raw`( ?[:=,(–—] ?| - |\.{2,} ?| [x×] ?| )(?=(?:${APPROXIMATION} ?)?${DIGIT}|(?:a )?(?:pinch|dash|handful)$)`,
  'i',
);
/** An amount after one of these words belongs to something else: "saffron soaked in 2 tbsp milk". */
const OTHER_SUBJECT_PATTERN = new RegExp(
  String.raw`\b(?:or|and|with|in|into|plus|per|of|from|to|for|at|than|least|makes?)$`,
  'i',
);
/** Stands in for the food while the amount is read, to show where the amount ends. */
const PLACEHOLDER = '\ufffc';

/** Reads a line that gives the food first: "flour: 200g", "stock ~1 pint", "eggs x2". */
export function readTrailingAmount(line: string, unitSystem: UnitSystem): LeadingAmount | null {
  const separator = AMOUNT_START_PATTERN.exec(line);
  if (separator === null) return null;
  const food = line.slice(0, separator.index);
  if (!/^(?:00 |\d+% )?[a-zà-ÿ]/i.test(food) || OTHER_SUBJECT_PATTERN.test(food)) return null;

  const tail = line.slice(separator.index + separator[0].length);
  const amountEndIndex = tail.search(/, |\)| \(| for | plus (?!\d)|$/);
  const { amount, notes, description } = readLeadingAmount(
    `${tail.slice(0, amountEndIndex)} ${PLACEHOLDER}`,
    unitSystem,
  );
  // A bare number counts a plural, as in "eggs 2", but otherwise can be part of the name: "pasta no. 5".
  const isBareNumber = amount.unit === 'count' && amount.size === null && separator[0] === ' ' && !/s$/i.test(food);
  if (amount.quantity === null || description !== PLACEHOLDER || isBareNumber) return null;
  return { amount, notes, description: food + tail.slice(amountEndIndex).replace(/^([^(]*)\)/, '$1') };
}
