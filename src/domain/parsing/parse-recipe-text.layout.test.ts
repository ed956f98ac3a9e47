import { joinLines, listRows, parseText } from '@dev/testing/recipe-text';

describe('layout', () => {
  test('separates ingredients from steps with no labels or markers', () => {
    expect(listRows(joinLines('Pancakes', '2 eggs', 'salt', 'Whisk everything', 'Ladle into a pan'))).toEqual([
      'ingredient: eggs',
      'ingredient: salt',
      'step: Whisk everything',
      'step: Ladle into a pan',
    ]);
  });

  test('reads a second ingredient list among the steps', () => {
    expect(listRows(joinLines('Method', 'Bake the cake.', 'ICING', '100g icing sugar', 'Spread it on.'))).toEqual([
      'step: Bake the cake.',
      'heading: ICING',
      'ingredient: icing sugar',
      'step: Spread it on.',
    ]);
  });

  test('reads a list on the line of its label', () => {
    expect(listRows('Ingredients: 2 eggs, beaten, 10g butter\nMethod: 1. Melt it. 2. Stir.')).toEqual([
      'ingredient: eggs',
      'ingredient: butter',
      'step: Melt it.',
      'step: Stir.',
    ]);
  });

  test('does not read a list number as an amount', () => {
    const { rows } = parseText('Ingredients\n1. 3 onions\n2. Salt');
    expect(rows.map((row) => row.quantity)).toEqual([3, null]);
  });

  test('joins a number, unit and food from separate lines', () => {
    expect(parseText('Ingredients\n2\ncups\nflour').rows).toMatchObject([
      { quantity: 2, unit: 'us_cup', name: 'flour' },
    ]);
  });

  test('does not make a heading of the last ingredient before numbered steps', () => {
    expect(listRows('Ingredients\nBread\nButter\n1. Toast it')).toEqual([
      'ingredient: Bread',
      'ingredient: Butter',
      'step: Toast it',
    ]);
  });

  test('ends a nested group where its indentation ends', () => {
    expect(listRows('Ingredients\n- Spices:\n  - 1 tsp mace\n- 2 eggs')).toEqual([
      'heading: Spices',
      'ingredient: mace',
      'heading: Other ingredients',
      'ingredient: eggs',
    ]);
  });

  test('joins a step that wraps before a number or a capital', () => {
    const lines = [
      'Add the beans and let them simmer a further',
      '20 minutes, then stir in all of the grated',
      'Parmesan.',
    ];
    expect(listRows(`Method\n1. ${joinLines(...lines)}`)).toEqual([`step: ${lines.join(' ')}`]);
  });

  test('does not join lower-case steps', () => {
    expect(listRows('Method\nmelt the butter and the syrup in a big pan\nstir in the oats.')).toHaveLength(2);
  });

  test('moves equipment after the method', () => {
    expect(listRows('Equipment\n2 bowls\nIngredients\n2 eggs\nMethod\nBeat.')).toEqual([
      'ingredient: eggs',
      'step: Beat.',
      'heading: Equipment',
      'step: 2 bowls',
    ]);
  });

  test("collects a web page's controls in one row for review", () => {
    expect(parseText('Fudge\nJump to Recipe\nIngredients 1x2x3x\n2 eggs').rows.at(-1)).toMatchObject({
      text: 'Jump to Recipe · 1x2x3x',
      needsReview: true,
    });
  });
});
