import { isMeasuredUnit, type UnitSystem } from '../quantities/units';
import { MAX_TITLE_LENGTH } from '../recipes/limits';
import { endsSentence, isHeading, isProse, isWordedAsHeading, startsWithNumber, startsWithVerb } from './line-shapes';
import { parseIngredientLine } from './parse-ingredient-line';
import type { Section } from './split-sections';
import type { SourceLine } from './split-source-lines';

type BlockKind = 'title' | 'description' | 'heading' | 'ingredient' | 'step';

/** One item of the recipe, joined from the lines over which it was wrapped. */
export interface Block {
  kind: BlockKind;
  lines: [SourceLine, ...SourceLine[]];
}

interface LineContext {
  line: SourceLine;
  nextLine: SourceLine | undefined;
  previousBlock: Block | undefined;
}

/** A shorter line ended because its author ended it. */
const MIN_WRAPPED_LINE_LENGTH = 28;
const MAX_UNLISTED_INGREDIENT_LENGTH = 100;
/** Whether a line has an amount does not depend on the system. */
const ANY_UNIT_SYSTEM: UnitSystem = 'metric';

const UNFINISHED_END_PATTERN = /(?:[,(/&]|\b(?:a|an|the|and|or|of|to|into|with|for|at|about|until|plus))$/i;
const BARE_AMOUNT_PATTERN =
  /^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./–-]{0,12}(?:k?g|m?l|oz|lbs?|tb?sp|(?:cup|ounce|pound|teaspoon|tablespoon)s?)?$/i;

function hasAmount(text: string): boolean {
  return parseIngredientLine(text, ANY_UNIT_SYSTEM).quantity !== null;
}

/** True for a line that is clearly an ingredient even outside a labelled list. */
function isUnlistedIngredient({ text, marker }: SourceLine): boolean {
  if (marker === 'number' || text.length > MAX_UNLISTED_INGREDIENT_LENGTH || isProse(text)) return false;
  return !/\b(?:min(?:ute)?s?|hours?|ratings?|reviews?|votes?|comments?|stars)\b/i.test(text) && hasAmount(text);
}

