import type { ResponseSummary } from './response';

export interface ResponseListItem extends ResponseSummary {
  /** The start of the first text or choice answer, which tells anonymous responses apart. */
  previewText: string | null;
}

export const EXPORT_FORMATS = ['csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface RemoteFile {
  /** An absolute URL that needs no request header. */
  url: string;
  fileName: string;
  mimeType: string;
}
