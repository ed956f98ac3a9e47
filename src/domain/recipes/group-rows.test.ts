import { buildHeading, buildIngredient, buildRecord, buildStep } from '@dev/recipe-builders';

import { groupRows, groupRowsIntoBands } from './group-rows';

/** Builds rows from a pattern: "i" is an ingredient, "s" a step, and an upper-case letter a heading. */
function buildRows(pattern) {
  const builders = { i: () => buildIngredient(1, 'g', 'Food'), s: () => buildStep('Stir.') };
  return buildRecord(
    {},
    [...pattern].map((code) => builders[code]?.() ?? buildHeading(code)),
  ).rows;
}

function formatGroups(groups) {
  return groups
    .map(({ heading, rows }) => `${heading?.text ?? ''}:${rows.map((row) => row.stepNumber ?? 'i').join('')}`)
    .join(' ');
}

test.each([
  ['', ''],
  ['iiss', 'Ingredients:ii Method:12'],
  ['isis', 'Ingredients and method:i1i2'],
  ['AisBis', 'A:i1 B:i2'],
  ['AiBiss', 'A:i B:i Method:12'],
  ['iAs', 'Ingredients:i A:1'],
  ['ABi', 'A: B:i'],
])('groupRows of "%s" is "%s"', (pattern, expected) => {
  expect(formatGroups(groupRows(buildRows(pattern)))).toBe(expected);
});

test.each([
  ['iiss', ['Ingredients:ii | Method:12']],
  ['AisBis', ['A :i | :1', 'B :i | :2']],
  ['AiBiCsDs', ['A:i B:i | C:1 D:2']],
  ['AiBsCiDs', ['A:i | B:1', 'C:i | D:2']],
  ['AisBs', ['A :i | :1 B:2']],
  ['AsBi', ['B:i | A:1']],
])('groupRowsIntoBands of "%s" is %j', (pattern, expected) => {
  const bands = groupRowsIntoBands(buildRows(pattern)).map(({ heading, ingredientGroups, stepGroups }) =>
    `${heading?.text ?? ''} ${formatGroups(ingredientGroups)} | ${formatGroups(stepGroups)}`.trim(),
  );
  expect(bands).toEqual(expected);
});
