import { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { LIMITS } from '@inkfield/core';
import { createUnavailableError } from '../errors';
import {
  readContent,
  streamContent,
  type FileContent,
} from '../media/fileContent';
import {
  ObjectNotFoundError,
  throwUnavailableError,
  type MediaStorage,
  type StoredObject,
} from './mediaStorage';

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
  forcePathStyle: boolean;
}

const DELETE_CONCURRENCY = 32;
const AVAILABILITY_TIMEOUT_MS = 5000;
/** Each download in progress holds a socket; at the SDK's default of 50, paused videos would block uploads. */
const AGENT_OPTIONS = { keepAlive: true, maxSockets: Infinity };

export function createS3Client({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
  forcePathStyle,
}: S3Options): S3Client {
  return new S3Client({
    endpoint,
    region,
    forcePathStyle,
    credentials: { accessKeyId, secretAccessKey },
    // Many compatible stores reject the trailing checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

export function createS3MediaStorage(options: S3Options): MediaStorage {
  const client = createS3Client(options);
  const Bucket = options.bucket;

  /** A single PUT takes up to 5 GB, and leaves nothing behind when it is interrupted. */
  async function writeObject(Key: string, content: FileContent): Promise<void> {
    const ContentLength = content.byteLength;
    // The SDK retries a buffer but not a stream, which a video needs to keep memory flat.
    const Body =
      ContentLength <= LIMITS.uploadChunkBytes
        ? await readContent(content)
        : streamContent(content);
    try {
      await client.send(
        new PutObjectCommand({ Bucket, Key, Body, ContentLength }),
      );
    } finally {
      if (Body instanceof Readable) {
        Body.destroy();
      }
    }
  }

  async function* listPages(Prefix?: string): AsyncIterable<StoredObject[]> {
    try {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix },
      )) {
        yield Contents.flatMap(({ Key: key, LastModified: modifiedAt }) =>
          key && modifiedAt ? [{ key, modifiedAt }] : [],
        );
      }
    } catch (error) {
      throwUnavailableError(error);
    }
  }

  async function deleteObject(Key: string): Promise<void> {
    await client
      .send(new DeleteObjectCommand({ Bucket, Key }))
      .catch((error: unknown) => {
        // S3 ignores a missing key; some compatible stores report it.
        if (!(error instanceof Error && error.name === 'NoSuchKey')) {
          throwUnavailableError(error);
        }
      });
  }

  // The batch call needs a checksum header on which compatible stores disagree.
  async function deleteObjects(keys: readonly string[]): Promise<void> {
    for (let index = 0; index < keys.length; index += DELETE_CONCURRENCY) {
      await Promise.all(
        keys.slice(index, index + DELETE_CONCURRENCY).map(deleteObject),
      );
    }
  }

  return {
    putFile: (key, content) =>
      writeObject(key, content).catch(throwUnavailableError),
    async readObject(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client
        .send(new GetObjectCommand({ Bucket, Key, Range }))
        .catch((error: unknown) => {
          throw error instanceof NoSuchKey
            ? new ObjectNotFoundError(Key)
            : createUnavailableError(error);
        });
      if (!(Body instanceof Readable)) {
        throw new TypeError(`GetObject returned no stream for key=${Key}`);
      }
      return Body;
    },
    async *listObjects() {
      for await (const objects of listPages()) {
        yield* objects;
      }
    },
    deleteObjects,
    async deletePrefix(prefix) {
      for await (const objects of listPages(`${prefix}/`)) {
        await deleteObjects(objects.map(({ key }) => key));
      }
    },
    async assertAvailable() {
      await client
        .send(new HeadBucketCommand({ Bucket }), {
          abortSignal: AbortSignal.timeout(AVAILABILITY_TIMEOUT_MS),
        })
        .catch(throwUnavailableError);
    },
  };
}
