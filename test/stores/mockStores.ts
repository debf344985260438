import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { createServer } from 'node:http';
import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@inkfield/core';
import express, { Router, type ErrorRequestHandler } from 'express';
import jwt from 'jsonwebtoken';
import type { ReceiptVerifier } from '../../server/src/adapters/receiptVerifier';
import { createStoreReceiptVerifier } from '../../server/src/adapters/storeReceiptVerifier';
import { systemClock } from '../../server/src/context';
import { startListening, stopListening } from '../../server/src/httpServer';
import { createAppleSigner, type AppleSigner } from './appleSigner';

const ISSUER_ID = 'test-issuer';
const CLIENT_EMAIL = 'billing@example.com';
const ACCESS_TOKEN = 'test-access-token';

interface StoreState {
  /** Keyed by `environment:originalTransactionId`. */
  appleSubscriptions: Map<
    string,
    { status: number; transaction: object; renewal: object }
  >;
  /** `SubscriptionPurchaseV2` resources, keyed by purchase token. */
  googlePurchases: Map<string, { acknowledgementState: string }>;
  /** Requests whose path matches are answered with `status`. */
  failure: { pathPattern: RegExp; status: number } | null;
}

export interface MockStores extends StoreState {
  signer: AppleSigner;
  /** Returns the production verifier, with every store address on this mock. */
  createVerifier(settings?: NodeJS.Dict<string>): ReceiptVerifier;
  stop(): Promise<void>;
}

/** Follows "Get All Subscription Statuses" of the App Store Server API. */
function createAppleRouter(
  { appleSubscriptions }: StoreState,
  signer: AppleSigner,
  publicKey: KeyObject,
): Router {
  return Router().get(
    '/:environment/inApps/v1/subscriptions/:id',
    ({ headers, params: { environment, id } }, response) => {
      const claims = jwt.verify(
        headers.authorization?.replace('Bearer ', '') ?? '',
        publicKey,
        { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' },
      );
      const subscription = appleSubscriptions.get(`${environment}:${id}`);
      if (typeof claims === 'string' || claims.bid !== APPLICATION_ID) {
        response.sendStatus(401);
      } else if (!subscription) {
        response.status(404).json({ errorCode: 4040010 });
      } else {
        const item = {
          originalTransactionId: id,
          status: subscription.status,
          signedTransactionInfo: signer.signPayload(subscription.transaction),
          signedRenewalInfo: signer.signPayload(subscription.renewal),
        };
        response.json({ environment, data: [{ lastTransactions: [item] }] });
      }
    },
  );
}

/** Follows Google's service-account OAuth flow and the Play Developer API's `purchases` resources. */
function createGoogleRouter(
  { googlePurchases }: StoreState,
  publicKey: KeyObject,
): Router {
  const purchasesRouter = Router()
    .use(({ headers }, response, next) =>
      headers.authorization === `Bearer ${ACCESS_TOKEN}`
        ? next()
        : response.sendStatus(401),
    )
    .get('/subscriptionsv2/tokens/:token', ({ params }, response) => {
      const purchase = googlePurchases.get(params.token);
      response.status(purchase ? 200 : 400).json(purchase ?? {});
    })
    .post<{ token: string }>(
      `/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/:token\\:acknowledge`,
      ({ params }, response) => {
        const purchase = googlePurchases.get(params.token);
        if (purchase) {
          purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        }
        response.sendStatus(purchase ? 204 : 400);
      },
    );
  return Router()
    .post('/token', express.urlencoded(), (request, response) => {
      const { assertion } = request.body as { assertion: string };
      jwt.verify(assertion, publicKey, {
        algorithms: ['RS256'],
        issuer: CLIENT_EMAIL,
        audience: /\/token$/,
      });
      response.json({ access_token: ACCESS_TOKEN, expires_in: 3600 });
    })
    .use(
      `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`,
      purchasesRouter,
    );
}

function exportPem(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Starts mocks of both stores' server APIs on loopback. */
export async function startMockStores(): Promise<MockStores> {
  const signer = await createAppleSigner();
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state: StoreState = {
    appleSubscriptions: new Map(),
    googlePurchases: new Map(),
    failure: null,
  };
  const refuseCredentials: ErrorRequestHandler = (
    _error,
    _request,
    response,
    _next,
  ) => response.sendStatus(401);
  const httpServer = createServer(
    express()
      .use(({ path }, response, next) =>
        state.failure?.pathPattern.test(path)
          ? response.sendStatus(state.failure.status)
          : next(),
      )
      .use(createAppleRouter(state, signer, appleKeys.publicKey))
      .use(createGoogleRouter(state, googleKeys.publicKey))
      .use(refuseCredentials),
  );
  const url = `http://127.0.0.1:${await startListening(httpServer, 0, '127.0.0.1')}`;

  return Object.assign(state, {
    signer,
    createVerifier: (settings?: NodeJS.Dict<string>) =>
      createStoreReceiptVerifier(
        {
          APP_STORE_ISSUER_ID: ISSUER_ID,
          APP_STORE_KEY_ID: 'TESTKEY',
          APP_STORE_PRIVATE_KEY: exportPem(appleKeys.privateKey),
          PLAY_STORE_CLIENT_EMAIL: CLIENT_EMAIL,
          // As it appears in a service account's JSON file.
          PLAY_STORE_PRIVATE_KEY: exportPem(googleKeys.privateKey).replaceAll(
            '\n',
            '\\n',
          ),
          ...settings,
        },
        systemClock,
        {
          appleRootFingerprint: signer.rootFingerprint,
          appStoreUrl: `${url}/Production`,
          appStoreSandboxUrl: `${url}/Sandbox`,
          playStoreUrl: url,
          googleTokenUrl: `${url}/token`,
        },
      ),
    stop: () => stopListening(httpServer),
  });
}
