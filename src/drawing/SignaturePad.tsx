import { LIMITS, normalizeText } from '@inkfield/core';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import TextField from '../components/TextField';
import EditorDialog from '../media/EditorDialog';
import type { LocalMedia } from '../platform/mediaFiles';
import { defineStyles, PRINT_COLORS, RADII, SPACING } from '../theme';
import DrawingSurface from './DrawingSurface';
import { BASELINE, SIGNATURE_PEN, SIGNATURE_SIZE } from './signatureStyle';
import type { Drawing } from './strokes';
import { useDrawingSave } from './useDrawingSave';
import { useStrokeHistory } from './useStrokeHistory';

interface SignaturePadProps {
  onAccept: (signature: LocalMedia) => void;
  onClose: () => void;
}

export default function SignaturePad({ onAccept, onClose }: SignaturePadProps) {
  const styles = useStyles();
  const { strokes, addStroke, clearStrokes } = useStrokeHistory();
  const [isTyping, setIsTyping] = useState(false);
  const [nameText, setNameText] = useState('');
  const [wasRefused, setWasRefused] = useState(false);
  const { isSaving, errorMessage, saveDrawing } = useDrawingSave(onAccept);

  const drawing: Drawing = isTyping
    ? { size: SIGNATURE_SIZE, strokes: [], typedName: normalizeText(nameText) }
    : { size: SIGNATURE_SIZE, strokes };
  const isEmpty = drawing.strokes.length === 0 && !drawing.typedName;
  const refusalMessage = isTyping
    ? 'Type your name before you accept.'
    : 'Sign on the line before you accept.';
  const message = wasRefused && isEmpty ? refusalMessage : errorMessage;

  function acceptSignature(): void {
    setWasRefused(isEmpty);
    if (!isEmpty && !isSaving) {
      saveDrawing(drawing);
    }
  }

  function clearSignature(): void {
    setWasRefused(false);
    if (isTyping) {
      setNameText('');
    } else {
      clearStrokes();
    }
  }

  return (
    <EditorDialog
      title="Signature"
      isCompact
      unsavedWorkName={strokes.length > 0 || nameText ? 'signature' : undefined}
      onClose={onClose}
      primaryAction={
        <Button label="Accept" isLoading={isSaving} onPress={acceptSignature} />
      }
      tools={
        <>
          <Button
            variant="text"
            icon="erase"
            label="Clear"
            onPress={clearSignature}
          />
          <Button
            variant="text"
            icon={isTyping ? 'signature' : 'shortText'}
            label={isTyping ? 'Draw instead' : 'Type instead'}
            onPress={() => setIsTyping(!isTyping)}
          />
        </>
      }
    >
      <View style={styles.content}>
        {isTyping && (
          <TextField
            label="Your full name"
            autoFocus
            autoComplete="name"
            autoCapitalize="words"
            maxLength={LIMITS.nameLength}
            value={nameText}
            onChangeText={setNameText}
            onSubmitEditing={acceptSignature}
          />
        )}
        <DrawingSurface
          label="Signature area"
          {...drawing}
          pen={SIGNATURE_PEN}
          onStroke={addStroke}
          style={[styles.surface, isTyping && styles.preview]}
        >
          <View style={styles.pad} />
          <View style={styles.baseline} />
          {!!message && (
            <Banner tone="error" message={message} style={styles.banner} />
          )}
        </DrawingSurface>
      </View>
    </EditorDialog>
  );
}

const useStyles = defineStyles(palette => ({
  content: { flexShrink: 1, gap: SPACING.sm, paddingHorizontal: 12 },
  surface: {
    flexShrink: 1,
    width: '100%',
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
  },
  preview: { pointerEvents: 'none' },
  pad: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.input,
    backgroundColor: PRINT_COLORS.background,
  },
  baseline: {
    position: 'absolute',
    top: `${(100 * BASELINE.y) / SIGNATURE_SIZE.height}%`,
    left: `${(100 * BASELINE.x) / SIGNATURE_SIZE.width}%`,
    width: `${(100 * BASELINE.width) / SIGNATURE_SIZE.width}%`,
    height: 1,
    backgroundColor: palette.outline,
  },
  // Out of the layout, so that the pad does not move between two strokes when the message goes.
  banner: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
  },
}));
