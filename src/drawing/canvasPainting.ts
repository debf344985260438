import {
  BASELINE,
  fitFontSize,
  SIGNATURE_PEN,
  TYPED_NAME_FONT_FAMILIES,
} from './signatureStyle';
import type { Stroke } from './strokes';

export function getCanvasContext(
  canvas: HTMLCanvasElement | null,
): CanvasRenderingContext2D {
  const context = canvas?.getContext('2d');
  if (!context) {
    throw new Error('canvas has no 2D context');
  }
  return context;
}

export function paintStrokes(
  context: CanvasRenderingContext2D,
  strokes: readonly Stroke[],
): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { color, width, path } of strokes) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(new Path2D(path));
  }
}

export function paintTypedName(
  context: CanvasRenderingContext2D,
  name: string,
): void {
  const setFontSize = (fontSize: number) => {
    context.font = `italic ${fontSize}px ${TYPED_NAME_FONT_FAMILIES.join()}`;
  };
  setFontSize(
    fitFontSize(fontSize => {
      setFontSize(fontSize);
      return context.measureText(name).width;
    }),
  );
  context.fillStyle = SIGNATURE_PEN.color;
  context.textAlign = 'center';
  context.fillText(name, BASELINE.x + BASELINE.width / 2, BASELINE.y);
}
