import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { mediaFiles } from '../../src/platform/native/mediaFiles';
import { MEDIA_DIRECTORY } from '../../src/platform/native/mediaPaths';
import { tokenStorage } from '../../src/platform/native/tokenStorage';
import { publishTemplate, signUpOwner } from '../../test/apiClient';
import { takePhoto } from '../../test/app/capture';
import { deviceStorage, listDeviceFiles } from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import { pressButton } from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildQuestion, buildTemplateInput } from '../../test/factories';

const UNSENT_PATH = '/app/unsent';

let server, owner;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

function backdateFile(path) {
  utimesSync(path, new Date('2020-01-01'), new Date('2020-01-01'));
}

function writeOldFile(directory, name) {
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/${name}`, 'content');
  backdateFile(`${directory}/${name}`);
}

async function storeDraftWithPhoto() {
  const { shareSlug } = await publishTemplate(
    owner,
    buildTemplateInput([buildQuestion('photo')]),
  );
  await renderApp(server, { session: owner, path: `/f/${shareSlug}` });
  await takePhoto();
  await screen.findByText('Saved on this device');
  await screen.unmount();
}

test('a launch deletes old files that no account’s response references, and keeps recent ones', async () => {
  await storeDraftWithPhoto();
  await tokenStorage.clearSession();
  const [draftFileName] = listDeviceFiles();
  backdateFile(`${MEDIA_DIRECTORY}/${draftFileName}`);
  const orphanId = randomUUID();
  const recentFileName = `${randomUUID()}.jpeg`;
  writeOldFile(MEDIA_DIRECTORY, `${orphanId}.mp4`);
  writeOldFile(MEDIA_DIRECTORY, `${orphanId}.poster.jpeg`);
  writeFileSync(`${MEDIA_DIRECTORY}/${recentFileName}`, 'content');
  writeOldFile(CachesDirectoryPath, `rn_image_picker_lib_temp_${orphanId}.mp4`);
  writeOldFile(CachesDirectoryPath, 'other-library.cache');

  await renderApp(server);

  await waitFor(() => {
    expect(listDeviceFiles().sort()).toEqual(
      [draftFileName, recentFileName].sort(),
    );
    expect(readdirSync(CachesDirectoryPath)).toEqual(['other-library.cache']);
  });
});

describe('failing storage', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    jest.spyOn(mediaFiles, 'listFiles');
  });
  afterEach(() => {
    console.warn.mockRestore();
    mediaFiles.listFiles.mockRestore();
  });

  test('no file is deleted while a response is unreadable', async () => {
    await deviceStorage.setItem('response:guest:truncated', '{"schemaVer');
    await renderApp(server, { path: UNSENT_PATH });
    await screen.findByText(/1 saved response could not be read/);
    expect(mediaFiles.listFiles).not.toHaveBeenCalled();
  });

  test('storage that cannot be listed is reported, deletes no file, and loads on Retry', async () => {
    await storeDraftWithPhoto();
    mediaFiles.listFiles.mockClear();
    const getAllKeys = jest
      .fn()
      .mockRejectedValue(new Error('database is locked'));
    const storage = Object.assign(Object.create(deviceStorage), { getAllKeys });
    await renderApp(server, { path: UNSENT_PATH, services: { storage } });
    await screen.findByText(/storage could not be read/);
    expect(screen.queryByText('Everything is sent')).toBeNull();
    expect(mediaFiles.listFiles).not.toHaveBeenCalled();

    getAllKeys.mockImplementation(() => deviceStorage.getAllKeys());
    await pressButton('Retry');
    await screen.findByRole('button', { name: 'Resume' });
    expect(screen.queryByText(/storage could not be read/)).toBeNull();
  });
});

test('signing out removes cached images and exported files', async () => {
  const { sharing } = await renderApp(server, {
    session: await signUpOwner(server),
    path: '/app/settings',
  });
  await sharing.exportFile({
    url: `${server.url}/health`,
    fileName: 'Responses.csv',
    mimeType: 'text/csv',
  });
  expect(readdirSync(CachesDirectoryPath)).toContain('exports');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitFor(() =>
    expect(readdirSync(CachesDirectoryPath)).not.toContain('exports'),
  );
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
