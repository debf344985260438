import type { Size } from '@inkfield/core';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { memo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { paintStrokes, paintTypedName } from './skiaPainting';
import type { Stroke } from './strokes';
import { useActiveStroke, type StrokeInputProps } from './useActiveStroke';

export interface StrokeLayerProps {
  size: Size;
  scale: number;
  strokes: readonly Stroke[];
  typedName?: string;
}

export interface StrokeCanvasProps extends StrokeLayerProps, StrokeInputProps {
  label: string;
}

const StrokeLayer = memo(function StrokeLayer({
  scale,
  strokes,
  typedName,
}: StrokeLayerProps) {
  const picture = createPicture(canvas => {
    canvas.scale(scale, scale);
    paintStrokes(canvas, strokes);
    if (typedName) {
      paintTypedName(canvas, typedName);
    }
  });
  return (
    <View style={styles.layer}>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

export default function StrokeCanvas({
  label,
  pen,
  onStroke,
  ...layerProps
}: StrokeCanvasProps) {
  const { size, scale, strokes } = layerProps;
  const { activeStroke, extendStroke, endStroke } = useActiveStroke({
    pen,
    scale,
    onStroke,
  });
  const touchRef = useRef<GestureResponderEvent['nativeEvent']>(null);

  function startStroke({ nativeEvent }: GestureResponderEvent): void {
    touchRef.current = nativeEvent;
    extendStroke([{ x: nativeEvent.locationX, y: nativeEvent.locationY }]);
  }

  // On Android `locationX` is relative to whichever view is under the finger, so moves use `pageX`.
  function moveStroke({ nativeEvent }: GestureResponderEvent): void {
    const start = touchRef.current;
    const touch = nativeEvent.changedTouches.find(
      ({ identifier }) => identifier === start?.identifier,
    );
    if (start && touch) {
      extendStroke([
        {
          x: start.locationX + touch.pageX - start.pageX,
          y: start.locationY + touch.pageY - start.pageY,
        },
      ]);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={moveStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <StrokeLayer {...layerProps} />
      {/* The layers repaint independently, so the top one keeps the last stroke to avoid a flicker. */}
      <StrokeLayer
        size={size}
        scale={scale}
        strokes={activeStroke ? [activeStroke] : strokes.slice(-1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
