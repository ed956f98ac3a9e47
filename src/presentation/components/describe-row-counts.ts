import type { RowContent } from '@/domain/recipes/row';

export function formatCount(count: number, noun: RowContent['kind'] | 'row'): string {
  return `${count}\u00A0${count === 1 ? noun : `${noun}s`}`;
}

/** Counts the rows of each of `kinds`, for example "9 ingredients, 1 step". */
export function describeRowCounts(rows: readonly RowContent[], kinds: RowContent['kind'][]): string {
  const counts = kinds.flatMap((kind) => {
    const count = rows.filter((row) => row.kind === kind).length;
    return count === 0 ? [] : formatCount(count, kind);
  });
  return counts.length === 0 ? 'No ingredients or steps yet' : counts.join(', ');
}
