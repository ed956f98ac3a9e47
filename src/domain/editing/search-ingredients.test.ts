import { searchIngredientLine } from './search-ingredients';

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
