import { createAmount } from '../quantities/amount';
import type { UnitCode } from '../quantities/units';
import type { RecipeContent } from './recipe';
import type { IngredientContent, RowContent } from './row';

export type ExampleCover = 'blueberry-pancakes' | 'roast-tomato-soup';

export interface Example extends RecipeContent {
  /** Fixed, so that restoring adds only the missing examples. */
  id: string;
  cover: ExampleCover;
}

function createHeading(text: string): RowContent {
  return { kind: 'heading', text, colour: null };
}

function createStep(text: string): RowContent {
  return { kind: 'step', text, colour: null };
}

function createIngredient(
  quantity: number,
  unit: UnitCode,
  name: string,
  foodId: string,
  overrides: Partial<IngredientContent> = {},
): RowContent {
  const amount = createAmount(quantity, unit);
  return { kind: 'ingredient', text: '', colour: null, ...amount, name, foodId, note: '', ...overrides };
}

const roastTomatoSoup: Example = {
  id: '2f6c1d0e-8a47-4b1c-9e35-7d20c4a9b611',
  cover: 'roast-tomato-soup',
  recipe: {
    title: 'Roast Tomato Soup',
    tagline: 'Sweet, smoky and ready in an hour',
    servings: 4,
    yieldLabel: 'servings',
    unitSystem: 'metric',
    rowColourDefault: null,
  },
  rows: [
    createHeading('For the roasting tin'),
    createIngredient(900, 'g', 'Tomatoes', 'tomato', { note: 'halved' }),
    createIngredient(1, 'count', 'Red onion', 'red-onion', { size: 'large', note: 'cut into wedges' }),
    createIngredient(3, 'clove', 'Garlic', 'garlic', { quantityMax: 4 }),
    createIngredient(2, 'tbsp', 'Olive oil', 'olive-oil'),
    createIngredient(1, 'tsp', 'Smoked paprika', 'smoked-paprika'),
    createStep('Heat the oven to 200°C and set a shelf near the top.'),
    createStep('Toss the tomatoes, onion and peeled garlic with the oil and paprika, and spread them out cut side up.'),
    createStep('Roast for 40 minutes, until the edges catch and the juices turn sticky.'),
    createHeading('To finish'),
    createIngredient(500, 'ml', 'Vegetable stock', 'vegetable-stock'),
    createIngredient(15, 'g', 'Basil', 'basil', { colour: '#2F9E55' }),
    createIngredient(1, 'pinch', 'Salt', 'salt'),
    createIngredient(0, 'count', 'Black pepper', 'black-pepper', { quantity: null, quantityText: 'to taste' }),
    createStep('Tip everything from the tin into a pan with the stock and simmer for 10 minutes.'),
    createStep('Blend with most of the basil, season, and serve with the rest on top.'),
  ],
};

const blueberryPancakes: Example = {
  id: '9b3e7a52-41cd-4f08-a6d9-05e8f1c27c34',
  cover: 'blueberry-pancakes',
  recipe: {
    title: 'Blueberry Pancakes',
    tagline: 'Tall, fluffy and worth getting up for',
    servings: 12,
    yieldLabel: 'pancakes',
    unitSystem: 'us',
    rowColourDefault: null,
  },
  rows: [
    createHeading('Batter'),
    createIngredient(2, 'us_cup', 'Plain flour', 'plain-flour'),
    createIngredient(2, 'us_tbsp', 'Caster sugar', 'caster-sugar'),
    createIngredient(1, 'us_tbsp', 'Baking powder', 'baking-powder'),
    createIngredient(1, 'pinch', 'Salt', 'salt'),
    createIngredient(1.5, 'us_cup', 'Buttermilk', 'buttermilk'),
    createIngredient(2, 'count', 'Eggs', 'egg', { size: 'large' }),
    createIngredient(2, 'oz', 'Butter', 'butter', { note: 'melted, plus more for the pan', colour: '#D9A406' }),
    createIngredient(1, 'us_tsp', 'Vanilla extract', 'vanilla-extract'),
    createStep('Whisk the flour, sugar, baking powder and salt in a large bowl.'),
    createStep('Beat the buttermilk, eggs, butter and vanilla in a jug.'),
    createStep('Stir the two together until just combined. Leave the lumps, and rest the batter for 10 minutes.'),
    createHeading('To cook and serve'),
    createIngredient(1, 'us_cup', 'Blueberries', 'blueberry'),
    createIngredient(0, 'count', 'Maple syrup', 'maple-syrup', { quantity: null, quantityText: 'to serve' }),
    createStep(
      'Butter a frying pan over a medium heat. Add a small ladleful for each pancake and dot with blueberries.',
    ),
    createStep('Cook for 2–3 minutes, until bubbles burst on top. Flip, and cook for 2 minutes more.'),
    createStep('Stack them up and pour over the maple syrup.'),
  ],
};

/** In insertion order. The list shows the newest recipe first. */
export const EXAMPLES: readonly Example[] = [roastTomatoSoup, blueberryPancakes];
