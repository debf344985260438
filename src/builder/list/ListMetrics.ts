interface ItemLayout {
  index: number;
  offset: number;
  length: number;
}

/**
 * Supplies `getItemLayout` for rows of varying height, from the heights measured so far. Without it,
 * a virtualized list must render every row above the one that it scrolls to.
 */
export class ListMetrics {
  private readonly heights = new Map<number | null, number>();
  private cache: { keys: ArrayLike<number>; offsets: number[] } | null = null;

  constructor(private readonly estimatedHeight: number) {}

  /** `key` is null for the list's header. */
  recordHeight(key: number | null, height: number): void {
    // A screen that is covered by another measures as 0 in a browser.
    if (height > 0 && height !== this.heights.get(key)) {
      this.heights.set(key, height);
      this.cache = null;
    }
  }

  private getHeight(key: number | null): number {
    return this.heights.get(key) ?? this.estimatedHeight;
  }

  readonly getItemLayout = (
    keys: ArrayLike<number> | null | undefined,
    index: number,
  ): ItemLayout => {
    if (keys && this.cache?.keys !== keys) {
      let endOffset = 0;
      const offsets = [null, ...Array.from(keys)].map(
        key => (endOffset += this.getHeight(key)),
      );
      this.cache = { keys, offsets };
    }
    const offset = this.cache?.offsets[index] ?? 0;
    const endOffset = this.cache?.offsets[index + 1] ?? offset;
    return { index, offset, length: endOffset - offset };
  };
}
