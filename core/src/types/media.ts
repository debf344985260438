export const MEDIA_KINDS = [
  'photo',
  'annotatedPhoto',
  'video',
  'signature',
] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type UploadState = 'pending' | 'uploaded' | 'failed';

export interface UploadStatus {
  id: string;
  uploadState: UploadState;
  receivedBytes: number;
}

/** `url` and `thumbnailUrl` are absolute and need no request header. */
export interface Media {
  id: string;
  ownerResponseId: string;
  kind: MediaKind;
  url: string;
  /** A reduced image, or a video's poster; null for a video without a poster. */
  thumbnailUrl: string | null;
  publicId: string;
  mimeType: string;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  bytes: number;
  uploadState: UploadState;
}
