import type { PropsWithChildren, ReactNode } from 'react';

import type { RowColour } from '@/domain/recipes/row-colours';

import { RADII } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { RowSurface } from './row-surface';

export interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are separate items of a virtualised list. */
export function CardSegment({
  isFirst,
  isLast,
  colour = null,
  children,
}: PropsWithChildren<SegmentPosition & { colour?: RowColour | null }>): ReactNode {
  const styles = useStyles();
  return (
    <RowSurface
      colour={colour}
      style={[styles.segment, isFirst ? styles.first : styles.divided, isLast && styles.last]}
    >
      {children}
    </RowSurface>
  );
}

const useStyles = createThemedStyles((colours) => ({
  segment: { backgroundColor: colours.surface },
  divided: { borderTopWidth: 1, borderColor: colours.divider },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
