import { UNREADABLE_PHOTO_MESSAGE } from '@inkfield/core';
import { downloadFile } from '../test/apiClient';
import { createRotatedPhoto, decodeImage } from '../test/imagePixels';
import { createJpeg, getFixturePath, readFixture } from '../test/mediaUpload';
import { listStoredResponses } from '../test/storedResponses';
import {
  acceptSignature,
  attachPhoto,
  drawStroke,
  openMediaQuestion,
  pickFiles,
  saveDrawing,
} from './support/capture';
import { submitForm } from './support/fill';
import { expect, signIn, test } from './support/fixtures';
import { getButton } from './support/locators';

function buildJpegFile(buffer) {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

async function submitImages(page, owner, template) {
  await submitForm(page);
  const [{ answers }] = await listStoredResponses(owner, template);
  return Promise.all(
    answers.map(async ({ media, textValue }) => ({
      caption: textValue,
      ...(await decodeImage(await downloadFile(owner.client, media.url))),
    })),
  );
}

test('acceptance check 5: Photo drawing', async ({ page, owner }) => {
  const { template, question } = await openMediaQuestion(page, owner, 'photo');
  await attachPhoto(question, {
    file: buildJpegFile(await createRotatedPhoto()),
    points: [
      [0.1, 0.25],
      [0.4, 0.25],
    ],
  });

  const [image] = await submitImages(page, owner, template);
  expect(image).toMatchObject({ width: 1536, height: 2048 });
  expect([
    image.getColorName(0.25, 0.25),
    image.getColorName(0.75, 0.25),
    image.getColorName(0.25, 0.75),
  ]).toEqual(['red', 'green', 'white']);
});

test('acceptance check 6: Empty signature', async ({ page, owner }) => {
  const { template, question } = await openMediaQuestion(
    page,
    owner,
    'signature',
  );
  await getButton(page, 'Add signature').click();
  await getButton(page, 'Accept').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Sign on the line before you accept.',
  );

  await drawStroke(page);
  await acceptSignature(page);
  await expect(
    question.getByRole('img', { name: 'Your signature' }),
  ).toBeVisible();
  const [image] = await submitImages(page, owner, template);
  expect([0.2, 0.5].map(y => image.getColorName(0.5, y))).toEqual([
    'white',
    'black',
  ]);
});

test('a signature survives a resize and Escape', async ({ page, owner }) => {
  const { template } = await openMediaQuestion(page, owner, 'signature');
  await getButton(page, 'Add signature').click();
  await drawStroke(page);
  await page.keyboard.press('Escape');
  await getButton(page, 'Keep it').click();
  await page.setViewportSize({ width: 844, height: 390 });
  const pad = page.getByRole('img', { name: 'Signature area' });
  await expect
    .poll(async () => (await pad.boundingBox()).width)
    .toBeGreaterThan(450);
  await expect(pad).toBeInViewport({ ratio: 1 });
  await drawStroke(page, [[0.5, 0.2]]);

  const screenshot = await decodeImage(await pad.screenshot());
  await acceptSignature(page);
  for (const image of [
    screenshot,
    ...(await submitImages(page, owner, template)),
  ]) {
    expect([0.2, 0.35, 0.5].map(y => image.getColorName(0.5, y))).toEqual([
      'black',
      'white',
      'black',
    ]);
  }
});

test('a signature can be typed with the keyboard alone', async ({
  page,
  owner,
}) => {
  const { template } = await openMediaQuestion(page, owner, 'signature');
  await page.getByRole('button', { name: 'Add signature' }).press('Enter');
  await page.getByRole('button', { name: 'Type instead' }).press('Enter');
  await expect(page.getByLabel('Your full name')).toBeFocused();
  await page.keyboard.type('Zoë Responder\n');
  await expect(page.getByRole('button', { name: 'Sign again' })).toBeFocused();

  const [image] = await submitImages(page, owner, template);
  expect(
    Array.from({ length: 200 }, (_, index) =>
      image.getColorName(index / 200, 0.7),
    ),
  ).toContain('black');
});

test("the browser's Back asks before it discards a drawing", async ({
  page,
  owner,
}) => {
  const { template, question } = await openMediaQuestion(page, owner, 'photo');
  await signIn(page, owner, `/app/forms/${template.id}`);
  await page.getByRole('link', { name: 'Fill', exact: true }).click();
  await pickFiles(question, buildJpegFile(await createJpeg()));
  await drawStroke(page);

  await page.evaluate(() => history.back());
  await getButton(page, 'Keep it').click();
  await saveDrawing(page);
  const [image] = await submitImages(page, owner, template);
  expect(image.getColorName(0.5, 0.5)).toBe('red');
});

