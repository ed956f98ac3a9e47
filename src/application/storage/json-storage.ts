import type { z } from 'zod';

import { MAX_STORED_VALUE_BYTES } from '@/domain/recipes/limits';
import { createFailure, createSuccess, type Result } from '@/domain/result';

import type { KeyValueStorage } from '../ports/key-value-storage';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export type WriteError = 'write-failed' | 'value-too-large';

/** Returns null when `json` is null, is malformed or does not match `schema`. */
export function parseStoredJson<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function exceedsValueLimit(json: string): boolean {
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_STORED_VALUE_BYTES) return false;
  return new TextEncoder().encode(json).length > MAX_STORED_VALUE_BYTES;
}

export async function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<Result<null, WriteError>> {
  const json = JSON.stringify(value);
  if (exceedsValueLimit(json)) return createFailure('value-too-large');
  try {
    await storage.setItem(key, json);
    return createSuccess(null);
  } catch {
    return createFailure('write-failed');
  }
}
