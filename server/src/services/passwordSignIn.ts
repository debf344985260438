import { UniqueConstraintError } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { hashPassword, verifyPassword } from '../utils/passwords';
import { issueToken, type IssuedToken } from './sessions';

interface Credentials {
  email: string;
  password: string;
}

export async function signUp(
  context: AppContext,
  { email, password, displayName }: Credentials & { displayName: string },
): Promise<IssuedToken> {
  const { database, clock } = context;
  const passwordHash = await hashPassword(password);
  try {
    return await database.sequelize.transaction(async transaction => {
      const user = await database.User.create(
        { email, displayName, passwordHash, createdAt: clock.now() },
        { transaction },
      );
      return issueToken(context, user, 'password', transaction);
    });
  } catch (error) {
    throw error instanceof UniqueConstraintError
      ? new ApiError(
          'email_taken',
          'An account with this e-mail address already exists. Sign in instead.',
        )
      : error;
  }
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: Credentials,
): Promise<IssuedToken> {
  const { database, rateLimiter } = context;
  await rateLimiter.consume('passwordPerEmail', email);
  const passwordHash =
    (await database.User.findOne({ where: { email } }))?.passwordHash ?? null;
  const issuedToken =
    (await verifyPassword(password, passwordHash)) &&
    (await database.sequelize.transaction(async transaction => {
      // The lock keeps a token from outliving a concurrent password change.
      const user = await database.User.findOne({
        where: { email, passwordHash },
        transaction,
        lock: transaction.LOCK.SHARE,
      });
      return user && issueToken(context, user, 'password', transaction);
    }));
  if (!issuedToken) {
    throw new ApiError(
      'invalid_credentials',
      'The e-mail address or password is incorrect.',
    );
  }
  await rateLimiter.reset('passwordPerEmail', email);
  return issuedToken;
}
