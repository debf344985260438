import type { SupportTicket } from '@inkfield/core';
import type { SupportTicketRow } from '../models/SupportTicket';

export function serializeTicket(ticket: SupportTicketRow): SupportTicket {
  return {
    id: ticket.id,
    userId: ticket.userId,
    message: ticket.message,
    createdAt: ticket.createdAt.toISOString(),
    status: ticket.status,
    reply: ticket.reply,
  };
}
