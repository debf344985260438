import { randomUUID } from 'node:crypto';
import type { AuthSession, SecureLink, Template, User } from '@inkfield/core';
import {
  createClient,
  grantPremium,
  publishTemplate,
  startResponse,
  unwrapReply,
  type StartedResponse,
  type TestOwner,
} from './apiClient';
import { buildQuestion, buildTemplateInput } from './factories';
import type { FakeServer } from './fakeServer';
import { createPng, uploadMedia } from './mediaUpload';

type FixtureServer = Pick<FakeServer, 'url' | 'getMailedCode'> & {
  context: Pick<FakeServer['context'], 'database'>;
};

/** Settings under which a server has every route, and limits no test. */
export const ALL_ROUTES_SETTINGS = {
  RATE_LIMIT_MULTIPLIER: '1000',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
};

/** One of every resource that a route can name. */
export interface RouteFixture {
  owner: TestOwner;
  /** Mailed to `owner`, and not used yet. */
  code?: string;
  template: Template;
  choiceQuestionId: string;
  photoQuestionId: string;
  draft: StartedResponse;
  responseId: string;
  mediaId: string;
  logoId?: string;
  secureToken: string;
  revokedSecureToken: string;
  image: Blob;
}

async function requestCode(
  server: FixtureServer,
  email: string,
): Promise<string | undefined> {
  await createClient(server).post('/auth/code/request', { email });
  return server.getMailedCode(email);
}

/** Faster than signing up, which hashes a password. */
export async function signInWithCode(
  server: FixtureServer,
  email = `${randomUUID()}@example.com`,
): Promise<TestOwner> {
  const code = await requestCode(server, email);
  const session = unwrapReply(
    await createClient(server).post<AuthSession>('/auth/code/verify', {
      email,
      code,
    }),
  );
  return { ...session, client: createClient(server, session.token) };
}

export async function createRouteFixture(
  server: FixtureServer,
): Promise<RouteFixture> {
  const owner = await signInWithCode(server);
  await grantPremium(server, owner);
  const content = await createPng({ width: 16, height: 16 });
  const image = new Blob([new Uint8Array(content)]);
  const { logoUrl } = unwrapReply(
    await owner.client.put<User>(
      '/account/logo',
      createFormData({ file: image }),
    ),
  );

  const choice = buildQuestion('singleChoice', { allowOther: true });
  const photo = buildQuestion('photo', {
    visibilityCondition: {
      questionId: choice.id,
      operator: 'equals',
      value: 'Damaged',
    },
  });
  const questions = [
    choice,
    photo,
    buildQuestion('number', { minValue: 0 }),
    buildQuestion('rating'),
    buildQuestion('date'),
  ];
  const template = await publishTemplate(
    owner,
    buildTemplateInput(questions, { kind: 'survey' }),
  );

  const response = await startResponse(server, template);
  const mediaId = await uploadMedia(response, {
    questionId: photo.id,
    kind: 'photo',
    content,
  });
  unwrapReply(
    await response.client.post(`/responses/${response.id}/submit`, {
      answers: [
        { questionId: choice.id, choiceValues: ['Damaged'] },
        { questionId: photo.id, mediaId },
      ],
    }),
  );
  const createSecureToken = async (): Promise<string> =>
    unwrapReply(
      await owner.client.post<SecureLink>(
        `/responses/${response.id}/secure-link`,
      ),
    ).secureToken;
  const revokedSecureToken = await createSecureToken();
  await owner.client.post(`/secure/${revokedSecureToken}/revoke`);

  return {
    owner,
    code: await requestCode(server, owner.user.email),
    template,
    choiceQuestionId: choice.id,
    photoQuestionId: photo.id,
    draft: await startResponse(server, template),
    responseId: response.id,
    mediaId,
    logoId: logoUrl?.split('/').at(-1),
    secureToken: await createSecureToken(),
    revokedSecureToken,
    image,
  };
}

export function createFormData(fields: Record<string, unknown>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(
        name,
        value instanceof Blob || typeof value === 'string'
          ? value
          : JSON.stringify(value),
      );
    }
  }
  return formData;
}
