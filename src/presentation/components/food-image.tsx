import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Food, type FoodCategory, isButter } from '@/domain/foods/food';

import { RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Illustration, type IllustrationName } from './illustration';

const CATEGORY_ILLUSTRATIONS: Record<FoodCategory, IllustrationName> = {
  Vegetables: 'carrot',
  Mushrooms: 'mushroom',
  Fruit: 'apple',
  Herbs: 'herb',
  'Spices & seasonings': 'salt',
  Meat: 'steak',
  'Poultry & game': 'drumstick',
  'Fish & seafood': 'fish',
  Dairy: 'milk',
  Eggs: 'egg',
  Cheese: 'cheese',
  'Flours & grains': 'wheat',
  'Pasta & noodles': 'spaghetti',
  'Bread & pastry': 'bread',
  'Beans & pulses': 'beans',
  'Nuts & seeds': 'peanuts',
  'Oils & fats': 'olive',
  'Sauces & stocks': 'tin',
  'Pickles & preserves': 'cucumber',
  Baking: 'cupcake',
  'Sugars & syrups': 'honey',
  'Sweets & snacks': 'chocolate',
  Drinks: 'juice',
  'Wine & spirits': 'wine',
};

function selectIllustration(food: Food | null): IllustrationName {
  if (food === null) return 'bowl';
  return isButter(food) ? 'butter' : CATEGORY_ILLUSTRATIONS[food.category];
}

/** The image of a food's category, on a rounded tile. A null `food` is a free-text ingredient. */
export function FoodImage({ food, isOnCard }: { food: Food | null; isOnCard?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isOnCard && styles.tileOnCard]}>
      <Illustration name={selectIllustration(food)} size={isOnCard ? 28 : 36} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  tile: { padding: SPACING.sm, borderRadius: RADII.input, backgroundColor: colours.surface },
  tileOnCard: { backgroundColor: colours.background },
}));
