import { create } from 'qrcode';
import { createTemplate, publishTemplate } from '../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../test/factories';
import { decodeImage } from '../test/imagePixels';
import { downloadByClick } from './support/download';
import { expect, signIn, submitSignIn, test } from './support/fixtures';
import {
  getButton,
  getHeading,
  getLink,
  getTextbox,
  getVisibleText,
} from './support/locators';
import { waitUntilCached } from './support/offline';

let template;
let detailPath;

test.beforeEach(async ({ owner }) => {
  template = await publishTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(2)),
  );
  detailPath = `/app/forms/${template.id}`;
});

test('Home lists each kind in its tab, and search ignores case, accents and word order', async ({
  page,
  owner,
}) => {
  for (const [kind, title] of [
    ['form', 'Café closing list'],
    ['survey', 'Café feedback'],
  ]) {
    await createTemplate(owner, buildTemplateInput([], { kind, title }));
  }
  await signIn(page, owner);
  const rows = getLink(page, /0 responses/);
  await expect(rows).toHaveText([/^Café closing list/, /^Site inspection/]);

  await page.getByRole('searchbox').fill(' LIST cafe');
  await expect(rows).toHaveText([/^Café closing list/]);
  await page.getByRole('searchbox').fill('feedback');
  await expect(getHeading(page, 'No forms match')).toBeVisible();
  await getButton(page, 'Clear search').click();
  await expect(rows).toHaveCount(2);
  await expect(page.getByRole('searchbox')).toBeFocused();

  await getLink(page, 'Surveys').click();
  await expect(rows).toHaveText([/^Café feedback/]);
});

test('Duplicate opens an editable draft, and Delete removes only that copy', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, detailPath);
  await getButton(page, 'Duplicate').click();
  await expect(getHeading(page, 'Site inspection (copy)')).toBeVisible();
  await expect(getHeading(page, '2 questions')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeVisible();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect(getLink(page, /^Site inspection/)).toHaveText([/Published/]);
});

test('the copied link closes and reopens at the same address', async ({
  page,
  guestPage,
  owner,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, owner, `${detailPath}/share`);
  await getButton(page, 'Copy').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  const copiedUrl = await page.evaluate(() => navigator.clipboard.readText());
  expect(copiedUrl).toBe(template.shareUrl);

  await getButton(page, 'Close link').click();
  await expect(getButton(page, 'Reopen link')).toBeFocused();
  await guestPage.goto(copiedUrl);
  await expect(
    guestPage.getByText('This form is no longer accepting responses.'),
  ).toBeVisible();

  await getButton(page, 'Reopen link').click();
  await expect(page.getByText(copiedUrl)).toBeVisible();
  await guestPage.reload();
  await expect(getTextbox(guestPage, 'Item 1')).toBeVisible();
});

test('the downloaded QR code has the modules of the link, at print size', async ({
  page,
  owner,
}) => {
  const quietZone = 4;
  const { data: expectedModules, size } = create(template.shareUrl).modules;
  const getRatio = index => (index + quietZone + 0.5) / (size + 2 * quietZone);
  await signIn(page, owner, `${detailPath}/share`);

  const { fileName, content } = await downloadByClick(
    getButton(page, 'Download QR code'),
  );

  const image = await decodeImage(content);
  expect(fileName).toBe('Site inspection QR code.png');
  expect(image.width).toBeGreaterThan(1000);
  expect(
    expectedModules.map(
      (_, index) =>
        image.getColorName(
          getRatio(index % size),
          getRatio(Math.floor(index / size)),
        ) === 'black',
    ),
  ).toEqual(expectedModules);
});

test('the mail switch verifies the address first, then stays on', async ({
  page,
  owner,
  server,
}) => {
  const mailSwitch = page.getByRole('switch', {
    name: 'E-mail me new responses',
  });
  await signIn(page, owner, detailPath);
  await mailSwitch.click();
  await getButton(page, 'Verify').click();
  await expect(page.getByText(/We sent a code/)).toBeVisible();
  await getTextbox(page, 'One-time code').fill(
    server.getMailedCode(owner.user.email),
  );
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(mailSwitch).toBeChecked();

  await page.reload();
  await expect(mailSwitch).toBeChecked();
  await mailSwitch.click();
  await expect(mailSwitch).not.toBeChecked();
});

test('a link that is followed before signing in opens afterwards, and Back leads to Home', async ({
  page,
  owner,
}) => {
  await page.goto(`${detailPath}/share`);
  await submitSignIn(page, owner);

  await expect(page.getByText(template.shareUrl)).toBeVisible();
  await expect(page).toHaveURL(`${detailPath}/share`);
  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Forms')).toBeVisible();
});

test('each screen has its own URL and page title, through reload, Back and Forward', async ({
  page,
  owner,
}) => {
  await signIn(page, owner);
  await getLink(page, /^Site inspection/).click();
  await getLink(page, 'Share').click();
  await expect(page).toHaveURL(`${detailPath}/share`);

  await page.reload();
  await expect(page).toHaveTitle('Site inspection · Share · Inkfield');
  await page.goBack();
  await expect(page).toHaveTitle('Site inspection · Form · Inkfield');
  await page.goBack();
  await expect(page).toHaveTitle('Forms · Inkfield');
  await page.goForward();
  await expect(getHeading(page, '2 questions')).toBeVisible();
  await expect(page).toHaveURL(detailPath);
});

test('offline, a form that was never opened shows its questions, and closing its link offers Retry', async ({
  page,
  owner,
}) => {
  const prefetch = page.waitForResponse(`/templates/${template.id}`);
  await signIn(page, owner);
  await (await prefetch).finished();
  await waitUntilCached(page, '/app');
  await page.context().setOffline(true);

  await getLink(page, /^Site inspection/).click();
  await expect(page.getByText('Item 2')).toBeVisible();
  await expect(getVisibleText(page, 'You are offline.')).toBeVisible();
  await getLink(page, 'Share').click();
  await getButton(page, 'Close link').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');

  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Reopen link')).toBeVisible();
});
