import AxeBuilder from '@axe-core/playwright';
import { publishAnsweredSurvey } from '../test/analytics';
import { readPdf } from '../test/readPdf';
import { downloadByClick } from './support/download';
import { expect, signIn, test } from './support/fixtures';
import { getButton } from './support/locators';

// Chromium reports this zone by its legacy name, Asia/Calcutta.
test.use({ timezoneId: 'Asia/Kolkata' });

test.beforeEach(async ({ page, server, owner }) => {
  const { id } = await publishAnsweredSurvey(server, owner, [
    ['Good', 5],
    ['Worn', 2],
    ['Good', 4],
  ]);
  await signIn(page, owner, `/app/forms/${id}`);
  await page.getByRole('link', { name: 'Analytics' }).click();
});

test('acceptance check 11: Survey analytics', async ({ page }) => {
  const bars = page
    .getByRole('group', { name: 'Condition' })
    .getByRole('button');
  await expect(bars.getByText(/^\d+$/)).toHaveText(['2', '1', '0']);
  await expect(
    page.getByRole('group', { name: 'Total responses: 3' }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Completion rate: 100%' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: 'Remark 3' })).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('a bar chosen by keyboard filters the charts and the PDF, and survives a reload', async ({
  page,
}) => {
  const filteredBar = page.getByRole('button', { name: 'Rated 5: 1, 50%' });
  const goodBar = page.getByRole('button', { name: 'Good: 2, 67%' });
  await goodBar.press('Enter');
  await expect(filteredBar).toBeVisible();
  await expect(goodBar).toBeFocused();
  await page.reload();
  await expect(filteredBar).toBeVisible();

  const { fileName, content } = await downloadByClick(
    getButton(page, 'Export PDF'),
  );
  expect(fileName).toBe('Tenant survey - Report.pdf');
  const { text } = readPdf(content);
  expect(text).toMatch(/Rated 5\s+1\s+50%/);
  expect(text).not.toContain('Remark 2');

  await goodBar.press('Space');
  await expect(
    page.getByRole('button', { name: 'Rated 5: 1, 33%' }),
  ).toBeVisible();
  await expect(page).toHaveURL(/analytics$/);
});

test('a custom date range is validated, applied and cleared', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Filter by date' }).click();
  await page.getByLabel('From', { exact: true }).fill('2020-02-01');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(
    page.getByText('Choose a date on or after the From date.'),
  ).toBeVisible();

  await page.getByLabel('To', { exact: true }).fill('2020-02-29');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('No responses on these dates')).toBeVisible();
  await expect(page.getByText('Feb 1, 2020 – Feb 29, 2020')).toBeVisible();

  await page.getByRole('button', { name: 'Show all dates' }).click();
  await expect(
    page.getByRole('group', { name: 'Total responses: 3' }),
  ).toBeVisible();
});

test('a preset lists its empty days as text', async ({ page }) => {
  await page.getByRole('button', { name: 'Filter by date' }).click();
  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await page.getByRole('button', { name: 'Show the days as a list' }).click();
  const days = page.getByRole('dialog').getByRole('listitem');
  await expect(days).toHaveCount(7);
  await expect(days.last()).toContainText('0 responses');
});