test('photos from the camera and the library are each drawn on and captioned, up to the limit', async ({
  page,
  owner,
}) => {
  const { template, question } = await openMediaQuestion(page, owner, 'photo', {
    maxPhotoCount: 3,
  });
  await page.context().grantPermissions(['camera']);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Capture').click();
  await page.getByRole('radio', { name: 'Blue' }).check();
  await drawStroke(page);
  await saveDrawing(page);
  await page.getByLabel('Caption for photo 1').fill('Front');

  await pickFiles(
    question,
    Array(3).fill(buildJpegFile(await createJpeg({ color: 'white' }))),
  );
  await expect(question.getByRole('alert')).toHaveText(
    'There was room for only 2 of the 3 photos you picked.',
  );
  await page.getByLabel('Caption for photo 3').fill('Rear');
  await getButton(page, 'Draw on photo 3').click();
  await page.getByRole('radio', { name: 'Yellow' }).check();
  await drawStroke(page);
  await saveDrawing(page);

  const images = await submitImages(page, owner, template);
  expect(
    images.map(image => [image.caption, image.getColorName(0.5, 0.5)]),
  ).toEqual([
    ['Front', 'blue'],
    [undefined, 'white'],
    ['Rear', 'yellow'],
  ]);
});

test('a photo survives a reload while the Drawing Editor is open', async ({
  page,
  owner,
}) => {
  const { template, question } = await openMediaQuestion(page, owner, 'photo');
  await pickFiles(question, buildJpegFile(await createJpeg()));
  await expect(page.getByRole('img', { name: 'Drawing area' })).toBeVisible();
  await expect(page.getByText('Saved on this device')).toBeVisible();

  await page.reload();
  await expect(question.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  expect(await submitImages(page, owner, template)).toMatchObject([
    { width: 640, height: 480 },
  ]);
});

test('a HEIC photo is converted in the browser', async ({ page, owner }) => {
  const { template, question } = await openMediaQuestion(page, owner, 'photo');
  await attachPhoto(question, { file: getFixturePath('photo.heic') });
  await expect(question.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  const [image] = await submitImages(page, owner, template);
  expect([0.25, 0.75].map(x => image.getColorName(x, 0.5))).toEqual([
    'red',
    'blue',
  ]);
});

test('a corrupt, mislabelled or oversized photo is refused, and the earlier photo stays', async ({
  page,
  owner,
}) => {
  const { question } = await openMediaQuestion(page, owner, 'photo');
  await attachPhoto(question);
  const hugePhoto = await createJpeg();
  // The height and width in the start-of-frame segment.
  hugePhoto.writeUInt32BE(
    0x30003000,
    hugePhoto.indexOf('ffc00011', 0, 'hex') + 5,
  );

  for (const [content, message] of [
    [readFixture('h264.mp4'), UNREADABLE_PHOTO_MESSAGE],
    [hugePhoto, 'This photo has 151 megapixels. The limit is 120.'],
    [readFixture('photo.heic').subarray(0, 200), UNREADABLE_PHOTO_MESSAGE],
    [hugePhoto, /151 megapixels/],
    [
      (await createRotatedPhoto()).subarray(0, 20_000),
      UNREADABLE_PHOTO_MESSAGE,
    ],
  ]) {
    await pickFiles(question, buildJpegFile(content));
    await expect(question.getByRole('alert')).toHaveText(message);
  }
  await expect(question.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('full storage is reported at the question, and Retry stores the same photo', async ({
  page,
  owner,
  server,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: server.url,
    quotaSize: 1,
  });
  const { question } = await openMediaQuestion(page, owner, 'photo');
  await pickFiles(question, buildJpegFile(await createJpeg()));
  await expect(question.getByRole('alert')).toContainText(
    'Storage on this device may be full',
  );

  await session.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await getButton(question, 'Retry').click();
  await expect(page.getByRole('img', { name: 'Drawing area' })).toBeVisible();
});

test.describe('without a service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a tool that fails to download is reported at its question, and loads on Retry', async ({
    page,
    owner,
  }) => {
    const { question } = await openMediaQuestion(page, owner, 'signature');
    await page.context().setOffline(true);
    await getButton(page, 'Add signature').click();
    await expect(question.getByRole('alert')).toContainText('did not load');
    await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();

    await page.context().setOffline(false);
    await getButton(question, 'Retry').click();
    await expect(
      page.getByRole('img', { name: 'Signature area' }),
    ).toBeVisible();
  });
});
