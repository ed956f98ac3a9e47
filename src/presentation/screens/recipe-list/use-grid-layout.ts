import { useWindowDimensions } from 'react-native';

import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { SPACING } from '@/presentation/theme/metrics';

const MIN_CELL_WIDTH = 300;
const MAX_COLUMN_COUNT = 3;

/** `paddingHorizontal` is the page gutter less the padding that each cell has. */
export function useGridLayout(): { columnCount: number; paddingHorizontal: number } {
  const { width } = useWindowDimensions();
  const gutter = useIsWide() ? SPACING.xxl : SPACING.lg;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor((width - 2 * gutter) / MIN_CELL_WIDTH)));
  return { columnCount, paddingHorizontal: gutter - SPACING.sm };
}
