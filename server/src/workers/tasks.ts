import * as mediaTasks from './mediaTasks';
import * as pdfTasks from './pdfTasks';

/** Each task takes one structured-cloneable parameter and returns a structured-cloneable result. */
export const WORKER_TASKS = { ...mediaTasks, ...pdfTasks };

export type WorkerTasks = typeof WORKER_TASKS;
