import blueberryPancakesCover from '@assets/covers/blueberry-pancakes.jpg';
import roastTomatoSoupCover from '@assets/covers/roast-tomato-soup.jpg';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOWS } from '../theme/metrics';

const COVERS = [
  { source: roastTomatoSoupCover, rotate: '-9deg' },
  { source: blueberryPancakesCover, rotate: '7deg' },
];

/** The artwork of Pottle Plus: two tilted, overlapping photos, each `coverWidth` wide. */
export function CoverPair({ coverWidth }: { coverWidth: number }): ReactNode {
  const padding = coverWidth * 0.035;
  const borderRadius = coverWidth * 0.11;
  const frameStyle = { width: coverWidth, marginHorizontal: -coverWidth * 0.06, padding, borderRadius };

  return (
    <View aria-hidden style={styles.pair}>
      {COVERS.map(({ source, rotate }) => (
        <View key={rotate} style={[styles.frame, frameStyle, { transform: [{ rotate }] }]}>
          <Image
            source={source}
            accessibilityLabel=""
            style={[styles.cover, { borderRadius: borderRadius - padding }]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', pointerEvents: 'none' },
  frame: { backgroundColor: 'white', boxShadow: SHADOWS.floating },
  cover: { aspectRatio: 1.2 },
});
