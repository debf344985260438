import { writeFile } from 'node:fs/promises';
import { LIMITS } from '@inkfield/core';
import { chromium } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from '../test/chromium';
import { getFixturePath, readFixture } from '../test/mediaUpload';
import {
  addSignature,
  attachPhoto,
  getMediaQuestion,
  pickFiles,
} from './support/capture';
import { openFillPage, submitForm } from './support/fill';
import { expect, signIn } from './support/fixtures';
import {
  listCachedPaths,
  setAirplaneMode,
  test,
  waitUntilCached,
} from './support/offline';

const SUBMITTED_HEADING = { name: 'Response submitted' };

async function openCachedFillPage(page, template) {
  await openFillPage(page, template);
  await waitUntilCached(page, `/f/${template.shareSlug}`);
}

test('acceptance check 7: Offline submit', async ({
  page,
  faultProxy,
  template,
  listStoredAnswers,
}) => {
  await openCachedFillPage(page, template);
  await setAirplaneMode(page, faultProxy, true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await attachPhoto(getMediaQuestion(page, 'Damage'));
  await submitForm(page, 'Response pending');
  expect(await listStoredAnswers()).toEqual([]);

  await setAirplaneMode(page, faultProxy, false);
  await expect(page.getByRole('heading', SUBMITTED_HEADING)).toBeVisible();
  expect(await listStoredAnswers()).toEqual([['photo']]);
});

test('acceptance check 7: Offline submit, with browser restarts while offline', async ({
  faultProxy,
  template,
  listStoredAnswers,
}, testInfo) => {
  let context;
  async function restartBrowser(offline) {
    await context?.close();
    context = await chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...CHROMIUM_LAUNCH_OPTIONS, offline },
    );
    return context.newPage();
  }
  try {
    await openCachedFillPage(await restartBrowser(false), template);
    faultProxy.setFaults(() => 'dropRequest');
    let page = await restartBrowser(true);
    await openFillPage(page, template);
    await page.getByLabel('Site').fill('Depot');
    await attachPhoto(getMediaQuestion(page, 'Damage'));
    await pickFiles(
      getMediaQuestion(page, 'Walk-around'),
      getFixturePath('h264.mp4'),
    );
    await addSignature(getMediaQuestion(page, 'Inspector'));
    await submitForm(page, 'Response pending');

    page = await restartBrowser(true);
    await openFillPage(page, template);
    await page.getByRole('button', { name: 'Show' }).click();
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Site' })).toHaveValue('');
    await setAirplaneMode(page, faultProxy, false);
    await expect(page.getByText(/unsent response/)).toBeHidden();
    expect(await listStoredAnswers()).toEqual([
      ['Depot', 'photo', 'video', 'signature'],
    ]);
  } finally {
    await context.close();
  }
});

test('the owner app reopens offline, fills in a form that was never opened, and lists it as pending', async ({
  page,
  owner,
  faultProxy,
  template,
  listStoredAnswers,
}) => {
  const prefetch = page.waitForEvent('requestfinished', request =>
    request.url().endsWith(`/templates/${template.id}`),
  );
  await signIn(page, owner);
  await prefetch;
  await waitUntilCached(page, '/app');
  await setAirplaneMode(page, faultProxy, true);
  await page.goto(`/app/forms/${template.id}/fill`);
  await attachPhoto(getMediaQuestion(page, 'Damage'));
  await submitForm(page, 'Response pending');

  await page.goto(`/app/forms/${template.id}/responses`);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await setAirplaneMode(page, faultProxy, false);
  await page.getByRole('link', { name: /^Test Owner/ }).click();
  await expect(page.getByRole('img', { name: /Damage/ })).toBeVisible();
  expect(await listStoredAnswers()).toEqual([['photo']]);
  expect(
    (await listCachedPaths(page)).filter(path => !path.startsWith('/assets/')),
  ).toEqual(['/app']);
});

test('a connection that drops as the page becomes usable still lets the user save and submit', async ({
  page,
  faultProxy,
  template,
  listStoredAnswers,
}) => {
  faultProxy.setFaults(({ url }) =>
    /^\/(f\/|assets\/(fill|rolldown-runtime)-)/.test(url)
      ? undefined
      : 'dropRequest',
  );
  await openFillPage(page, template);
  await setAirplaneMode(page, faultProxy, true);
  await page.getByLabel('Site').fill('Depot');
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await page.getByRole('button', { name: 'Add signature' }).click();
  await expect(
    getMediaQuestion(page, 'Inspector').getByRole('alert'),
  ).toBeVisible();
  await submitForm(page, 'Response pending');

  await setAirplaneMode(page, faultProxy, false);
  await expect(page.getByRole('heading', SUBMITTED_HEADING)).toBeVisible();
  await page.getByRole('button', { name: 'Fill in another' }).click();
  await addSignature(getMediaQuestion(page, 'Inspector'));
  await submitForm(page);
  expect(await listStoredAnswers()).toEqual([['signature'], ['Depot']]);
  await waitUntilCached(page, `/f/${template.shareSlug}`);
});

