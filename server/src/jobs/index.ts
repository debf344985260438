import { verifySubscriptionsJob } from './billingJobs';
import { deleteExpiredCredentialsJob } from './credentialJobs';
import type { Job } from './jobQueue';
import {
  deleteFilesJob,
  deleteOrphanedObjectsJob,
  deleteTemporaryFilesJob,
  deleteUnusedMediaJob,
} from './mediaJobs';
import { mailNewResponsesJob } from './notificationJobs';
import { purgeDeletedTemplatesJob } from './retentionJobs';
import { remindOpenTicketsJob, sendSupportMailJob } from './supportJobs';

export const JOBS: readonly Job[] = [
  verifySubscriptionsJob,
  deleteExpiredCredentialsJob,
  deleteFilesJob,
  deleteOrphanedObjectsJob,
  deleteTemporaryFilesJob,
  deleteUnusedMediaJob,
  mailNewResponsesJob,
  purgeDeletedTemplatesJob,
  remindOpenTicketsJob,
  sendSupportMailJob,
];
