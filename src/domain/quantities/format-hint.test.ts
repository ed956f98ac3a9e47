import { createAmount } from './amount';
import { formatHint } from './format-hint';
import { scaleAmount } from './scale-amount';

const METRIC_OPTIONS = { showFractions: true, unitSystem: 'metric' };

test.each([
  [8, 'us_fl_oz', 'us', '1 cup'],
  [1.5, 'us_pint', 'us', '3 cups'],
  [3.38, 'us_fl_oz', 'us', 'about ⅓ cup + 1½ tbsp'],
  [1.5, 'us_fl_oz', 'us', '3 tbsp'],
  [0.5625, 'us_cup', 'us', '½ cup + 1 tbsp'],
  [1500, 'g', 'metric', '1.5 kg'],
  [0.25, 'kg', 'metric', '250 g'],
  [1.1023, 'lb', 'uk', 'about 1 lb 2 oz'],
  [20, 'oz', 'uk', '1 lb 4 oz'],
  [0.21164, 'oz', 'us', '6 g'],
  [7.39, 'ml', 'metric', 'about 1½ tsp'],
  [30, 'ml', 'metric', '2 tbsp'],
  [20, 'ml', 'metric', '1 tbsp + 1 tsp'],
  [36, 'us_tsp', 'us', '¾ cup'],
  [36, 'tsp', 'metric', '180 ml'],
  [4, 'tbsp', 'uk', '60 ml'],
  [4, 'pinch', 'uk', '¼ tsp'],
  [0.0625, 'tsp', 'uk', '1 pinch'],
  [0.2, 'uk_pint', 'uk', '4 fl oz'],
])('%d %s in a %s recipe has the hint "%s"', (quantity, unit, unitSystem, expected) => {
  expect(formatHint(createAmount(quantity, unit), { showFractions: true, unitSystem })).toBe(expected);
});

test.each([
  [999, 'g'],
  [45, 'ml'],
  [2, 'tsp'],
  [2, 'tbsp'],
  [1.5, 'lb'],
  [3, 'pinch'],
  [2, 'count'],
  [0, 'ml'],
])('%d %s has no hint', (quantity, unit) => {
  expect(formatHint(createAmount(quantity, unit), METRIC_OPTIONS)).toBeNull();
});

test('a rounded count names its unrounded value', () => {
  expect(formatHint(scaleAmount(createAmount(3, 'count'), 0.75), METRIC_OPTIONS)).toBe('rounded from 2.25');
});

test('a range whose hints share a unit stays one range', () => {
  expect(formatHint({ ...createAmount(15, 'ml'), quantityMax: 30 }, METRIC_OPTIONS)).toBe('1–2 tbsp');
});

test('a range whose hints differ in unit names both', () => {
  expect(formatHint({ ...createAmount(5, 'ml'), quantityMax: 15 }, METRIC_OPTIONS)).toBe('1 tsp to 1 tbsp');
});

test('a range with one end that needs no hint has none', () => {
  expect(formatHint({ ...createAmount(3, 'tbsp'), quantityMax: 4 }, METRIC_OPTIONS)).toBeNull();
});
