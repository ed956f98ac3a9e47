import type { PageFormat } from './page-format';

/**
 * The style sheet for WKWebView's print formatter and Android's WebView.
 *
 * - Columns are floats and rows are blocks, so that no page break falls inside a flex or grid container.
 * - Fonts are the systems' own, because both renderers print as soon as the page has loaded.
 * - iOS takes its margins from the print call. Only iOS supports `-webkit-touch-callout`, so only Android gets `@page`.
 */
export function createPrintStyles({ width, height, margin }: PageFormat): string {
  return `
@supports not (-webkit-touch-callout: none) {
  @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
}
:root {
  color-scheme: only light;
  --text: #101A2E;
  --secondary: #55647E;
  --accent: #1E4BD2;
  --rule: #D3DBE9;
  --sans-serif: "Avenir Next", Roboto, sans-serif;
}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  padding: 0 8pt;
  background: #FFFFFF;
  color: var(--text);
  font: 11pt/1.45 "Iowan Old Style", "Noto Serif", Palatino, P052, serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}

header {
  display: flex;
  align-items: center;
  padding: 4pt 0 8pt;
}
.introduction { flex: 1; min-width: 0; }
.introduction:only-child { padding: 22pt 8% 14pt; text-align: center; }
.photo { flex: none; max-width: 53%; max-height: 270pt; margin-left: 24pt; border-radius: 4pt; }
h1 { font-size: 30pt; line-height: 1.08; letter-spacing: -0.4pt; }
h1.long { font-size: 20pt; line-height: 1.15; letter-spacing: 0; }
.tagline { padding-top: 10pt; color: var(--secondary); font-size: 13pt; font-style: italic; line-height: 1.3; }
.yield, h2 {
  color: var(--accent);
  font: 700 8.5pt/1.4 var(--sans-serif);
  letter-spacing: 0.8pt;
  text-transform: uppercase;
}
.yield { display: inline-block; margin-top: 16pt; padding-top: 8pt; border-top: 1.5pt solid; }
.measures { padding-top: 2pt; color: var(--secondary); font: 8.5pt/1.4 var(--sans-serif); }

.band::after { content: ""; display: block; clear: both; }
.two-columns .ingredients { float: left; width: 42%; }
.two-columns .steps { float: right; width: 53%; }

/* A PDF's text is in paint order, and only positioned boxes paint in document order among floats. */
header, .row { position: relative; }
.row, .unbreakable { break-inside: avoid; }
.row { padding: 3.5pt 0; }
.cells { display: flex; align-items: baseline; }
.text { flex: 1; min-width: 0; white-space: pre-line; }
.heading { padding: 16pt 0 3pt; }
/* Reserves the height of a row under a heading that spans both columns, so that the heading never ends a page. */
.band > .heading { margin-bottom: -60pt; padding-bottom: 63pt; break-inside: avoid; }
.label:not(.coloured) .cells::after {
  content: "";
  flex: 1;
  align-self: center;
  margin-left: 8pt;
  border-top: 0.75pt solid var(--accent);
}
.ingredient { border-bottom: 0.5pt solid var(--rule); font-size: 10.5pt; line-height: 1.3; }
.measurement { flex: none; width: 72pt; padding-right: 8pt; font-weight: 700; }
.note { color: var(--secondary); font-style: italic; }
.hint { color: var(--secondary); font: 8pt/1.4 var(--sans-serif); }
.ingredient .hint { display: block; }
.step .hint { color: var(--accent); font-weight: 700; white-space: nowrap; }
.step-number { flex: none; min-width: 20pt; padding-right: 6pt; color: var(--accent); font-weight: 700; }
.coloured { margin-left: -8pt; padding-left: 5pt; border-left: 3pt solid; }
.coloured h2 { color: var(--text); }
.coloured.step { padding-right: 5pt; }
`;
}
