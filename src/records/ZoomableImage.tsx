import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import AppImage, { type AppImageProps } from '../components/AppImage';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

export type ZoomableImageProps = Omit<AppImageProps, 'style'>;

/** Zooms with a pinch or a double tap, and pans within the image. */
export default function ZoomableImage(props: ZoomableImageProps) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  const setZoom = (scale: number, x: number, y: number): void => {
    'worklet';
    const maxX = (viewport.get().width * (scale - 1)) / 2;
    const maxY = (viewport.get().height * (scale - 1)) / 2;
    zoom.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };
  const scaleAroundPoint = (
    requestedScale: number,
    pointX: number,
    pointY: number,
  ): void => {
    'worklet';
    const { scale, x, y } = zoom.get();
    const nextScale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = nextScale / scale;
    const focalX = pointX - viewport.get().width / 2;
    const focalY = pointY - viewport.get().height / 2;
    setZoom(
      nextScale,
      focalX + (x - focalX) * ratio,
      focalY + (y - focalY) * ratio,
    );
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet';
        scaleAroundPoint(zoom.get().scale * scaleChange, focalX, focalY);
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        const { scale, x, y } = zoom.get();
        setZoom(scale, x + changeX, y + changeY);
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: ({ x, y }) => {
        'worklet';
        scaleAroundPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
      },
    }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // A modal is a separate native window, which needs its own gesture root.
  return (
    <GestureHandlerRootView style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => viewport.set(layout)}
          style={styles.viewport}
        >
          <Animated.View style={[styles.viewport, zoomStyle]}>
            <AppImage {...props} style={styles.viewport} />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
