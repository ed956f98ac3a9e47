import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RowForm } from '@/domain/editing/row-form';
import { AppText } from '@/presentation/components/app-text';
import { FieldError } from '@/presentation/components/field-error';
import { IconButton } from '@/presentation/components/icon-button';
import type { TextFieldProps } from '@/presentation/components/text-field';
import { SPACING } from '@/presentation/theme/metrics';
import { FONTS } from '@/presentation/theme/typography';

import { ColourPalette } from '../colour-palette';
import { USER_CHANGE, useRecipeForm } from '../form/form-hooks';
import { FormTextField } from '../form/form-text-field';
import { IngredientFields } from './ingredient-fields';
import type { ActivePicker } from './use-ingredient-entry';
import type { ActiveRow, RowActions } from './use-row-editing';

/** A longer step scrolls inside its field, which then keeps the caret visible above the keyboard. */
const MAX_STEP_LINE_COUNT = 5;
const HEADING_MIN_WIDTH = 150;

interface ExpandedRowProps extends Pick<ActiveRow, 'pendingAction'> {
  row: RowForm;
  index: number;
  stepNumber: number;
  error: string | undefined;
  actions: RowActions;
  onShowPicker: (picker: ActivePicker) => void;
}

function getTextFieldProps(kind: 'step' | 'heading', fontScale: number): TextFieldProps {
  if (kind === 'step') {
    return {
      label: 'Step',
      placeholder: 'What happens in this step?',
      multiline: true,
      numberOfLines: MAX_STEP_LINE_COUNT,
      containerStyle: styles.stepField,
      style: styles.stepInput,
    };
  }
  return {
    label: 'Heading',
    returnKeyType: 'done',
    containerStyle: [styles.headingField, { flexBasis: HEADING_MIN_WIDTH * fontScale }],
    style: styles.headingInput,
  };
}

export function ExpandedRow(props: ExpandedRowProps): ReactNode {
  const { row, index, stepNumber, error, pendingAction, actions, onShowPicker } = props;
  const { setValue } = useRecipeForm();
  const { fontScale } = useWindowDimensions();
  const viewRef = useRef<View>(null);
  const shouldFocus = pendingAction === 'focus';
  const setColour = (colour: RowForm['colour']): void => setValue(`rows.${index}.colour`, colour, USER_CHANGE);

  useEffect(() => {
    if (pendingAction !== null) actions.revealActiveRow(viewRef.current);
  }, [actions, pendingAction]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <View style={styles.fields}>
        {row.kind === 'ingredient' && (
          <IngredientFields row={row} index={index} shouldFocus={shouldFocus} onShowPicker={onShowPicker} />
        )}
        {row.kind !== 'ingredient' && (
          <FormTextField
            {...getTextFieldProps(row.kind, fontScale)}
            name={`rows.${index}.text`}
            hidesError
            shouldFocus={shouldFocus}
          />
        )}
        {row.kind === 'step' && (
          <AppText variant="label" colour="textSecondary" style={styles.stepLabel}>
            Step {stepNumber}
          </AppText>
        )}
        <View style={styles.buttons}>
          {row.colour !== null && <IconButton icon="ban-outline" label="No colour" onPress={() => setColour(null)} />}
          <IconButton
            icon="trash-outline"
            label={`Delete ${row.kind}`}
            variant="danger"
            onPress={() => actions.deleteRow(index)}
          />
          <IconButton icon="checkmark" label="Done" variant="tinted" onPress={actions.collapseRow} />
        </View>
      </View>
      <View style={styles.error}>
        <FieldError message={error} />
      </View>
      <ColourPalette label="Row colour" value={row.colour} onChange={setColour} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  stepField: { width: '100%' },
  stepInput: { minHeight: 88 },
  stepLabel: { flex: 1, paddingLeft: SPACING.xs },
  headingField: { flexGrow: 1, maxWidth: '100%' },
  headingInput: { fontFamily: FONTS.bold },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
