import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from '@/domain/parsing/parse-recipe-text';
import { formatNumber } from '@/domain/quantities/format-number';
import type { UnitSystem } from '@/domain/quantities/units';
import { AppText } from '@/presentation/components/app-text';
import { Button } from '@/presentation/components/button';
import { COLUMN_STYLE } from '@/presentation/components/column-style';
import { Footer } from '@/presentation/components/footer';
import { Notice } from '@/presentation/components/notice';
import { SegmentedControl } from '@/presentation/components/segmented-control';
import { TextField } from '@/presentation/components/text-field';
import { useToast } from '@/presentation/components/toast';
import { UNIT_SYSTEM_OPTIONS } from '@/presentation/components/unit-system-options';
import { RADII, SPACING } from '@/presentation/theme/metrics';

import { EditorOverlay } from '../editor-overlay';
import { useFormUnitSystem } from '../form/form-hooks';
import { ROW_LIMIT_MESSAGE } from '../form/validation-schema';
import { PasteActions } from './paste-actions';
import { PasteSummary } from './paste-summary';

const PLACEHOLDER = `Paste or type the whole recipe, like this:

Pancakes
Serves 4

1 cup plain flour
2 large eggs
300 ml milk

Whisk until smooth, then fry.`;

const PARSE_ERROR_MESSAGES = {
  empty: undefined,
  'text-too-long': `That's too long. Paste one recipe at a time, up to ${formatNumber(MAX_RECIPE_TEXT_LENGTH)} characters.`,
  'too-many-rows': ROW_LIMIT_MESSAGE,
};

/** Stays mounted while closed, so that closing it loses no text. */
export function PasteOverlay({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const showToast = useToast();
  const defaultUnitSystem = useFormUnitSystem();
  const [text, setText] = useState('');
  const [unitSystem, setUnitSystem] = useState<UnitSystem | null>(null);
  const deferredText = useDeferredValue(text);
  if (!isOpen) return null;

  const parsed = parseRecipeText(deferredText, { unitSystem, defaultUnitSystem });
  const error = parsed.ok ? undefined : PARSE_ERROR_MESSAGES[parsed.error];

  function replaceText(newText: string): void {
    Keyboard.dismiss();
    setText(newText);
    setUnitSystem(null);
  }

  async function pasteClipboard(): Promise<void> {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') showToast({ message: 'Nothing to paste. Copy a recipe first.', isError: true });
    else replaceText(clipboardText);
  }

  function finishPaste(): void {
    replaceText('');
    onClose();
  }

  return (
    <EditorOverlay title="Paste a recipe" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          label="Recipe text"
          placeholder={PLACEHOLDER}
          multiline
          autoCorrect={false}
          value={text}
          isInvalid={error !== undefined}
          onChangeText={setText}
          containerStyle={styles.field}
          frameStyle={styles.frame}
          style={styles.input}
        />
        {error !== undefined && <Notice isError message={error} />}
        {parsed.ok && <PasteSummary recipe={parsed.value} />}
        {parsed.ok && (
          <View style={styles.measures}>
            <SegmentedControl
              label="Measures"
              options={UNIT_SYSTEM_OPTIONS}
              value={parsed.value.unitSystem}
              onChange={setUnitSystem}
            />
            <AppText variant="caption" colour="textSecondary" isCentred>
              {unitSystem === null ? 'Our best guess. It' : 'This'} sets the size of pints and spoons.
            </AppText>
          </View>
        )}
      </ScrollView>
      <Footer>
        {text === '' ? (
          <Button label="Paste" icon="clipboard-outline" onPress={() => void pasteClipboard()} />
        ) : (
          <PasteActions
            recipe={parsed.ok ? parsed.value : null}
            onClear={() => replaceText('')}
            onMerged={finishPaste}
          />
        )}
      </Footer>
    </EditorOverlay>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  field: { flexGrow: 1 },
  frame: { flexGrow: 1, minHeight: 140, borderRadius: RADII.card },
  // Absolute, so that long text scrolls inside the field and does not push the summary off the screen.
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  measures: { gap: SPACING.sm },
});
