import { QUESTION_RULES, type Question } from '@inkfield/core';
import type { AppContext } from '../context';
import type { TemplateRow } from '../models/Template';
import { getTemplateVersion } from '../services/templateVersions';

export interface QuestionColumn {
  question: Question;
  /** Unique within an export. */
  header: string;
  /** Whether a second column holds the captions of the question's files. */
  hasCaptions: boolean;
}

async function listRemovedQuestions(
  { database }: AppContext,
  templateId: string,
): Promise<Question[]> {
  const rows = await database.queryRows<{ question: Question }>(
    `SELECT jsonb_strip_nulls(to_jsonb(q)) AS question FROM questions q
     WHERE "templateId" = $templateId AND "hiddenAt" IS NOT NULL
       AND EXISTS (SELECT FROM answers WHERE "questionId" = q.id)
     ORDER BY "hiddenAt", "order"`,
    { templateId },
  );
  return rows.map(row => row.question);
}

/** Returns the current questions in order, then each removed question that has an answer. */
export async function listQuestionColumns(
  context: AppContext,
  { id, version }: TemplateRow,
): Promise<QuestionColumn[]> {
  const { questions } = await getTemplateVersion(context, id, version);
  const columnsByHeader = new Map<string, QuestionColumn>();
  const useCountsByName = new Map<string, number>();

  function addColumn(question: Question, name: string): void {
    let header: string;
    do {
      const useCount = (useCountsByName.get(name) ?? 0) + 1;
      useCountsByName.set(name, useCount);
      header = useCount === 1 ? name : `${name} (${useCount})`;
    } while (columnsByHeader.has(header));
    const { mediaKinds, valueFields } = QUESTION_RULES[question.type];
    const hasCaptions = !!mediaKinds && valueFields.includes('textValue');
    columnsByHeader.set(header, { question, header, hasCaptions });
  }

  let sectionPrefix = '';
  for (const question of questions) {
    if (QUESTION_RULES[question.type].valueFields.length === 0) {
      sectionPrefix = `${question.label}: `;
    } else {
      addColumn(question, sectionPrefix + question.label);
    }
  }
  for (const question of await listRemovedQuestions(context, id)) {
    addColumn(question, `${question.label} (removed)`);
  }
  return [...columnsByHeader.values()];
}
