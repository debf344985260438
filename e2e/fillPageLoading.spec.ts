import { grantPremium, publishTemplate } from '../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../test/factories';
import { openFillPage } from './support/fill';
import { expect, test } from './support/fixtures';

test('the server renders the start of a long form, and the browser adds the rest without scrolling', async ({
  page,
  request,
  server,
  owner,
}) => {
  await grantPremium(server, owner);
  const template = await publishTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(100)),
  );
  const html = await (await request.get(template.shareUrl)).text();
  expect(html).toContain('aria-label="Item 24"');
  expect(html).not.toContain('aria-label="Item 25"');

  await openFillPage(page, template);
  await expect(page.getByLabel('Item 100')).toBeAttached();
});
