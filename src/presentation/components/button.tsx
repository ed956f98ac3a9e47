import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColourToken } from '../theme/colours';
import { MIN_BUTTON_HEIGHT, MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/metrics';
import { createThemedStyles, useColours } from '../theme/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const FOREGROUND_COLOURS = {
  primary: 'accentForeground',
  secondary: 'accent',
  text: 'accent',
  danger: 'accentForeground',
} satisfies Record<string, ColourToken>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: keyof typeof FOREGROUND_COLOURS;
  icon?: IconName;
  /** 44 pt tall with a smaller label, for headers and dense bars. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled = false, isBusy = false, style } = props;
  const styles = useStyles();
  const colours = useColours();
  const foreground = isDisabled ? 'textSecondary' : FOREGROUND_COLOURS[variant];

  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colours[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} colour={foreground} />}
      <AppText variant={isCompact ? 'quantity' : 'bodyBold'} colour={foreground} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, gap: SPACING.xs },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.accentContainer },
  text: { minHeight: MIN_TOUCH_TARGET },
  danger: { backgroundColor: colours.danger },
  disabled: { backgroundColor: colours.divider },
  label: { flexShrink: 1 },
}));
