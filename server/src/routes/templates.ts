import {
  booleanField,
  parseQuestions,
  templateKindField,
  templateSchema,
  templateUpdateSchema,
  uuidField,
} from '@inkfield/core/schemas';
import type { Router } from 'express';
import { boolean, object } from 'yup';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { findOwnedTemplate } from '../policies/templates';
import {
  serializeTemplate,
  serializeTemplatePage,
} from '../serializers/template';
import {
  createTemplate,
  duplicateTemplate,
  updateTemplate,
} from '../services/templateEditing';
import {
  closeTemplate,
  createShareSlug,
  deleteTemplate,
  publishTemplate,
  restoreTemplate,
  setResponseNotifications,
  type TemplateAction,
} from '../services/templateLifecycle';
import { getSharedForm, listTemplates } from '../services/templateQueries';
import { pageQuerySchema } from '../utils/pagination';

const creationSchema = templateSchema.shape({ idempotencyKey: uuidField });

const listQuerySchema = pageQuerySchema.shape({
  kind: templateKindField.transform((value: unknown) => value || undefined),
  deleted: boolean().typeError('deleted must be true or false.'),
});

const notificationSchema = object({
  notifyOnResponse: booleanField.required(),
});

const TEMPLATE_ACTIONS: Record<string, TemplateAction> = {
  publish: publishTemplate,
  close: closeTemplate,
  'share-slug': createShareSlug,
  duplicate: duplicateTemplate,
  restore: restoreTemplate,
};

export function addTemplateRoutes(router: Router, context: AppContext): void {
  router.post('/templates', async (request, response) => {
    const owner = await requireUser(context, request);
    const body = parseInput(creationSchema, request.body);
    const template = await createTemplate(context, owner, {
      ...body,
      questions: parseQuestions(body.questions),
    });
    response.status(201).json(await serializeTemplate(context, template));
  });

  router.get('/templates', async (request, response) => {
    const owner = await requireUser(context, request);
    const page = await listTemplates(
      context,
      owner,
      parseInput(listQuerySchema, request.query),
    );
    response.json(await serializeTemplatePage(context, page));
  });

  router.get('/templates/:id', async (request, response) => {
    const owner = await requireUser(context, request);
    response.json(
      await serializeTemplate(
        context,
        await findOwnedTemplate(context, owner, request.params.id),
      ),
    );
  });

  router.put('/templates/:id', async (request, response) => {
    const owner = await requireUser(context, request);
    const body = parseInput(templateUpdateSchema, request.body);
    const template = await updateTemplate(context, owner, request.params.id, {
      ...body,
      questions: parseQuestions(body.questions),
    });
    response.json(await serializeTemplate(context, template));
  });

  router.put('/templates/:id/notifications', async (request, response) => {
    const owner = await requireUser(context, request);
    const { notifyOnResponse } = parseInput(notificationSchema, request.body);
    const template = await setResponseNotifications(
      context,
      owner,
      request.params.id,
      notifyOnResponse,
    );
    response.json(await serializeTemplate(context, template));
  });

  router.delete('/templates/:id', async (request, response) => {
    await deleteTemplate(
      context,
      await requireUser(context, request),
      request.params.id,
    );
    response.status(204).end();
  });

  for (const [name, runAction] of Object.entries(TEMPLATE_ACTIONS)) {
    router.post<{ id: string }>(
      `/templates/:id/${name}`,
      async (request, response) => {
        const owner = await requireUser(context, request);
        response.json(
          await serializeTemplate(
            context,
            await runAction(context, owner, request.params.id),
          ),
        );
      },
    );
  }

  router.get('/forms/:slug', async (request, response) => {
    response.json(await getSharedForm(context, request.params.slug));
  });
}
