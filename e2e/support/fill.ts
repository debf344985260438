import type { Template } from '@inkfield/core';
import { expect, type Page } from '@playwright/test';

/** Waits until the page is hydrated with its draft. `Locator.fill` does not wait for `inert` to end. */
export async function waitUntilUsable(page: Page) {
  await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
  await expect(page.locator('main [inert]')).toHaveCount(0);
}

export async function openFillPage(page: Page, template: Template) {
  await page.goto(template.shareUrl);
  await waitUntilUsable(page);
}

export async function submitForm(
  page: Page,
  expectedHeading = 'Response submitted',
) {
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: expectedHeading }),
  ).toBeVisible();
}
