import type { VideoPlayerProps } from './VideoPlayer';

export default function VideoPlayer({
  uri,
  posterUri,
  label,
  onError,
}: VideoPlayerProps) {
  return (
    <video
      src={uri}
      poster={posterUri}
      aria-label={label}
      controls
      playsInline
      preload="metadata"
      onError={onError}
      // A browser without the video codec plays only the sound, and reports no error.
      onLoadedMetadata={event =>
        event.currentTarget.videoWidth === 0 && onError()
      }
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        outlineOffset: -2,
      }}
    />
  );
}
