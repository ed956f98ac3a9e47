import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Recipe } from '@/domain/recipes/recipe';

import { useDependencies } from '../app-context';
import { FADE_DURATION_MS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { CoverArtwork } from './cover-artwork';

interface RecipePhotoProps {
  recipe: Pick<Recipe, 'title' | 'photoUri' | 'rowColourDefault'>;
  /** An absolute or data URI that replaces the stored photo, for a photo that is not stored yet. */
  previewUri?: string | null;
  /** Size of the illustration that replaces an absent or unreadable photo. */
  illustrationSize: number;
  style: StyleProp<ViewStyle>;
}

export function RecipePhoto({ recipe, previewUri, illustrationSize, style }: RecipePhotoProps): ReactNode {
  const styles = useStyles();
  const { photoStorage } = useDependencies();
  const isMotionReduced = useReducedMotion();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const uri = previewUri ?? (recipe.photoUri === null ? null : photoStorage.resolveUri(recipe.photoUri));

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null || uri === failedUri ? (
        <CoverArtwork title={recipe.title} colour={recipe.rowColourDefault} illustrationSize={illustrationSize} />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={recipe.photoUri}
          contentFit="cover"
          transition={isMotionReduced ? 0 : FADE_DURATION_MS}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colours.accentContainer },
}));
