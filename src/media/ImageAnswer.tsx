import { StyleSheet, View } from 'react-native';
import AppImage from '../components/AppImage';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import type { AnswerViewProps } from '../questions/types';
import { RADII, SPACING } from '../theme';
import MediaFrame from './MediaFrame';

/** Shows a signature, or photos with their captions. */
export default function ImageAnswer({
  question,
  answers,
  onOpenImage,
}: AnswerViewProps) {
  return (
    <View style={styles.list}>
      {answers.map((answer, index) => {
        const { media, textValue } = answer;
        const alt =
          answers.length > 1
            ? `${question.label}, photo ${index + 1}`
            : question.label;
        return (
          media && (
            <View key={media.id} style={styles.item}>
              <MediaFrame
                media={media}
                overlay={
                  onOpenImage && (
                    <Touchable
                      aria-label={`Enlarge: ${alt}`}
                      onPress={() => onOpenImage(answer)}
                      style={styles.button}
                    />
                  )
                }
              >
                <AppImage
                  uri={media.url}
                  cacheKey={media.id}
                  alt={alt}
                  style={StyleSheet.absoluteFill}
                />
              </MediaFrame>
              {!!textValue && <AppText selectable>{textValue}</AppText>}
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  item: { gap: SPACING.xs },
  button: { position: 'absolute', inset: 0, borderRadius: RADII.chip },
});
