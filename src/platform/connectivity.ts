export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes; returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
