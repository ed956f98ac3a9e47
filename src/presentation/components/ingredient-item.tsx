import { createContext, type ReactNode, useContext } from 'react';
import { type PressableProps, View } from 'react-native';

import type { IngredientRow } from '@/domain/recipes/row';
import type { RowColour } from '@/domain/recipes/row-colours';

import { CardSegment, type SegmentPosition } from './card-segment';
import { useDisplayedIngredient } from './displayed-recipe';
import { INGREDIENT_ROW_STYLES } from './ingredient-row-styles';
import { IngredientTexts } from './ingredient-texts';
import { QuantityChip } from './quantity-chip';
import { QuantityFade } from './quantity-fade';
import { Touchable } from './touchable';

/** Carries the displayed amount past the row's static views, so that a new scale re-renders only its texts. */
const AmountContext = createContext<{ measurement: string; hint: string | null }>({ measurement: '', hint: null });

type ControlProps = Pick<PressableProps, 'role' | 'aria-checked' | 'accessibilityHint' | 'onPress'>;

interface IngredientItemProps extends ControlProps {
  item: SegmentPosition & { row: IngredientRow };
  defaultColour: RowColour | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A pressable ingredient row at the displayed scale. A checked row is struck through. */
export function IngredientItem({
  item: { row, isFirst, isLast },
  defaultColour,
  leading,
  trailing,
  ...controlProps
}: IngredientItemProps): ReactNode {
  const colour = row.colour ?? defaultColour;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} colour={colour}>
      <IngredientControl row={row} {...controlProps}>
        {leading}
        <View style={INGREDIENT_ROW_STYLES.summary}>
          <QuantityFade>
            <DisplayedQuantity isOnColouredRow={colour !== null} />
          </QuantityFade>
          <DisplayedTexts row={row} isStruckThrough={controlProps['aria-checked'] === true} />
        </View>
        {trailing}
      </IngredientControl>
    </CardSegment>
  );
}

function IngredientControl({
  row,
  ...touchableProps
}: ControlProps & { row: IngredientRow; children: ReactNode }): ReactNode {
  const displayed = useDisplayedIngredient(row);
  return (
    <AmountContext value={displayed}>
      <Touchable {...touchableProps} label={displayed.label} style={INGREDIENT_ROW_STYLES.row} />
    </AmountContext>
  );
}

function DisplayedQuantity({ isOnColouredRow }: { isOnColouredRow: boolean }): ReactNode {
  return <QuantityChip text={useContext(AmountContext).measurement} isOnColouredRow={isOnColouredRow} />;
}

function DisplayedTexts({ row, isStruckThrough }: { row: IngredientRow; isStruckThrough: boolean }): ReactNode {
  const { hint } = useContext(AmountContext);
  return <IngredientTexts name={row.name} note={row.note} hint={hint} isStruckThrough={isStruckThrough} />;
}
