import { availableParallelism } from 'node:os';
import { LIMITS } from '@inkfield/core';
import {
  number,
  object,
  string,
  ValidationError,
  type AnyObjectSchema,
  type InferType,
} from 'yup';

export interface ServerConfig {
  /** The origin that users open, without a trailing slash. */
  publicUrl: string;
  supportEmail: string;
  /** Express's `trust proxy` setting: a hop count, or addresses and subnets. */
  trustProxy: number | string;
  workerCount: number;
  freeMediaQuotaBytes: number;
  premiumMediaQuotaBytes: number;
  responsesPerMinute: number;
  /** Multiplies every rate limit other than `responsesPerMinute`. */
  rateLimitMultiplier: number;
  appleTeamId?: string;
  androidCertificateFingerprints: string[];
}

/** A start-up failure that the operator can fix; it is printed without a stack trace. */
export class StartupError extends Error {}

export const requiredSetting = string().required('${path} is not set');

const positiveIntegerSetting = number()
  .typeError('${path} must be a number')
  .integer()
  .positive();

export function createUrlSetting(protocols: string[]): typeof requiredSetting {
  return requiredSetting.test(
    'protocol',
    `\${path} must be a URL that starts with ${protocols.map(protocol => `${protocol}//`).join(' or ')}`,
    value => !value || protocols.includes(URL.parse(value)?.protocol ?? ''),
  );
}

/** Validates `environment` against `schema`, naming every invalid variable. An empty variable is unset. */
export function parseSettings<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.Dict<string>,
): InferType<Schema> {
  const variables = Object.keys(schema.fields).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  try {
    return schema.validateSync(Object.fromEntries(variables), {
      abortEarly: false,
    });
  } catch (error) {
    throw ValidationError.isError(error)
      ? new StartupError(`Invalid settings: ${error.errors.join('; ')}.`)
      : error;
  }
}

const configSchema = object({
  PUBLIC_URL: createUrlSetting(['https:', 'http:']).test(
    'origin',
    '${path} must have no path',
    value => (URL.parse(value)?.pathname ?? '/') === '/',
  ),
  SUPPORT_EMAIL: requiredSetting.email(),
  TRUST_PROXY: string().default('0'),
  WORKER_COUNT: positiveIntegerSetting.default(
    Math.min(2, availableParallelism()),
  ),
  FREE_MEDIA_QUOTA_BYTES: positiveIntegerSetting.default(
    LIMITS.freeMediaQuotaBytes,
  ),
  PREMIUM_MEDIA_QUOTA_BYTES: positiveIntegerSetting.default(
    LIMITS.premiumMediaQuotaBytes,
  ),
  RESPONSES_PER_MINUTE: positiveIntegerSetting.default(
    LIMITS.responsesPerMinutePerAddress,
  ),
  RATE_LIMIT_MULTIPLIER: positiveIntegerSetting.default(1),
  APPLE_TEAM_ID: string().matches(
    /^[A-Z0-9]{10}$/,
    '${path} must be ten capital letters and digits',
  ),
  ANDROID_CERTIFICATE_FINGERPRINTS: string().matches(
    /^(?:(?:[0-9A-F]{2}:){31}[0-9A-F]{2}(?:\s*,\s*\b|$))+$/i,
    '${path} must be SHA-256 fingerprints separated by commas',
  ),
});

export function parseServerConfig(
  environment: NodeJS.Dict<string>,
): ServerConfig {
  const settings = parseSettings(configSchema, environment);
  return {
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    supportEmail: settings.SUPPORT_EMAIL,
    trustProxy: /^\d+$/.test(settings.TRUST_PROXY)
      ? Number(settings.TRUST_PROXY)
      : settings.TRUST_PROXY,
    workerCount: settings.WORKER_COUNT,
    freeMediaQuotaBytes: settings.FREE_MEDIA_QUOTA_BYTES,
    premiumMediaQuotaBytes: settings.PREMIUM_MEDIA_QUOTA_BYTES,
    responsesPerMinute: settings.RESPONSES_PER_MINUTE,
    rateLimitMultiplier: settings.RATE_LIMIT_MULTIPLIER,
    appleTeamId: settings.APPLE_TEAM_ID,
    androidCertificateFingerprints:
      settings.ANDROID_CERTIFICATE_FINGERPRINTS?.split(/\s*,\s*/) ?? [],
  };
}

export const databaseSettingsSchema = object({
  DATABASE_URL: createUrlSetting(['postgres:', 'postgresql:']),
  DATABASE_POOL_SIZE: positiveIntegerSetting.default(10),
});

export const productionSettingsSchema = configSchema
  .concat(databaseSettingsSchema)
  .shape({
    // Service workers, Web Locks and the camera need a secure context.
    PUBLIC_URL: createUrlSetting(['https:', 'http:']).test(
      'secureContext',
      '${path} must use HTTPS unless its host is localhost',
      value => {
        const url = URL.parse(value);
        return (
          url?.protocol !== 'http:' ||
          ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname)
        );
      },
    ),
    SMTP_URL: createUrlSetting(['smtp:', 'smtps:']),
    MAIL_FROM: requiredSetting,
    PORT: positiveIntegerSetting.max(65_535).default(3000),
    HOST: string(),
    LOG_LEVEL: string()
      .oneOf(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  });
