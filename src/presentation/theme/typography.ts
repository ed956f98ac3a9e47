import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, PlusJakartaSans_800ExtraBold };

export const FONTS = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.4 },
  subtitle: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  instruction: { fontFamily: FONTS.medium, fontSize: 24, lineHeight: 36 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23 },
  quantity: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
