import { createAlternation } from './vocabulary';

export type SectionKind = 'introduction' | 'ingredients' | 'method' | 'notes';

interface SectionLabel {
  kind: SectionKind;
  label: string;
  /** What follows the label on its line: "for the sauce", "serves 4", or the section's first item. */
  remainder: string;
}

function createLabelPattern(labels: string, remainder: string): RegExp {
  return new RegExp(`^((?:the )?${createAlternation(labels)})(?:${remainder})?[ .:–—-]*$`, 'i');
}

const INLINE_REMAINDER = String.raw`(?::| [-–—] ) ?(.+)| ?\((.+)\)| (for .{1,40}|[\d½][\d/.x ]{1,20}x)`;

const LABEL_PATTERNS: [SectionKind, RegExp][] = [
  [
    'ingredients',
    createLabelPattern(
      `ingredients?(?:_(?:check)?list)? (?:what_)?you(?:['’]ll|_will)?_need shopping_list`,
      INLINE_REMAINDER,
    ),
  ],
  [
    'method',
    createLabelPattern(
      String.raw`(?:cooking_)?(?:method|directions?|instructions?) steps procedure what_to_do
        how_to_(?:make|cook)(?:_it|_them)? preparation(?=:?$)`,
      INLINE_REMAINDER,
    ),
  ],
  [
    'notes',
    createLabelPattern(
      `(?:(?:recipe|cook['’]?s|chef['’]?s|top)_)?(?:notes?|tips?) (?:special_)?equipment variations storage
        nutrition(?:al)?(?:_facts|_information|_info)?`,
      String.raw`:? \(?per serving\)?`,
    ),
  ],
];

/** Recognises a line that opens a section, such as "Ingredients:" or "METHOD". */
export function parseSectionLabel(text: string): SectionLabel | null {
  for (const [kind, pattern] of LABEL_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return { kind, label: text.replace(/:$/, ''), remainder: match[2] ?? match[3] ?? match[4] ?? '' };
  }
  return null;
}
