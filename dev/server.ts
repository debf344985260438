import { createServer } from 'node:http';
import path from 'node:path';
import { createDiskMediaStorage } from '../server/src/adapters/diskMediaStorage';
import type { Mailer } from '../server/src/adapters/mailer';
import { createApp } from '../server/src/app';
import { parseServerConfig } from '../server/src/config';
import { systemClock } from '../server/src/context';
import { createDatabase } from '../server/src/database';
import { startListening } from '../server/src/httpServer';
import { createLogger } from '../server/src/logger';
import { runMain } from '../server/src/processLifecycle';
import { environment } from './environment';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './postgres';
import { seedDatabase, TEST_LOGIN } from './seed';

const terminalMailer: Mailer = {
  sendMail({ to, subject, text, attachments = [] }) {
    const attachmentLines = attachments.map(
      ({ filename }) => `Attachment: ${filename}`,
    );
    console.log(
      [`\nMail to ${to}: ${subject}`, text, ...attachmentLines].join('\n'),
    );
    return Promise.resolve();
  },
};

runMain(async () => {
  const port = Number(environment.PORT || 3000);
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const httpServer = createServer();
  const { createVitePageRenderer } = await import('./vitePageRenderer.mts');
  const { requestListener, context } = await createApp({
    config: parseServerConfig({
      PUBLIC_URL: `http://localhost:${port}`,
      SUPPORT_EMAIL: 'support@example.com',
      ...environment,
    }),
    logger: createLogger('warn'),
    database: createDatabase(databaseUrl, 5),
    mailer: terminalMailer,
    mediaStorage: createDiskMediaStorage(
      path.join(__dirname, '../tmp/media', new URL(databaseUrl).pathname),
    ),
    receiptVerifier: createFakeReceiptVerifier(systemClock),
    pageRenderer: await createVitePageRenderer(httpServer, port),
    clock: systemClock,
  });
  await seedDatabase(context);
  await startListening(
    httpServer.on('request', requestListener),
    port,
    environment.HOST || '127.0.0.1',
  );
  console.log(`Inkfield is running at ${context.config.publicUrl}`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
});
