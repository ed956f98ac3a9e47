import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatOptions } from '@/presentation/hooks/use-format-options';

import { useFormUnitSystem, useRecipeForm } from '../form/form-hooks';
import { formatFormIngredient } from '../rows/format-ingredient-form';
import type { IngredientEntry, ActivePicker } from '../rows/use-ingredient-entry';
import { IngredientPicker } from './ingredient-picker';
import { UnitSheet } from './unit-sheet';

interface EntryPickerProps {
  picker: ActivePicker;
  entry: IngredientEntry;
  activeIndex: number;
}

/** Shows the picker for the current stage of ingredient entry. */
export function EntryPicker({ picker, entry, activeIndex }: EntryPickerProps): ReactNode {
  const { control } = useRecipeForm();
  const options = useFormatOptions(useFormUnitSystem());
  const activeRow = useWatch({ control, name: 'rows' })[activeIndex];
  const ingredient = activeRow?.kind === 'ingredient' ? activeRow : null;

  switch (picker.kind) {
    case 'new-ingredient':
      return (
        <IngredientPicker
          currentName={null}
          addedIngredient={picker.isContinuation && ingredient ? formatFormIngredient(ingredient, options) : undefined}
          onSelect={entry.addIngredient}
          onClose={entry.closePicker}
        />
      );
    case 'name':
      return (
        <IngredientPicker
          currentName={ingredient?.name ?? ''}
          onSelect={(selection) => entry.renameIngredient(picker.index, selection)}
          onClose={entry.closePicker}
        />
      );
    case 'unit':
      return <UnitSheet index={picker.index} onSelected={entry.finishUnitSelection} onClosed={entry.closePicker} />;
  }
}
