import type { Router } from 'express';
import type { AppContext } from '../context';
import { sendPage } from '../middleware/pages';
import { getSharedForm } from '../services/templateQueries';

export function addPageRoutes(router: Router, context: AppContext): void {
  router.get('/', (_request, response) => response.redirect('/app'));

  router.get('/app{/*path}', (_request, response) =>
    sendPage(context, response, { name: 'app' }),
  );

  router.get('/f/:slug', async (request, response) => {
    const shareSlug = request.params.slug;
    const form = await getSharedForm(context, shareSlug);
    await sendPage(context, response, {
      name: 'fill',
      props: { shareSlug, form },
    });
  });
}
