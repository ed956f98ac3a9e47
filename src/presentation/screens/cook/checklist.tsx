import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RowGroup } from '@/domain/recipes/group-rows';
import { useDisplayedRecipe } from '@/presentation/components/displayed-recipe';
import { FLASH_LIST_DEFAULTS } from '@/presentation/components/flash-list-defaults';
import { flattenGroups, type RowListItem } from '@/presentation/components/flatten-groups';
import { GroupHeadingLabel } from '@/presentation/components/group-heading-label';
import { Icon } from '@/presentation/components/icon';
import { IngredientItem } from '@/presentation/components/ingredient-item';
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

  return (
    <FlashList
      {...FLASH_LIST_DEFAULTS}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={({ item }) => (
        <ChecklistItem item={item} isChecked={checkedIds.includes(item.key)} onToggle={onToggle} />
      )}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

interface ChecklistItemProps extends Pick<ChecklistProps, 'onToggle'> {
  item: RowListItem;
  isChecked: boolean;
}

function ChecklistItem({ item, isChecked, onToggle }: ChecklistItemProps): ReactNode {
  const { rowColourDefault } = useDisplayedRecipe().recipe;
  if (item.kind === 'heading')
    return <GroupHeadingLabel text={item.heading.text} colour={item.heading.colour ?? rowColourDefault} />;
  if (item.kind === 'step') return null;
  return (
    <IngredientItem
      item={item}
      defaultColour={rowColourDefault}
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          colour={isChecked ? 'accent' : 'fieldOutline'}
        />
      }
      onPress={() => onToggle(item.row.id)}
    />
  );
}
