import { findMeasurements } from '../parsing/find-measurements';
import { groupRows, type NumberedStep } from '../recipes/group-rows';
import type { IngredientRow, Row } from '../recipes/row';

export interface UnscaledMention {
  row: IngredientRow | NumberedStep;
  measurements: string[];
}

/** Lists the weights and volumes written in steps, notes and names, which scaling and conversion never rewrite. */
export function listUnscaledMentions(rows: readonly Row[]): UnscaledMention[] {
  return groupRows(rows)
    .flatMap((group) => group.rows)
    .map((row) => ({
      row,
      measurements: (row.kind === 'step' ? [row.text] : [row.name, row.note]).flatMap(findMeasurements),
    }))
    .filter(({ measurements }) => measurements.length > 0);
}
