import { joinLines, listRows, PARSE_OPTIONS, parseText } from '@dev/testing/recipe-text';

import { MAX_ROW_COUNT, MAX_ROW_TEXT_LENGTH } from '../recipes/limits';
import { MAX_RECIPE_TEXT_LENGTH, parseRecipeText } from './parse-recipe-text';

const CRUMBLE = `Plum crumble

Sharp fruit under a buttery top.

Serves 4

Ingredients

For the fruit
- 600g plums, halved
- 2 tbsp water

Topping:
- 150g plain flour

Method

1. Heat the oven to 190°C and put the plums in a dish with the
water.
2. Scatter over the topping and bake.`;

describe('a whole recipe', () => {
  test('reads the title, tagline, yield and system', () => {
    expect(parseText(CRUMBLE)).toMatchObject({
      title: 'Plum crumble',
      tagline: 'Sharp fruit under a buttery top.',
      servings: 4,
      yieldLabel: '',
      unitSystem: 'metric',
    });
  });

  test('makes rows of the groups, ingredients and steps, but not of the section labels', () => {
    expect(listRows(CRUMBLE)).toEqual([
      'heading: For the fruit',
      'ingredient: plums',
      'ingredient: water',
      'heading: Topping',
      'ingredient: plain flour',
      'step: Heat the oven to 190°C and put the plums in a dish with the water.',
      'step: Scatter over the topping and bake.',
    ]);
  });

  test.each([
    ['CRLF', CRUMBLE.replaceAll('\n', '\r\n')],
    ['no-break spaces', CRUMBLE.replaceAll(' ', '\u00a0')],
    ['extra blank lines', CRUMBLE.replaceAll('\n', '\n \n\n')],
    ['no blank lines', CRUMBLE.replaceAll('\n\n', '\n')],
    ['a byte-order mark', `\ufeff${CRUMBLE}`],
    ['upper-case labels', CRUMBLE.replace('Ingredients', 'INGREDIENTS:').replace('Method', 'METHOD')],
    ['no labels', CRUMBLE.replace('Ingredients', '').replace('Method', '')],
    ['checkboxes on their own lines', CRUMBLE.replaceAll('- ', '▢\n')],
    ['"Step 1" on its own line', CRUMBLE.replace(/^(\d)\. /gm, 'Step $1\n')],
    ['bare step numbers', CRUMBLE.replace(/^(\d)\. /gm, '$1\n')],
    [
      'Markdown',
      `# ${CRUMBLE}`
        .replace('Ingredients', '## Ingredients')
        .replace('Topping:', '**Topping**')
        .replace('600g', '**600g**')
        .replace('Method', 'Method\n------'),
    ],
  ])('gives the same recipe with %s', (_variant, text) => {
    expect(parseText(text)).toEqual(parseText(CRUMBLE));
  });
});

describe('title', () => {
  test.each(['3 Bean Chilli', '10 minute noodles', '5-Minute Fudge', 'A simple loaf', 'One pot pasta'])(
    'reads %j as a title',
    (title) => {
      expect(parseText(joinLines(title, '2 onions')).title).toBe(title);
    },
  );

  test.each(['200g flour', '3 eggs', 'Ingredients', 'For the pastry', 'a pinch of salt', 'Flour: 200g', '- salt'])(
    'is empty when the text starts with %j',
    (line) => {
      expect(parseText(joinLines(line, '2 onions')).title).toBe('');
    },
  );
});

describe('yield and times', () => {
  test.each([
    ['Serves: 6 people', 6, ''],
    ['Serves four', 4, ''],
    ['🍽️ Servings: 8', 8, ''],
    ['Servings\n8', 8, ''],
    ['4 servings', 4, ''],
    ['Ingredients (serves 2)', 2, ''],
    ['Makes 12 muffins', 12, 'muffins'],
    ['Yield: 2 dozen cookies', 24, 'cookies'],
    ['Servings: 16\nYield: 16 brownies', 16, 'brownies'],
    ['Makes 1 9-inch pie', 1, '9-inch pie'],
    ['Makes two 1 lb loaves', 2, '1 lb loaves'],
  ])('reads the yield in %j', (line, servings, yieldLabel) => {
    expect(parseText(joinLines('Bake', line, '2 eggs'))).toMatchObject({ servings, yieldLabel, tagline: '' });
  });

  test('reads a yield in the title', () => {
    expect(parseText('Scones (makes 8)\n2 eggs')).toMatchObject({ title: 'Scones', servings: 8 });
  });

  test('takes the lower end of a range and keeps the range in the tagline', () => {
    expect(parseText('Stew\nServes 4-6')).toMatchObject({ servings: 4, tagline: 'Serves 4-6' });
  });

  test('keeps a yield outside the limits as text', () => {
    expect(parseText('Stew\nServes 5000')).toMatchObject({ servings: null, tagline: 'Serves 5000' });
  });

  test('puts the times in the tagline', () => {
    expect(parseText('Stew\nPrep: 10 mins | Serves 4 | Cook: 1 hour').tagline).toBe('Prep: 10 mins · Cook: 1 hour');
  });

  test('keeps "Cook 5 minutes" among the steps', () => {
    expect(listRows('Method\nCook 5 minutes')).toEqual(['step: Cook 5 minutes']);
  });

  test('keeps a timed instruction among unlabelled steps', () => {
    expect(listRows('2 eggs\nCook 5 minutes, stirring.')).toEqual([
      'ingredient: eggs',
      'step: Cook 5 minutes, stirring.',
    ]);
  });
});

