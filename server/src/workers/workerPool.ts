import path from 'node:path';
import { pathToFileURL } from 'node:url';
import pLimit, { type LimitFunction } from 'p-limit';
import { pool } from 'workerpool';
import { createUnavailableError } from '../errors';
import type { WorkerTasks } from './tasks';

const TASK_TIMEOUT_MS = 120_000;
const MAX_QUEUED_TASK_COUNT = 256;

/** Runs PDF and media work in child processes, so that a bad file cannot stall or crash the API. */
export interface WorkerPool {
  /** Rejects with an `unavailable` error if the task throws, times out or loses its process. */
  runTask<Name extends keyof WorkerTasks>(
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0],
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>>;
  stop(): Promise<void>;
}

function createTaskQueue(concurrency: number): LimitFunction {
  return pLimit({ concurrency, rejectOnClear: true });
}

export function createWorkerPool(workerCount: number): WorkerPool {
  const processPool = pool(path.join(__dirname, 'workerProcess.ts'), {
    workerType: 'process',
    maxWorkers: workerCount,
    forkOpts: {
      execArgv: [
        '--import',
        pathToFileURL(require.resolve('tsx')).href,
        // A small young generation frees a video's packet buffers sooner.
        '--max-semi-space-size=2',
      ],
      serialization: 'advanced',
    },
  });
  // The pool's own queue is left empty, because it does not advance after a worker crashes.
  const taskQueue = createTaskQueue(workerCount);
  // Videos leave one worker free, so that a signature or a PDF never waits behind them.
  const videoQueue = createTaskQueue(Math.max(1, workerCount - 1));
  return {
    async runTask(name, input) {
      const enqueueTask = (): Promise<never> =>
        taskQueue(
          async () =>
            await processPool
              .exec<(input: unknown) => never>(name, [input])
              .timeout(TASK_TIMEOUT_MS),
        );
      try {
        const queuedCount = taskQueue.pendingCount + videoQueue.pendingCount;
        if (queuedCount >= MAX_QUEUED_TASK_COUNT) {
          throw new Error(
            `The worker queue is full: queuedCount=${queuedCount}`,
          );
        }
        return await (name === 'processVideo'
          ? videoQueue(enqueueTask)
          : enqueueTask());
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
    async stop() {
      videoQueue.clearQueue();
      taskQueue.clearQueue();
      await processPool.terminate(true);
    },
  };
}
