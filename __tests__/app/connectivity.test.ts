import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/platform/native/connectivity';
import { createClient } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

function startConnectivity() {
  const addListener = jest.spyOn(NetInfo, 'addEventListener');
  const connectivity = createConnectivity(server.url);
  return { connectivity, reportState: addListener.mock.lastCall[0] };
}

test('the reachability probe goes to the app’s server, which answers it', async () => {
  startConnectivity();
  const [{ reachabilityUrl, reachabilityTest }] =
    NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe(`${server.url}/health`);

  // NetInfo probes with HEAD.
  const reply = await createClient(server).head('/health');
  expect(await reachabilityTest(reply)).toBe(true);
  expect(await reachabilityTest({ status: 502 })).toBe(false);
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected=%s and isInternetReachable=%s give isOnline=%s',
  (isConnected, isInternetReachable, expectedIsOnline) => {
    const { connectivity, reportState } = startConnectivity();
    reportState({ isConnected, isInternetReachable });
    expect(connectivity.isOnline()).toBe(expectedIsOnline);
  },
);

test('a listener is called once per change, until it unsubscribes', () => {
  const { connectivity, reportState } = startConnectivity();
  const observedValues = [];
  const unsubscribe = connectivity.subscribe(() =>
    observedValues.push(connectivity.isOnline()),
  );
  for (const isConnected of [true, false, false, true]) {
    reportState({ isConnected, isInternetReachable: isConnected });
  }
  unsubscribe();
  reportState({ isConnected: false, isInternetReachable: false });

  expect(observedValues).toEqual([false, true]);
});
