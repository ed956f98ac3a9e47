import { FOOD_CATEGORIES } from './food';
import { findFoodById, FOODS } from './food-database';
import { listFoodTerms } from './food-terms';
import { FOOD_IDS_BY_REGIONAL_NAME } from './regional-names';
import { STAPLE_FOOD_IDS } from './staple-foods';

const FOODS_WITH_DENSITY = FOODS.filter((food) => food.densityGPerMl !== null);

function findDuplicates(values) {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

function findFoodsOutsideRange(foods, minDensity, maxDensity) {
  return foods.filter((food) => food.densityGPerMl < minDensity || food.densityGPerMl > maxDensity);
}

describe('FOODS', () => {
  test('holds more than 2,600 foods', () => {
    expect(FOODS.length).toBeGreaterThan(2600);
  });

  test('has unique ids', () => {
    expect(findDuplicates(FOODS.map((food) => food.id))).toEqual([]);
  });

  test('uses slugs as ids', () => {
    expect(FOODS.filter((food) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(food.id))).toEqual([]);
  });

  test('uses each name, synonym and alias once', () => {
    expect(findDuplicates(listFoodTerms(FOODS).map((term) => term.normalisedText))).toEqual([]);
  });

  test('starts each searchKey with the name', () => {
    expect(FOODS.filter((food) => food.searchKey.split('|')[0] !== food.name)).toEqual([]);
  });

  test('has only terms that normalise to ASCII words', () => {
    const texts = listFoodTerms(FOODS).map((term) => term.normalisedText);

    expect(texts.filter((text) => !/^[a-z0-9%&]+( [a-z0-9%&]+)*$/.test(text))).toEqual([]);
  });

  test('uses exactly the categories in FOOD_CATEGORIES', () => {
    expect(new Set(FOODS.map((food) => food.category))).toEqual(new Set(FOOD_CATEGORIES));
  });

  test('uses popularity levels 0 to 3', () => {
    expect(new Set(FOODS.map((food) => food.popularity))).toEqual(new Set([0, 1, 2, 3]));
  });

  test('contains every staple food', () => {
    expect(STAPLE_FOOD_IDS.filter((foodId) => !findFoodById(foodId))).toEqual([]);
  });

  test('contains every food that a regional name refers to', () => {
    const foodIds = [...FOOD_IDS_BY_REGIONAL_NAME.values()].flatMap(({ uk, us }) => [uk, us]);

    expect(foodIds.filter((foodId) => foodId !== null && !findFoodById(foodId))).toEqual([]);
  });

  test.each([
    ['milk', true],
    ['olive-oil', true],
    ['lemon-juice', true],
    ['butter', false],
    ['plain-flour', false],
    ['instant-coffee', false],
  ])('gives %s isLiquid %s', (foodId, expected) => {
    expect(findFoodById(foodId).isLiquid).toBe(expected);
  });
});

describe('densities', () => {
  test('exist for at least 1,000 foods', () => {
    expect(FOODS_WITH_DENSITY.length).toBeGreaterThanOrEqual(1000);
  });

  test('exist exactly for the foods with a USDA number', () => {
    expect(FOODS.filter((food) => /^\d{5}$/.test(food.usdaNumber) !== (food.densityGPerMl !== null))).toEqual([]);
  });

  test('lie between 0.01 and 1.5 g/ml', () => {
    expect(findFoodsOutsideRange(FOODS_WITH_DENSITY, 0.01, 1.5)).toEqual([]);
  });

  test('lie between 0.85 and 1.45 g/ml for liquids', () => {
    const liquids = FOODS_WITH_DENSITY.filter((food) => food.isLiquid);

    expect(findFoodsOutsideRange(liquids, 0.85, 1.45)).toEqual([]);
  });

  test.each([
    ['Oils & fats', 0.85, 0.97],
    ['Herbs', 0.01, 0.35],
    ['Flours & grains', 0.05, 0.9],
    ['Beans & pulses', 0.5, 1.1],
    ['Sugars & syrups', 0.5, 1.45],
  ])('of %s lie between %d and %d g/ml', (category, minDensity, maxDensity) => {
    const foods = FOODS_WITH_DENSITY.filter((food) => food.category === category);

    expect(findFoodsOutsideRange(foods, minDensity, maxDensity)).toEqual([]);
  });

  test.each([
    ['plain-flour', 125],
    ['butter', 227],
    ['sugar', 200],
    ['light-brown-sugar', 220],
    ['icing-sugar', 120],
    ['double-cream', 238],
    ['rice', 185],
    ['cheddar', 113],
    ['honey', 339],
  ])('make a US cup of %s weigh %d g', (foodId, expectedGrams) => {
    expect(findFoodById(foodId).densityGPerMl * 236.588).toBeCloseTo(expectedGrams, 0);
  });

  test('are null for a food that is not measured by volume', () => {
    expect(findFoodById('chicken-breast').densityGPerMl).toBeNull();
  });
});

describe('findFoodById', () => {
  test('returns the food with that id', () => {
    expect(findFoodById('carrot').name).toBe('Carrot');
  });

  test.each([null, 'unknown-food'])('returns null for %p', (foodId) => {
    expect(findFoodById(foodId)).toBeNull();
  });
});
