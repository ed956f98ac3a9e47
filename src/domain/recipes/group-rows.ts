import type { IngredientRow, Row, StepRow } from './row';
import type { RowColour } from './row-colours';

export type NumberedStep = StepRow & { stepNumber: number };
type BodyRow = IngredientRow | NumberedStep;

export interface GroupHeading {
  text: string;
  colour: RowColour | null;
}

export interface RowGroup<GroupRow extends BodyRow = BodyRow> {
  key: string;
  heading: GroupHeading | null;
  rows: GroupRow[];
}

/** One horizontal strip of the two-column layout. `heading`, when present, spans both columns. */
export interface RowBand {
  key: string;
  heading: GroupHeading | null;
  ingredientGroups: RowGroup<IngredientRow>[];
  stepGroups: RowGroup<NumberedStep>[];
}

function isIngredient(row: BodyRow): row is IngredientRow {
  return row.kind === 'ingredient';
}

function isStep(row: BodyRow): row is NumberedStep {
  return row.kind === 'step';
}

function splitAtHeadings(rows: readonly Row[]): RowGroup[] {
  const groups: RowGroup[] = [];
  let stepCount = 0;
  for (const row of rows) {
    if (row.kind === 'heading') {
      groups.push({ key: `group-${row.id}`, heading: row, rows: [] });
      continue;
    }
    if (groups.length === 0) groups.push({ key: `group-${row.id}`, heading: null, rows: [] });
    if (row.kind === 'step') stepCount += 1;
    groups.at(-1)?.rows.push(row.kind === 'step' ? { ...row, stepNumber: stepCount } : row);
  }
  return groups;
}

/** Moves the steps that follow the group's last ingredient into a group of their own, unless steps also precede it. */
function separateTrailingSteps(group: RowGroup): RowGroup[] {
  const firstStepIndex = group.rows.findIndex(isStep);
  const steps = group.rows.slice(firstStepIndex);
  if (firstStepIndex <= 0 || steps.some(isIngredient)) return [group];
  return [
    { ...group, rows: group.rows.slice(0, firstStepIndex) },
    { key: `${group.key}-steps`, heading: null, rows: steps },
  ];
}

function createDefaultHeading({ rows }: RowGroup): GroupHeading {
  if (rows.every(isStep)) return { text: 'Method', colour: null };
  return { text: rows.every(isIngredient) ? 'Ingredients' : 'Ingredients and method', colour: null };
}

/** Groups rows under their headings in the author's order, numbers the steps, and labels unheaded groups. */
export function groupRows(rows: readonly Row[]): RowGroup[] {
  const groups = splitAtHeadings(rows);
  const firstStepGroupIndex = groups.findIndex((group) => group.rows.some(isStep));
  const lastIngredientGroupIndex = groups.findLastIndex((group) => group.rows.some(isIngredient));
  // Steps that start only after the last of several ingredient groups belong to the whole recipe, not to that group.
  const hasSharedMethod = firstStepGroupIndex > 0 && firstStepGroupIndex === lastIngredientGroupIndex;

  return groups
    .flatMap((group, index) =>
      group.heading === null || (hasSharedMethod && index === firstStepGroupIndex)
        ? separateTrailingSteps(group)
        : group,
    )
    .map((group) => ({ ...group, heading: group.heading ?? createDefaultHeading(group) }));
}

/**
 * Arranges rows for two columns. A group with ingredients and steps is one band. Ingredient-only groups share a
 * band with the step-only groups that follow them.
 */
export function groupRowsIntoBands(rows: readonly Row[]): RowBand[] {
  const bands: RowBand[] = [];
  for (const group of groupRows(rows)) {
    const { key, heading } = group;
    const ingredients = { ...group, rows: group.rows.filter(isIngredient) };
    const steps = { ...group, rows: group.rows.filter(isStep) };
    const lastBand = bands.at(-1);

    if (ingredients.rows.length > 0 && steps.rows.length > 0) {
      bands.push({
        key,
        heading,
        ingredientGroups: [{ ...ingredients, heading: null }],
        stepGroups: [{ ...steps, heading: null }],
      });
    } else if (steps.rows.length > 0) {
      if (lastBand) lastBand.stepGroups.push(steps);
      else bands.push({ key, heading: null, ingredientGroups: [], stepGroups: [steps] });
    } else if (lastBand && (lastBand.stepGroups.length === 0 || lastBand.ingredientGroups.length === 0)) {
      lastBand.ingredientGroups.push(ingredients);
    } else {
      bands.push({ key, heading: null, ingredientGroups: [ingredients], stepGroups: [] });
    }
  }
  return bands;
}
