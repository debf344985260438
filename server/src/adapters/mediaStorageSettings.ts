import { object, type InferType } from 'yup';
import { requiredSetting } from '../config';
import { createDiskMediaStorage } from './diskMediaStorage';
import type { MediaStorage } from './mediaStorage';

export const mediaStorageSettingsSchema = object({
  MEDIA_DIRECTORY: requiredSetting,
});

export function createMediaStorage(
  settings: InferType<typeof mediaStorageSettingsSchema>,
): MediaStorage {
  return createDiskMediaStorage(settings.MEDIA_DIRECTORY);
}