describe('ingredient rows', () => {
  const parseRow = (line) => parseText(joinLines('Ingredients', line, 'Method', 'Mix.')).rows[0];

  test('links a food by its whole name', () => {
    expect(parseRow('50g butter, melted').foodId).toBe('butter');
  });

  test('links the tinned form of a food that comes in a tin', () => {
    expect(parseRow('400g tin chickpeas').foodId).toBe('cooked-chickpeas');
  });

  test('does not link a food by part of its name', () => {
    expect(parseRow('1 butter lettuce').foodId).not.toBe('butter');
  });

  test.each(['11/2 cups flour, sifted', 'If you have no stock, water will do', 'two hundred grams flour'])(
    'keeps %j as typed and marks it',
    (line) => {
      expect(parseRow(line)).toMatchObject({ quantity: null, name: line, note: '', needsReview: true });
    },
  );

  test.each(['2 eggs plus 1 yolk', '1 lime and 2 lemons'])(
    'marks %j, whose second quantity would not scale',
    (line) => {
      expect(parseRow(line).needsReview).toBe(true);
    },
  );

  test.each(['2 eggs', 'salt', '500g 00 flour', '100g 70% chocolate', '2cm piece ginger'])(
    'does not mark %j',
    (line) => {
      expect(parseRow(line).needsReview).toBe(false);
    },
  );
});

describe('unit system', () => {
  test.each([
    ['200g flour\n1 tsp salt', 'us', 'metric'],
    ['2 cups (250 g) flour', 'metric', 'us'],
    ['8 oz caster sugar\n1 pint milk', 'us', 'uk'],
    ['1 pint heavy cream', 'uk', 'us'],
    ['1 pint milk\nBake at gas mark 4.', 'us', 'uk'],
    ['1 pint milk\nBake at 350°F.', 'uk', 'us'],
    ['1 pint milk', 'us', 'us'],
    ['1 pint milk', 'metric', 'uk'],
    ['2 eggs\n1 tsp salt', 'uk', 'uk'],
    ['2 eggs\n1 tsp salt', 'us', 'us'],
    ['2 eggs\n1 tsp salt', 'metric', 'metric'],
  ])('infers from %j, with the default %s, the system %s', (text, defaultUnitSystem, expected) => {
    expect(parseText(text, { defaultUnitSystem }).unitSystem).toBe(expected);
  });

  test('sizes spoons by the inferred system', () => {
    expect(parseText('1 cup milk\n1 tbsp oil').rows[1].unit).toBe('us_tbsp');
  });

  test('uses a chosen system over the evidence', () => {
    expect(parseText('1 pint heavy cream', { unitSystem: 'uk' })).toMatchObject({
      unitSystem: 'uk',
      rows: [{ unit: 'uk_pint' }],
    });
  });
});

describe('limits', () => {
  test.each([
    ['empty', ' \n\u00a0\n'],
    ['text-too-long', 'a'.repeat(MAX_RECIPE_TEXT_LENGTH + 1)],
    ['too-many-rows', '2 eggs\n'.repeat(MAX_ROW_COUNT + 1)],
    ['too-many-rows', '1. Stir.\n'.repeat(MAX_ROW_COUNT + 1)],
  ])('fails with %s', (error, text) => {
    expect(parseRecipeText(text, PARSE_OPTIONS)).toEqual({ ok: false, error });
  });

  test('splits an overlong step between sentences', () => {
    const sentence = 'Stir the pot again. ';
    const sentencesPerRow = MAX_ROW_TEXT_LENGTH / sentence.length;
    const { rows } = parseText(`Method\n${sentence.repeat(sentencesPerRow + 1)}`);
    expect(rows.map((row) => row.text)).toEqual([sentence.repeat(sentencesPerRow).trim(), sentence.trim()]);
  });

  test('moves the description that the tagline cannot hold to the notes', () => {
    const story = `It is ${'very '.repeat(30)}good.`;
    expect(parseText(`Stew\nA winter dish. ${story}\nIngredients\n2 onions`)).toMatchObject({
      tagline: 'A winter dish.',
      rows: [{ name: 'onions' }, { kind: 'heading', text: 'Notes' }, { kind: 'step', text: story }],
    });
  });

  test('keeps an overlong ingredient as a step for review', () => {
    const line = `2 onions, ${'very '.repeat(80)}thin`;
    expect(parseText(`Ingredients\n${line}`).rows).toEqual([
      { kind: 'step', text: line, colour: null, needsReview: true },
    ]);
  });
});
