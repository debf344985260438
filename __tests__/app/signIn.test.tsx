import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { signUpOwner, TEST_PASSWORD } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';

const EMPTY_HOME_TEXT = 'No forms yet. Create one.';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

test('signing up leads to Home, and the session survives a restart', async () => {
  await renderApp(server);
  await pressControl('link', 'Create an account');
  await fillField('Name', 'New Owner');
  await fillField('E-mail address', ' New.Owner@Example.com ');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign up');
  await screen.findByText(EMPTY_HOME_TEXT);

  await screen.unmount();
  await renderApp(server);
  expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
});

test('a wrong password shows the refusal, and Retry signs in once it is corrected', async () => {
  const { user } = await signUpOwner(server);
  await renderApp(server);
  await fillField('E-mail address', user.email);
  await fillField('Password', 'wrong password');
  await pressButton('Sign in');
  await screen.findByText('The e-mail address or password is incorrect.');

  await fillField('Password', TEST_PASSWORD);
  await pressButton('Retry');
  expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
});

test('an unreachable server shows the cause and Retry', async () => {
  const stoppedServer = await startFakeServer();
  await stoppedServer.stop();
  await renderApp(stoppedServer);
  await fillField('E-mail address', 'owner@example.com');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await screen.findByText(/could not be reached/);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a mailed code signs in', async () => {
  await renderApp(server);
  await pressControl('radio', 'Code');
  await fillField('E-mail address', 'code@example.com');
  await pressButton('Send code');
  await screen.findByText(/We sent a code to code@example.com/);
  await fillField('One-time code', server.getMailedCode('code@example.com'));
  await pressButton('Sign in');
  expect(await screen.findByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
});

test('a revoked token returns to Sign in with the reason', async () => {
  const owner = await signUpOwner(server);
  await owner.client.post('/auth/logout');
  await renderApp(server, { session: owner });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a password is hidden until its button shows it', async () => {
  await renderApp(server);
  await fillField('Password', TEST_PASSWORD);
  const getInput = () => screen.getByDisplayValue(TEST_PASSWORD);
  expect(getInput()).toHaveProp('secureTextEntry', true);

  await pressButton('Show what you typed');
  expect(getInput()).toHaveProp('secureTextEntry', false);
});

test('VoiceOver reads the error of a field', async () => {
  await renderApp(server);
  await pressButton('Sign in');
  await screen.findByText('Enter your e-mail address.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter your e-mail address.',
  );
});
