import { randomUUID } from 'node:crypto';
import { PREMIUM_MESSAGES, PREMIUM_PRODUCT_ID } from '@inkfield/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import StoreBilling from '../../modules/store-billing';
import { billing } from '../../src/platform/native/billing';
import { publishTemplate, signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import { fillField, pressButton } from '../../test/app/interactions';
import { reportNetworkState } from '../../test/app/network';
import { renderApp } from '../../test/app/renderApp';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';

jest.mock('../../modules/store-billing', () => ({
  __esModule: true,
  default: {},
}));

const COMPLETED_MESSAGE = 'Your purchase is complete. Premium is on.';

let server;
let owner;
let paidPurchase;
let fakeVerifier;
beforeAll(async () => {
  server = await startFakeServer();
  fakeVerifier = server.context.receiptVerifier;
});
beforeEach(async () => {
  owner = await signUpOwner(server);
  paidPurchase = {
    status: 'purchased',
    purchaseToken: `fake-active-${randomUUID()}`,
    transactionId: '7',
  };
  Platform.OS = 'ios';
  server.context.receiptVerifier = fakeVerifier;
  AppState.addEventListener.mockClear();
  Object.assign(StoreBilling, {
    getOffer: jest
      .fn()
      .mockResolvedValue({ formattedPrice: '9,99 €', period: 'P1M' }),
    purchase: jest.fn().mockResolvedValue(paidPurchase),
    restore: jest.fn().mockResolvedValue(null),
    listUnfinishedPurchases: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
});
afterAll(() => server.stop());

function openCheckout(session = owner) {
  return renderApp(server, {
    session,
    path: '/app/upgrade',
    services: { billing },
  });
}

async function postPageMessage(data, url?) {
  const webView = await screen.findByLabelText('Checkout');
  await fireEvent(webView, 'message', {
    nativeEvent: { data, url: url ?? webView.props.source.uri },
  });
}

async function getPlan({ client } = owner) {
  return (await client.get('/account')).data.plan;
}

async function purchaseDuringOutage() {
  const services = await openCheckout();
  server.context.receiptVerifier = {
    appStore: {
      ...fakeVerifier.appStore,
      fetchStatus: () => Promise.reject(new Error('The store is down')),
    },
  };
  await postPageMessage('purchase');
  await screen.findByText(/Your purchase is saved on this device/);
  server.context.receiptVerifier = fakeVerifier;
  return services;
}

test('acceptance check 10: Shared template editing on free plan', async () => {
  const { id } = await publishTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(1)),
  );
  await renderApp(server, { session: owner, path: `/app/forms/${id}` });
  await screen.findByText('Premium');
  await pressButton(/^Edit/);
  await screen.findByText(PREMIUM_MESSAGES.sharedEditing);
  await pressButton('Upgrade');
  await postPageMessage('purchase');
  await screen.findByText('Welcome to Premium.');

  await pressButton(/^Edit/);
  await fillField('Title', 'Edited after sharing');
  await pressButton('Save');
  await screen.findByText('All changes saved');
  expect((await owner.client.get(`/templates/${id}`)).data.title).toBe(
    'Edited after sharing',
  );
});

test("the server's page gets the store's price, and only its own messages count", async () => {
  await openCheckout();
  const { source, onShouldStartLoadWithRequest } = (
    await screen.findByLabelText('Checkout')
  ).props;
  expect((await owner.client.get(source.uri)).data).toEqual({
    name: 'checkout',
    props: { priceText: '9,99 € a month' },
  });

  for (const url of [
    `${server.url}0/`,
    `${server.url}@example.com/`,
    'about:blank',
  ]) {
    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    await postPageMessage('purchase', url);
  }
  expect(StoreBilling.purchase).not.toHaveBeenCalled();

  let completePurchase;
  StoreBilling.purchase.mockReturnValue(
    new Promise(resolve => (completePurchase = resolve)),
  );
  await postPageMessage('purchase', server.url);
  await postPageMessage('purchase');
  completePurchase(paidPurchase);
  await screen.findByText('Welcome to Premium.');
  expect(StoreBilling.purchase.mock.calls).toEqual([
    [PREMIUM_PRODUCT_ID, owner.user.id],
  ]);
  expect(StoreBilling.finishTransaction.mock.calls).toEqual([['7']]);
});

test('cancelled, failed, missing and restored purchases each have their message', async () => {
  const warn = jest.spyOn(console, 'warn').mockReturnValue();
  await openCheckout();
  StoreBilling.purchase
    .mockResolvedValueOnce({ status: 'cancelled' })
    .mockRejectedValueOnce(new Error('networkError'));
  await postPageMessage('purchase');
  await screen.findByText(/The purchase was cancelled/);
  await postPageMessage('purchase');
  await screen.findByText(/The store could not complete this/);
  await postPageMessage('restore');
  await screen.findByText(/No subscription was found/);
  expect(await getPlan()).toBe('free');
  warn.mockRestore();

  StoreBilling.restore.mockResolvedValue(paidPurchase);
  await postPageMessage('restore');
  await screen.findByText('Premium has been restored.');
  expect(await getPlan()).toBe('premium');
});

test("another account's purchase is refused with the reason", async () => {
  const { client } = await signUpOwner(server);
  await client.post('/billing/receipts', {
    storeName: 'appStore',
    ...paidPurchase,
  });
  StoreBilling.restore.mockResolvedValue(paidPurchase);
  await openCheckout();
  await postPageMessage('restore');
  await screen.findByText(/belongs to another Inkfield account/);
  expect(await getPlan()).toBe('free');
});

test.each([
  ['the store reports it', () => StoreBilling.addListener.mock.lastCall[1]()],
  [
    'the app returns to the foreground',
    () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      ),
  ],
])(
  'a pending purchase that completes gives Premium when %s',
  async (_name, notifyApp) => {
    StoreBilling.purchase.mockResolvedValue({ status: 'pending' });
    await openCheckout();
    await postPageMessage('purchase');
    await screen.findByText(/waiting for approval or payment/);

    StoreBilling.listUnfinishedPurchases.mockResolvedValue([paidPurchase]);
    notifyApp();
    await screen.findByText(COMPLETED_MESSAGE);
    expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  },
);

