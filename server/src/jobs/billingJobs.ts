import { col, Op, type Attributes } from 'sequelize';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { SubscriptionRow } from '../models/Subscription';
import {
  getEndingEntitlement,
  RENEWAL_EXTENSION_MS,
  RENEWAL_LOOKAHEAD_MS,
  VERIFICATION_RETRY_MS,
} from '../services/entitlements';
import { updatePlan } from '../services/plans';
import { verifySubscription } from '../services/subscriptions';
import { addMilliseconds } from '../utils/time';
import type { Job } from './jobQueue';

// Even if every request times out, a run ends well within RENEWAL_LOOKAHEAD_MS.
const BATCH_SIZE = 200;
const CONCURRENT_REQUEST_COUNT = 4;

/** Applies `changes` unless `subscription` was verified or deleted after it was read. */
async function updateSubscription(
  context: AppContext,
  { storeName, subscriptionId, userId, verifiedAt }: SubscriptionRow,
  changes: Partial<Attributes<SubscriptionRow>>,
): Promise<void> {
  const { sequelize, Subscription } = context.database;
  await sequelize.transaction(async transaction => {
    const [rowCount] = await Subscription.update(changes, {
      where: { storeName, subscriptionId, verifiedAt },
      transaction,
    });
    if (rowCount > 0) {
      await updatePlan(context, userId, transaction);
    }
  });
}

/** Keeps Premium for renewing subscribers until their store answers, however long an outage lasts. */
async function extendUnconfirmedRenewals(context: AppContext): Promise<void> {
  const now = context.clock.now();
  const subscriptions = await context.database.Subscription.findAll({
    where: {
      isRenewing: true,
      entitledUntil: {
        [Op.gt]: col('verifiedAt'),
        [Op.lte]: addMilliseconds(now, RENEWAL_LOOKAHEAD_MS),
      },
    },
  });
  for (const subscription of subscriptions) {
    await updateSubscription(context, subscription, {
      entitledUntil: addMilliseconds(now, RENEWAL_EXTENSION_MS),
    });
  }
}

async function refreshSubscription(
  context: AppContext,
  subscription: SubscriptionRow,
): Promise<void> {
  try {
    await verifySubscription(context, subscription);
  } catch (error) {
    const { storeName, userId, entitledUntil } = subscription;
    context.logger.error(
      { error, storeName, userId },
      'Subscription verification failed',
    );
    const now = context.clock.now();
    // A wrong setting can also make a subscription unknown, so its paid period is not cut short.
    await updateSubscription(
      context,
      subscription,
      error instanceof ApiError && error.code === 'invalid_receipt'
        ? {
            isRenewing: false,
            ...getEndingEntitlement(entitledUntil, false, now),
          }
        : { nextVerificationAt: addMilliseconds(now, VERIFICATION_RETRY_MS) },
    );
  }
}

export const verifySubscriptionsJob: Job = {
  name: 'verify-subscriptions',
  cron: '* * * * *',
  async run(context) {
    await extendUnconfirmedRenewals(context);
    const dueSubscriptions = await context.database.Subscription.findAll({
      where: { nextVerificationAt: { [Op.lte]: context.clock.now() } },
      order: ['nextVerificationAt'],
      limit: BATCH_SIZE,
    });
    const remainingSubscriptions = dueSubscriptions.values();
    await Promise.all(
      Array.from({ length: CONCURRENT_REQUEST_COUNT }, async () => {
        for (const subscription of remainingSubscriptions) {
          await refreshSubscription(context, subscription);
        }
      }),
    );
  },
};
