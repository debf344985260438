import type { Job } from './jobQueue';

export const billingJobs: Job[] = [];
