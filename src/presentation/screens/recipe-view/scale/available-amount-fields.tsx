import type { ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { formatMeasurement, formatUnitLabel } from '@/domain/quantities/format-measurement';
import type { UnitSystem } from '@/domain/quantities/units';
import { listConversions, type NumericIngredient } from '@/domain/recipes/convert-ingredient';
import { createNumberInput, type ScaleInput } from '@/domain/scaling/scale-input';
import { ChoiceChip } from '@/presentation/components/choice-chip';
import { SectionLabel } from '@/presentation/components/section-label';
import { TextField } from '@/presentation/components/text-field';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';
import { SPACING } from '@/presentation/theme/metrics';
import { FONTS } from '@/presentation/theme/typography';

import type { GetFieldProps } from './scale-field';

interface AvailableAmountFieldsProps {
  input: Extract<ScaleInput, { mode: 'availableAmount' }>;
  ingredientTotals: NumericIngredient[];
  unitSystem: UnitSystem;
  getFieldProps: GetFieldProps;
  onChange: (input: ScaleInput) => void;
}

export function AvailableAmountFields({
  input,
  ingredientTotals,
  unitSystem,
  getFieldProps,
  onChange,
}: AvailableAmountFieldsProps): ReactNode {
  const { required, value } = input;
  const formatOptions = useFormatOptions(unitSystem);
  const ingredient = ingredientTotals.find(({ id }) => id === required.id) ?? required;
  const conversions = [
    ingredient,
    ...listConversions(ingredient, 'metric').filter(({ unit }) => unit !== ingredient.unit),
  ];

  /** A typed number stays as typed. A pre-filled one follows the unit, so that the scale does not change. */
  function selectUnit(conversion: NumericIngredient): void {
    const ratio = conversion.quantity / required.quantity;
    onChange({
      ...input,
      required: conversion,
      value: value.exactValue === undefined ? value : createNumberInput(value.exactValue * ratio),
    });
  }

  return (
    <View>
      <SectionLabel text="Which ingredient?" />
      <FlatList
        {...CHIP_LIST_PROPS}
        data={ingredientTotals}
        style={styles.ingredientList}
        contentContainerStyle={styles.ingredientChips}
        renderItem={({ item }) => (
          <ChoiceChip
            label={item.name}
            isSelected={item.id === required.id}
            onPress={() => onChange({ ...input, required: item, value: createNumberInput(item.quantity) })}
          />
        )}
      />
      <SectionLabel text="How much?" caption={`the recipe needs ${formatMeasurement(required, formatOptions)}`} />
      <View style={styles.amountRow}>
        <TextField
          label="Amount you have"
          {...getFieldProps('value')}
          containerStyle={styles.field}
          style={styles.input}
        />
        <ScrollView key={ingredient.id} {...CHIP_LIST_PROPS} contentContainerStyle={styles.unitChips}>
          {conversions.map((conversion) => (
            <ChoiceChip
              key={conversion.unit}
              label={conversion.unit === 'count' ? 'in all' : formatUnitLabel(conversion.unit, 2, unitSystem)}
              isSelected={conversion.unit === required.unit}
              onPress={() => selectUnit(conversion)}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const CHIP_LIST_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

const styles = StyleSheet.create({
  ingredientList: { marginHorizontal: -SPACING.lg },
  ingredientChips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  amountRow: { flexDirection: 'row', gap: SPACING.sm, marginRight: -SPACING.lg },
  unitChips: { gap: SPACING.sm, paddingRight: SPACING.lg },
  field: { width: 104 },
  input: { fontFamily: FONTS.bold },
});
