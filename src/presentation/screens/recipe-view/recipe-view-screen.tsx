import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { IngredientRow } from '@/domain/recipes/row';
import { IDENTITY_TRANSFORM } from '@/domain/recipes/transform-recipe';
import { useRecipeStore } from '@/presentation/app-context';
import { DisplayedRecipeContext } from '@/presentation/components/displayed-recipe';
import { Footer } from '@/presentation/components/footer';
import { QuantityOpacityContext, useQuantityFade } from '@/presentation/components/quantity-fade';
import { Screen } from '@/presentation/components/screen';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { type ScreenProps, useAppNavigation } from '@/presentation/navigation/routes';

import { ConversionSheet } from './convert/conversion-sheet';
import { PrimaryActions } from './primary-actions';
import { RecipeBody } from './recipe-body';
import { RecipeToolbar } from './recipe-toolbar';
import type { RecipeViewActions } from './recipe-view-props';
import { ScaleSheet } from './scale/scale-sheet';
import { ShareSheet } from './share/share-sheet';

type ActiveSheet =
  | { kind: 'share' }
  | { kind: 'scale'; record: RecipeRecord }
  | { kind: 'conversion'; record: RecipeRecord; row: IngredientRow };

export function RecipeViewScreen({ route }: ScreenProps<'RecipeView'>): ReactNode {
  const record = useRecipeStore((state) => state.recordsById.get(route.params.recipeId));
  return record && <RecipeView key={record.recipe.id} record={record} />;
}

function RecipeView({ record }: { record: RecipeRecord }): ReactNode {
  const { recipe } = record;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { opacity, startFade } = useQuantityFade();
  const [displayTransform, setDisplayTransform] = useState(IDENTITY_TRANSFORM);
  const [activeSheet, setActiveSheet] = useState<ActiveSheet | null>(null);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);

  const actions: RecipeViewActions = {
    goBack: () => navigation.goBack(),
    openEditor: () => navigation.navigate('RecipeEditor', { recipeId: recipe.id }),
    openShareSheet: () => setActiveSheet({ kind: 'share' }),
    openScaleSheet: () => setActiveSheet({ kind: 'scale', record }),
    openConversionSheet: (row) => setActiveSheet({ kind: 'conversion', record, row }),
    changeTransform: (transform) => {
      // An unscaled view stores null, so that it follows a later edit of the servings.
      const targetServings = transform.targetServings === recipe.servings ? null : transform.targetServings;
      setDisplayTransform({ ...transform, targetServings });
      startFade();
    },
  };
  const sheetProps = {
    displayTransform,
    onTransformChange: actions.changeTransform,
    onClosed: () => setActiveSheet(null),
  };

  return (
    <Screen extendsUnderStatusBar hasDarkHeader={!isWide && !isPhotoHidden && recipe.photoUri !== null}>
      <DisplayedRecipeContext value={{ recipe, displayTransform }}>
        <View style={styles.content}>
          <RecipeToolbar record={record} actions={actions} isPhotoHidden={isPhotoHidden} />
          <QuantityOpacityContext value={opacity}>
            <RecipeBody record={record} actions={actions} onPhotoHiddenChange={setIsPhotoHidden} />
          </QuantityOpacityContext>
        </View>
        {!isWide && record.rows.length > 0 && (
          <Footer>
            <PrimaryActions onOpenScaleSheet={actions.openScaleSheet} />
          </Footer>
        )}
        {activeSheet?.kind === 'scale' && <ScaleSheet record={activeSheet.record} {...sheetProps} />}
        {activeSheet?.kind === 'conversion' && (
          <ConversionSheet record={activeSheet.record} storedRow={activeSheet.row} {...sheetProps} />
        )}
      </DisplayedRecipeContext>
      <ShareSheet
        record={record}
        displayTransform={displayTransform}
        isOpen={activeSheet?.kind === 'share'}
        onOpenChange={(isOpen) => setActiveSheet(isOpen ? { kind: 'share' } : null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
