import { useIsFocused } from '@react-navigation/native';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH, RADII, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

const OPEN_DURATION_MS = 240;
const CLOSE_DURATION_MS = 180;
/** Height of the library's drag handle, including its margins. */
const HANDLE_HEIGHT = 25;
/** With less height above the keyboard, the header would leave no room for the focused field. */
const MIN_HEIGHT_WITH_HEADER = 280;

export interface SheetHandle {
  /** Resolves after the native modal is dismissed, when it is safe to navigate or present other native interface. */
  close: () => Promise<void>;
}

interface SheetProps extends PropsWithChildren, Omit<ScreenHeaderProps, 'onClose'> {
  /** Called after dismissal, whatever caused it. The parent then unmounts the sheet. */
  onClosed: () => void;
  /** Takes all available height instead of the content's height. Required around a virtualised list. */
  isFullHeight?: boolean;
  ref?: Ref<SheetHandle>;
}

/** A bottom sheet that opens on mount. Its children are a scrolling body and, optionally, a `Footer`. */
export function Sheet({ children, onClosed, isFullHeight = false, ref, ...headerProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const rawSheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const closeResolversRef = useRef<(() => void)[]>([]);
  const isClosingRef = useRef(false);
  const [contentHeight, setContentHeight] = useState(0);
  const [isDismissed, setIsDismissed] = useState(false);

  // The keyboard covers the bottom inset, which the content already includes as padding.
  const keyboardOffset = Math.max(0, keyboardHeight - insets.bottom);
  const maxContentHeight = window.height - insets.top - SPACING.md - HANDLE_HEIGHT - keyboardOffset;
  const sheetHeight = HANDLE_HEIGHT + (isFullHeight ? maxContentHeight : Math.min(contentHeight, maxContentHeight));

  // The library reads `height` only in open(), so every height change calls it again.
  useEffect(() => {
    if (!isClosingRef.current) rawSheetRef.current?.open();
  }, [sheetHeight]);

  // A file opened from another app pushes Import, which an open modal would cover.
  useEffect(() => {
    if (!isScreenFocused) rawSheetRef.current?.close();
  }, [isScreenFocused]);

  const finishClosing = useEffectEvent(() => {
    onClosed();
    for (const resolve of closeResolversRef.current) resolve();
  });
  useEffect(() => {
    if (isDismissed) finishClosing();
  }, [isDismissed]);

  function closeSheet(): Promise<void> {
    isClosingRef.current = true;
    Keyboard.dismiss();
    return new Promise((resolve) => {
      closeResolversRef.current.push(resolve);
      rawSheetRef.current?.close();
    });
  }
  useImperativeHandle(ref, () => ({ close: closeSheet }));

  // Drag-to-close calls the first render's onClose, so this reads no props or state.
  function handleCloseAnimationEnd(): void {
    isClosingRef.current = true;
    // Native dismissal follows, and only iOS reports it, through onDismiss.
    if (Platform.OS !== 'ios') setIsDismissed(true);
  }

  return (
    <RawBottomSheet
      ref={rawSheetRef}
      height={sheetHeight}
      openDuration={isMotionReduced ? 0 : OPEN_DURATION_MS}
      closeDuration={isMotionReduced ? 0 : CLOSE_DURATION_MS}
      draggable
      closeOnPressBack
      onClose={handleCloseAnimationEnd}
      customModalProps={{
        onDismiss: () => setIsDismissed(true),
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
      }}
      customAvoidingViewProps={{ enabled: false, behavior: undefined }}
      customStyles={{
        wrapper: [styles.scrim, { paddingBottom: keyboardOffset }],
        container: [styles.container, { maxHeight: sheetHeight }],
        draggableIcon: styles.handle,
      }}
    >
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={() => void closeSheet()}
        onLayout={isFullHeight ? undefined : (event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[styles.content, isFullHeight ? { height: maxContentHeight } : { maxHeight: maxContentHeight }]}
      >
        {maxContentHeight >= MIN_HEIGHT_WITH_HEADER && (
          <ScreenHeader {...headerProps} onClose={() => void closeSheet()} />
        )}

        {children}
      </View>
    </RawBottomSheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  container: {
    alignSelf: 'center',
    maxWidth: MAX_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colours.background,
  },
  handle: { backgroundColor: colours.fieldOutline, opacity: 0.6 },
  // Absolute, so that the content is laid out once and not on every frame of the height animation.
  content: { position: 'absolute', top: HANDLE_HEIGHT, left: 0, right: 0 },
}));
