import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/use-announcement';
import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Icon } from './icon';

interface NoticeProps extends PropsWithChildren {
  message: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. `children` are optional actions, shown under it. */
export function Notice({ message, isError = false, style, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, isError && styles.error, style]}>
      <Icon name={isError ? 'alert-circle' : 'information-circle'} size={18} colour={isError ? 'danger' : 'accent'} />
      <View style={styles.body}>
        <AppText variant="caption" role={isError ? 'alert' : undefined}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colours.accentContainer,
  },
  error: { backgroundColor: colours.dangerContainer },
  body: { flex: 1, gap: SPACING.sm },
}));
