import type { AuthSession } from '@inkfield/core';
import { afterEach, jest } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createNativeServices } from '../../src/platform/native';
import { tokenStorage } from '../../src/platform/native/tokenStorage';
import type { AppServices } from '../../src/platform/types';
import { reportNetworkState } from './network';

interface LaunchOptions {
  /** Stored in the keychain before the launch. */
  session?: AuthSession;
  /** A path of src/navigation/linking.ts, opened as a link to `server`. */
  path?: string;
  services?: Partial<AppServices>;
}

/** Launches the phone app with its real adapters. Device storage lasts until the test ends, so a second call is a restart. */
export async function renderApp(
  server: { url: string },
  { session, path, services: overrides }: LaunchOptions = {},
): Promise<AppServices> {
  const services = {
    ...createNativeServices({
      serverUrl: server.url,
      billing: createFakeBilling(),
    }),
    ...overrides,
  };
  if (session) {
    const { id: userId, displayName } = session.user;
    await tokenStorage.writeSession({
      token: session.token,
      userId,
      displayName,
    });
  }
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path ? server.url + path : null);
  await render(<App services={services} />);
  return services;
}

afterEach(async () => {
  reportNetworkState(true);
  await tokenStorage.clearSession();
  await createAsyncStorage('inkfield').clear();
});
