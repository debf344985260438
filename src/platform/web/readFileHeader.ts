import { PermissionDeniedError } from '../capture';

const HEADER_BYTES = 12;

/** Returns the start of `file` as text. The system can withhold a picked file, which is a browser's "library denied". */
export function readFileHeader(file: Blob): Promise<string> {
  return file
    .slice(0, HEADER_BYTES)
    .text()
    .catch(() => {
      throw new PermissionDeniedError(
        'The browser could not open this file. Allow it to use photos and files in your device’s settings, then pick the file again.',
      );
    });
}
