import { buildIngredient, buildRecord } from '@dev/recipe-builders';

import { listSuggestedFoods, searchIngredientLine } from './search-ingredients';

describe('searchIngredientLine', () => {
  test('a typed plural names the best result', () => {
    expect(searchIngredientLine('2 eggs', 'uk').foods[0]).toMatchObject({ id: 'egg', name: 'Eggs' });
  });

  test("a number in a food's name is not an amount", () => {
    expect(searchIngredientLine('00 flour', 'uk')).toMatchObject({ name: '00 flour', line: null });
  });

  test('a text amount is separated from the name', () => {
    expect(searchIngredientLine('salt to taste', 'uk')).toMatchObject({
      name: 'salt',
      line: { quantityText: 'to taste' },
    });
  });

  test('an amount with no food yet has an empty name', () => {
    expect(searchIngredientLine('2 cups', 'us')).toMatchObject({ name: '', line: { quantity: 2, unit: 'us_cup' } });
  });
});

describe('listSuggestedFoods', () => {
  const LEEK = buildIngredient(1, 'count', 'Leek', { foodId: 'leek' });
  const EGG = buildIngredient(1, 'count', 'Egg', { foodId: 'egg' });

  test('the most used food comes first', () => {
    const { usedFoods } = listSuggestedFoods([buildRecord({}, [LEEK, EGG]), buildRecord({}, [EGG])]);

    expect(usedFoods.map(({ id }) => id)).toEqual(['egg', 'leek']);
  });

  test('a used food is not repeated among the staples', () => {
    const { stapleFoods } = listSuggestedFoods([buildRecord({}, [EGG])]);

    expect(stapleFoods.map(({ id }) => id)).not.toContain('egg');
  });

  test("the examples' foods do not count as used", () => {
    expect(listSuggestedFoods([buildRecord({ isExample: true }, [LEEK])]).usedFoods).toEqual([]);
  });
});
