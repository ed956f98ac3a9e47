import { computeRevealOffset } from './compute-reveal-offset';

const VIEWPORT = { offset: 100, height: 200 };

test.each([
  ['a visible span needs no scrolling', [{ top: 150, bottom: 250 }], 100],
  ['a span below aligns with the bottom edge', [{ top: 400, bottom: 450 }], 250],
  ['a span above aligns with the top edge', [{ top: 20, bottom: 70 }], 20],
  ['a span taller than the viewport shows its top', [{ top: 400, bottom: 900 }], 400],
  [
    'a later span takes precedence',
    [
      { top: 400, bottom: 900 },
      { top: 800, bottom: 850 },
    ],
    650,
  ],
  ['the offset is never negative', [{ top: -12, bottom: 40 }], 0],
])('%s', (_, spans, expectedOffset) => {
  expect(computeRevealOffset(VIEWPORT, spans)).toBe(expectedOffset);
});
