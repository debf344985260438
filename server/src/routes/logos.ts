import { LIMITS } from '@inkfield/core';
import type { Router } from 'express';
import type { AppContext } from '../context';
import { createFieldError } from '../errors';
import { requireUser } from '../middleware/authentication';
import { withReceivedFiles } from '../middleware/multipart';
import { assertHasBranding } from '../policies/branding';
import { serializeUser } from '../serializers/user';
import { readLogo, removeLogo, replaceLogo } from '../services/logos';

export function addLogoRoutes(router: Router, context: AppContext): void {
  router.put('/account/logo', async (request, response) => {
    const owner = await requireUser(context, request);
    assertHasBranding(context, owner);
    const user = await withReceivedFiles(
      request,
      response,
      { fieldNames: ['file'], maxFileBytes: LIMITS.logoBytes },
      ({ file }) => {
        if (!file) {
          throw createFieldError('file', 'Choose an image for the logo.');
        }
        return replaceLogo(context, owner, file);
      },
    );
    response.json(serializeUser(context, user));
  });

  router.delete('/account/logo', async (request, response) => {
    const owner = await requireUser(context, request);
    response.json(serializeUser(context, await removeLogo(context, owner)));
  });

  router.get('/logos/:id', async (request, response) => {
    const logo = await readLogo(context, request.params.id);
    response
      .type('png')
      .set('Cache-Control', 'private, max-age=31536000, immutable')
      .send(logo);
  });
}
