import { createNumberInput, resolveTargetServings } from './scale-input';

function buildPan(shape, widthText, lengthUnit = 'cm', lengthText = '') {
  return { shape, widthText, lengthText, lengthUnit };
}

test.each([
  ['servings', '7', 12, 7],
  ['servings', '1', 49, 1],
  ['servings', '1000', 1, 1000],
  ['factor', '0.1', 30, 3],
  ['factor', '1/3', 3, 1],
  ['factor', '20', 4, 80],
])('%s %j for a recipe of %d is exactly %d servings', (mode, text, recipeServings, value) => {
  expect(resolveTargetServings({ mode, value: { text } }, recipeServings)).toEqual({ ok: true, value });
});

test.each([
  ['factor', '0.09', 'factor-out-of-range'],
  ['factor', '21', 'factor-out-of-range'],
  ['servings', '0', 'zero'],
  ['servings', '', 'empty'],
])('%s %j fails with %s', (mode, text, error) => {
  expect(resolveTargetServings({ mode, value: { text } }, 4)).toEqual({ ok: false, error });
});

test('a factor derived from servings is not rounded', () => {
  expect(resolveTargetServings({ mode: 'factor', value: createNumberInput(7 / 12) }, 12).value).toBe(7);
});

test('a factor derived from servings is not bounded', () => {
  expect(resolveTargetServings({ mode: 'factor', value: createNumberInput(50) }, 2).value).toBe(100);
});

test.each([
  [buildPan('round', '20'), buildPan('round', '23'), 1.3225],
  [buildPan('square', '20'), buildPan('round', '20'), 0.7854],
  [buildPan('square', '8', 'in'), buildPan('rectangle', '9', 'in', '13'), 1.8281],
  [buildPan('round', '10', 'in'), buildPan('round', '25,4'), 1],
])('from the pan %j to %j the factor is %d', (source, target, expected) => {
  expect(resolveTargetServings({ mode: 'panSize', source, target }, 1).value).toBeCloseTo(expected, 4);
});
