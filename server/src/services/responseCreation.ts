import type { CreateResponseResult, RetryResponseResult } from '@inkfield/core';
import type { AppContext } from '../context';
import { ApiError, createFieldError, createUnavailableError } from '../errors';
import {
  assertAcceptsSubmission,
  findSubmission,
} from '../policies/submissions';
import { assertLinkIsOpen } from '../policies/templates';
import {
  prepareStatement,
  type PreparedStatement,
} from '../preparedStatements';

interface NewResponse {
  id: string;
  templateVersion: number;
  startedAt: string;
  tokenHash: string;
}

/** Selects the template: by `id` once its owner is authorized, or by `shareSlug` for anyone. */
type TemplateSelector = { id: string } | { shareSlug: string };

function prepareInsert(templateCondition: string): PreparedStatement {
  return prepareStatement(`
    INSERT INTO responses (id, "templateId", "templateVersion", "tokenHash", "isViaLink", "startedAt")
    SELECT $id, id, $templateVersion, $tokenHash, $isViaLink, $startedAt FROM templates
    WHERE ${templateCondition} AND "deletedAt" IS NULL AND version >= $templateVersion
    ON CONFLICT (id) DO NOTHING
    RETURNING id, status`);
}

const INSERT_BY_LINK_STATEMENT = prepareInsert(
  `"shareSlug" = $key AND status = 'published'`,
);
const INSERT_BY_ID_STATEMENT = prepareInsert('id = $key');

/** Creates a response. A repeat with the same token returns the response's current status. */
export async function createResponse(
  { database, clock }: AppContext,
  selector: TemplateSelector,
  { id, templateVersion, startedAt, tokenHash }: NewResponse,
): Promise<CreateResponseResult> {
  const isViaLink = 'shareSlug' in selector;
  const [createdResponse] = await database.queryPrepared<CreateResponseResult>(
    isViaLink ? INSERT_BY_LINK_STATEMENT : INSERT_BY_ID_STATEMENT,
    {
      id,
      templateVersion,
      tokenHash,
      isViaLink,
      key: isViaLink ? selector.shareSlug : selector.id,
      // A device clock that runs ahead must not start a response after its submission.
      startedAt: new Date(
        Math.min(Date.parse(startedAt), clock.now().getTime()),
      ).toISOString(),
    },
  );
  if (createdResponse) {
    return createdResponse;
  }

  const storedResponse = await database.Response.findByPk(id, {
    attributes: ['status', 'tokenHash'],
  });
  if (storedResponse?.tokenHash === tokenHash) {
    return { id, status: storedResponse.status };
  }
  if (storedResponse) {
    throw new ApiError(
      'response_conflict',
      'Another response already has this ID.',
    );
  }
  const template = await database.Template.findOne({ where: selector });
  if (isViaLink) {
    assertLinkIsOpen(template);
  }
  if (template && template.version < templateVersion) {
    throw createFieldError(
      'templateVersion',
      `This form has no version ${templateVersion}.`,
    );
  }
  throw createUnavailableError(
    new Error(`Template changed during the insert of response id=${id}`),
  );
}

/** Moves an unsubmitted response to `submitting`, and reports where each of its uploads stopped. */
export async function retryResponse(
  context: AppContext,
  responseId: string,
  tokenHash: string,
): Promise<RetryResponseResult> {
  const { database } = context;
  const submission = await findSubmission(context, responseId, tokenHash);
  const { id } = submission;
  const status = submission.status === 'submitted' ? 'submitted' : 'submitting';
  if (status === 'submitting') {
    assertAcceptsSubmission(submission);
    await database.Response.update(
      { status },
      { where: { id, status: ['draft', 'failed'] } },
    );
  }
  const media = await database.Media.findAll({
    attributes: ['id', 'uploadState', 'receivedBytes'],
    where: { ownerResponseId: id },
    raw: true,
  });
  return { id, status, media };
}
