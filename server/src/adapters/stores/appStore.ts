import type { KeyObject } from 'node:crypto';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@inkfield/core';
import jwt from 'jsonwebtoken';
import { array, number, object, string } from 'yup';
import type { Clock } from '../../context';
import {
  createInvalidReceiptError,
  type StoreVerifier,
  type SubscriptionStatus,
} from '../receiptVerifier';
import { verifySignedData } from './appleSignedData';
import { convertStatusError, storeClient } from './storeClient';

interface AppStoreOptions {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootFingerprint: string;
  /** The App Store Server API's origin for each environment whose purchases are accepted. */
  apiUrlByEnvironment: Map<string, string>;
}

const ACTIVE_STATUS = 1;
const BILLING_RETRY_STATUS = 3;
const GRACE_PERIOD_STATUS = 4;
const RENEWABLE_STATUSES = [
  ACTIVE_STATUS,
  BILLING_RETRY_STATUS,
  GRACE_PERIOD_STATUS,
];
const AUTO_RENEW_ON = 1;

const transactionSchema = object({
  bundleId: string().oneOf([APPLICATION_ID]).required(),
  productId: string().oneOf([PREMIUM_PRODUCT_ID]).required(),
  environment: string().required(),
  originalTransactionId: string().required(),
  expiresDate: number().required(),
  revocationDate: number(),
  appAccountToken: string(),
});

const renewalSchema = object({
  autoRenewStatus: number().required(),
  gracePeriodExpiresDate: number(),
});

const statusReplySchema = object({
  data: array(
    object({
      lastTransactions: array(
        object({
          originalTransactionId: string().required(),
          status: number().required(),
          signedTransactionInfo: string().required(),
          signedRenewalInfo: string().required(),
        }),
      ).required(),
    }),
  ).required(),
});

function parseStatusReply(
  reply: unknown,
  originalTransactionId: string,
  rootFingerprint: string,
): SubscriptionStatus {
  const latest = statusReplySchema
    .validateSync(reply)
    .data.flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === originalTransactionId);
  if (!latest) {
    throw new Error('lastTransactions lacks the originalTransactionId');
  }
  const transaction = transactionSchema.validateSync(
    verifySignedData(latest.signedTransactionInfo, rootFingerprint),
  );
  const renewal = renewalSchema.validateSync(
    verifySignedData(latest.signedRenewalInfo, rootFingerprint),
  );
  const expiryTimeByStatus: Record<number, number | undefined> = {
    [ACTIVE_STATUS]: transaction.expiresDate,
    [GRACE_PERIOD_STATUS]: renewal.gracePeriodExpiresDate,
  };
  const expiryTime = expiryTimeByStatus[latest.status];
  return {
    expiresAt:
      expiryTime && !transaction.revocationDate ? new Date(expiryTime) : null,
    isRenewing:
      renewal.autoRenewStatus === AUTO_RENEW_ON &&
      RENEWABLE_STATUSES.includes(latest.status),
    purchaserId: transaction.appAccountToken,
  };
}

/** A purchase token is a signed transaction; a subscription ID is `environment:originalTransactionId`. */
export function createAppStoreVerifier(
  {
    issuerId,
    keyId,
    privateKey,
    rootFingerprint,
    apiUrlByEnvironment,
  }: AppStoreOptions,
  clock: Clock,
): StoreVerifier {
  const createApiToken = (): string =>
    jwt.sign(
      { bid: APPLICATION_ID, iat: Math.floor(clock.now().getTime() / 1000) },
      privateKey,
      {
        algorithm: 'ES256',
        keyid: keyId,
        issuer: issuerId,
        audience: 'appstoreconnect-v1',
        expiresIn: '5m',
      },
    );

  return {
    getSubscriptionId(purchaseToken) {
      try {
        const { environment, originalTransactionId } =
          transactionSchema.validateSync(
            verifySignedData(purchaseToken, rootFingerprint),
          );
        return `${environment}:${originalTransactionId}`;
      } catch (error) {
        throw createInvalidReceiptError(error);
      }
    },
    async fetchStatus(subscriptionId) {
      const [environment = '', transactionId = ''] = subscriptionId.split(':');
      const apiUrl = apiUrlByEnvironment.get(environment);
      if (!apiUrl) {
        throw createInvalidReceiptError(
          new Error(`environment=${environment} is not accepted`),
        );
      }
      try {
        const { data } = await storeClient.get<unknown>(
          `${apiUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`,
          { headers: { Authorization: `Bearer ${createApiToken()}` } },
        );
        return parseStatusReply(data, transactionId, rootFingerprint);
      } catch (error) {
        throw convertStatusError(error);
      }
    },
  };
}
