import { StartupError } from './config';

/** Runs an entry point, and exits with status 1 if it fails. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

/** Resolves at the first SIGINT or SIGTERM. Later signals are ignored, since npm forwards duplicates. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}
