import { LIMITS, MEGABYTE } from '@inkfield/core';
import { createLazyComponent } from '../media/createLazyComponent';
import MediaGroup from '../media/MediaGroup';
import MediaPicker from '../media/MediaPicker';
import { createMediaValue } from '../media/mediaValue';
import VideoAnswer from '../media/VideoAnswer';
import type { QuestionInputProps, QuestionView } from './types';

const VideoAttachment = createLazyComponent(
  () => import('../media/VideoAttachment'),
);

function VideoInput({ values, onChange, accessibility }: QuestionInputProps) {
  const media = values[0]?.localMedia;
  return (
    <MediaGroup {...accessibility}>
      {media && <VideoAttachment media={media} onRemove={() => onChange([])} />}
      <MediaPicker
        kind="video"
        cameraLabel={media ? 'Record again' : 'Record video'}
        hint={`Up to ${LIMITS.videoDurationSec / 60} minutes and ${LIMITS.videoBytes / MEGABYTE} MB`}
        maxCount={1}
        onStored={video => onChange([createMediaValue(video)])}
      />
    </MediaGroup>
  );
}

export const videoView: QuestionView = {
  title: 'Video',
  icon: 'video',
  Input: VideoInput,
  AnswerView: VideoAnswer,
};
