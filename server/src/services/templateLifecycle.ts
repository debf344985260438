import { LIMITS, SHARE_SLUG_LENGTH } from '@inkfield/core';
import type { Attributes } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError, createFieldError, createNotFoundError } from '../errors';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';
import { findOwnedTemplate } from '../policies/templates';
import { addMilliseconds, DAY_MS } from '../utils/time';
import { generateToken } from '../utils/tokens';

export type TemplateAction = (
  context: AppContext,
  owner: UserRow,
  templateId: string,
) => Promise<TemplateRow>;

/** Returns an action that applies `getChanges` to the template under its row lock. */
function defineAction(
  getChanges: (
    template: TemplateRow,
    now: Date,
  ) => Partial<Attributes<TemplateRow>>,
): TemplateAction {
  return (context, owner, templateId) =>
    context.database.sequelize.transaction(async transaction => {
      const template = await findOwnedTemplate(context, owner, templateId, {
        transaction,
      });
      const now = context.clock.now();
      return template.update(
        { ...getChanges(template, now), updatedAt: now },
        { transaction },
      );
    });
}

function ensureShareSlug(template: TemplateRow): string {
  return template.shareSlug ?? generateToken(SHARE_SLUG_LENGTH);
}

export function assertHasQuestions(template: TemplateRow): void {
  if (template.questionCount === 0) {
    throw createFieldError(
      'questions',
      `A published ${template.kind} needs at least one question.`,
    );
  }
}

export const publishTemplate = defineAction((template, now) => {
  assertHasQuestions(template);
  return {
    status: 'published',
    shareSlug: ensureShareSlug(template),
    sharedAt: template.sharedAt ?? now,
  };
});

export const closeTemplate = defineAction(template => {
  if (template.status === 'draft') {
    throw createFieldError(
      'status',
      `This ${template.kind} has not been published.`,
    );
  }
  return { status: 'closed' };
});

export const createShareSlug = defineAction(template => ({
  shareSlug: ensureShareSlug(template),
}));

export const deleteTemplate = defineAction((_template, now) => ({
  deletedAt: now,
}));

/** Templates deleted at or before the returned time can no longer be restored. */
export function getRestoreCutoff({ clock }: AppContext): Date {
  return addMilliseconds(
    clock.now(),
    -LIMITS.deletedTemplateRetentionDays * DAY_MS,
  );
}

export const restoreTemplate: TemplateAction = (context, owner, templateId) =>
  context.database.sequelize.transaction(async transaction => {
    const template = await findOwnedTemplate(context, owner, templateId, {
      transaction,
      includeDeleted: true,
    });
    if (template.deletedAt && template.deletedAt <= getRestoreCutoff(context)) {
      throw createNotFoundError('form');
    }
    return template.update(
      { deletedAt: null, updatedAt: context.clock.now() },
      { transaction },
    );
  });

export async function setResponseNotifications(
  context: AppContext,
  owner: UserRow,
  templateId: string,
  notifyOnResponse: boolean,
): Promise<TemplateRow> {
  const template = await findOwnedTemplate(context, owner, templateId);
  if (notifyOnResponse && !owner.emailVerifiedAt) {
    throw new ApiError(
      'email_unverified',
      'Verify your e-mail address before responses are mailed to it.',
    );
  }
  return template.update({ notifyOnResponse });
}
