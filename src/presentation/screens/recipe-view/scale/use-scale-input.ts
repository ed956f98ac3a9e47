import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import type { ScaleInput } from '@/domain/scaling/scale-input';

import { type GetFieldProps, readFieldText, type ScaleField, writeFieldText } from './scale-field';

const MAX_NUMBER_LENGTH = 12;

interface ScaleInputState {
  input: ScaleInput;
  /** The focused field and what has been typed since it gained focus. */
  editing: { field: ScaleField; typedText: string } | null;
  getFieldProps: GetFieldProps;
  typeText: (field: ScaleField, text: string) => void;
  replaceInput: (input: ScaleInput) => void;
  finishEditing: () => void;
}

export function useScaleInput(createInitialInput: () => ScaleInput): ScaleInputState {
  const [input, setInput] = useState(createInitialInput);
  const [editing, setEditing] = useState<ScaleInputState['editing']>(null);

  useEffect(() => {
    // React Native's own keyboard events watch the activity's window on Android, not a modal's.
    const subscription = KeyboardEvents.addListener('keyboardDidHide', () => {
      Keyboard.dismiss();
      setEditing(null);
    });
    return () => subscription.remove();
  }, []);

  function finishEditing(): void {
    Keyboard.dismiss();
    setEditing(null);
  }

  function typeText(field: ScaleField, text: string): void {
    setEditing((current) => current && { field, typedText: text });
    setInput((current) => writeFieldText(current, field, text));
  }

  function replaceInput(nextInput: ScaleInput): void {
    finishEditing();
    setInput(nextInput);
  }

  // A focused field shows its value as the placeholder, so that typing replaces it. selectTextOnFocus is unsuitable:
  // Android selects again at the field's next layout, which would discard the first typed digit.
  const getFieldProps: GetFieldProps = (field) => ({
    value: editing?.field === field ? editing.typedText : readFieldText(input, field),
    placeholder: readFieldText(input, field) || '0',
    onChangeText: (text) => typeText(field, text),
    onFocus: () => setEditing({ field, typedText: '' }),
    onSubmitEditing: finishEditing,
    inputMode: 'decimal',
    maxLength: MAX_NUMBER_LENGTH,
  });

  return { input, editing, getFieldProps, typeText, replaceInput, finishEditing };
}
