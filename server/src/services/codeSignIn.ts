import { LIMITS } from '@inkfield/core';
import { Op, type Transaction } from 'sequelize';
import { MailRejectedError } from '../adapters/mailer';
import type { AppContext } from '../context';
import { ApiError, createFieldError } from '../errors';
import type { UserRow } from '../models/User';
import { addMilliseconds, MINUTE_MS } from '../utils/time';
import { generateToken, isSameSecret, signText } from '../utils/tokens';
import { issueToken, type IssuedToken, type Session } from './sessions';

interface CodeAttempt {
  email: string;
  code: string;
}

function hashCode(
  { signingKey }: AppContext,
  { email, code }: CodeAttempt,
): string {
  return signText(signingKey, `code:${email}:${code}`);
}

/** Mails within the request: a job would store the code unhashed, and would hide an outage from the user. */
export async function sendLoginCode(
  context: AppContext,
  email: string,
): Promise<void> {
  const { database, mailer, rateLimiter, clock } = context;
  await rateLimiter.consume('codeRequestPerEmail', email);
  const code = generateToken(LIMITS.codeLength, '0123456789');
  await database.LoginCode.upsert({
    email,
    codeHash: hashCode(context, { email, code }),
    attemptCount: 0,
    expiresAt: addMilliseconds(
      clock.now(),
      LIMITS.codeLifetimeMinutes * MINUTE_MS,
    ),
  });
  try {
    await mailer.sendMail({
      to: email,
      subject: 'Your Inkfield code',
      text: `Your Inkfield code is ${code}\n\nIt works once, for ${LIMITS.codeLifetimeMinutes} minutes. If you did not ask for it, ignore this message.\n`,
    });
  } catch (error) {
    throw error instanceof MailRejectedError
      ? createFieldError(
          'email',
          'Mail to this address was refused. Check its spelling.',
        )
      : error;
  }
}

async function consumeCode(
  context: AppContext,
  attempt: CodeAttempt,
  transaction: Transaction,
): Promise<boolean> {
  const loginCode = await context.database.LoginCode.findOne({
    where: {
      email: attempt.email,
      expiresAt: { [Op.gt]: context.clock.now() },
      attemptCount: { [Op.lt]: LIMITS.codeAttemptCount },
    },
    transaction,
    lock: true,
  });
  if (!loginCode) {
    return false;
  }
  const isCorrect = isSameSecret(
    hashCode(context, attempt),
    loginCode.codeHash,
  );
  await (isCorrect
    ? loginCode.destroy({ transaction })
    : loginCode.increment('attemptCount', { transaction }));
  return isCorrect;
}

async function verifyAccount(
  { database, clock }: AppContext,
  email: string,
  session: Session | null,
  transaction: Transaction,
): Promise<UserRow> {
  const now = clock.now();
  const displayName = email.slice(
    0,
    Math.min(email.indexOf('@'), LIMITS.nameLength),
  );
  await database.User.bulkCreate([{ email, displayName, createdAt: now }], {
    ignoreDuplicates: true,
    transaction,
  });
  const user = await database.User.findOne({
    where: { email },
    rejectOnEmpty: true,
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  if (user.emailVerifiedAt) {
    return user;
  }
  // Whoever signed up with this address may not own it, so their password and tokens end here.
  if (session?.user.id !== user.id) {
    user.passwordHash = null;
    await database.AuthToken.destroy({
      where: { userId: user.id },
      transaction,
    });
  }
  user.emailVerifiedAt = now;
  return user.save({ transaction });
}

/** Signs in with a mailed code, creating the account if it is new. */
export async function signInWithCode(
  context: AppContext,
  attempt: CodeAttempt,
  session: Session | null,
): Promise<IssuedToken> {
  // A wrong code returns instead of throwing, so that its attempt is committed.
  const issuedToken = await context.database.sequelize.transaction(
    async transaction => {
      if (!(await consumeCode(context, attempt, transaction))) {
        return null;
      }
      const user = await verifyAccount(
        context,
        attempt.email,
        session,
        transaction,
      );
      if (session?.user.id !== user.id) {
        return issueToken(context, user, 'code', transaction);
      }
      // A second token would outlive this device's sign-out.
      await session.authToken.update(
        { codeVerifiedAt: context.clock.now() },
        { transaction },
      );
      return { token: session.token, user };
    },
  );
  if (!issuedToken) {
    throw new ApiError(
      'invalid_code',
      'This code is incorrect or has expired.',
    );
  }
  return issuedToken;
}
