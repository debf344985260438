import { LIMITS } from '@inkfield/core';
import type { AppContext } from '../context';
import { createNotFoundError } from '../errors';
import { enqueueFileDeletion } from '../jobs/mediaJobs';
import type { UserRow } from '../models/User';
import type { RecordAccess } from '../policies/responses';
import { generateToken } from '../utils/tokens';

export async function deleteResponse(
  context: AppContext,
  { response, owner }: RecordAccess,
): Promise<void> {
  await context.database.sequelize.transaction(async transaction => {
    await response.destroy({ transaction });
    await enqueueFileDeletion(
      context,
      {
        ownerId: owner.id,
        templateId: response.templateId,
        responseId: response.id,
      },
      transaction,
    );
  });
}

/** Returns the token of the active secure link, creating one if there is none. A revoked token is never reused. */
export async function ensureSecureToken(
  { database }: AppContext,
  { response }: RecordAccess,
  timeZone: string,
): Promise<string> {
  const [row] = await database.queryRows<{ secureToken: string }>(
    `UPDATE responses SET
       "secureToken" = CASE WHEN "secureToken" IS NULL OR "secureLinkRevoked" THEN $newToken ELSE "secureToken" END,
       "secureLinkRevoked" = false, "secureLinkTimeZone" = $timeZone
     WHERE id = $id RETURNING "secureToken"`,
    {
      id: response.id,
      newToken: generateToken(LIMITS.secureTokenLength),
      timeZone,
    },
  );
  if (!row) {
    throw createNotFoundError('response');
  }
  return row.secureToken;
}

/** Revokes a secure link of `owner`. Revoking it again succeeds. */
export async function revokeSecureToken(
  { database }: AppContext,
  owner: UserRow,
  secureToken: string,
): Promise<void> {
  const rows = await database.queryRows(
    `UPDATE responses r SET "secureLinkRevoked" = true FROM templates t
     WHERE r."secureToken" = $secureToken AND t.id = r."templateId" AND t."ownerId" = $ownerId
     RETURNING r.id`,
    { secureToken, ownerId: owner.id },
  );
  if (rows.length === 0) {
    throw createNotFoundError('link');
  }
}
