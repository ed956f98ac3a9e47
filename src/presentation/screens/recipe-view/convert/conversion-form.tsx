import { type ReactNode, useState } from 'react';

import { exceedsQuantityLimit } from '@/domain/quantities/amount';
import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { type UnitCode, UNITS } from '@/domain/quantities/units';
import { convertIngredient, listConversions, type NumericIngredient } from '@/domain/recipes/convert-ingredient';
import { formatYield } from '@/domain/recipes/format-yield';
import { getScaleFactor } from '@/domain/recipes/transform-recipe';
import { Button } from '@/presentation/components/button';
import { Footer } from '@/presentation/components/footer';
import { Notice } from '@/presentation/components/notice';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';
import { useExclusiveAction } from '@/presentation/hooks/use-exclusive-action';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';

import type { TransformSheetProps } from '../recipe-view-props';
import { BOUNDS_ERROR_MESSAGES } from '../scale/scale-messages';
import { useUndoableReplace } from '../use-undoable-replace';
import { ConversionOptions } from './conversion-options';

interface ConversionFormProps extends Omit<TransformSheetProps, 'onClosed'> {
  storedRow: NumericIngredient;
  displayedRow: NumericIngredient;
  closeSheet: () => Promise<void>;
}

/** Shows the displayed amount in each unit, and stores the chosen unit at the recipe's own scale. */
export function ConversionForm({
  record,
  storedRow,
  displayedRow,
  displayTransform,
  onTransformChange,
  closeSheet,
}: ConversionFormProps): ReactNode {
  const { recipe } = record;
  const formatOptions = useFormatOptions(displayTransform.targetUnitSystem ?? recipe.unitSystem);
  const replaceWithUndo = useUndoableReplace(record);
  const { runAction } = useExclusiveAction();
  const [selectedUnit, setSelectedUnit] = useState<UnitCode | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const conversions = listConversions(displayedRow, formatOptions.unitSystem).filter(
    ({ unit }) => unit !== storedRow.unit || unit !== displayedRow.unit,
  );
  const selection = conversions.find(({ unit }) => unit === selectedUnit);
  const replacement = selectedUnit === null ? null : convertIngredient(storedRow, selectedUnit);
  const isTooLarge = replacement !== null && exceedsQuantityLimit(replacement);

  async function replaceUnit(): Promise<void> {
    if (replacement === null) return;
    const replaced = await replaceWithUndo({
      recipe,
      rows: record.rows.map((row) => (row.id === storedRow.id ? replacement : row)),
    });
    if (!replaced.ok) {
      setErrorMessage(replaced.error);
      return;
    }
    await closeSheet();
    onTransformChange({ ...displayTransform, fixedUnitRowIds: [...displayTransform.fixedUnitRowIds, storedRow.id] });
    replaced.value.showUndoToast(`Changed to ${UNITS[replacement.unit].name}`);
  }

  return (
    <>
      <SheetScrollView hasFooter>
        {getScaleFactor(recipe, displayTransform) !== 1 && (
          <Notice
            message={`Scaled just for now. Only the measure changes, and the recipe stays written for ${formatYield(recipe)}.`}
          />
        )}
        <ConversionOptions
          storedRow={storedRow}
          conversions={conversions}
          selectedUnit={selectedUnit}
          onSelect={setSelectedUnit}
        />
      </SheetScrollView>
      <Footer>
        {errorMessage !== null && <Notice isError message={errorMessage} />}
        {isTooLarge && <Notice message={`${BOUNDS_ERROR_MESSAGES['quantity-too-large']} Choose a larger measure.`} />}
        <Button
          label={selection ? `Use ${formatMeasurement(selection, formatOptions)} in this recipe` : 'Choose a measure'}
          isDisabled={replacement === null || isTooLarge}
          onPress={() => runAction(replaceUnit)}
        />
      </Footer>
    </>
  );
}
