import escapeHtml from 'escape-html';

import { annotateTemperatures } from '../parsing/annotate-temperatures';
import { formatHint } from '../quantities/format-hint';
import { formatMeasurement, type FormatOptions } from '../quantities/format-measurement';
import { UNIT_SYSTEM_LABELS } from '../quantities/units';
import { formatYield } from '../recipes/format-yield';
import {
  type GroupHeading,
  groupRowsIntoBands,
  type NumberedStep,
  type RowBand,
  type RowGroup,
} from '../recipes/group-rows';
import type { Recipe, RecipeRecord } from '../recipes/recipe';
import type { IngredientRow } from '../recipes/row';
import type { RowColour } from '../recipes/row-colours';
import { type RecipeTransform, transformRecipe } from '../recipes/transform-recipe';
import type { PageFormat } from './page-format';
import { createPhotoDataUri } from './photo-data';
import { createPrintStyles } from './print-styles';

const LONG_TITLE_LENGTH = 40;
/** A longer word does not fit beside a photo at the full title size. */
const LONG_WORD_PATTERN = /\S{12}/;
/** A row is never split across pages, so a band with a longer step gives its steps the full width. */
const MAX_COLUMN_STEP_LENGTH = 900;
const TINT_ALPHA_HEX = '21';

export interface PrintOptions {
  transform: RecipeTransform;
  showFractions: boolean;
  photoBase64: string | null;
  pageFormat: PageFormat;
}

interface RowOptions extends FormatOptions {
  defaultColour: RowColour | null;
}

/** Returns an element that contains the escaped `text`, or nothing when there is no text. */
function renderText(tagName: string, className: string, text: string | null): string {
  return text ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>` : '';
}

function renderRow(className: string, colour: RowColour | null, cellsHtml: string): string {
  const attributes =
    colour === null
      ? `class="row ${className}"`
      : `class="row coloured ${className}" style="border-left-color: ${colour}; background: ${colour}${TINT_ALPHA_HEX}"`;
  return `<div ${attributes}><div class="cells">${cellsHtml}</div></div>`;
}

function renderHeading(heading: GroupHeading | null, options: RowOptions): string {
  if (heading === null) return '';
  const rowHtml = renderRow('label', heading.colour ?? options.defaultColour, `<h2>${escapeHtml(heading.text)}</h2>`);
  return `<div class="heading">${rowHtml}</div>`;
}

function renderIngredientCells(row: IngredientRow, options: RowOptions): string {
  const description = [escapeHtml(row.name), renderText('span', 'note', row.note)].filter(Boolean).join(', ');
  return `<p class="measurement">${escapeHtml(formatMeasurement(row, options))}</p>
    <p class="text">${description}${renderText('span', 'hint', formatHint(row, options))}</p>`;
}

function renderStepCells(step: NumberedStep): string {
  const segments = annotateTemperatures(step.text).map(
    ({ text, hint }) => escapeHtml(text) + (hint === null ? '' : ` ${renderText('span', 'hint', `(${hint})`)}`),
  );
  return `<p class="step-number">${step.stepNumber}</p><p class="text">${segments.join('')}</p>`;
}

/** Keeps the heading on the same page as the first row. */
function renderGroup({ heading, rows }: RowGroup, options: RowOptions): string {
  const [firstRow = '', ...otherRows] = rows.map((row) => {
    const cellsHtml = row.kind === 'step' ? renderStepCells(row) : renderIngredientCells(row, options);
    return renderRow(row.kind, row.colour ?? options.defaultColour, cellsHtml);
  });
  return `<div class="unbreakable">${renderHeading(heading, options)}${firstRow}</div>${otherRows.join('')}`;
}

function renderBand({ heading, ingredientGroups, stepGroups }: RowBand, options: RowOptions): string {
  const hasLongStep = stepGroups.some(({ rows }) => rows.some(({ text }) => text.length > MAX_COLUMN_STEP_LENGTH));
  const hasTwoColumns = ingredientGroups.length > 0 && stepGroups.length > 0 && !hasLongStep;
  const renderGroups = (groups: RowGroup[]): string => groups.map((group) => renderGroup(group, options)).join('');
  return `<section class="band${hasTwoColumns ? ' two-columns' : ''}">
    ${renderHeading(heading, options)}
    <div class="ingredients">${renderGroups(ingredientGroups)}</div>
    <div class="steps">${renderGroups(stepGroups)}</div>
  </section>`;
}

function renderHeader(recipe: Recipe, storedRecipe: Recipe, photoBase64: string | null): string {
  const photoUri = createPhotoDataUri(photoBase64);
  const isLongTitle = recipe.title.length > LONG_TITLE_LENGTH || LONG_WORD_PATTERN.test(recipe.title);
  const scalingNote = recipe.servings === storedRecipe.servings ? '' : ` · scaled from ${formatYield(storedRecipe)}`;
  return `<header>
    <div class="introduction">
      ${renderText('h1', isLongTitle ? 'long' : 'short', recipe.title)}
      ${renderText('p', 'tagline', recipe.tagline)}
      ${renderText('p', 'yield', formatYield(recipe))}
      ${renderText('p', 'measures', `${UNIT_SYSTEM_LABELS[recipe.unitSystem]} measures${scalingNote}`)}
    </div>
    ${photoUri === null ? '' : `<img class="photo" alt="" src="${escapeHtml(photoUri)}">`}
  </header>`;
}

/** Renders `record`, with `options.transform` applied, as a self-contained HTML document for printing. */
export function renderRecipeHtml(record: RecipeRecord, options: PrintOptions): string {
  const { recipe, rows } = transformRecipe(record, options.transform);
  const rowOptions = {
    showFractions: options.showFractions,
    unitSystem: recipe.unitSystem,
    defaultColour: recipe.rowColourDefault,
  };
  const bands = groupRowsIntoBands(rows).map((band) => renderBand(band, rowOptions));

  return `<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${escapeHtml(recipe.title)}</title>
    <style>${createPrintStyles(options.pageFormat)}</style>
  </head>
  <body>${renderHeader(recipe, record.recipe, options.photoBase64)}${bands.join('')}</body>
</html>`;
}
