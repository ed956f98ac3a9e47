/** The palette, from the stored hex value to the name that users see and hear. */
export const ROW_COLOUR_NAMES = {
  '#E5484D': 'Tomato',
  '#EF7D22': 'Carrot',
  '#D9A406': 'Honey',
  '#2F9E55': 'Basil',
  '#12A5A0': 'Mint',
  '#3B7BEA': 'Blueberry',
  '#8B5CF6': 'Plum',
  '#E0559B': 'Rhubarb',
} as const;

export type RowColour = keyof typeof ROW_COLOUR_NAMES;

export const ROW_COLOURS = Object.keys(ROW_COLOUR_NAMES) as RowColour[];
