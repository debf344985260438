/** Stored apart from cached server data, so that the fill page and the service worker can read it. */
export interface StoredSession {
  token: string;
  userId: string;
  displayName: string;
}

export interface TokenStorage {
  readSession(): Promise<StoredSession | null>;
  writeSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
}

export function parseStoredSession(json: string | null): StoredSession | null {
  const { token, userId, displayName } = JSON.parse(json ?? '{}') as Record<
    string,
    unknown
  >;
  return typeof token === 'string' &&
    typeof userId === 'string' &&
    typeof displayName === 'string'
    ? { token, userId, displayName }
    : null;
}
