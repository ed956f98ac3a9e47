import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_COLOUR_NAMES, ROW_COLOURS, type RowColour } from '@/domain/recipes/row-colours';
import { Icon } from '@/presentation/components/icon';
import { Touchable } from '@/presentation/components/touchable';
import { MIN_TOUCH_TARGET, RADII } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

/** The halves wrap into two equal lines where eight touch targets do not fit in one. */
const PALETTE_HALVES = [ROW_COLOURS.slice(0, ROW_COLOURS.length / 2), ROW_COLOURS.slice(ROW_COLOURS.length / 2)];

interface ColourPaletteProps {
  /** Prefixes each swatch's accessible name. */
  label: string;
  value: RowColour | null;
  /** Receives null when the selected swatch is pressed again. */
  onChange: (colour: RowColour | null) => void;
}

export function ColourPalette({ label, value, onChange }: ColourPaletteProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.palette}>
      {PALETTE_HALVES.map((colours) => (
        <View key={colours[0]} style={styles.half}>
          {colours.map((colour) => (
            <Touchable
              key={colour}
              role="radio"
              label={`${label}, ${ROW_COLOUR_NAMES[colour]}`}
              aria-checked={colour === value}
              onPress={() => onChange(colour === value ? null : colour)}
              style={styles.target}
            >
              <View style={[styles.ring, colour === value && styles.selectedRing]}>
                <View style={[styles.swatch, { backgroundColor: colour }]}>
                  {colour === value && <Icon name="checkmark" size={18} colour="photoOverlayForeground" />}
                </View>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: 4, paddingRight: 2 },
  half: { flexGrow: 1, flexBasis: 4 * MIN_TOUCH_TARGET, flexDirection: 'row' },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill, borderColor: 'transparent' },
  selectedRing: { borderColor: colours.text },
  swatch: { alignItems: 'center', justifyContent: 'center', width: 28, height: 28, borderRadius: RADII.pill },
}));
