import { formatYield } from './format-yield';

test.each([
  [1, 'servings', '1 serving'],
  [2, 'loaf', '2 loaves'],
  [1, 'large loaves', '1 large loaf'],
  [3, 'jar of jam', '3 jars of jam'],
  [2, 'dozen', '2 dozen'],
  [4, '', '4 servings'],
  [5.2899, 'slices', '5.29 slices'],
])('%d with the label %j is "%s"', (servings, yieldLabel, expected) => {
  expect(formatYield({ servings, yieldLabel })).toBe(expected);
});