test('a paid receipt survives an outage and a restart, and goes only to the account that paid', async () => {
  const { storage } = await purchaseDuringOutage();
  await screen.unmount();
  const otherOwner = await signUpOwner(server);
  await openCheckout(otherOwner);
  await screen.findByLabelText('Checkout');
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();

  await screen.unmount();
  await openCheckout();
  await screen.findByText('You have Premium');
  await waitFor(async () =>
    expect((await storage.getAllKeys()).join()).not.toContain('receipt:'),
  );
  expect(StoreBilling.finishTransaction).toHaveBeenCalledWith('7');
  expect(await getPlan(otherOwner)).toBe('free');
});

test('a stored receipt is sent when the connection returns', async () => {
  await purchaseDuringOutage();
  reportNetworkState(false);
  reportNetworkState(true);
  await screen.findByText(COMPLETED_MESSAGE);
  expect(await getPlan()).toBe('premium');
});

test('nothing is offered if the server cannot verify the purchases of this store', async () => {
  server.context.receiptVerifier = { playStore: fakeVerifier.playStore };
  await openCheckout();
  await screen.findByText(/does not take App Store purchases/);
  expect(screen.queryByLabelText('Checkout')).toBeNull();
});

test('a page that fails to load can be retried', async () => {
  await openCheckout();
  await fireEvent(await screen.findByLabelText('Checkout'), 'httpError');
  await pressButton('Retry');
  expect(await screen.findByLabelText('Checkout')).toBeOnTheScreen();
});

test('on Android the adapter names Google Play, and leaves acknowledgement to the server', async () => {
  Platform.OS = 'android';
  StoreBilling.getOffer.mockResolvedValue({
    formattedPrice: '£25',
    period: 'P3M',
  });
  StoreBilling.purchase.mockResolvedValue({
    status: 'purchased',
    purchaseToken: 'play-token',
  });
  expect(await billing.getOffer()).toEqual({
    storeName: 'playStore',
    priceText: '£25 every 3 months',
  });
  const { receipt } = await billing.purchase(owner.user.id);
  expect(receipt).toEqual({
    storeName: 'playStore',
    purchaseToken: 'play-token',
  });
  await billing.finishPurchase(receipt);
  expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();
});
