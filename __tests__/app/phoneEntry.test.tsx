import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Config from 'react-native-config';
// Loaded here because library mocks register hooks, which Jest forbids inside a test.
import '../../src/platform/native';
import { billing } from '../../src/platform/native/billing';
import { readServerUrl } from '../../src/platform/native/serverUrl';
import { startFakeServer } from '../../test/app/fakeServer';

jest.mock('react-native-config', () => ({ __esModule: true, default: {} }));
jest.mock('expo', () => ({
  ...jest.requireActual('../../__mocks__/expo'),
  registerRootComponent: jest.fn(),
}));

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

function loadRootComponent(entryPath) {
  jest.requireActual(entryPath);
  return registerRootComponent.mock.lastCall[0];
}

test.each([
  ['../../index', true],
  ['../../dev/phoneApp', false],
])(
  '%s refuses to start without SERVER_URL, and starts with it',
  async (entryPath, usesStoreBilling) => {
    delete Config.SERVER_URL;
    expect(() => loadRootComponent(entryPath)).toThrow('SERVER_URL is not set');

    Config.SERVER_URL = server.url;
    const Root = loadRootComponent(entryPath);
    const { services } = Root().props;
    expect(services.serverUrl).toBe(server.url);
    expect(services.billing === billing).toBe(usesStoreBilling);

    await render(<Root />);
    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['https://forms.example.com/', 'https://forms.example.com'],
  [' https://Forms.Example.com:443\r', 'https://forms.example.com'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('SERVER_URL %j is read as %s', (serverUrl, expectedUrl) => {
  Config.SERVER_URL = serverUrl;
  expect(readServerUrl()).toBe(expectedUrl);
});

test.each([
  'forms.example.com',
  'localhost:3000',
  'https://',
  'https://forms.example.com/app',
  'https://user:password@forms.example.com',
])('SERVER_URL %j is refused', serverUrl => {
  Config.SERVER_URL = serverUrl;
  expect(readServerUrl).toThrow('SERVER_URL must be an HTTP or HTTPS URL');
});
