// Predicates on a line's text that do not depend on its section.

import { replaceNumberWords } from './replace-number-words';
import type { SourceLine } from './split-source-lines';
import { createAlternation, NUMBER_START_PATTERN } from './vocabulary';

const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 7;
const MIN_SENTENCE_WORD_COUNT = 8;
const MIN_PARAGRAPH_WORD_COUNT = 16;

/** Verbs that never start the name of a food. */
const COOKING_VERB = createAlternation(`
  add allow arrange bake beat blend blitz boil bring chill chop combine cook cover cut dice dissolve divide drain fold
  fry grate grease heat knead leave let line make marinate mash meanwhile melt mix peel place pour pre-?heat prepare put
  reduce remove repeat return rinse rub saut[eé] season serve set sieve sift simmer soak stir take tip toss transfer
  turn wash whisk first then next finally once when while using in_an?
`);
/** Any other verb is detected by the next word: "Brown the meat" matches, and "Brown sugar" does not. */
const INSTRUCTION_START_PATTERN = new RegExp(
  `^(?:${COOKING_VERB}(?:[,.!]|$| (?!of |fry (?:veg|sauce)))|(?!for |all |half )[a-z]+ (?:the|together|until|everything|it|them) )`,
  'i',
);
const PURPOSE_HEADING_PATTERN = /^(?:for |to (?:make|serve|garnish|decorate|finish|assemble)(?: the |$))/i;
const COMPONENT_PATTERN = new RegExp(
  `^(?:the )?${createAlternation('sauce crust dough icing dressing pastry cake sponge salad gravy crumble streusel')}$|` +
    `(?:^| )${createAlternation('egg_wash filling topping frosting glaze marinade batter base layer garnish(?:es)? assembly ingredient')}s?$`,
  'i',
);

export function countWords(text: string): number {
  return text.split(' ').length;
}

function isUpperCase(text: string): boolean {
  return /[A-Z]{3}/.test(text) && !/[a-z]/.test(text);
}

export function startsWithNumber(text: string): boolean {
  return NUMBER_START_PATTERN.test(text) || NUMBER_START_PATTERN.test(replaceNumberWords(text));
}

export function endsSentence(text: string): boolean {
  return /[.!?…][)"”’]?$/.test(text.slice(-2));
}

export function startsWithVerb(text: string): boolean {
  return INSTRUCTION_START_PATTERN.test(text);
}

/** True for an instruction or other prose, as opposed to an ingredient or a heading. */
export function isProse(text: string): boolean {
  if (startsWithNumber(text)) return false;
  const wordCount = countWords(text.replace(/ ?\([^()]*\)/g, ''));
  return startsWithVerb(text) || wordCount >= (endsSentence(text) ? MIN_SENTENCE_WORD_COUNT : MIN_PARAGRAPH_WORD_COUNT);
}

/** True when the words alone make a heading: "For the sauce", "Icing:". */
export function isWordedAsHeading(text: string): boolean {
  if (text.length > MAX_HEADING_LENGTH || countWords(text) > MAX_HEADING_WORD_COUNT || startsWithNumber(text))
    return false;
  return text.endsWith(':') || (PURPOSE_HEADING_PATTERN.test(text) && !/[,:]|\.$/.test(text));
}

export function isHeading({ text, marker }: SourceLine, nextLine: SourceLine | undefined): boolean {
  if (marker === 'heading') return true;
  if (marker === 'number' || nextLine === undefined || text.length > MAX_HEADING_LENGTH) return false;
  if (isWordedAsHeading(text)) return true;
  if (marker !== null || /[,:]/.test(text) || endsSentence(text) || startsWithNumber(text)) return false;

  const opensList = (nextLine.marker === 'bullet' || nextLine.marker === 'number') && !/^[a-z]/.test(text);
  const isUpperCaseLabel = isUpperCase(text) && !isUpperCase(nextLine.text) && text !== 'MSG';
  const namesComponent = COMPONENT_PATTERN.test(text) && !/\b(?:for|to|as)\b/i.test(text) && !startsWithVerb(text);
  return countWords(text) <= MAX_HEADING_WORD_COUNT && (opensList || isUpperCaseLabel || namesComponent);
}
