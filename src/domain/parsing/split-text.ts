/** Returns the end index of the last whole sentence within `maxLength`, or 0 when there is none. */
export function findSentenceEndIndex(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  return /^.*[.!?](?= [A-Z])/.exec(text.slice(0, maxLength + 2))?.[0].length ?? 0;
}

/** Returns the end index of the last whole word within `maxLength`. A longer word is split between code points. */
export function findWordEndIndex(text: string, maxLength: number): number {
  if (text.length <= maxLength) return text.length;
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  if (spaceIndex > 0) return spaceIndex;
  return /[\udc00-\udfff]/.test(text.charAt(maxLength)) ? maxLength - 1 : maxLength;
}

/** Splits `text` into chunks of at most `maxLength`, between sentences where possible. */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder !== '') {
    const endIndex = findSentenceEndIndex(remainder, maxLength) || findWordEndIndex(remainder, maxLength);
    chunks.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex).trimStart();
  }
  return chunks;
}
