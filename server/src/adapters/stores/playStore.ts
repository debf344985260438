import type { KeyObject } from 'node:crypto';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@inkfield/core';
import jwt from 'jsonwebtoken';
import { array, boolean, date, number, object, string } from 'yup';
import type { Clock } from '../../context';
import { createUnavailableError } from '../../errors';
import { addMilliseconds, MINUTE_MS } from '../../utils/time';
import {
  createInvalidReceiptError,
  type StoreVerifier,
} from '../receiptVerifier';
import { convertStatusError, storeClient } from './storeClient';

interface PlayStoreOptions {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
}

/** A cancelled subscription gives access until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The token becomes a path segment and an index key, so its characters and length are bounded. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.=+/-]{0,2047}$/;

const tokenReplySchema = object({
  access_token: string().required(),
  expires_in: number().required(),
});

const purchaseSchema = object({
  subscriptionState: string().required(),
  acknowledgementState: string(),
  linkedPurchaseToken: string().nullable(),
  externalAccountIdentifiers: object({
    obfuscatedExternalAccountId: string(),
  }).nullable(),
  lineItems: array(
    object({
      productId: string().required(),
      expiryTime: date(),
      autoRenewingPlan: object({ autoRenewEnabled: boolean() }).nullable(),
    }),
  ).default([]),
});

/** Returns a function that yields the service account's request options, reusing its access token. */
function createAuthorizer(
  { clientEmail, privateKey, tokenUrl }: PlayStoreOptions,
  clock: Clock,
): () => Promise<{ headers: { Authorization: string } }> {
  let accessToken: { value: string; expiresAt: Date } | undefined;

  async function fetchAccessToken(): Promise<NonNullable<typeof accessToken>> {
    const now = clock.now();
    const assertion = jwt.sign(
      {
        scope: 'https://www.googleapis.com/auth/androidpublisher',
        iat: Math.floor(now.getTime() / 1000),
      },
      privateKey,
      {
        algorithm: 'RS256',
        issuer: clientEmail,
        audience: tokenUrl,
        expiresIn: '5m',
      },
    );
    const { data } = await storeClient.post<unknown>(
      tokenUrl,
      new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    );
    const reply = tokenReplySchema.validateSync(data);
    return {
      value: reply.access_token,
      expiresAt: addMilliseconds(now, reply.expires_in * 1000 - MINUTE_MS),
    };
  }

  return async () => {
    if (!accessToken || accessToken.expiresAt <= clock.now()) {
      accessToken = await fetchAccessToken().catch((error: unknown) => {
        throw createUnavailableError(error);
      });
    }
    return { headers: { Authorization: `Bearer ${accessToken.value}` } };
  };
}

/** A purchase token is its own subscription ID. */
export function createPlayStoreVerifier(
  options: PlayStoreOptions,
  clock: Clock,
): StoreVerifier {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  const authorizeRequest = createAuthorizer(options, clock);

  return {
    getSubscriptionId(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        throw createInvalidReceiptError(
          new Error('purchaseToken is malformed'),
        );
      }
      return purchaseToken;
    },
    async fetchStatus(subscriptionId) {
      const tokenPath = `tokens/${encodeURIComponent(subscriptionId)}`;
      const requestOptions = await authorizeRequest();
      const purchase = await storeClient
        .get<unknown>(
          `${purchasesUrl}/subscriptionsv2/${tokenPath}`,
          requestOptions,
        )
        .then(({ data }) => purchaseSchema.validateSync(data))
        .catch((error: unknown) => {
          throw convertStatusError(error);
        });
      const lineItem = purchase.lineItems.find(
        ({ productId }) => productId === PREMIUM_PRODUCT_ID,
      );
      if (!lineItem) {
        throw createInvalidReceiptError(
          new Error(`lineItems lacks productId=${PREMIUM_PRODUCT_ID}`),
        );
      }
      const isRenewing = lineItem.autoRenewingPlan?.autoRenewEnabled ?? false;
      const purchaserId =
        purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId;
      if (!ENTITLED_STATES.includes(purchase.subscriptionState)) {
        return { expiresAt: null, isRenewing, purchaserId };
      }
      const acknowledgePurchase = async (): Promise<void> => {
        await storeClient.post(
          `${purchasesUrl}/subscriptions/${PREMIUM_PRODUCT_ID}/${tokenPath}:acknowledge`,
          {},
          requestOptions,
        );
      };
      return {
        expiresAt: lineItem.expiryTime ?? null,
        isRenewing,
        purchaserId,
        replacedSubscriptionId: purchase.linkedPurchaseToken ?? undefined,
        ...(purchase.acknowledgementState ===
          'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledgePurchase }),
      };
    },
  };
}
