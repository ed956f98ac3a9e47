import { buildParsedIngredient, parseUsLine, testLines } from '@dev/testing/ingredient-lines';

describe('numbers', () => {
  testLines('reads a fraction or mixed number', [
    ['1-1/2 cups rice', 1.5, 'us_cup', 'rice'],
    ['1 1/2 cups rice', 1.5, 'us_cup', 'rice'],
    ['1½ cups rice', 1.5, 'us_cup', 'rice'],
    ['1 1⁄2 cups rice', 1.5, 'us_cup', 'rice'],
    ['1 and 1/2 cups rice', 1.5, 'us_cup', 'rice'],
    ['1/3rd cup rice', 1 / 3, 'us_cup', 'rice'],
    ['½tsp salt', 0.5, 'us_tsp', 'salt'],
  ]);

  testLines('reads decimal and thousands separators', [
    ['.5 kg apples', 0.5, 'kg', 'apples'],
    ['1,5 kg apples', 1.5, 'kg', 'apples'],
    ['1,250 kg apples', 1.25, 'kg', 'apples'],
    ['1,000 g flour', 1000, 'g', 'flour'],
    ['1 000 g flour', 1000, 'g', 'flour'],
  ]);

  testLines('reads a number in words', [
    ['Two onions', 2, 'count', 'onions'],
    ['an onion', 1, 'count', 'onion'],
    ['half a lemon', 0.5, 'count', 'lemon'],
    ['one and a half cups flour', 1.5, 'us_cup', 'flour'],
    ['a cup and a half of flour', 1.5, 'us_cup', 'flour'],
    ['three quarters of a pint of milk', 0.75, 'us_pint', 'milk'],
    ['half a dozen eggs', 6, 'count', 'eggs'],
  ]);

  testLines('reads a range', [
    ['2 to 3 tbsp water', 2, 'us_tbsp', 'water', '', { quantityMax: 3 }],
    ['2–3 tbsp water', 2, 'us_tbsp', 'water', '', { quantityMax: 3 }],
    ['1/4-1/2 tsp salt', 0.25, 'us_tsp', 'salt', '', { quantityMax: 0.5 }],
    ['1-1½ cups water', 1, 'us_cup', 'water', '', { quantityMax: 1.5 }],
    ['2 or 3 carrots', 2, 'count', 'carrots', '', { quantityMax: 3 }],
    ['750g-1kg potatoes', 750, 'g', 'potatoes', '', { quantityMax: 1000 }],
  ]);

  test.each([
    '1/0 cup flour',
    '11/2 cups flour',
    '1.000 g flour',
    '1 500 g flour',
    '3-2 eggs',
    '999999 g flour',
    'two hundred grams flour',
    '200g',
  ])('keeps a line with an invalid or ambiguous amount as typed: %s', (line) => {
    expect(parseUsLine(line)).toEqual(buildParsedIngredient(null, 'count', line));
  });

  testLines('does not read a grade, length or name as the amount', [
    ['flour, type 00', null, 'count', 'flour', 'type 00'],
    ['00 flour', null, 'count', '00 flour'],
    ['500g 00 flour', 500, 'g', '00 flour'],
    ['70% dark chocolate', null, 'count', '70% dark chocolate'],
    ['five spice powder', null, 'count', 'five spice powder'],
    ['half and half', null, 'count', 'half and half'],
    ['1-inch piece ginger', null, 'count', 'ginger', '1-inch piece'],
    ['5cm/2in piece of ginger', null, 'count', 'ginger', '5cm/2in piece'],
    ['2" piece ginger', null, 'count', 'ginger', '2" piece'],
    ['One ¾-inch piece turmeric', 1, 'count', 'turmeric', '¾-inch piece'],
    ['6 1/2-inch slices brioche', 6, 'slice', 'brioche', '1/2-inch'],
    ['2 T-bone steaks', 2, 'count', 'T-bone steaks'],
  ]);
});
