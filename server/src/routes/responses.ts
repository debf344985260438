import type { Router } from 'express';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { findOwnedRecord } from '../policies/responses';
import { findOwnedTemplate } from '../policies/templates';
import {
  serializeResponseDetail,
  serializeResponsePage,
} from '../serializers/response';
import { deleteResponse } from '../services/responseLifecycle';
import {
  listResponses,
  responseFilterSchema,
} from '../services/responseQueries';
import { pageQuerySchema } from '../utils/pagination';

const listQuerySchema = responseFilterSchema.concat(pageQuerySchema);

export function addResponseRoutes(router: Router, context: AppContext): void {
  router.get('/templates/:id/responses', async (request, response) => {
    const owner = await requireUser(context, request);
    const query = parseInput(listQuerySchema, request.query);
    const { id } = await findOwnedTemplate(context, owner, request.params.id);
    response.json(
      serializeResponsePage(await listResponses(context, id, query)),
    );
  });

  router.get('/responses/:id', async (request, response) => {
    const owner = await requireUser(context, request);
    const access = await findOwnedRecord(context, owner, request.params.id);
    response.json(await serializeResponseDetail(context, access));
  });

  router.delete('/responses/:id', async (request, response) => {
    const owner = await requireUser(context, request);
    const access = await findOwnedRecord(context, owner, request.params.id);
    await deleteResponse(context, access);
    response.status(204).end();
  });
}
