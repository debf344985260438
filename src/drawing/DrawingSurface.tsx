import type { Size } from '@inkfield/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import StrokeCanvas, { type StrokeCanvasProps } from './StrokeCanvas';

interface DrawingSurfaceProps extends Omit<StrokeCanvasProps, 'scale'> {
  /** Sets the space that the drawing is fitted into. */
  style: StyleProp<ViewStyle>;
  /** The background, which fills the drawing. */
  children: ReactNode;
}

export default function DrawingSurface({
  style,
  children,
  ...canvasProps
}: DrawingSurfaceProps) {
  const { width, height } = canvasProps.size;
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return (
    <View
      testID="drawing-surface"
      style={[styles.surface, style]}
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {scale > 0 && (
        <View
          style={[
            styles.drawing,
            { width: width * scale, height: height * scale },
          ]}
        >
          {children}
          <StrokeCanvas scale={scale} {...canvasProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
