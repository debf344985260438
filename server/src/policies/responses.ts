import { isUuid } from '@inkfield/core';
import type { Attributes, WhereOptions } from 'sequelize';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import type { MediaRow } from '../models/Media';
import type { ResponseRow } from '../models/Response';
import type { UserRow } from '../models/User';

export type SubmittedResponse = ResponseRow & { submittedAt: Date };

/** A submitted response that the caller may read, and the owner of its template. */
export interface RecordAccess {
  response: SubmittedResponse;
  owner: UserRow;
}

export function isSubmitted(
  response: ResponseRow | null,
): response is SubmittedResponse {
  return response?.status === 'submitted';
}

/** Returns null unless the response is submitted and its template is not deleted. */
async function findReadableResponse(
  { database }: AppContext,
  where: WhereOptions<Attributes<ResponseRow>>,
): Promise<{ response: SubmittedResponse; ownerId: string } | null> {
  const response = await database.Response.findOne({
    attributes: { exclude: ['searchText'] },
    where,
  });
  if (!isSubmitted(response)) {
    return null;
  }
  const template = await database.Template.findOne({
    attributes: ['ownerId'],
    where: { id: response.templateId, deletedAt: null },
  });
  return template && { response, ownerId: template.ownerId };
}

/** Returns the response `responseId` to a template of `owner`. Another owner's is not found. */
export async function findOwnedRecord(
  context: AppContext,
  owner: UserRow,
  responseId: string,
): Promise<RecordAccess> {
  const match =
    isUuid(responseId) &&
    (await findReadableResponse(context, { id: responseId }));
  if (!match || match.ownerId !== owner.id) {
    throw createNotFoundError('response');
  }
  return { response: match.response, owner };
}

/** Returns the response of a secure link. A revoked link is not found. */
export async function findSharedRecord(
  context: AppContext,
  secureToken: string,
): Promise<RecordAccess> {
  const match = await findReadableResponse(context, {
    secureToken,
    secureLinkRevoked: false,
  });
  const owner = match && (await context.database.User.findByPk(match.ownerId));
  if (!owner) {
    throw createNotFoundError('record');
  }
  return { response: match.response, owner };
}

/** Returns the media of one of the record's answers. A file that the responder removed before submitting is not found. */
export async function findRecordMedia(
  { database }: AppContext,
  { response }: RecordAccess,
  mediaId: string,
): Promise<MediaRow> {
  const media =
    isUuid(mediaId) &&
    (await database.Answer.count({
      where: { responseId: response.id, mediaId },
    })) > 0 &&
    (await database.Media.findByPk(mediaId));
  if (!media) {
    throw createNotFoundError('file');
  }
  return media;
}
