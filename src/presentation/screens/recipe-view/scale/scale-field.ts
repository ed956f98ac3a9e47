import type { TextInputProps } from 'react-native';

import type { ScaleInput } from '@/domain/scaling/scale-input';

/** Identifies one of the sheet's number fields. */
export type ScaleField = 'value' | { pan: 'source' | 'target'; key: 'widthText' | 'lengthText' };

export type GetFieldProps = (field: ScaleField) => TextInputProps;

export function readFieldText(input: ScaleInput, field: ScaleField): string {
  if (input.mode !== 'panSize') return input.value.text;
  return field === 'value' ? '' : input[field.pan][field.key];
}

export function writeFieldText(input: ScaleInput, field: ScaleField, text: string): ScaleInput {
  if (input.mode !== 'panSize') return { ...input, value: { text } };
  return field === 'value' ? input : { ...input, [field.pan]: { ...input[field.pan], [field.key]: text } };
}
