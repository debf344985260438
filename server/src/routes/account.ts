import { passwordChangeSchema, profileSchema } from '@inkfield/core/schemas';
import type { Router } from 'express';
import type { AppContext } from '../context';
import { requireSession, requireUser } from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { serializeUser } from '../serializers/user';
import {
  changePassword,
  deleteAccount,
  requiresCurrentPassword,
} from '../services/accounts';

export function addAccountRoutes(router: Router, context: AppContext): void {
  router.get('/account', async (request, response) => {
    response.json(serializeUser(context, await requireUser(context, request)));
  });

  router.patch('/account', async (request, response) => {
    const user = await requireUser(context, request);
    const profile = parseInput(profileSchema, request.body);
    response.json(serializeUser(context, await user.update(profile)));
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(context, await requireUser(context, request));
    response.status(204).end();
  });

  router.get('/account/password', async (request, response) => {
    const session = await requireSession(context, request);
    response.json({
      requiresCurrentPassword: requiresCurrentPassword(context, session),
    });
  });

  router.put('/account/password', async (request, response) => {
    const session = await requireSession(context, request);
    const passwords = parseInput(passwordChangeSchema, request.body);
    response.json(
      serializeUser(context, await changePassword(context, session, passwords)),
    );
  });
}
