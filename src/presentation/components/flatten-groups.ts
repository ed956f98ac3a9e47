import type { GroupHeading, NumberedStep, RowGroup } from '@/domain/recipes/group-rows';
import type { IngredientRow } from '@/domain/recipes/row';

import type { SegmentPosition } from './card-segment';

/** `isFirst` and `isLast` are relative to a run of adjacent rows of one kind. */
export type RowListItem = { key: string } & (
  | { kind: 'heading'; heading: GroupHeading }
  | ({ kind: 'ingredient'; row: IngredientRow } & SegmentPosition)
  | { kind: 'step'; row: NumberedStep; followsIngredient: boolean; isLast: boolean }
);

/** Converts groups to the items of a virtualised list. */
export function flattenGroups(groups: readonly RowGroup[]): RowListItem[] {
  return groups.flatMap(({ key, heading, rows }) => {
    const items = rows.map((row, index): RowListItem => {
      const isFirst = rows[index - 1]?.kind !== row.kind;
      const isLast = rows[index + 1]?.kind !== row.kind;
      if (row.kind === 'ingredient') return { key: row.id, kind: 'ingredient', row, isFirst, isLast };
      return { key: row.id, kind: 'step', row, followsIngredient: isFirst && index > 0, isLast };
    });
    return heading === null ? items : [{ key, kind: 'heading', heading }, ...items];
  });
}
