import type { UnitSystem } from '../quantities/units';
import { MAX_TITLE_LENGTH } from '../recipes/limits';
import type { Block, BlockKind, LineContext } from './block';
import { isContinuationLine } from './is-continuation-line';
import {
  countWords,
  endsSentence,
  isHeading,
  isProse,
  isWordedAsHeading,
  startsWithNumber,
  startsWithVerb,
} from './line-shapes';
import { parseIngredientLine } from './parse-ingredient-line';
import type { Section } from './split-sections';
import type { SourceLine } from './split-source-lines';
import { DIGIT_PATTERN } from './vocabulary';

const MAX_LABEL_WORD_COUNT = 3;
const MAX_UNLISTED_INGREDIENT_LENGTH = 100;
/** Whether a line has an amount does not depend on the system. */
const ANY_UNIT_SYSTEM: UnitSystem = 'metric';

const OTHER_INGREDIENTS_LINE: SourceLine = { text: 'Other ingredients', marker: 'heading', indentWidth: 0 };

function hasAmount(text: string): boolean {
  return parseIngredientLine(text, ANY_UNIT_SYSTEM).quantity !== null;
}

/** True for a line that is clearly an ingredient even outside a labelled list. */
function isUnlistedIngredient({ text, marker }: SourceLine): boolean {
  if (marker === 'number' || text.length > MAX_UNLISTED_INGREDIENT_LENGTH || isProse(text)) return false;
  return !/\b(?:min(?:ute)?s?|hours?|ratings?|reviews?|votes?|comments?|stars)\b/i.test(text) && hasAmount(text);
}

function isHeadingInContext({ line, nextLine, previousBlock }: LineContext): boolean {
  // The last line of an unmarked list is not a heading merely because numbered steps follow it.
  const endsUnmarkedList =
    previousBlock?.kind === 'ingredient' && previousBlock.lines[0].marker === null && nextLine?.marker === 'number';
  return isHeading(line, endsUnmarkedList ? { ...nextLine, marker: null } : nextLine);
}

/** True for a few unpunctuated words between two sentences: "The dumplings", "Make the sauce". */
function isLabelAmongSentences({ line, nextLine, previousBlock }: LineContext): boolean {
  const { text, marker } = line;
  if (marker !== null || countWords(text) > MAX_LABEL_WORD_COUNT || /[\d.!?,]/.test(text)) return false;
  const isBetweenSentences =
    endsSentence(previousBlock?.lines.at(-1)?.text ?? '.') && endsSentence(nextLine?.text ?? '');
  return (
    isBetweenSentences &&
    (!startsWithVerb(text) || /^(?:make|prepare|assemble|form|shape|cook|finish) the /i.test(text))
  );
}

function classifyListedLine(context: LineContext): BlockKind {
  return isHeadingInContext(context) ? 'heading' : 'ingredient';
}

function classifyMethodLine(context: LineContext): BlockKind {
  const { line, previousBlock } = context;
  if (isHeadingInContext(context) || isLabelAmongSentences(context)) return 'heading';
  // A recipe in several parts can list more ingredients under a later heading.
  const followsList = previousBlock?.kind === 'heading' || previousBlock?.kind === 'ingredient';
  if (followsList && !endsSentence(line.text) && isUnlistedIngredient(line)) return 'ingredient';
  const isListItem = line.marker !== 'number' && !isProse(line.text) && !endsSentence(line.text);
  return previousBlock?.kind === 'ingredient' && isListItem ? 'ingredient' : 'step';
}

/** Classifies a line of an ingredient list that runs into the steps with no label between them. */
function classifyUnlabelledLine(context: LineContext): BlockKind {
  const { line, previousBlock } = context;
  if (isHeadingInContext(context)) return 'heading';
  if (isProse(line.text)) return 'step';
  if (previousBlock?.kind === 'step')
    return !endsSentence(line.text) && isUnlistedIngredient(line) ? 'ingredient' : 'step';
  const startsNumbering = line.marker === 'number' && previousBlock?.lines[0].marker !== 'number';
  return startsNumbering && !startsWithNumber(line.text) ? 'step' : 'ingredient';
}

function isTitle({ line: { text, marker }, nextLine }: LineContext, hasIngredientLabel: boolean): boolean {
  if (text.length > MAX_TITLE_LENGTH) return false;
  if (marker === 'heading') return true;
  if (marker === 'number' || (text.endsWith('.') && isProse(text))) return false;
  if (hasIngredientLabel) return true;

  if (marker === 'bullet' && (nextLine?.marker === 'bullet' || /^[a-z]/.test(text))) return false;

  const { quantity, unit, name } = parseIngredientLine(text, ANY_UNIT_SYSTEM);
  if (quantity === null) return !/^for /i.test(text);
  // "3 Bean Chilli", "10 minute noodles" and "A simple loaf" are titles, whereas "3 eggs" is an ingredient.
  const hasTitleWording = /^(?:[A-Z]\S* [A-Z]|(?:minute|hour|ingredient|layer) )/.test(name);
  return unit === 'count' && (hasTitleWording || !DIGIT_PATTERN.test(text));
}

function createIntroductionClassifier(hasIngredientLabel: boolean): (context: LineContext) => BlockKind {
  return (context) => {
    const { line, nextLine, previousBlock } = context;
    if (previousBlock === undefined && isTitle(context, hasIngredientLabel)) return 'title';
    if (hasIngredientLabel) return 'description';
    if (previousBlock && previousBlock.kind !== 'title' && previousBlock.kind !== 'description') {
      return classifyUnlabelledLine(context);
    }
    const startsBody =
      line.marker !== null ||
      startsWithVerb(line.text) ||
      isWordedAsHeading(line.text) ||
      isUnlistedIngredient(line) ||
      (countWords(line.text) <= MAX_LABEL_WORD_COUNT && !endsSentence(line.text) && nextLine !== undefined);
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

/** Rows do not nest, so the ingredients that follow an indented group need a heading of their own. */
function closeNestedGroups(blocks: Block[]): Block[] {
  let headingLine: SourceLine | null = null;
  return blocks.flatMap((block, index): Block[] => {
    const [line] = block.lines;
    if (block.kind === 'heading') headingLine = line;
    const isOutdented = line.indentWidth < (blocks[index - 1]?.lines[0].indentWidth ?? 0);
    if (block.kind !== 'ingredient' || headingLine?.marker !== 'bullet' || !isOutdented) return [block];
    headingLine = OTHER_INGREDIENTS_LINE;
    return [{ kind: 'heading', lines: [headingLine] }, block];
  });
}

/** Groups the lines of `section` into blocks. `sectionKinds` holds the kind of every section in the recipe. */
export function classifyLines(section: Section, sectionKinds: Set<Section['kind']>): Block[] {
  const classifyLine = selectClassifier(section, sectionKinds);
  const hasSentences = section.lines.some((line) => endsSentence(line.text));
  const blocks: Block[] = [];
  section.lines.forEach((line, index) => {
    const context = { line, nextLine: section.lines[index + 1], previousBlock: blocks.at(-1) };
    if (isContinuationLine(context, hasSentences)) context.previousBlock?.lines.push(line);
    else blocks.push({ kind: classifyLine(context), lines: [line] });
  });
  return closeNestedGroups(blocks);
}
