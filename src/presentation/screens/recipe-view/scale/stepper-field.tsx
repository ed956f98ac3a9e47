import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '@/domain/quantities/format-number';
import { roundToSignificantFigures } from '@/domain/quantities/rounding';
import { formatYield, formatYieldLabel } from '@/domain/recipes/format-yield';
import type { Recipe } from '@/domain/recipes/recipe';
import { createNumberInput, type ScaleInput } from '@/domain/scaling/scale-input';
import { getAdjacentFactors, getAdjacentServings } from '@/domain/scaling/scale-steps';
import { AppText } from '@/presentation/components/app-text';
import { TextField } from '@/presentation/components/text-field';
import { SPACING } from '@/presentation/theme/metrics';
import { FONTS, TEXT_STYLES } from '@/presentation/theme/typography';

import { Stepper } from '../stepper';
import type { GetFieldProps } from './scale-field';

const FIELD_WIDTH = 68;

interface StepperFieldProps {
  mode: 'servings' | 'factor';
  recipe: Recipe;
  /** Null while the field is invalid. */
  targetServings: number | null;
  getFieldProps: GetFieldProps;
  onChange: (input: ScaleInput) => void;
}

/** A stepper whose number can also be typed. */
export function StepperField({ mode, recipe, targetServings, getFieldProps, onChange }: StepperFieldProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isFactor = mode === 'factor';
  const servings = targetServings ?? recipe.servings;
  const factor = roundToSignificantFigures(servings / recipe.servings);
  const result = isFactor ? formatYield({ ...recipe, servings }) : `×${formatNumber(factor)}`;
  const writtenServings = formatNumber(recipe.servings);

  return (
    <Stepper
      valueName={isFactor ? 'factor' : 'target yield'}
      {...(isFactor ? getAdjacentFactors(factor) : getAdjacentServings(servings))}
      onChange={(value) => onChange({ mode, value: createNumberInput(value) })}
    >
      <View style={styles.row}>
        {isFactor && <AppText variant="subtitle">×</AppText>}
        <TextField
          label={isFactor ? 'Scale factor' : 'Target yield'}
          isInvalid={targetServings === null}
          {...getFieldProps('value')}
          containerStyle={{ width: FIELD_WIDTH * fontScale }}
          style={styles.input}
        />
        {!isFactor && (
          <AppText variant="subtitle" isCentred style={styles.label}>
            {formatYieldLabel(servings, recipe.yieldLabel)}
          </AppText>
        )}
      </View>
      <AppText variant="caption" colour="textSecondary" isCentred style={styles.caption}>
        {targetServings === null ? `Written for ${writtenServings}` : `${result} · written for ${writtenServings}`}
      </AppText>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  input: {
    paddingHorizontal: 2,
    paddingVertical: 0,
    fontFamily: FONTS.extraBold,
    fontSize: TEXT_STYLES.subtitle.fontSize,
    textAlign: 'center',
  },
  label: { maxWidth: '100%' },
  caption: { paddingTop: SPACING.xs },
});
