import { type ReactNode, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listUnitChoiceGroups, type UnitChoice, type UnitChoiceGroup } from '@/domain/editing/unit-choices';
import { SIZE_LABELS, UNIT_SYSTEM_LABELS, UNITS } from '@/domain/quantities/units';
import { ChoiceChip } from '@/presentation/components/choice-chip';
import { SectionLabel } from '@/presentation/components/section-label';
import { Sheet, type SheetHandle } from '@/presentation/components/sheet';
import { SheetScrollView } from '@/presentation/components/sheet-scroll-view';
import { SPACING } from '@/presentation/theme/metrics';

import { useFormUnitSystem, USER_CHANGE, useRecipeForm } from '../form/form-hooks';
import { formatUnitChoice } from './format-unit-choice';

const NO_UNIT_LABEL = 'No unit';
/** Groups of these sizes fill two lines more evenly in three columns than in four. */
const THREE_COLUMN_GROUP_SIZES = [5, 6];

const GROUP_TITLES: Record<UnitChoiceGroup['kind'], string> = {
  ...UNIT_SYSTEM_LABELS,
  sizes: 'Counts and sizes',
  namedCounts: 'Pinches and pieces',
};

/** Spells the unit out, with the system of a UK or US measure: "US teaspoons". */
function formatSpokenLabel({ unit, size }: UnitChoice): string {
  if (unit === 'count') return size === null ? NO_UNIT_LABEL : SIZE_LABELS[size];
  const { name, system } = UNITS[unit];
  return system === 'uk' || system === 'us' ? `${UNIT_SYSTEM_LABELS[system]} ${name}` : name;
}

interface UnitSheetProps {
  /** The index of the ingredient row. */
  index: number;
  /** Called after `onClosed` when the user has selected a unit. */
  onSelected: () => void;
  onClosed: () => void;
}

export function UnitSheet({ index, onSelected, onClosed }: UnitSheetProps): ReactNode {
  const { control, setValue } = useRecipeForm();
  const unitSystem = useFormUnitSystem();
  const [name, unit, size] = useWatch({
    control,
    name: [`rows.${index}.name`, `rows.${index}.unit`, `rows.${index}.size`],
  });
  const sheetRef = useRef<SheetHandle>(null);

  async function selectChoice(choice: UnitChoice): Promise<void> {
    setValue(`rows.${index}.unit`, choice.unit, USER_CHANGE);
    // Reselecting the unit of "2 large cloves" keeps its size.
    if (choice.unit !== unit || unit === 'count') setValue(`rows.${index}.size`, choice.size, USER_CHANGE);
    await sheetRef.current?.close();
    onSelected();
  }

  return (
    <Sheet ref={sheetRef} title="Choose a unit" subtitle={name || undefined} onClosed={onClosed}>
      <SheetScrollView>
        {listUnitChoiceGroups(unitSystem).map(({ kind, choices }) => (
          <View key={kind}>
            <SectionLabel text={GROUP_TITLES[kind]} />
            <View role="radiogroup" aria-label={GROUP_TITLES[kind]} style={styles.choices}>
              {choices.map((choice) => (
                <View
                  key={formatSpokenLabel(choice)}
                  style={[styles.choice, THREE_COLUMN_GROUP_SIZES.includes(choices.length) && styles.wideChoice]}
                >
                  <ChoiceChip
                    label={formatUnitChoice(choice, unitSystem) || NO_UNIT_LABEL}
                    accessibilityLabel={formatSpokenLabel(choice)}
                    isSelected={choice.unit === unit && (unit !== 'count' || choice.size === size)}
                    onPress={() => void selectChoice(choice)}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: '22%' },
  wideChoice: { minWidth: '31%' },
});
