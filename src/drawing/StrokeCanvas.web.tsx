import {
  memo,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type PointerEvent,
} from 'react';
import {
  getCanvasContext,
  paintStrokes,
  paintTypedName,
} from './canvasPainting';
import type { StrokeCanvasProps, StrokeLayerProps } from './StrokeCanvas';
import type { Stroke } from './strokes';
import { useActiveStroke } from './useActiveStroke';

const LAYER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
const INPUT_STYLE: CSSProperties = {
  ...LAYER_STYLE,
  cursor: 'crosshair',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

/** Paints only the strokes that were appended, so the caller remounts it when another prop changes. */
const StrokeLayer = memo(function StrokeLayer({
  size,
  scale,
  strokes,
  typedName,
}: StrokeLayerProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const paintedStrokesRef = useRef<readonly Stroke[]>(null);
  const pixelScale = scale * devicePixelRatio;

  useLayoutEffect(() => {
    const context = getCanvasContext(canvasRef.current);
    const paintedStrokes = paintedStrokesRef.current;
    paintedStrokesRef.current = strokes;
    if (paintedStrokes?.every((stroke, index) => stroke === strokes[index])) {
      paintStrokes(context, strokes.slice(paintedStrokes.length));
      return;
    }
    context.setTransform(pixelScale, 0, 0, pixelScale, 0, 0);
    context.clearRect(0, 0, size.width, size.height);
    paintStrokes(context, strokes);
    if (typedName) {
      paintTypedName(context, typedName);
    }
  }, [size, pixelScale, strokes, typedName]);

  return (
    <canvas
      ref={canvasRef}
      width={Math.floor(size.width * pixelScale)}
      height={Math.floor(size.height * pixelScale)}
      style={LAYER_STYLE}
    />
  );
});

export default function StrokeCanvas({
  label,
  pen,
  onStroke,
  ...layerProps
}: StrokeCanvasProps) {
  const { size, scale, typedName } = layerProps;
  const { activeStroke, extendStroke, endStroke } = useActiveStroke({
    pen,
    scale,
    onStroke,
  });
  // A second finger or a resting palm does not join the stroke.
  const pointerIdRef = useRef<number>(null);

  function moveStroke(event: PointerEvent): void {
    if (event.pointerId === pointerIdRef.current) {
      const { left, top } = event.currentTarget.getBoundingClientRect();
      // Safari before 18.2 lacks getCoalescedEvents, and a pointerdown has none.
      const samples = event.nativeEvent.getCoalescedEvents?.() ?? [];
      extendStroke(
        (samples.length > 0 ? samples : [event]).map(
          ({ clientX, clientY }) => ({ x: clientX - left, y: clientY - top }),
        ),
      );
    }
  }

  function startStroke(event: PointerEvent): void {
    if (event.button === 0 && pointerIdRef.current === null) {
      pointerIdRef.current = event.pointerId;
      event.currentTarget.setPointerCapture(event.pointerId);
      moveStroke(event);
    }
  }

  function releasePointer(event: PointerEvent): void {
    if (event.pointerId === pointerIdRef.current) {
      pointerIdRef.current = null;
      endStroke();
    }
  }

  return (
    <div
      role="img"
      aria-label={label}
      style={INPUT_STYLE}
      onPointerDown={startStroke}
      onPointerMove={moveStroke}
      onPointerUp={releasePointer}
      onPointerCancel={releasePointer}
      onLostPointerCapture={releasePointer}
    >
      <div key={`${scale * devicePixelRatio} ${typedName}`}>
        <StrokeLayer {...layerProps} />
        <StrokeLayer
          size={size}
          scale={scale}
          strokes={activeStroke ? [activeStroke] : []}
        />
      </div>
    </div>
  );
}
