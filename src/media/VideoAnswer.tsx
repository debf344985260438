import { formatBytes, formatDuration, type Media } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Row from '../components/Row';
import type { AnswerViewProps } from '../questions/types';
import { SPACING } from '../theme';
import DownloadButton from './DownloadButton';
import { getFileExtension } from './fileExtension';
import MediaFrame from './MediaFrame';
import VideoPlayer from './VideoPlayer';

function RemoteVideo({ media, label }: { media: Media; label: string }) {
  // A refetch signs a new URL, which would restart playback, so it is taken only after a failure.
  const [playback, setPlayback] = useState({
    uri: media.url,
    hasFailed: false,
  });
  const restartPlayback = () =>
    setPlayback({ uri: media.url, hasFailed: false });
  if (playback.hasFailed && playback.uri !== media.url) {
    restartPlayback();
  }
  return playback.hasFailed ? (
    <Banner
      icon="video"
      message="This video cannot be played here. Check your connection, or download it to watch in another app."
    >
      <Button variant="text" label="Retry" onPress={restartPlayback} />
    </Banner>
  ) : (
    <MediaFrame media={media}>
      <VideoPlayer
        uri={playback.uri}
        posterUri={media.thumbnailUrl ?? undefined}
        posterCacheKey={`${media.id}/thumbnail`}
        label={label}
        onError={() => setPlayback({ ...playback, hasFailed: true })}
      />
    </MediaFrame>
  );
}

export default function VideoAnswer({
  question,
  answers,
  onOpenImage,
}: AnswerViewProps) {
  const media = answers[0]?.media;
  const hasScript = !!onOpenImage;
  return (
    media && (
      <View style={styles.answer}>
        <RemoteVideo key={media.id} media={media} label={question.label} />
        {!hasScript && (
          <AppText variant="hint" color="onSurfaceVariant">
            If this video does not play here, download it to watch in another
            app.
          </AppText>
        )}
        <Row>
          <AppText variant="hint" color="onSurfaceVariant">
            {`${formatDuration(media.durationSec ?? 0)} · ${formatBytes(media.bytes)}`}
          </AppText>
          <DownloadButton
            file={{
              url: media.url,
              mimeType: media.mimeType,
              fileName: `video.${getFileExtension(media.mimeType)}`,
            }}
          />
        </Row>
      </View>
    )
  );
}

const styles = StyleSheet.create({ answer: { gap: SPACING.xs } });
