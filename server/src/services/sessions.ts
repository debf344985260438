import { LIMITS } from '@inkfield/core';
import { Op, type Transaction } from 'sequelize';
import type { AppContext } from '../context';
import type { AuthTokenRow } from '../models/AuthToken';
import type { UserRow } from '../models/User';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../utils/time';
import { generateToken, hashText } from '../utils/tokens';

/** 43 letters and digits hold 256 bits. */
const TOKEN_LENGTH = 43;

export interface IssuedToken {
  token: string;
  user: UserRow;
}

export interface Session extends IssuedToken {
  authToken: AuthTokenRow;
}

export async function issueToken(
  { database, clock }: AppContext,
  user: UserRow,
  method: 'password' | 'code',
  transaction: Transaction,
): Promise<IssuedToken> {
  const token = generateToken(TOKEN_LENGTH);
  const now = clock.now();
  await database.AuthToken.create(
    {
      tokenHash: hashText(token),
      userId: user.id,
      codeVerifiedAt: method === 'code' ? now : null,
      lastUsedAt: now,
    },
    { transaction },
  );
  return { token, user };
}

export async function findSession(
  { database, clock }: AppContext,
  token: string,
): Promise<Session | null> {
  const now = clock.now();
  const authToken = await database.AuthToken.findOne({
    where: {
      tokenHash: hashText(token),
      lastUsedAt: {
        [Op.gt]: addMilliseconds(now, -LIMITS.tokenIdleDays * DAY_MS),
      },
    },
  });
  if (!authToken) {
    return null;
  }
  // One write an hour is precise enough for an idle timeout measured in days.
  if (authToken.lastUsedAt < addMilliseconds(now, -HOUR_MS)) {
    await authToken.update({ lastUsedAt: now });
  }
  const user = await database.User.findByPk(authToken.userId);
  return user && { token, user, authToken };
}
