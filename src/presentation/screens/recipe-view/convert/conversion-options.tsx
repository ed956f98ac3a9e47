import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { type UnitCode, UNITS } from '@/domain/quantities/units';
import type { NumericIngredient } from '@/domain/recipes/convert-ingredient';
import { AppText } from '@/presentation/components/app-text';
import { Icon } from '@/presentation/components/icon';
import { SectionLabel } from '@/presentation/components/section-label';
import { RADII, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

import { ConversionTiles } from './conversion-tiles';

const DIMENSION_LABELS = { mass: 'Weight', volume: 'Volume' };
const NO_DENSITY_LABEL = 'No density for this food';

interface ConversionOptionsProps {
  storedRow: NumericIngredient;
  conversions: NumericIngredient[];
  selectedUnit: UnitCode | null;
  onSelect: (unit: UnitCode) => void;
}

export function ConversionOptions({
  storedRow,
  conversions,
  selectedUnit,
  onSelect,
}: ConversionOptionsProps): ReactNode {
  return Object.entries(DIMENSION_LABELS).map(([dimension, label]) => {
    const dimensionConversions = conversions.filter(({ unit }) => UNITS[unit].dimension === dimension);
    const isAvailable = dimensionConversions.length > 0;
    const usesDensity = isAvailable && UNITS[storedRow.unit].dimension !== dimension;
    return (
      <Fragment key={dimension}>
        <SectionLabel text={label} caption={usesDensity ? 'approximate' : undefined} />
        {isAvailable ? (
          <ConversionTiles conversions={dimensionConversions} selectedUnit={selectedUnit} onSelect={onSelect} />
        ) : (
          <NoDensityTile hasFood={storedRow.foodId !== null} />
        )}
      </Fragment>
    );
  });
}

function NoDensityTile({ hasFood }: { hasFood: boolean }): ReactNode {
  const styles = useStyles();
  const advice = hasFood
    ? "There's no reliable figure for it, and Pottle won't guess."
    : 'Edit the recipe to pick it from the food list.';
  return (
    <View
      accessible
      role="radio"
      aria-label={`${NO_DENSITY_LABEL}. ${advice}`}
      aria-checked={false}
      aria-disabled
      style={styles.tile}
    >
      <Icon name="scale-outline" colour="textSecondary" />
      <View style={styles.texts}>
        <AppText variant="bodyBold" colour="textSecondary">
          {NO_DENSITY_LABEL}
        </AppText>
        <AppText variant="caption" colour="textSecondary">
          {advice}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colours.divider,
  },
  texts: { flex: 1 },
}));
