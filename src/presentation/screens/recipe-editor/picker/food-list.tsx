import { type ReactNode, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listSuggestedFoods } from '@/domain/editing/list-suggested-foods';
import type { IngredientSearch } from '@/domain/editing/search-ingredients';
import type { Food } from '@/domain/foods/food';
import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { useRecipeStore } from '@/presentation/app-context';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { EmptyState } from '@/presentation/components/empty-state';
import { SectionLabel } from '@/presentation/components/section-label';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';
import { SPACING } from '@/presentation/theme/metrics';

import { useFormUnitSystem } from '../form/form-hooks';
import { FoodOption } from './food-option';

/** The results of `search`, or suggestions while it is empty. */
export function FoodList({
  search,
  onSelect,
}: {
  search: IngredientSearch;
  onSelect: (food: Food) => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const options = useFormatOptions(useFormUnitSystem());
  const recordsById = useRecipeStore((state) => state.recordsById);
  const [{ usedFoods, stapleFoods }] = useState(() => listSuggestedFoods([...recordsById.values()]));
  const measurement = search.line ? formatMeasurement(search.line, options) : '';
  const sections =
    search.name === ''
      ? [
          { key: 'In your recipes', data: usedFoods },
          { key: 'Staples', data: stapleFoods },
        ]
      : [{ key: 'Foods', data: search.foods }];

  return (
    <SectionList
      // A new query starts at the top, and renders only its first results before the next keystroke.
      key={search.name}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(food) => food.id}
      renderSectionHeader={({ section }) => <SectionLabel text={section.key} />}
      renderItem={({ item, index, section }) => (
        <FoodOption
          food={item}
          query={search.name}
          measurement={measurement}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onSelect={onSelect}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration="magnifier"
          title="No matching foods"
          message="Check the spelling, or use it just as you typed it."
        />
      }
      windowSize={3}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
    />
  );
}

const styles = StyleSheet.create({ content: { ...COLUMN_STYLE, flexGrow: 1 } });
