import { buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';
import fc from 'fast-check';

import { formatMeasurement } from '../quantities/format-measurement';
import { isMeasuredUnit, UNIT_CODES, UNIT_SYSTEMS, UNITS } from '../quantities/units';
import { findBoundsError, hasTransformEffect, IDENTITY_TRANSFORM, transformRecipe } from './transform-recipe';

function applyTransform(record, changes) {
  return transformRecipe(record, { ...IDENTITY_TRANSFORM, ...changes });
}

describe('a sequence of transforms that ends at the starting servings', () => {
  const transformSequences = fc.array(
    fc.record({
      targetServings: fc.integer({ min: 1, max: 1000 }),
      targetUnitSystem: fc.constantFrom(null, ...UNIT_SYSTEMS),
    }),
    { maxLength: 20 },
  );

  function applyRoundTrip(row, transforms) {
    const record = buildRecord({ servings: 4 }, [row]);
    return [...transforms, { targetServings: 4 }].reduce(applyTransform, record).rows[0];
  }

  test('keeps each mass and volume within 1e-9', () => {
    const quantities = fc.double({ min: 0.001, max: 100_000, noNaN: true });
    fc.assert(
      fc.property(
        quantities,
        fc.constantFrom(...UNIT_CODES.filter(isMeasuredUnit)),
        transformSequences,
        (quantity, unit, transforms) => {
          const row = applyRoundTrip(buildIngredient(quantity, unit, 'Food'), transforms);
          const ratio = (row.quantity * UNITS[row.unit].toBase) / (quantity * UNITS[unit].toBase);
          expect(Math.abs(ratio - 1)).toBeLessThan(1e-9);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('keeps each whole or half count', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 400 }),
        fc.constantFrom('count', 'clove', 'pinch'),
        transformSequences,
        (halfCount, unit, transforms) => {
          expect(applyRoundTrip(buildIngredient(halfCount / 2, unit, 'Food'), transforms).quantity).toBe(halfCount / 2);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('steps and notes are not rewritten', () => {
  const record = buildRecord({}, [
    buildIngredient(2, 'tin', 'Beans', { note: '400 g each' }),
    buildStep('Add 100 ml water.'),
  ]);
  const { rows } = applyTransform(record, { targetServings: 8, targetUnitSystem: 'us' });
  expect(rows).toMatchObject([{ note: '400 g each' }, { text: 'Add 100 ml water.' }]);
});

test.each([
  [2, 'us_cup', 'plain-flour', 'metric', '250 g'],
  [3, 'us_tbsp', 'plain-flour', 'metric', '23.4 g'],
  [2, 'us_tbsp', 'plain-flour', 'metric', '29.6 ml'],
  [1, 'us_cup', 'milk', 'metric', '237 ml'],
  [1, 'us_cup', null, 'metric', '237 ml'],
  [1, 'us_cup', 'unknown-food', 'metric', '237 ml'],
  [1, 'us_cup', 'butter', null, '8 oz'],
  [2, 'stick', 'unsalted-butter', 'metric', '227 g'],
  [2, 'stick', 'celery', 'metric', '2 sticks'],
])(
  'shouldConvertVolumeToMass turns %d %s of %s, with target system %s, into "%s"',
  (quantity, unit, foodId, targetUnitSystem, expected) => {
    const record = buildRecord({ unitSystem: 'us' }, [buildIngredient(quantity, unit, 'Plain flour', { foodId })]);
    const { recipe, rows } = applyTransform(record, { targetUnitSystem, shouldConvertVolumeToMass: true });
    expect(formatMeasurement(rows[0], { showFractions: true, unitSystem: recipe.unitSystem })).toBe(expected);
  },
);

test.each([
  [{ targetServings: 4, targetUnitSystem: 'metric' }, false],
  [{ targetServings: 5 }, true],
  [{ targetUnitSystem: 'uk' }, true],
])('hasTransformEffect for %j is %s', (changes, expected) => {
  const record = buildRecord({}, [buildIngredient(200, 'g', 'Flour')]);
  expect(hasTransformEffect(record, applyTransform(record, changes))).toBe(expected);
});

test.each([
  [0.5, 'servings-too-small'],
  [1, null],
  [400, null],
  [401, 'quantity-too-large'],
  [1001, 'servings-too-large'],
])('findBoundsError for 1,000 g scaled from 4 to %d servings is %s', (targetServings, expected) => {
  const record = buildRecord({}, [buildIngredient(1000, 'g', 'Flour')]);
  expect(findBoundsError(applyTransform(record, { targetServings }))).toBe(expected);
});
