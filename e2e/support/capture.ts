import { formatDuration } from '@inkfield/core';
import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import { publishTemplate, type TestOwner } from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { createJpeg } from '../../test/mediaUpload';
import { openFillPage } from './fill';

type Files = Parameters<FileChooser['setFiles']>[0];

/** Points are fractions of the drawing's width and height. */
export const CENTER_LINE = [
  [0.2, 0.5],
  [0.8, 0.5],
];

/** Returns the controls of the photo, video or signature question `label`. */
export function getMediaQuestion(page: Page, label: string) {
  return page.getByRole('group', { name: label, exact: true });
}

/** Publishes a form with one question and opens its fill page. */
export async function openMediaQuestion(
  page: Page,
  owner: TestOwner,
  ...definition: Parameters<typeof buildQuestion>
) {
  const question = buildQuestion(...definition);
  const template = await publishTemplate(owner, buildTemplateInput([question]));
  await openFillPage(page, template);
  return { template, question: getMediaQuestion(page, question.label) };
}

export async function pickFiles(question: Locator, files: Files) {
  const [chooser] = await Promise.all([
    question.page().waitForEvent('filechooser'),
    question.getByRole('button', { name: 'Pick from library' }).click(),
  ]);
  await chooser.setFiles(files);
}

export async function pickPhoto(question: Locator) {
  await pickFiles(question, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
}

/** Draws in the open Drawing Editor or Signature Pad. */
export async function drawStroke(page: Page, points = CENTER_LINE) {
  const { x, y, width, height } = await page
    .getByRole('img', { name: /^(Drawing|Signature) area$/ })
    .boundingBox();
  const [start, ...rest] = points.map(
    ([xRatio, yRatio]) => [x + xRatio * width, y + yRatio * height] as const,
  );
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of rest) {
    await page.mouse.move(...point, { steps: 4 });
  }
  await page.mouse.up();
}

async function confirmDialog(page: Page, title: string, buttonName: string) {
  const dialog = page.getByRole('dialog', { name: title, exact: true });
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

export function saveDrawing(page: Page) {
  return confirmDialog(page, 'Draw on photo', 'Save');
}

export function acceptSignature(page: Page) {
  return confirmDialog(page, 'Signature', 'Accept');
}

/** Picks one photo and saves it, with a red stroke through `points` if they are given. */
export async function attachPhoto(
  question: Locator,
  { file, points }: { file?: Files; points?: number[][] } = {},
) {
  await (file ? pickFiles(question, file) : pickPhoto(question));
  if (points) {
    await drawStroke(question.page(), points);
  }
  await saveDrawing(question.page());
}

/** Starts to record from Chromium's fake camera, and waits until the timer shows `durationSec`. */
export async function startRecording(question: Locator, durationSec: number) {
  const page = question.page();
  await page.context().grantPermissions(['camera', 'microphone']);
  await question.getByRole('button', { name: 'Record video' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect
    .poll(
      async () =>
        (await page.getByRole('timer').textContent()) >=
        formatDuration(durationSec),
      { intervals: [100] },
    )
    .toBe(true);
}

export async function recordVideo(question: Locator, durationSec = 2) {
  await startRecording(question, durationSec);
  await confirmDialog(question.page(), 'Camera', 'Stop recording');
  await expect(
    question.getByRole('button', { name: 'Remove video' }),
  ).toBeVisible();
}

export async function addSignature(question: Locator) {
  await question.getByRole('button', { name: 'Add signature' }).click();
  await drawStroke(question.page());
  await acceptSignature(question.page());
}
