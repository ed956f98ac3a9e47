import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { type IngredientForm, resolveAmount } from '@/domain/editing/row-form';
import { AppText } from '@/presentation/components/app-text';
import { Icon, type IconName } from '@/presentation/components/icon';
import { Touchable } from '@/presentation/components/touchable';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { useFormUnitSystem } from '../form/form-hooks';
import { FormTextField, NUMBER_INPUT_PROPS } from '../form/form-text-field';
import { formatUnitChoice } from '../picker/format-unit-choice';
import type { ActivePicker } from './use-ingredient-entry';

const FIELD_PADDING = 26;
const CHARACTER_WIDTH = 10;
const MIN_CHARACTER_COUNT = 5;

/** A text input has no intrinsic width. This estimate lets a long value widen its field and wrap the line. */
function estimateFieldWidth(text: string, fontScale: number): number {
  return FIELD_PADDING + Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH * fontScale;
}

interface IngredientFieldsProps {
  row: IngredientForm;
  index: number;
  shouldFocus: boolean;
  onShowPicker: (picker: ActivePicker) => void;
}

export function IngredientFields({ row, index, shouldFocus, onShowPicker }: IngredientFieldsProps): ReactNode {
  const styles = useStyles();
  const unitSystem = useFormUnitSystem();
  const { fontScale } = useWindowDimensions();

  function submitQuantity(): void {
    if (resolveAmount(row).ok) onShowPicker({ kind: 'unit', index, isFromQuantity: true });
  }

  return (
    <>
      <View style={styles.line}>
        <FormTextField
          {...NUMBER_INPUT_PROPS}
          name={`rows.${index}.quantityInput`}
          label="Quantity"
          placeholder="Qty"
          hidesError
          shouldFocus={shouldFocus}
          onSubmitEditing={submitQuantity}
          containerStyle={[styles.quantity, { width: estimateFieldWidth(row.quantityInput, fontScale) }]}
        />
        <PickerField
          label="Unit"
          value={formatUnitChoice(row, unitSystem)}
          icon="chevron-down"
          onPress={() => onShowPicker({ kind: 'unit', index, isFromQuantity: false })}
        />
        <PickerField
          label="Ingredient"
          value={row.name}
          icon="search-outline"
          onPress={() => onShowPicker({ kind: 'name', index })}
          style={styles.name}
        />
      </View>
      <FormTextField
        name={`rows.${index}.note`}
        label="Note"
        autoCapitalize="none"
        returnKeyType="done"
        hidesError
        containerStyle={[styles.note, { width: estimateFieldWidth(row.note, fontScale) }]}
      />
    </>
  );
}

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text field, and opens a picker. */
function PickerField({ label, value, icon, onPress, style }: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const isEmpty = value === '';
  return (
    <Touchable label={isEmpty ? label : `${label}, ${value}`} onPress={onPress} style={[styles.pickerField, style]}>
      <AppText colour={isEmpty ? 'textSecondary' : 'text'} style={styles.pickerValue}>
        {isEmpty ? label : value}
      </AppText>
      <Icon name={icon} size={16} colour="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, width: '100%' },
  name: { flexGrow: 1 },
  quantity: { maxWidth: '100%' },
  note: { flexGrow: 1, maxWidth: '100%' },
  pickerField: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.surface,
  },
  pickerValue: { flexShrink: 1 },
}));
