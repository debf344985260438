import { insertGeneratedResponses } from '../dev/bulkResponses';
import { submitAnswers } from '../test/apiClient';
import { readCsv, readZip } from '../test/readExport';
import { readPdf } from '../test/readPdf';
import {
  FULL_RECORD_TEXTS,
  PHOTO_SIZE,
  SIGNATURE_SIZE,
  submitFullRecord,
} from '../test/records';
import { downloadByClick } from './support/download';
import { expect, signIn, test } from './support/fixtures';
import { getButton } from './support/locators';

let record;
test.beforeEach(async ({ server, owner }) => {
  record = await submitFullRecord(server, owner);
});

test('acceptance check 8: Secure link revoke', async ({
  page,
  guestPage,
  owner,
}) => {
  await signIn(page, owner, `/app/responses/${record.responseId}`);
  await getButton(page, 'Secure Link').click();
  await getButton(page, 'Create link').click();
  const linkText = page.getByText(/\/r\/\w{32}$/);
  const url = await linkText.innerText();
  await guestPage.goto(url);
  for (const expectedText of FULL_RECORD_TEXTS) {
    await expect(guestPage.getByRole('article')).toContainText(expectedText);
  }
  const video = guestPage.getByLabel('Walk-around');
  await video.evaluate(element =>
    Object.assign(element, { muted: true }).play(),
  );
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);

  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
  await expect(page.getByText('The link was revoked.')).toBeVisible();
  await guestPage.goto(url);
  await expect(
    guestPage.getByRole('heading', { name: 'Not found' }),
  ).toBeVisible();

  await getButton(page, 'Create link').click();
  expect(await linkText.innerText()).not.toBe(url);
});

test('acceptance check 9: PDF export', async ({ page, owner }) => {
  await signIn(page, owner, `/app/forms/${record.template.id}/responses`);
  await page.getByRole('link', { name: 'Zoë Martin' }).click();
  const { fileName, content } = await downloadByClick(
    getButton(page, 'Export PDF'),
  );

  const { text, imageSizes } = readPdf(content);
  expect(fileName).toMatch(/^Site inspection - .+\.pdf$/);
  for (const expectedText of FULL_RECORD_TEXTS) {
    expect(text).toContain(expectedText);
  }
  expect(imageSizes).toContainEqual(SIGNATURE_SIZE);
});

test.describe('for a viewer in Auckland without JavaScript', () => {
  test.use({
    javaScriptEnabled: false,
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
  });

  test('the record page shows the same date and its photos, sends no referrer, prints, and offers the PDF', async ({
    page,
    owner,
  }) => {
    const { data: link } = await owner.client.post(
      `/responses/${record.responseId}/secure-link`,
      {
        timeZone: 'America/Los_Angeles',
      },
    );
    const requests = [];
    page.on('request', request => requests.push(request));
    await page.goto(link.url);

    await expect(page.getByText('14 Mar 2027')).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Photos, photo 2' }),
    ).toHaveJSProperty('naturalWidth', PHOTO_SIZE.width);
    expect(requests.filter(request => request.headers().referer)).toEqual([]);
    const printedText = readPdf(await page.pdf()).text;
    expect(printedText).toContain('TRK-2041');
    expect(printedText).not.toContain('Download');
    const { content } = await downloadByClick(
      page.getByRole('link', { name: 'Download PDF' }),
    );
    expect(readPdf(content).text).toContain('14 Mar 2027');
  });
});

test('a failed export shows a message and stays on the screen, and Retry downloads the filtered ZIP', async ({
  page,
  server,
  owner,
}) => {
  await submitAnswers(server, record.template, []);
  await signIn(page, owner, `/app/forms/${record.template.id}/responses`);
  const anonymousRow = page.getByRole('link', { name: 'Anonymous' });
  await expect(anonymousRow).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search responses' }).fill('zoe');
  await expect(anonymousRow).toBeHidden();

  await page
    .context()
    .route(/\/export\?/, route => route.fulfill({ status: 502 }), { times: 1 });
  await getButton(page, 'Export').click();
  await page.getByRole('radio', { name: 'ZIP with media' }).check();
  await getButton(page, 'Export ZIP').click();
  await expect(page.getByRole('alert')).toContainText(
    'could not be downloaded',
  );

  const contentsByName = await readZip(
    (await downloadByClick(getButton(page, 'Retry'))).content,
  );
  expect(contentsByName.size).toBe(5);
  expect(readCsv(contentsByName.get('responses.csv'))).toMatchObject([
    { 'Submitted by': 'Zoë Martin' },
  ]);
});

test.describe('on a wide screen', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('a response opens beside the list, shows its photos full screen, and can be deleted', async ({
    page,
    owner,
  }) => {
    await signIn(page, owner, `/app/forms/${record.template.id}/responses`);
    const row = page.getByRole('link', { name: 'Zoë Martin' });
    await row.click();
    await expect(page).toHaveURL(new RegExp(record.responseId));
    await page.reload();
    await expect(row).toHaveAttribute('aria-current', 'true');

    await getButton(page, 'Enlarge: Photos, photo 1').click();
    const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
    await expect(viewer).toContainText('1 of 3');
    await page.keyboard.press('ArrowRight');
    await expect(viewer).toContainText('Front left tire');
    await page.keyboard.press('Escape');

    await getButton(page, 'Delete response').click();
    await getButton(page, 'Delete').click();
    await expect(page.getByText('No responses yet')).toBeVisible();
    await expect(page.getByText('Nothing selected')).toBeVisible();
  });

  test('scrolling loads pages until the oldest response', async ({
    page,
    server,
    owner,
  }) => {
    await insertGeneratedResponses(server.context, record.template, {
      responseCount: 120,
      seed: 1,
      dayCount: 5,
      endTime: new Date(),
    });
    await server.context.database.Response.update(
      { submittedAt: new Date('2020-01-01') },
      { where: { id: record.responseId } },
    );
    await signIn(page, owner, `/app/forms/${record.template.id}/responses`);

    await page.mouse.move(350, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByRole('link', { name: 'TRK-2041' })).toBeInViewport(
        { timeout: 200 },
      );
    }).toPass({ intervals: [100], timeout: 40_000 });
  });
});
