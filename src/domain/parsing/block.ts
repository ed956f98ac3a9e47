import type { SourceLine } from './split-source-lines';

export type BlockKind = 'title' | 'description' | 'heading' | 'ingredient' | 'step';

/** One item of the recipe, with the lines over which it was wrapped. */
export interface Block {
  kind: BlockKind;
  lines: [SourceLine, ...SourceLine[]];
}

/** A line and its neighbours within a section. */
export interface LineContext {
  line: SourceLine;
  nextLine: SourceLine | undefined;
  previousBlock: Block | undefined;
}

export function joinBlockText(block: Block): string {
  return block.lines.map((line) => line.text).join(' ');
}
