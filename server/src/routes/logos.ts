import { LIMITS } from '@inkfield/core';
import type { Router } from 'express';
import type { AppContext } from '../context';
import { createFieldError } from '../errors';
import { withTemporaryDirectory } from '../media/temporaryFiles';
import { requireUser } from '../middleware/authentication';
import { receiveFiles } from '../middleware/multipart';
import { assertHasBranding } from '../policies/branding';
import { serializeUser } from '../serializers/user';
import { readLogo, removeLogo, replaceLogo } from '../services/logos';

export function addLogoRoutes(router: Router, context: AppContext): void {
  router.put('/account/logo', async (request, response) => {
    const owner = await requireUser(context, request);
    assertHasBranding(context, owner);
    const user = await withTemporaryDirectory(async directory => {
      const { file } = await receiveFiles(request, response, {
        directory,
        fieldNames: ['file'],
        maxFileBytes: LIMITS.logoBytes,
      });
      if (!file) {
        throw createFieldError('file', 'Choose an image for the logo.');
      }
      return replaceLogo(context, owner, file.path);
    });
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
