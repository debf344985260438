import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { CaptureError } from '../../src/platform/capture';
import { capture } from '../../src/platform/native/capture';
import QuestionCard from '../../src/questions/QuestionCard';
import {
  createTemplate,
  publishTemplate,
  signUpPremiumOwner,
} from '../../test/apiClient';
import { queuePickedFiles } from '../../test/app/capture';
import { listDeviceResponses } from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import {
  buildQuestion,
  buildTemplateInput,
  buildTextQuestions,
} from '../../test/factories';
import { readFixture } from '../../test/mediaUpload';
import { listStoredResponses } from '../../test/storedResponses';

// The real component, wrapped to count its renders.
jest.mock('../../src/questions/QuestionCard', () =>
  jest.fn(jest.requireActual('../../src/questions/QuestionCard').default),
);

const REQUIRED_MESSAGE = 'This question needs an answer.';

let server, owner;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpPremiumOwner(server);
});
afterAll(() => server.stop());

async function openLink(questions, session) {
  const template = await publishTemplate(
    owner,
    buildTemplateInput(questions, { kind: 'survey' }),
  );
  await renderApp(server, { session, path: `/f/${template.shareSlug}` });
  await screen.findByText('Submit');
  return template;
}

async function submitForm(template) {
  await pressButton('Submit');
  await screen.findByText('Response submitted');
  return (await listStoredResponses(owner, template))[0];
}

test('acceptance check 2: Guest response', async () => {
  const template = await openLink([buildQuestion('singleChoice')]);
  await pressControl('radio', 'Worn');
  const { answers } = await submitForm(template);
  expect(answers).toMatchObject([{ choiceValues: ['Worn'] }]);
  expect(await listDeviceResponses()).toEqual([]);

  await screen.unmount();
  await renderApp(server, {
    session: owner,
    path: `/app/forms/${template.id}/responses`,
  });
  expect(await screen.findByText('Anonymous')).toBeOnTheScreen();
});

test('acceptance check 3: Required answer', async () => {
  const template = await openLink([
    buildQuestion('shortText', { label: 'Notes' }),
    buildQuestion('shortText', { label: 'Site', required: true }),
  ]);
  await fillField('Site', '   ');
  await pressButton('Submit');
  expect(await screen.findByRole('alert')).toHaveTextContent(REQUIRED_MESSAGE);
  expect(screen.getByLabelText('Site')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Notes')).toHaveProp('aria-invalid', false);
  await waitFor(() =>
    expect(
      TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'],
    ).toBe('Site'),
  );
  expect(await listStoredResponses(owner, template)).toEqual([]);

  await fillField('Site', 'Depot');
  expect(screen.queryByText(REQUIRED_MESSAGE)).toBeNull();
});

test('acceptance check 12: Closed template', async () => {
  const template = await openLink(buildTextQuestions(1));
  await screen.unmount();
  await renderApp(server, {
    session: owner,
    path: `/app/forms/${template.id}/share`,
  });
  await pressButton(/^Close/);
  await screen.findByRole('button', { name: /^Reopen/ });

  await screen.unmount();
  await renderApp(server, { path: `/f/${template.shareSlug}` });
  await screen.findByText('This form is no longer accepting responses.');
  expect(screen.queryByText('Submit')).toBeNull();
});

test('an owner fills in an unpublished form twice, the second time anonymously', async () => {
  const template = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(1)),
  );
  await renderApp(server, {
    session: owner,
    path: `/app/forms/${template.id}/fill`,
  });
  await screen.findByText('Submitting as Test Owner');
  await fillField('Item 1', 'First');
  expect(await submitForm(template)).toMatchObject({
    respondentName: 'Test Owner',
    respondentUserId: owner.user.id,
  });

  await pressButton('Fill in another');
  expect(await screen.findByLabelText('Item 1')).toHaveDisplayValue('');
  await pressControl('switch', 'Stay anonymous');
  expect(await submitForm(template)).toMatchObject({
    respondentName: null,
    respondentUserId: null,
    answers: [],
  });
});

test('text and numbers are stored as people mean them, with the name that a guest typed', async () => {
  const emojiText = `${'a'.repeat(999)}😀`;
  const numberTexts = ['1,500', ' 42 ', '١٢٣', '1,5'];
  const template = await openLink([
    ...buildTextQuestions(2),
    ...numberTexts.map((_, index) =>
      buildQuestion('number', { label: `Number ${index}` }),
    ),
  ]);
  await fillField('Item 1', 'Pas\0ted');
  await fillField('Item 2', emojiText);
  await fillField('Your name (optional)', ' Zoë ');
  for (const text of ['12abc', '1e999', '0x10']) {
    await fillField('Number 0', text);
    await pressButton('Submit');
    expect(await screen.findByRole('alert')).toHaveTextContent(/number/);
  }
  for (const [index, text] of numberTexts.entries()) {
    await fillField(`Number ${index}`, text);
  }
  const { answers, respondentName } = await submitForm(template);
  expect(respondentName).toBe('Zoë');
  expect(answers.map(answer => answer.textValue ?? answer.numberValue)).toEqual(
    ['Pasted', emojiText, 1500, 42, 123, 1.5],
  );
});

