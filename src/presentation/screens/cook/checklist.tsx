import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RowGroup } from '@/domain/recipes/group-rows';
import type { IngredientRow } from '@/domain/recipes/row';
import { CardSegment, type SegmentPosition } from '@/presentation/components/card-segment';
import { useDisplayedIngredient } from '@/presentation/components/displayed-recipe';
import { flattenGroups, type RowListItem } from '@/presentation/components/flatten-groups';
import { GroupHeadingLabel } from '@/presentation/components/group-heading-label';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { IngredientTexts } from '@/presentation/components/ingredient-texts';
import { QuantityChip } from '@/presentation/components/quantity-chip';
import { Touchable } from '@/presentation/components/touchable';
import { SPACING } from '@/presentation/theme/metrics';

interface ChecklistProps {
  groups: RowGroup[];
  checkedIds: readonly string[];
  onToggle: (rowId: string) => void;
}

export function Checklist({ groups, checkedIds, onToggle }: ChecklistProps): ReactNode {
  const insets = useSafeAreaInsets();
  const items = flattenGroups(
    groups
      .map((group) => ({ ...group, rows: group.rows.filter((row) => row.kind === 'ingredient') }))
      .filter((group) => group.rows.length > 0),
  );

  function renderItem({ item }: { item: RowListItem }): ReactElement | null {
    if (item.kind === 'heading') return <GroupHeadingLabel text={item.heading.text} colour={item.heading.colour} />;
    if (item.kind === 'step') return null;
    return (
      <ChecklistRow
        row={item.row}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isChecked={checkedIds.includes(item.row.id)}
        onToggle={onToggle}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

interface ChecklistRowProps extends SegmentPosition, Pick<ChecklistProps, 'onToggle'> {
  row: IngredientRow;
  isChecked: boolean;
}

function ChecklistRow({ row, isChecked, onToggle, isFirst, isLast }: ChecklistRowProps): ReactNode {
  const { measurement, hint, label, colour } = useDisplayedIngredient(row);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} colour={colour}>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onToggle(row.id)}
        style={INGREDIENT_ROW_STYLES.row}
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          colour={isChecked ? 'accent' : 'fieldOutline'}
        />
        <View style={INGREDIENT_ROW_STYLES.summary}>
          <QuantityChip text={measurement} isOnColouredRow={colour !== null} />
          <IngredientTexts name={row.name} note={row.note} hint={hint} isStruckThrough={isChecked} />
        </View>
      </Touchable>
    </CardSegment>
  );
}
