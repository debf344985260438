import { randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCT_ID, STORE_NAMES } from '@inkfield/core';
import { createStoreReceiptVerifier } from '../../server/src/adapters/storeReceiptVerifier';
import { systemClock } from '../../server/src/context';
import { setGrantedPlan } from '../../server/src/services/plans';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/src/utils/time';
import { fetchAccount, signUpOwner } from '../../test/apiClient';
import {
  postReceipt,
  startBillingServer,
} from '../../test/stores/billingServer';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

let server;
let owner;
beforeAll(async () => {
  server = await startBillingServer();
});
beforeEach(async () => {
  jest.restoreAllMocks();
  server.stores.failure = null;
  await server.context.database.Subscription.destroy({ where: {} });
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

function createPurchase(overrides = {}) {
  const expiresAt = server.getTime(30 * DAY_MS);
  const lineItem = {
    productId: PREMIUM_PRODUCT_ID,
    expiryTime: expiresAt.toISOString(),
    autoRenewingPlan: { autoRenewEnabled: true },
  };
  const purchase = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [lineItem],
    ...overrides,
  };
  const receipt = {
    storeName: 'playStore',
    purchaseToken: `test.AO-J1_${randomUUID()}`,
  };
  server.stores.googlePurchases.set(receipt.purchaseToken, purchase);
  return { purchase, lineItem, receipt, expiresAt };
}

async function subscribeOwner() {
  const subscription = createPurchase();
  await postReceipt(owner, subscription.receipt);
  return subscription;
}

async function getPlan() {
  return (await fetchAccount(owner)).plan;
}

describe('Google Play', () => {
  test.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
    ['PENDING_PURCHASE_CANCELED', false],
  ])(
    'state %s gives Premium and is acknowledged: %s',
    async (state, isEntitled) => {
      const { purchase, lineItem, receipt } = createPurchase({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });
      expect((await postReceipt(owner, receipt)).data).toMatchObject(
        isEntitled
          ? { plan: 'premium', planRenewsAt: lineItem.expiryTime }
          : { plan: 'free', planRenewsAt: null },
      );
      expect(purchase.acknowledgementState === ACKNOWLEDGED).toBe(isEntitled);
    },
  );

  test('a failed acknowledgement does not fail the purchase, and is retried within minutes', async () => {
    server.stores.failure = { pathPattern: /acknowledge/, status: 503 };
    const { purchase } = await subscribeOwner();
    expect(await getPlan()).toBe('premium');
    server.stores.failure = null;
    await server.verifyAt(server.getTime(10 * MINUTE_MS));
    expect(purchase.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test('a refund ends Premium at the daily check', async () => {
    const { purchase, lineItem } = await subscribeOwner();
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
    lineItem.autoRenewingPlan = {};
    await server.verifyAt(server.getTime(DAY_MS));
    expect(await fetchAccount(owner)).toMatchObject({
      plan: 'free',
      planRenewsAt: null,
      renewingStoreName: null,
    });
  });

  test.each([true, false])(
    'a linked token gives nothing more (delivered earlier: %s)',
    async wasDelivered => {
      const replaced = wasDelivered ? await subscribeOwner() : createPurchase();
      const { lineItem, receipt } = createPurchase({
        linkedPurchaseToken: replaced.receipt.purchaseToken,
      });
      lineItem.expiryTime = server.getTime(7 * DAY_MS).toISOString();
      await postReceipt(owner, receipt);
      expect(
        (await postReceipt(owner, replaced.receipt)).data.planRenewsAt,
      ).toBe(lineItem.expiryTime);
      const { data } = await postReceipt(
        await signUpOwner(server),
        replaced.receipt,
      );
      expect(data.code).toBe('receipt_in_use');
    },
  );

  test('another product, an unknown token and a malformed token are refused', async () => {
    const { lineItem, receipt } = createPurchase();
    lineItem.productId = 'com.inkfield.app.other';
    for (const purchaseToken of [
      receipt.purchaseToken,
      'unknown',
      '..',
      'a\0',
    ]) {
      const { status, data } = await postReceipt(owner, {
        ...receipt,
        purchaseToken,
      });
      expect([status, data.code]).toEqual([422, 'invalid_receipt']);
    }
  });
});

describe('expiry', () => {
  test('a cancelled subscription keeps Premium to its last minute, and lapses without the job', async () => {
    const { purchase, lineItem, expiresAt } = await subscribeOwner();
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
    lineItem.autoRenewingPlan = {};
    await server.verifyAt(expiresAt, -MINUTE_MS);
    expect(await fetchAccount(owner)).toMatchObject({
      plan: 'premium',
      planRenewsAt: lineItem.expiryTime,
      renewingStoreName: null,
    });
    server.advanceClock(MINUTE_MS);
    expect(await getPlan()).toBe('free');
  });

  test('Premium has no gap while the store reports a renewal late', async () => {
    const { lineItem, expiresAt } = await subscribeOwner();
    await server.verifyAt(expiresAt, -59 * MINUTE_MS);
    server.advanceClock(HOUR_MS);
    expect(await getPlan()).toBe('premium');
    await server.verifyAt(expiresAt, 2 * MINUTE_MS);
    expect(await getPlan()).toBe('premium');

    lineItem.expiryTime = server.getTime(30 * DAY_MS).toISOString();
    await server.verifyAt(expiresAt, 15 * MINUTE_MS);
    expect((await fetchAccount(owner)).planRenewsAt).toBe(lineItem.expiryTime);
  });

  test.each([500, 429, 401])(
    'four days of status %i across the renewal downgrade nobody',
    async status => {
      const { purchase, receipt, expiresAt } = await subscribeOwner();
      server.stores.failure = { pathPattern: /./, status };
      await server.verifyAt(expiresAt, -50 * MINUTE_MS);
      for (let runIndex = 0; runIndex < 4; runIndex++) {
        server.advanceClock(DAY_MS - 10 * MINUTE_MS);
        expect(await getPlan()).toBe('premium');
        await server.verifyAt(server.getTime(0));
      }
      expect((await postReceipt(owner, receipt)).status).toBe(503);
      expect(server.logLines.join()).not.toContain(receipt.purchaseToken);

      server.stores.failure = null;
      purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
      await server.verifyAt(server.getTime(10 * MINUTE_MS));
      expect(await getPlan()).toBe('free');

      server.stores.failure = { pathPattern: /./, status };
      await server.verifyAt(server.getTime(2 * DAY_MS));
      expect(await getPlan()).toBe('free');
    },
  );

  test('a subscription that the store no longer knows keeps only its paid period', async () => {
    const { receipt, expiresAt } = await subscribeOwner();
    server.stores.googlePurchases.delete(receipt.purchaseToken);
    await server.verifyAt(server.getTime(DAY_MS));
    expect(await getPlan()).toBe('premium');
    await server.verifyAt(expiresAt);
    expect(await getPlan()).toBe('free');
  });
});

test('of accounts that send one receipt at once, exactly one gets it', async () => {
  const { receipt } = createPurchase();
  const owners = [owner, await signUpOwner(server), await signUpOwner(server)];
  const replies = await Promise.all(
    owners.map(account => postReceipt(account, receipt)),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
  const accounts = await Promise.all(owners.map(fetchAccount));
  expect(accounts.map(account => account.plan).sort()).toEqual([
    'free',
    'free',
    'premium',
  ]);
});

test("an operator's grant and a subscription do not undo each other", async () => {
  await setGrantedPlan(server.context, owner.user.id, 'premium');
  const { purchase, lineItem, expiresAt } = await subscribeOwner();
  expect(await fetchAccount(owner)).toMatchObject({
    planRenewsAt: null,
    renewingStoreName: 'playStore',
  });

  await setGrantedPlan(server.context, owner.user.id, 'free');
  expect(await fetchAccount(owner)).toMatchObject({
    plan: 'premium',
    planRenewsAt: lineItem.expiryTime,
  });

  await setGrantedPlan(server.context, owner.user.id, 'premium');
  purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  await server.verifyAt(expiresAt, DAY_MS);
  expect(await fetchAccount(owner)).toMatchObject({
    plan: 'premium',
    planRenewsAt: null,
  });
});

describe('settings', () => {
  test.each([true, false])(
    "production refuses the fake's receipts (store settings: %s)",
    async hasSettings => {
      if (!hasSettings) {
        jest.replaceProperty(
          server.context,
          'receiptVerifier',
          createStoreReceiptVerifier({}, systemClock),
        );
      }
      for (const storeName of STORE_NAMES) {
        const { status, data } = await postReceipt(owner, {
          storeName,
          purchaseToken: 'fake-active-1',
        });
        expect([status, data.code]).toEqual([422, 'invalid_receipt']);
      }
      expect(await getPlan()).toBe('free');
      const { data } = await owner.client.get('/billing/stores');
      expect(data.storeNames).toEqual(hasSettings ? STORE_NAMES : []);
    },
  );

  test.each([
    [
      { APP_STORE_ISSUER_ID: '', APP_STORE_KEY_ID: ' ' },
      'APP_STORE_ISSUER_ID is not set; APP_STORE_KEY_ID is not set',
    ],
    [
      { PLAY_STORE_PRIVATE_KEY: undefined },
      'PLAY_STORE_PRIVATE_KEY is not set',
    ],
    [
      { APP_STORE_PRIVATE_KEY: 'AuthKey.p8' },
      'APP_STORE_PRIVATE_KEY must be an EC private key',
    ],
  ])('%j is named at start-up', (settings, expectedMessage) => {
    expect(() => server.stores.createVerifier(settings)).toThrow(
      expectedMessage,
    );
  });
});