test('a required question that was answered and then hidden neither blocks Submit nor is stored', async () => {
  const source = buildQuestion('singleChoice');
  const visibilityCondition = {
    questionId: source.id,
    operator: 'equals',
    value: 'Damaged',
  };
  const template = await openLink([
    source,
    buildQuestion('shortText', {
      label: 'Cause',
      required: true,
      visibilityCondition,
    }),
    buildQuestion('section', { label: 'Repair', visibilityCondition }),
    buildQuestion('number', { label: 'Cost', required: true }),
  ]);
  expect(screen.queryByText('Cause')).toBeNull();
  await pressControl('radio', 'Damaged');
  await fillField('Cause', 'Hail');
  expect(screen.getByText('Cost')).toBeOnTheScreen();
  await pressControl('radio', 'Good');
  expect((await submitForm(template)).answers).toMatchObject([
    { choiceValues: ['Good'] },
  ]);
});

test('a draft counts towards the completion rate once, from its first answer', async () => {
  const template = await openLink(buildTextQuestions(2), owner);
  const countResponses = () =>
    server.context.database
      .queryRows('SELECT id FROM responses WHERE "templateId" = $id', {
        id: template.id,
      })
      .then(rows => rows.length);
  await pressControl('switch', 'Stay anonymous');
  await screen.findByText('Saved on this device');
  expect(await countResponses()).toBe(0);
  await fillField('Item 1', 'Started');
  await waitFor(async () => expect(await countResponses()).toBe(1));

  await screen.unmount();
  await renderApp(server, { path: `/f/${template.shareSlug}` });
  await screen.findByText(/^Continuing your draft/);
  await fillField('Item 2', 'Finished');
  expect((await submitForm(template)).answers).toHaveLength(2);
  expect(await countResponses()).toBe(1);
});

test.each([
  ['includes it', media => media, /^Response submitted$/, [1]],
  [
    'stops if it fails',
    () => Promise.reject(new CaptureError('This video is too long.')),
    /could not be added. Check/,
    [],
  ],
])(
  'Submit waits for a file that is still being stored, and %s',
  async (_outcome, settleTask, expectedText, expectedAnswerCounts) => {
    const template = await openLink([buildQuestion('video')]);
    queuePickedFiles({
      content: readFixture('h264.mp4'),
      type: 'video/mp4',
      duration: 2,
    });
    const [file] = await capture.openLibrary('video', 1);
    const media = await file.storeMedia();
    let finishStoring;
    const storeMedia = () => new Promise(resolve => (finishStoring = resolve));
    jest.spyOn(capture, 'openLibrary').mockResolvedValueOnce([{ storeMedia }]);
    await pressButton('Pick from library');
    await waitFor(() => expect(finishStoring).toBeDefined());
    await pressButton('Submit');
    expect(screen.getByRole('button', { name: 'Submit' })).toBeBusy();

    finishStoring(settleTask(media));
    await screen.findByText(expectedText);
    const responses = await listStoredResponses(owner, template);
    expect(responses.map(({ answers }) => answers.length)).toEqual(
      expectedAnswerCounts,
    );
  },
);

test('a keystroke renders only its own question', async () => {
  await openLink(buildTextQuestions(40));
  for (const text of ['a', 'ab']) {
    QuestionCard.mockClear();
    await fillField('Item 7', text);
    await waitFor(() =>
      expect(screen.getByText('Saved on this device')).not.toBeBusy(),
    );
    expect(
      QuestionCard.mock.calls.map(([{ question }]) => question.label),
    ).toEqual(['Item 7']);
  }
  expect(screen.getByText('1 of 40 answered')).toBeOnTheScreen();
});

test('a form of 5,000 questions mounts few of them, and still reaches a far section and a missing answer', async () => {
  const questions = buildTextQuestions(5000);
  questions[2500] = buildQuestion('section', { label: 'Basement' });
  questions[4999].required = true;
  await openLink(questions);
  await pressButton('Sections');
  await pressButton(/Basement/);
  await screen.findByLabelText('Item 2502');

  await pressButton('Submit');
  expect(await screen.findByLabelText('Item 5000')).toHaveProp(
    'aria-invalid',
    true,
  );
  expect(screen.getAllByLabelText(/^Item/).length).toBeLessThanOrEqual(50);
});
