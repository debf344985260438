import { expect, type Page } from '@playwright/test';
import { publishAnsweredSurvey } from '../../test/analytics';
import {
  createTemplate,
  publishTemplate,
  type TestOwner,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import type { FakeServer } from '../../test/fakeServer';
import { createPng } from '../../test/mediaUpload';
import { submitFullRecord } from '../../test/records';
import { saveForm } from './builder';
import {
  acceptSignature,
  drawStroke,
  getMediaQuestion,
  pickPhoto,
  saveDrawing,
} from './capture';
import { submitForm, waitUntilUsable } from './fill';
import { signIn } from './fixtures';
import { getButton, getLink, getTextbox } from './locators';
import { waitUntilCached } from './offline';

interface TourContext {
  page: Page;
  owner: TestOwner;
  server: FakeServer;
  /** Waits until `expectedText` is visible, then inspects the page. */
  checkScreen: (name: string, expectedText: string) => Promise<void>;
}

/** Opens a dialog with `buttonName`, inspects it, and expects Escape to return the focus to that button. */
async function checkDialog(
  { page, checkScreen }: TourContext,
  buttonName: string | RegExp,
  title: string,
) {
  const button = getButton(page, buttonName);
  const dialog = page.getByRole('dialog', { name: title });
  await button.press('Enter');
  await checkScreen(
    `${title} dialog`,
    await dialog.getByRole('heading').first().innerText(),
  );
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect.soft(button, `focus after "${title}"`).toBeFocused();
}

async function visitSignIn(context: TourContext) {
  const { page, owner, checkScreen } = context;
  await page.goto('/');
  await checkScreen('Sign in', 'Create an account');
  await checkDialog(context, 'Open a form link', 'Open a form link');
  await getTextbox(page, 'E-mail address').fill(owner.user.email);
  await getButton(page, 'Forgot your password?').click();
  await checkScreen('Code request', 'Send code');
  await getButton(page, 'Send code').click();
  await checkScreen('Code entry', 'We sent a code');
  await getLink(page, 'Create an account').click();
  await getButton(page, 'Sign up').click();
  await checkScreen('Sign up with errors', 'Enter your');
}

async function visitBuilder(context: TourContext) {
  const { page, owner, checkScreen } = context;
  await signIn(page, owner);
  await checkScreen('Empty Home', 'No forms yet. Create one.');
  await getLink(page, 'New form').click();
  await checkScreen('New form', 'Blank form');
  await getLink(page, /^Vehicle inspection/).click();
  await checkScreen('Builder', '8 of 10 questions');
  await checkDialog(context, 'Add question', 'Add a question');
  await getButton(page, 'Add question').click();
  await getButton(page, /^Paste questions/).click();
  await page.getByRole('switch', { name: 'Add a follow-up to each' }).check();
  await checkScreen('Paste questions dialog', 'Then ask for');
  await page.keyboard.press('Escape');
  await getButton(page, /^Where did you find a fault/).click();
  await checkScreen('Question editor', 'Add option');
  await checkDialog(context, 'Paste options', 'Paste options');
  await checkDialog(context, /^Answer type/, 'Answer type');
  await getButton(page, /^Photos of the faults/).click();
  await getButton(page, 'More options').click();
  await checkDialog(context, /^Earlier question/, 'Earlier question');
  await checkScreen('Condition editor', 'Comparison');
  if (await getButton(page, 'Preview').isVisible()) {
    await checkDialog(context, 'Preview', 'Preview');
  }
  await page.getByRole('switch', { name: 'Required' }).uncheck();
  await checkDialog(context, 'Back', 'Save your changes?');
  await checkDialog(context, 'Publish', 'Publish this form?');

  const templateUrl = `/templates/${await saveForm(page)}`;
  const { data: savedTemplate } = await owner.client.get(templateUrl);
  await owner.client.put(templateUrl, { ...savedTemplate, title: 'Renamed' });
  await page.getByRole('switch', { name: 'Required' }).check();
  await checkDialog(context, 'Save', 'There is a newer version');
}

async function visitTemplates(context: TourContext) {
  const { page, owner, server, checkScreen } = context;
  await createTemplate(owner, buildTemplateInput([buildQuestion('date')]));
  const survey = await publishAnsweredSurvey(server, owner, [
    ['Good', 5],
    ['Worn', 2],
  ]);
  await signIn(page, owner);
  await checkScreen('Home', 'Site inspection');
  await getLink(page, /^Site inspection/).click();
  await checkScreen('Detail of a draft', 'Not shared yet');
  await checkDialog(context, 'Delete', 'Delete this form?');
  await getLink(page, /^Responses/).click();
  await checkScreen('Empty Responses', 'No responses yet');
  await getLink(page, 'Share this form').click();
  await checkScreen('Share of a draft', 'Not shared yet');

  await page.goto('/app/forms');
  await getLink(page, 'Surveys').click();
  await checkScreen('Surveys', survey.title);
  await getLink(page, new RegExp(`^${survey.title}`)).click();
  await checkScreen('Detail of a survey', 'Analytics');
  await checkDialog(context, /^Edit/, 'Upgrade to Premium');
  await getLink(page, 'Share').click();
  await checkScreen('Share', 'Close link');
  await getButton(page, 'Back').click();
  await getLink(page, 'Analytics').click();
  await checkScreen('Analytics', 'Remark 2');
  await checkDialog(context, /^Filter by date/, 'Filter by date');
  await checkDialog(context, /^Show the days/, 'Responses per day');
  await page.goto(`/app/builder/${survey.id}`);
  await checkScreen('Locked builder', 'Editing is locked');
  await waitUntilCached(page, '/app');
  await page.context().setOffline(true);
  await checkScreen('Offline banner', 'You are offline.');
}

async function visitResponses(context: TourContext) {
  const { page, owner, server, checkScreen } = context;
  const { template } = await submitFullRecord(server, owner);
  await signIn(page, owner, `/app/forms/${template.id}/responses`);
  await checkScreen('Responses', 'TRK-2041');
  await checkDialog(context, 'Export', 'Export responses');
  await getLink(page, /TRK-2041/).click();
  await checkScreen('Response Detail', 'The left mirror is cracked.');
  await checkDialog(context, 'Secure Link', 'Secure Link');
  await getButton(page, 'Secure Link').click();
  await getButton(page, 'Create link').click();
  await getButton(page, 'Revoke link').click();
  await checkScreen('Revocation dialog', 'Keep link');
  await page.keyboard.press('Escape');
  await checkDialog(context, 'Enlarge: Photos, photo 1', 'Photo viewer');
  await checkDialog(context, 'Delete response', 'Delete this response?');
  await page.goto(`/app/forms/${template.id}/fill`);
  await getTextbox(page, 'Vehicle').fill('TRK-7');
  await checkScreen('Fill', 'Saved on this device');
  await checkDialog(context, 'Sections', 'Go to section');
  await page.goto('/app/unsent');
  await checkScreen('Unsent', template.title);
  await checkDialog(context, /^Delete/, 'Delete');
  await page.goto(`/app/f/${template.shareSlug}`);
  await checkScreen('Fill from a link', 'Odometer');
}

async function visitSettings(context: TourContext) {
  const { page, owner, checkScreen } = context;
  const { id, title } = await createTemplate(owner, buildTemplateInput([]));
  await owner.client.delete(`/templates/${id}`);
  await owner.client.post('/support', { message: 'How do I print a record?' });
  await signIn(page, owner);
  await getLink(page, 'Unsent').click();
  await checkScreen('Empty Unsent', 'Everything is sent');
  await getButton(page, 'Back').click();
  await getLink(page, 'Settings').click();
  await checkScreen('Settings', 'Upload logo');
  await checkDialog(context, 'Sign out', 'Sign out?');
  await checkDialog(context, 'Delete account', 'Delete your account?');
  await getButton(page, 'Upgrade').click();
  await checkScreen('Checkout', 'Restore purchase');
  await getButton(page, 'Subscribe').click();
  await checkScreen('Premium Settings', 'Shown on your fill pages');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Upload logo').click(),
  ]);
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await createPng(),
  });
  await checkDialog(context, 'Remove logo', 'Remove your logo?');
  await getLink(page, /^Recently deleted/).click();
  await checkScreen('Recently deleted', title);
  await getButton(page, 'Back').click();
  await getLink(page, /^Contact Support/).click();
  await checkScreen('Support', 'How do I print a record?');
  await getButton(page, 'Back').click();
  await getLink(page, /^Account/).click();
  await checkScreen('Account', 'Current password');
  await checkDialog(context, 'Verify address', 'Enter your code');
}

