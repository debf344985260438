export const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

/** docs/limits.md lists these values. Text lengths count Unicode code points. */
export const LIMITS = {
  titleLength: 120,
  descriptionLength: 1000,
  labelLength: 300,
  helpTextLength: 1000,
  optionLength: 300,
  minOptionCount: 2,
  maxOptionCount: 30,
  minRatingMax: 3,
  maxRatingMax: 10,
  maxPhotoCount: 20,
  freeQuestionCount: 10,

  shortTextLength: 1000,
  longTextLength: 20_000,
  nameLength: 120,
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 256,
  minSupportMessageLength: 10,
  maxSupportMessageLength: 2000,

  jsonBodyBytes: 5 * MEGABYTE,
  uploadChunkBytes: 4 * MEGABYTE,
  logoBytes: 4 * MEGABYTE,
  photoBytes: 40 * MEGABYTE,
  photoPixelCount: 120_000_000,
  photoLongSidePx: 2048,
  videoBytes: 200 * MEGABYTE,
  videoDurationSec: 120,
  videoDurationToleranceSec: 0.5,

  codeLength: 6,
  codeLifetimeMinutes: 10,
  codeAttemptCount: 5,
  tokenIdleDays: 90,
  responseTokenLength: 32,
  secureTokenLength: 32,
  deletedTemplateRetentionDays: 30,
  unsubmittedMediaRetentionDays: 30,
  supportReminderHours: 20,

  defaultPageSize: 50,
  maxPageSize: 200,

  // Defaults of the quotas and rates that operators can change.
  freeMediaQuotaBytes: 5 * GIGABYTE,
  premiumMediaQuotaBytes: 200 * GIGABYTE,
  responsesPerMinutePerAddress: 3000,
} as const;
