/** A browser announces `aria-live` regions itself. */
export function useAnnouncement(): void {}
