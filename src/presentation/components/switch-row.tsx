import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS, RADII } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import type { IconName } from './icon';
import { IconRowContent } from './icon-row';
import { Touchable } from './touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A card row that toggles when any part of it is pressed. */
export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <IconRowContent
        icon={icon}
        title={label}
        description={description}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colours.fieldOutline,
  },
  trackOn: { backgroundColor: colours.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill, backgroundColor: colours.accentForeground },
}));
