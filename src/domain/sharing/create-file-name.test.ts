import fc from 'fast-check';

import { createFileName } from './create-file-name';
import { RECIPE_FILE_TYPE } from './file-types';

test.each([
  ['Roast Tomato Soup', 'Roast Tomato Soup.pottle'],
  ['Crème brûlée 🍮', 'Crème brûlée 🍮.pottle'],
  ['Salt/pepper squid: "the best"?', 'Salt pepper squid the best.pottle'],
  ['../../Soup', 'Soup.pottle'],
  ['Soup\nand bread...', 'Soup and bread.pottle'],
  ['///', 'Recipe.pottle'],
  ['CON', 'Recipe.pottle'],
  ['餃'.repeat(100), `${'餃'.repeat(60)}.pottle`],
])('names %j as %j', (title, expected) => {
  expect(createFileName(title, RECIPE_FILE_TYPE)).toBe(expected);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const character = fc.oneof(fc.constantFrom(...'./\\: '), fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }));
  const property = fc.property(fc.string({ unit: character, maxLength: 100, size: 'max' }), (title) => {
    const fileName = createFileName(title, RECIPE_FILE_TYPE);

    expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|]+\.pottle$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  fc.assert(property, { seed: 1 });
});
