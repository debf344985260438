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

type SubmissionFinder<Extra> = (
  context: AppContext,
  responseId: string,
  tokenHash: string,
  extraBind?: Record<string, unknown>,
) => Promise<Submission & Extra>;

/**
 * Returns a function that finds a response; with the hash of another token it is not found.
 * `extraColumns` select the fields of `Extra` from the response `r` and its template `t`.
 */
export function createSubmissionFinder<Extra>(
  ...extraColumns: string[]
): SubmissionFinder<Extra> {
  const statement = prepareStatement(`
    SELECT r.id, r."templateId", r."templateVersion", r.status, r."isViaLink", r."submittedAt",
           r."answersHash", t."ownerId", t.status AS "templateStatus", t."deletedAt" AS "templateDeletedAt",
           ${['t."notifyOnResponse"', ...extraColumns].join()}
    FROM responses r JOIN templates t ON t.id = r."templateId"
    WHERE r.id = $responseId AND r."tokenHash" = $tokenHash`);
  return async ({ database }, responseId, tokenHash, extraBind) => {
    const [submission] = isUuid(responseId)
      ? await database.queryPrepared<Submission & Extra>(statement, {
          responseId,
          tokenHash,
          ...extraBind,
        })
      : [];
    if (!submission) {
      throw createNotFoundError('response');
    }
    return submission;
  };
}

export const findSubmission = createSubmissionFinder();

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
