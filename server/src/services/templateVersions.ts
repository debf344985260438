import type { FormDefinition, Question } from '@inkfield/core';
import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { createFieldError, createNotFoundError } from '../errors';
import type { TemplateRow } from '../models/Template';

export type TemplateSnapshot = Omit<FormDefinition, 'logoUrl'>;

/** Snapshots are immutable, so the cache needs no invalidation across instances. */
export type TemplateVersionCache = LRUCache<string, TemplateSnapshot>;

export function createTemplateVersionCache(): TemplateVersionCache {
  return new LRUCache({
    maxSize: 20_000_000,
    sizeCalculation: snapshot => JSON.stringify(snapshot).length,
  });
}

export async function getTemplateVersion(
  { database, templateVersionCache }: AppContext,
  templateId: string,
  version: number,
  transaction?: Transaction,
): Promise<TemplateSnapshot> {
  const key = `${templateId}:${version}`;
  const cachedSnapshot = templateVersionCache.get(key);
  if (cachedSnapshot) {
    return cachedSnapshot;
  }
  const snapshot = await database.TemplateVersion.findOne({
    attributes: ['kind', 'title', 'description', 'version', 'questions'],
    where: { templateId, version },
    raw: true,
    transaction,
  });
  if (!snapshot) {
    throw createNotFoundError('form');
  }
  templateVersionCache.set(key, snapshot);
  return snapshot;
}

/** Stores the snapshot of `template.version`, and hides the questions that it no longer has. */
export async function storeTemplateVersion(
  { database }: AppContext,
  template: TemplateRow,
  questions: Question[],
  transaction: Transaction,
): Promise<void> {
  const {
    id: templateId,
    version,
    kind,
    title,
    description,
    updatedAt,
  } = template;
  await database.TemplateVersion.create(
    {
      templateId,
      version,
      kind,
      title,
      description,
      questions,
      createdAt: updatedAt,
    },
    { transaction, returning: false },
  );
  await database.Question.update(
    { hiddenAt: updatedAt },
    { where: { templateId, hiddenAt: null }, transaction },
  );
  const storedRows = await database.queryRows<{ id: string }>(
    `INSERT INTO questions SELECT * FROM json_populate_recordset(NULL::questions, $rows)
     ON CONFLICT (id) DO UPDATE SET
       "order" = excluded."order", label = excluded.label, required = excluded.required,
       options = excluded.options, "ratingMax" = excluded."ratingMax",
       "helpText" = excluded."helpText", "allowOther" = excluded."allowOther",
       "minValue" = excluded."minValue", "maxValue" = excluded."maxValue",
       "maxPhotoCount" = excluded."maxPhotoCount",
       "visibilityCondition" = excluded."visibilityCondition", "hiddenAt" = NULL
     WHERE questions."templateId" = excluded."templateId"
     RETURNING id`,
    {
      rows: JSON.stringify(
        questions.map((question, order) => ({
          ...question,
          templateId,
          order,
        })),
      ),
    },
    transaction,
  );
  const storedIds = new Set(storedRows.map(row => row.id));
  const index = questions.findIndex(question => !storedIds.has(question.id));
  if (index >= 0) {
    throw createFieldError(
      `questions[${index}].id`,
      `The ID of question ${index + 1} belongs to another form.`,
    );
  }
}
