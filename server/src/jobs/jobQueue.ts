import { PgBoss } from 'pg-boss';
import { QueryTypes, type Transaction } from 'sequelize';
import type { AppContext, AppDependencies } from '../context';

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

/** Retries for over four days, as RFC 5321 advises for mail. Payloads are not kept afterwards. */
const RETRIED_QUEUE_OPTIONS = {
  retryLimit: 120,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  deleteAfterSeconds: 1,
};

export async function createJobQueue(
  { database, logger }: Pick<AppDependencies, 'database' | 'logger'>,
  jobs: readonly Job[],
): Promise<JobQueue> {
  const boss = new PgBoss({ connectionString: database.url, max: 2 });
  boss.on('error', error => logger.error({ error }, 'Job queue error'));
  await boss.start();
  for (const { name, cron } of jobs) {
    await boss.createQueue(
      name,
      cron ? { policy: 'exclusive', retryLimit: 0 } : RETRIED_QUEUE_OPTIONS,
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
        await boss.work<object>(job.name, async batch => {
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
