import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/metrics';
import { createThemedStyles, useColours } from '../theme/theme';
import { FONTS, TEXT_STYLES } from '../theme/typography';
import { FieldError } from './field-error';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  /** Shown under the field. */
  error?: string;
  /** Marks the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  /** Focuses the field whenever it becomes true, whereas `autoFocus` applies only on mount. */
  shouldFocus?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    error,
    isInvalid = false,
    shouldFocus = false,
    leading,
    trailing,
    containerStyle,
    frameStyle,
    style,
    onFocus,
    onBlur,
    ref,
    ...inputProps
  } = props;
  const styles = useStyles();
  const colours = useColours();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  return (
    <View style={containerStyle}>
      <View
        style={[
          styles.frame,
          frameStyle,
          isFocused && styles.focused,
          (isInvalid || error !== undefined) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colours.textSecondary}
          cursorColor={colours.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colours.fieldOutline,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colours.text,
    fontFamily: FONTS.medium,
    fontSize: TEXT_STYLES.body.fontSize,
    // With the font's proportional figures, "1 1/2" reads as "11/2".
    fontVariant: ['tabular-nums'],
  },
}));
