import type { Router } from 'express';
import type { AppContext } from '../context';
import { createUnavailableError } from '../errors';

export function addHealthRoutes(
  router: Router,
  { database, mediaStorage }: AppContext,
): void {
  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (_request, response) => {
    await Promise.all([
      database.sequelize.authenticate(),
      mediaStorage.assertAvailable(),
    ]).catch((error: unknown) => {
      throw createUnavailableError(error);
    });
    response.json({ status: 'ok' });
  });
}
