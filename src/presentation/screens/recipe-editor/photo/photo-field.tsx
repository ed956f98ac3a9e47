import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator, Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/presentation/components/app-text';
import { Icon } from '@/presentation/components/icon';
import { RecipePhoto } from '@/presentation/components/recipe-photo';
import { Touchable } from '@/presentation/components/touchable';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles, useColours } from '@/presentation/theme/theme';

import { useRecipeForm } from '../form/form-hooks';
import { PhotoSourceSheet } from './photo-source-sheet';
import type { PhotoSelection } from './use-photo-selection';

interface PhotoFieldProps {
  storedPhotoUri: string | null;
  selection: PhotoSelection;
  style: StyleProp<ViewStyle>;
}

export function PhotoField({ storedPhotoUri, selection, style }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const colours = useColours();
  const { control } = useRecipeForm();
  const [newPhotoUri, isStoredPhotoRemoved] = useWatch({ control, name: ['newPhotoUri', 'isStoredPhotoRemoved'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isProcessing } = selection;
  const photoUri = isStoredPhotoRemoved ? null : storedPhotoUri;
  const hasPhoto = (newPhotoUri ?? photoUri) !== null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        label={hasPhoto ? 'Change photo' : 'Add photo'}
        aria-busy={isProcessing}
        disabled={isProcessing}
        onPress={openSheet}
        style={[styles.tile, style]}
      >
        {isProcessing && <ActivityIndicator size="large" color={colours.accent} aria-label="Preparing photo" />}
        {!isProcessing && hasPhoto && (
          <>
            <RecipePhoto
              recipe={{ title: '', photoUri, rowColourDefault: null }}
              previewUri={newPhotoUri}
              illustrationSize={48}
              style={StyleSheet.absoluteFill}
            />
            <View style={styles.cameraBadge}>
              <Icon name="camera-outline" size={18} colour="photoOverlayForeground" />
            </View>
          </>
        )}
        {!isProcessing && !hasPhoto && (
          <>
            <Icon name="camera-outline" size={28} colour="accent" />
            <AppText variant="captionBold" colour="accent" isCentred>
              Add photo
            </AppText>
          </>
        )}
      </Touchable>
      {isSheetOpen && (
        <PhotoSourceSheet hasPhoto={hasPhoto} selection={selection} onClosed={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxHeight: 180,
    borderRadius: RADII.card,
    backgroundColor: colours.accentContainer,
    overflow: 'hidden',
  },
  cameraBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: colours.photoOverlay,
  },
}));
