import type { RecordAnswer, RecordEntry } from '@inkfield/core';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import { createLazyComponent } from '../media/createLazyComponent';
import EditorModal from '../media/EditorModal';
import { DARK_PALETTE, SPACING } from '../theme';

const ZoomableImage = createLazyComponent(() => import('./ZoomableImage'));

const INDEX_STEP_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

function useArrowKeys(onStep: (step: number) => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      return;
    }
    const handleKey = ({ key }: KeyboardEvent): void => {
      const step = INDEX_STEP_BY_KEY[key];
      if (step) {
        onStep(step);
      }
    };
    addEventListener('keydown', handleKey);
    return () => removeEventListener('keydown', handleKey);
  }, [onStep]);
}

interface PhotoViewerProps {
  entries: readonly RecordEntry[];
  mediaId?: string;
  onSelect: (answer: RecordAnswer) => void;
  onClose: () => void;
}

/** Shows the image `mediaId` full screen, and steps through the other images of `entries`. */
export default function PhotoViewer({
  entries,
  mediaId,
  onSelect,
  onClose,
}: PhotoViewerProps) {
  const images = entries.flatMap(({ question, answers }) =>
    answers.flatMap(answer =>
      answer.media?.mimeType.startsWith('image/')
        ? [{ label: question.label, answer, media: answer.media }]
        : [],
    ),
  );
  const index = images.findIndex(({ media }) => media.id === mediaId);
  const selectAdjacentImage = (step: number): void => {
    const adjacentImage = images.at((index + step) % images.length);
    if (adjacentImage) {
      onSelect(adjacentImage.answer);
    }
  };
  useArrowKeys(selectAdjacentImage);

  const image = images[index];
  if (!image) {
    return null;
  }
  const { label, answer, media } = image;
  return (
    <EditorModal
      title="Photo viewer"
      isDark
      hasUnsavedWork={false}
      backdropColor={DARK_PALETTE.background}
      onClose={onClose}
    >
      <View style={styles.viewer}>
        <View style={styles.bar}>
          <AppText
            variant="section"
            headingLevel={2}
            numberOfLines={2}
            style={styles.title}
          >
            {label}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ZoomableImage
          key={media.id}
          uri={media.url}
          cacheKey={media.id}
          alt={answer.textValue ?? label}
        />
        {!!answer.textValue && (
          <AppText isCentered numberOfLines={4} style={styles.caption}>
            {answer.textValue}
          </AppText>
        )}
        {images.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevronLeft"
              label="Previous photo"
              onPress={() => selectAdjacentImage(-1)}
            />
            <AppText role="status" variant="hint" color="onSurfaceVariant">
              {`${index + 1} of ${images.length}`}
            </AppText>
            <IconButton
              icon="chevronRight"
              label="Next photo"
              onPress={() => selectAdjacentImage(1)}
            />
          </View>
        )}
      </View>
    </EditorModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
