import { buildIngredient, buildRecord } from '@dev/recipe-builders';

import { listSuggestedFoods } from './list-suggested-foods';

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
