import type { MediaKind } from '@inkfield/core';

/** Describes a file in app storage. It holds no path, since iOS container paths change on update. */
export interface LocalMedia {
  id: string;
  kind: MediaKind;
  mimeType: string;
  bytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  hasPoster?: boolean;
}

export interface OpenedMedia {
  uri: string;
  posterUri?: string;
  /** Frees the object URLs in a browser. */
  release(): void;
}

export interface StoredFile {
  mediaId: string;
  storedAtMs: number;
  deleteFile(): Promise<void>;
}

export interface ChunkUpload {
  url: string;
  headers: Record<string, string>;
  /** Multipart text fields, sent before the `file` part. */
  fields: Record<string, string>;
  media: LocalMedia;
  byteOffset: number;
  byteLength: number;
  includePoster: boolean;
  onProgress: (sentBytes: number) => void;
}

export interface HttpReply {
  status: number;
  bodyText: string;
}

/** Captured media in app storage: the documents directory on a phone, IndexedDB in a browser. */
export interface MediaFiles {
  hasMedia(media: LocalMedia): Promise<boolean>;
  openMedia(media: LocalMedia): Promise<OpenedMedia>;
  deleteMedia(media: LocalMedia): Promise<void>;
  listFiles(): Promise<StoredFile[]>;
  /** Resolves for every HTTP status; rejects on a network failure or a stalled transfer. */
  uploadChunk(upload: ChunkUpload): Promise<HttpReply>;
}

/** An upload fails after this long without progress or a reply. The server may take 2 minutes over a last chunk. */
export const UPLOAD_STALL_TIMEOUT_MS = 130_000;
