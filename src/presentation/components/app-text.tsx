import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColourToken } from '../theme/colours';
import { useColours } from '../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourToken;
  isCentred?: boolean;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  isCentred,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colours = useColours();
  return (
    <Text {...textProps} style={[styles[variant], { color: colours[colour] }, isCentred && styles.centred, style]} />
  );
}

const styles = StyleSheet.create({ ...TEXT_STYLES, centred: { textAlign: 'center' } });
