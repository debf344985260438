import {
  QUESTION_RULES,
  type Question,
  type SummaryKind,
} from '@inkfield/core';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import { getTemplateVersion } from '../services/templateVersions';

export interface QuestionHistory {
  /** The latest definition. */
  question: Question;
  summaryKind: SummaryKind;
  isRemoved: boolean;
  section?: Question;
  /** The definition and index of the question by template version, latest first. */
  revisions: Map<number, { question: Question; index: number }>;
}

const VERSIONS_SQL = `
  SELECT v.version FROM template_versions v JOIN templates t ON t.id = v."templateId"
  WHERE t.id = $templateId AND (v.version = t.version OR (
    SELECT true FROM responses
    WHERE "templateId" = t.id AND "templateVersion" = v.version AND status = 'submitted' LIMIT 1))
  ORDER BY v.version DESC`;

/** Returns the questions of the current version, then the others of any version with responses. */
export async function listQuestionHistories(
  context: AppContext,
  templateId: string,
  transaction: Transaction,
): Promise<QuestionHistory[]> {
  const versionRows = await context.database.queryRows<{ version: number }>(
    VERSIONS_SQL,
    { templateId },
    transaction,
  );
  const histories = new Map<string, QuestionHistory>();
  for (const { version } of versionRows) {
    const { questions } = await getTemplateVersion(
      context,
      templateId,
      version,
      transaction,
    );
    const isRemoved = version !== versionRows[0]?.version;
    let section: Question | undefined;
    for (const [index, question] of questions.entries()) {
      const { summaryKind } = QUESTION_RULES[question.type];
      if (summaryKind === null) {
        section = isRemoved ? undefined : question;
        continue;
      }
      const history: QuestionHistory = histories.get(question.id) ?? {
        question,
        summaryKind,
        isRemoved,
        section,
        revisions: new Map(),
      };
      history.revisions.set(version, { question, index });
      histories.set(question.id, history);
    }
  }
  return [...histories.values()];
}
