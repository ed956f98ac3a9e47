import { useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type View } from 'react-native';

import { findInsertionIndex } from '@/domain/editing/find-insertion-index';
import { createRowForm, isEmptyRow, type RowForm } from '@/domain/editing/row-form';
import { MAX_ROW_COUNT } from '@/domain/recipes/limits';
import type { RowContent } from '@/domain/recipes/row';
import { useDependencies, useSettingsStore } from '@/presentation/app-context';
import { useToast } from '@/presentation/components/toast';
import { playHaptic } from '@/presentation/haptics';

import { useRecipeForm } from '../form/form-hooks';
import { ROW_LIMIT_MESSAGE } from '../form/validation-schema';

export const ROW_KIND_LABELS: Record<RowForm['kind'], string> = {
  ingredient: 'Ingredient',
  step: 'Step',
  heading: 'Heading',
};

export interface EditorListItem {
  key: string;
  index: number;
  /** The count of steps up to and including this row. */
  stepNumber: number;
  isLast: boolean;
}

/** The one expanded row. */
export interface ActiveRow {
  key: string;
  /** True until another row is expanded, for a row that has just been inserted. */
  isNew: boolean;
  /** What the row still has to do once the virtualised list has mounted it. 'focus' includes 'scroll'. */
  pendingAction: 'scroll' | 'focus' | null;
}

export interface RowActions {
  expandRow: (index: number, pendingAction: 'scroll' | 'focus') => void;
  /** Completes the pending action of the active row, whose mounted view is `view`. */
  revealActiveRow: (view: View | null) => void;
  collapseRow: () => void;
  moveRow: (fromIndex: number, toIndex: number) => void;
  deleteRow: (index: number) => void;
}

export interface RowEditing {
  items: EditorListItem[];
  activeRow: ActiveRow | null;
  /** -1 when no row is expanded. */
  activeIndex: number;
  activeKind: RowForm['kind'] | undefined;
  actions: RowActions;
  /** Returns false, and tells the user, when the recipe already has `MAX_ROW_COUNT` rows. */
  checkRowCapacity: () => boolean;
  addRow: (content: RowContent, pendingAction: 'scroll' | 'focus') => void;
}

function createListItems(rows: readonly RowForm[]): EditorListItem[] {
  let stepNumber = 0;
  return rows.map(({ key, kind }, index) => {
    if (kind === 'step') stepNumber += 1;
    return { key, index, stepNumber, isLast: index === rows.length - 1 };
  });
}

/** Owns the order of the rows and which one is expanded. A keystroke changes neither, so it does not re-render the list. */
export function useRowEditing(scrollToRow: (view: View | null) => void): RowEditing {
  const { control, getValues, setValue } = useRecipeForm();
  const { fields, insert, move, remove } = useFieldArray({ control, name: 'rows' });
  const { createId } = useDependencies();
  const showFractions = useSettingsStore((state) => state.settings.showFractions);
  const showToast = useToast();
  const [activeRow, setActiveRow] = useState<ActiveRow | null>(null);
  const activeIndex = fields.findIndex(({ key }) => key === activeRow?.key);

  // Undo has no form to restore the row to after the editor closes.
  useEffect(() => () => showToast(null), [showToast]);

  function checkRowCapacity(): boolean {
    const hasCapacity = getValues('rows').length < MAX_ROW_COUNT;
    if (!hasCapacity) showToast({ message: ROW_LIMIT_MESSAGE, isError: true });
    return hasCapacity;
  }

  function insertRow(index: number, row: RowForm, pendingAction: 'scroll' | 'focus'): void {
    if (!checkRowCapacity()) return;
    insert(index, row, { shouldFocus: false });
    setActiveRow({ key: row.key, isNew: true, pendingAction });
  }

  const actions: RowActions = {
    expandRow: (index, pendingAction) => {
      const { key, needsReview } = getValues(`rows.${index}`);
      if (needsReview) setValue(`rows.${index}.needsReview`, false);
      if (pendingAction === 'scroll') Keyboard.dismiss();
      setActiveRow({ key, isNew: false, pendingAction });
    },
    revealActiveRow: (view) => {
      scrollToRow(view);
      setActiveRow((row) => row && { ...row, pendingAction: null });
    },
    collapseRow: () => {
      Keyboard.dismiss();
      setActiveRow(null);
    },
    moveRow: (fromIndex, toIndex) => {
      move(fromIndex, toIndex);
      AccessibilityInfo.announceForAccessibility(`Moved to row ${toIndex + 1}`);
    },
    deleteRow: (index) => {
      const row = getValues(`rows.${index}`);
      playHaptic('warning');
      remove(index);
      if (isEmptyRow(row)) return;
      showToast({ message: `${ROW_KIND_LABELS[row.kind]} deleted`, onUndo: () => insertRow(index, row, 'scroll') });
    },
  };

  function addRow(content: RowContent, pendingAction: 'scroll' | 'focus'): void {
    const kinds = fields.map(({ kind }) => kind);
    const index = findInsertionIndex(kinds, content.kind, activeIndex);
    insertRow(index, createRowForm(content, createId(), showFractions), pendingAction);
  }

  return {
    items: createListItems(fields),
    activeRow,
    activeIndex,
    activeKind: fields[activeIndex]?.kind,
    actions,
    checkRowCapacity,
    addRow,
  };
}