test('the browser warns before a pending response’s tab closes, and Background Sync then sends it', async ({
  page,
  context,
  faultProxy,
  template,
  listStoredAnswers,
}) => {
  await openCachedFillPage(page, template);
  await attachPhoto(getMediaQuestion(page, 'Damage'));
  faultProxy.setFaults(({ method }) =>
    method === 'POST' ? 'dropRequest' : undefined,
  );
  await submitForm(page, 'Response pending');
  const dialogPromise = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await dialogPromise;
  expect(dialog.type()).toBe('beforeunload');
  await Promise.all([page.waitForEvent('close'), dialog.accept()]);

  // The browser's own retry is minutes away, so DevTools dispatches it.
  const session = await context.newCDPSession(await context.newPage());
  const registration = new Promise(resolve =>
    session.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) =>
      registrations.forEach(resolve),
    ),
  );
  await session.send('ServiceWorker.enable');
  faultProxy.setFaults();
  await session.send('ServiceWorker.dispatchSyncEvent', {
    origin: faultProxy.url,
    registrationId: (await registration).registrationId,
    tag: 'hidden',
    lastChance: false,
  });
  await expect.poll(listStoredAnswers).toEqual([['photo']]);
});

test('a tab left open across a deploy still loads its chunks, and its build is dropped after it closes', async ({
  page,
  context,
  server,
  faultProxy,
  template,
  listStoredAnswers,
}) => {
  await openCachedFillPage(page, template);
  const oldEntryUrl = await page
    .locator('script[type=module]')
    .last()
    .getAttribute('src');
  const html = await (
    await fetch(`${server.url}/f/${template.shareSlug}`)
  ).text();
  faultProxy.setFaults(({ url }) => {
    if (url.startsWith('/f/')) {
      return {
        status: 200,
        body: html.replace(oldEntryUrl, '/assets/next.js'),
      };
    }
    if (url.startsWith('/assets/')) {
      return {
        status: url.startsWith('/assets/next') ? 200 : 404,
        body: '["/assets/next.js"]',
      };
    }
  });
  const newTab = await context.newPage();
  await (await context.newCDPSession(newTab)).send('Network.clearBrowserCache');
  await newTab.goto(template.shareUrl);
  await waitUntilCached(newTab, '/assets/next.js');

  await addSignature(getMediaQuestion(page, 'Inspector'));
  await submitForm(page);
  expect(await listStoredAnswers()).toEqual([['signature']]);

  await page.close();
  await expect(async () => {
    await newTab.reload();
    expect(await listCachedPaths(newTab)).not.toContain(oldEntryUrl);
  }).toPass();
});

test('the cached page stands in for a failing server, until the form is closed', async ({
  page,
  owner,
  faultProxy,
  template,
}) => {
  await openCachedFillPage(page, template);
  faultProxy.setFaults(() => ({ status: 502, body: 'Bad Gateway' }));
  await openFillPage(page, template);
  await expect(page.getByLabel('Site')).toBeVisible();

  faultProxy.setFaults();
  await owner.client.post(`/templates/${template.id}/close`);
  await page.reload();
  await expect(page.getByText(/no longer accepting/)).toBeVisible();
  await expect
    .poll(() => listCachedPaths(page))
    .not.toContain(`/f/${template.shareSlug}`);
});

test('a video cut off three times arrives, resending one chunk each time, with its progress in bytes', async ({
  page,
  faultProxy,
  template,
  listStoredAnswers,
}, testInfo) => {
  // A "free" box pads an MP4 without changing its content.
  const padding = Buffer.alloc(4 * LIMITS.uploadChunkBytes);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const videoPath = testInfo.outputPath('video.mp4');
  await writeFile(videoPath, [readFixture('h264.mp4'), padding]);
  let requestCount = 0;
  let resumeUpload;
  const uploadResumed = new Promise(resolve => (resumeUpload = resolve));
  faultProxy.setFaults(({ url }) => {
    if (url === '/media') {
      requestCount += 1;
      if (requestCount === 5) {
        return uploadResumed;
      }
      return [2, 4, 6].includes(requestCount) ? 'truncateRequest' : undefined;
    }
  });

  await openFillPage(page, template);
  await pickFiles(getMediaQuestion(page, 'Walk-around'), videoPath);
  await submitForm(page, 'Sending your response');
  await expect.poll(() => requestCount).toBe(5);
  await expect(
    page.getByText(/^(8|9|1[012])(\.\d)? MB of 16\.1 MB$/),
  ).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Upload progress' }),
  ).toHaveAttribute('aria-valuenow', /^(49|[567]\d)$/);
  resumeUpload();
  await expect(page.getByRole('heading', SUBMITTED_HEADING)).toBeVisible();
  expect(requestCount).toBe(5 + 3);
  expect(await listStoredAnswers()).toEqual([['video']]);
});
