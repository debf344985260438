import type { Size } from '@inkfield/core';
import type { FileContent } from '../../media/fileContent';

export interface ProcessedFile extends Size {
  content: FileContent;
  mimeType: string;
  /** Without the dot. */
  extension: string;
  durationSec: number | null;
}

export interface ProcessedMedia {
  file: ProcessedFile;
  /** A JPEG; null for a video without a readable poster, and for a photo that is reduced on request. */
  thumbnail: Buffer | null;
}

/** An error's class does not survive the process boundary, so a refusal is a result. */
export type TaskResult<Output> =
  { output: Output } | { refusalMessage: string };
