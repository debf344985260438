import type { Job } from './jobQueue';

export const mediaJobs: Job[] = [];
