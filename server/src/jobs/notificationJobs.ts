import { MailRejectedError } from '../adapters/mailer';
import type { AppContext } from '../context';
import { sendResponseMail } from '../services/responseMail';
import type { Job } from './jobQueue';

/**
 * Returns whether a message about the template is due, and records the attempt. The delay between
 * messages doubles from one minute to one hour, and starts again after an idle hour.
 */
async function claimMailAttempt(
  { database, clock }: AppContext,
  templateId: string,
): Promise<boolean> {
  const rows = await database.queryRows(
    `INSERT INTO response_mail_schedules AS s VALUES ($templateId, $now, '1 minute')
     ON CONFLICT ("templateId") DO UPDATE SET
       "attemptedAt" = $now,
       delay = CASE WHEN s."attemptedAt" + s.delay + '1 hour' <= $now THEN excluded.delay
                    ELSE least(s.delay * 2, '1 hour') END
     WHERE s."attemptedAt" + s.delay <= $now
     RETURNING 1`,
    { templateId, now: clock.now() },
  );
  return rows.length > 0;
}

async function mailPendingResponses(
  context: AppContext,
  templateId: string,
): Promise<void> {
  const { database, logger } = context;
  const template = await database.Template.findByPk(templateId);
  if (
    !template ||
    (template.notifyOnResponse &&
      !(await claimMailAttempt(context, templateId)))
  ) {
    return;
  }
  const pendingResponses = await database.Response.findAll({
    attributes: ['id'],
    where: { templateId, isNotificationPending: true },
    order: ['submittedAt'],
    raw: true,
  });
  const responseIds = pendingResponses.map(response => response.id);
  if (template.notifyOnResponse && responseIds.length > 0) {
    await sendResponseMail(context, template, responseIds).catch(
      (error: unknown) => {
        if (!(error instanceof MailRejectedError)) {
          throw error;
        }
        logger.warn({ error, templateId }, 'Response mail was refused');
      },
    );
  }
  await database.queryRows(
    'UPDATE responses SET "isNotificationPending" = false WHERE id = ANY($responseIds)',
    {
      responseIds,
    },
  );
}

/** A response stays pending until the mail server has accepted its message, so an outage loses none. */
export const mailNewResponsesJob: Job = {
  name: 'mail-new-responses',
  cron: '* * * * *',
  async run(context) {
    const templates = await context.database.queryRows<{ id: string }>(
      `SELECT id FROM templates
       WHERE id IN (SELECT "templateId" FROM responses WHERE "isNotificationPending") AND "deletedAt" IS NULL`,
    );
    for (const { id: templateId } of templates) {
      await mailPendingResponses(context, templateId).catch((error: unknown) =>
        context.logger.error({ error, templateId }, 'Response mail failed'),
      );
    }
  },
};
