import { useRef, useState } from 'react';
import { buildSmoothPath, type Pen, type Point, type Stroke } from './strokes';

export interface StrokeInputProps {
  pen: Pen;
  /** View pixels per image pixel. */
  scale: number;
  onStroke: (stroke: Stroke) => void;
}

interface ActiveStroke {
  activeStroke: Stroke | undefined;
  /** Starts or continues the stroke. `viewPoints` are relative to the canvas, in view pixels. */
  extendStroke: (viewPoints: Point[]) => void;
  endStroke: () => void;
}

/** Holds the stroke under the pointer apart from the history, so that a move renders only the canvas. */
export function useActiveStroke({
  pen,
  scale,
  onStroke,
}: StrokeInputProps): ActiveStroke {
  const pointsRef = useRef<Point[]>([]);
  const [activeStroke, setActiveStroke] = useState<Stroke>();
  const buildStroke = (): Stroke => ({
    ...pen,
    path: buildSmoothPath(pointsRef.current),
  });
  return {
    activeStroke,
    extendStroke(viewPoints) {
      pointsRef.current.push(
        ...viewPoints.map(({ x, y }) => ({ x: x / scale, y: y / scale })),
      );
      setActiveStroke(buildStroke());
    },
    endStroke() {
      if (pointsRef.current.length > 0) {
        onStroke(buildStroke());
        pointsRef.current = [];
        setActiveStroke(undefined);
      }
    },
  };
}
