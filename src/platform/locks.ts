export type ReleaseLock = () => void;

/** Exclusive locks among the screens, tabs and workers that share this device's storage. */
export interface Locks {
  /** Resolves to null if another holder keeps `name` for `timeoutMs`. */
  acquireLock(name: string, timeoutMs: number): Promise<ReleaseLock | null>;
}
