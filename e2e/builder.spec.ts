import { createTemplate, grantPremium } from '../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../test/factories';
import {
  addQuestion,
  buildForm,
  openNewForm,
  publishForm,
  saveForm,
} from './support/builder';
import { expect, signIn, test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';

async function fetchQuestions(owner, templateId) {
  return (await owner.client.get(`/templates/${templateId}`)).data.questions;
}

test('acceptance check 1: Free question limit', async ({ page, owner }) => {
  await signIn(page, owner);
  await buildForm(page, buildTemplateInput(buildTextQuestions(10)));

  await getButton(page, 'Add question').click();
  await expect(
    page.getByRole('dialog', { name: 'Upgrade to Premium' }),
  ).toBeVisible();
  await expect(page.getByText('10 of 10 questions')).toBeVisible();

  await getButton(page, 'Upgrade').click();
  await page.waitForURL(/\/app\/upgrade/);
  await page.goBack();
  expect(await fetchQuestions(owner, await saveForm(page))).toHaveLength(10);
});

test('a starter’s condition follows a renamed option in the preview, and Publish leads to Share', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, owner);
  await openNewForm(page, 'Property walk-through');
  await getButton(page, /^Kitchen Single choice/).click();
  await getTextbox(page, 'Option 3').clear();
  await page.keyboard.type('Worn out\nMissing');
  await expect(getTextbox(page, 'Option 4')).toHaveValue('Missing');

  const preview = page.getByRole('region', { name: 'Preview' });
  const followUp = preview.getByText('Kitchen: photos of the damage');
  await expect(followUp).toBeHidden();
  await preview.getByRole('radio', { name: 'Worn out' }).check();
  await expect(followUp).toBeVisible();

  const questions = await fetchQuestions(owner, await publishForm(page));
  expect(questions[5].visibilityCondition.value).toBe('Worn out');
  await expect(getButton(page, /^Copy/)).toBeVisible();
});

test('edits survive the rail, browser Back, an offline Save and a reload', async ({
  page,
  owner,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, owner);
  await buildForm(page, buildTemplateInput(buildTextQuestions(1)));
  const leaveDialog = page.getByRole('dialog', { name: 'Save your changes?' });

  await page.getByRole('link', { name: 'Surveys' }).click();
  await getButton(leaveDialog, 'Close').click();
  await page.evaluate(() => history.back());
  await getButton(leaveDialog, 'Close').click();
  await expect(page).toHaveURL(/workingCopyId/);

  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.context().setOffline(false);

  await addQuestion(page, { type: 'date', label: 'Due', required: false });
  await page.reload();
  const questions = await fetchQuestions(owner, await saveForm(page));
  expect(questions.map(({ label }) => label)).toEqual(['Item 1', 'Due']);
});

test('a pasted checklist gets sections, options and a follow-up for each item', async ({
  page,
  owner,
  server,
}) => {
  await grantPremium(server, owner);
  await signIn(page, owner);
  await buildForm(page, buildTemplateInput([]));
  await getButton(page, 'Add question').click();
  await getButton(page, /^Paste questions/).click();
  await getTextbox(page, 'List').fill(
    'Kitchen:\n1. Walls\n2. Floor\n\nHall\n• Door',
  );
  await getButton(page, /^Answer type/).click();
  await getButton(page, 'Single choice').click();
  await getTextbox(page, 'Option 1').fill('Good\tWorn\tDamaged');
  await page.getByRole('switch', { name: 'Add a follow-up to each' }).check();
  await getButton(page, 'Add 2 sections and 6 questions').click();

  const questions = await fetchQuestions(owner, await saveForm(page));
  expect(questions.slice(3, 6)).toMatchObject([
    { label: 'Floor', options: ['Good', 'Worn', 'Damaged'] },
    {
      type: 'photo',
      label: 'Photo: Floor',
      required: true,
      visibilityCondition: { questionId: questions[3].id, value: 'Damaged' },
    },
    { type: 'section', label: 'Hall' },
  ]);
});

test('Save scrolls to an error at the end of a long form', async ({
  page,
  owner,
  server,
}) => {
  await grantPremium(server, owner);
  const { id } = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(2000)),
  );
  await signIn(page, owner, `/app/builder/${id}`);
  await getButton(page, 'Add question').click();
  await getButton(page.getByRole('dialog'), 'Date').click();
  await expect(getTextbox(page, 'Question')).toBeFocused();
  await getButton(page, /^Untitled question/).click();
  await page.locator('#question-list').evaluate(list => (list.scrollTop = 0));
  await expect(getButton(page, /^Item 1 /)).toBeInViewport();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a label.');
  await expect(page.getByRole('alert')).toBeInViewport();
});
