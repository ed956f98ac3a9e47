import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColourToken } from '../theme/colours';
import { useColours } from '../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourToken;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps): ReactNode {
  const colours = useColours();
  return <Ionicons name={name} size={size} color={colours[colour]} aria-hidden />;
}
