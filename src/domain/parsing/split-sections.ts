import { isSplitDetail, parseDetailLine, type RecipeDetail } from './parse-detail-line';
import { parseSectionLabel, type SectionKind } from './parse-section-label';
import { splitClauses } from './split-description';
import { type SourceLine, splitSourceLines } from './split-source-lines';
import { createAlternation, PARTICIPLE, PREPARATION_ADVERB } from './vocabulary';

export interface Section {
  kind: SectionKind;
  lines: SourceLine[];
}

interface SplitRecipe {
  sections: Section[];
  details: RecipeDetail[];
  /** The labels of a web page's buttons, copied along with the recipe. */
  pageControls: string[];
}

const PAGE_CONTROL_PATTERN = new RegExp(
  `^(?:${createAlternation(String.raw`
    (?:print|pin|save|rate|share)(?:_this)?(?:_recipe)? (?:jump|skip)_to_(?:recipe|video|content) advertisement
    cook_mode prevent_your_screen_from_going_dark \(?keep_screen_awake\)? add_to_shopping_list us_customary metric
    (?:[\d.]+_from_)?[\d,]+_(?:rating|review|vote|comment)s? (?:[1-3]|1/2|½|0\.5)x
  `)}[ |/–-]*){1,6}$`,
  'i',
);
const PREPARATION_CLAUSE_PATTERN = new RegExp(`^(?:${PREPARATION_ADVERB} )?${PARTICIPLE}$|^to `, 'i');

/** Splits the list in "Ingredients: 2 eggs, beaten, 100g flour" into one line an ingredient. */
function splitInlineList(text: string): string {
  return splitClauses(text)
    .map((clause, index) => (index > 0 && PREPARATION_CLAUSE_PATTERN.test(clause) ? `, ${clause}` : `\n${clause}`))
    .join('');
}

function parseLabelRemainder(kind: SectionKind, remainder: string): SourceLine[] {
  if (/^for \D/i.test(remainder)) return [{ text: `F${remainder.slice(1)}`, marker: 'heading', indentWidth: 0 }];
  return splitSourceLines(kind === 'ingredients' ? splitInlineList(remainder) : remainder);
}

function joinSplitDetails(lines: SourceLine[]): SourceLine[] {
  const joined: SourceLine[] = [];
  for (const line of lines) {
    const previous = joined.at(-1);
    if (previous && isSplitDetail(previous.text, line.text)) previous.text += ` ${line.text}`;
    else joined.push({ ...line });
  }
  return joined;
}

/** Some pages put each step's number, with no punctuation, on a line of its own. */
function applyBareStepNumbers(section: Section): Section {
  if (section.kind !== 'method') return section;
  const isBareNumber = (line: SourceLine | undefined): boolean => /^\d{1,2}$/.test(line?.text ?? '');
  const lines = section.lines
    .map((line, index): SourceLine => (isBareNumber(section.lines[index - 1]) ? { ...line, marker: 'number' } : line))
    .filter((line) => !isBareNumber(line));
  return { ...section, lines };
}

/** Divides `text` at its section labels, and takes out the yield, times and similar details. */
export function splitSections(text: string): SplitRecipe {
  let section: Section = { kind: 'introduction', lines: [] };
  const sections = [section];
  const details: RecipeDetail[] = [];
  const pageControls: string[] = [];

  const addLine = (line: SourceLine): void => {
    if (line.marker !== 'number' && PAGE_CONTROL_PATTERN.test(line.text)) {
      pageControls.push(line.text);
      return;
    }
    // Among the steps, "Cook 5 minutes" is an instruction.
    const isInstruction = line.marker === 'number' || (section.kind === 'method' && /^cook (?!time)/i.test(line.text));
    const lineDetails = isInstruction ? [] : parseDetailLine(line.text);
    const staysInNotes = section.kind === 'notes' && lineDetails.every(({ recipeYield }) => recipeYield === null);
    if (lineDetails.length === 0 || staysInNotes) section.lines.push(line);
    else details.push(...lineDetails);
  };

  for (const line of joinSplitDetails(splitSourceLines(text))) {
    const sectionLabel = parseSectionLabel(line.text);
    if (sectionLabel === null) {
      addLine(line);
      continue;
    }
    const { kind, label, remainder } = sectionLabel;
    section = { kind, lines: kind === 'notes' ? [{ text: label, marker: 'heading', indentWidth: 0 }] : [] };
    sections.push(section);
    parseLabelRemainder(kind, remainder).forEach(addLine);
  }
  return { sections: sections.map(applyBareStepNumbers), details, pageControls };
}
