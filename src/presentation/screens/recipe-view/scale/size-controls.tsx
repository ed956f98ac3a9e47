import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/domain/quantities/format-number';
import { formatYield } from '@/domain/recipes/format-yield';
import type { RecipeRecord } from '@/domain/recipes/recipe';
import type { Result } from '@/domain/result';
import { createScaleInput, type ScaleInput, type ScaleInputError, type ScaleMode } from '@/domain/scaling/scale-input';
import { totalIngredients } from '@/domain/scaling/total-ingredients';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { FieldError } from '@/presentation/components/field-error';
import { SegmentedControl, type SegmentOption } from '@/presentation/components/segmented-control';
import { SPACING } from '@/presentation/theme/metrics';

import { AvailableAmountFields } from './available-amount-fields';
import { PanSizeFields } from './pan-size-fields';
import type { GetFieldProps } from './scale-field';
import { SCALE_ERROR_MESSAGES } from './scale-messages';
import { StepperField } from './stepper-field';

const MODE_OPTIONS: SegmentOption<ScaleMode>[] = [
  { value: 'servings', label: 'Yield' },
  { value: 'factor', label: 'Factor' },
  { value: 'availableAmount', label: 'I have…' },
  { value: 'panSize', label: 'Tin' },
];

interface SizeControlsProps {
  record: RecipeRecord;
  input: ScaleInput;
  targetServings: Result<number, ScaleInputError>;
  getFieldProps: GetFieldProps;
  onChange: (input: ScaleInput) => void;
}

/** The mode selector and the selected mode's fields. */
export function SizeControls({ record, input, targetServings, getFieldProps, onChange }: SizeControlsProps): ReactNode {
  const { recipe } = record;
  const ingredientTotals = totalIngredients(record.rows);
  const servings = targetServings.ok ? targetServings.value : null;
  const modeOptions = MODE_OPTIONS.filter(({ value }) => value !== 'availableAmount' || ingredientTotals.length > 0);
  const fieldProps = { getFieldProps, onChange };
  const hasStepper = input.mode === 'servings' || input.mode === 'factor';

  function selectMode(mode: ScaleMode): void {
    if (mode !== input.mode) onChange(createScaleInput(mode, record, servings ?? recipe.servings));
  }

  return (
    <View>
      <SegmentedControl label="Scale by" options={modeOptions} value={input.mode} onChange={selectMode} />
      {hasStepper && (
        <View style={styles.stepper}>
          <StepperField mode={input.mode} recipe={recipe} targetServings={servings} {...fieldProps} />
        </View>
      )}
      {input.mode === 'availableAmount' && (
        <AvailableAmountFields
          input={input}
          ingredientTotals={ingredientTotals}
          unitSystem={recipe.unitSystem}
          {...fieldProps}
        />
      )}
      {input.mode === 'panSize' && <PanSizeFields input={input} pan="source" {...fieldProps} />}
      {input.mode === 'panSize' && <PanSizeFields input={input} pan="target" {...fieldProps} />}
      <FieldError message={targetServings.ok ? undefined : SCALE_ERROR_MESSAGES[targetServings.error]} />
      {!hasStepper && servings !== null && (
        <Card style={styles.result}>
          <AppText variant="subtitle" isCentred>
            {`×${formatNumber(servings / recipe.servings)} · ${formatYield({ ...recipe, servings })}`}
          </AppText>
          <AppText variant="caption" colour="textSecondary" isCentred>
            {input.mode === 'panSize'
              ? 'The baking time may change, so check early.'
              : `Written for ${formatNumber(recipe.servings)}`}
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingTop: SPACING.sm },
  result: { marginTop: SPACING.md, padding: SPACING.md },
});
