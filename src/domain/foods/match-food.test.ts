import { FOODS } from './food-database';
import { listFoodTerms } from './food-terms';
import { matchFood } from './match-food';
import { FOOD_IDS_BY_REGIONAL_NAME } from './regional-names';

describe('matchFood', () => {
  test.each([
    ['BUTTER', 'butter'],
    ['all purpose flour', 'plain-flour'],
    ['flour', 'plain-flour'],
    ['jalapenos', 'jalapeno'],
    [' eggs ', 'egg'],
    ['bay leaves', 'bay-leaf'],
    ['red chillies', 'red-chilli'],
    ['walnut', 'walnuts'],
    ['butter lettuce', 'butterhead-lettuce'],
    ['pepper', 'black-pepper'],
    ['peppers', 'bell-pepper'],
  ])('links %p to %s', (name, expectedId) => {
    expect(matchFood(FOODS, name, 'uk').id).toBe(expectedId);
  });

  test.each(['', 'carr', 'butter chicken', 'milk of magnesia'])('does not link %p', (name) => {
    expect(matchFood(FOODS, name, 'uk')).toBeNull();
  });

  test.each([
    ['corn flour', 'uk', 'cornflour'],
    ['corn flour', 'metric', 'cornflour'],
    ['corn flour', 'us', 'maize-flour'],
    ['cider', 'uk', 'cider'],
    ['cider', 'us', 'apple-cider'],
    ['biscuits', 'uk', 'biscuit'],
    ['biscuits', 'us', 'buttermilk-biscuit'],
    ['tomato purée', 'uk', 'tomato-puree'],
    ['tomato purée', 'us', 'passata'],
    ['coriander', 'uk', 'coriander'],
  ])('reads %p in a %s recipe as %s', (name, unitSystem, expectedId) => {
    expect(matchFood(FOODS, name, unitSystem).id).toBe(expectedId);
  });

  test.each([
    ['coriander', 'us'],
    ['tomato sauce', 'uk'],
  ])('does not link %p in a %s recipe, where it is ambiguous', (name, unitSystem) => {
    expect(matchFood(FOODS, name, unitSystem)).toBeNull();
  });

  test('links every term that is not regional to its own food', () => {
    const mismatchedTerms = listFoodTerms(FOODS)
      .filter((term) => !FOOD_IDS_BY_REGIONAL_NAME.has(term.normalisedText))
      .filter((term) => matchFood(FOODS, term.normalisedText, 'us') !== term.food);

    expect(mismatchedTerms).toEqual([]);
  });
});
