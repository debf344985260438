import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { uuid } from 'expo';
import type { AppServices } from '../types';
import { capture } from './capture';
import { createConnectivity } from './connectivity';
import { clearFileCache } from './fileCache';
import { locks } from './locks';
import { mediaFiles } from './mediaFiles';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createNativeServices({
  serverUrl,
  billing,
}: Pick<AppServices, 'serverUrl' | 'billing'>): AppServices {
  return {
    serverUrl,
    generateUuid: () => uuid.v4(),
    tokenStorage,
    storage: createAsyncStorage('inkfield'),
    mediaFiles,
    capture,
    connectivity: createConnectivity(serverUrl),
    locks,
    clearFileCache,
    sharing,
    billing,
  };
}
