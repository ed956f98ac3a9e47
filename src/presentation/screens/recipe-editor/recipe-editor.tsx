import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import type { Draft } from '@/application/drafts/draft-store';
import type { RowForm } from '@/domain/editing/row-form';
import type { Recipe } from '@/domain/recipes/recipe';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { Notice } from '@/presentation/components/notice';
import { useAppNavigation } from '@/presentation/navigation/routes';
import { SPACING } from '@/presentation/theme/metrics';

import { DetailsFields } from './details-fields';
import { EditorFooter } from './editor-footer';
import { EditorHeader } from './editor-header';
import { ExitGuard } from './exit-guard';
import { FocusedFieldContext, type TextFieldName } from './form/form-text-field';
import { PasteOverlay } from './paste/paste-overlay';
import { usePhotoSelection } from './photo/use-photo-selection';
import { EntryPicker } from './picker/entry-picker';
import { RowList } from './rows/row-list';
import { useIngredientEntry } from './rows/use-ingredient-entry';
import { useRowEditing } from './rows/use-row-editing';
import { useDraftAutosave } from './use-draft-autosave';
import { useEditorScroll } from './use-editor-scroll';
import { useRecipeSave } from './use-recipe-save';

const DRAFT_FAILURE_MESSAGE = "Pottle can't keep a draft of these changes. Your device may be short of space.";

interface RecipeEditorProps {
  /** Null for a new recipe. */
  storedRecipe: Recipe | null;
  restoredDraft: Draft | null;
}

export function RecipeEditor({ storedRecipe, restoredDraft }: RecipeEditorProps): ReactNode {
  const recipeId = storedRecipe?.id ?? null;
  const storedPhotoUri = storedRecipe?.photoUri ?? null;
  const isNewRecipe = storedRecipe === null;

  const navigation = useAppNavigation();
  const scroll = useEditorScroll();
  const rowEditing = useRowEditing(scroll.revealRow);
  const entry = useIngredientEntry(rowEditing);
  const { hasWriteFailed, setIsPickingPhoto, closeDraft } = useDraftAutosave(recipeId, restoredDraft?.id ?? null);
  const photoSelection = usePhotoSelection({
    hasStoredPhoto: storedPhotoUri !== null,
    hasInterruptedPick: restoredDraft?.isPickingPhoto ?? false,
    setIsPickingPhoto,
  });
  const { isSaving, isSaved, errorMessage, saveRecipe } = useRecipeSave({
    recipeId,
    onInvalidRow: (rowIndex) => rowEditing.actions.expandRow(rowIndex, 'scroll'),
    onSaved: closeDraft,
  });
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const [focusedFieldName, setFocusedFieldName] = useState<TextFieldName | null>(null);

  const { revealInput } = scroll;
  const { activeIndex, activeKind } = rowEditing;
  const { activePicker, closePicker } = entry;
  const isTypingQuantity = activeKind === 'ingredient' && focusedFieldName === `rows.${activeIndex}.quantityInput`;
  const isCovered = isPasteOpen || activePicker !== null;
  const noticeMessage = errorMessage ?? (hasWriteFailed ? DRAFT_FAILURE_MESSAGE : null);

  function handleFocusedField(name: TextFieldName, input: TextInput | null): void {
    setFocusedFieldName(name);
    revealInput(input);
  }

  function addRow(kind: RowForm['kind']): void {
    if (kind === 'ingredient') entry.startIngredient();
    else rowEditing.addRow({ kind, text: '', colour: null }, 'focus');
  }

  function openPaste(): void {
    Keyboard.dismiss();
    setIsPasteOpen(true);
  }

  function closeOverlay(): void {
    setIsPasteOpen(false);
    closePicker();
  }

  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        <EditorHeader
          title={isNewRecipe ? 'New recipe' : 'Edit recipe'}
          isSaving={isSaving}
          isSaveDisabled={photoSelection.isProcessing}
          onCancel={() => navigation.goBack()}
          onSave={saveRecipe}
        />
        {noticeMessage !== null && (
          <View style={styles.notice}>
            <Notice isError={errorMessage !== null} message={noticeMessage} />
          </View>
        )}
        <FocusedFieldContext value={handleFocusedField}>
          <RowList
            header={
              <DetailsFields
                storedPhotoUri={storedPhotoUri}
                photoSelection={photoSelection}
                onPaste={isNewRecipe ? openPaste : undefined}
              />
            }
            rowEditing={rowEditing}
            scroll={scroll}
            onShowPicker={entry.showPicker}
          />
        </FocusedFieldContext>
        <EditorFooter quantityRowIndex={isTypingQuantity ? activeIndex : null} onAddRow={addRow} />
      </View>
      {activePicker && <EntryPicker picker={activePicker} entry={entry} activeIndex={activeIndex} />}
      {isNewRecipe && <PasteOverlay isOpen={isPasteOpen} onClose={closeOverlay} />}
      {!isSaved && (
        <ExitGuard
          isNewRecipe={isNewRecipe}
          isRestoredDraft={restoredDraft !== null}
          onCloseOverlay={isCovered ? closeOverlay : undefined}
          onExit={closeDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notice: { ...COLUMN_STYLE, paddingBottom: SPACING.sm } });
