import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeReceiptVerifier } from '../dev/fakeReceiptVerifier';
import { dropDatabase } from '../dev/postgres';
import { createDiskMediaStorage } from '../server/src/adapters/diskMediaStorage';
import type { MailMessage } from '../server/src/adapters/mailer';
import { createApp } from '../server/src/app';
import { parseServerConfig } from '../server/src/config';
import type { AppContext, AppDependencies } from '../server/src/context';
import { createDatabase } from '../server/src/database';
import { startListening, stopListening } from '../server/src/httpServer';
import { createLogger } from '../server/src/logger';
import { createTestDatabase } from './testDatabase';

interface FakeServerOptions {
  /** Environment variables, as an operator would set them. */
  settings?: Record<string, string>;
  dependencies?: Partial<AppDependencies>;
}

export interface FakeServer {
  url: string;
  context: AppContext;
  mediaDirectory: string;
  sentMail: MailMessage[];
  logLines: string[];
  /** Returns the latest one-time code mailed to `email`. */
  getMailedCode(email: string): string | undefined;
  advanceClock(milliseconds: number): void;
  stop(): Promise<void>;
}

/** Starts the real Express app on loopback, with a throwaway database and media directory. */
export async function startFakeServer({
  settings,
  dependencies,
}: FakeServerOptions = {}): Promise<FakeServer> {
  const databaseUrl = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'inkfield-media-'));
  const httpServer = createServer();
  const url = `http://127.0.0.1:${await startListening(httpServer, 0, '127.0.0.1')}`;
  const sentMail: MailMessage[] = [];
  const logLines: string[] = [];
  let clockOffsetMs = 0;
  const clock = { now: () => new Date(Date.now() + clockOffsetMs) };

  const app = await createApp({
    config: parseServerConfig({
      PUBLIC_URL: url,
      SUPPORT_EMAIL: 'support@example.com',
      ...settings,
    }),
    logger: createLogger('info', { write: line => logLines.push(line) }),
    // A small pool keeps parallel test files within PostgreSQL's default of 100 connections.
    database: createDatabase(databaseUrl, 5),
    mailer: {
      sendMail(message) {
        sentMail.push(message);
        return Promise.resolve();
      },
    },
    mediaStorage: createDiskMediaStorage(mediaDirectory),
    receiptVerifier: createFakeReceiptVerifier(clock),
    // Without a web build, a page's body is the JSON that it would be rendered from.
    pageRenderer: {
      assetHandler: (_request, _response, next) => next(),
      renderPage: page => Promise.resolve(JSON.stringify(page)),
    },
    clock,
    ...dependencies,
  });
  httpServer.on('request', app.requestListener);

  return {
    url,
    context: app.context,
    mediaDirectory,
    sentMail,
    logLines,
    getMailedCode: email =>
      sentMail
        .findLast(message => message.to === email)
        ?.text.match(/\b\d{6}\b/)?.[0],
    advanceClock(milliseconds) {
      clockOffsetMs += milliseconds;
    },
    async stop() {
      const closed = stopListening(httpServer);
      httpServer.closeAllConnections();
      await closed;
      await app.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
