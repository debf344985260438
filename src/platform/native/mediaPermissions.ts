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
    'Access to the camera is turned off. Allow it in your device’s settings, or pick from your library.',
  microphone:
    'Access to the microphone is turned off. Allow it in your device’s settings, or pick from your library.',
  library:
    'Access to your library is turned off, so Inkfield cannot add your photos or videos. Allow it in your device’s settings.',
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
