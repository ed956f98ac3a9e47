import { listInflections } from './list-inflections';

const SINGULAR_PLURAL_PAIRS = [
  ['egg', 'eggs'],
  ['olive', 'olives'],
  ['tomato', 'tomatoes'],
  ['peach', 'peaches'],
  ['cherry', 'cherries'],
  ['chilli', 'chillies'],
  ['bay leaf', 'bay leaves'],
];

describe('listInflections', () => {
  test('lists the text itself first', () => {
    expect(listInflections('eggs')[0]).toBe('eggs');
  });

  test.each(SINGULAR_PLURAL_PAIRS)('derives from %p its plural %p', (singular, plural) => {
    expect(listInflections(singular)).toContain(plural);
  });

  test.each(SINGULAR_PLURAL_PAIRS)('derives %p from its plural %p', (singular, plural) => {
    expect(listInflections(plural)).toContain(singular);
  });

  test('keeps a final e that is not part of a plural suffix', () => {
    expect(listInflections('pine')).not.toContain('pin');
  });
});
