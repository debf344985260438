import { LIMITS } from '@inkfield/core';
import {
  CaptureError,
  PermissionDeniedError,
  type CaptureKind,
} from '../../capture';

const PREFERRED_SIZES = {
  photo: {
    width: LIMITS.photoLongSidePx,
    height: LIMITS.photoLongSidePx * 0.75,
  },
  video: { width: 1280, height: 720 },
};

/** Opens the camera `deviceId`, or else the rear one. */
export async function openCameraStream(
  kind: CaptureKind,
  deviceId?: string,
): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: kind === 'video',
      video: {
        ...PREFERRED_SIZES[kind],
        ...(deviceId
          ? { deviceId: { exact: deviceId } }
          : { facingMode: 'environment' }),
      },
    });
  } catch (error) {
    const deviceNames = kind === 'video' ? 'camera or microphone' : 'camera';
    throw error instanceof DOMException && error.name === 'NotAllowedError'
      ? new PermissionDeniedError(
          `Access to the ${deviceNames} is blocked. Allow it in the site settings beside the address bar, or pick from your library.`,
        )
      : new CaptureError(
          `The ${deviceNames} is missing or in use by another app. You can pick from your library instead.`,
        );
  }
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

/** The list is complete only after the user has allowed the camera. */
export async function listCameraIds(): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(({ kind }) => kind === 'videoinput')
    .map(({ deviceId }) => deviceId);
}
