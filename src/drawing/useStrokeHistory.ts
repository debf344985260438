import { useState } from 'react';
import type { Stroke } from './strokes';

const NO_STROKES: readonly Stroke[] = [];

interface StrokeHistory {
  strokes: readonly Stroke[];
  canUndo: boolean;
  addStroke: (stroke: Stroke) => void;
  clearStrokes: () => void;
  /** Reverts the last stroke or the last Clear. */
  undoChange: () => void;
}

export function useStrokeHistory(): StrokeHistory {
  const [states, setStates] = useState<(readonly Stroke[])[]>([]);
  return {
    strokes: states.at(-1) ?? NO_STROKES,
    canUndo: states.length > 0,
    addStroke: stroke =>
      setStates(previous => [
        ...previous,
        [...(previous.at(-1) ?? NO_STROKES), stroke],
      ]),
    clearStrokes: () => setStates(previous => [...previous, NO_STROKES]),
    undoChange: () => setStates(previous => previous.slice(0, -1)),
  };
}
