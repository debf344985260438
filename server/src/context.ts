import type { Logger } from 'pino';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/mediaStorage';
import type { PageRenderer } from './adapters/pageRenderer';
import type { ReceiptVerifier } from './adapters/receiptVerifier';
import type { ServerConfig } from './config';
import type { Database } from './database';
import type { JobQueue } from './jobs/jobQueue';
import type { RateLimiter } from './policies/rateLimits';
import type { TemplateVersionCache } from './services/templateVersions';
import type { WorkerPool } from './workers/workerPool';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Built by an entry point and passed to `createApp`. */
export interface AppDependencies {
  config: ServerConfig;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  receiptVerifier: ReceiptVerifier;
  pageRenderer: PageRenderer;
  clock: Clock;
}

/** The first parameter of every router, service and job. */
export interface AppContext extends AppDependencies {
  jobQueue: JobQueue;
  workerPool: WorkerPool;
  rateLimiter: RateLimiter;
  templateVersionCache: TemplateVersionCache;
  signingKey: string;
}
