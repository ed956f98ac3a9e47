import { FOODS } from '../foods/food-database';
import { matchFood } from '../foods/match-food';
import { UNITS, type UnitSystem } from '../quantities/units';
import { MAX_NOTE_LENGTH, MAX_ROW_COUNT, MAX_ROW_TEXT_LENGTH } from '../recipes/limits';
import type { RowContent } from '../recipes/row';
import { createFailure, createSuccess, type Result } from '../result';
import { type Block, type BlockKind, joinBlockText } from './block';
import { buildRecipeHeader } from './build-recipe-header';
import { classifyLines } from './classify-lines';
import { inferUnitSystem } from './infer-unit-system';
import { isDoubtfulIngredient } from './is-doubtful-ingredient';
import { keepAsTyped, type ParsedIngredient, parseIngredientLine } from './parse-ingredient-line';
import { NO_AMOUNT } from './read-leading-amount';
import { type Section, splitSections } from './split-sections';
import { splitText } from './split-text';

export const MAX_RECIPE_TEXT_LENGTH = 50_000;

export type ParsedRow = RowContent & { needsReview: boolean };

export interface ParsedRecipe {
  /** Empty when the text has none. */
  title: string;
  tagline: string;
  servings: number | null;
  /** Empty for servings. */
  yieldLabel: string;
  unitSystem: UnitSystem;
  rows: ParsedRow[];
}

interface ParseOptions {
  /** Null infers the system from the text. */
  unitSystem: UnitSystem | null;
  /** Applies when `unitSystem` is null and the text gives no evidence. */
  defaultUnitSystem: UnitSystem;
}

interface Item {
  kind: BlockKind;
  text: string;
  ingredient: ParsedIngredient | null;
}

const NOTES_HEADING = 'Notes';

function createTextRows(kind: 'heading' | 'step', text: string, needsReview = false): ParsedRow[] {
  return splitText(text, MAX_ROW_TEXT_LENGTH).map((chunk) => ({ kind, text: chunk, colour: null, needsReview }));
}

function createRows({ kind, text, ingredient }: Item, unitSystem: UnitSystem): ParsedRow[] {
  if (kind === 'heading') return createTextRows('heading', text.replace(/ ?:$/, ''));
  if (kind === 'step') return createTextRows('step', text);
  if (ingredient === null) return [];

  const needsReview = isDoubtfulIngredient(ingredient);
  const content = needsReview && ingredient.quantity === null ? keepAsTyped(NO_AMOUNT, text) : ingredient;
  if (content.note.length > MAX_NOTE_LENGTH) return createTextRows('step', text, true);
  // The tinned form of a pulse is a separate food with another density.
  const isTinned = /\b(?:tin|can)s?\b/i.test(`${content.unit} ${content.note}`);
  const tinnedFood = isTinned ? matchFood(FOODS, `tinned ${content.name}`, unitSystem) : null;
  const foodId = (tinnedFood ?? matchFood(FOODS, content.name, unitSystem))?.id ?? null;
  return [{ kind: 'ingredient', text: '', colour: null, ...content, foodId, needsReview }];
}

/** Lists the blocks in row order, in which equipment and notes from above the method follow it. */
function listBlocks(sections: Section[]): Block[] {
  const sectionKinds = new Set(sections.map((section) => section.kind));
  return [
    ...sections.filter((section) => section.kind !== 'notes'),
    ...sections.filter((section) => section.kind === 'notes'),
  ].flatMap((section) => classifyLines(section, sectionKinds));
}

function parseItem(kind: BlockKind, text: string, unitSystem: UnitSystem): Item {
  return { kind, text, ingredient: kind === 'ingredient' ? parseIngredientLine(text, unitSystem) : null };
}

/** Inserts `noteRows` under the recipe's own notes heading, or under a new one at the end. */
function insertNotes(rows: ParsedRow[], noteRows: ParsedRow[]): ParsedRow[] {
  if (rows.length === 0 || noteRows.length === 0) return [...rows, ...noteRows];
  const headingIndex = rows.findIndex((row) => row.kind === 'heading' && /\bnotes?$/i.test(row.text));
  if (headingIndex === -1) return [...rows, ...createTextRows('heading', NOTES_HEADING), ...noteRows];
  return [...rows.slice(0, headingIndex + 1), ...noteRows, ...rows.slice(headingIndex + 1)];
}

/** Parses a pasted recipe. No text is dropped or truncated, and every field is within the recipe limits. */
export function parseRecipeText(
  text: string,
  options: ParseOptions,
): Result<ParsedRecipe, 'empty' | 'text-too-long' | 'too-many-rows'> {
  if (text.length > MAX_RECIPE_TEXT_LENGTH) return createFailure('text-too-long');
  const { sections, details, pageControls } = splitSections(text);
  const blocks = listBlocks(sections);
  if (blocks.length + details.length + pageControls.length === 0) return createFailure('empty');
  // Checked before parsing too, because ingredients are the costly rows.
  if (blocks.filter((block) => block.kind === 'ingredient').length > MAX_ROW_COUNT)
    return createFailure('too-many-rows');

  const assumedSystem = options.unitSystem ?? options.defaultUnitSystem;
  const items = blocks.map((block) => parseItem(block.kind, joinBlockText(block), assumedSystem));
  const units = items.flatMap((item) => item.ingredient?.unit ?? []);
  const unitSystem = options.unitSystem ?? inferUnitSystem(units, text, options.defaultUnitSystem);
  const bodyRows = items.flatMap((item) => {
    // Only volumes differ between systems.
    const isStale = unitSystem !== assumedSystem && UNITS[item.ingredient?.unit ?? 'count'].dimension === 'volume';
    return createRows(isStale ? parseItem(item.kind, item.text, unitSystem) : item, unitSystem);
  });

  const listTexts = (kind: BlockKind): string[] => items.flatMap((item) => (item.kind === kind ? item.text : []));
  const { overflow, ...header } = buildRecipeHeader(listTexts('title')[0] ?? '', listTexts('description'), details);
  const rows = insertNotes(bodyRows, [
    ...overflow.flatMap((paragraph) => createTextRows('step', paragraph)),
    ...createTextRows('step', pageControls.join(' · '), true),
  ]);
  return rows.length > MAX_ROW_COUNT ? createFailure('too-many-rows') : createSuccess({ ...header, unitSystem, rows });
}
