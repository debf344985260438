import { formatDuration, LIMITS } from '@inkfield/core';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button, { type ButtonProps } from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import EditorDialog from '../../../media/EditorDialog';
import { SPACING } from '../../../theme';
import type { CaptureKind } from '../../capture';
import { captureVideoFrame } from '../canvasImage';
import { useVideoRecorder } from './useVideoRecorder';

export type CameraResult = Blob | 'switchCamera' | null;

interface CameraDialogProps {
  kind: CaptureKind;
  stream: MediaStream;
  canSwitchCamera: boolean;
  onResult: (result: CameraResult | Promise<Blob>) => void;
}

export default function CameraDialog({
  kind,
  stream,
  canSwitchCamera,
  onResult,
}: CameraDialogProps) {
  // Set while the preview shows a frame.
  const [preview, setPreview] = useState<HTMLVideoElement>();
  const { elapsedSec, startRecording, stopRecording } = useVideoRecorder(
    stream,
    onResult,
  );
  const isRecording = elapsedSec !== null;
  const attachStream = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) {
        video.srcObject = stream;
      }
    },
    [stream],
  );

  function switchCamera(): void {
    setPreview(undefined);
    onResult('switchCamera');
  }

  function getShutterProps(): ButtonProps {
    if (kind === 'photo') {
      return {
        icon: 'camera',
        label: 'Capture',
        onPress: () => preview && onResult(captureVideoFrame(preview)),
      };
    }
    return isRecording
      ? {
          variant: 'destructive',
          icon: 'stop',
          label: 'Stop recording',
          onPress: stopRecording,
        }
      : { icon: 'video', label: 'Start recording', onPress: startRecording };
  }

  return (
    <EditorDialog
      title="Camera"
      unsavedWorkName={isRecording ? 'recording' : undefined}
      onClose={() => onResult(null)}
      primaryAction={
        kind === 'video' && (
          <AppText
            role="timer"
            variant="strong"
            color={isRecording ? 'error' : 'onSurfaceVariant'}
            style={styles.timer}
          >
            {`${formatDuration(elapsedSec ?? 0)} / ${formatDuration(LIMITS.videoDurationSec)}`}
          </AppText>
        )
      }
      tools={
        <Row>
          <Button isLarge disabled={!preview} {...getShutterProps()} />
          {canSwitchCamera && (
            <IconButton
              icon="switchCamera"
              label="Switch camera"
              disabled={isRecording}
              onPress={switchCamera}
            />
          )}
        </Row>
      }
    >
      <video
        ref={attachStream}
        aria-label="Camera preview"
        autoPlay
        muted
        playsInline
        onLoadedData={event => setPreview(event.currentTarget)}
        style={{ flex: '1 1 0', minHeight: 0, width: '100%' }}
      />
    </EditorDialog>
  );
}

const styles = StyleSheet.create({
  timer: { paddingHorizontal: SPACING.sm, fontVariant: ['tabular-nums'] },
});
