import { createRoot } from 'react-dom/client';
import type { CaptureKind } from '../../capture';
import CameraDialog, { type CameraResult } from './CameraDialog';
import { listCameraIds, openCameraStream, stopStream } from './cameraStream';

// The button can be pressed again while the browser asks for permission.
let isOpen = false;

/** The browser's counterpart of a phone's camera app, in its own React root. Resolves with null if cancelled. */
export async function openCameraDialog(
  kind: CaptureKind,
): Promise<Blob | null> {
  if (isOpen) {
    return null;
  }
  isOpen = true;
  const root = createRoot(document.createElement('div'));

  async function runCamera(deviceId?: string): Promise<Blob | null> {
    const stream = await openCameraStream(kind, deviceId);
    const cameraIds = await listCameraIds();
    const cameraIndex = cameraIds.indexOf(
      stream.getVideoTracks()[0]?.getSettings().deviceId ?? '',
    );
    const result = await new Promise<CameraResult>(resolve =>
      root.render(
        <CameraDialog
          kind={kind}
          stream={stream}
          canSwitchCamera={cameraIds.length > 1}
          onResult={resolve}
        />,
      ),
    ).finally(() => stopStream(stream));
    return result === 'switchCamera'
      ? runCamera(cameraIds[(cameraIndex + 1) % cameraIds.length])
      : result;
  }

  try {
    return await runCamera();
  } finally {
    root.unmount();
    isOpen = false;
  }
}
