export const FLASH_LIST_DEFAULTS = {
  // Every mounted row re-renders on a stepper tap, so few are kept beyond the viewport.
  drawDistance: 120,
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;
