import { normaliseLine, removeBullet } from './clean-line';

export interface SourceLine {
  /** Without its marker or Markdown. Never empty. */
  text: string;
  marker: 'heading' | 'bullet' | 'number' | null;
  indentWidth: number;
}

/** Also breaks before a step number within a line: "1. Mix. 2. Bake." */
const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]+|\s(?<=[a-z)][.!]\s)(?=\d{1,2}[.)]\s[A-Z])/;
const MARKDOWN_HEADING_PATTERN = /^#{1,6}(?:(?![#\d]) ?)|^(?=(\*\*|__)[^*_\d][^*_]{0,60}\1:?$)/;
const STEP_NUMBER_PATTERN =
  /^(?:step ?\d{1,2}\b(?: of \d+)? ?[.:)–—-]?|\(?\d{1,3}(?:\.?\)|[.:](?!\d))|\d{1,2} ?[-–—] (?=[a-z]{2}))/i;
/** A rule, an underline or a table border. */
const DECORATION_PATTERN = /^[-=_~*#|:.`─═ ]*$/;

function removeMarkdown(text: string): string {
  return text
    .replace(/!?\[([^[\]]{1,200})\]\(([^()\s]{1,300})\)/g, '$1 ($2)')
    .replace(/\*\*|__|`/g, '')
    .replace(/(^|[ (])([*_])([^ *_][^*_]{0,200})\2(?![a-z\d])/gi, '$1$3')
    .replace(/^\|(.*)\|$/, (_row, cells: string) => cells.replace(/ ?\| ?/g, ' '))
    .replace(/ #{1,6}$/, '')
    .trim();
}

function parseSourceLine(rawLine: string): SourceLine {
  const indentWidth = rawLine.length - rawLine.trimStart().length;
  const line = normaliseLine(rawLine);
  const plainText = removeMarkdown(line.replace(MARKDOWN_HEADING_PATTERN, ''));
  const unbulletedText = removeBullet(plainText);
  const text = unbulletedText.replace(STEP_NUMBER_PATTERN, '').trimStart();

  if (DECORATION_PATTERN.test(line)) return { text: '', marker: null, indentWidth };
  if (text !== unbulletedText) return { text, marker: 'number', indentWidth };
  if (MARKDOWN_HEADING_PATTERN.test(line)) return { text, marker: 'heading', indentWidth };
  return { text, marker: text === plainText ? null : 'bullet', indentWidth };
}

/** Returns the non-empty lines of `text`. A marker on a line of its own, such as "Step 1", marks the next line. */
export function splitSourceLines(text: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let pendingMarker: SourceLine['marker'] = null;
  for (const line of text.split(LINE_BREAK_PATTERN).map(parseSourceLine)) {
    if (line.text === '') {
      pendingMarker = line.marker ?? pendingMarker;
    } else {
      lines.push({ ...line, marker: line.marker ?? pendingMarker });
      pendingMarker = null;
    }
  }
  return lines;
}
