import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { type UnitCode, UNITS, UNITS_BY_SYSTEM } from '@/domain/quantities/units';
import type { NumericIngredient } from '@/domain/recipes/convert-ingredient';
import { AppText } from '@/presentation/components/app-text';
import { Touchable } from '@/presentation/components/touchable';
import { useFormatOptions } from '@/presentation/hooks/use-format-options';
import { RADII, SHADOWS, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

const COLUMN_COUNT = 3;

/** Mass units differ by name. Volume units share names across systems, so their caption is the system. */
function getTileCaption(unit: UnitCode): string {
  const { dimension, name, system } = UNITS[unit];
  if (dimension === 'mass') return name;
  if (system !== 'metric') return system.toUpperCase();
  return UNITS_BY_SYSTEM.uk.includes(unit) ? 'UK, metric' : 'metric';
}

interface SelectionProps {
  selectedUnit: UnitCode | null;
  onSelect: (unit: UnitCode) => void;
}

export function ConversionTiles({
  conversions,
  ...selectionProps
}: SelectionProps & { conversions: NumericIngredient[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {conversions.map((conversion) => (
        <ConversionTile key={conversion.unit} conversion={conversion} {...selectionProps} />
      ))}
      {/* Empty cells keep the tiles of a short last row at the column width. */}
      {Array.from({ length: COLUMN_COUNT - 1 }, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
    </View>
  );
}

function ConversionTile({
  conversion,
  selectedUnit,
  onSelect,
}: SelectionProps & { conversion: NumericIngredient }): ReactNode {
  const styles = useStyles();
  const { unit } = conversion;
  const { system } = UNITS[unit];
  const measurement = formatMeasurement(conversion, useFormatOptions(system === 'any' ? 'metric' : system));
  const caption = getTileCaption(unit);
  const isSelected = unit === selectedUnit;

  return (
    <Touchable
      role="radio"
      label={`${measurement}, ${caption}`}
      aria-checked={isSelected}
      onPress={() => onSelect(unit)}
      style={[styles.cell, styles.tile, isSelected && styles.selected]}
    >
      <AppText variant="bodyBold" colour={isSelected ? 'accent' : 'text'}>
        {measurement}
      </AppText>
      <AppText variant="caption" colour={isSelected ? 'accent' : 'textSecondary'}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginBottom: -SPACING.sm },
  cell: { flexGrow: 1, minWidth: '31%', maxWidth: '100%' },
  tile: {
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { backgroundColor: colours.accentContainer, boxShadow: `0 0 0 2px ${colours.accent}` },
}));
