import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RowColour } from '@/domain/recipes/row-colours';

import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './app-text';
import { RowSurface } from './row-surface';
import { SectionLabel } from './section-label';

/** A recipe's heading row. It has the same height with and without a colour, so adjacent columns stay aligned. */
export function GroupHeadingLabel({ text, colour }: { text: string; colour: RowColour | null }): ReactNode {
  if (colour === null) return <SectionLabel text={text} colour="accent" />;
  return (
    <RowSurface colour={colour} style={styles.coloured}>
      <AppText variant="label" role="heading">
        {text}
      </AppText>
    </RowSurface>
  );
}

const styles = StyleSheet.create({
  coloured: {
    marginTop: 10,
    marginBottom: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: RADII.chip,
  },
});
