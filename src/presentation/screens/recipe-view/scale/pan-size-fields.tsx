import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { changePanUnit, type PanSize } from '@/domain/scaling/pan-size';
import { parsePositiveNumber } from '@/domain/scaling/parse-positive-number';
import type { ScaleInput } from '@/domain/scaling/scale-input';
import { AppText } from '@/presentation/components/app-text';
import { Card } from '@/presentation/components/card';
import { SectionLabel } from '@/presentation/components/section-label';
import { SegmentedControl, type SegmentOption } from '@/presentation/components/segmented-control';
import { TextField } from '@/presentation/components/text-field';
import { SPACING } from '@/presentation/theme/metrics';
import { FONTS } from '@/presentation/theme/typography';

import type { GetFieldProps } from './scale-field';

const PAN_LABELS = { source: "Recipe's tin", target: 'Your tin' };
const WIDTH_NAMES: Record<PanSize['shape'], string> = { round: 'diameter', square: 'side', rectangle: 'width' };

const SHAPE_OPTIONS: SegmentOption<PanSize['shape']>[] = [
  { value: 'round', label: 'Round' },
  { value: 'square', label: 'Square' },
  { value: 'rectangle', label: 'Rectangle' },
];

const LENGTH_UNIT_OPTIONS: SegmentOption<PanSize['lengthUnit']>[] = [
  { value: 'cm', label: 'cm' },
  { value: 'in', label: 'inches' },
];

interface PanSizeFieldsProps {
  input: Extract<ScaleInput, { mode: 'panSize' }>;
  pan: 'source' | 'target';
  getFieldProps: GetFieldProps;
  onChange: (input: ScaleInput) => void;
}

export function PanSizeFields({ input, pan, getFieldProps, onChange }: PanSizeFieldsProps): ReactNode {
  const panSize = input[pan];
  const label = PAN_LABELS[pan];
  const isRectangle = panSize.shape === 'rectangle';

  function updatePan(changes: Partial<PanSize>): void {
    onChange({ ...input, [pan]: { ...panSize, ...changes } });
  }

  function renderField(key: 'widthText' | 'lengthText', name: string): ReactNode {
    return (
      <TextField
        label={`${label}, ${name}`}
        isInvalid={!parsePositiveNumber(panSize[key]).ok}
        {...getFieldProps(`${pan}.${key}`)}
        containerStyle={styles.field}
        style={styles.input}
      />
    );
  }

  return (
    <View>
      <SectionLabel text={label} caption={isRectangle ? 'width × length' : WIDTH_NAMES[panSize.shape]} />
      <Card style={styles.card}>
        <SegmentedControl
          isOnCard
          label={`${label}, shape`}
          options={SHAPE_OPTIONS}
          value={panSize.shape}
          onChange={(shape) => updatePan({ shape })}
        />
        <View style={styles.sizeRow}>
          {renderField('widthText', WIDTH_NAMES[panSize.shape])}
          {isRectangle && <AppText colour="textSecondary">×</AppText>}
          {isRectangle && renderField('lengthText', 'length')}
          {/* Without a parent of its own, Yoga stretches the control to the width of the row. */}
          <View>
            <SegmentedControl
              isOnCard
              label={`${label}, unit`}
              options={LENGTH_UNIT_OPTIONS}
              value={panSize.lengthUnit}
              onChange={(lengthUnit) => updatePan(changePanUnit(panSize, lengthUnit))}
            />
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
  sizeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 60, minWidth: 60 },
  input: { paddingHorizontal: SPACING.xs, fontFamily: FONTS.bold, textAlign: 'center' },
});
