import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useDependencies, useSettingsStore } from '../app-context';
import { COLOURS } from './colours';
import { ColourSchemeContext } from './theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeTheme } = useDependencies();
  const theme = useSettingsStore((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  useEffect(() => void setBackgroundColorAsync(COLOURS[scheme].background), [scheme]);

  return <ColourSchemeContext value={scheme}>{children}</ColourSchemeContext>;
}
