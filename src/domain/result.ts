/** An expected failure is a value. The presentation layer maps each `error` code to user-facing text. */
export type Result<Value, ErrorCode extends string = string> =
  { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<ErrorCode extends string>(error: ErrorCode): Result<never, ErrorCode> {
  return { ok: false, error };
}
