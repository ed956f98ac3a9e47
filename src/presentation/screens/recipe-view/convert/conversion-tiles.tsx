import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatMeasurement } from '@/domain/quantities/format-measurement';
import { UNIT_SYSTEM_LABELS, type UnitCode, UNITS, UNITS_BY_SYSTEM } from '@/domain/quantities/units';
import type { NumericIngredient } from '@/domain/recipes/convert-ingredient';
import { useSettingsStore } from '@/presentation/app-context';
import { AppText } from '@/presentation/components/app-text';
import { Touchable } from '@/presentation/components/touchable';
import { MAX_SHEET_WIDTH, RADII, SHADOWS, SPACING } from '@/presentation/theme/metrics';
import { createThemedStyles } from '@/presentation/theme/theme';

const AVERAGE_CHARACTER_WIDTH = 8;
const TILE_PADDING = { left: SPACING.md, right: SPACING.xs };
const TILE_GAP = SPACING.sm;

interface Tile {
  unit: UnitCode;
  measurement: string;
  caption: string;
}

/** Mass units differ by name. Volume units share names across systems, so their caption is the system. */
function createTile(conversion: NumericIngredient, showFractions: boolean): Tile {
  const { unit } = conversion;
  const { dimension, name, system } = UNITS[unit];
  const unitSystem = system === 'any' ? 'metric' : system;
  const measurement = formatMeasurement(conversion, { showFractions, unitSystem });
  if (dimension === 'mass') return { unit, measurement, caption: name };
  if (unitSystem !== 'metric') return { unit, measurement, caption: UNIT_SYSTEM_LABELS[unitSystem] };
  return { unit, measurement, caption: UNITS_BY_SYSTEM.uk.includes(unit) ? 'UK, metric' : 'metric' };
}

/** Up to three equal columns, as many as the longest measurement allows. Four tiles form a square. */
function calculateTileWidth(tiles: Tile[], gridWidth: number, fontScale: number): number {
  const characterCount = Math.max(...tiles.map(({ measurement }) => measurement.length));
  const minWidth = characterCount * AVERAGE_CHARACTER_WIDTH * fontScale + TILE_PADDING.left + TILE_PADDING.right;
  const fittingColumnCount = Math.max(1, Math.floor((gridWidth + TILE_GAP) / (minWidth + TILE_GAP)));
  const columnCount = Math.min(tiles.length === 4 ? 2 : 3, fittingColumnCount);
  return Math.floor((gridWidth + TILE_GAP) / columnCount) - TILE_GAP;
}

interface ConversionTilesProps {
  conversions: NumericIngredient[];
  selectedUnit: UnitCode | null;
  onSelect: (unit: UnitCode) => void;
}

export function ConversionTiles({ conversions, selectedUnit, onSelect }: ConversionTilesProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const showFractions = useSettingsStore((state) => state.settings.showFractions);
  const tiles = conversions.map((conversion) => createTile(conversion, showFractions));
  const width = calculateTileWidth(tiles, Math.min(window.width, MAX_SHEET_WIDTH) - 2 * SPACING.lg, window.fontScale);

  return (
    <View style={styles.grid}>
      {tiles.map(({ unit, measurement, caption }) => {
        const isSelected = unit === selectedUnit;
        return (
          <Touchable
            key={unit}
            role="radio"
            label={`${measurement}, ${caption}`}
            aria-checked={isSelected}
            onPress={() => onSelect(unit)}
            style={[styles.tile, { width }, isSelected && styles.selected]}
          >
            <AppText variant="bodyBold" colour={isSelected ? 'accent' : 'text'}>
              {measurement}
            </AppText>
            <AppText variant="caption" colour={isSelected ? 'accent' : 'textSecondary'}>
              {caption}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    paddingLeft: TILE_PADDING.left,
    paddingRight: TILE_PADDING.right,
    paddingVertical: 10,
    borderRadius: RADII.button,
    backgroundColor: colours.surface,
    boxShadow: SHADOWS.card,
  },
  selected: { backgroundColor: colours.accentContainer, boxShadow: `0 0 0 2px ${colours.accent}` },
}));
