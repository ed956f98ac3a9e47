import type { RowForm } from './row-form';

type RowKind = RowForm['kind'];

/**
 * Returns the index for a new row of `newKind`. It follows the row at `activeIndex` (-1 for none), unless that would
 * put a step among the ingredients or an ingredient among the steps.
 */
export function findInsertionIndex(kinds: readonly RowKind[], newKind: RowKind, activeIndex: number): number {
  const activeKind = kinds[activeIndex];
  const followsActiveRow = activeKind === newKind || activeKind === 'heading' || newKind === 'heading';
  if (activeKind !== undefined && followsActiveRow) return activeIndex + 1;
  if (newKind !== 'ingredient' || kinds.at(-1) === 'heading') return kinds.length;
  return kinds.lastIndexOf('ingredient') + 1;
}
