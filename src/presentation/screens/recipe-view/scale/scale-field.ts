import type { TextInputProps } from 'react-native';

import type { ScaleInput } from '@/domain/scaling/scale-input';

/** Identifies one of the sheet's number fields. */
export type ScaleField = 'value' | { pan: 'source' | 'target'; key: 'widthText' | 'lengthText' };

export type GetFieldProps = (field: ScaleField) => TextInputProps;

export function readFieldText(input: ScaleInput, field: ScaleField): string {
  if (input.mode !== 'panSize') return input.value.text;
  return field === 'value' ? '' : input[field.pan][field.key];
}

/** Like `readFieldText`, but empty for a pre-filled value, which focus selects and the next key replaces. */
export function readTypedText(input: ScaleInput, field: ScaleField): string {
  return input.mode !== 'panSize' && input.value.exactValue !== undefined ? '' : readFieldText(input, field);
}

export function writeFieldText(input: ScaleInput, field: ScaleField, text: string): ScaleInput {
  if (input.mode !== 'panSize') return { ...input, value: { text } };
  return field === 'value' ? input : { ...input, [field.pan]: { ...input[field.pan], [field.key]: text } };
}
