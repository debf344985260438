import type {
  Page,
  RecordAnswer,
  ResponseDetail,
  ResponseListItem,
  ResponseRecord,
  ResponseSummary,
  SecureLink,
} from '@inkfield/core';
import type { AppContext } from '../context';
import type { RecordAccess } from '../policies/responses';
import type {
  ListedResponse,
  SummaryColumns,
} from '../services/responseQueries';
import { getTemplateVersion } from '../services/templateVersions';
import {
  createSignedMediaUrlFactory,
  serializeMedia,
  type MediaUrlFactory,
} from './media';
import { getBrandingLogoUrl } from './user';

function serializeSummary(response: SummaryColumns): ResponseSummary {
  return {
    id: response.id,
    templateId: response.templateId,
    respondentUserId: response.respondentUserId,
    respondentName: response.respondentName,
    status: response.status,
    startedAt: response.startedAt.toISOString(),
    submittedAt: response.submittedAt.toISOString(),
  };
}

export function serializeResponsePage({
  items,
  nextCursor,
}: Page<ListedResponse>): Page<ResponseListItem> {
  return {
    items: items.map(item => ({
      ...serializeSummary(item),
      previewText: item.previewText,
    })),
    nextCursor,
  };
}

async function serializeAnswers(
  { database }: AppContext,
  responseId: string,
  createMediaUrl: MediaUrlFactory,
): Promise<RecordAnswer[]> {
  const [answers, mediaRows] = await Promise.all([
    database.Answer.findAll({
      where: { responseId },
      order: ['order'],
      raw: true,
    }),
    database.Media.findAll({
      where: { ownerResponseId: responseId },
      raw: true,
    }),
  ]);
  const mediaById = new Map(mediaRows.map(media => [media.id, media]));
  return answers.map(answer => {
    const media = answer.mediaId ? mediaById.get(answer.mediaId) : undefined;
    return {
      questionId: answer.questionId,
      textValue: answer.textValue ?? undefined,
      numberValue: answer.numberValue ?? undefined,
      choiceValues: answer.choiceValues ?? undefined,
      dateValue: answer.dateValue ?? undefined,
      mediaId: media?.id,
      media: media && serializeMedia(media, createMediaUrl),
    };
  });
}

export async function serializeRecord(
  context: AppContext,
  { response, owner }: RecordAccess,
  createMediaUrl: MediaUrlFactory = createSignedMediaUrlFactory(context),
): Promise<ResponseRecord> {
  const [{ kind, title, description, questions }, answers] = await Promise.all([
    getTemplateVersion(context, response.templateId, response.templateVersion),
    serializeAnswers(context, response.id, createMediaUrl),
  ]);
  return {
    kind,
    title,
    description,
    logoUrl: getBrandingLogoUrl(context, owner),
    respondentName: response.respondentName,
    startedAt: response.startedAt.toISOString(),
    submittedAt: response.submittedAt.toISOString(),
    clientSubmittedAt: response.clientSubmittedAt?.toISOString() ?? null,
    questions,
    answers,
  };
}

export function serializeSecureLink(
  { config }: AppContext,
  secureToken: string,
): SecureLink {
  return { secureToken, url: `${config.publicUrl}/r/${secureToken}` };
}

export async function serializeResponseDetail(
  context: AppContext,
  access: RecordAccess,
): Promise<ResponseDetail> {
  const { response } = access;
  const secureToken = response.secureLinkRevoked ? null : response.secureToken;
  return {
    ...serializeSummary(response),
    ...(await serializeRecord(context, access)),
    templateVersion: response.templateVersion,
    secureToken,
    secureUrl: secureToken && serializeSecureLink(context, secureToken).url,
    secureLinkRevoked: response.secureLinkRevoked,
  };
}
