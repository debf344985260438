import { formatBytes, formatDuration } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Row from '../components/Row';
import type { LocalMedia } from '../platform/mediaFiles';
import { SPACING } from '../theme';
import MediaFrame from './MediaFrame';
import RemoveButton from './RemoveButton';
import { MISSING_MEDIA_MESSAGE, useOpenedMedia } from './useOpenedMedia';
import VideoPlayer from './VideoPlayer';

function VideoPreview({ media }: { media: LocalMedia }) {
  const openedMedia = useOpenedMedia(media);
  const [hasFailed, setHasFailed] = useState(false);
  if (openedMedia === null) {
    return <Banner tone="error" message={MISSING_MEDIA_MESSAGE} />;
  }
  if (hasFailed) {
    return (
      <Banner
        icon="video"
        message="Your video is attached. It cannot be previewed on this device."
      />
    );
  }
  return (
    <MediaFrame media={media}>
      {openedMedia && (
        <VideoPlayer
          uri={openedMedia.uri}
          posterUri={openedMedia.posterUri}
          label="Your video"
          onError={() => setHasFailed(true)}
        />
      )}
    </MediaFrame>
  );
}

interface VideoAttachmentProps {
  media: LocalMedia;
  onRemove: () => void;
}

export default function VideoAttachment({
  media,
  onRemove,
}: VideoAttachmentProps) {
  return (
    <View style={styles.attachment}>
      <VideoPreview key={media.id} media={media} />
      <Row style={styles.footer}>
        <AppText variant="hint" color="onSurfaceVariant">
          {`${formatDuration(media.durationSec ?? 0)} · ${formatBytes(media.bytes)}`}
        </AppText>
        <RemoveButton mediaName="video" onRemove={onRemove} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: SPACING.xs },
  footer: { justifyContent: 'space-between' },
});
