import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';

export function StepNumber({ value }: { value: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <AppText variant="captionBold" colour="accentForeground">
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    backgroundColor: colours.accent,
  },
}));
