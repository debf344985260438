import type { Size } from '@inkfield/core';
import type { LocalMedia } from '../platform/mediaFiles';

/** In image pixels, so that a stroke does not depend on the size of the screen. */
export interface Point {
  x: number;
  y: number;
}

export interface Pen {
  color: string;
  /** In image pixels. */
  width: number;
}

export interface Stroke extends Pen {
  /** SVG path data, which both Skia and the 2D canvas parse. */
  path: string;
}

/** An annotated photo, or without `photo` a signature on white. */
export interface Drawing {
  size: Size;
  strokes: readonly Stroke[];
  photo?: LocalMedia;
  typedName?: string;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Joins `points` with quadratic curves through their midpoints. One point gives a dot. */
export function buildSmoothPath(points: readonly Point[]): string {
  return points
    .map((point, index) => {
      if (index === 0) {
        // The 2D canvas drops a segment of zero length, and its round cap with it.
        return `M${formatPoint(point)}l0.1 0`;
      }
      const next = points[index + 1];
      if (!next) {
        return `L${formatPoint(point)}`;
      }
      const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
      return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}
