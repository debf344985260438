import { LIMITS } from '@inkfield/core';
import { useRef, useState } from 'react';

/** H.264 first, since it plays everywhere. Chromium fills a bare `video/mp4` with VP9. */
const PREFERRED_MIME_TYPES = [
  'video/mp4;codecs=avc1,mp4a.40.2',
  'video/mp4;codecs=avc1,opus',
  'video/webm;codecs=vp8,opus',
];
const VIDEO_BITS_PER_SECOND = 2_500_000;
/** Each slice becomes a Blob, which the browser can keep on disk. */
const SLICE_MS = 1000;
const TIMER_INTERVAL_MS = 100;
/** Just under the limit, since a timer can fire late. */
const MAX_RECORDING_SEC = LIMITS.videoDurationSec - 0.5;

interface VideoRecorder {
  /** Null until recording starts. */
  elapsedSec: number | null;
  startRecording: () => void;
  stopRecording: () => void;
}

/** `onRecorded` also gets the clip when the time is up or the camera is disconnected. */
export function useVideoRecorder(
  stream: MediaStream,
  onRecorded: (clip: Blob) => void,
): VideoRecorder {
  const recorderRef = useRef<MediaRecorder>(null);
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);

  function startRecording(): void {
    const recorder = new MediaRecorder(stream, {
      mimeType: PREFERRED_MIME_TYPES.find(type =>
        MediaRecorder.isTypeSupported(type),
      ),
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    });
    recorder.start(SLICE_MS);
    const startTime = performance.now();
    const timer = setInterval(() => {
      const seconds = (performance.now() - startTime) / 1000;
      setElapsedSec(Math.floor(seconds));
      if (seconds >= MAX_RECORDING_SEC) {
        recorder.stop();
      }
    }, TIMER_INTERVAL_MS);
    const slices: Blob[] = [];
    recorder.ondataavailable = ({ data }) => slices.push(data);
    recorder.onstop = () => {
      clearInterval(timer);
      onRecorded(new Blob(slices));
    };
    stream
      .getVideoTracks()[0]
      ?.addEventListener('ended', () => recorder.stop());
    recorderRef.current = recorder;
    setElapsedSec(0);
  }

  return {
    elapsedSec,
    startRecording,
    stopRecording: () => recorderRef.current?.stop(),
  };
}
