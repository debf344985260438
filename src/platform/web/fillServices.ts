import type { FillServices } from '../types';
import { browserTab } from './browserTab';
import { capture } from './capture';
import { connectivity } from './connectivity';
import { locks } from './locks';
import { mediaFiles } from './mediaFiles';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';

/** Importing this module touches no browser API, so the server renders with it too. */
export const fillServices: FillServices = {
  serverUrl: '',
  generateUuid: () => crypto.randomUUID(),
  tokenStorage,
  storage,
  mediaFiles,
  capture,
  connectivity,
  locks,
  browserTab,
};
