import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';

import * as limits from '@/domain/recipes/limits';
import { ROW_COLOUR_NAMES, ROW_COLOURS } from '@/domain/recipes/row-colours';

function createText(length: number) {
  return 'Slow roasted shoulder of lamb with anchovies and rosemary '.repeat(40).slice(0, length).trim();
}

/** Every text field at its maximum length. */
export const LONGEST_RECIPE = buildRecord(
  {
    title: createText(limits.MAX_TITLE_LENGTH),
    tagline: createText(limits.MAX_TAGLINE_LENGTH),
    yieldLabel: createText(limits.MAX_YIELD_LABEL_LENGTH),
    servings: limits.MAX_SERVINGS,
  },
  [
    buildIngredient(99_999, 'us_fl_oz', createText(limits.MAX_INGREDIENT_NAME_LENGTH), {
      quantityMax: 100_000,
      note: createText(limits.MAX_NOTE_LENGTH),
    }),
    buildStep(createText(limits.MAX_ROW_TEXT_LENGTH)),
    buildHeading(createText(limits.MAX_ROW_TEXT_LENGTH)),
  ],
);

export const VICTORIA_SPONGE = buildRecord(
  { title: 'Victoria Sponge', tagline: 'The one for birthdays', servings: 8, yieldLabel: 'slices', unitSystem: 'uk' },
  [
    buildHeading('Sponge'),
    buildIngredient(8, 'oz', 'Butter', { foodId: 'butter', note: 'softened' }),
    buildIngredient(8, 'oz', 'Caster sugar', { foodId: 'caster-sugar' }),
    buildIngredient(3, 'count', 'Eggs', { size: 'large' }),
    buildIngredient(8, 'oz', 'Sponge flour'),
    buildIngredient(1, 'pinch', 'Salt'),
    buildHeading('Filling'),
    buildIngredient(0.25, 'uk_pint', 'Double cream', { foodId: 'double-cream' }),
    buildIngredient(3, 'tbsp', 'Raspberry jam', { quantityMax: 4 }),
    buildIngredient(null, 'count', 'Icing sugar', { quantityText: 'to dust' }),
    buildStep('Heat the oven to gas mark 4 and line two sandwich tins.'),
    buildStep(
      'Cream the butter and sugar, beat in the eggs, then fold in the flour, the salt and 2 tbsp of warm water.',
    ),
    buildStep('Bake for 25 minutes. Cool, fill with the jam and whipped cream, and dust the top.'),
  ],
);

export const COLOURED_RECIPE = buildRecord({ title: 'Rainbow Salad' }, [
  buildHeading('In the bowl', '#8B5CF6'),
  ...ROW_COLOURS.map((colour) => buildIngredient(50, 'g', ROW_COLOUR_NAMES[colour], { colour, note: 'chopped' })),
  buildStep('Toss everything together.', '#12A5A0'),
  buildStep('Serve at once.'),
]);

export const FIVE_RECIPES = [
  VICTORIA_SPONGE,
  buildRecord({ title: 'Sourdough Loaf', servings: 1, yieldLabel: 'loaf', tagline: 'Start it the night before' }),
  buildRecord({ title: 'Bean Stew', tagline: 'Mostly from tins', rowColourDefault: '#EF7D22' }),
  buildRecord({ title: 'Oat Cookies', servings: 24, yieldLabel: 'cookies', unitSystem: 'us' }),
  buildRecord({ title: 'Shakshuka', tagline: 'Eggs poached in spiced tomatoes' }),
];
