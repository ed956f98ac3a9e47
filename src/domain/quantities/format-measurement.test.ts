import fc from 'fast-check';

import { createAmount } from './amount';
import { convertToSystem } from './convert-amount';
import { formatMeasurement } from './format-measurement';
import { scaleAmount } from './scale-amount';
import { UNIT_CODES } from './units';

function formatAmount(amount, unitSystem = 'metric', showFractions = true) {
  return formatMeasurement(amount, { unitSystem, showFractions });
}

describe('after scaling', () => {
  test.each([
    [200, 'g', 1.5, 'metric', '300 g'],
    [3, 'count', 1.5, 'metric', '4.5'],
    [1, 'pinch', 3, 'uk', '3 pinches'],
    [0.25, 'us_tsp', 1 / 8, 'us', '0.0313 tsp'],
    [0.1, 'l', 3, 'metric', '0.3 l'],
    [2 / 3, 'us_cup', 3, 'us', '2 cups'],
    [2.25, 'us_cup', 1.5, 'us', '3⅜ cups'],
    [750, 'g', 1.5, 'metric', '1,125 g'],
    [0.25, 'count', 1, 'metric', '0.25'],
    [0, 'g', 4, 'metric', '0 g'],
  ])('%d %s × %d in a %s recipe is "%s"', (quantity, unit, factor, unitSystem, expected) => {
    expect(formatAmount(scaleAmount(createAmount(quantity, unit), factor), unitSystem)).toBe(expected);
  });

  test('a size word is kept', () => {
    expect(formatAmount(scaleAmount({ ...createAmount(2, 'count'), size: 'medium' }, 0.1))).toBe('0.5 medium');
  });

  test('a range scales at both ends', () => {
    expect(formatAmount(scaleAmount({ ...createAmount(2, 'clove'), quantityMax: 3 }, 2))).toBe('4–6 cloves');
  });

  test('a range whose ends round to one value is a single number', () => {
    expect(formatAmount(scaleAmount({ ...createAmount(2, 'clove'), quantityMax: 3 }, 0.1))).toBe('0.5 clove');
  });

  test('a count of 3 scaled 4 → 1 → 4 is 1, then 3', () => {
    const quartered = scaleAmount(createAmount(3, 'count'), 1 / 4);
    expect([formatAmount(quartered), formatAmount(scaleAmount(quartered, 4))]).toEqual(['1', '3']);
  });
});

describe('after conversion', () => {
  test.each([
    [1, 'us_cup', 'metric', '237 ml'],
    [8, 'oz', 'metric', '227 g'],
    [453, 'g', 'uk', '1 lb'],
    [225, 'g', 'uk', '8 oz'],
    [7, 'g', 'us', '¼ oz'],
    [6, 'g', 'us', '0.212 oz'],
    [1, 'tsp', 'us', '1 tsp'],
    [1, 'us_tbsp', 'uk', '1 tbsp'],
    [568, 'ml', 'uk', '1 pint'],
    [1, 'uk_pint', 'us', '1.2 pints'],
    [2, 'uk_pint', 'metric', '1.14 l'],
    [999.6, 'ml', 'metric', '1 l'],
    [3, 'us_tbsp', 'us', '1½ fl oz'],
    [3, 'us_cup', 'us', '3 cups'],
    [0.5, 'kg', 'metric', '0.5 kg'],
    [5, 'lb', 'metric', '2,270 g'],
  ])('%d %s in %s is "%s"', (quantity, unit, unitSystem, expected) => {
    expect(formatAmount(convertToSystem(createAmount(quantity, unit), unitSystem), unitSystem)).toBe(expected);
  });

  test('225 g in UK with fractions off is "7.94 oz"', () => {
    expect(formatAmount(convertToSystem(createAmount(225, 'g'), 'uk'), 'uk', false)).toBe('7.94 oz');
  });

  test('a pinch converted to US, then UK, is "1 pinch" each time', () => {
    const usAmount = convertToSystem(createAmount(1, 'pinch'), 'us');
    expect([formatAmount(usAmount, 'us'), formatAmount(convertToSystem(usAmount, 'uk'), 'uk')]).toEqual([
      '1 pinch',
      '1 pinch',
    ]);
  });

  test('700 g converted to UK, then metric, is "1½ lb", then "700 g"', () => {
    const ukAmount = convertToSystem(createAmount(700, 'g'), 'uk');
    expect([formatAmount(ukAmount, 'uk'), formatAmount(convertToSystem(ukAmount, 'metric'))]).toEqual([
      '1½ lb',
      '700 g',
    ]);
  });
});

test.each([
  ['us_cup', 'metric', '1 US cup'],
  ['us_tsp', 'uk', '1 US tsp'],
  ['uk_pint', 'us', '1 UK pint'],
  ['oz', 'metric', '1 oz'],
])('1 %s in a %s recipe is "%s"', (unit, unitSystem, expected) => {
  expect(formatAmount(createAmount(1, unit), unitSystem)).toBe(expected);
});

test('the plural follows the displayed value', () => {
  expect(formatAmount(createAmount(1.02, 'us_cup'), 'us')).toBe('1 cup');
});

test.each([
  ['to taste', 'count', 'to taste'],
  ['to taste', 'g', 'to taste'],
  ['a few', 'sprig', 'a few sprigs'],
  ['a good', 'pinch', 'a good pinch'],
  [null, 'count', ''],
])('quantityText %j with unit %s is "%s"', (quantityText, unit, expected) => {
  expect(formatAmount({ quantity: null, quantityText, unit, size: null })).toBe(expected);
});

test('a positive amount never shows as 0, blank or an exponent', () => {
  const quantities = fc.double({ min: Number.MIN_VALUE, max: 1e24, noNaN: true });
  fc.assert(
    fc.property(quantities, fc.constantFrom(...UNIT_CODES), fc.boolean(), (quantity, unit, showFractions) => {
      const [number] = formatAmount(createAmount(quantity, unit), 'us', showFractions).split(' ');
      expect(number).toMatch(/^[\d,.]*[1-9¼-¾⅓-⅞][\d,]*$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
