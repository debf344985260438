import {
  canEditTemplate,
  exceedsQuestionLimit,
  getEffectivePlan,
  isUuid,
  PREMIUM_MESSAGES,
  TEMPLATE_CLOSED_MESSAGE,
  type CountedQuestion,
  type TemplateStatus,
} from '@inkfield/core';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError, createNotFoundError } from '../errors';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';

interface FindOptions {
  /** Locks the row until the transaction ends. */
  transaction?: Transaction;
  includeDeleted?: boolean;
}

/** Returns the template `templateId` of `owner`. Another owner's template is not found. */
export async function findOwnedTemplate(
  { database }: AppContext,
  owner: Pick<UserRow, 'id'>,
  templateId: string,
  { transaction, includeDeleted }: FindOptions = {},
): Promise<TemplateRow> {
  const template =
    isUuid(templateId) &&
    (await database.Template.findOne({
      where: { id: templateId, ownerId: owner.id },
      transaction,
      lock: transaction?.LOCK.NO_KEY_UPDATE,
    }));
  if (!template || (template.deletedAt && !includeDeleted)) {
    throw createNotFoundError('form');
  }
  return template;
}

export interface LinkState {
  status: TemplateStatus;
  deletedAt: Date | null;
}

/** Throws unless the share link of `template` accepts responses. */
export function assertLinkIsOpen<State extends LinkState>(
  template: State | null | undefined,
): asserts template is State {
  if (!template || template.deletedAt || template.status === 'draft') {
    throw createNotFoundError('form');
  }
  if (template.status === 'closed') {
    throw new ApiError('template_closed', TEMPLATE_CLOSED_MESSAGE);
  }
}

export function assertCanEdit(
  { clock }: AppContext,
  owner: UserRow,
  template: TemplateRow,
): void {
  if (!canEditTemplate(getEffectivePlan(owner, clock.now()), template)) {
    throw new ApiError('premium_required', PREMIUM_MESSAGES.sharedEditing);
  }
}

export function assertWithinQuestionLimit(
  { clock }: AppContext,
  owner: UserRow,
  previousQuestions: readonly CountedQuestion[],
  nextQuestions: readonly CountedQuestion[],
): void {
  if (
    exceedsQuestionLimit(
      getEffectivePlan(owner, clock.now()),
      previousQuestions,
      nextQuestions,
    )
  ) {
    throw new ApiError('question_limit', PREMIUM_MESSAGES.questions);
  }
}
