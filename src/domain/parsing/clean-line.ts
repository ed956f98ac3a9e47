const INVISIBLE_PATTERN = /[\0\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffc]/g;
const LETTER_PATTERN = /[A-Za-zÀ-ÖØ-\u02af\u0370-\u1fff\u3040-\ud7ff]/;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;

/** Bullets, arrows, boxes, dingbats and emoji. A hyphen that touches a number is a bullet too: "-200g sugar". */
const BULLET_PATTERN =
  /^(?:(?:[-–—*+>•·‣⁃\u2190-\u21ff\u2219\u2300-\u23ff\u25a0-\u27bf\u2b00-\u2bff\uf0a7\uf0b7]|\u200d|\ufe0f|[\ud83c-\ud83e][\udc00-\udfff]|\[[ x]?\]) ?)+/i;

/** Removes invisible characters, and rewrites each kind of space, hyphen and full-width character as ASCII. */
export function normaliseLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/[\u2010-\u2012−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function removeBullet(normalisedLine: string): string {
  return normalisedLine.replace(BULLET_PATTERN, '');
}
