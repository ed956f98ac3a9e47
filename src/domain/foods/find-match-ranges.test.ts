import fc from 'fast-check';

import { findMatchRanges } from './find-match-ranges';
import { FOODS } from './food-database';

describe('findMatchRanges', () => {
  test.each([
    ['Carrot', 'carr', ['Carr']],
    ['Watermelon', 'melon', ['melon']],
    ['Smoked paprika', 'pap smo', ['Smo', 'pap']],
    ['Crème fraîche', 'creme frai', ['Crème', 'fraî']],
    ['Self-raising flour', 'raising', ['raising']],
    ["Goat's cheese", 'goats ch', ["Goat's", 'ch']],
    ['Blueberry', 'blueberries', ['Blueberry']],
    ['Carrot', 'milk', []],
    ['Carrot', '', []],
  ])('in %p for %p covers %j', (name, query, expected) => {
    expect(findMatchRanges(name, query).map(({ start, end }) => name.slice(start, end))).toEqual(expected);
  });

  test('prefers the start of a word to an earlier substring', () => {
    expect(findMatchRanges('Pineapple apple', 'app')).toEqual([{ start: 10, end: 13 }]);
  });

  test('merges overlapping matches', () => {
    expect(findMatchRanges('Buttermilk', 'butter term')).toEqual([{ start: 0, end: 7 }]);
  });

  test('returns sorted, non-empty, disjoint ranges inside the name', () => {
    const sliceBounds = fc.array(fc.tuple(fc.nat(10), fc.nat(20)), { minLength: 1, maxLength: 4 });
    const property = fc.property(fc.constantFrom(...FOODS), sliceBounds, ({ name }, bounds) => {
      const query = bounds.map(([start, end]) => name.slice(start, end)).join(' ');
      const indexes = [-1, ...findMatchRanges(name, query).flatMap(({ start, end }) => [start, end]), name.length + 1];

      expect(indexes).toEqual([...new Set(indexes)].sort((first, second) => first - second));
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
