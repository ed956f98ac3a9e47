import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';

import { groupRows } from './group-rows';
import { findMentionedIngredients, listCookSteps } from './list-cook-steps';

function listLastStepIngredients(rows) {
  return findMentionedIngredients(listCookSteps(groupRows(buildRecord({}, rows).rows)).at(-1));
}

test.each([
  ['Heat the oil.', ['Olive oil']],
  ['Beat in each egg.', ['Eggs']],
  ['Add the soy sauce.', ['Soy sauce']],
  ['Boil until the sauce thickens.', []],
])('%j mentions %j', (text, expected) => {
  const ingredients = ['Olive oil', 'Eggs', 'Soy sauce', 'Fish sauce'].map((name) => buildIngredient(1, 'count', name));
  expect(listLastStepIngredients([...ingredients, buildStep(text)]).map(({ name }) => name)).toEqual(expected);
});

test('a step in a group with ingredients refers only to that group', () => {
  const buildGroup = (heading, grams) => [
    buildHeading(heading),
    buildIngredient(grams, 'g', 'Butter'),
    buildStep('Melt the butter.'),
  ];
  expect(listLastStepIngredients([...buildGroup('Cake', 200), ...buildGroup('Icing', 50)])).toMatchObject([
    { quantity: 50 },
  ]);
});
