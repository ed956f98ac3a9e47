import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { RowForm } from '@/domain/editing/row-form';
import { Button } from '@/presentation/components/button';
import { Footer } from '@/presentation/components/footer';
import { FractionKeys } from '@/presentation/components/fraction-keys';
import { SPACING } from '@/presentation/theme/metrics';

import { USER_CHANGE, useRecipeForm } from './form/form-hooks';
import { ROW_KIND_LABELS } from './rows/use-row-editing';

const ROW_KINDS = ['ingredient', 'step', 'heading'] as const;
/** On a phone in landscape, two bars and the keyboard would cover the focused field. */
const MIN_HEIGHT_FOR_TWO_BARS = 480;

interface EditorFooterProps {
  /** The index of the row whose quantity is being typed. Null hides the fraction keys. */
  quantityRowIndex: number | null;
  onAddRow: (kind: RowForm['kind']) => void;
}

/** The bar above the keyboard. With large text it scrolls, because wrapping would leave no room for the rows. */
export function EditorFooter({ quantityRowIndex, onAddRow }: EditorFooterProps): ReactNode {
  const { height } = useWindowDimensions();
  const hasAddBar = quantityRowIndex === null || height >= MIN_HEIGHT_FOR_TWO_BARS;
  return (
    <Footer>
      {quantityRowIndex !== null && <QuantityKeys index={quantityRowIndex} />}
      {hasAddBar && (
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.addBar}
          contentContainerStyle={styles.buttons}
        >
          {ROW_KINDS.map((kind) => (
            <Button
              key={kind}
              variant="secondary"
              icon="add"
              label={ROW_KIND_LABELS[kind]}
              accessibilityLabel={`Add ${kind}`}
              isCompact
              onPress={() => onAddRow(kind)}
              style={styles.button}
            />
          ))}
        </ScrollView>
      )}
    </Footer>
  );
}

function QuantityKeys({ index }: { index: number }): ReactNode {
  const { control, setFocus, setValue } = useRecipeForm();
  const name = `rows.${index}.quantityInput` as const;
  const value = useWatch({ control, name, exact: true });

  function changeQuantity(text: string): void {
    setValue(name, text, USER_CHANGE);
    setFocus(name);
  }

  return <FractionKeys value={value} onChange={changeQuantity} />;
}

const styles = StyleSheet.create({
  addBar: { marginHorizontal: -SPACING.lg },
  buttons: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
