import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { groupRows, groupRowsIntoBands, type RowBand } from '@/domain/recipes/group-rows';
import { Button } from '@/presentation/components/button';
import { EmptyState } from '@/presentation/components/empty-state';
import { FLASH_LIST_DEFAULTS } from '@/presentation/components/flash-list-defaults';
import { flattenGroups, type RowListItem } from '@/presentation/components/flatten-groups';
import { SectionLabel } from '@/presentation/components/section-label';
import { useIsWide } from '@/presentation/hooks/use-is-wide';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/presentation/theme/metrics';

import { BandItem } from './band-item';
import { RecipeHeader, usePhotoHeight } from './recipe-header';
import type { RecipeViewPartProps } from './recipe-view-props';
import { RowItem } from './row-item';

interface RecipeBodyProps extends RecipeViewPartProps {
  /** Reports whether the photo has scrolled out from under the toolbar. */
  onPhotoHiddenChange: (isPhotoHidden: boolean) => void;
}

export function RecipeBody({ record, actions, onPhotoHiddenChange }: RecipeBodyProps): ReactNode {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const photoHiddenOffset = usePhotoHeight() - RADII.sheet - insets.top - MIN_TOUCH_TARGET - SPACING.lg;
  const items: (RowListItem | RowBand)[] = isWide
    ? groupRowsIntoBands(record.rows)
    : flattenGroups(groupRows(record.rows));
  const lacksOnlySteps = record.rows.length > 0 && record.rows.every((row) => row.kind !== 'step');
  const rowProps = { defaultColour: record.recipe.rowColourDefault, onIngredientPress: actions.openConversionSheet };

  return (
    <FlashList
      {...FLASH_LIST_DEFAULTS}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('kind' in item ? item.kind : 'band')}
      renderItem={({ item }) =>
        'kind' in item ? <RowItem item={item} {...rowProps} /> : <BandItem band={item} {...rowProps} />
      }
      ListHeaderComponent={<RecipeHeader record={record} actions={actions} />}
      ListEmptyComponent={
        <EmptyState
          illustration="bowl"
          title="Nothing in the bowl yet"
          message="Add the ingredients and method, then scale it to any size."
        >
          <Button label="Add ingredients" icon="add" onPress={actions.openEditor} />
        </EmptyState>
      }
      ListFooterComponent={
        lacksOnlySteps ? (
          <>
            <SectionLabel text="No steps yet" />
            <Button
              variant="secondary"
              label="Add the method"
              icon="add"
              onPress={actions.openEditor}
              style={styles.addButton}
            />
          </>
        ) : null
      }
      onScroll={(event) => onPhotoHiddenChange(event.nativeEvent.contentOffset.y > photoHiddenOffset)}
      contentContainerStyle={{
        paddingHorizontal: isWide ? SPACING.xxl : SPACING.lg,
        paddingBottom: SPACING.lg + insets.bottom,
      }}
    />
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', paddingRight: SPACING.lg } });
