import type { Size } from '@inkfield/core';
import type { TemporaryFile } from '../../media/temporaryFiles';

export interface ProcessedFile extends Size, TemporaryFile {
  mimeType: string;
  /** Without the dot. */
  extension: string;
  durationSec: number | null;
}

export interface ProcessedMedia {
  file: ProcessedFile;
  /** A JPEG; null for a video without a readable poster, and for a photo that is reduced on request. */
  thumbnail: TemporaryFile | null;
}

/** An error's class does not survive the process boundary, so a refusal is a result. */
export type TaskResult<Output> =
  { output: Output } | { refusalMessage: string };
