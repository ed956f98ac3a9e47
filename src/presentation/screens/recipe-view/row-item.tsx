import type { ReactNode } from 'react';

import type { IngredientRow } from '@/domain/recipes/row';
import type { RowColour } from '@/domain/recipes/row-colours';
import type { RowListItem } from '@/presentation/components/flatten-groups';
import { GroupHeadingLabel } from '@/presentation/components/group-heading-label';
import { Icon } from '@/presentation/components/icon';
import { IngredientItem } from '@/presentation/components/ingredient-item';

import { StepItem } from './step-item';

export interface RowItemProps {
  item: RowListItem;
  defaultColour: RowColour | null;
  onIngredientPress: (row: IngredientRow) => void;
}

export function RowItem({ item, defaultColour, onIngredientPress }: RowItemProps): ReactNode {
  switch (item.kind) {
    case 'heading':
      return <GroupHeadingLabel text={item.heading.text} colour={item.heading.colour ?? defaultColour} />;
    case 'ingredient':
      return (
        <IngredientItem
          item={item}
          defaultColour={defaultColour}
          accessibilityHint="Shows this amount in other units"
          trailing={<Icon name="swap-horizontal-outline" size={18} colour="textSecondary" />}
          onPress={() => onIngredientPress(item.row)}
        />
      );
    case 'step':
      return (
        <StepItem
          step={item.row}
          colour={item.row.colour ?? defaultColour}
          followsIngredient={item.followsIngredient}
          isLast={item.isLast}
        />
      );
  }
}
