import { screen } from '@testing-library/react-native';
import { publishTemplate, signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

async function openTemplateDetail(overrides?) {
  const owner = await signUpOwner(server);
  const { id } = await publishTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(1), overrides),
  );
  await renderApp(server, { session: owner, path: `/app/forms/${id}` });
  await screen.findByText('1 question');
}

test('Back from a survey that a link opened shows the Surveys tab', async () => {
  await openTemplateDetail({ kind: 'survey', title: 'Tenant survey' });

  await pressButton('Back');

  expect(
    await screen.findByRole('link', { name: /Tenant survey/ }),
  ).toBeOnTheScreen();
});

test('the confirmation of an owner’s response links to its record', async () => {
  await openTemplateDetail();
  await pressControl('link', 'Fill');
  await fillField('Item 1', 'Tap replaced');
  expect(screen.queryByRole('link', { name: 'View response' })).toBeNull();

  await pressButton('Submit');
  await pressControl('link', 'View response');

  await screen.findByRole('button', { name: 'Secure Link' });
  expect(screen.getByText('Tap replaced')).toBeOnTheScreen();
});
