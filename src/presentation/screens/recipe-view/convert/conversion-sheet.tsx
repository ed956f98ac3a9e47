import { type ReactNode, useRef } from 'react';

import { findFoodById } from '@/domain/foods/food-database';
import { hasQuantity } from '@/domain/quantities/amount';
import { isMeasuredUnit } from '@/domain/quantities/units';
import type { IngredientRow } from '@/domain/recipes/row';
import { useDisplayedIngredient } from '@/presentation/components/displayed-recipe';
import { FoodImage } from '@/presentation/components/food-image';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';

import type { TransformSheetProps } from '../recipe-view-props';
import { ConversionForm } from './conversion-form';
import { UnconvertibleAmount } from './unconvertible-amount';

export function ConversionSheet({
  storedRow,
  onClosed,
  ...formProps
}: TransformSheetProps & { storedRow: IngredientRow }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const { row, summary, hint } = useDisplayedIngredient(storedRow);
  const isConvertible = hasQuantity(storedRow) && hasQuantity(row) && isMeasuredUnit(row.unit);

  return (
    <Sheet
      ref={sheetRef}
      title={summary}
      subtitle={isConvertible ? 'Tap a measure to use it' : (hint ?? undefined)}
      leading={<FoodImage food={findFoodById(row.foodId)} />}
      onClosed={onClosed}
    >
      {isConvertible ? (
        <ConversionForm
          {...formProps}
          storedRow={storedRow}
          displayedRow={row}
          closeSheet={async () => sheetRef.current?.close()}
        />
      ) : (
        <SheetScrollView>
          <UnconvertibleAmount row={row} />
        </SheetScrollView>
      )}
    </Sheet>
  );
}
