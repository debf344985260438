import type { Router } from 'express';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { serializeUser } from '../serializers/user';

export function addAccountRoutes(router: Router, context: AppContext): void {
  router.get('/account', async (request, response) => {
    response.json(serializeUser(context, await requireUser(context, request)));
  });
}