async function visitPublicPages(context: TourContext) {
  const { page, owner, server, checkScreen } = context;
  const { template, responseId } = await submitFullRecord(server, owner);
  await page.context().grantPermissions(['camera', 'microphone']);
  await page.goto(template.shareUrl);
  await waitUntilUsable(page);
  await checkScreen('Fill page', template.title);
  await getTextbox(page, 'Odometer').fill('many');
  await getButton(page, 'Submit').click();
  await checkScreen('Fill page with an error', 'Enter a number');
  await getTextbox(page, 'Odometer').fill('12');
  await checkDialog(context, 'Take photo', 'Camera');
  await pickPhoto(getMediaQuestion(page, 'Photos'));
  await drawStroke(page);
  await checkScreen('Drawing Editor', 'Draw on photo');
  await checkDialog(context, 'Close', 'Discard this drawing?');
  await saveDrawing(page);
  await checkDialog(context, 'Add signature', 'Signature');
  await getButton(page, 'Add signature').click();
  await drawStroke(page);
  await acceptSignature(page);
  await checkScreen('Fill page with media', 'Caption for photo 1');
  await submitForm(page);
  await checkScreen('Confirmation', 'Fill in another');

  const { data: link } = await owner.client.post(
    `/responses/${responseId}/secure-link`,
  );
  await page.goto(link.url);
  await checkScreen('Record page', 'Download PDF');
  const closedForm = await publishTemplate(
    owner,
    buildTemplateInput([buildQuestion('date')]),
  );
  await owner.client.post(`/templates/${closedForm.id}/close`);
  await page.goto(closedForm.shareUrl);
  await checkScreen('Closed form', 'no longer accepting responses');
  await page.goto(`/r/${'0'.repeat(32)}`);
  await checkScreen('Unknown record', 'Not found');
  await page.goto('/billing/checkout?priceText=9.99');
  await checkScreen('Checkout page', 'Subscribe');
}

export const SCREEN_TOURS = {
  'Sign in and Sign up': visitSignIn,
  'the builder': visitBuilder,
  'Home, Template Detail, Share and Analytics': visitTemplates,
  'Responses, Fill and Unsent': visitResponses,
  Settings: visitSettings,
  'the public pages': visitPublicPages,
};
