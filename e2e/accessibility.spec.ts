import AxeBuilder from '@axe-core/playwright';
import { publishTemplate } from '../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../test/factories';
import { expect, signIn, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { SCREEN_TOURS } from './support/screenTours';

const VIEWPORTS = {
  phone: { width: 320, height: 640 },
  wide: { width: 1440, height: 900 },
};

/** Chromium logs the HTTP status of a closed form, an unknown record and a version conflict. */
const EXPECTED_STATUS_PATTERN =
  /status of (403 .*\/f|404 .*\/r|409 .*\/templates)\/[\w-]+$/;

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => {
    const text = `${message.text()} url=${message.location().url}`;
    if (message.type() === 'error' && !EXPECTED_STATUS_PATTERN.test(text)) {
      errors.push(text);
    }
  });
  return errors;
}

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // The default mode opens a second page for each analysis, which only frames need.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // The themes differ only in their colours.
  const { violations } = await (
    colorScheme === 'dark'
      ? axe.withRules(['color-contrast', 'link-in-text-block'])
      : axe
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
  );
}

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`at ${sizeName} size`, () => {
    test.use({ viewport });

    for (const [tourName, visitScreens] of Object.entries(SCREEN_TOURS)) {
      test(`no axe-core violation or console error in ${tourName}`, async ({
        page,
        owner,
        server,
      }) => {
        test.slow();
        const consoleErrors = collectConsoleErrors(page);
        const checkScreen = async (screenName, expectedText) => {
          await expect(getVisibleText(page, expectedText)).toBeVisible();
          const violations = [
            ...(await listViolations(page, 'dark')),
            ...(await listViolations(page, 'light')),
          ];
          expect.soft(violations, screenName).toEqual([]);
        };

        await visitScreens({ page, owner, server, checkScreen });

        expect(consoleErrors).toEqual([]);
      });
    }
  });
}

test('a word wider than a 320 px screen wraps wherever it is shown', async ({
  page,
  owner,
}) => {
  const word = 'W'.repeat(60);
  const { id, shareUrl } = await publishTemplate(
    owner,
    buildTemplateInput(
      [
        buildQuestion('singleChoice', {
          label: word,
          required: true,
          options: [word, 'No'],
        }),
      ],
      { title: word },
    ),
  );
  await page.setViewportSize(VIEWPORTS.phone);
  await signIn(page, owner);

  for (const url of ['/app/forms', `/app/forms/${id}`, shareUrl]) {
    await page.goto(url);
    await expect(getVisibleText(page, word)).toBeVisible();
    const rightEdges = await page
      .getByRole('main')
      .getByText(/./)
      .evaluateAll(elements =>
        elements.map(element => element.getBoundingClientRect().right),
      );
    expect(Math.max(...rightEdges), url).toBeLessThanOrEqual(
      VIEWPORTS.phone.width,
    );
  }
});
