import { createContext, type PropsWithChildren, type ReactNode, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '../haptics';
import { useAnnouncement } from '../hooks/use-announcement';
import { FADE_DURATION_MS, MAX_SHEET_WIDTH, MIN_BUTTON_HEIGHT, RADII, SHADOWS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears a footer or the floating button. */
const BOTTOM_OFFSET = MIN_BUTTON_HEIGHT + SPACING.xxl;

interface ToastOptions {
  message: string;
  isError?: boolean;
  /** Shows an Undo button. */
  onUndo?: () => void;
}

type ShowToast = (toast: ToastOptions | null) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Returns a function that replaces the current toast, or hides it when given null. An open sheet covers the toast. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (toast === null) return undefined;
    const durationMs = toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function Toast({ message, isError, onUndo, onDismiss }: ToastOptions & { onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  useAnnouncement(message);

  function handleUndo(): void {
    playHaptic('impact');
    onDismiss();
    onUndo?.();
  }

  return (
    <View style={[styles.anchor, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
      <Animated.View entering={FadeInDown.duration(FADE_DURATION_MS)} style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} colour={isError ? 'inverseText' : 'inverseAccent'} />
        <AppText role="alert" variant="quantity" colour="inverseText" style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <Touchable label="Undo" onPress={handleUndo} style={styles.undoButton}>
            <AppText variant="bodyBold" colour="inverseAccent">
              Undo
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  anchor: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    minHeight: MIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colours.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  undoButton: { justifyContent: 'center' },
}));
