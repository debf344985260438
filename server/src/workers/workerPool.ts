import path from 'node:path';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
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

export function createWorkerPool(workerCount: number): WorkerPool {
  const processPool = pool(path.join(__dirname, 'workerProcess.ts'), {
    workerType: 'process',
    maxWorkers: workerCount,
    maxQueueSize: MAX_QUEUED_TASK_COUNT,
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
  // Videos leave one worker free, so that a signature or a PDF never waits behind them.
  const limitVideos = pLimit({
    concurrency: Math.max(1, workerCount - 1),
    rejectOnClear: true,
  });
  return {
    async runTask(name, input) {
      const executeTask = async (): Promise<never> =>
        await processPool
          .exec<(input: unknown) => never>(name, [input])
          .timeout(TASK_TIMEOUT_MS);
      try {
        if (name !== 'processVideo') {
          return await executeTask();
        }
        if (limitVideos.pendingCount >= MAX_QUEUED_TASK_COUNT) {
          throw new Error(
            `The video queue is full: pendingCount=${limitVideos.pendingCount}`,
          );
        }
        return await limitVideos(executeTask);
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
    async stop() {
      limitVideos.clearQueue();
      await processPool.terminate(true);
    },
  };
}
