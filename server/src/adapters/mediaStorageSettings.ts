import { isRecord } from '@inkfield/core/schemas';
import { boolean, object, string, type InferType } from 'yup';
import { createUrlSetting, requiredSetting } from '../config';
import { createDiskMediaStorage } from './diskMediaStorage';
import type { MediaStorage } from './mediaStorage';
import { createS3MediaStorage } from './s3MediaStorage';

const S3_SETTING_NAMES = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
];

function hasS3Setting(settings: unknown): boolean {
  return isRecord(settings) && S3_SETTING_NAMES.some(name => settings[name]);
}

/** Returns a setting that must match `schema` once any of the S3 settings is set. */
function createS3Setting(
  schema: typeof requiredSetting,
): typeof requiredSetting {
  return schema.when([], (_values, _schema, { parent }) =>
    hasS3Setting(parent) ? schema : schema.notRequired(),
  );
}

export const mediaStorageSettingsSchema = object({
  MEDIA_DIRECTORY: string().test(
    'oneStore',
    (directory, { parent, createError }) => {
      const message = directory
        ? '${path} and the S3 settings are both set, and only one store can be used'
        : `\${path} is not set, nor are ${S3_SETTING_NAMES.join(', ')}`;
      return (
        Boolean(directory) !== hasS3Setting(parent) || createError({ message })
      );
    },
  ),
  S3_ENDPOINT: createS3Setting(createUrlSetting(['https:', 'http:'])),
  S3_BUCKET: createS3Setting(requiredSetting),
  S3_ACCESS_KEY_ID: createS3Setting(requiredSetting),
  S3_SECRET_ACCESS_KEY: createS3Setting(requiredSetting),
  S3_REGION: string().default('us-east-1'),
  S3_FORCE_PATH_STYLE: boolean()
    .typeError('${path} must be true or false')
    .default(true),
});

export function createMediaStorage(
  settings: InferType<typeof mediaStorageSettingsSchema>,
): MediaStorage {
  return settings.MEDIA_DIRECTORY
    ? createDiskMediaStorage(settings.MEDIA_DIRECTORY)
    : createS3MediaStorage({
        endpoint: settings.S3_ENDPOINT,
        region: settings.S3_REGION,
        bucket: settings.S3_BUCKET,
        accessKeyId: settings.S3_ACCESS_KEY_ID,
        secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        forcePathStyle: settings.S3_FORCE_PATH_STYLE,
      });
}
