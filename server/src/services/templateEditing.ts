import { randomUUID } from 'node:crypto';
import {
  countQuestions,
  LIMITS,
  replaceQuestionIds,
  type Question,
  type QuestionInput,
  type TemplateCreation,
  type TemplateInput,
} from '@inkfield/core';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';
import {
  assertCanEdit,
  assertWithinQuestionLimit,
  findOwnedTemplate,
} from '../policies/templates';
import { assertHasQuestions } from './templateLifecycle';
import { getTemplateVersion, storeTemplateVersion } from './templateVersions';

const COPY_SUFFIX = ' (copy)';

/** Gives an ID to each question without one, and a new ID to each that `needsNewId`. */
function assignQuestionIds(
  inputs: readonly QuestionInput[],
  needsNewId: (question: Question) => boolean,
): Question[] {
  const questions = inputs.map(question => ({
    ...question,
    id: question.id ?? randomUUID(),
  }));
  return replaceQuestionIds(
    questions,
    new Map(questions.filter(needsNewId).map(({ id }) => [id, randomUUID()])),
  );
}

type ContentColumns = Pick<
  TemplateRow,
  | 'kind'
  | 'title'
  | 'description'
  | 'questionCount'
  | 'idempotencyKey'
  | 'updatedAt'
>;

function getContentColumns(
  { clock }: AppContext,
  { kind, title, description, questions, idempotencyKey }: TemplateCreation,
): ContentColumns {
  return {
    kind,
    title,
    description: description || null,
    questionCount: countQuestions(questions),
    idempotencyKey: idempotencyKey ?? null,
    updatedAt: clock.now(),
  };
}

async function saveNextVersion(
  context: AppContext,
  owner: UserRow,
  template: TemplateRow,
  input: TemplateCreation,
  transaction: Transaction,
): Promise<TemplateRow> {
  const storedQuestions = await context.database.Question.findAll({
    attributes: ['id', 'type', 'hiddenAt'],
    where: { templateId: template.id },
    raw: true,
    transaction,
  });
  // Answers keep their question's type, so a question with a new type is a new question.
  const storedTypes = new Map<string, string>(
    storedQuestions.map(({ id, type }) => [id, type]),
  );
  const questions = assignQuestionIds(
    input.questions,
    ({ id, type }) => (storedTypes.get(id) ?? type) !== type,
  );
  assertWithinQuestionLimit(
    context,
    owner,
    storedQuestions.filter(question => !question.hiddenAt),
    questions,
  );

  template.set({
    ...getContentColumns(context, input),
    version: template.version + 1,
  });
  if (template.status === 'published') {
    assertHasQuestions(template);
  }
  await template.save({ transaction });
  await storeTemplateVersion(context, template, questions, transaction);
  return template;
}

async function findTemplateByKey(
  { database }: AppContext,
  owner: UserRow,
  idempotencyKey: string,
  transaction: Transaction,
): Promise<TemplateRow | null> {
  // The row may not exist yet, so an advisory lock orders concurrent repeats.
  await database.queryRows(
    'SELECT pg_advisory_xact_lock(hashtext($key))',
    { key: owner.id + idempotencyKey },
    transaction,
  );
  return database.Template.findOne({
    where: {
      ownerId: owner.id,
      idempotencyKey,
      sharedAt: null,
      deletedAt: null,
    },
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
}

export async function createTemplate(
  context: AppContext,
  owner: UserRow,
  input: TemplateCreation,
): Promise<TemplateRow> {
  const { database } = context;
  assertWithinQuestionLimit(context, owner, [], input.questions);
  return database.sequelize.transaction(async transaction => {
    const earlierTemplate =
      input.idempotencyKey &&
      (await findTemplateByKey(
        context,
        owner,
        input.idempotencyKey,
        transaction,
      ));
    if (earlierTemplate) {
      return saveNextVersion(
        context,
        owner,
        earlierTemplate,
        input,
        transaction,
      );
    }
    const template = await database.Template.create(
      { ...getContentColumns(context, input), ownerId: owner.id, version: 1 },
      { transaction },
    );
    await storeTemplateVersion(
      context,
      template,
      assignQuestionIds(input.questions, () => false),
      transaction,
    );
    return template;
  });
}

export function updateTemplate(
  context: AppContext,
  owner: UserRow,
  templateId: string,
  input: TemplateInput & { version: number },
): Promise<TemplateRow> {
  return context.database.sequelize.transaction(async transaction => {
    const template = await findOwnedTemplate(context, owner, templateId, {
      transaction,
    });
    assertCanEdit(context, owner, template);
    if (input.version !== template.version) {
      throw new ApiError(
        'version_conflict',
        `This ${template.kind} was changed somewhere else after you opened it.`,
      );
    }
    return saveNextVersion(context, owner, template, input, transaction);
  });
}

export async function duplicateTemplate(
  context: AppContext,
  owner: UserRow,
  templateId: string,
): Promise<TemplateRow> {
  const { id, kind, title, description, version } = await findOwnedTemplate(
    context,
    owner,
    templateId,
  );
  const { questions } = await getTemplateVersion(context, id, version);
  return createTemplate(context, owner, {
    kind,
    title:
      [...title].slice(0, LIMITS.titleLength - COPY_SUFFIX.length).join('') +
      COPY_SUFFIX,
    description: description ?? undefined,
    questions: assignQuestionIds(questions, () => true),
  });
}
