import type { SubscriptionStatus } from '../adapters/receiptVerifier';
import type { SubscriptionRow } from '../models/Subscription';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

/**
 * The effective plan lapses at `planRenewsAt`, and a store may report a renewal only after that.
 * So from this long before its expiry, a renewing subscription gets `RENEWAL_EXTENSION_MS` more.
 */
export const RENEWAL_LOOKAHEAD_MS = HOUR_MS;
export const RENEWAL_EXTENSION_MS = DAY_MS;

export const VERIFICATION_RETRY_MS = 10 * MINUTE_MS;

/** The stores retry a failed payment for up to 60 days. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

type Entitlement = Pick<
  SubscriptionRow,
  'entitledUntil' | 'nextVerificationAt'
>;

function getEarliestTime(...times: Date[]): Date {
  return new Date(Math.min(...times.map(Number)));
}

/** Returns the entitlement of a subscription that ends at `entitledUntil` unless it recovers. */
export function getEndingEntitlement(
  entitledUntil: Date,
  isRenewing: boolean,
  now: Date,
): Entitlement {
  const canRecover =
    isRenewing || now < addMilliseconds(entitledUntil, RECOVERY_PERIOD_MS);
  return {
    entitledUntil,
    nextVerificationAt: canRecover ? addMilliseconds(now, DAY_MS) : null,
  };
}

/** Returns the access that `status`, as reported at `now`, gives, and when to ask the store again. */
export function getEntitlement(
  { expiresAt, isRenewing, acknowledgePurchase }: SubscriptionStatus,
  now: Date,
  previousEntitledUntil = now,
): Entitlement {
  if (!expiresAt) {
    return getEndingEntitlement(
      getEarliestTime(previousEntitledUntil, now),
      isRenewing,
      now,
    );
  }
  const lookaheadAt = addMilliseconds(expiresAt, -RENEWAL_LOOKAHEAD_MS);
  const entitledUntil =
    isRenewing && lookaheadAt <= now
      ? addMilliseconds(expiresAt, RENEWAL_EXTENSION_MS)
      : expiresAt;
  if (entitledUntil <= now) {
    return getEndingEntitlement(entitledUntil, isRenewing, now);
  }
  const isUnsettled = acknowledgePurchase !== undefined || expiresAt <= now;
  return {
    entitledUntil,
    nextVerificationAt: getEarliestTime(
      addMilliseconds(now, isUnsettled ? VERIFICATION_RETRY_MS : DAY_MS),
      ...[lookaheadAt, expiresAt].filter(time => time > now),
    ),
  };
}
