import path from 'node:path';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { createBuiltPageRenderer } from '../../server/src/adapters/builtPageRenderer';
import {
  signUpOwner,
  TEST_PASSWORD,
  type TestOwner,
} from '../../test/apiClient';
import { startFakeServer, type FakeServer } from '../../test/fakeServer';
import { getHeading, getTextbox } from './locators';

export { expect };

export const test = baseTest.extend<
  { owner: TestOwner; guestPage: Page },
  { server: FakeServer }
>({
  server: [
    async ({}, provide) => {
      const server = await startFakeServer({
        // The tests of a worker share one server and one address.
        settings: { RATE_LIMIT_MULTIPLIER: '100' },
        dependencies: {
          pageRenderer: createBuiltPageRenderer(
            path.resolve(process.env.E2E_BUILD_DIRECTORY),
          ),
        },
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  owner: async ({ server }, provide) => provide(await signUpOwner(server)),
  // A second browser profile, which shares no storage with `page`.
  guestPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export async function submitSignIn(page: Page, owner: TestOwner) {
  await getTextbox(page, 'E-mail address').fill(owner.user.email);
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
}

/** Signs in through the Sign in screen, then opens `pathname`. */
export async function signIn(page: Page, owner: TestOwner, pathname?: string) {
  await page.goto('/app/sign-in');
  await submitSignIn(page, owner);
  await expect(getHeading(page, 'Forms')).toBeVisible();
  if (pathname) {
    await page.goto(pathname);
  }
}
