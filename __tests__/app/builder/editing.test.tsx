import { readDir } from '@dr.pogodin/react-native-fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import * as appTextModule from '../../../src/components/AppText';
import { MEDIA_DIRECTORY } from '../../../src/platform/native/mediaPaths';
import {
  fetchTemplate,
  grantPremium,
  signUpOwner,
} from '../../../test/apiClient';
import { openBuilder, saveEdits } from '../../../test/app/builder';
import { drawStroke, finishDrawing } from '../../../test/app/capture';
import { startFakeServer } from '../../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { buildQuestion, buildTextQuestions } from '../../../test/factories';

const UPGRADE_TITLE = 'Upgrade to Premium';
const phoneWindow = Dimensions.get('window');

let server;
let owner;
beforeAll(async () => {
  server = await startFakeServer();
});
beforeEach(async () => {
  Dimensions.set({ window: phoneWindow });
  owner = await signUpOwner(server);
});
afterAll(() => server.stop());

test('acceptance check 1: Free question limit', async () => {
  await renderApp(server, { session: owner });
  await pressControl('link', 'New form');
  await pressControl('link', /^Blank form/);
  for (let questionCount = 1; questionCount <= 10; questionCount++) {
    await pressButton('Add question');
    await pressButton('Short text');
    await screen.findByText(`${questionCount} of 10 questions`);
  }

  await pressButton('Add question');
  expect(await screen.findByText(UPGRADE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('10 of 10 questions')).toBeOnTheScreen();
});

test('paste, duplicate and undo stop at the free limit too', async () => {
  await openBuilder(server, owner, buildTextQuestions(10));
  await screen.findByText('10 of 10 questions');
  await pressButton(/^Item 2/);
  await pressButton('Duplicate question');
  await pressButton('Not now');

  await pressButton('Delete question');
  await pressButton(/^Item 3/);
  await pressButton('Duplicate question');
  await pressButton('Undo');
  await pressButton('Not now');
  expect(screen.getByText('10 of 10 questions')).toBeOnTheScreen();

  await pressButton('Delete question');
  await pressButton('Add question');
  await pressButton(/^Paste questions/);
  await fillField('List', 'Walls\nFloor');
  await pressButton('Add 2 questions');
  expect(await screen.findByText(UPGRADE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('9 of 10 questions')).toBeOnTheScreen();
});

test('Premium has no question limit', async () => {
  await grantPremium(server, owner);
  const { template } = await openBuilder(server, owner, buildTextQuestions(10));
  await pressButton(/^Item 2/);
  await pressButton('Duplicate question');
  await saveEdits();
  expect((await fetchTemplate(owner, template)).questionCount).toBe(11);
});

test('Save opens the first invalid question, with the error beside its field', async () => {
  const { template } = await openBuilder(server, owner, [
    buildQuestion('shortText', { label: 'Name' }),
    buildQuestion('number', { label: 'Keys' }),
  ]);
  await pressButton(/^Keys/);
  await pressButton('More options');
  await fillField('Minimum', 'ten');
  await pressButton(/^Name/);
  await pressButton('Save');
  await screen.findByRole('alert', {
    name: 'Enter a number, or leave this empty.',
  });

  await fillField('Minimum', ' 1,500 ');
  await saveEdits();
  expect((await fetchTemplate(owner, template)).questions[1].minValue).toBe(
    1500,
  );
});

test('the preview applies conditions, and leaves no media on the device', async () => {
  await openBuilder(server, owner, [
    buildQuestion('singleChoice', { label: 'Walls' }),
    buildQuestion('signature', { label: 'Witness' }),
  ]);
  await pressButton(/^Witness/);
  await pressButton('More options');
  await pressControl('switch', 'Show only after a certain answer');
  await screen.findAllByText('Shown when “Walls” is “Damaged”.');

  await pressButton('Preview');
  await pressControl('radio', 'Good');
  expect(screen.queryByRole('button', { name: 'Add signature' })).toBeNull();
  await pressControl('radio', 'Damaged');
  await pressButton('Add signature');
  await drawStroke();
  await finishDrawing('Accept');
  expect(await readDir(MEDIA_DIRECTORY)).toHaveLength(1);

  await pressButton('Close preview');
  await waitFor(async () => expect(await readDir(MEDIA_DIRECTORY)).toEqual([]));
});

test('a keystroke renders only its card and that card’s preview', async () => {
  Dimensions.set({ window: { ...phoneWindow, width: 1440 } });
  const renderText = jest.spyOn(appTextModule, 'default');
  await openBuilder(server, owner, buildTextQuestions(8));
  await screen.findByText('8 of 10 questions');
  await pressButton(/^Item 3/);
  await fillField('Question', 'W');

  renderText.mockClear();
  await fillField('Question', 'Wa');
  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts.filter(text => text === 'Wa')).toHaveLength(2);
  expect(
    renderedTexts.filter(text => /^(Item|Title|Save|8 of)/.test(text)),
  ).toEqual([]);
});
