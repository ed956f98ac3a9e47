import { useState } from 'react';
import { Keyboard } from 'react-native';

import { EMPTY_INGREDIENT } from '@/domain/editing/row-form';

import { USER_CHANGE, useRecipeForm } from '../form/form-hooks';
import type { IngredientSelection } from '../picker/ingredient-picker';
import type { RowEditing } from './use-row-editing';

export type OpenPicker =
  /** `isContinuation` is true when the picker opens by itself after the previous ingredient. */
  | { kind: 'new-ingredient'; isContinuation: boolean }
  | { kind: 'name'; index: number }
  | { kind: 'unit'; index: number; isFromQuantity: boolean };

export interface IngredientEntry {
  openPicker: OpenPicker | null;
  showPicker: (picker: OpenPicker) => void;
  closePicker: () => void;
  startIngredient: () => void;
  addIngredient: (selection: IngredientSelection) => void;
  renameIngredient: (index: number, selection: IngredientSelection) => void;
  finishUnitSelection: () => void;
}

/** Leads a new ingredient through name, quantity and unit, and then on to the next ingredient. */
export function useIngredientEntry({ activeRow, addRow, checkRowCapacity }: RowEditing): IngredientEntry {
  const { getValues, setValue } = useRecipeForm();
  const [openPicker, setOpenPicker] = useState<OpenPicker | null>(null);

  function openNewIngredient(isContinuation: boolean): void {
    setOpenPicker(checkRowCapacity() ? { kind: 'new-ingredient', isContinuation } : null);
  }

  return {
    openPicker,
    showPicker: (picker) => {
      if (picker.kind === 'unit') Keyboard.dismiss();
      setOpenPicker(picker);
    },
    closePicker: () => setOpenPicker(null),
    startIngredient: () => openNewIngredient(false),

    addIngredient: ({ name, foodId, line }) => {
      addRow({ ...EMPTY_INGREDIENT, ...line, name, foodId }, line ? 'scroll' : 'focus');
      if (line) openNewIngredient(true);
      else setOpenPicker(null);
    },

    renameIngredient: (index, { name, foodId }) => {
      setOpenPicker(null);
      if (foodId === null && name === getValues(`rows.${index}.name`)) return;
      setValue(`rows.${index}.foodId`, foodId, USER_CHANGE);
      setValue(`rows.${index}.name`, name, USER_CHANGE);
    },

    finishUnitSelection: () => {
      if (openPicker?.kind === 'unit' && openPicker.isFromQuantity && activeRow?.isNew) openNewIngredient(true);
    },
  };
}
