import { uuid } from 'expo';
import type { AppServices } from '../types';
import { capture } from './capture';
import { createConnectivity } from './connectivity';
import { clearFileCache } from './fileCache';
import { locks } from './locks';
import { mediaFiles } from './mediaFiles';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { tokenStorage } from './tokenStorage';

export function createNativeServices({
  serverUrl,
  billing,
}: Pick<AppServices, 'serverUrl' | 'billing'>): AppServices {
  return {
    serverUrl,
    generateUuid: () => uuid.v4(),
    tokenStorage,
    storage: createStorage(),
    mediaFiles,
    capture,
    connectivity: createConnectivity(serverUrl),
    locks,
    clearFileCache,
    sharing,
    billing,
  };
}
