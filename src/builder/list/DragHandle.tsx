import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import AppIcon from '../../components/AppIcon';
import { SIZES } from '../../theme';

const LONG_PRESS_DELAY_MS = 80;

/** Hidden from the keyboard and from screen readers, which use the move buttons. */
export default function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      // `onPressIn` of a quick tap fires after the release, and that drag would never end.
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={() => startDrag()}
      onPointerDown={({ nativeEvent }) =>
        nativeEvent.button === 0 && startDrag()
      }
      style={styles.handle}
    >
      <AppIcon name="drag" color="outline" size={20} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select<object>({
      web: { cursor: 'grab', touchAction: 'none' },
    }),
  },
});