function continuesBlock({ line, nextLine, previousBlock }: LineContext, hasSentences: boolean): boolean {
  if (previousBlock === undefined || line.marker !== null) return false;
  const { kind, lines } = previousBlock;
  if (kind === 'title' || kind === 'heading') return false;

  const [firstLine] = lines;
  const previousText = (lines.at(-1) ?? firstLine).text;
  const startsInLowerCase = /^[a-zà-ÿ(]/.test(line.text);
  if (firstLine.marker !== null && line.indentWidth > firstLine.indentWidth) return true;
  if (!startsInLowerCase && isHeading(line, nextLine)) return false;

  const isUnfinished = UNFINISHED_END_PATTERN.test(previousText.slice(-8));
  if (kind === 'ingredient') {
    const isListComma = previousText.endsWith(',') && !/^[a-z]+(?:ed|ly)\b/.test(line.text);
    const isFragment =
      (isUnfinished && !isListComma) || BARE_AMOUNT_PATTERN.test(previousText) || /^\([^()]*\)$/.test(line.text);
    return isFragment && !startsWithNumber(line.text);
  }
  if (endsSentence(previousText)) {
    return firstLine.marker === 'number' && nextLine?.marker === 'number' && !isHeading(line, nextLine);
  }
  const mayBeWrapped = (hasSentences || firstLine.marker !== null) && previousText.length >= MIN_WRAPPED_LINE_LENGTH;
  return isUnfinished || (mayBeWrapped && !previousText.endsWith(':') && !/^[A-Z]/.test(line.text));
}

function classifyListedLine({ line, nextLine }: LineContext): BlockKind {
  return isHeading(line, nextLine) ? 'heading' : 'ingredient';
}

function classifyMethodLine({ line, nextLine, previousBlock }: LineContext): BlockKind {
  if (isHeading(line, nextLine)) return 'heading';
  // A recipe in several parts can list more ingredients under a later heading.
  const followsList = previousBlock?.kind === 'heading' || previousBlock?.kind === 'ingredient';
  if (followsList && !endsSentence(line.text) && isUnlistedIngredient(line)) return 'ingredient';
  const isListItem = line.marker !== 'number' && !isProse(line.text) && !endsSentence(line.text);
  return previousBlock?.kind === 'ingredient' && isListItem ? 'ingredient' : 'step';
}

/** Classifies a line of an ingredient list that runs into the steps with no label between them. */
function classifyUnlabelledLine(context: LineContext): BlockKind {
  const { line, nextLine, previousBlock } = context;
  if (isHeading(line, nextLine)) return 'heading';
  if (isProse(line.text)) return 'step';
  if (previousBlock?.kind === 'step')
    return !endsSentence(line.text) && isUnlistedIngredient(line) ? 'ingredient' : 'step';
  const startsNumbering = line.marker === 'number' && previousBlock?.lines[0].marker !== 'number';
  return startsNumbering && !startsWithNumber(line.text) ? 'step' : 'ingredient';
}

function isTitle({ text, marker }: SourceLine, hasIngredientLabel: boolean): boolean {
  if (text.length > MAX_TITLE_LENGTH) return false;
  if (marker === 'heading') return true;
  if (marker === 'number' || (text.endsWith('.') && isProse(text))) return false;
  if (hasIngredientLabel) return true;

  const { quantity, unit, name } = parseIngredientLine(text, ANY_UNIT_SYSTEM);
  // "3 Bean Chilli" and "10 minute noodles" are titles, whereas "3 eggs" is an ingredient.
  const isNumberedTitle = !isMeasuredUnit(unit) && /^(?:[A-Z]\S* [A-Z]|(?:minute|hour|ingredient|layer) )/.test(name);
  if (quantity !== null && /^[^a-z]/i.test(text)) return isNumberedTitle && marker === null;
  return !/^for /i.test(text);
}

function createIntroductionClassifier(hasIngredientLabel: boolean): (context: LineContext) => BlockKind {
  return (context) => {
    const { line, nextLine, previousBlock } = context;
    if (previousBlock === undefined && isTitle(line, hasIngredientLabel)) return 'title';
    if (hasIngredientLabel) return 'description';
    if (previousBlock && previousBlock.kind !== 'title' && previousBlock.kind !== 'description') {
      return classifyUnlabelledLine(context);
    }
    const startsBody =
      line.marker !== null ||
      startsWithVerb(line.text) ||
      isWordedAsHeading(line.text) ||
      isUnlistedIngredient(line) ||
      (line.text.split(' ').length <= 3 && !endsSentence(line.text) && nextLine !== undefined);
    return startsBody ? classifyUnlabelledLine(context) : 'description';
  };
}

function selectClassifier(section: Section, sectionKinds: Set<Section['kind']>): (context: LineContext) => BlockKind {
  switch (section.kind) {
    case 'introduction':
      return createIntroductionClassifier(sectionKinds.has('ingredients'));
    case 'ingredients':
      return sectionKinds.has('method') ? classifyListedLine : classifyUnlabelledLine;
    case 'method':
      return classifyMethodLine;
    case 'notes':
      return ({ line }) => (line.marker === 'heading' ? 'heading' : 'step');
  }
}

/** Groups the lines of `section` into blocks. `sectionKinds` holds the kind of every section in the recipe. */
export function classifyLines(section: Section, sectionKinds: Set<Section['kind']>): Block[] {
  const classifyLine = selectClassifier(section, sectionKinds);
  const hasSentences = section.lines.some((line) => endsSentence(line.text));
  const blocks: Block[] = [];
  section.lines.forEach((line, index) => {
    const context = { line, nextLine: section.lines[index + 1], previousBlock: blocks.at(-1) };
    if (continuesBlock(context, hasSentences)) context.previousBlock?.lines.push(line);
    else blocks.push({ kind: classifyLine(context), lines: [line] });
  });
  return blocks;
}

export function joinBlockText(block: Block): string {
  return block.lines.map((line) => line.text).join(' ');
}
