import { screen, waitFor } from '@testing-library/react-native';
import {
  getWorkingCopyKey,
  listWorkingCopies,
} from '../../../src/builder/state/workingCopy';
import {
  fetchTemplate,
  signUpOwner,
  TEST_PASSWORD,
} from '../../../test/apiClient';
import { openBuilder, saveEdits } from '../../../test/app/builder';
import { startFakeServer } from '../../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { buildTextQuestions } from '../../../test/factories';

let server;
let owner;
let template;
let services;
beforeAll(async () => {
  server = await startFakeServer({
    settings: { RATE_LIMIT_MULTIPLIER: '100' },
  });
});
beforeEach(async () => {
  owner = await signUpOwner(server);
  ({ template, services } = await openBuilder(
    server,
    owner,
    buildTextQuestions(2),
  ));
});
afterAll(() => server.stop());

async function restartApp(session = owner) {
  await screen.unmount();
  await renderApp(server, { session, path: `/app/builder/${template.id}` });
}

function renameElsewhere() {
  return owner.client.put(`/templates/${template.id}`, {
    ...template,
    title: 'Theirs',
  });
}

async function listSavedTitles() {
  const { data } = await owner.client.get('/templates');
  return data.items.map(({ title }) => title).sort();
}

function waitForStoredTitles(expectedTitles) {
  return waitFor(async () => {
    const copies = await listWorkingCopies(services.storage, owner.user.id);
    expect(copies.map(copy => copy.template.title)).toEqual(expectedTitles);
  });
}

test('edits are stored while typing, restored for their account only, and removed by Save', async () => {
  await fillField('Title', 'M');
  await fillField('Title', 'Mine');
  await waitForStoredTitles(['Mine']);

  await restartApp(await signUpOwner(server));
  await screen.findByText('Not found');

  await restartApp();
  await screen.findByDisplayValue('Mine');
  await saveEdits();
  await waitForStoredTitles([]);
  expect(await fetchTemplate(owner, template)).toMatchObject({
    title: 'Mine',
    questions: template.questions,
  });
});

test('edits outlast an expired session, and Home leads back to them', async () => {
  await fillField('Title', 'Mine');
  await owner.client.post('/auth/logout');
  await pressButton('Save');
  await fillField('E-mail address', owner.user.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await pressControl('link', 'Continue editing Mine');
  expect(await screen.findByDisplayValue('Mine')).toBeOnTheScreen();
});

test.each([
  ['Save and leave', ['Mine'], []],
  ['Finish later', ['Site inspection'], ['Mine']],
  ['Discard changes', ['Site inspection'], []],
])('Back asks first: %s', async (choice, savedTitles, storedTitles) => {
  await fillField('Title', 'Mine');
  await pressButton('Back');
  await pressButton(choice);
  await screen.findByRole('link', { name: 'New form' });
  expect(await listSavedTitles()).toEqual(savedTitles);
  await waitForStoredTitles(storedTitles);
});

test.each([
  ['Keep both', 'Mine', ['Mine', 'Theirs']],
  ['Keep mine', 'Mine', ['Mine']],
  ['Discard mine', 'Theirs', ['Theirs']],
])(
  'a version conflict offers a choice: %s',
  async (choice, shownTitle, savedTitles) => {
    await fillField('Title', 'Mine');
    await renameElsewhere();
    await pressButton('Save');
    await pressButton(new RegExp(`^${choice}`));
    await screen.findByText('All changes saved');
    await screen.findByDisplayValue(shownTitle);
    expect(await listSavedTitles()).toEqual(savedTitles);
    await waitForStoredTitles([]);
  },
);

test('a stale cached template gives way to the newer version', async () => {
  await renameElsewhere();
  await restartApp();
  await screen.findByDisplayValue('Theirs');
  await fillField('Description', 'Daily');
  await saveEdits();
  expect((await fetchTemplate(owner, template)).version).toBe(3);
});

test('edits to a template that was deleted elsewhere can be saved as a copy', async () => {
  await fillField('Title', 'Mine');
  await owner.client.delete(`/templates/${template.id}`);
  await pressButton('Save');
  await pressButton('Save as a copy');
  await screen.findByText('All changes saved');
  expect(await listSavedTitles()).toEqual(['Mine']);
});

test('a stored copy of another shape is ignored', async () => {
  await services.storage.setItem(
    getWorkingCopyKey(owner.user.id, template.id),
    JSON.stringify({ template: { title: 'Mine', questions: [1] }, base: null }),
  );
  await restartApp();
  expect(await screen.findByDisplayValue(template.title)).toBeOnTheScreen();
});

test('a full device is reported at once', async () => {
  jest.spyOn(services.storage, 'setItem').mockImplementation(async key => {
    if (key === getWorkingCopyKey(owner.user.id, template.id)) {
      throw new Error('SQLITE_FULL');
    }
  });
  await fillField('Title', 'Mine');
  expect(await screen.findByText(/could not keep a copy/)).toBeOnTheScreen();
});
