import type { ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { ignoreErrorCodes } from '../server/src/utils/systemErrors';

// Below the ephemeral range, so that no outgoing connection takes a port while its server is stopped.
let nextPort = randomInt(12_000, 22_000);

/** Returns a loopback port that is free and that this process has not returned before. */
export async function findFreePort(): Promise<number> {
  const port = nextPort++;
  const server = createServer().listen(port, '127.0.0.1');
  if (!(await ignoreErrorCodes(['EADDRINUSE'], once(server, 'listening')))) {
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function killProcess(
  child: ChildProcess | undefined,
): Promise<void> {
  if (child && isRunning(child)) {
    child.kill('SIGKILL');
    await once(child, 'exit');
  }
}
