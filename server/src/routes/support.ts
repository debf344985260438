import { supportTicketSchema } from '@inkfield/core/schemas';
import type { Router } from 'express';
import type { AppContext } from '../context';
import { requireUser } from '../middleware/authentication';
import { parseInput } from '../middleware/validation';
import { serializeTicket } from '../serializers/supportTicket';
import { createTicket, listTickets } from '../services/supportTickets';
import { pageQuerySchema } from '../utils/pagination';

export function addSupportRoutes(router: Router, context: AppContext): void {
  router.post('/support', async (request, response) => {
    const user = await requireUser(context, request);
    const { message } = parseInput(supportTicketSchema, request.body);
    response
      .status(201)
      .json(serializeTicket(await createTicket(context, user, message)));
  });

  router.get('/support', async (request, response) => {
    const { items, nextCursor } = await listTickets(
      context,
      await requireUser(context, request),
      parseInput(pageQuerySchema, request.query),
    );
    response.json({ items: items.map(serializeTicket), nextCursor });
  });
}
