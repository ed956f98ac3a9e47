import { normaliseSearchText } from './normalise-search-text';

describe('normaliseSearchText', () => {
  test.each([
    ['Crème Fraîche', 'creme fraiche'],
    ['Goat’s cheese', 'goats cheese'],
    ['Self-raising', 'self raising'],
    ['  red \t onion ', 'red onion'],
  ])('turns %p into %p', (text, expected) => {
    expect(normaliseSearchText(text)).toBe(expected);
  });
});
