/** Returns the number of drafts and pending responses that the Queue screen lists. */
export function useUnsentCount(): number {
  return 0;
}
