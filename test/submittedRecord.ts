import type {
  Media,
  Page,
  ResponseDetail,
  ResponseSummary,
} from '@inkfield/core';
import { unwrapReply, type TestOwner } from './apiClient';

export async function fetchLatestResponse(
  { client }: TestOwner,
  templateId: string,
): Promise<ResponseDetail> {
  const { items } = unwrapReply(
    await client.get<Page<ResponseSummary>>(
      `/templates/${templateId}/responses`,
    ),
  );
  return unwrapReply(
    await client.get<ResponseDetail>(`/responses/${items[0]?.id}`),
  );
}

export async function downloadMedia(
  { client }: TestOwner,
  { url }: Pick<Media, 'url'>,
): Promise<Buffer> {
  return unwrapReply(
    await client.get<Buffer>(url, { responseType: 'arraybuffer' }),
  );
}
