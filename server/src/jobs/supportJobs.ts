import type { Job } from './jobQueue';

export const supportJobs: Job[] = [];
