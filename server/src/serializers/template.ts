import type { Page, Template, TemplateSummary } from '@inkfield/core';
import type { AppContext } from '../context';
import type { TemplateRow } from '../models/Template';
import { countResponses } from '../services/templateQueries';
import { getTemplateVersion } from '../services/templateVersions';

function serializeSummary(
  { config }: AppContext,
  template: TemplateRow,
  responseCounts: Map<string, number>,
): TemplateSummary {
  return {
    id: template.id,
    ownerId: template.ownerId,
    kind: template.kind,
    title: template.title,
    description: template.description,
    status: template.status,
    shareSlug: template.shareSlug,
    shareUrl:
      template.shareSlug && `${config.publicUrl}/f/${template.shareSlug}`,
    sharedAt: template.sharedAt?.toISOString() ?? null,
    questionCount: template.questionCount,
    responseCount: responseCounts.get(template.id) ?? 0,
    version: template.version,
    notifyOnResponse: template.notifyOnResponse,
    updatedAt: template.updatedAt.toISOString(),
    deletedAt: template.deletedAt?.toISOString() ?? null,
  };
}

export async function serializeTemplatePage(
  context: AppContext,
  { items, nextCursor }: Page<TemplateRow>,
): Promise<Page<TemplateSummary>> {
  const responseCounts = await countResponses(
    context,
    items.map(template => template.id),
  );
  return {
    items: items.map(template =>
      serializeSummary(context, template, responseCounts),
    ),
    nextCursor,
  };
}

export async function serializeTemplate(
  context: AppContext,
  template: TemplateRow,
): Promise<Template> {
  const [responseCounts, { questions }] = await Promise.all([
    countResponses(context, [template.id]),
    getTemplateVersion(context, template.id, template.version),
  ]);
  return {
    ...serializeSummary(context, template, responseCounts),
    questions: questions.map((question, order) => ({
      ...question,
      templateId: template.id,
      order,
    })),
  };
}
