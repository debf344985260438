import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

export interface TemporaryFile {
  path: string;
  byteLength: number;
}

/** A small file stays in memory, where it costs no system call; a large one is on disk. */
export type FileContent = Buffer | TemporaryFile;

export async function readContent(content: FileContent): Promise<Buffer> {
  return 'path' in content ? readFile(content.path) : content;
}

export function streamContent(content: FileContent): Readable {
  return 'path' in content
    ? createReadStream(content.path)
    : Readable.from(content);
}
