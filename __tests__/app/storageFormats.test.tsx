// These literals are what devices hold. A change of format converts them when it reads; it does not edit them here.
import { mkdirSync, writeFileSync } from 'node:fs';
import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { screen } from '@testing-library/react-native';
import {
  fetchTemplate,
  publishTemplate,
  signUpPremiumOwner,
} from '../../test/apiClient';
import { saveEdits } from '../../test/app/builder';
import { deviceStorage } from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import { pressButton } from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { createJpeg } from '../../test/mediaUpload';
import { fetchResponse } from '../../test/storedResponses';

const SHARE_SLUG = 'StoredFormat0001';
const TEXT_ID = '00000000-0000-4000-8000-000000000001';
const NUMBER_ID = '00000000-0000-4000-8000-000000000002';
const CHOICE_ID = '00000000-0000-4000-8000-000000000003';
const PHOTO_ID = '00000000-0000-4000-8000-000000000004';
const MEDIA_ID = '00000000-0000-4000-8000-0000000000f1';

// It has no section, help text, condition, "Other", range or photo count.
const FORM = {
  kind: 'form',
  title: 'Site inspection',
  description: null,
  version: 1,
  logoUrl: null,
  questions: [
    { id: TEXT_ID, type: 'shortText', label: 'Site', required: true },
    { id: NUMBER_ID, type: 'number', label: 'Floor', required: false },
    {
      id: CHOICE_ID,
      type: 'singleChoice',
      label: 'Walls',
      required: false,
      options: ['Good', 'Worn'],
    },
    { id: PHOTO_ID, type: 'photo', label: 'Damage', required: false },
  ],
};

const DRAFT = {
  id: '00000000-0000-4000-8000-0000000000d1',
  userId: null,
  serverId: '00000000-0000-4000-8000-0000000000d2',
  responseToken: '0123456789abcdef0123456789abcdef',
  target: { shareSlug: SHARE_SLUG },
  form: FORM,
  status: 'draft',
  startedAt: '2024-12-01T09:00:00.000Z',
  updatedAt: '2024-12-01T09:05:00.000Z',
  respondentName: 'Zoë',
  isAnonymous: false,
  values: {
    [TEXT_ID]: [{ textValue: 'Depot' }],
    [NUMBER_ID]: [{ inputText: '1,5', numberValue: 1.5 }],
    [CHOICE_ID]: [{ choiceValues: ['Worn'] }],
  },
  discardedMedia: [],
};

function buildQueuedResponse(bytes) {
  const localMedia = {
    id: MEDIA_ID,
    kind: 'photo',
    mimeType: 'image/jpeg',
    bytes,
    width: 640,
    height: 480,
  };
  return {
    ...DRAFT,
    serverId: '00000000-0000-4000-8000-0000000000e2',
    status: 'failed',
    failure: { code: 'network_error', message: 'No connection.' },
    values: {
      [TEXT_ID]: [{ textValue: 'Yard' }],
      [PHOTO_ID]: [{ mediaId: MEDIA_ID, localMedia }],
    },
    submission: {
      answers: [
        { questionId: TEXT_ID, textValue: 'Yard' },
        { questionId: PHOTO_ID, mediaId: MEDIA_ID },
      ],
      uploads: [
        {
          mediaId: MEDIA_ID,
          questionId: PHOTO_ID,
          localMedia,
          uploadState: 'failed',
        },
      ],
      clientSubmittedAt: '2024-12-01T09:05:00.000Z',
    },
  };
}

const EDITED_QUESTION = {
  key: 0,
  type: 'singleChoice',
  label: 'Walls',
  required: true,
  helpText: 'Inside only',
  options: [
    { key: 0, text: 'Good' },
    { key: 2, text: 'Cracked' },
  ],
  nextOptionKey: 3,
  allowOther: true,
  ratingMax: 5,
  maxPhotoCount: 1,
  minValue: '',
  maxValue: '',
  condition: null,
};

const EDITED_TEMPLATE = {
  kind: 'form',
  title: 'Depot inspection',
  description: 'Weekly',
  nextQuestionKey: 2,
  questions: [
    EDITED_QUESTION,
    {
      ...EDITED_QUESTION,
      key: 1,
      type: 'number',
      label: 'Crack count',
      minValue: '1',
      condition: {
        sourceKey: 0,
        sourceType: 'singleChoice',
        operator: 'equals',
        optionKey: 2,
        valueText: '',
      },
    },
  ],
};

let server, owner, template;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpPremiumOwner(server);
  template = await publishTemplate(owner, FORM);
  await server.context.database.Template.update(
    { shareSlug: SHARE_SLUG },
    { where: { id: template.id } },
  );
});
afterAll(() => server.stop());

function storeResponse(response) {
  return deviceStorage.setItem(
    `response:guest:${response.id}`,
    JSON.stringify({ schemaVersion: 1, response }),
  );
}

test('a version 1 draft opens and submits whole', async () => {
  await storeResponse(DRAFT);
  await renderApp(server, { path: `/f/${SHARE_SLUG}` });
  await pressButton('Resume');
  await screen.findByDisplayValue('1,5');
  await pressButton('Submit');
  await screen.findByText('Response submitted');

  expect(await fetchResponse(owner, DRAFT.serverId)).toMatchObject({
    respondentName: 'Zoë',
    startedAt: DRAFT.startedAt,
    answers: [
      { textValue: 'Depot' },
      { numberValue: 1.5 },
      { choiceValues: ['Worn'] },
    ],
  });
});

test('a version 1 queued response is sent with its file', async () => {
  const photo = await createJpeg();
  mkdirSync(`${DocumentDirectoryPath}/media`, { recursive: true });
  writeFileSync(`${DocumentDirectoryPath}/media/${MEDIA_ID}.jpeg`, photo);
  const response = buildQueuedResponse(photo.length);
  await storeResponse(response);
  await renderApp(server, { path: '/app/unsent' });
  await screen.findByText('Everything is sent');

  expect(await fetchResponse(owner, response.serverId)).toMatchObject({
    clientSubmittedAt: '2024-12-01T09:05:00.000Z',
    answers: [{ textValue: 'Yard' }, { media: { id: MEDIA_ID, width: 640 } }],
  });
});

test('a version 1 builder working copy opens and saves whole', async () => {
  await deviceStorage.setItem(
    `builder:1:${owner.user.id}:${template.id}`,
    JSON.stringify({
      template: EDITED_TEMPLATE,
      base: {
        templateId: template.id,
        version: 1,
        questionIds: { '0:singlechoice': CHOICE_ID },
      },
    }),
  );
  await renderApp(server, {
    session: owner,
    path: `/app/builder/${template.id}`,
  });
  await screen.findByDisplayValue('Depot inspection');
  await saveEdits();

  expect(await fetchTemplate(owner, template)).toMatchObject({
    description: 'Weekly',
    questions: [
      {
        id: CHOICE_ID,
        required: true,
        helpText: 'Inside only',
        options: ['Good', 'Cracked'],
        allowOther: true,
      },
      {
        label: 'Crack count',
        minValue: 1,
        visibilityCondition: { questionId: CHOICE_ID, value: 'Cracked' },
      },
    ],
  });
});
