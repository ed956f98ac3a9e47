import { type Block, joinBlockText, type LineContext } from './block';
import { endsSentence, isHeading, startsWithNumber, startsWithVerb } from './line-shapes';

/** A break after a shorter line is treated as intentional, not as word wrapping. */
const MIN_WRAPPED_LINE_LENGTH = 28;

const LOWER_CASE_START_PATTERN = /^[a-zà-ÿ(]/;
const UNFINISHED_END_PATTERN = /(?:[(/&]| (?:a|an|the|and|or|of|to|into|with|for|at|about|until|plus))$/;
const BARE_AMOUNT_PATTERN =
  /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./–-]{0,12}(?:k?g|m?l|oz|lbs?|tb?sp|(?:cup|gram|ounce|pound|teaspoon|tablespoon)s?)?$/i;

function isIngredientContinuation(text: string, previousText: string, block: Block): boolean {
  if (UNFINISHED_END_PATTERN.test(previousText) || /^\([^()]*\)$/.test(text)) return true;
  if (startsWithNumber(text)) return false;
  // Some pages put the number, the unit and the food on separate lines.
  if (block.lines.length <= 2 && BARE_AMOUNT_PATTERN.test(joinBlockText(block))) return true;
  if (previousText.endsWith(',') && /^(?:[a-z]{3,}(?:ed|ly)|cut|for|to|plus)\b/.test(text)) return true;
  const isLongListItem = block.lines[0].marker !== null && previousText.length >= MIN_WRAPPED_LINE_LENGTH;
  return isLongListItem && LOWER_CASE_START_PATTERN.test(text);
}

function isProseContinuation(text: string, previousText: string, block: Block, hasSentences: boolean): boolean {
  if (UNFINISHED_END_PATTERN.test(previousText) || previousText.endsWith(',')) return true;
  if (previousText.length < MIN_WRAPPED_LINE_LENGTH || previousText.endsWith(':')) return false;

  const [firstLine] = block.lines;
  if (/^[A-Z]/.test(text)) return hasSentences && (firstLine.marker !== null || block.lines.length > 1);
  if (firstLine.marker !== null) return true;
  const isLowerCaseStep = LOWER_CASE_START_PATTERN.test(firstLine.text) && startsWithVerb(text);
  return hasSentences && !isLowerCaseStep;
}

/**
 * True when a line is the wrapped remainder of the block before it. Blank lines are not evidence, because copying adds
 * and removes them. `hasSentences` says whether the author ends any line of this section with a full stop.
 */
export function isContinuationLine({ line, nextLine, previousBlock }: LineContext, hasSentences: boolean): boolean {
  if (previousBlock === undefined || line.marker !== null) return false;
  const { kind, lines } = previousBlock;
  if (kind === 'title' || kind === 'heading') return false;

  const [firstLine] = lines;
  if (firstLine.marker !== null && line.indentWidth > firstLine.indentWidth) return true;
  const mayBeHeading = !LOWER_CASE_START_PATTERN.test(line.text) || line.text.endsWith(':');
  if (mayBeHeading && isHeading(line, nextLine)) return false;

  const previousText = (lines.at(-1) ?? firstLine).text;
  if (kind === 'ingredient') return isIngredientContinuation(line.text, previousText, previousBlock);
  if (firstLine.marker === 'number' && nextLine?.marker === 'number') return true;
  return !endsSentence(previousText) && isProseContinuation(line.text, previousText, previousBlock, hasSentences);
}
