import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColourToken } from '../theme/colours';
import { RADII } from '../theme/metrics';
import { useColours } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  tinted: { background: 'accentContainer', foreground: 'accent' },
  overlay: { background: 'photoOverlay', foreground: 'photoOverlayForeground' },
  danger: { background: 'surface', foreground: 'danger' },
} satisfies Record<string, { background: ColourToken; foreground: ColourToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colours = useColours();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colours[background] }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} colour={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.4 },
});
