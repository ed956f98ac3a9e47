/**
 * Keeps the layout of a covered screen, as the native stack does. The browser navigator sets `display: none`, so a
 * virtualised list on that screen would measure every item as 0 pt tall and mount them all.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
