import {
  LIMITS,
  type Page,
  type ResponseDetail,
  type ResponseSummary,
} from '@inkfield/core';
import { unwrapReply, type TestOwner } from './apiClient';

/** Returns the submitted responses of `template` as its owner reads them, newest first. */
export async function listStoredResponses(
  { client }: TestOwner,
  template: { id: string },
): Promise<ResponseDetail[]> {
  const { items } = unwrapReply(
    await client.get<Page<ResponseSummary>>(
      `/templates/${template.id}/responses`,
      {
        params: { limit: LIMITS.maxPageSize },
      },
    ),
  );
  return Promise.all(
    items.map(async ({ id }) =>
      unwrapReply(await client.get<ResponseDetail>(`/responses/${id}`)),
    ),
  );
}
