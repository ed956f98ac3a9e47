export interface VerticalSpan {
  top: number;
  bottom: number;
}

/**
 * Returns the scroll offset nearest to `viewport.offset` that shows `spans`, given in content coordinates. When they do
 * not all fit, a later span takes precedence, and a span's top takes precedence over its bottom.
 */
export function computeRevealOffset(viewport: { offset: number; height: number }, spans: VerticalSpan[]): number {
  return spans.reduce(
    (offset, { top, bottom }) => Math.max(0, Math.min(top, Math.max(offset, bottom - viewport.height))),
    viewport.offset,
  );
}
