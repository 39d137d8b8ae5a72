/**
 * An expected failure. Lower layers throw a `code` and its `values`; the interface translates them
 * through the key `errors.<code>`.
 */
export class AppError extends Error {
  constructor(code, values = {}, options = undefined) {
    super(`${code} ${JSON.stringify(values)}`, options);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

// SQLite, Android and iOS each word a full disk differently, and none gives it a distinct code.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

/** Returns `error` as an AppError: unchanged, as `diskFull`, or else as `defaultCode`. */
export function toAppError(error, defaultCode) {
  if (error instanceof AppError) return error;
  const code = DISK_FULL_PATTERN.test(error?.message) ? 'diskFull' : defaultCode;
  return new AppError(code, {}, { cause: error });
}

/** Throws the AppError `canceled` if `signal` is aborted. React Native's AbortSignal has no such method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) throw new AppError('canceled');
}
