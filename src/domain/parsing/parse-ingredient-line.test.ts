import { buildParsedIngredient, parseUsLine, testLines } from '@dev/testing/ingredient-lines';

import { parseIngredientLine } from './parse-ingredient-line';

describe('units', () => {
  test.each([
    ['1 tbsp oil', 'uk', 'tbsp'],
    ['1 tbsp oil', 'metric', 'tbsp'],
    ['1 tbsp oil', 'us', 'us_tbsp'],
    ['1 pint milk', 'metric', 'uk_pint'],
    ['1 pint milk', 'us', 'us_pint'],
    ['4 fl. oz. milk', 'uk', 'uk_fl_oz'],
    ['1 cup milk', 'uk', 'us_cup'],
    ['1 imperial pint milk', 'us', 'uk_pint'],
    ['1 US pint milk', 'uk', 'us_pint'],
  ])('reads %j in a %s recipe as %s', (line, unitSystem, expected) => {
    expect(parseIngredientLine(line, unitSystem).unit).toBe(expected);
  });

  testLines('distinguishes T from t', [
    ['2 T butter', 2, 'us_tbsp', 'butter'],
    ['2 t salt', 2, 'us_tsp', 'salt'],
  ]);

  testLines('converts a unit that the app lacks', [
    ['5 cl rum', 50, 'ml', 'rum'],
    ['2 dl cream', 200, 'ml', 'cream'],
    ['2 dessertspoons honey', 4, 'us_tsp', 'honey'],
    ['2 gallons water', 8, 'us_quart', 'water'],
  ]);

  test('reads a UK quart as two UK pints', () => {
    expect(parseIngredientLine('1 quart stock', 'uk')).toEqual(buildParsedIngredient(2, 'uk_pint', 'stock'));
  });

  testLines('reads a named count', [
    ['a pinch of salt', 1, 'pinch', 'salt'],
    ['handful basil', 1, 'handful', 'basil'],
    ['3 cloves of garlic', 3, 'clove', 'garlic'],
    ['3 garlic cloves', 3, 'clove', 'garlic'],
    ['2 rosemary sprigs', 2, 'sprig', 'rosemary'],
  ]);

  testLines('reads cloves alone as the spice', [
    ['4 whole cloves', 4, 'count', 'whole cloves'],
    ['3 cloves, crushed', 3, 'count', 'cloves', 'crushed'],
  ]);

  testLines('reads a size', [
    ['• 2 extra large eggs', 2, 'count', 'eggs', '', { size: 'xlarge' }],
    ['1 medium-sized leek', 1, 'count', 'leek', '', { size: 'medium' }],
    ['small bunch of mint', 1, 'bunch', 'mint', '', { size: 'small' }],
  ]);

  testLines('reads an amount in words as quantityText', [
    ['pepper to taste', null, 'count', 'pepper', '', { quantityText: 'to taste' }],
    ['water (as needed)', null, 'count', 'water', '', { quantityText: 'as needed' }],
    ['a splash of milk', null, 'count', 'milk', '', { quantityText: 'a splash' }],
    ['A few sprigs of thyme', null, 'sprig', 'thyme', '', { quantityText: 'a few' }],
  ]);
});

describe('several amounts', () => {
  testLines('adds up a compound amount', [
    ['1 lb 4 oz leeks', 20, 'oz', 'leeks'],
    ['1 pound, 4 ounces leeks', 20, 'oz', 'leeks'],
    ['1 kg 250 g leeks', 1.25, 'kg', 'leeks'],
    ['1 cup plus 2 tbsp flour', 1.125, 'us_cup', 'flour'],
    ['1 cup (120g) + 2 tbsp flour', 1.125, 'us_cup', 'flour'],
    ['1 cup minus 2 tbsp flour', 0.875, 'us_cup', 'flour'],
  ]);

  test('adds US spoons to a cup in any system', () => {
    expect(parseIngredientLine('1 cup plus 2 tbsp flour', 'metric').quantity).toBe(1.125);
  });

  testLines('drops a second amount that restates the first', [
    ['150g/5½oz oats', 150, 'g', 'oats'],
    ['550g/1lb 4oz oats', 550, 'g', 'oats'],
    ['1lb 4oz/550g oats', 20, 'oz', 'oats'],
    ['1 cup (240 ml) stock', 1, 'us_cup', 'stock'],
    ['1 cup or 240 ml stock', 1, 'us_cup', 'stock'],
    ['1 cup stock (about 240 ml)', 1, 'us_cup', 'stock'],
    ['1 cup stock 240 ml', 1, 'us_cup', 'stock'],
    ['1 cup (2 sticks; 226g) butter', 1, 'us_cup', 'butter'],
    ['1 lb plums, halved (3 cups)', 1, 'lb', 'plums', 'halved'],
  ]);

  testLines('keeps a second amount that does not restate the first', [
    ['3 tbsp butter (or 2 tbsp oil)', 3, 'us_tbsp', 'butter', 'or 2 tbsp oil'],
    ['2 lb steaks (8 oz each)', 2, 'lb', 'steaks', '8 oz each'],
    ['1 chicken (1.5kg)', 1, 'count', 'chicken', '1.5kg'],
    ['300 g water (25 C)', 300, 'g', 'water', '25 C'],
  ]);

  testLines('restates the weight of several sticks per stick', [
    ['2 sticks (226 g) butter', 2, 'stick', 'butter', '113 g each'],
  ]);

  testLines('counts packs and puts their size in the note', [
    ['2 x 400g tins beans', 2, 'tin', 'beans', '400g'],
    ['2×400g tins of beans', 2, 'tin', 'beans', '400g'],
    ['a 400g tin of beans', 1, 'tin', 'beans', '400g'],
    ['2 (14 oz) cans beans', 2, 'can', 'beans', '14 oz'],
    ['2 14-ounce cans beans', 2, 'can', 'beans', '14-ounce'],
    ['2 - 15 oz cans beans', 2, 'can', 'beans', '15 oz'],
    ['2 cans (14 oz each) beans', 2, 'can', 'beans', '14 oz each'],
    ['1 8 oz package tofu', 1, 'count', 'tofu', '8 oz package'],
    ['4 5- to 6-ounce trout', 4, 'count', 'trout', '5- to 6-ounce'],
  ]);
});

