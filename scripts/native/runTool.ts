import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs `executable` offline in the project directory and returns its standard output. */
export function runTool(executable: string, toolArguments: string[]): string {
  return execFileSync(executable, toolArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
