import { findFoodById } from '../foods/food-database';
import { EXAMPLES } from './examples';

test('every example ingredient refers to a bundled food', () => {
  const ingredients = EXAMPLES.flatMap(({ rows }) => rows).filter((row) => row.kind === 'ingredient');
  expect(ingredients.filter(({ foodId }) => findFoodById(foodId) === null)).toEqual([]);
});
