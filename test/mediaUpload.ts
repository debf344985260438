import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LIMITS, type MediaKind, type UploadStatus } from '@inkfield/core';
import type { AxiosResponse } from 'axios';
import sharp, { type Sharp } from 'sharp';
import { unwrapReply, type StartedResponse } from './apiClient';

/** test/fixtures/README.md describes each file. */
type FixtureName =
  | 'h264.mp4'
  | 'hevc-gps.mov'
  | 'browser.webm'
  | 'browser.mp4'
  | '10-seconds.mp4'
  | '121-seconds.mp4'
  | 'photo.heic'
  | 'restart-markers.jpg';

export function getFixturePath(name: FixtureName): string {
  return path.join(__dirname, 'fixtures', name);
}

export function readFixture(name: FixtureName): Buffer {
  return readFileSync(getFixturePath(name));
}

interface ImageOptions {
  width?: number;
  height?: number;
  color?: string;
}

function createImage({
  width = 640,
  height = 480,
  color = '#88c0d0',
}: ImageOptions = {}): Sharp {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export function createJpeg(options?: ImageOptions): Promise<Buffer> {
  return createImage(options).jpeg().toBuffer();
}

export function createPng(options?: ImageOptions): Promise<Buffer> {
  return createImage(options).png().toBuffer();
}

type MultipartFields = Record<string, string | number | Buffer | undefined>;

/** Each buffer becomes a file. React Native's Jest environment replaces `FormData` and `Blob`. */
export function encodeMultipart(fields: MultipartFields): {
  body: Buffer;
  headers: Record<string, string>;
} {
  const boundary = randomUUID();
  const parts = Object.entries(fields).flatMap(([name, value]) => {
    const header = `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
    if (typeof value === 'object') {
      return [`${header}; filename="${name}"\r\n\r\n`, value, '\r\n'];
    }
    return value === undefined ? [] : [`${header}\r\n\r\n${value}\r\n`];
  });
  return {
    body: Buffer.concat(
      [...parts, `--${boundary}--\r\n`].map(part =>
        typeof part === 'string' ? Buffer.from(part) : part,
      ),
    ),
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
  };
}

export function postMediaFields(
  { client }: StartedResponse,
  fields: MultipartFields,
): Promise<AxiosResponse<UploadStatus>> {
  const { body, headers } = encodeMultipart(fields);
  return client.post<UploadStatus>('/media', body, { headers });
}

export interface TestMedia {
  id: string;
  questionId: string;
  kind: MediaKind;
  content: Buffer;
  poster?: Buffer;
}

export function postChunk(
  response: StartedResponse,
  { content, poster, ...fields }: TestMedia,
  byteOffset = 0,
  chunkBytes: number = LIMITS.uploadChunkBytes,
): Promise<AxiosResponse<UploadStatus>> {
  const endOffset = byteOffset + chunkBytes;
  return postMediaFields(response, {
    ...fields,
    responseId: response.id,
    byteOffset,
    totalBytes: content.length,
    file: content.subarray(byteOffset, endOffset),
    poster: endOffset >= content.length ? poster : undefined,
  });
}

/** Uploads a whole file for `response`, and returns its media ID. */
export async function uploadMedia(
  response: StartedResponse,
  { id = randomUUID(), ...media }: Omit<TestMedia, 'id'> & { id?: string },
): Promise<string> {
  let status: UploadStatus | undefined;
  while (status?.uploadState !== 'uploaded') {
    status = unwrapReply(
      await postChunk(response, { id, ...media }, status?.receivedBytes),
    );
  }
  return id;
}
