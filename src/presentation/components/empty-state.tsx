import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Illustration, type IllustrationName } from './illustration';

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An empty, error or finished state, centred in its parent. `children` are its buttons. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Illustration name={illustration} size={76} />
      </View>
      <AppText variant="title" role="heading" isCentred>
        {title}
      </AppText>
      <AppText colour="textSecondary" isCentred>
        {message}
      </AppText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 340,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  circle: {
    alignSelf: 'center',
    marginBottom: SPACING.md,
    padding: 28,
    borderRadius: RADII.pill,
    backgroundColor: colours.accentContainer,
  },
  actions: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
