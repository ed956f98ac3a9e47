import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasPlus } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { IconButton } from '@/presentation/components/icon-button';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { PrimaryActions } from './primary-actions';
import type { RecipeViewPartProps } from './recipe-view-props';

/** When narrow, floats over the photo and turns solid once `isPhotoHidden`. When wide, sits above the content. */
export function RecipeToolbar({
  record,
  actions,
  isPhotoHidden,
}: RecipeViewPartProps & { isPhotoHidden: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasPlus = useHasPlus();
  const variant = !isWide && !isPhotoHidden && record.recipe.photoUri !== null ? 'overlay' : 'surface';

  return (
    <View
      style={[
        styles.toolbar,
        isWide ? styles.wide : styles.floating,
        isPhotoHidden && styles.solid,
        { paddingTop: insets.top + SPACING.sm },
      ]}
    >
      <IconButton icon="chevron-back" label="Back" variant={variant} onPress={actions.goBack} />
      <View style={styles.title}>
        {isPhotoHidden && (
          <AppText variant="heading" numberOfLines={1}>
            {record.recipe.title}
          </AppText>
        )}
      </View>
      {isWide && record.rows.length > 0 && (
        <View style={styles.primaryActions}>
          <PrimaryActions onOpenScaleSheet={actions.openScaleSheet} />
        </View>
      )}
      <IconButton icon="create-outline" label="Edit" variant={variant} onPress={actions.openEditor} />
      <View>
        <IconButton
          icon="share-outline"
          label={hasPlus ? 'Share/Export' : 'Share/Export, Plus'}
          variant={variant}
          onPress={actions.openShareSheet}
        />
        {!hasPlus && (
          <AppText
            aria-hidden
            variant="captionBold"
            colour="plusBadgeForeground"
            allowFontScaling={false}
            style={styles.plusBadge}
          >
            Plus
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  wide: { paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.md },
  solid: { borderColor: colours.divider, backgroundColor: colours.background, pointerEvents: 'auto' },
  title: { flex: 1, paddingLeft: SPACING.xs, pointerEvents: 'none' },
  primaryActions: { minWidth: 330 },
  plusBadge: {
    position: 'absolute',
    bottom: 34,
    right: -SPACING.sm,
    paddingHorizontal: 6,
    borderRadius: RADII.chip,
    overflow: 'hidden',
    backgroundColor: colours.plusBadge,
    fontSize: 10,
    lineHeight: 16,
    pointerEvents: 'none',
  },
}));
