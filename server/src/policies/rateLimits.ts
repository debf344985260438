import { formatCount } from '@inkfield/core';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AppDependencies } from '../context';
import { ApiError } from '../errors';
import { hashText } from '../utils/tokens';

/** Counted in PostgreSQL, so all instances share them. docs/limits.md lists these values. */
const SHARED_RATE_LIMITS = {
  signInPerAddress: { points: 300, duration: 900 },
  passwordPerEmail: { points: 10, duration: 900 },
  codeRequestPerAddress: { points: 100, duration: 3600 },
  codeRequestPerEmail: { points: 5, duration: 3600 },
  supportTicketPerUser: { points: 10, duration: 3600 },
  receiptPerUser: { points: 60, duration: 3600 },
  publicPdfPerAddress: { points: 30, duration: 60 },
};

type RateLimitName = keyof typeof SHARED_RATE_LIMITS | 'responsePerAddress';

export interface RateLimiter {
  /** Counts one use of `name` by `key`, and throws `rate_limited` past the limit. */
  consume(name: RateLimitName, key: string): Promise<void>;
  reset(name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimiter({
  database,
  config,
}: AppDependencies): RateLimiter {
  // New responses are counted per instance: a shared counter would add a commit to each response.
  const responseLimiter = new RateLimiterMemory({
    points: config.responsesPerMinute,
    duration: 60,
  });

  const getLimiter = (name: RateLimitName): RateLimiterAbstract =>
    name === 'responsePerAddress'
      ? responseLimiter
      : new RateLimiterPostgres({
          storeClient: database.sequelize,
          storeType: 'sequelize',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
          keyPrefix: name,
          points: SHARED_RATE_LIMITS[name].points * config.rateLimitMultiplier,
          duration: SHARED_RATE_LIMITS[name].duration,
        });

  return {
    async consume(name, key) {
      try {
        await getLimiter(name).consume(hashText(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        const retryAfterSec = Math.max(
          1,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
        const delayText = formatCount(Math.ceil(retryAfterSec / 60), 'minute');
        throw new ApiError(
          'rate_limited',
          `Too many attempts. Try again in ${delayText}.`,
          { retryAfterSec },
        );
      }
    },
    async reset(name, key) {
      await getLimiter(name).delete(hashText(key));
    },
  };
}
