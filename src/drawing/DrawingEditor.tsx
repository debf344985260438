import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EditorDialog from '../media/EditorDialog';
import LocalImage from '../media/LocalImage';
import type { LocalMedia } from '../platform/mediaFiles';
import { SPACING } from '../theme';
import DrawingSurface from './DrawingSurface';
import PenPicker, { PEN_COLORS } from './PenPicker';
import { useDrawingSave } from './useDrawingSave';
import { useStrokeHistory } from './useStrokeHistory';

/** Relative to the photo's long side, so that a line looks alike at every resolution. */
const PEN_WIDTH_RATIO = 1 / 120;

interface DrawingEditorProps {
  photo: LocalMedia;
  /** Receives a new image; `photo` is unchanged. */
  onSave: (annotatedPhoto: LocalMedia) => void;
  onClose: () => void;
}

export default function DrawingEditor({
  photo,
  onSave,
  onClose,
}: DrawingEditorProps) {
  const [size] = useState({
    width: photo.width ?? 1,
    height: photo.height ?? 1,
  });
  const [color, setColor] = useState(PEN_COLORS.Red);
  const { strokes, canUndo, addStroke, clearStrokes, undoChange } =
    useStrokeHistory();
  const { isSaving, errorMessage, saveDrawing } = useDrawingSave(onSave);
  const hasStrokes = strokes.length > 0;
  return (
    <EditorDialog
      title="Draw on photo"
      unsavedWorkName={hasStrokes ? 'drawing' : undefined}
      onClose={onClose}
      primaryAction={
        <Button
          label="Save"
          isLoading={isSaving}
          onPress={
            hasStrokes ? () => saveDrawing({ size, strokes, photo }) : onClose
          }
        />
      }
      tools={
        <>
          <PenPicker color={color} onChange={setColor} />
          <Button
            variant="text"
            label="Undo"
            disabled={!canUndo}
            onPress={undoChange}
          />
          <Button
            variant="text"
            label="Clear"
            disabled={!hasStrokes}
            onPress={clearStrokes}
          />
        </>
      }
    >
      <DrawingSurface
        label="Drawing area"
        size={size}
        strokes={strokes}
        pen={{
          color,
          width: Math.max(size.width, size.height) * PEN_WIDTH_RATIO,
        }}
        onStroke={addStroke}
        style={styles.fill}
      >
        <LocalImage media={photo} alt="Photo to draw on" style={styles.fill} />
      </DrawingSurface>
      {!!errorMessage && (
        <Banner tone="error" message={errorMessage} style={styles.banner} />
      )}
    </EditorDialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { margin: SPACING.sm },
});
