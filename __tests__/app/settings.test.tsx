import { LIMITS } from '@inkfield/core';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createTemplate,
  grantPremium,
  signUpOwner,
} from '../../test/apiClient';
import { queuePickedFiles } from '../../test/app/capture';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';

let server;
let owner;
beforeAll(async () => {
  server = await startFakeServer();
});
beforeEach(async () => {
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

function openScreen(path, address = server) {
  return renderApp(address, { session: owner, path });
}

async function createDraft() {
  const { id } = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(1)),
  );
  await openScreen(`/app/forms/${id}/fill`);
  await fillField('Item 1', 'Unsent answer');
  await screen.findByText('Saved on this device');
  await screen.unmount();
}

async function listAccountKeys({ storage }) {
  return (await storage.getAllKeys()).filter(key =>
    key.includes(owner.user.id),
  );
}

test('a new name reaches the stored session, and a code verifies the address', async () => {
  const { tokenStorage } = await openScreen('/app/settings/account');
  await fillField('Name', 'Zoë Renamed');
  await pressButton('Save name');
  await waitFor(async () =>
    expect((await tokenStorage.readSession()).displayName).toBe('Zoë Renamed'),
  );

  await pressButton('Verify address');
  await screen.findByText(/We sent a code/);
  await fillField('One-time code', server.getMailedCode(owner.user.email));
  await pressButton('Verify');
  await screen.findByText('Verified');
  await waitFor(() =>
    expect(screen.queryByLabelText('One-time code')).toBeNull(),
  );
  expect((await tokenStorage.readSession()).token).toBe(owner.token);
});

test('signing out mentions unsent work, keeps it, and revokes the token', async () => {
  await createDraft();
  const services = await openScreen('/app/settings');
  await pressButton('Sign out');
  await screen.findByText(/1 unsent response\. Your unsent work stays/);
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () =>
    expect((await owner.client.get('/account')).status).toBe(401),
  );
  expect(await listAccountKeys(services)).toEqual([
    expect.stringMatching(/^response:/),
  ]);
});

test('signing out works without the server', async () => {
  const stoppedServer = await startFakeServer();
  await stoppedServer.stop();
  const { tokenStorage } = await openScreen('/app/settings', stoppedServer);
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await tokenStorage.readSession()).toBeNull();
});

test('deleting the account warns of unsent work and the subscription, and clears the device', async () => {
  await owner.client.post('/billing/receipts', {
    storeName: 'playStore',
    purchaseToken: 'fake-active-settings',
  });
  await createDraft();
  const services = await openScreen('/app/settings');
  await pressControl('link', /Contact Support/);
  await fillField('Message', 'An unsent message');
  await pressButton('Back');
  await screen.findByText(/Renews/);
  await pressButton('Delete account');
  await screen.findByText(/1 unsent response\. Your unsent work will be lost/);
  await screen.findByText(/Google Play subscription does not end/);
  await pressButton('Delete account');
  await screen.findByText('Your account has been deleted.');
  expect(await listAccountKeys(services)).toEqual([]);
  expect(await services.tokenStorage.readSession()).toBeNull();
  expect(await server.context.database.User.findByPk(owner.user.id)).toBeNull();
});

test('an oversized logo is refused before upload, with its size', async () => {
  await grantPremium(server, owner);
  await openScreen('/app/settings');
  queuePickedFiles({
    content: Buffer.alloc(LIMITS.logoBytes + 1),
    type: 'image/png',
  });
  await pressButton('Upload logo');
  expect(
    await screen.findByText('This image is 4.1 MB. Choose one of up to 4 MB.'),
  ).toBeOnTheScreen();
});
