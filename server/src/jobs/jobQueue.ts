import type { PoolConfig } from 'pg';
import { PgBoss } from 'pg-boss';
import { QueryTypes, type Transaction } from 'sequelize';
import type { AppContext, AppDependencies } from '../context';
import { KEEP_ALIVE_DELAY_MS } from '../database';

export interface Job<Payload extends object = object> {
  name: string;
  /** A recurring job compares rows with `context.clock`, so the next run makes up for a failed one. */
  cron?: string;
  /** Must be idempotent: a job whose instance dies is run again. */
  run(context: AppContext, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** With `transaction`, the job exists only if that transaction commits. */
  enqueueJob<Payload extends object>(
    job: Job<Payload>,
    payload: Payload,
    transaction?: Transaction,
  ): Promise<void>;
  startWorkers(context: AppContext): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Heartbeats free the job of a dead instance within minutes. Without them it waits for its expiry,
 * which must outlast the slowest job, since an expired job is started a second time.
 */
const LIVENESS_OPTIONS = { heartbeatSeconds: 60, expireInSeconds: 4 * 3600 };

const RECURRING_QUEUE_OPTIONS = { ...LIVENESS_OPTIONS, retryLimit: 0 };

/** Retries for over four days, as RFC 5321 advises for mail. The next maintenance deletes the payload. */
const RETRIED_QUEUE_OPTIONS = {
  ...LIVENESS_OPTIONS,
  retryLimit: 120,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  deleteAfterSeconds: 1,
};

/** A worker otherwise takes one job per two-second poll, whatever the backlog. */
const WORK_OPTIONS = { burstWhenBatchFull: true };

export async function createJobQueue(
  { database, logger }: Pick<AppDependencies, 'database' | 'logger'>,
  jobs: readonly Job[],
): Promise<JobQueue> {
  const poolOptions: PoolConfig = {
    connectionString: database.url,
    max: 2,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  };
  const boss = new PgBoss({ ...poolOptions, maintenanceIntervalSeconds: 600 });
  boss.on('error', error => logger.error({ error }, 'Job queue error'));
  await boss.start();
  for (const { name, cron } of jobs) {
    await boss.createQueue(name, { policy: cron ? 'exclusive' : 'standard' });
    // `createQueue` keeps the options of an existing queue.
    await boss.updateQueue(
      name,
      cron ? RECURRING_QUEUE_OPTIONS : RETRIED_QUEUE_OPTIONS,
    );
  }

  return {
    async enqueueJob({ name }, payload, transaction) {
      await boss.send(name, payload, {
        db: {
          executeSql: async (sql, bind) => ({
            rows: await database.sequelize.query(sql, {
              bind,
              transaction,
              type: QueryTypes.SELECT,
            }),
          }),
        },
      });
    },
    async startWorkers(context) {
      for (const job of jobs) {
        await boss.work<object>(job.name, WORK_OPTIONS, async batch => {
          for (const { id, data } of batch) {
            await job.run(context, data).catch((error: unknown) => {
              logger.error(
                { error, jobName: job.name, jobId: id },
                'Job failed',
              );
              throw new Error(`Job failed: name=${job.name} id=${id}`);
            });
          }
        });
        if (job.cron) {
          await boss.schedule(job.name, job.cron);
        }
      }
    },
    stop: () => boss.stop({ timeout: 20_000 }),
  };
}
