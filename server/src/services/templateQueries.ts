import type { FormDefinition, Page, TemplateKind } from '@inkfield/core';
import { Op } from 'sequelize';
import type { AppContext } from '../context';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';
import { assertLinkIsOpen } from '../policies/templates';
import { getBrandingLogoUrl } from '../serializers/user';
import { findPage, type PageQuery } from '../utils/pagination';
import { getRestoreCutoff } from './templateLifecycle';
import { getTemplateVersion } from './templateVersions';

interface TemplateQuery extends PageQuery {
  kind?: TemplateKind;
  /** Lists the templates that can be restored instead. */
  deleted?: boolean;
}

/** Returns the templates of `owner`, most recently changed first. */
export function listTemplates(
  context: AppContext,
  owner: UserRow,
  { kind, deleted, ...pageQuery }: TemplateQuery,
): Promise<Page<TemplateRow>> {
  const where = {
    ownerId: owner.id,
    deletedAt: deleted ? { [Op.gt]: getRestoreCutoff(context) } : null,
    ...(kind && { kind }),
  };
  return findPage(context.database.Template, 'updatedAt', where, pageQuery);
}

/** Returns the number of submitted responses by template ID; a template with none is absent. */
export async function countResponses(
  { database }: AppContext,
  templateIds: string[],
): Promise<Map<string, number>> {
  const rows = await database.queryRows<{
    templateId: string;
    responseCount: number;
  }>(
    `SELECT "templateId", count(*)::integer AS "responseCount" FROM responses
     WHERE "templateId" = ANY($templateIds) AND status = 'submitted' GROUP BY 1`,
    { templateIds },
  );
  return new Map(rows.map(row => [row.templateId, row.responseCount]));
}

export async function getSharedForm(
  context: AppContext,
  shareSlug: string,
): Promise<FormDefinition> {
  const template = await context.database.Template.findOne({
    where: { shareSlug },
  });
  assertLinkIsOpen(template);
  const [snapshot, owner] = await Promise.all([
    getTemplateVersion(context, template.id, template.version),
    context.database.User.findByPk(template.ownerId),
  ]);
  return { ...snapshot, logoUrl: owner && getBrandingLogoUrl(context, owner) };
}
