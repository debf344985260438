import { createClient } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const buildFingerprint = octet => Array(32).fill(octet).join(':');

let server;
afterEach(() => server.stop());

// Neither Apple nor Google follows a redirect.
const requestFile = path => createClient(server).get(path, { maxRedirects: 0 });

test('APPLE_TEAM_ID associates share links, and no other page, with the iOS app', async () => {
  server = await startFakeServer({ settings: { APPLE_TEAM_ID: 'ABCDE12345' } });
  const { status, headers, data } = await requestFile(APPLE_PATH);

  expect(status).toBe(200);
  expect(headers['content-type']).toMatch(/^application\/json/);
  expect(data.applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.inkfield.app'], components: [{ '/': '/f/*' }] },
  ]);
  expect((await requestFile(ANDROID_PATH)).status).toBe(404);
});

test('ANDROID_CERTIFICATE_FINGERPRINTS associates each certificate, in uppercase, with the Android app', async () => {
  server = await startFakeServer({
    settings: {
      ANDROID_CERTIFICATE_FINGERPRINTS: `${buildFingerprint('ab')}, ${buildFingerprint('0F')}`,
    },
  });
  const { status, headers, data } = await requestFile(ANDROID_PATH);

  expect(status).toBe(200);
  expect(headers['content-type']).toMatch(/^application\/json/);
  expect(data).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.inkfield.app',
        sha256_cert_fingerprints: ['AB', '0F'].map(buildFingerprint),
      },
    },
  ]);
  expect((await requestFile(APPLE_PATH)).status).toBe(404);
});
