import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecipeTransform } from '@/domain/recipes/transform-recipe';
import { Card } from '@/presentation/components/card';
import { SectionLabel } from '@/presentation/components/section-label';
import { SegmentedControl } from '@/presentation/components/segmented-control';
import { SwitchRow } from '@/presentation/components/switch-row';
import { UNIT_SYSTEM_OPTIONS } from '@/presentation/components/unit-system-options';
import { SPACING } from '@/presentation/theme/metrics';

const MEASURE_OPTIONS = [{ value: null, label: 'As written' }, ...UNIT_SYSTEM_OPTIONS];

export type MeasureOptions = Pick<
  RecipeTransform,
  'targetUnitSystem' | 'shouldConvertVolumeToMass' | 'fixedUnitRowIds'
>;

interface MeasureControlsProps {
  options: MeasureOptions;
  onChange: (options: MeasureOptions) => void;
}

export function MeasureControls({ options, onChange }: MeasureControlsProps): ReactNode {
  /** A new choice applies to every row, including those converted individually. */
  function updateOptions(changes: Partial<MeasureOptions>): void {
    onChange({ ...options, ...changes, fixedUnitRowIds: [] });
  }

  return (
    <View>
      <SectionLabel text="Measures" />
      <SegmentedControl
        label="Measures"
        options={MEASURE_OPTIONS}
        value={options.targetUnitSystem}
        onChange={(targetUnitSystem) => updateOptions({ targetUnitSystem })}
      />
      <Card style={styles.card}>
        <SwitchRow
          label="Weigh dry ingredients"
          value={options.shouldConvertVolumeToMass}
          onChange={(shouldConvertVolumeToMass) => updateOptions({ shouldConvertVolumeToMass })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm } });
