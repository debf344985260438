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

export interface SmoothPath {
  /** SVG path data. */
  data: string;
  /** The start of `data` that later points leave unchanged. */
  prefix: string;
  /** Absent while the path is a dot. */
  endPoint?: Point;
}

/** Joins points with quadratic curves through their midpoints, in constant time for each. One point gives a dot. */
export function extendPath(path: SmoothPath | null, point: Point): SmoothPath {
  if (!path) {
    // The 2D canvas drops a segment of zero length, and its round cap with it.
    const dot = `M${formatPoint(point)}l0.1 0`;
    return { data: dot, prefix: dot };
  }
  const { endPoint } = path;
  let { prefix } = path;
  if (endPoint) {
    const midpoint = {
      x: (endPoint.x + point.x) / 2,
      y: (endPoint.y + point.y) / 2,
    };
    prefix += `Q${formatPoint(endPoint)} ${formatPoint(midpoint)}`;
  }
  return { data: `${prefix}L${formatPoint(point)}`, prefix, endPoint: point };
}
