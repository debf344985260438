import type {
  Analytics,
  AnalyticsFilter,
  Question,
  Template,
} from '@inkfield/core';
import {
  publishTemplate,
  submitAnswers,
  unwrapReply,
  type TestOwner,
} from './apiClient';
import { buildQuestion, buildTemplateInput } from './factories';
import type { FakeServer } from './fakeServer';

export function publishSurvey(
  owner: TestOwner,
  questions: Question[],
): Promise<Template> {
  return publishTemplate(
    owner,
    buildTemplateInput(questions, { kind: 'survey', title: 'Tenant survey' }),
  );
}

export async function replaceQuestions(
  { client }: TestOwner,
  { id, kind, title, version }: Template,
  questions: Question[],
): Promise<Template> {
  return unwrapReply(
    await client.put<Template>(`/templates/${id}`, {
      kind,
      title,
      version,
      questions,
    }),
  );
}

export async function fetchAnalytics(
  { client }: TestOwner,
  { id }: Template,
  filter?: AnalyticsFilter,
): Promise<Analytics> {
  return unwrapReply(
    await client.get<Analytics>(`/analytics/${id}`, { params: filter }),
  );
}

/** Publishes a survey with one response per item of `rows`: a condition, a rating and a numbered remark. */
export async function publishAnsweredSurvey(
  server: FakeServer,
  owner: TestOwner,
  rows: readonly (readonly [option: string, rating: number])[],
): Promise<Template> {
  const choice = buildQuestion('singleChoice', { label: 'Condition' });
  const rating = buildQuestion('rating', { label: 'Comfort' });
  const text = buildQuestion('longText', { label: 'Remarks' });
  const template = await publishSurvey(owner, [choice, rating, text]);
  for (const [index, [option, numberValue]] of rows.entries()) {
    await submitAnswers(server, template, [
      { questionId: choice.id, choiceValues: [option] },
      { questionId: rating.id, numberValue },
      { questionId: text.id, textValue: `Remark ${index + 1}` },
    ]);
  }
  return template;
}
