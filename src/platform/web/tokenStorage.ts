import { parseStoredSession, type TokenStorage } from '../tokenStorage';
import { storage } from './storage';

const SESSION_KEY = 'session';

export const tokenStorage: TokenStorage = {
  readSession: async () =>
    parseStoredSession(await storage.getItem(SESSION_KEY)),
  writeSession: session =>
    storage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: () => storage.removeItem(SESSION_KEY),
};
