import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { startListening, stopListening } from '../../server/src/httpServer';
import {
  createClient,
  publishTemplate,
  signUpOwner,
} from '../../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';

function runEntryPoint(entryPath, env) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--no-warnings', '--import', 'tsx', entryPath],
    { env, encoding: 'utf8', timeout: 50_000 },
  );
  return { status, lines: stderr.trim().split('\n') };
}

test('production names every missing or invalid setting in one line', () => {
  const { status, lines } = runEntryPoint('server/src/main.ts', {
    PUBLIC_URL: 'http://forms.example.com',
  });
  expect(status).toBe(1);
  expect(lines).toHaveLength(1);
  for (const expected of [
    'DATABASE_URL',
    'PUBLIC_URL must use HTTPS',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'MEDIA_DIRECTORY',
  ]) {
    expect(lines[0]).toContain(expected);
  }
});

test('the dev server says in one line that PostgreSQL is unreachable', async () => {
  const closedServer = createServer();
  const port = await startListening(closedServer, 0, '127.0.0.1');
  await stopListening(closedServer);
  expect(
    runEntryPoint('dev/server.ts', {
      DATABASE_URL: `postgres://user@127.0.0.1:${port}/inkfield`,
    }),
  ).toEqual({
    status: 1,
    lines: [
      expect.stringContaining(
        `Cannot connect to PostgreSQL at 127.0.0.1:${port}`,
      ),
    ],
  });
});

test('shutdown completes the request in progress', async () => {
  const httpServer = createServer();
  const replyPromise = fetch(
    `http://127.0.0.1:${await startListening(httpServer, 0, '127.0.0.1')}`,
  );
  const [, response] = await once(httpServer, 'request');
  const stopped = stopListening(httpServer);
  expect(httpServer.listening).toBe(false);
  response.end('complete');
  expect(await (await replyPromise).text()).toBe('complete');
  await stopped;
});

test.each([
  ['0', [201, 429, 429]],
  ['1', [201, 201, 429]],
])(
  'with TRUST_PROXY=%s, responses from forwarded addresses get %j',
  async (TRUST_PROXY, expected) => {
    const server = await startFakeServer({
      settings: { TRUST_PROXY, RESPONSES_PER_MINUTE: '1' },
    });
    try {
      const { shareSlug, updatedAt } = await publishTemplate(
        await signUpOwner(server),
        buildTemplateInput(buildTextQuestions(1)),
      );
      const statuses = [];
      for (const address of ['127.0.0.2', '127.0.0.3', '127.0.0.3']) {
        const body = {
          id: crypto.randomUUID(),
          shareSlug,
          templateVersion: 1,
          startedAt: updatedAt,
        };
        statuses.push(
          (
            await createClient(server).post('/responses', body, {
              headers: {
                'X-Forwarded-For': address,
                'X-Response-Token': 'a'.repeat(32),
              },
            })
          ).status,
        );
      }
      expect(statuses).toEqual(expected);
    } finally {
      await server.stop();
    }
  },
);

describe('a running server', () => {
  let server;
  let client;
  beforeAll(async () => {
    server = await startFakeServer();
    client = createClient(server);
  });
  afterAll(() => server.stop());

  test('is healthy but not ready while its media storage fails', async () => {
    jest
      .spyOn(server.context.mediaStorage, 'assertAvailable')
      .mockRejectedValueOnce(new Error('Storage is offline'));
    expect((await client.get('/health')).status).toBe(200);
    expect(await client.get('/ready')).toMatchObject({
      status: 503,
      headers: { 'retry-after': '5' },
    });
    expect((await client.get('/ready')).status).toBe(200);
  });

  test.each([
    ['/assets/missing.js', 'script', false],
    ['/assets/missing.js', 'worker', true],
    ['/assets/missing.js', 'document', true],
    ['/app', 'script', true],
  ])(
    '%s requested as a %s has a content policy: %s',
    async (url, destination, expected) => {
      const { headers } = await client.get(url, {
        headers: { 'Sec-Fetch-Dest': destination },
      });
      expect('content-security-policy' in headers).toBe(expected);
      expect(headers['x-content-type-options']).toBe('nosniff');
    },
  );

  test('allows a page only its own script files', async () => {
    const policy = (await client.get('/app')).headers[
      'content-security-policy'
    ].split(';');
    expect(policy).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
  });

  test('logs a request as JSON under the ID that it returns', async () => {
    const { headers } = await client.get('/forms/missing');
    await client.get('/health');
    expect(server.logLines.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        requestId: headers['x-request-id'],
        route: '/forms/:slug',
        status: 404,
      }),
    );
  });

  test('logs a database error without its bound values', async () => {
    const { database, logger } = server.context;
    await database
      .queryRows('SELECT $answer::integer', { answer: 'a private answer' })
      .catch(error => logger.error({ error }, 'Request failed'));
    const line = server.logLines.findLast(candidate =>
      candidate.includes('Request failed'),
    );
    expect(line).toContain('22P02');
    expect(line).not.toContain('private');
  });
});
