import type { Billing } from './billing';
import type { BrowserTab } from './browserTab';
import type { Capture } from './capture';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locks } from './locks';
import type { MediaFiles } from './mediaFiles';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** What storing and sending responses needs; the service worker has only these. */
export interface QueueServices {
  /** Origin of the server, without a trailing slash; empty in a browser, which uses its own. */
  serverUrl: string;
  /** Returns a version 4 UUID from a cryptographic random source. */
  generateUuid: () => string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  mediaFiles: MediaFiles;
  connectivity: Connectivity;
  locks: Locks;
  /** Absent on a phone. */
  browserTab?: BrowserTab;
  /** Deletes the images and exports that were downloaded. Absent in a browser. */
  clearFileCache?: () => Promise<void>;
}

/** What filling in a form needs; the public fill page has only these. */
export interface FillServices extends QueueServices {
  capture: Capture;
}

/** Built by an entry point and passed to `<App services={...} />`. */
export interface AppServices extends FillServices {
  sharing: Sharing;
  billing: Billing;
}
