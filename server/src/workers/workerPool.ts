import path from 'node:path';
import { pathToFileURL } from 'node:url';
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
  return {
    async runTask(name, input) {
      try {
        return await processPool
          .exec<(input: unknown) => never>(name, [input])
          .timeout(TASK_TIMEOUT_MS);
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
    async stop() {
      await processPool.terminate(true);
    },
  };
}
