import type { Readable } from 'node:stream';
import { createUnavailableError } from '../errors';
import type { FileContent } from '../media/fileContent';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface StoredObject {
  key: string;
  modifiedAt: Date;
}

export class ObjectNotFoundError extends Error {
  override name = 'ObjectNotFoundError';

  constructor(key: string) {
    super(`The media store has no object with key=${key}`);
  }
}

export function throwUnavailableError(error: unknown): never {
  throw createUnavailableError(error);
}

/**
 * An object store. Keys are `/`-separated paths, and no key is the parent path of another.
 * A failure of the store is an `unavailable` error.
 */
export interface MediaStorage {
  /** Resolves once the object is durable. Readers never see a partial object. */
  putFile(key: string, content: FileContent): Promise<void>;
  /** Rejects with `ObjectNotFoundError` if `key` does not exist. */
  readObject(key: string, range?: ByteRange): Promise<Readable>;
  listObjects(): AsyncIterable<StoredObject>;
  /** Ignores the keys that do not exist. */
  deleteObjects(keys: readonly string[]): Promise<void>;
  /** Removes every object whose key starts with `prefix` and a `/`. */
  deletePrefix(prefix: string): Promise<void>;
  /** Rejects if the store cannot be reached. */
  assertAvailable(): Promise<void>;
}
