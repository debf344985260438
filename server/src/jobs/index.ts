import { billingJobs } from './billingJobs';
import { deleteExpiredCredentialsJob } from './credentialJobs';
import type { Job } from './jobQueue';
import { mediaJobs } from './mediaJobs';
import { notificationJobs } from './notificationJobs';
import { retentionJobs } from './retentionJobs';
import { supportJobs } from './supportJobs';

export const JOBS: readonly Job[] = [
  deleteExpiredCredentialsJob,
  ...billingJobs,
  ...mediaJobs,
  ...notificationJobs,
  ...retentionJobs,
  ...supportJobs,
];
