import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type Logger,
} from 'pino';

interface LoggedError {
  name: string;
  message?: string;
  code?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/**
 * Keeps an error's identity and call stack only. Database errors carry their bound
 * parameters, and their messages can quote them, so those are logged by code.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  const cause = 'parent' in error ? error.parent : error.cause;
  return {
    name: error.name,
    message: 'sql' in error ? undefined : error.message,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.match(/(?<=^ +at ).+/gm) ?? undefined,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { error: serializeError },
    },
    destination,
  );
}

/** Writes to standard output in batches. A killed process loses its last 100 ms of lines. */
export function createBufferedDestination(): DestinationStream {
  return createDestination({
    sync: false,
    minLength: 4096,
    periodicFlush: 100,
  });
}
