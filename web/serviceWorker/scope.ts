// TypeScript's "webworker" library conflicts with "dom", so the few worker types in use are declared here.
interface ExtendableEvent extends Event {
  waitUntil(task: Promise<unknown>): void;
}

export interface FetchEvent extends ExtendableEvent {
  request: Request;
  respondWith(response: Response | Promise<Response>): void;
}

interface WorkerEvents {
  install: ExtendableEvent;
  activate: ExtendableEvent;
  fetch: FetchEvent;
  /** `data` is the path of a page that has loaded. */
  message: ExtendableEvent & { data: string };
  sync: ExtendableEvent;
}

interface WorkerScope {
  addEventListener<Name extends keyof WorkerEvents>(
    name: Name,
    listener: (event: WorkerEvents[Name]) => void,
  ): void;
  skipWaiting(): Promise<void>;
  clients: {
    claim(): Promise<void>;
    matchAll(options: {
      includeUncontrolled: boolean;
    }): Promise<{ url: string; visibilityState: DocumentVisibilityState }[]>;
  };
}

declare const self: WorkerScope;

export const workerScope = self;
