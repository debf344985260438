import { randomUUID } from 'node:crypto';
import { addChoiceMasks } from '../server/src/analytics/choiceMasks';
import { listHiddenQuestionIndexes } from '../server/src/analytics/hiddenQuestions';
import type { AppContext } from '../server/src/context';
import { createSearchText } from '../server/src/services/responseSubmission';
import { hashText } from '../server/src/utils/tokens';
import { generateResponses, type GeneratorOptions } from './responseGenerator';

const ANSWERS_PER_BATCH = 20_000;
const CONNECTION_COUNT = 3;

const INSERT_SQL = `
  WITH inserted AS (
    INSERT INTO responses SELECT * FROM json_populate_recordset(NULL::responses, $responses)
  )
  INSERT INTO answers SELECT * FROM json_populate_recordset(NULL::answers, $answers)`;

/** Stores generated responses in batches, with the rows that a submit through the link writes. */
export async function insertGeneratedResponses(
  context: Pick<AppContext, 'database'>,
  template: { id: string; version: number },
  options: GeneratorOptions,
): Promise<void> {
  const { questions } = await context.database.TemplateVersion.findOne({
    where: { templateId: template.id, version: template.version },
    rejectOnEmpty: true,
  });
  // All connections consume this one iterator, so memory does not grow with `responseCount`.
  const responses = generateResponses(questions, options);

  async function insertBatches(): Promise<void> {
    const responseRows: object[] = [];
    const answerRows: object[] = [];
    const flushRows = (): Promise<unknown> =>
      context.database.queryRows(INSERT_SQL, {
        responses: JSON.stringify(responseRows.splice(0)),
        answers: JSON.stringify(answerRows.splice(0)),
      });
    for (const { answers, ...response } of responses) {
      const responseId = randomUUID();
      responseRows.push({
        ...response,
        id: responseId,
        templateId: template.id,
        templateVersion: template.version,
        tokenHash: hashText(randomUUID()),
        isViaLink: true,
        status: 'submitted',
        answersHash: hashText(JSON.stringify(answers)),
        searchText: createSearchText(response.respondentName ?? null, answers),
        hiddenQuestionIndexes: listHiddenQuestionIndexes(questions, answers),
        secureLinkRevoked: false,
        isNotificationPending: false,
      });
      answerRows.push(
        ...addChoiceMasks(questions, answers).map((answer, order) => ({
          ...answer,
          id: randomUUID(),
          responseId,
          order,
          templateVersion: template.version,
          submittedAt: response.submittedAt,
        })),
      );
      if (answerRows.length >= ANSWERS_PER_BATCH) {
        await flushRows();
      }
    }
    await flushRows();
  }

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, insertBatches));
}
