import { PREMIUM_MESSAGES } from '@inkfield/core';
import { answerTicket } from '../server/src/services/supportTickets';
import {
  createClient,
  publishTemplate,
  submitAnswers,
} from '../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../test/factories';
import { createPng } from '../test/mediaUpload';
import { saveForm } from './support/builder';
import { expect, signIn, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';

function publishTextForm(owner) {
  return publishTemplate(owner, buildTemplateInput(buildTextQuestions(1)));
}

async function completeUpgrade(page, feature) {
  const prompt = page.getByRole('dialog');
  await expect(prompt).toContainText(PREMIUM_MESSAGES[feature]);
  await getButton(prompt, 'Upgrade').click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Welcome to Premium.')).toBeVisible();
}

test('acceptance check 10: Shared template editing on free plan', async ({
  page,
  guestPage,
  owner,
}) => {
  const template = await publishTextForm(owner);
  await signIn(page, owner, `/app/forms/${template.id}`);
  await getButton(page, 'Edit Premium').click();
  await completeUpgrade(page, 'sharedEditing');
  await expect(page).toHaveURL(`/app/forms/${template.id}`);

  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Title').fill('Edited after sharing');
  await saveForm(page);
  await guestPage.goto(template.shareUrl);
  await expect(
    guestPage.getByRole('heading', { name: 'Edited after sharing' }),
  ).toBeVisible();
});

test('an uploaded logo shows on the fill and record pages until a downgrade', async ({
  page,
  guestPage,
  owner,
  server,
}) => {
  const template = await publishTextForm(owner);
  const responseId = await submitAnswers(server, template, [
    { questionId: template.questions[0].id, textValue: 'Fine' },
  ]);
  const { data: secureLink } = await owner.client.post(
    `/responses/${responseId}/secure-link`,
  );
  await signIn(page, owner, '/app/settings');
  await getButton(page, 'Upload logo').click();
  await completeUpgrade(page, 'logo');

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload logo').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await createPng({ width: 300, height: 100 }),
  });
  await expect(page.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 300);
  for (const url of [template.shareUrl, secureLink.url]) {
    await guestPage.goto(url);
    await expect(guestPage.getByAltText('Logo')).toHaveJSProperty(
      'naturalWidth',
      300,
    );
  }

  await server.context.database.User.update(
    { planRenewsAt: server.context.clock.now() },
    { where: { id: owner.user.id } },
  );
  for (const url of [template.shareUrl, secureLink.url]) {
    await guestPage.goto(url);
    await expect(
      guestPage.getByRole('heading', { name: template.title }),
    ).toBeVisible();
    await expect(guestPage.getByAltText('Logo')).toHaveCount(0);
  }

  await getButton(page, 'Remove logo').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByAltText('Logo')).toHaveCount(0);
});

test('the buttons of the checkout page post their messages to the WebView', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.postedMessages = [];
    window.ReactNativeWebView = {
      postMessage: message => window.postedMessages.push(message),
    };
  });
  const priceText = '<b>9,99 €</b> a month';
  await page.goto(`/billing/checkout?${new URLSearchParams({ priceText })}`);
  await expect(page.getByText(priceText)).toBeVisible();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Restore purchase').press('Enter');
  expect(await page.evaluate(() => window.postedMessages)).toEqual([
    'purchase',
    'restore',
  ]);
});

test('a forgotten password is replaced with a mailed code', async ({
  page,
  owner,
  server,
}) => {
  const { email } = owner.user;
  const password = 'another long password';
  await signIn(page, owner, '/app/settings/account');
  await getTextbox(page, 'Current password').fill('forgotten');
  await getTextbox(page, 'New password').fill(password);
  await page.keyboard.press('Enter');
  await expect(
    getTextbox(page, 'Current password'),
  ).toHaveAccessibleDescription('Your current password is incorrect.');

  await getButton(page, 'Forgot your password?').click();
  await expect(page.getByText(/We sent a code/)).toBeVisible();
  await getTextbox(page, 'One-time code').fill(server.getMailedCode(email));
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Current password')).toHaveCount(0);
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Your password has been saved.')).toBeVisible();
  const { status } = await createClient(server).post('/auth/login', {
    email,
    password,
  });
  expect(status).toBe(200);
});

test('a support message survives a failed send and a reload, and shows its reply', async ({
  page,
  owner,
  server,
}) => {
  const message = 'How do I print a record?';
  await signIn(page, owner, '/app/settings/support');
  await getTextbox(page, 'Message').fill(message);
  await page.context().setOffline(true);
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.context().setOffline(false);
  await page.reload();
  await expect(getTextbox(page, 'Message')).toHaveValue(message);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await expect(getTextbox(page, 'Message')).toHaveValue('');

  const ticket = await server.context.database.SupportTicket.findOne({
    where: { userId: owner.user.id },
  });
  await answerTicket(server.context, ticket, 'Use Export PDF.');
  await page.reload();
  await expect(page.getByText('Use Export PDF.')).toBeVisible();
});

test('a deleted form is restored with its link, and deleting the account ends it', async ({
  page,
  owner,
}) => {
  const template = await publishTextForm(owner);
  const getLinkStatus = async () =>
    (await owner.client.get(template.shareUrl)).status;
  await owner.client.delete(`/templates/${template.id}`);
  await signIn(page, owner, '/app/settings');
  await page.getByRole('link', { name: /Recently deleted/ }).click();
  await getButton(page, `Restore ${template.title}`).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  expect(await getLinkStatus()).toBe(200);

  await page.goBack();
  await getButton(page, 'Delete account').click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await getLinkStatus()).toBe(404);
});

test('without a price from a store, checkout explains where Premium is bought', async ({
  page,
}) => {
  await page.goto('/billing/checkout');
  await expect(
    page.getByText(/Premium is bought in the Inkfield app/),
  ).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});
