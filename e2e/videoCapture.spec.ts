import { truncate, writeFile } from 'node:fs/promises';
import { MEGABYTE, UNREADABLE_VIDEO_MESSAGE } from '@inkfield/core';
import { publishTemplate } from '../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../test/factories';
import { createJpeg, getFixturePath } from '../test/mediaUpload';
import { listStoredResponses } from '../test/storedResponses';
import {
  attachPhoto,
  getMediaQuestion,
  openMediaQuestion,
  pickFiles,
  recordVideo,
  startRecording,
} from './support/capture';
import { openFillPage, submitForm } from './support/fill';
import { expect, signIn, test } from './support/fixtures';

async function openSubmittedResponse(page, owner, template) {
  await submitForm(page);
  const [response] = await listStoredResponses(owner, template);
  await signIn(page, owner, `/app/responses/${response.id}`);
  return response;
}

test('acceptance check 4: Video answer', async ({ page, owner }) => {
  const { template, question } = await openMediaQuestion(page, owner, 'video');
  await recordVideo(question, 10);
  await openSubmittedResponse(page, owner, template);

  const player = page.locator('video');
  await expect(player).toHaveAttribute('poster', /^http/);
  await player.evaluate(video => video.play());
  await expect
    .poll(() => player.evaluate(video => video.currentTime))
    .toBeGreaterThan(0.5);
  expect(await player.evaluate(video => video.duration)).toBeGreaterThan(9);
  await expect(player).toHaveJSProperty('videoWidth', 1280);
});

test('a recording stops and is kept when the time is up', async ({
  page,
  owner,
}) => {
  await page.clock.install();
  const { question } = await openMediaQuestion(page, owner, 'video');
  await startRecording(question, 2);
  await page.clock.fastForward('01:58');

  await expect(
    question.getByRole('button', { name: 'Remove video' }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a guest sends a photo and a recording with no duration in its header, which then seeks', async ({
  page,
  owner,
}) => {
  const questions = [buildQuestion('photo'), buildQuestion('video')];
  const template = await publishTemplate(owner, buildTemplateInput(questions));
  await openFillPage(page, template);
  await attachPhoto(getMediaQuestion(page, questions[0].label));
  // Submit follows at once, so it must wait for the clip to be stored.
  await pickFiles(
    getMediaQuestion(page, questions[1].label),
    getFixturePath('browser.webm'),
  );
  await openSubmittedResponse(page, owner, template);

  await expect(
    page.getByRole('img', { name: questions[0].label }),
  ).toHaveJSProperty('naturalWidth', 640);
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate(({ seekable }) => seekable.length && seekable.end(0)),
    )
    .toBeCloseTo(2, 0);
});

test('an HEVC clip is accepted, and a browser that cannot decode it offers Download', async ({
  page,
  owner,
}) => {
  const { template, question } = await openMediaQuestion(page, owner, 'video');
  test.skip(
    await page.evaluate(() =>
      MediaSource.isTypeSupported('video/mp4; codecs="hvc1.1.6.L93.B0"'),
    ),
    'This Chromium decodes HEVC',
  );
  await pickFiles(question, getFixturePath('hevc-gps.mov'));
  await expect(question).toContainText('Your video is attached');
  await expect(question).toContainText('0:01');
  const { id } = await openSubmittedResponse(page, owner, template);
  await expect(
    page.getByText('This video cannot be played here'),
  ).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(
    page.getByRole('link', { name: 'Download', exact: true }),
  ).toBeVisible();

  const { data } = await owner.client.post(`/responses/${id}/secure-link`);
  await page.goto(data.url);
  await expect(
    page.getByText('If this video does not play here'),
  ).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download', exact: true }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.mov$/);
});

test('a long, large or mislabelled clip is refused before upload', async ({
  page,
  owner,
}, testInfo) => {
  const { question } = await openMediaQuestion(page, owner, 'video');
  const largeClipPath = testInfo.outputPath('large.mp4');
  await writeFile(largeClipPath, '');
  await truncate(largeClipPath, 201 * MEGABYTE);

  for (const [file, message] of [
    [
      getFixturePath('121-seconds.mp4'),
      'This video is 121 seconds long. The limit is 120 seconds.',
    ],
    [largeClipPath, 'This video is 201 MB. The limit is 200 MB.'],
    [
      { name: 'clip.mp4', mimeType: 'video/mp4', buffer: await createJpeg() },
      UNREADABLE_VIDEO_MESSAGE,
    ],
  ]) {
    await pickFiles(question, file);
    await expect(question.getByRole('alert')).toHaveText(message);
  }
  await expect(
    question.getByRole('button', { name: 'Remove video' }),
  ).toBeHidden();
});

test('a blocked camera is explained, and the library still works', async ({
  page,
  owner,
}) => {
  const { question } = await openMediaQuestion(page, owner, 'video');
  await page.context().grantPermissions([]);
  await question.getByRole('button', { name: 'Record video' }).click();
  await expect(question.getByRole('alert')).toHaveText(
    /camera or microphone is blocked.*site settings.*library/,
  );

  await pickFiles(question, getFixturePath('h264.mp4'));
  await expect(question.getByLabel('Your video')).toHaveJSProperty(
    'videoWidth',
    160,
  );
  await expect(question.getByRole('alert')).toBeHidden();
});
