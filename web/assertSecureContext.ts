import { getRootElement } from './pageElements';

/** Drafts need Web Locks and `crypto.randomUUID`, which a page on plain HTTP has only at localhost. */
export function assertSecureContext(): void {
  if (!isSecureContext) {
    getRootElement().textContent =
      'This page needs a secure connection. Open it with an https:// address.';
    throw new Error(`origin=${location.origin} is not a secure context`);
  }
}
