import { LIMITS } from '@inkfield/core';
import { Op } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError, createFieldError } from '../errors';
import { enqueueFileDeletion } from '../jobs/mediaJobs';
import type { UserRow } from '../models/User';
import { hashPassword, verifyPassword } from '../utils/passwords';
import { addMilliseconds, MINUTE_MS } from '../utils/time';
import { hashText } from '../utils/tokens';
import type { Session } from './sessions';

/** A recent code replaces the current password, which is how a forgotten one is changed. */
export function requiresCurrentPassword(
  { clock }: AppContext,
  { user, authToken: { codeVerifiedAt } }: Session,
): boolean {
  const hasRecentCode =
    codeVerifiedAt !== null &&
    clock.now() <
      addMilliseconds(codeVerifiedAt, LIMITS.codeLifetimeMinutes * MINUTE_MS);
  return user.passwordHash !== null && !hasRecentCode;
}

async function assertCurrentPassword(
  { rateLimiter }: AppContext,
  user: UserRow,
  password: string | undefined,
): Promise<void> {
  const field = 'currentPassword';
  if (!password) {
    throw createFieldError(field, 'Enter your current password.');
  }
  await rateLimiter.consume('passwordPerEmail', user.email);
  if (!(await verifyPassword(password, user.passwordHash))) {
    const message = 'Your current password is incorrect.';
    throw new ApiError('invalid_credentials', message, {
      details: [{ field, message }],
    });
  }
}

/** Sets the password, and ends every token but that of `session`. */
export async function changePassword(
  context: AppContext,
  session: Session,
  passwords: { currentPassword?: string; newPassword: string },
): Promise<UserRow> {
  const { database, rateLimiter } = context;
  const { user } = session;
  const { tokenHash } = session.authToken;
  if (requiresCurrentPassword(context, session)) {
    await assertCurrentPassword(context, user, passwords.currentPassword);
  }
  const passwordHash = await hashPassword(passwords.newPassword);
  await database.sequelize.transaction(async transaction => {
    await user.update({ passwordHash }, { transaction });
    // With the user's row locked, this detects a token that a concurrent change has ended.
    const [tokenCount] = await database.AuthToken.update(
      { codeVerifiedAt: null },
      { where: { tokenHash }, transaction },
    );
    if (tokenCount === 0) {
      throw new ApiError('unauthenticated', 'Sign in to continue.');
    }
    await database.AuthToken.destroy({
      where: { userId: user.id, tokenHash: { [Op.ne]: tokenHash } },
      transaction,
    });
  });
  await rateLimiter.reset('passwordPerEmail', user.email);
  return user;
}

/** Foreign keys remove what `user` owns and unlink its responses to others; the rest is removed here. */
export async function deleteAccount(
  context: AppContext,
  user: UserRow,
): Promise<void> {
  const { database } = context;
  const { id: userId, email } = user;
  await database.sequelize.transaction(async transaction => {
    await user.destroy({ transaction });
    await database.LoginCode.destroy({ where: { email }, transaction });
    await database.queryRows(
      `DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($keyHashes)`,
      { keyHashes: [userId, email].map(hashText) },
      transaction,
    );
    await database.queryRows(
      `DELETE FROM pgboss.job WHERE data ->> 'userId' = $userId`,
      { userId },
      transaction,
    );
    await enqueueFileDeletion(context, { ownerId: userId }, transaction);
  });
}
