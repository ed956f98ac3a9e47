import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Touchable } from './touchable';

const FRACTION_NAMES = {
  '⅛': 'One eighth',
  '¼': 'One quarter',
  '⅓': 'One third',
  '½': 'One half',
  '⅔': 'Two thirds',
  '¾': 'Three quarters',
};

interface FractionKeysProps {
  /** The text of the number field that the keys edit. */
  value: string;
  onChange: (text: string) => void;
}

/** Keys for a footer above the keyboard. A key appends its fraction, replacing any fraction or decimals that end `value`. */
export function FractionKeys({ value, onChange }: FractionKeysProps): ReactNode {
  const styles = useStyles();
  const integerText = value.replace(/([¼-¾⅐-⅞]|\d+\/\d*|[.,]\d*)\s*$/, '');
  return (
    <View style={styles.row}>
      {Object.entries(FRACTION_NAMES).map(([glyph, name]) => (
        <Touchable key={glyph} label={name} onPress={() => onChange(integerText + glyph)} style={styles.key}>
          <AppText variant="heading">{glyph}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colours.surface,
  },
}));
