import { createContext, type ReactNode, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import type { RecipeForm } from '@/domain/editing/recipe-form';
import { TextField, type TextFieldProps } from '@/presentation/components/text-field';
import { FONTS } from '@/presentation/theme/typography';

/** The text fields above the rows, in display order. */
export const DETAIL_FIELD_NAMES = ['title', 'tagline', 'servings.input', 'yieldLabel'] as const;

export type TextFieldName = (typeof DETAIL_FIELD_NAMES)[number] | `rows.${number}.${'text' | 'quantityInput' | 'note'}`;

/** Shows digits first, on a keyboard that also has the slash, hyphen and letters of "1/2", "2-3" and "to taste". */
export const NUMBER_INPUT_PROPS = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' } as const),
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
  style: { fontFamily: FONTS.bold },
} satisfies TextInputProps;

/** Receives the focused field when it gains focus and whenever its size changes. */
export const FocusedFieldContext = createContext<(name: TextFieldName, input: TextInput | null) => void>(
  () => undefined,
);

interface FormTextFieldProps extends TextFieldProps {
  name: TextFieldName;
  /** For a field too narrow for its message, which the parent then shows. */
  hidesError?: boolean;
}

export function FormTextField({ name, hidesError = false, ...textFieldProps }: FormTextFieldProps): ReactNode {
  const { field, fieldState } = useController<RecipeForm, TextFieldName>({ name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const reportFocusedField = useContext(FocusedFieldContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(registerInput, () => inputRef.current);

  return (
    <TextField
      {...textFieldProps}
      ref={inputRef}
      value={value}
      error={hidesError ? undefined : fieldState.error?.message}
      isInvalid={fieldState.invalid}
      onChangeText={onChange}
      onBlur={onBlur}
      onFocus={() => reportFocusedField(name, inputRef.current)}
      onLayout={() => {
        if (inputRef.current?.isFocused()) reportFocusedField(name, inputRef.current);
      }}
    />
  );
}
