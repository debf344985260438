import type { Job } from './jobQueue';

export const notificationJobs: Job[] = [];
