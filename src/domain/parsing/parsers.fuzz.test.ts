import fc from 'fast-check';

import { amountSchema } from '../quantities/amount';
import { UNIT_SYSTEMS } from '../quantities/units';
import { MAX_INGREDIENT_NAME_LENGTH, MAX_NOTE_LENGTH } from '../recipes/limits';
import { recipeDetailsSchema } from '../recipes/recipe';
import { rowSchema } from '../recipes/row';
import { annotateTemperatures } from './annotate-temperatures';
import { findMeasurements } from './find-measurements';
import { parseIngredientLine } from './parse-ingredient-line';
import { parseRecipeText } from './parse-recipe-text';

const FUZZ_OPTIONS = { seed: 20_270_109, numRuns: Number(process.env.FUZZ_RUNS ?? 500) };

const FOOD_WORDS = ['flour', 'butter', 'garlic', 'lime', 'chopped'];
const TOKENS = [
  ...FOOD_WORDS,
  ...'0 00 1 2 12 180 350 99999 1e9 1/2 1/0 ½ ⅓ 1.5 1,5 1,000 .5 one half dozen a few'.split(' '),
  ...'g kg oz lb ml cl cup tbsp T pint gallon inch cm pinch cans cloves sticks head large heaped'.split(' '),
  ...'x - – / , . : ; ( ) [ ] + ~ % " * ** # | • ▢ 🍋 to or of plus minus about for each juice'.split(' '),
  ...['°C', '°F', 'C', 'F', 'fan', 'gas', 'oil', 'fl oz', 'to taste', 'Serves', 'Makes', 'Prep time', 'mins'],
];
const LABELS = ['Ingredients', 'Method', 'Notes', 'For the sauce:', 'Step 1', ''];

const tokenLineArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...TOKENS), fc.constantFrom(' ', ' ', ' ', '', '\u00a0')), { maxLength: 12 })
  .map((pairs) => pairs.flat().join(''));
const lineArbitrary = fc.oneof(
  tokenLineArbitrary,
  fc.tuple(fc.constantFrom('2 ', '1 cup ', '200g', '- 1 lb '), tokenLineArbitrary).map((parts) => parts.join('')),
  fc.string({ unit: 'binary', maxLength: 40 }),
);
const longLineArbitrary = fc.tuple(lineArbitrary, fc.nat(80)).map(([line, count]) => line.repeat(count));
const recipeTextArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: lineArbitrary, weight: 8 },
      { arbitrary: fc.constantFrom(...LABELS), weight: 3 },
      longLineArbitrary,
    ),
  )
  .map((lines) => lines.join('\n'));

const parseText = (text) => parseRecipeText(text, { unitSystem: null, defaultUnitSystem: 'metric' });
const countOccurrences = (text, word) => text.split(word).length - 1;

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), FUZZ_OPTIONS);
}

describe('parseIngredientLine on arbitrary input', () => {
  test('returns an ingredient within the limits', () => {
    assertProperty(lineArbitrary, fc.constantFrom(...UNIT_SYSTEMS), (line, unitSystem) => {
      const ingredient = parseIngredientLine(line, unitSystem);
      expect(amountSchema.safeParse(ingredient).error).toBeUndefined();
      expect(ingredient.quantityMax ?? Infinity).toBeGreaterThan(ingredient.quantity ?? 0);
      expect(ingredient.name.length).toBeLessThanOrEqual(MAX_INGREDIENT_NAME_LENGTH);
      expect(ingredient.note.length).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
    });
  });
});

describe('parseRecipeText on arbitrary input', () => {
  test('returns a recipe within the limits', () => {
    assertProperty(recipeTextArbitrary, (text) => {
      const result = parseText(text);
      fc.pre(result.ok);
      const { rows, title, servings, ...details } = result.value;
      const recipe = { ...details, title: title || 'Untitled', servings: servings ?? 1, rowColourDefault: null };
      const storedRows = rows.map((row, position) => ({ ...row, id: 'row', recipeId: 'recipe', position }));
      expect(recipeDetailsSchema.safeParse(recipe).error).toBeUndefined();
      expect(storedRows.filter((row) => !rowSchema.safeParse(row).success)).toEqual([]);
    });
  });

  test('drops no food word', () => {
    assertProperty(fc.array(fc.oneof(lineArbitrary, fc.constantFrom(...LABELS))), (lines) => {
      const text = lines.join('\n');
      const { title, tagline, yieldLabel, rows = [] } = parseText(text).value ?? {};
      const fields = [
        title,
        tagline,
        yieldLabel,
        ...rows.flatMap((row) => [row.text, row.quantityText, row.name, row.note]),
      ];
      const output = fields.join(' ');
      expect(FOOD_WORDS.filter((word) => countOccurrences(output, word) < countOccurrences(text, word))).toEqual([]);
    });
  });
});

describe('annotateTemperatures on arbitrary input', () => {
  test('returns segments that concatenate to the input', () => {
    assertProperty(lineArbitrary, (text) => {
      expect(
        annotateTemperatures(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
  });

  test('returns only hints that hold a temperature', () => {
    assertProperty(tokenLineArbitrary, fc.constantFrom('180°C', '350F', 'gas 4'), tokenLineArbitrary, (...parts) => {
      const hints = annotateTemperatures(parts.join('')).flatMap((segment) => segment.hint ?? []);
      expect(hints.filter((hint) => hint.includes('NaN') || !/\d°[CF]|gas ./.test(hint))).toEqual([]);
    });
  });
});

describe('findMeasurements on arbitrary input', () => {
  test('returns only text that ends in a unit', () => {
    assertProperty(lineArbitrary, (text) => {
      expect(findMeasurements(text).filter((measurement) => !/^\S.*[a-z]$/is.test(measurement))).toEqual([]);
    });
  });
});
