import type { Plan } from '@inkfield/core';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../context';
import type { UserRow } from '../models/User';

type PlanContext = Pick<AppContext, 'database' | 'clock'>;

/** Only an operator's grant is Premium without a renewal time. */
function hasGrant({ plan, planRenewsAt }: UserRow): boolean {
  return plan === 'premium' && planRenewsAt === null;
}

/** Derives the plan of `userId` from its subscriptions and its grant, which `isGranted` changes if given. */
export async function updatePlan(
  { database, clock }: PlanContext,
  userId: string,
  transaction: Transaction,
  isGranted?: boolean,
): Promise<UserRow> {
  const user = await database.User.findByPk(userId, {
    rejectOnEmpty: true,
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
  });
  const subscriptions = await database.Subscription.findAll({
    where: { userId },
    order: [['entitledUntil', 'DESC']],
    transaction,
  });
  const keepsGrant = isGranted ?? hasGrant(user);
  const entitledUntil = subscriptions.find(
    subscription => subscription.entitledUntil > clock.now(),
  )?.entitledUntil;
  return user.update(
    {
      plan: keepsGrant || entitledUntil ? 'premium' : 'free',
      planRenewsAt: (!keepsGrant && entitledUntil) || null,
      renewingStoreName:
        subscriptions.find(({ isRenewing }) => isRenewing)?.storeName ?? null,
    },
    { transaction },
  );
}

/** Gives or withdraws an operator's grant. A store subscription is unaffected. */
export function setGrantedPlan(
  context: PlanContext,
  userId: string,
  plan: Plan,
): Promise<UserRow> {
  return context.database.sequelize.transaction(transaction =>
    updatePlan(context, userId, transaction, plan === 'premium'),
  );
}
