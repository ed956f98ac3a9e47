import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EMPTY_INGREDIENT } from '@/domain/editing/row-form';

import { USER_CHANGE, useRecipeForm } from '../form/form-hooks';
import type { IngredientSelection } from '../picker/ingredient-picker';
import type { RowEditing } from './use-row-editing';

export type ActivePicker =
  /** `isContinuation` is true when the picker opens by itself after the previous ingredient. */
  | { kind: 'new-ingredient'; isContinuation: boolean }
  | { kind: 'name'; index: number }
  | { kind: 'unit'; index: number; isFromQuantity: boolean };

export interface IngredientEntry {
  activePicker: ActivePicker | null;
  showPicker: (picker: ActivePicker) => void;
  closePicker: () => void;
  startIngredient: () => void;
  addIngredient: (selection: IngredientSelection) => void;
  renameIngredient: (index: number, selection: IngredientSelection) => void;
  finishUnitSelection: () => void;
}

/** Leads a new ingredient through name, quantity and unit, and then on to the next ingredient. */
export function useIngredientEntry({ activeRow, addRow, checkRowCapacity }: RowEditing): IngredientEntry {
  const { getValues, setValue } = useRecipeForm();
  const [activePicker, setActivePicker] = useState<ActivePicker | null>(null);

  function openNewIngredient(isContinuation: boolean): void {
    setActivePicker(checkRowCapacity() ? { kind: 'new-ingredient', isContinuation } : null);
  }

  return {
    activePicker,
    showPicker: (picker) => {
      if (picker.kind === 'unit') Keyboard.dismiss();
      setActivePicker(picker);
    },
    closePicker: () => setActivePicker(null),
    startIngredient: () => openNewIngredient(false),

    addIngredient: ({ name, foodId, line }) => {
      addRow({ ...EMPTY_INGREDIENT, ...line, name, foodId }, line ? 'scroll' : 'focus');
      if (line) openNewIngredient(true);
      else setActivePicker(null);
    },

    renameIngredient: (index, { name, foodId }) => {
      setActivePicker(null);
      if (foodId === null && name === getValues(`rows.${index}.name`)) return;
      setValue(`rows.${index}.foodId`, foodId, USER_CHANGE);
      setValue(`rows.${index}.name`, name, USER_CHANGE);
    },

    finishUnitSelection: () => {
      if (activePicker?.kind === 'unit' && activePicker.isFromQuantity && activeRow?.isNew) openNewIngredient(true);
    },
  };
}
