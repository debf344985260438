import { TEST_PASSWORD } from '../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../test/factories';
import { decodeImage } from '../test/imagePixels';
import { buildForm, openNewForm, publishForm } from './support/builder';
import {
  addSignature,
  attachPhoto,
  CENTER_LINE,
  getMediaQuestion,
  recordVideo,
} from './support/capture';
import { submitForm, waitUntilUsable } from './support/fill';
import { expect, signIn, test } from './support/fixtures';
import {
  getButton,
  getLink,
  getTextbox,
  getVisibleText,
} from './support/locators';

const LABELS_BY_TYPE = {
  shortText: 'Vehicle',
  longText: 'Remarks',
  number: 'Odometer',
  singleChoice: 'Tyres',
  multiChoice: 'Body',
  rating: 'Cleanliness',
  date: 'Checked on',
  photo: 'Damage',
  video: 'Walk-around',
  signature: 'Driver',
};

async function openShareLink(page, guestPage) {
  await guestPage.goto(await page.getByText(/\/f\//).innerText());
  await waitUntilUsable(guestPage);
}

async function getCenterColorName(image) {
  const reply = await image.page().request.get(await image.getAttribute('src'));
  return (await decodeImage(await reply.body())).getColorName(0.5, 0.5);
}

test('a new owner publishes all ten question types, and reads each answer of a guest', async ({
  page,
  guestPage,
}, { repeatEachIndex }) => {
  await page.goto('/');
  await getLink(page, 'Create an account').click();
  await getTextbox(page, 'Name').fill('Depot');
  await getTextbox(page, 'E-mail address').fill(
    `depot-${repeatEachIndex}@example.com`,
  );
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign up').click();
  await buildForm(
    page,
    buildTemplateInput(
      Object.entries(LABELS_BY_TYPE).map(([type, label]) =>
        buildQuestion(type, { label, required: true }),
      ),
    ),
  );
  await publishForm(page);

  await openShareLink(page, guestPage);
  await getTextbox(guestPage, 'Vehicle').fill('TRK-2041');
  await getTextbox(guestPage, 'Remarks').fill('The left mirror is cracked.');
  await getTextbox(guestPage, 'Odometer').fill('128450');
  await guestPage.getByRole('radio', { name: 'Worn' }).check();
  await guestPage.getByRole('checkbox', { name: 'Good' }).check();
  await guestPage.getByRole('checkbox', { name: 'Damaged' }).check();
  await guestPage.getByRole('radio', { name: '4 of 5' }).check();
  await guestPage.getByLabel('Checked on').fill('2027-03-14');
  await attachPhoto(getMediaQuestion(guestPage, 'Damage'), {
    points: CENTER_LINE,
  });
  await recordVideo(getMediaQuestion(guestPage, 'Walk-around'));
  await addSignature(getMediaQuestion(guestPage, 'Driver'));
  await submitForm(guestPage);

  await getButton(page, 'Back').click();
  await getLink(page, /^Site inspection/).click();
  await getLink(page, 'Responses 1').click();
  await getLink(page, /^Anonymous/).click();
  for (const expectedText of [
    'The left mirror is cracked.',
    'TRK-2041',
    '128,450',
    'Worn',
    'Good',
    'Damaged',
    '4 of 5',
    'Mar 14, 2027',
  ]) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  expect(await getCenterColorName(page.getByAltText('Damage'))).toBe('red');
  expect(await getCenterColorName(page.getByAltText('Driver'))).toBe('black');
  const video = page.getByLabel('Walk-around');
  await video.evaluate(element => element.play());
  await expect(video).not.toHaveJSProperty('currentTime', 0);
});

test('an owner fills in a job sign-off, and sends its record from the confirmation', async ({
  page,
  guestPage,
  owner,
}) => {
  await signIn(page, owner);
  await openNewForm(page, 'Job sign-off');
  await publishForm(page);
  await getButton(page, 'Back').click();
  await getLink(page, /^Job sign-off/).click();
  await getLink(page, 'Fill').click();
  await getTextbox(page, 'Customer').fill('Corner bakery');
  await getTextbox(page, 'Job number or address').fill('J-204');
  await page.getByLabel('Date of the work').fill('2027-03-14');
  await getTextbox(page, 'What did you do?').fill('Replaced the mixer tap.');
  await page.getByRole('radio', { name: 'Yes' }).check();
  await addSignature(getMediaQuestion(page, 'Customer’s signature'));
  await submitForm(page);

  await getLink(page, 'View response').click();
  await getButton(page, 'Secure Link').click();
  await getButton(page, 'Create link').click();
  await guestPage.goto(await page.getByText(/\/r\/\w{32}$/).innerText());

  await expect(guestPage.getByText('Replaced the mixer tap.')).toBeVisible();
  await expect(guestPage.getByAltText('Customer’s signature')).toBeVisible();
});

test('a low rating in a customer survey asks why, and the reason appears in Analytics', async ({
  page,
  guestPage,
  owner,
}) => {
  await signIn(page, owner);
  await openNewForm(page, 'Customer satisfaction');
  await publishForm(page);

  await openShareLink(page, guestPage);
  await guestPage.getByRole('radio', { name: '2 of 5' }).check();
  await getTextbox(guestPage, 'What went wrong?').fill('The van was late.');
  await guestPage.getByRole('radio', { name: 'Maybe' }).check();
  await submitForm(guestPage);

  await getButton(page, 'Back').click();
  await getLink(page, /^Customer satisfaction/).click();
  await getLink(page, 'Analytics').click();
  await expect(getButton(page, 'Maybe: 1, 100%')).toBeVisible();
  await expect(getLink(page, /^The van was late/)).toBeVisible();
});
