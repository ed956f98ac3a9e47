import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RowColour } from '@/domain/recipes/row-colours';

import { ROW_TINTS } from '../theme/colours';
import { RADII } from '../theme/metrics';
import { useColourScheme } from '../theme/theme';
import { Illustration, type IllustrationName } from './illustration';

type Artwork = [illustration: IllustrationName, colour: RowColour];

const DEFAULT_ARTWORK: Artwork = ['fryingPan', '#3B7BEA'];

/** The first pattern that matches a recipe's title selects its artwork. Dishes precede ingredients. */
const ARTWORK_BY_TITLE: [RegExp, Artwork][] = [
  [/pancake|cr[eê]pe|waffle/i, ['pancakes', '#D9A406']],
  [/cookie|biscuit|shortbread|flapjack/i, ['cookie', '#12A5A0']],
  [/muffin|cupcake/i, ['cupcake', '#8B5CF6']],
  [/\b(pies?|tart[aes]?|quiche|crumble)\b/i, ['pie', '#EF7D22']],
  [/curry|masala|\bdh?al\b|\brice\b|risotto/i, ['curry', '#EF7D22']],
  [/soup|stew|casserole|gumbo|broth|hotpot/i, ['stew', '#E5484D']],
  [/fish|salmon|tuna|\bcod\b|prawn|shrimp|crab/i, ['fish', '#12A5A0']],
  [/cake|sponge/i, ['cake', '#E0559B']],
  [/bread|\bloaf|sourdough|\bbuns?\b|scone|focaccia/i, ['bread', '#D9A406']],
  [/pasta|spaghetti|noodle|lasagn|macaroni/i, ['spaghetti', '#2F9E55']],
  [/pizza/i, ['pizza', '#E5484D']],
  [/salad|slaw/i, ['salad', '#2F9E55']],
  [/chocolate|brownie|fudge/i, ['chocolate', '#8B5CF6']],
  [/chicken|turkey|duck/i, ['drumstick', '#D9A406']],
  [/chill?i/i, ['chilli', '#EF7D22']],
  [/beef|steak|lamb|pork/i, ['steak', '#E5484D']],
];

const CONCENTRIC_CIRCLE_SCALES = [1.5, 2.4, 3.4];

interface CoverArtworkProps {
  title: string;
  /** The recipe's colour. Null uses the artwork's own. */
  colour: RowColour | null;
  illustrationSize: number;
}

/** Fills the photo area of a recipe that has no photo. */
export function CoverArtwork({ title, colour, illustrationSize }: CoverArtworkProps): ReactNode {
  const scheme = useColourScheme();
  const [illustration, artworkColour] =
    ARTWORK_BY_TITLE.find(([pattern]) => pattern.test(title))?.[1] ?? DEFAULT_ARTWORK;
  const baseColour = colour ?? artworkColour;
  const opacity = scheme === 'dark' ? 0.05 : 0.22;

  return (
    <LinearGradient
      colors={[`${baseColour}0D`, `${baseColour}70`]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.artwork, { backgroundColor: ROW_TINTS[baseColour][scheme] }]}
    >
      {CONCENTRIC_CIRCLE_SCALES.map((scale) => (
        <View
          key={scale}
          style={[styles.circle, { width: illustrationSize * scale, height: illustrationSize * scale, opacity }]}
        />
      ))}
      <Illustration name={illustration} size={illustrationSize} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: 'white' },
});
