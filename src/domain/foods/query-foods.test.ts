import fc from 'fast-check';

import { findFoodById, FOODS } from './food-database';
import { queryFoods } from './query-foods';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

function queryNames(query) {
  return queryFoods(FOODS, query).map((food) => food.name);
}

function queryIds(query) {
  return queryFoods(FOODS, query).map((food) => food.id);
}

describe('matching', () => {
  test.each([
    ['case', 'CARROT', 'Carrot'],
    ['accents', 'creme fraiche', 'Crème fraîche'],
    ['hyphens', 'self raising flour', 'Self-raising flour'],
    ['apostrophes', 'zaatar', "Za'atar"],
    ['punctuation', 'butter (unsalted)', 'Unsalted butter'],
    ['word order', 'onion red', 'Red onion'],
    ['a plural query', 'blueberries', 'Blueberry'],
    ['a singular query', 'walnut', 'Walnuts'],
    ['a partly typed plural', 'tomatoe', 'Tomato'],
    ['descriptors that no name contains', 'very ripe pears', 'Pear'],
  ])('ignores %s', (_, query, expectedName) => {
    expect(queryNames(query)[0]).toBe(expectedName);
  });

  test('matches the start of each word', () => {
    expect(queryNames('sm pap')[0]).toBe('Smoked paprika');
  });

  test('matches inside a word', () => {
    expect(queryNames('melon')).toContain('Watermelon');
  });

  test('does not match fewer than three letters inside a word', () => {
    expect(queryFoods([findFoodById('carrot')], 'rr')).toEqual([]);
  });

  test.each(['', '  ', '-', ',', 'xyzzy', 'carrot xyzzy'])('returns nothing for %p', (query) => {
    expect(queryFoods(FOODS, query)).toEqual([]);
  });

  test('returns at most 50 foods', () => {
    expect(queryFoods(FOODS, 'c')).toHaveLength(50);
  });

  test('keeps a separate index for each foods array', () => {
    const buttermilk = findFoodById('buttermilk');
    queryFoods(FOODS, 'butter');

    expect(queryFoods([buttermilk], 'butter')).toEqual([buttermilk]);
  });

  test('returns each food at most once for any query', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[a-z]{1,3}$/)), (query) => {
      const foodIds = queryIds(query);
      expect(new Set(foodIds).size).toBe(foodIds.length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('ranking', () => {
  test.each([
    ['carr', 'Carrot'],
    ['egg', 'Egg'],
    ['flo', 'Plain flour'],
    ['but', 'Butter'],
    ['sal', 'Salt'],
    ['oil', 'Vegetable oil'],
    ['pepper', 'Black pepper'],
    ['peppers', 'Bell pepper'],
    ['chocolate milk', 'Chocolate milk'],
    ['milk chocolate', 'Milk chocolate'],
    ['fillet steak', 'Fillet steak'],
  ])('for %p ranks %p first', (query, expectedName) => {
    expect(queryNames(query)[0]).toBe(expectedName);
  });

  test('ranks exact, then prefix, then substring matches, whatever the popularity', () => {
    const foods = [
      { ...findFoodById('veggie-burger'), popularity: 3 },
      { ...findFoodById('aubergine'), popularity: 2 },
      { ...findFoodById('egg'), popularity: 0 },
    ];

    expect(queryFoods(foods, 'egg').map((food) => food.name)).toEqual(['Egg', 'Eggplant', 'Veggie burger']);
  });

  test('prefers the food that contains more of the descriptors', () => {
    expect(queryIds('lean ground lamb').slice(0, 2)).toEqual(['lamb-mince', 'lamb']);
  });

  test('ranks any food first for its own name', () => {
    const property = fc.property(fc.constantFrom(...FOODS), (food) => {
      expect(queryFoods(FOODS, food.name)[0]).toEqual(food);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('result names', () => {
  test.each([
    ['zucchini', 'courgette', 'Zucchini'],
    ['cilan', 'coriander', 'Cilantro'],
    ['heavy cream', 'double-cream', 'Heavy cream'],
  ])('use the synonym that %p matches', (query, id, name) => {
    expect(queryFoods(FOODS, query)[0]).toMatchObject({ id, name });
  });

  test('use the main name when it matches as well as a synonym', () => {
    expect(queryFoods([findFoodById('double-cream')], 'cream')[0].name).toBe('Double cream');
  });

  test('use the main name when an alias matches', () => {
    expect(queryNames('flour')[0]).toBe('Plain flour');
  });
});
