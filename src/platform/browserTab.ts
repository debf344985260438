import type { LocalResponse, ResponseAddress } from '../queue/localResponse';

export type TabMessage =
  | { type: 'sessionChanged' }
  | { type: 'responseChanged'; address: ResponseAddress }
  | { type: 'responseSubmitted'; response: LocalResponse };

/** What the queue needs of a browser, where several tabs share one storage and any may close. */
export interface BrowserTab {
  /** Sends `message` to every other tab. */
  publishMessage(message: TabMessage): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (message: TabMessage) => void): () => void;
  /** While either flag is set, the browser warns before the tab closes. */
  reportUnsentWork(work: { isUnsaved: boolean; isQueued: boolean }): void;
}
