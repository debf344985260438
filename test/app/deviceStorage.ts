import { existsSync, readdirSync, rmSync } from 'node:fs';
import { afterEach } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { MEDIA_DIRECTORY } from '../../src/platform/native/mediaPaths';
import type { LocalResponse } from '../../src/queue/localResponse';
import { parseResponse, parseStorageKey } from '../../src/queue/storageFormat';

export const deviceStorage = createAsyncStorage('inkfield');

export async function listDeviceResponses(): Promise<LocalResponse[]> {
  const keys = (await deviceStorage.getAllKeys()).filter(parseStorageKey);
  return Object.values(await deviceStorage.getMany(keys)).flatMap(json =>
    json ? parseResponse(json) : [],
  );
}

export function listDeviceFiles(): string[] {
  return existsSync(MEDIA_DIRECTORY) ? readdirSync(MEDIA_DIRECTORY) : [];
}

afterEach(() => rmSync(MEDIA_DIRECTORY, { recursive: true, force: true }));
