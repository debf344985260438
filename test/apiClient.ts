import { randomBytes, randomUUID } from 'node:crypto';
import type {
  Answer,
  AuthSession,
  SubmitResponseBody,
  Template,
  TemplateInput,
  User,
} from '@inkfield/core';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { FakeServer } from './fakeServer';

type ServerAddress = Pick<FakeServer, 'url'>;

export const TEST_PASSWORD = 'correct horse battery';

/** Returns a client that resolves for every HTTP status. */
export function createClient(
  { url }: ServerAddress,
  token?: string,
): AxiosInstance {
  return axios.create({
    baseURL: url,
    proxy: false,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Returns the body of a successful `reply`, and throws for any other. */
export function unwrapReply<Body>({
  status,
  data,
  config,
}: AxiosResponse<Body>): Body {
  if (status >= 300) {
    throw new Error(
      `${config.method} ${config.url} returned status=${status} body=${JSON.stringify(data)}`,
    );
  }
  return data;
}

export interface TestOwner extends AuthSession {
  client: AxiosInstance;
}

export async function signUpOwner(
  server: ServerAddress,
  displayName = 'Test Owner',
): Promise<TestOwner> {
  const session = unwrapReply(
    await createClient(server).post<AuthSession>('/auth/signup', {
      email: `owner-${randomBytes(4).toString('hex')}@example.com`,
      password: TEST_PASSWORD,
      displayName,
    }),
  );
  return { ...session, client: createClient(server, session.token) };
}

export async function grantPremium(
  server: { context: Pick<FakeServer['context'], 'database'> },
  { user }: AuthSession,
): Promise<void> {
  await server.context.database.User.update(
    { plan: 'premium', planRenewsAt: null },
    { where: { id: user.id } },
  );
}

export async function signUpPremiumOwner(
  server: FakeServer,
): Promise<TestOwner> {
  const owner = await signUpOwner(server);
  await grantPremium(server, owner);
  return owner;
}

export async function fetchAccount({ client }: TestOwner): Promise<User> {
  return unwrapReply(await client.get<User>('/account'));
}

export async function createTemplate(
  { client }: TestOwner,
  input: TemplateInput,
): Promise<Template> {
  return unwrapReply(await client.post<Template>('/templates', input));
}

export async function publishTemplate(
  owner: TestOwner,
  input: TemplateInput,
): Promise<Template> {
  const { id } = await createTemplate(owner, input);
  return unwrapReply(
    await owner.client.post<Template>(`/templates/${id}/publish`),
  );
}

export async function fetchTemplate(
  { client }: TestOwner,
  { id }: { id: string },
): Promise<Template> {
  return unwrapReply(await client.get<Template>(`/templates/${id}`));
}

export interface StartedResponse {
  id: string;
  responseToken: string;
  /** Sends the response token with each call. */
  client: AxiosInstance;
}

/** Creates a response through the share link; with `token`, as that signed-in responder. */
export async function startResponse(
  server: ServerAddress,
  template: Template,
  token?: string,
): Promise<StartedResponse> {
  const id = randomUUID();
  const client = createClient(server, token);
  const responseToken = randomBytes(16).toString('hex');
  client.defaults.headers.common['X-Response-Token'] = responseToken;
  unwrapReply(
    await client.post('/responses', {
      id,
      shareSlug: template.shareSlug,
      templateVersion: template.version,
      startedAt: new Date().toISOString(),
    }),
  );
  return { id, responseToken, client };
}

/** Creates and submits a guest's response, and returns its ID. */
export async function submitAnswers(
  server: ServerAddress,
  template: Template,
  answers: Answer[],
  otherFields?: Omit<SubmitResponseBody, 'answers'>,
): Promise<string> {
  const { id, client } = await startResponse(server, template);
  unwrapReply(
    await client.post(`/responses/${id}/submit`, { answers, ...otherFields }),
  );
  return id;
}

export async function downloadFile(
  client: AxiosInstance,
  url: string,
): Promise<Buffer> {
  return unwrapReply(
    await client.get<Buffer>(url, { responseType: 'arraybuffer' }),
  );
}
