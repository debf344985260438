import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import { PermissionDeniedError } from '../capture';

const DENIAL_MESSAGES = {
  camera:
    'Inkfield may not use the camera. Allow it in your device’s settings, or pick from your library.',
  microphone:
    'Inkfield may not use the microphone. Allow it in your device’s settings, or pick from your library.',
  library:
    'Inkfield may not open your library. To add photos and videos, allow access to your photos or the camera in your device’s settings.',
};

type Resource = keyof typeof DENIAL_MESSAGES;

/** On Android the camera app records the sound, and the system's photo picker needs no permission. */
function getPermission(resource: Resource): Permission | undefined {
  const permissions: Partial<Record<Resource, Permission>> =
    Platform.OS === 'ios'
      ? {
          camera: PERMISSIONS.IOS.CAMERA,
          microphone: PERMISSIONS.IOS.MICROPHONE,
          library: PERMISSIONS.IOS.PHOTO_LIBRARY,
        }
      : { camera: PERMISSIONS.ANDROID.CAMERA };
  return permissions[resource];
}

export async function requirePermission(resource: Resource): Promise<void> {
  const permission = getPermission(resource);
  const status = permission && (await request(permission));
  if (status === RESULTS.DENIED || status === RESULTS.BLOCKED) {
    throw new PermissionDeniedError(DENIAL_MESSAGES[resource]);
  }
}
