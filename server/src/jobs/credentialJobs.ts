import { LIMITS } from '@inkfield/core';
import { Op } from 'sequelize';
import { addMilliseconds, DAY_MS } from '../utils/time';
import type { Job } from './jobQueue';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  cron: '7 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database.LoginCode.destroy({
      where: { expiresAt: { [Op.lte]: now } },
    });
    await database.AuthToken.destroy({
      where: {
        lastUsedAt: {
          [Op.lte]: addMilliseconds(now, -LIMITS.tokenIdleDays * DAY_MS),
        },
      },
    });
    await database.queryRows('DELETE FROM rate_limits WHERE expire < $now', {
      now: now.getTime(),
    });
  },
};
