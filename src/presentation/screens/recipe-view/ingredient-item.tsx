import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IngredientRow } from '@/domain/recipes/row';
import { CardSegment, type SegmentPosition } from '@/presentation/components/card-segment';
import { useDisplayedIngredient } from '@/presentation/components/displayed-recipe';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { IngredientTexts } from '@/presentation/components/ingredient-texts';
import { QuantityChip } from '@/presentation/components/quantity-chip';
import { Touchable } from '@/presentation/components/touchable';

import { QuantityFade } from './quantity-fade';

interface IngredientItemProps extends SegmentPosition {
  row: IngredientRow;
  onPress: (row: IngredientRow) => void;
}

export function IngredientItem({ row, onPress, isFirst, isLast }: IngredientItemProps): ReactNode {
  const { measurement, hint, label, colour } = useDisplayedIngredient(row);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast} colour={colour}>
      <Touchable
        label={label}
        accessibilityHint="Shows this amount in other units"
        onPress={() => onPress(row)}
        style={INGREDIENT_ROW_STYLES.row}
      >
        <View style={INGREDIENT_ROW_STYLES.summary}>
          <QuantityFade>
            <QuantityChip text={measurement} isOnColouredRow={colour !== null} />
          </QuantityFade>
          <IngredientTexts name={row.name} note={row.note} hint={hint} />
        </View>
        <Icon name="swap-horizontal-outline" size={18} colour="textSecondary" />
      </Touchable>
    </CardSegment>
  );
}
