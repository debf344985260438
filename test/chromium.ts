import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { environment } from '../dev/environment';

function findChromium(): string {
  const directories = environment.PATH?.split(path.delimiter) ?? [];
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: environment.CHROMIUM_PATH || findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
