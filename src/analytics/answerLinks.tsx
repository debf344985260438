import {
  describeAnswerSource,
  formatDuration,
  getAnswerText,
  type AnalyticsAnswer,
  type QuestionAnalytics,
} from '@inkfield/core';
import { useLinkProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppIcon from '../components/AppIcon';
import AppImage from '../components/AppImage';
import AppText from '../components/AppText';
import Touchable, { type TouchableProps } from '../components/Touchable';
import { defineStyles, PRINT_COLORS, RADII, SPACING } from '../theme';

interface AnswerLinkProps {
  question: QuestionAnalytics;
  answer: AnalyticsAnswer;
}

function ResponseLink({
  responseId,
  ...touchableProps
}: TouchableProps & { responseId: string }) {
  const link = useLinkProps({
    screen: 'ResponseDetail',
    params: { responseId },
  });
  return <Touchable {...link} {...touchableProps} />;
}

export function TextAnswerLink({ question, answer }: AnswerLinkProps) {
  const styles = useStyles();
  return (
    <ResponseLink responseId={answer.responseId} style={styles.textLink}>
      <View style={styles.text}>
        <AppText numberOfLines={6}>{getAnswerText(question, answer)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {describeAnswerSource(answer)}
        </AppText>
      </View>
      <AppIcon name="chevronRight" size={20} />
    </ResponseLink>
  );
}

export function ThumbnailLink({ answer }: AnswerLinkProps) {
  const styles = useStyles();
  const { media, textValue: caption } = answer;
  if (!media) {
    return null;
  }
  const duration =
    media.durationSec !== null && formatDuration(media.durationSec);
  const label = [duration, caption, describeAnswerSource(answer)]
    .filter(Boolean)
    .join(' · ');
  const isSignature = media.kind === 'signature';
  return (
    <ResponseLink
      responseId={answer.responseId}
      aria-label={label}
      style={styles.thumbnailLink}
    >
      <View style={[styles.frame, isSignature && styles.signatureFrame]}>
        {media.thumbnailUrl ? (
          <AppImage
            uri={media.thumbnailUrl}
            cacheKey={`${media.id}:thumbnail`}
            alt={label}
            fit={isSignature ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <AppIcon name="video" />
        )}
        {!!duration && (
          <View style={styles.duration}>
            <AppIcon name="play" color="onSurface" size={12} isFilled />
            <AppText variant="caption">{duration}</AppText>
          </View>
        )}
      </View>
      {!!caption && (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </ResponseLink>
  );
}

const useStyles = defineStyles(palette => ({
  textLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: palette.background,
  },
  text: { flex: 1 },
  thumbnailLink: {
    width: '33.33%',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.input,
  },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.outlineVariant,
    borderRadius: RADII.chip,
    backgroundColor: palette.surfaceVariant,
  },
  signatureFrame: { backgroundColor: PRINT_COLORS.background },
  duration: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
    backgroundColor: palette.surface,
  },
}));
