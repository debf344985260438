import type { Page } from '@inkfield/core';
import type { AppContext } from '../context';
import { sendSupportMailJob } from '../jobs/supportJobs';
import type { SupportTicketRow } from '../models/SupportTicket';
import type { UserRow } from '../models/User';
import { findPage, type PageQuery } from '../utils/pagination';

/** A repeat of an open ticket's `message`, as after a lost reply, returns that ticket. */
export async function createTicket(
  { database, jobQueue, rateLimiter, clock }: AppContext,
  { id: userId }: UserRow,
  message: string,
): Promise<SupportTicketRow> {
  await rateLimiter.consume('supportTicketPerUser', userId);
  const openTicket = await database.SupportTicket.findOne({
    where: { userId, message, status: 'open' },
  });
  if (openTicket) {
    return openTicket;
  }
  return database.sequelize.transaction(async transaction => {
    const ticket = await database.SupportTicket.create(
      { userId, message, status: 'open', createdAt: clock.now() },
      { transaction },
    );
    await jobQueue.enqueueJob(
      sendSupportMailJob,
      { kind: 'ticket', ticketId: ticket.id, userId },
      transaction,
    );
    return ticket;
  });
}

/** Returns the tickets of `user`, newest first. */
export function listTickets(
  { database }: AppContext,
  user: UserRow,
  pageQuery: PageQuery,
): Promise<Page<SupportTicketRow>> {
  return findPage(
    database.SupportTicket,
    'createdAt',
    { userId: user.id },
    pageQuery,
  );
}

/** Marks `ticket` answered. A non-empty `reply` is also shown in the app and mailed to the user. */
export async function answerTicket(
  { database, jobQueue }: Pick<AppContext, 'database' | 'jobQueue'>,
  ticket: SupportTicketRow,
  reply: string,
): Promise<void> {
  await database.sequelize.transaction(async transaction => {
    await ticket.update(
      { status: 'answered', reply: reply || ticket.reply },
      { transaction },
    );
    if (reply) {
      await jobQueue.enqueueJob(
        sendSupportMailJob,
        { kind: 'reply', ticketId: ticket.id, userId: ticket.userId },
        transaction,
      );
    }
  });
}
