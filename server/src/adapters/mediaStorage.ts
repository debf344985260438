import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** An object store. Keys are `/`-separated paths. */
export interface MediaStorage {
  /** Resolves once the object is durable. */
  putFile(key: string, filePath: string): Promise<void>;
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  /** Removes the object at `prefix` and every object below it. */
  deletePrefix(prefix: string): Promise<void>;
  /** Rejects if the store cannot be reached. */
  assertAvailable(): Promise<void>;
}
