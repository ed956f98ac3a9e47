import { findInsertionIndex } from './find-insertion-index';

const KINDS = ['heading', 'ingredient', 'ingredient', 'step', 'step'] as const;

test.each([
  ['an ingredient follows the last ingredient', 'ingredient', -1, 3],
  ['a step goes last', 'step', -1, 5],
  ['an ingredient follows the active ingredient', 'ingredient', 1, 2],
  ['a step follows the active step', 'step', 3, 4],
  ['a row follows the active heading', 'ingredient', 0, 1],
  ['a heading follows the active row', 'heading', 2, 3],
  ['a step does not split the ingredients', 'step', 1, 5],
  ['an ingredient does not split the steps', 'ingredient', 3, 3],
] as const)('%s', (_, newKind, activeIndex, expectedIndex) => {
  expect(findInsertionIndex(KINDS, newKind, activeIndex)).toBe(expectedIndex);
});

test('an ingredient goes under a trailing heading', () => {
  expect(findInsertionIndex([...KINDS, 'heading'], 'ingredient', -1)).toBe(6);
});
