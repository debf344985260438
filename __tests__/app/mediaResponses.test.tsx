import { mkdirSync, rmSync } from 'node:fs';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import Share from 'react-native-share';
import {
  downloadFile,
  publishTemplate,
  signUpOwner,
} from '../../test/apiClient';
import {
  drawStroke,
  finishDrawing,
  layOutDrawing,
  queuePickedFiles,
  recordVideo,
  takePhoto,
} from '../../test/app/capture';
import { startFakeServer } from '../../test/app/fakeServer';
import { pressButton } from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { createRotatedPhoto, decodeImage } from '../../test/imagePixels';
import { listStoredResponses } from '../../test/storedResponses';

let server;
let owner;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

function publishForm(...types) {
  return publishTemplate(
    owner,
    buildTemplateInput(types.map(type => buildQuestion(type))),
  );
}

async function openFormAsGuest(...types) {
  const template = await publishForm(...types);
  await renderApp(server, { path: `/f/${template.shareSlug}` });
  return template;
}

async function submitResponse(template) {
  await pressButton('Submit');
  await screen.findByText('Response submitted');
  const [response] = await listStoredResponses(owner, template);
  return response;
}

test('acceptance check 4: Video answer', async () => {
  const template = await openFormAsGuest('video');
  await recordVideo();
  const { id, answers } = await submitResponse(template);
  expect(answers[0].media).toMatchObject({
    durationSec: 10,
    thumbnailUrl: expect.any(String),
  });

  await screen.unmount();
  await renderApp(server, { session: owner, path: `/app/responses/${id}` });
  await pressButton('Play: A video question');
  const player = screen.getByLabelText('A video question');
  expect(player.type).toBe('Video');
  expect(player.props.paused).toBeFalsy();
  const content = await downloadFile(owner.client, player.props.source.uri);
  expect(content).toHaveLength(answers[0].media.bytes);

  await fireEvent(player, 'error');
  await screen.findByText(/This video cannot be played here/);
  await pressButton('Download');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(Share.open.mock.lastCall[0].url).toMatch(/video\.mp4$/);
});

test('acceptance check 5: Photo drawing', async () => {
  const template = await openFormAsGuest('photo');
  queuePickedFiles({ content: await createRotatedPhoto() });
  await pressButton('Take photo');
  await drawStroke([
    [0.1, 0.25],
    [0.4, 0.25],
  ]);
  await finishDrawing('Save');
  const [{ media }] = (await submitResponse(template)).answers;

  const image = await decodeImage(await downloadFile(owner.client, media.url));
  expect(media.kind).toBe('annotatedPhoto');
  expect(image).toMatchObject({ width: 1536, height: 2048 });
  expect(image.getColorName(0.25, 0.25)).toBe('red');
  expect(image.getColorName(0.75, 0.25)).toBe('green');
  expect(image.getColorName(0.25, 0.75)).toBe('white');
});

test('acceptance check 6: Empty signature', async () => {
  const template = await openFormAsGuest('signature');
  await pressButton('Add signature');
  await layOutDrawing();
  await pressButton('Accept');
  await screen.findByText('Sign on the line before you accept.');

  await drawStroke();
  await finishDrawing('Accept');
  await screen.findByRole('img', { name: 'Your signature' });
  const [{ media }] = (await submitResponse(template)).answers;
  const image = await decodeImage(await downloadFile(owner.client, media.url));
  expect([image.getColorName(0.5, 0.5), image.getColorName(0.5, 0.2)]).toEqual([
    'black',
    'white',
  ]);
});

test("media survives a cleared picker's cache and a kill while the camera is open", async () => {
  const template = await publishForm('photo', 'video');
  const launchOptions = {
    session: owner,
    path: `/app/forms/${template.id}/fill`,
  };
  await renderApp(server, launchOptions);
  await takePhoto();
  await recordVideo();
  let closeCamera;
  launchCamera.mockReturnValueOnce(
    new Promise(resolve => (closeCamera = resolve)),
  );
  await pressButton('Retake photo');
  await screen.findByText('Saved on this device');

  await screen.unmount();
  closeCamera({ didCancel: true });
  rmSync(CachesDirectoryPath, { recursive: true });
  mkdirSync(CachesDirectoryPath);
  await renderApp(server, launchOptions);
  await screen.findByRole('img', { name: 'Photo 1' });

  const { answers } = await submitResponse(template);
  expect(answers.map(({ media }) => media.kind).sort()).toEqual([
    'photo',
    'video',
  ]);
});
