import {
  isUuid,
  type ResponseStatus,
  type TemplateStatus,
} from '@inkfield/core';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import { prepareStatement } from '../preparedStatements';
import { assertLinkIsOpen } from './templates';

/** A response as seen by the holder of its response token. */
export interface Submission {
  id: string;
  templateId: string;
  templateVersion: number;
  ownerId: string;
  status: ResponseStatus;
  isViaLink: boolean;
  submittedAt: Date | null;
  answersHash: string | null;
  templateStatus: TemplateStatus;
  templateDeletedAt: Date | null;
  notifyOnResponse: boolean;
}

const FIND_SUBMISSION_STATEMENT = prepareStatement(`
  SELECT r.id, r."templateId", r."templateVersion", r.status, r."isViaLink", r."submittedAt",
         r."answersHash", t."ownerId", t.status AS "templateStatus",
         t."deletedAt" AS "templateDeletedAt", t."notifyOnResponse"
  FROM responses r JOIN templates t ON t.id = r."templateId"
  WHERE r.id = $responseId AND r."tokenHash" = $tokenHash`);

/** Returns the response `responseId`. With the hash of another token it is not found. */
export async function findSubmission(
  { database }: AppContext,
  responseId: string,
  tokenHash: string,
): Promise<Submission> {
  const [submission] = isUuid(responseId)
    ? await database.queryPrepared<Submission>(FIND_SUBMISSION_STATEMENT, {
        responseId,
        tokenHash,
      })
    : [];
  if (!submission) {
    throw createNotFoundError('response');
  }
  return submission;
}

/** Throws unless the template accepts `submission`. Owners fill in their own template in any status. */
export function assertAcceptsSubmission({
  isViaLink,
  templateStatus,
  templateDeletedAt,
}: Submission): void {
  assertLinkIsOpen({
    status: isViaLink ? templateStatus : 'published',
    deletedAt: templateDeletedAt,
  });
}