describe('word order', () => {
  testLines('counts the food whose part is used', [
    ['Juice of 1 lime', 1, 'count', 'lime', 'juice'],
    ['Grated zest and juice of half an orange', 0.5, 'count', 'orange', 'grated zest and juice'],
    ['seeds from 2 vanilla pods', 2, 'count', 'vanilla pods', 'seeds'],
  ]);

  testLines('reads an amount after the food', [
    ['Flour: 200g', 200, 'g', 'Flour'],
    ['flour - 2 cups', 2, 'us_cup', 'flour'],
    ['flour (200 g)', 200, 'g', 'flour'],
    ['milk ~1 pint', 1, 'us_pint', 'milk', 'about'],
    ['butter, 2 tbsp, melted', 2, 'us_tbsp', 'butter', 'melted'],
    ['eggs x2', 2, 'count', 'eggs'],
    ['eggs 2', 2, 'count', 'eggs'],
  ]);

  testLines('does not take the amount of another food', [
    ['saffron soaked in 2 tbsp milk', null, 'count', 'saffron', 'soaked in 2 tbsp milk'],
  ]);
});

describe('name and note', () => {
  testLines('moves preparation and remarks to the note', [
    ['1 onion, peeled and diced', 1, 'count', 'onion', 'peeled and diced'],
    ['1 onion finely chopped', 1, 'count', 'onion', 'finely chopped'],
    ['2 tbsp finely chopped fresh dill', 2, 'us_tbsp', 'fresh dill', 'finely chopped'],
    ['1 heaped tsp cumin (optional)', 1, 'us_tsp', 'cumin', 'heaped, optional'],
    ['Optional: about 50g raisins', 50, 'g', 'raisins', 'optional, about'],
    ['lard for greasing', null, 'count', 'lard', 'for greasing'],
    ['2 heads of chicory', 2, 'count', 'chicory', 'heads'],
  ]);

  testLines('keeps a word that identifies the product in the name', [
    ['500g minced beef', 500, 'g', 'minced beef'],
    ['1 tsp ground ginger', 1, 'us_tsp', 'ground ginger'],
    ['2 cups cooked rice', 2, 'us_cup', 'cooked rice'],
    ['1 can diced tomatoes', 1, 'can', 'diced tomatoes'],
  ]);

  testLines('keeps a comma within the name', [
    ['4 boneless, skinless thighs, cubed', 4, 'count', 'boneless, skinless thighs', 'cubed'],
    ['1 tbsp lime, lemon or orange juice', 1, 'us_tbsp', 'lime, lemon or orange juice'],
  ]);

  test('continues an overlong name in the note', () => {
    const words = 'plum '.repeat(40).trim();
    const { name, note } = parseUsLine(`2 ${words}`);
    expect([name.length, `${name} ${note}`]).toEqual([119, words]);
  });
});

describe('normalisation', () => {
  test.each([
    '- 200g sugar',
    '-200g sugar',
    '* 200 g sugar',
    '▢200 grams sugar',
    '- [ ] 200 G sugar',
    '\t200\u00a0g\u200b  sugar\r',
    '２００g sugar',
  ])('reads %j as 200 g sugar', (line) => {
    expect(parseUsLine(line)).toEqual(buildParsedIngredient(200, 'g', 'sugar'));
  });
});
