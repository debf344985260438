import type { Job } from './jobQueue';

export const retentionJobs: Job[] = [];
