import { existsSync, readFileSync, truncateSync } from 'node:fs';
import { moveFile, writeFile } from '@dr.pogodin/react-native-fs';
import {
  MEGABYTE,
  UNREADABLE_PHOTO_MESSAGE,
  UNREADABLE_VIDEO_MESSAGE,
} from '@inkfield/core';
import { screen, waitFor } from '@testing-library/react-native';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { openSettings, PERMISSIONS, request } from 'react-native-permissions';
import { waitForPendingMedia } from '../../src/media/pendingMedia';
import { getMediaPath } from '../../src/platform/native/mediaPaths';
import {
  drawStroke,
  finishDrawing,
  queuePickedFiles,
  takePhoto,
} from '../../test/app/capture';
import { fillField, pressButton } from '../../test/app/interactions';
import { renderQuestion } from '../../test/app/renderQuestion';
import { decodeImage } from '../../test/imagePixels';
import { createJpeg, readFixture } from '../../test/mediaUpload';

const CLIP = { content: readFixture('h264.mp4'), duration: 2 };

function blockPermissions(...permissions) {
  request
    .mockClear()
    .mockImplementation(async permission =>
      permissions.includes(permission) ? 'blocked' : 'granted',
    );
}

beforeEach(() => blockPermissions());
afterEach(() => jest.restoreAllMocks());

describe('photo question', () => {
  test('a photo is an answer while the Drawing Editor is still open', async () => {
    const { getValues } = await renderQuestion('photo');
    const [cachePath] = queuePickedFiles({ content: await createJpeg() });
    await pressButton('Take photo');
    await screen.findByRole('heading', { name: 'Draw on photo' });

    const [{ mediaId, localMedia }] = getValues();
    expect(localMedia).toMatchObject({
      id: mediaId,
      kind: 'photo',
      width: 640,
      height: 480,
    });
    expect(readFileSync(getMediaPath(localMedia))).toHaveLength(
      localMedia.bytes,
    );
    expect(existsSync(cachePath)).toBe(false);
  });

  test('several photos keep their order, drawings and captions, up to the limit', async () => {
    const { getValues } = await renderQuestion('photo', { maxPhotoCount: 3 });
    const photos = await Promise.all(
      ['lime', 'blue', 'white'].map(color => createJpeg({ color })),
    );
    queuePickedFiles(...photos.map(content => ({ content })));
    await pressButton('Pick from library');
    await screen.findByText('3 of 3 photos');
    expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(3);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

    await fillField('Caption for photo 3', 'Cracked tile');
    await pressButton('Draw on photo 3');
    await drawStroke();
    await finishDrawing('Save');
    await pressButton('Remove photo 1');
    await pressButton('Remove');
    await screen.findByText('2 of 3 photos');

    const summaries = await Promise.all(
      getValues().map(async ({ textValue, localMedia }) => {
        const image = await decodeImage(readFileSync(getMediaPath(localMedia)));
        return [
          textValue,
          image.getColorName(0.5, 0.1),
          image.getColorName(0.5, 0.5),
        ];
      }),
    );
    expect(summaries).toEqual([
      [undefined, 'blue', 'blue'],
      ['Cracked tile', 'white', 'red'],
    ]);
  });

  test('a photo that arrives while a drawing is being saved is kept', async () => {
    const { getValues } = await renderQuestion('photo', { maxPhotoCount: 3 });
    await takePhoto();
    await pressButton('Draw on photo 1');
    await drawStroke();
    let resumeWrite;
    const writeToDisk = writeFile.getMockImplementation();
    writeFile.mockImplementationOnce(async (...parameters) => {
      await new Promise(resolve => (resumeWrite = resolve));
      return writeToDisk(...parameters);
    });
    await pressButton('Save');
    await waitFor(() => expect(resumeWrite).toBeDefined());

    const content = await createJpeg();
    queuePickedFiles({ content }, { content });
    await pressButton('Pick from library');
    await screen.findByText('3 of 3 photos');
    resumeWrite();

    await waitFor(() =>
      expect(getValues()[0].localMedia.kind).toBe('annotatedPhoto'),
    );
    expect(getValues()).toHaveLength(3);
  });

  test('a damaged file is refused, and the photos picked with it are kept', async () => {
    const { getValues } = await renderQuestion('photo', { maxPhotoCount: 3 });
    queuePickedFiles(
      { content: Buffer.from('not a photo') },
      { content: await createJpeg() },
    );
    await pressButton('Pick from library');

    expect(await waitForPendingMedia()).toBe(false);
    expect(await screen.findByText(UNREADABLE_PHOTO_MESSAGE)).toBeOnTheScreen();
    expect(getValues()).toHaveLength(1);
  });
});

