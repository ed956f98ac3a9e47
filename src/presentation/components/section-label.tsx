import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColourToken } from '../theme/colours';
import { SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';

interface SectionLabelProps {
  text: string;
  colour?: ColourToken;
  /** Secondary text after the rule. */
  caption?: string;
  /** An element after the rule. */
  trailing?: ReactNode;
}

export function SectionLabel({ text, colour = 'textSecondary', caption, trailing }: SectionLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="label" colour={colour} role="heading" style={styles.text}>
        {text}
      </AppText>
      <View style={styles.rule} />
      {caption !== undefined && (
        <AppText variant="caption" colour="textSecondary" style={styles.text}>
          {caption}
        </AppText>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: colours.divider },
}));
