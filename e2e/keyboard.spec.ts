import { TEST_PASSWORD } from '../test/apiClient';
import { waitUntilUsable } from './support/fill';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, getLink, getTextbox } from './support/locators';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has the focus, then types `keystrokes`, in which "\n" is Enter. */
async function tabTo(control, keystrokes) {
  const { keyboard } = control.page();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate(element => element.matches(':focus'))) {
      break;
    }
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.type(keystrokes);
}

async function addQuestion(page, typeTitle, label) {
  await tabTo(getButton(page, 'Add question'), '\n');
  await tabTo(getButton(page.getByRole('dialog'), typeTitle), '\n');
  await expect(getTextbox(page, 'Question')).toBeFocused();
  await page.keyboard.type(label);
}

test('the keyboard alone signs up, builds, publishes and fills in a form', async ({
  page,
  guestPage,
}, { repeatEachIndex }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  await tabTo(getLink(page, 'Create an account'), '\n');
  await tabTo(getTextbox(page, 'Name'), 'Depot');
  await tabTo(
    getTextbox(page, 'E-mail address'),
    `keyboard-${repeatEachIndex}@example.com`,
  );
  await tabTo(getTextbox(page, 'Password'), `${TEST_PASSWORD}\n`);
  await expect(getHeading(page, 'Forms')).toBeFocused();

  await tabTo(getLink(page, 'New form'), '\n');
  await expect(getHeading(page, 'New form')).toBeFocused();
  await tabTo(getLink(page, /^Blank form/), '\n');
  await tabTo(getTextbox(page, 'Title'), 'Handover');
  await addQuestion(page, 'Single choice', 'State');
  await tabTo(getTextbox(page, 'Option 1'), 'Clean');
  await tabTo(getTextbox(page, 'Option 2'), 'Dirty');
  await tabTo(page.getByRole('switch', { name: 'Required' }), ' ');
  await addQuestion(page, 'Date', 'Day');
  await addQuestion(page, 'Signature', 'Driver');
  await tabTo(getButton(page, 'Publish'), '\n');
  await tabTo(getButton(page.getByRole('dialog'), 'Publish'), '\n');
  await expect(getHeading(page, 'Share')).toBeFocused();

  await guestPage.goto(await page.getByText(/\/f\//).innerText());
  await waitUntilUsable(guestPage);
  await tabTo(getButton(guestPage, 'Submit'), '\n');
  await expect(guestPage.getByRole('radio', { name: 'Clean' })).toBeFocused();
  await guestPage.keyboard.press('ArrowDown');
  await tabTo(guestPage.getByLabel('Day', { exact: true }), '03142027');
  await tabTo(getButton(guestPage, 'Add signature'), '\n');
  await tabTo(getButton(guestPage, 'Type instead'), '\n');
  await tabTo(getTextbox(guestPage, 'Your full name'), 'Test Driver\n');
  await expect(getButton(guestPage, 'Sign again')).toBeFocused();
  await tabTo(getButton(guestPage, 'Submit'), '\n');
  await expect(getHeading(guestPage, 'Response submitted')).toBeVisible();

  await tabTo(getButton(page, 'Back'), '\n');
  await tabTo(getLink(page, /^Handover/), '\n');
  await tabTo(getLink(page, /^Responses/), '\n');
  await tabTo(getLink(page, /^Anonymous/), '\n');
  const record = page.getByRole('region', { name: 'Selected response' });
  await expect(record).toContainText('Dirty');
  await expect(record).toContainText('Mar 14, 2027');
  await expect(record.getByRole('img', { name: 'Driver' })).toBeVisible();

  await tabTo(getButton(page, 'Back'), '\n');
  await expect(getLink(page, /^Responses/)).toBeFocused();
});
