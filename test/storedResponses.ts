import {
  LIMITS,
  type Page,
  type ResponseDetail,
  type ResponseSummary,
} from '@inkfield/core';
import { unwrapReply, type TestOwner } from './apiClient';

export async function fetchResponse(
  { client }: TestOwner,
  responseId: string,
): Promise<ResponseDetail> {
  return unwrapReply(
    await client.get<ResponseDetail>(`/responses/${responseId}`),
  );
}

/** Returns the submitted responses of `template` as its owner reads them, newest first. */
export async function listStoredResponses(
  owner: TestOwner,
  template: { id: string },
): Promise<ResponseDetail[]> {
  const { items } = unwrapReply(
    await owner.client.get<Page<ResponseSummary>>(
      `/templates/${template.id}/responses`,
      {
        params: { limit: LIMITS.maxPageSize },
      },
    ),
  );
  return Promise.all(items.map(({ id }) => fetchResponse(owner, id)));
}

/** Returns each submitted response of `template` as the text or media kind of its answers. */
export async function summarizeStoredAnswers(
  owner: TestOwner,
  template: { id: string },
): Promise<(string | undefined)[][]> {
  return (await listStoredResponses(owner, template)).map(({ answers }) =>
    answers.map(answer => answer.textValue ?? answer.media?.kind),
  );
}
