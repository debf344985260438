import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createUnavailableError } from '../errors';
import { ignoreErrorCodes, isSystemError } from '../utils/systemErrors';
import { HOUR_MS } from '../utils/time';

const DIRECTORY_PREFIX = 'inkfield-request-';
const MAX_DIRECTORY_AGE_MS = 6 * HOUR_MS;

/** Calls `run` with a new directory, and removes it afterwards. An I/O error, such as a full disk, becomes `unavailable`. */
export async function withTemporaryDirectory<Result>(
  run: (directory: string) => Promise<Result>,
): Promise<Result> {
  try {
    const directory = await mkdtemp(path.join(tmpdir(), DIRECTORY_PREFIX));
    try {
      return await run(directory);
    } finally {
      // An aborted request can still be creating a file, which fails the first attempt.
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    }
  } catch (error) {
    throw isSystemError(error) ? createUnavailableError(error) : error;
  }
}

/** Removes the directories that a killed process left on this machine. */
export async function deleteStaleTemporaryDirectories(): Promise<void> {
  const names = await readdir(tmpdir());
  for (const name of names.filter(name => name.startsWith(DIRECTORY_PREFIX))) {
    const directory = path.join(tmpdir(), name);
    const stats = await ignoreErrorCodes(['ENOENT'], stat(directory));
    if (stats && Date.now() - stats.mtimeMs > MAX_DIRECTORY_AGE_MS) {
      // Another system user's instance can share the parent directory.
      await ignoreErrorCodes(
        ['EACCES', 'EPERM'],
        rm(directory, { recursive: true, force: true }),
      );
    }
  }
}
