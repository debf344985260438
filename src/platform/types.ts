import type { Billing } from './billing';
import type { BrowserTab } from './browserTab';
import type { Capture } from './capture';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locks } from './locks';
import type { MediaFiles } from './mediaFiles';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** What filling in and submitting a form needs; the public fill page has only these. */
export interface FillServices {
  /** Origin of the server, without a trailing slash; empty in a browser, which uses its own. */
  serverUrl: string;
  /** Returns a version 4 UUID from a cryptographic random source. */
  generateUuid: () => string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  mediaFiles: MediaFiles;
  capture: Capture;
  connectivity: Connectivity;
  locks: Locks;
  /** Absent on a phone. */
  browserTab?: BrowserTab;
}

/** Built by an entry point and passed to `<App services={...} />`. */
export interface AppServices extends FillServices {
  sharing: Sharing;
  billing: Billing;
}
