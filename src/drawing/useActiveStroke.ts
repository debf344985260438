import { useRef, useState } from 'react';
import {
  extendPath,
  type Pen,
  type Point,
  type SmoothPath,
  type Stroke,
} from './strokes';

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
  const pathRef = useRef<SmoothPath>(null);
  const [activeStroke, setActiveStroke] = useState<Stroke>();
  const buildStroke = (): Stroke | undefined =>
    pathRef.current ? { ...pen, path: pathRef.current.data } : undefined;
  return {
    activeStroke,
    extendStroke(viewPoints) {
      for (const { x, y } of viewPoints) {
        pathRef.current = extendPath(pathRef.current, {
          x: x / scale,
          y: y / scale,
        });
      }
      setActiveStroke(buildStroke());
    },
    endStroke() {
      const stroke = buildStroke();
      if (stroke) {
        onStroke(stroke);
        pathRef.current = null;
        setActiveStroke(undefined);
      }
    },
  };
}
