/** Matches an error of a system call by its shape, since `instanceof` fails across realms. */
export function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return typeof error === 'object' && error !== null && 'syscall' in error;
}

/** Resolves to null if `operation` rejects with one of `errorCodes`. */
export async function ignoreErrorCodes<Result>(
  errorCodes: readonly string[],
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (isSystemError(error) && errorCodes.includes(error.code ?? '')) {
      return null;
    }
    throw error;
  }
}
