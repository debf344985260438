import { InvalidMediaError } from '@inkfield/core';
import { CaptureError } from '../platform/capture';

// A browser may cache a failed `import()` until the page is loaded again.
export const LOAD_FAILURE_MESSAGE =
  'Part of this page did not load. Check your connection, then retry or reload the page.';

/** Each platform reports a full disk with a different error, so every other failure gets that message. */
export function describeCaptureError(error: unknown): string {
  return error instanceof CaptureError || error instanceof InvalidMediaError
    ? error.message
    : 'This was not saved. Storage on this device may be full. Free some space and try again.';
}
