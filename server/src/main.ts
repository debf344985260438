import path from 'node:path';
import { createBuiltPageRenderer } from './adapters/builtPageRenderer';
import {
  createMediaStorage,
  mediaStorageSettingsSchema,
} from './adapters/mediaStorageSettings';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createStoreReceiptVerifier } from './adapters/storeReceiptVerifier';
import { createApp } from './app';
import {
  parseServerConfig,
  parseSettings,
  productionSettingsSchema,
} from './config';
import { systemClock } from './context';
import { createDatabase } from './database';
import {
  createExpressServer,
  startListening,
  stopListening,
} from './httpServer';
import { createBufferedDestination, createLogger } from './logger';
import { runMain, waitForShutdownSignal } from './processLifecycle';

runMain(async () => {
  const settings = parseSettings(
    productionSettingsSchema.concat(mediaStorageSettingsSchema),
    process.env,
  );
  const logger = createLogger(settings.LOG_LEVEL, createBufferedDestination());
  const app = await createApp({
    config: parseServerConfig(process.env),
    logger,
    database: createDatabase(
      settings.DATABASE_URL,
      settings.DATABASE_POOL_SIZE,
    ),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStorage: createMediaStorage(settings),
    receiptVerifier: createStoreReceiptVerifier(process.env, systemClock),
    pageRenderer: createBuiltPageRenderer(path.join(__dirname, '../../dist')),
    clock: systemClock,
  });
  const server = createExpressServer(app.requestListener);
  logger.info(
    { port: await startListening(server, settings.PORT, settings.HOST) },
    'Listening',
  );

  await waitForShutdownSignal();
  logger.info('Shutting down');
  await stopListening(server);
  await app.stop();
});
