import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useColourScheme } from '../theme/theme';

interface ScreenProps extends PropsWithChildren {
  /** The content draws under the status bar and applies the top inset itself. */
  extendsUnderStatusBar?: boolean;
  /** Forces light status bar content, for a photo or gradient behind it. */
  hasDarkHeader?: boolean;
  /** Shrinks the content to the area above the keyboard. */
  avoidsKeyboard?: boolean;
}

/**
 * The root of every screen. Applies the top and side insets. The bottom inset belongs to the last child, a
 * `Footer` or a `ScreenScrollView`, so that content scrolls under the home indicator.
 */
export function Screen({
  children,
  extendsUnderStatusBar,
  hasDarkHeader = false,
  avoidsKeyboard,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDark = useColourScheme() === 'dark';
  const padding = {
    paddingTop: extendsUnderStatusBar ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, padding]}>
      {isFocused && <StatusBar style={isDark || hasDarkHeader ? 'light' : 'dark'} />}
      {avoidsKeyboard ? (
        // The keyboard covers the bottom inset, so the offset cancels the last child's inset padding.
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({ screen: { flex: 1, backgroundColor: colours.background } }));
