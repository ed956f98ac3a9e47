import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLOURS, type Colours, type ColourScheme } from './colours';

export const ColourSchemeContext = createContext<ColourScheme>('light');

export function useColourScheme(): ColourScheme {
  return useContext(ColourSchemeContext);
}

export function useColours(): Colours {
  return COLOURS[useColourScheme()];
}

/** Builds one style sheet per colour scheme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colours: Colours) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLOURS.light)),
    dark: StyleSheet.create(buildStyles(COLOURS.dark)),
  };
  return function useStyles() {
    return styleSheets[useColourScheme()];
  };
}
