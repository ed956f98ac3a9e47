import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './app-text';

const MIN_WIDTH = 116;

interface IngredientTextsProps {
  name: string;
  note: string;
  hint: string | null;
  isStruckThrough?: boolean;
}

/** The texts beside a `QuantityChip`. In a wrapping row they move under a chip that leaves too little width. */
export function IngredientTexts({ name, note, hint, isStruckThrough }: IngredientTextsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.texts, { flexBasis: MIN_WIDTH * fontScale }]}>
      <AppText
        colour={isStruckThrough ? 'textSecondary' : 'text'}
        style={[styles.name, isStruckThrough && styles.struckThrough]}
      >
        {name}
      </AppText>
      {hint !== null && (
        <AppText variant="caption" colour="accent" style={styles.detail}>
          {hint}
        </AppText>
      )}
      {note !== '' && (
        <AppText variant="caption" colour="textSecondary" style={styles.detail}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With flexShrink, Yoga would treat the flex basis as 0 and never wrap.
  texts: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  name: { width: '100%' },
  detail: { maxWidth: '100%' },
  struckThrough: { textDecorationLine: 'line-through' },
});
