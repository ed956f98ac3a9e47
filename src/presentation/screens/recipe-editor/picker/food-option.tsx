import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findMatchRanges } from '@/domain/foods/find-match-ranges';
import type { Food } from '@/domain/foods/food';
import { AppText } from '@/presentation/components/app-text';
import { CardSegment, type SegmentPosition } from '@/presentation/components/card-segment';
import { FoodImage } from '@/presentation/components/food-image';
import { Icon } from '@/presentation/components/icon';
import { INGREDIENT_ROW_STYLES } from '@/presentation/components/ingredient-row-styles';
import { Touchable } from '@/presentation/components/touchable';

interface FoodOptionProps extends SegmentPosition {
  food: Food;
  query: string;
  /** The amount typed with the query. Empty for none. */
  measurement: string;
  onSelect: (food: Food) => void;
}

function highlightMatches(name: string, query: string): ReactNode[] {
  const ranges = findMatchRanges(name, query);
  const parts = ranges.flatMap(({ start, end }, index) => [
    name.slice(ranges[index - 1]?.end ?? 0, start),
    <AppText key={start} variant="bodyBold" colour="accent">
      {name.slice(start, end)}
    </AppText>,
  ]);
  return [...parts, name.slice(ranges.at(-1)?.end ?? 0)];
}

export function FoodOption({ food, query, measurement, isFirst, isLast, onSelect }: FoodOptionProps): ReactNode {
  const hasDensity = food.densityGPerMl !== null;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={`${measurement} ${food.name}, ${food.category}`.trim()}
        accessibilityHint={hasDensity ? 'Converts between weight and volume' : undefined}
        onPress={() => onSelect(food)}
        style={INGREDIENT_ROW_STYLES.row}
      >
        <FoodImage food={food} isOnCard />
        <View style={styles.texts}>
          <AppText>
            {measurement !== '' && <AppText variant="bodyBold">{measurement} </AppText>}
            {highlightMatches(food.name, query)}
          </AppText>
          <AppText variant="caption" colour="textSecondary">
            {food.category}
          </AppText>
        </View>
        {hasDensity && <Icon name="scale-outline" size={18} colour="textSecondary" />}
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
