import {
  DEFAULT_RATING_MAX,
  type QuestionInput,
  type QuestionType,
  type TemplateInput,
} from '@inkfield/core';
import { expect, type Page } from '@playwright/test';
import { getButton, getTextbox } from './locators';

const TYPE_TITLES: Record<QuestionType, string | RegExp> = {
  shortText: 'Short text',
  longText: 'Long text',
  number: 'Number',
  singleChoice: 'Single choice',
  multiChoice: 'Multiple choice',
  rating: 'Rating',
  date: 'Date',
  photo: 'Photo',
  video: 'Video',
  signature: 'Signature',
  section: /^Section/,
};

/** Goes from Home's "+" to the builder. `starterTitle` is a starter's title or "Blank form". */
export async function openNewForm(page: Page, starterTitle = 'Blank form') {
  await page.getByRole('link', { name: 'New form' }).click();
  await page
    .getByRole('link', { name: new RegExp(`^${starterTitle}`) })
    .click();
  await expect(getTextbox(page, 'Title')).toBeVisible();
}

/** Adds a question with its label, required flag, options and rating scale, and leaves its card expanded. */
export async function addQuestion(
  page: Page,
  {
    type,
    label,
    required,
    options,
    ratingMax = DEFAULT_RATING_MAX,
  }: QuestionInput,
) {
  await getButton(page, 'Add question').click();
  await getButton(page.getByRole('dialog'), TYPE_TITLES[type]).click();
  await getTextbox(
    page,
    type === 'section' ? 'Section title' : 'Question',
  ).fill(label);
  if (options) {
    await getTextbox(page, 'Option 1').fill(options.join('\n'));
  }
  const ratingChange = ratingMax - DEFAULT_RATING_MAX;
  for (let step = 0; step < Math.abs(ratingChange); step++) {
    await getButton(
      page,
      `Highest rating: ${ratingChange > 0 ? 'increase' : 'decrease'}`,
    ).click();
  }
  if (required) {
    await page.getByRole('switch', { name: 'Required' }).check();
  }
}

/** Starts on Home and enters `template` in the builder, without saving it. */
export async function buildForm(page: Page, template: TemplateInput) {
  await openNewForm(page);
  await getTextbox(page, 'Title').fill(template.title);
  await getTextbox(page, 'Description').fill(template.description ?? '');
  await page
    .getByRole('radiogroup', { name: 'Kind' })
    .getByRole('radio', { name: template.kind })
    .check();
  for (const question of template.questions) {
    await addQuestion(page, question);
  }
}

/** Returns the template's ID. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').click();
  await expect(page.getByText('All changes saved')).toBeVisible();
  await page.waitForURL(/\/app\/builder\/[0-9a-f]/);
  return new URL(page.url()).pathname.split('/')[3];
}

/** Publishes on the free plan, waits for Share, and returns the template's ID. */
export async function publishForm(page: Page) {
  await getButton(page, 'Publish').click();
  await getButton(page.getByRole('dialog'), 'Publish').click();
  await page.waitForURL(/\/share$/);
  return new URL(page.url()).pathname.split('/')[3];
}
