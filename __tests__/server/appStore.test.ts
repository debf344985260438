import { APPLICATION_ID, PREMIUM_PRODUCT_ID } from '@inkfield/core';
import { verifySignedData } from '../../server/src/adapters/stores/appleSignedData';
import { DAY_MS } from '../../server/src/utils/time';
import { fetchAccount, signUpOwner } from '../../test/apiClient';
import { createAppleSigner } from '../../test/stores/appleSigner';
import {
  postReceipt,
  startBillingServer,
} from '../../test/stores/billingServer';

const STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

let server;
let owner;
let lastTransactionId = 2_000_000_000;
beforeAll(async () => {
  server = await startBillingServer();
});
beforeEach(async () => {
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

function createSubscription(overrides = {}) {
  const transaction = {
    bundleId: APPLICATION_ID,
    productId: PREMIUM_PRODUCT_ID,
    environment: 'Production',
    originalTransactionId: String(++lastTransactionId),
    expiresDate: server.getTime(30 * DAY_MS).getTime(),
    ...overrides,
  };
  const subscription = {
    status: STATUS.active,
    transaction,
    renewal: { autoRenewStatus: 1 },
  };
  server.stores.appleSubscriptions.set(
    `${transaction.environment}:${transaction.originalTransactionId}`,
    subscription,
  );
  return subscription;
}

function postToken(purchaseToken, account = owner) {
  return postReceipt(account, { storeName: 'appStore', purchaseToken });
}

function postTransaction({ transaction }, account = owner) {
  return postToken(server.stores.signer.signPayload(transaction), account);
}

test('a signed transaction gives Premium until its expiry, and a renewal extends it', async () => {
  const subscription = createSubscription();
  const firstExpiry = new Date(subscription.transaction.expiresDate);
  expect((await postTransaction(subscription)).data).toMatchObject({
    plan: 'premium',
    planRenewsAt: firstExpiry.toISOString(),
    renewingStoreName: 'appStore',
  });

  const secondExpiry = server.getTime(60 * DAY_MS);
  subscription.transaction.expiresDate = secondExpiry.getTime();
  await server.verifyAt(firstExpiry);
  expect(await fetchAccount(owner)).toMatchObject({
    plan: 'premium',
    planRenewsAt: secondExpiry.toISOString(),
  });
});

test('Premium lasts through the grace period, ends in billing retry, and returns with the payment', async () => {
  const subscription = createSubscription();
  await postTransaction(subscription);
  const graceEnd = server.getTime(46 * DAY_MS);
  subscription.status = STATUS.gracePeriod;
  subscription.renewal.gracePeriodExpiresDate = graceEnd.getTime();
  await server.verifyAt(server.getTime(30 * DAY_MS));
  expect(await fetchAccount(owner)).toMatchObject({
    plan: 'premium',
    planRenewsAt: graceEnd.toISOString(),
  });

  subscription.status = STATUS.billingRetry;
  await server.verifyAt(graceEnd);
  await server.verifyAt(graceEnd, 60_000);
  expect(await fetchAccount(owner)).toMatchObject({
    plan: 'free',
    planRenewsAt: null,
    renewingStoreName: 'appStore',
  });

  subscription.status = STATUS.active;
  subscription.transaction.expiresDate = server.getTime(30 * DAY_MS).getTime();
  await server.verifyAt(server.getTime(DAY_MS));
  expect((await fetchAccount(owner)).plan).toBe('premium');
});

test.each([
  ['a revoked status', subscription => (subscription.status = STATUS.revoked)],
  [
    'a revocation date',
    ({ transaction }) => (transaction.revocationDate = Date.now()),
  ],
  ['an expired status', subscription => (subscription.status = STATUS.expired)],
])(
  '%s ends Premium at the daily check, and the old receipt does not bring it back',
  async (_name, endSubscription) => {
    const subscription = createSubscription();
    const purchaseToken = server.stores.signer.signPayload(
      subscription.transaction,
    );
    await postToken(purchaseToken);
    endSubscription(subscription);
    await server.verifyAt(server.getTime(DAY_MS));
    expect(await fetchAccount(owner)).toMatchObject({
      plan: 'free',
      planRenewsAt: null,
    });
    expect((await postToken(purchaseToken)).data.plan).toBe('free');
  },
);

test.each([
  { bundleId: 'com.example.other' },
  { productId: 'com.inkfield.app.other' },
  { environment: 'Sandbox' },
  { environment: 'Xcode' },
])('a transaction with %j is refused', async overrides => {
  const { status, data } = await postTransaction(createSubscription(overrides));
  expect([status, data.code]).toEqual([422, 'invalid_receipt']);
});

test('APP_STORE_ALLOW_SANDBOX checks a sandbox purchase against the sandbox API', async () => {
  const { appStore } = server.stores.createVerifier({
    APP_STORE_ALLOW_SANDBOX: 'true',
  });
  const { transaction } = createSubscription({ environment: 'Sandbox' });
  const { expiresAt } = await appStore.fetchStatus(
    appStore.getSubscriptionId(server.stores.signer.signPayload(transaction)),
  );
  expect(expiresAt.getTime()).toBe(transaction.expiresDate);
});

test('a transaction is refused unless each signature leads to the pinned root', async () => {
  const { transaction } = createSubscription();
  const trustedChain = server.stores.signer.chain;
  const otherSigner = await createAppleSigner();
  for (const otherCount of [0, 1, 2, 3]) {
    const chain = [
      ...otherSigner.chain.slice(0, otherCount),
      ...trustedChain.slice(otherCount),
    ];
    const { data } = await postToken(
      otherSigner.signPayload(transaction, chain),
    );
    expect([otherCount, data.code]).toEqual([otherCount, 'invalid_receipt']);
  }
  const unsignedToken = server.stores.signer
    .signPayload(transaction)
    .replace(/[^.]+$/, '');
  expect((await postToken(unsignedToken)).data.code).toBe('invalid_receipt');
});

test.each([
  [{ leafOid: '1.2.840.113635.100.6.1.2' }, /marker OID/],
  [{ intermediateOid: '1.2.840.113635.100.6.2.6' }, /marker OID/],
  [{ isIntermediateCa: false }, /pinned root/],
  [{ notAfter: new Date('2021-01-01') }, /not valid at signedDate/],
])(
  'a chain under the pinned root with %j is refused',
  async (options, expectedError) => {
    const signer = await createAppleSigner(options);
    expect(() =>
      verifySignedData(signer.signPayload({}), signer.rootFingerprint),
    ).toThrow(expectedError);
  },
);

test('a purchase goes to the account that made it, whoever delivers it', async () => {
  const otherOwner = await signUpOwner(server);
  const subscription = createSubscription({ appAccountToken: owner.user.id });
  expect((await postTransaction(subscription, otherOwner)).data.code).toBe(
    'receipt_in_use',
  );
  expect((await fetchAccount(owner)).plan).toBe('premium');

  // Apple keeps the originalTransactionId when the same Apple Account subscribes again.
  subscription.transaction.appAccountToken = otherOwner.user.id;
  expect((await postTransaction(subscription, otherOwner)).data.plan).toBe(
    'premium',
  );
  expect((await fetchAccount(owner)).plan).toBe('free');
});
