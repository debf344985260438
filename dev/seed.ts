import { randomUUID } from 'node:crypto';
import type { TemplateInput } from '@inkfield/core';
import type { AppContext } from '../server/src/context';
import type { TemplateRow } from '../server/src/models/Template';
import type { UserRow } from '../server/src/models/User';
import { signUp } from '../server/src/services/passwordSignIn';
import { createResponse } from '../server/src/services/responseCreation';
import { submitResponse } from '../server/src/services/responseSubmission';
import { createTemplate } from '../server/src/services/templateEditing';
import { publishTemplate } from '../server/src/services/templateLifecycle';
import { getTemplateVersion } from '../server/src/services/templateVersions';
import { hashText } from '../server/src/utils/tokens';
import { insertGeneratedResponses } from './bulkResponses';
import { generateResponses, type GeneratorOptions } from './responseGenerator';
import { uploadSampleMedia } from './seedMedia';
import { buildFeedbackSurvey, buildInspectionForm } from './seedTemplates';

export const TEST_LOGIN = {
  email: 'owner@example.com',
  password: 'inkfield-dev',
  displayName: 'Test Owner',
};

async function createPublishedTemplate(
  context: AppContext,
  owner: UserRow,
  input: TemplateInput,
): Promise<TemplateRow> {
  const { id } = await createTemplate(context, owner, input);
  return publishTemplate(context, owner, id);
}

/** Starts generated responses through the link, and submits those that `isSubmitted` selects, with media. */
async function simulateResponders(
  context: AppContext,
  { id: templateId, version, shareSlug }: TemplateRow,
  options: GeneratorOptions,
  isSubmitted: (index: number) => boolean = () => true,
): Promise<void> {
  const { questions } = await getTemplateVersion(context, templateId, version);
  const responses = [...generateResponses(questions, options)];
  for (const [
    index,
    { startedAt, submittedAt, ...body },
  ] of responses.entries()) {
    const responseId = randomUUID();
    const tokenHash = hashText(randomUUID());
    await createResponse(
      context,
      shareSlug ? { shareSlug } : { id: templateId },
      {
        id: responseId,
        templateVersion: version,
        startedAt: startedAt.toISOString(),
        tokenHash,
      },
    );
    if (!isSubmitted(index)) {
      continue;
    }
    for (const question of questions) {
      body.answers.push(
        ...(await uploadSampleMedia(
          context,
          { responseId, tokenHash },
          question,
          index,
        )),
      );
    }
    await submitResponse(
      { ...context, clock: { now: () => submittedAt } },
      { ...body, responseId, tokenHash, user: null },
    );
  }
}

/** Creates the test login and its sample data in a database that has no account. */
export async function seedDatabase(context: AppContext): Promise<void> {
  if ((await context.database.User.count()) > 0) {
    return;
  }
  const { user } = await signUp(context, TEST_LOGIN);
  const period = { dayCount: 42, endTime: context.clock.now() };

  const form = await createPublishedTemplate(
    context,
    user,
    buildInspectionForm(),
  );
  await simulateResponders(context, form, {
    ...period,
    seed: 1,
    responseCount: 5,
  });

  const survey = await createPublishedTemplate(
    context,
    user,
    buildFeedbackSurvey(),
  );
  await insertGeneratedResponses(context, survey, {
    ...period,
    seed: 2,
    responseCount: 180,
  });
  await insertGeneratedResponses(context, survey, {
    ...period,
    seed: 3,
    responseCount: 60,
    dayCount: 10,
  });
  // The responses that are not submitted give the survey its completion rate.
  await simulateResponders(
    context,
    survey,
    { ...period, seed: 4, responseCount: 49 },
    index => index % 7 === 0,
  );
}
