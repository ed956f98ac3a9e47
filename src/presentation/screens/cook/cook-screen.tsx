import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatYield } from '@/domain/recipes/format-yield';
import { groupRows } from '@/domain/recipes/group-rows';
import { listCookSteps } from '@/domain/recipes/list-cook-steps';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { RecipeTransform } from '@/domain/recipes/transform-recipe';
import { useRecipeStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { DisplayedRecipeContext } from '@/presentation/components/displayed-recipe';
import { EmptyState } from '@/presentation/components/empty-state';
import { Screen } from '@/presentation/components/screen';
import { ScreenHeader } from '@/presentation/components/screen-header';
import { ScreenScrollView } from '@/presentation/components/screen-scroll-view';
import { Sheet } from '@/presentation/components/sheet';
import { playHaptic } from '@/presentation/haptics';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { type ScreenProps, useAppNavigation } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

import { Checklist } from './checklist';
import { CookFooter } from './cook-footer';
import { StepPage } from './step-page';

export function CookScreen({ route: { params } }: ScreenProps<'Cook'>): ReactNode {
  const record = useRecipeStore((state) => state.recordsById.get(params.recipeId));
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return record && <CookMode record={record} displayTransform={params.displayTransform} />;
}

function CookMode({
  record,
  displayTransform,
}: {
  record: RecipeRecord;
  displayTransform: RecipeTransform;
}): ReactNode {
  const { recipe, rows } = record;
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const [isChecklistSheetOpen, setIsChecklistSheetOpen] = useState(false);

  const groups = groupRows(rows);
  const steps = listCookSteps(groups);
  const hasIngredients = rows.some((row) => row.kind === 'ingredient');
  const isChecklistBesideStep = isWide && hasIngredients && steps.length > 0;
  const firstPageIndex = steps.length > 0 && (isWide || !hasIngredients) ? 1 : 0;
  const pageIndex = Math.max(firstPageIndex, requestedPageIndex);
  const step = steps[pageIndex - 1];
  const yieldText = formatYield({ ...recipe, servings: displayTransform.targetServings ?? recipe.servings });

  function movePage(pageOffset: 1 | -1): void {
    setRequestedPageIndex(pageIndex + pageOffset);
  }

  function toggleIngredient(rowId: string): void {
    playHaptic('selection');
    setCheckedIds((ids) => (ids.includes(rowId) ? ids.filter((id) => id !== rowId) : [...ids, rowId]));
  }

  const checklist = <Checklist groups={groups} checkedIds={checkedIds} onToggle={toggleIngredient} />;

  return (
    <Screen>
      <DisplayedRecipeContext value={{ recipe, displayTransform }}>
        <View style={[styles.page, isWide && styles.wideGutter]}>
          <ScreenHeader
            isFullWidth
            title={recipe.title}
            subtitle={`${yieldText} · the screen stays on`}
            onClose={() => navigation.goBack()}
          />
          <View style={styles.columns}>
            {isChecklistBesideStep && <View style={styles.checklistColumn}>{checklist}</View>}
            <View style={styles.page}>
              {pageIndex === 0 && checklist}
              {step && <StepPage step={step} stepCount={steps.length} onSwipe={movePage} />}
              {step && hasIngredients && !isWide && (
                <Button
                  variant="text"
                  icon="list-outline"
                  label="Ingredients"
                  onPress={() => setIsChecklistSheetOpen(true)}
                  style={styles.ingredientsButton}
                />
              )}
              {pageIndex > steps.length && (
                <ScreenScrollView>
                  <EmptyState illustration="celebration" title="All done" message="That was the last step. Enjoy!" />
                </ScreenScrollView>
              )}
            </View>
          </View>
        </View>
        <CookFooter
          pageIndex={pageIndex}
          firstPageIndex={firstPageIndex}
          stepCount={steps.length}
          onMove={movePage}
          onClose={() => navigation.goBack()}
        />
        {isChecklistSheetOpen && (
          <Sheet title="Ingredients" subtitle={yieldText} isFullHeight onClosed={() => setIsChecklistSheetOpen(false)}>
            {checklist}
          </Sheet>
        )}
      </DisplayedRecipeContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  wideGutter: { paddingHorizontal: SPACING.lg },
  columns: { flex: 1, flexDirection: 'row' },
  checklistColumn: { width: '42%' },
  ingredientsButton: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