describe('video question', () => {
  test.each([
    [
      { content: readFixture('121-seconds.mp4'), duration: 121 },
      'This video is 121 seconds long. The limit is 120 seconds.',
    ],
    [
      { ...CLIP, fileSize: 201 * MEGABYTE },
      'This video is 201 MB. The limit is 200 MB.',
    ],
    [
      { content: Buffer.from('not a video'), width: 0 },
      UNREADABLE_VIDEO_MESSAGE,
    ],
  ])('picked clip %# is refused with the reason', async (file, message) => {
    const { getValues } = await renderQuestion('video');
    const [cachePath] = queuePickedFiles(file);
    truncateSync(cachePath, file.fileSize ?? file.content.length);
    await pressButton('Pick from library');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getValues()).toEqual([]);
    expect(existsSync(cachePath)).toBe(false);
  });

  test.each([
    ['ios', { videoQuality: 'medium', durationLimit: 120 }],
    ['android', { videoQuality: 'high', durationLimit: 80 }],
  ])(
    'the %s camera is set to record within the size limit',
    async (platform, expectedOptions) => {
      await renderQuestion('video');
      jest.replaceProperty(Platform, 'OS', platform);
      await pressButton('Record video');
      await waitForPendingMedia();
      expect(launchCamera.mock.lastCall[0]).toMatchObject(expectedOptions);
    },
  );

  test('a clip that the phone cannot decode is attached without a poster', async () => {
    const { getValues } = await renderQuestion('video');
    getThumbnailAsync.mockRejectedValueOnce(new Error('No decoder'));
    queuePickedFiles({
      content: readFixture('hevc-gps.mov'),
      type: 'video/quicktime',
      duration: 1,
    });
    await pressButton('Pick from library');
    await screen.findByRole('button', { name: 'Remove video' });

    expect(getValues()[0].localMedia).toMatchObject({
      mimeType: 'video/quicktime',
      durationSec: 1,
    });
    expect(getValues()[0].localMedia.hasPoster).toBeUndefined();
  });
});

test.each([
  ['photo', 'Take photo', writeFile],
  ['video', 'Record video', moveFile],
])(
  'full storage is reported at the %s question, and Retry stores the same file',
  async (type, buttonName, fileOperation) => {
    const { getValues } = await renderQuestion(type);
    fileOperation.mockRejectedValueOnce(new Error('ENOSPC'));
    queuePickedFiles(type === 'photo' ? { content: await createJpeg() } : CLIP);
    await pressButton(buttonName);
    await screen.findByText(/not saved. Storage on this device may be full/);
    expect(getValues()).toEqual([]);

    await pressButton('Retry');
    await screen.findByRole('button', { name: /^Remove / });
    expect(getValues()).toHaveLength(1);
  },
);

describe('permissions', () => {
  test.each([
    ['camera', 'photo', 'Take photo', PERMISSIONS.IOS.CAMERA],
    ['microphone', 'video', 'Record video', PERMISSIONS.IOS.MICROPHONE],
  ])(
    'a denied %s offers the settings and the library',
    async (resource, type, buttonName, permission) => {
      blockPermissions(permission);
      launchCamera.mockClear();
      openSettings.mockClear();
      const { getValues } = await renderQuestion(type);
      await pressButton(buttonName);
      await screen.findByText(
        new RegExp(`Access to the ${resource} is turned off`),
      );
      await pressButton('Open settings');
      expect(openSettings).toHaveBeenCalledTimes(1);
      expect(launchCamera).not.toHaveBeenCalled();

      queuePickedFiles(
        type === 'photo' ? { content: await createJpeg() } : CLIP,
      );
      await pressButton('Pick from library');
      await screen.findByRole('button', { name: /^Remove / });
      expect(getValues()).toHaveLength(1);
    },
  );

  test('a denied library is explained', async () => {
    blockPermissions(PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.PHOTO_LIBRARY);
    await renderQuestion('photo');
    await pressButton('Pick from library');
    expect(
      await screen.findByText(/Access to your library is turned off/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Open settings' }),
    ).toBeOnTheScreen();
  });

  test('Android is asked only for the camera, which is all that its manifest declares', async () => {
    await renderQuestion('video');
    jest.replaceProperty(Platform, 'OS', 'android');
    for (const buttonName of ['Record video', 'Pick from library']) {
      await screen.findByRole('button', { name: buttonName, disabled: false });
      await pressButton(buttonName);
      await waitForPendingMedia();
    }
    expect(request.mock.calls).toEqual([[PERMISSIONS.ANDROID.CAMERA]]);
  });
});
