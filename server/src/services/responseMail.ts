import {
  formatCount,
  formatRespondent,
  formatZonedDateTime,
  MEGABYTE,
} from '@inkfield/core';
import { MailRejectedError, type MailMessage } from '../adapters/mailer';
import type { AppContext } from '../context';
import type { TemplateRow } from '../models/Template';
import type { UserRow } from '../models/User';
import { renderRecordPdf } from '../pdf/recordPdf';
import { isSubmitted, type SubmittedResponse } from '../policies/responses';

const MAX_LISTED_RESPONSE_COUNT = 20;
/** Base64 makes this 9.6 MB, within Postfix's default message limit of 10,240,000 bytes. */
const MAX_ATTACHMENT_BYTES = 7 * MEGABYTE;
const MAIL_LOCALE = { timeZone: 'UTC' };

type Attachment = NonNullable<MailMessage['attachments']>[number];

interface Digest {
  owner: UserRow;
  template: TemplateRow;
  responseCount: number;
  listedResponses: SubmittedResponse[];
}

/** Returns the PDFs that fit in one message, by response ID. */
async function renderAttachments(
  context: AppContext,
  { owner, listedResponses }: Digest,
): Promise<Map<string, Attachment>> {
  const attachments = new Map<string, Attachment>();
  let remainingBytes = MAX_ATTACHMENT_BYTES;
  for (const [index, response] of listedResponses.entries()) {
    const pdf = await renderRecordPdf(
      context,
      { response, owner },
      MAIL_LOCALE,
    ).catch((error: unknown) =>
      context.logger.error(
        { error, responseId: response.id },
        'PDF for response mail failed',
      ),
    );
    if (pdf && pdf.content.length <= remainingBytes) {
      remainingBytes -= pdf.content.length;
      attachments.set(response.id, {
        filename:
          listedResponses.length > 1
            ? `${index + 1}. ${pdf.fileName}`
            : pdf.fileName,
        content: pdf.content,
        contentType: 'application/pdf',
      });
    }
  }
  return attachments;
}

/** The links need the owner's sign-in, so a forwarded message gives no access. */
function composeMessage(
  { config }: AppContext,
  { owner, template, responseCount, listedResponses }: Digest,
  attachments: ReadonlyMap<string, Attachment>,
): MailMessage {
  const countText =
    responseCount === 1
      ? 'New response'
      : formatCount(responseCount, 'new response');
  const subject = `${countText} to “${template.title.replace(/\s+/g, ' ')}”`;
  const paragraphs = listedResponses.map(
    ({ id, respondentName, submittedAt }, index) => {
      const numberText = responseCount > 1 ? `${index + 1}. ` : '';
      const name = formatRespondent(respondentName).replace(/\s+/g, ' ');
      return [
        `${numberText}From ${name}, ${formatZonedDateTime(submittedAt.toISOString(), MAIL_LOCALE)}`,
        attachments.has(id)
          ? 'Its PDF is attached. Open it in Inkfield:'
          : 'Its PDF could not be attached. Open it in Inkfield to export the PDF:',
        `${config.publicUrl}/app/responses/${id}`,
      ].join('\n');
    },
  );
  const templateUrl = `${config.publicUrl}/app/forms/${template.id}`;
  const unlistedCount = responseCount - listedResponses.length;
  if (unlistedCount > 0) {
    paragraphs.push(
      `And ${formatCount(unlistedCount, 'more response')}:\n${templateUrl}/responses`,
    );
  }
  return {
    to: owner.email,
    subject,
    text: [
      subject,
      ...paragraphs,
      `To stop these e-mails, turn off “E-mail me new responses”:\n${templateUrl}\n`,
    ].join('\n\n'),
    attachments: [...attachments.values()],
  };
}

/** Mails the responses `responseIds`, oldest first, to the owner of `template` in one message. */
export async function sendResponseMail(
  context: AppContext,
  template: TemplateRow,
  responseIds: string[],
): Promise<void> {
  const { database, mailer } = context;
  const responses = await database.Response.findAll({
    where: { id: responseIds.slice(0, MAX_LISTED_RESPONSE_COUNT) },
    order: ['submittedAt'],
  });
  const digest = {
    owner: await database.User.findByPk(template.ownerId, {
      rejectOnEmpty: true,
    }),
    template,
    responseCount: responseIds.length,
    listedResponses: responses.filter(isSubmitted),
  };
  const attachments = await renderAttachments(context, digest);
  try {
    await mailer.sendMail(composeMessage(context, digest, attachments));
  } catch (error) {
    if (!(error instanceof MailRejectedError) || attachments.size === 0) {
      throw error;
    }
    // This mail server may have a lower size limit.
    await mailer.sendMail(composeMessage(context, digest, new Map()));
  }
}
