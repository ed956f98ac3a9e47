import type { RowColour } from '@/domain/recipes/row-colours';

export type ColourScheme = 'light' | 'dark';

/** Colours that sit on photos or on the brand gradient, and so do not depend on the scheme. */
const FIXED_COLOURS = {
  plusBadge: '#FFD666',
  plusBadgeForeground: '#3D2C00',
  photoOverlay: '#0B1527C7',
  photoOverlayForeground: '#FFFFFF',
};

const LIGHT_COLOURS = {
  ...FIXED_COLOURS,
  background: '#EDF2FB',
  surface: '#FFFFFF',
  text: '#101A2E',
  textSecondary: '#55647E',
  accent: '#1E4BD2',
  accentForeground: '#FFFFFF',
  accentContainer: '#DFE9FD',
  divider: '#DCE3EF',
  fieldOutline: '#79889D',
  danger: '#B3261E',
  dangerContainer: '#FDE3E2',
  inverseSurface: '#17243C',
  inverseText: '#F1F5FB',
  inverseAccent: '#86B2FF',
  scrim: '#060C1899',
};

export type ColourToken = keyof typeof LIGHT_COLOURS;
export type Colours = Record<ColourToken, string>;

export const COLOURS: Record<ColourScheme, Colours> = {
  light: LIGHT_COLOURS,
  dark: {
    ...FIXED_COLOURS,
    background: '#0B1527',
    surface: '#17243C',
    text: '#F1F5FB',
    textSecondary: '#A3B1C9',
    accent: '#86B2FF',
    accentForeground: '#0B1527',
    accentContainer: '#20375F',
    divider: '#283753',
    fieldOutline: '#748399',
    danger: '#F6A39C',
    dangerContainer: '#45232F',
    inverseSurface: '#F1F5FB',
    inverseText: '#101A2E',
    inverseAccent: '#1E4BD2',
    scrim: '#000000B3',
  },
};

/** The background of a coloured row. */
export const ROW_TINTS: Record<RowColour, Record<ColourScheme, string>> = {
  '#E5484D': { light: '#FDE3E2', dark: '#45232F' },
  '#EF7D22': { light: '#FEE8D4', dark: '#432C1E' },
  '#D9A406': { light: '#FDF1C9', dark: '#3D3517' },
  '#2F9E55': { light: '#DCF3E1', dark: '#173A2E' },
  '#12A5A0': { light: '#D5F3F0', dark: '#12393F' },
  '#3B7BEA': { light: '#DCE9FE', dark: '#1A335E' },
  '#8B5CF6': { light: '#ECE4FE', dark: '#302A5A' },
  '#E0559B': { light: '#FCE3F0', dark: '#42243F' },
};
