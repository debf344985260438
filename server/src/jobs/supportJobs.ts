import { getEffectivePlan, LIMITS } from '@inkfield/core';
import { Op } from 'sequelize';
import { MailRejectedError, type MailMessage } from '../adapters/mailer';
import type { AppContext } from '../context';
import type { SupportTicketRow } from '../models/SupportTicket';
import type { UserRow } from '../models/User';
import { addMilliseconds, HOUR_MS } from '../utils/time';
import type { Job } from './jobQueue';

interface SupportMailPayload {
  kind: 'ticket' | 'reminder' | 'reply';
  ticketId: string;
  userId: string;
}

function composeMessage(
  { config, clock }: AppContext,
  kind: SupportMailPayload['kind'],
  ticket: SupportTicketRow,
  user: UserRow,
): MailMessage {
  if (kind === 'reply') {
    return {
      to: user.email,
      replyTo: { name: 'Inkfield Support', address: config.supportEmail },
      subject: 'Inkfield Support has answered your message',
      text: `${ticket.reply}\n\nYour messages: ${config.publicUrl}/app/settings/support\n`,
    };
  }
  return {
    to: config.supportEmail,
    replyTo: { name: user.displayName, address: user.email },
    subject:
      kind === 'reminder'
        ? `Still open after ${LIMITS.supportReminderHours} hours: support request from ${user.email}`
        : `Support request from ${user.email}`,
    text: [
      `From: ${user.email} (${user.emailVerifiedAt ? 'verified' : 'not verified'})`,
      `Plan: ${getEffectivePlan(user, clock.now())}`,
      `Sent: ${ticket.createdAt.toISOString()}`,
      `To answer: npm run admin -- answer-ticket ${ticket.id} "Your reply"`,
      '',
      ticket.message,
      '',
    ].join('\n'),
  };
}

export const sendSupportMailJob: Job<SupportMailPayload> = {
  name: 'send-support-mail',
  async run(context, { kind, ticketId, userId }) {
    const { database, mailer, logger } = context;
    const ticket = await database.SupportTicket.findByPk(ticketId);
    const user = await database.User.findByPk(userId);
    if (!ticket || !user || (kind === 'reminder' && ticket.status !== 'open')) {
      return;
    }
    try {
      await mailer.sendMail(composeMessage(context, kind, ticket, user));
    } catch (error) {
      // A refused SUPPORT_EMAIL is a setting that the operator can fix, so that mail is retried too.
      if (!(error instanceof MailRejectedError) || kind !== 'reply') {
        throw error;
      }
      logger.warn({ error, ticketId }, 'Support reply was rejected');
    }
  },
};

export const remindOpenTicketsJob: Job = {
  name: 'remind-open-tickets',
  cron: '*/5 * * * *',
  async run({ database, jobQueue, clock }) {
    const now = clock.now();
    const cutoff = addMilliseconds(now, -LIMITS.supportReminderHours * HOUR_MS);
    await database.sequelize.transaction(async transaction => {
      const [, tickets] = await database.SupportTicket.update(
        { remindedAt: now },
        {
          where: {
            status: 'open',
            remindedAt: null,
            createdAt: { [Op.lte]: cutoff },
          },
          returning: true,
          transaction,
        },
      );
      for (const { id: ticketId, userId } of tickets) {
        await jobQueue.enqueueJob(
          sendSupportMailJob,
          { kind: 'reminder', ticketId, userId },
          transaction,
        );
      }
    });
  },
};
