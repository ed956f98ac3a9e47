import type { TextInputProps } from 'react-native';

import type { ScaleInput } from '@/domain/scaling/scale-input';

const PAN_FIELD_PATHS = {
  'source.widthText': ['source', 'widthText'],
  'source.lengthText': ['source', 'lengthText'],
  'target.widthText': ['target', 'widthText'],
  'target.lengthText': ['target', 'lengthText'],
} as const;

/** Identifies one of the sheet's number fields. */
export type ScaleField = 'value' | keyof typeof PAN_FIELD_PATHS;

export type GetFieldProps = (field: ScaleField) => TextInputProps;

export function readFieldText(input: ScaleInput, field: ScaleField): string {
  if (input.mode !== 'panSize') return input.value.text;
  if (field === 'value') return '';
  const [pan, key] = PAN_FIELD_PATHS[field];
  return input[pan][key];
}

export function writeFieldText(input: ScaleInput, field: ScaleField, text: string): ScaleInput {
  if (input.mode !== 'panSize') return { ...input, value: { text } };
  if (field === 'value') return input;
  const [pan, key] = PAN_FIELD_PATHS[field];
  return { ...input, [pan]: { ...input[pan], [key]: text } };
}
