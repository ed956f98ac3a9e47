import { COLOURS, ROW_TINTS } from './colours';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstHex, secondHex) {
  const ratio = (calculateLuminance(firstHex) + 0.05) / (calculateLuminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(COLOURS))('in the %s scheme', (scheme, colours) => {
  const tints = Object.values(ROW_TINTS).map((tint) => tint[scheme]);
  const backgrounds = [
    colours.background,
    colours.surface,
    colours.accentContainer,
    colours.divider,
    colours.dangerContainer,
    ...tints,
  ];

  test.each(['text', 'textSecondary', 'accent', 'danger'])(
    '%s reaches 4.5:1 on every background and row tint',
    (token) => {
      expect(
        backgrounds.filter((background) => calculateContrast(colours[token], background) < MIN_TEXT_CONTRAST),
      ).toEqual([]);
    },
  );

  test.each([
    ['accentForeground', 'accent'],
    ['accentForeground', 'danger'],
    ['plusBadgeForeground', 'plusBadge'],
    ['inverseText', 'inverseSurface'],
    ['inverseAccent', 'inverseSurface'],
  ])('%s reaches 4.5:1 on %s', (foreground, background) => {
    expect(calculateContrast(colours[foreground], colours[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('fieldOutline reaches 3:1 on surface', () => {
    expect(calculateContrast(colours.fieldOutline, colours.surface)).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });
});
