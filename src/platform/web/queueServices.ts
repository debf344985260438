import type { QueueServices } from '../types';
import { browserTab } from './browserTab';
import { connectivity } from './connectivity';
import { locks } from './locks';
import { mediaFiles } from './mediaFiles';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';

export const queueServices: QueueServices = {
  serverUrl: '',
  generateUuid: () => crypto.randomUUID(),
  tokenStorage,
  storage,
  mediaFiles,
  connectivity,
  locks,
  browserTab,
};
