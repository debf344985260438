import { isUuid, type Receipt, type StoreName } from '@inkfield/core';
import type { Transaction } from 'sequelize';
import type {
  StoreVerifier,
  SubscriptionStatus,
} from '../adapters/receiptVerifier';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import type { SubscriptionRow } from '../models/Subscription';
import type { UserRow } from '../models/User';
import { getEntitlement } from './entitlements';
import { updatePlan } from './plans';

/** `userId` gets the subscription only if it belongs to no account yet. */
type SubscriptionClaim = Pick<
  SubscriptionRow,
  'storeName' | 'subscriptionId' | 'userId'
>;

function getStoreVerifier(
  { receiptVerifier }: AppContext,
  storeName: StoreName,
): StoreVerifier {
  const verifier = receiptVerifier[storeName];
  if (!verifier) {
    throw new ApiError(
      'invalid_receipt',
      'This server does not take purchases from this store.',
    );
  }
  return verifier;
}

/** Stores `status`, updates each affected plan, and returns the ID of the subscription's owner. */
async function saveStatus(
  context: AppContext,
  { storeName, subscriptionId, userId: claimantId }: SubscriptionClaim,
  status: SubscriptionStatus & { verifiedAt: Date },
  transaction: Transaction,
): Promise<string> {
  const { database } = context;
  const { purchaserId, replacedSubscriptionId, isRenewing, verifiedAt } =
    status;
  // The rows may not exist yet, so an advisory lock orders concurrent claims.
  await database.queryRows(
    `SELECT pg_advisory_xact_lock(hashtext('inkfield.subscriptions'))`,
    {},
    transaction,
  );
  const findSubscription = (id: string): Promise<SubscriptionRow | null> =>
    database.Subscription.findOne({
      where: { storeName, subscriptionId: id },
      transaction,
    });
  const current = await findSubscription(subscriptionId);
  if (current && (current.isReplaced || current.verifiedAt > verifiedAt)) {
    return current.userId;
  }
  const replaced = replacedSubscriptionId
    ? await findSubscription(replacedSubscriptionId)
    : null;
  const purchaser = isUuid(purchaserId)
    ? await database.User.findByPk(purchaserId, { transaction })
    : null;
  const userId =
    purchaser?.id ?? current?.userId ?? replaced?.userId ?? claimantId;

  await database.Subscription.upsert(
    {
      storeName,
      subscriptionId,
      userId,
      isRenewing,
      isReplaced: false,
      verifiedAt,
      ...getEntitlement(status, verifiedAt, current?.entitledUntil),
    },
    { transaction },
  );
  if (replacedSubscriptionId) {
    await database.Subscription.upsert(
      {
        storeName,
        subscriptionId: replacedSubscriptionId,
        userId,
        isRenewing: false,
        isReplaced: true,
        verifiedAt,
        entitledUntil: verifiedAt,
        nextVerificationAt: null,
      },
      { transaction },
    );
  }
  for (const id of new Set([userId, current?.userId, replaced?.userId])) {
    if (id) {
      await updatePlan(context, id, transaction);
    }
  }
  return userId;
}

/** Asks the store about a subscription, applies the answer, and returns the ID of its owner. */
export async function verifySubscription(
  context: AppContext,
  claim: SubscriptionClaim,
): Promise<string> {
  const verifiedAt = context.clock.now();
  const status = await getStoreVerifier(context, claim.storeName).fetchStatus(
    claim.subscriptionId,
  );
  const ownerId = await context.database.sequelize.transaction(transaction =>
    saveStatus(context, claim, { ...status, verifiedAt }, transaction),
  );
  // `nextVerificationAt` is already set for a retry, so a failure here does not fail the purchase.
  await status
    .acknowledgePurchase?.()
    .catch((error: unknown) =>
      context.logger.error({ error }, 'Purchase acknowledgement failed'),
    );
  return ownerId;
}

/** Returns `user` with the plan that results from `receipt`, which is free if its subscription has ended. */
export async function redeemReceipt(
  context: AppContext,
  user: UserRow,
  { storeName, purchaseToken }: Receipt,
): Promise<UserRow> {
  await context.rateLimiter.consume('receiptPerUser', user.id);
  const ownerId = await verifySubscription(context, {
    storeName,
    subscriptionId: getStoreVerifier(context, storeName).getSubscriptionId(
      purchaseToken,
    ),
    userId: user.id,
  });
  if (ownerId !== user.id) {
    throw new ApiError(
      'receipt_in_use',
      'This purchase belongs to another Inkfield account. Sign in to that account to use it.',
    );
  }
  return user.reload();
}
