import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { RowColour } from '@/domain/recipes/row-colours';

import { ROW_TINTS } from '../theme/colours';
import { useColourScheme } from '../theme/theme';

/** Gives a recipe row its colour: a tint and a leading bar. A null `colour` adds neither. */
export function RowSurface({
  colour,
  style,
  children,
  ...viewProps
}: ViewProps & { colour: RowColour | null }): ReactNode {
  const scheme = useColourScheme();
  return (
    <View
      testID="row-surface"
      {...viewProps}
      style={[style, colour !== null && [styles.clipped, { backgroundColor: ROW_TINTS[colour][scheme] }]]}
    >
      {colour !== null && <View style={[styles.bar, { backgroundColor: colour }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
