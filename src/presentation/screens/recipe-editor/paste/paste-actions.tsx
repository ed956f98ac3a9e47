import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { type MergeMode, mergeParsedRecipe } from '@/domain/editing/merge-parsed-recipe';
import { isEmptyRow } from '@/domain/editing/row-form';
import type { ParsedRecipe } from '@/domain/parsing/parse-recipe-text';
import { MAX_ROW_COUNT } from '@/domain/recipes/limits';
import { useDependencies, useSettingsStore } from '@/presentation/app-context';
import { Button } from '@/presentation/components/button';
import { ButtonRow } from '@/presentation/components/button-row';
import { ConfirmDialog } from '@/presentation/components/confirm-dialog';
import { useToast } from '@/presentation/components/toast';

import { useRecipeForm } from '../form/form-hooks';
import { ROW_LIMIT_MESSAGE } from '../form/validation-schema';

interface PasteActionsProps {
  /** Null when the text cannot be used. */
  recipe: ParsedRecipe | null;
  onClear: () => void;
  onMerged: () => void;
}

/** Moves the parsed `recipe` into the form. */
export function PasteActions({ recipe, onClear, onMerged }: PasteActionsProps): ReactNode {
  const { control, getValues, reset } = useRecipeForm();
  const { createId } = useDependencies();
  const showFractions = useSettingsStore((state) => state.settings.showFractions);
  const showToast = useToast();
  const hasTypedRows = useWatch({ control, name: 'rows', compute: (rows) => !rows.every(isEmptyRow) });
  const [isConfirming, setIsConfirming] = useState(false);
  const isDisabled = recipe === null;

  function mergeRecipe(mode: MergeMode): void {
    if (recipe === null) return;
    const form = mergeParsedRecipe(getValues(), recipe, { mode, showFractions, createId });
    if (form.rows.length > MAX_ROW_COUNT) {
      showToast({ message: ROW_LIMIT_MESSAGE, isError: true });
      return;
    }
    reset(form, { keepDefaultValues: true });
    onMerged();
  }

  return (
    <>
      <ButtonRow>
        <Button variant="secondary" label="Clear" onPress={onClear} />
        {hasTypedRows && (
          <Button
            variant="secondary"
            label="Replace recipe"
            isDisabled={isDisabled}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <Button
          label={hasTypedRows ? 'Add to recipe' : 'Continue'}
          isDisabled={isDisabled}
          onPress={() => mergeRecipe('append')}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmDialog
          title="Replace what's there?"
          message="The pasted recipe will replace everything you've typed so far."
          confirmLabel="Replace"
          cancelLabel="Keep it"
          onConfirm={() => mergeRecipe('replace')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
