import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles, useColours } from '../theme/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export interface IconRowProps {
  icon?: IconName;
  title: string;
  description?: string;
  /** An emphasised line under the description. */
  detail?: string;
  /** A bold title, and the icon on a tinted circle. */
  isProminent?: boolean;
  trailing?: ReactNode;
}

/** A card row that screen readers read as one phrase. */
export function IconRow(props: IconRowProps): ReactNode {
  return (
    <View accessible>
      <IconRowContent {...props} />
    </View>
  );
}

interface IconRowButtonProps extends IconRowProps {
  onPress: () => void;
  /** Disables the row and replaces `trailing` with a spinner. */
  isBusy: boolean;
}

export function IconRowButton({ onPress, isBusy, trailing, ...rowProps }: IconRowButtonProps): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      label={rowProps.title}
      accessibilityHint={[rowProps.description, rowProps.detail].filter(Boolean).join('. ')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
    >
      <IconRowContent {...rowProps} trailing={isBusy ? <ActivityIndicator color={colours.accent} /> : trailing} />
    </Touchable>
  );
}

export function IconRowContent({ icon, title, description, detail, isProminent, trailing }: IconRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && (
        <View style={isProminent && styles.iconCircle}>
          <Icon name={icon} colour="accent" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant={isProminent ? 'bodyBold' : 'body'}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" colour="textSecondary">
            {description}
          </AppText>
        )}
        {detail !== undefined && (
          <AppText variant="captionBold" colour="accent">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.pill,
    backgroundColor: colours.accentContainer,
  },
  texts: { flex: 1 },
}));
