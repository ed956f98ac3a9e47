import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a role, a label, a 44 pt target and pressed feedback. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
