import { LIMITS } from '@inkfield/core';
import compression from 'compression';
import express, { type Express } from 'express';
import type { AppContext, AppDependencies } from './context';
import { migrateDatabase } from './database';
import { createNotFoundError } from './errors';
import { JOBS } from './jobs';
import { createJobQueue } from './jobs/jobQueue';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createSecurityHeaders } from './middleware/securityHeaders';
import { createRateLimiter } from './policies/rateLimits';
import { createRouter } from './routes';
import { loadSigningKey } from './services/signedUrls';
import { createTemplateVersionCache } from './services/templateVersions';
import { createWorkerPool } from './workers/workerPool';

export interface App {
  requestListener: Express;
  context: AppContext;
  /** Stops the jobs and child processes, and closes the database connections. */
  stop(): Promise<void>;
}

function createExpressApp(context: AppContext): Express {
  return express()
    .set('trust proxy', context.config.trustProxy)
    .disable('etag')
    .use(
      createRequestLogger(context.logger),
      createSecurityHeaders(context.config.publicUrl),
      compression(),
      express.json({ limit: LIMITS.jsonBodyBytes }),
      createRouter(context),
      context.pageRenderer.assetHandler,
      () => {
        throw createNotFoundError('page');
      },
    )
    .use(createErrorHandler(context));
}

/** Migrates the database, starts the job workers and builds the request listener. */
export async function createApp(dependencies: AppDependencies): Promise<App> {
  const { database, config } = dependencies;
  await migrateDatabase(database);
  const context: AppContext = {
    ...dependencies,
    signingKey: await loadSigningKey(database),
    jobQueue: await createJobQueue(dependencies, JOBS),
    workerPool: createWorkerPool(config.workerCount),
    rateLimiter: createRateLimiter(dependencies),
    templateVersionCache: createTemplateVersionCache(),
  };
  await context.jobQueue.startWorkers(context);
  return {
    requestListener: createExpressApp(context),
    context,
    async stop() {
      await context.jobQueue.stop();
      await context.workerPool.stop();
      await database.sequelize.close();
    },
  };
}
