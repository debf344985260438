import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { tokenStorage } from '../../src/platform/native/tokenStorage';
import {
  getStorageKey,
  serializeResponse,
} from '../../src/queue/storageFormat';
import {
  publishTemplate,
  signUpOwner,
  signUpPremiumOwner,
  TEST_PASSWORD,
  unwrapReply,
} from '../../test/apiClient';
import { recordVideo, takePhoto } from '../../test/app/capture';
import {
  deviceStorage,
  listDeviceFiles,
  listDeviceResponses,
} from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { reportNetworkState } from '../../test/app/network';
import { renderApp } from '../../test/app/renderApp';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFaultProxy } from '../../test/faultProxy';
import {
  listStoredResponses,
  summarizeStoredAnswers,
} from '../../test/storedResponses';

const UNSENT_PATH = '/app/unsent';

let server, proxy, owner, template, linkPath;
beforeAll(async () => {
  server = await startFakeServer();
  proxy = await startFaultProxy(server);
  owner = await signUpPremiumOwner(server);
});
beforeEach(async () => {
  proxy.setFaults();
  template = await publishTemplate(
    owner,
    buildTemplateInput([
      buildQuestion('shortText', { label: 'Site' }),
      buildQuestion('photo'),
      buildQuestion('video'),
    ]),
  );
  linkPath = `/f/${template.shareSlug}`;
});
afterAll(async () => {
  await proxy.stop();
  await server.stop();
});

function setAirplaneMode(isEnabled) {
  proxy.setFaults(isEnabled ? () => 'dropRequest' : undefined);
  reportNetworkState(!isEnabled);
}

async function restartApp(path, session) {
  await screen.unmount();
  await renderApp(proxy, { path, session });
}

async function startDraft(session) {
  await renderApp(proxy, { path: linkPath, session });
  await fillField('Site', 'Depot');
}

async function submitForm(expectedTitle = 'Response submitted') {
  await pressButton('Submit');
  await screen.findByText(expectedTitle);
}

async function submitOffline() {
  setAirplaneMode(true);
  await submitForm('Response pending');
  await screen.findByRole('button', { name: 'Retry' });
}

const listStoredAnswers = () => summarizeStoredAnswers(owner, template);

test('acceptance check 7: Offline submit', async () => {
  await startDraft();
  setAirplaneMode(true);
  await takePhoto();
  await submitOffline();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(await listStoredAnswers()).toEqual([]);

  setAirplaneMode(false);
  await screen.findByText('Response submitted');
  expect(await listStoredAnswers()).toEqual([['Depot', 'photo']]);
  expect(await listDeviceResponses()).toEqual([]);
  expect(listDeviceFiles()).toEqual([]);
});

test('acceptance check 7: Offline submit, with restarts while offline', async () => {
  const formPath = `/app/forms/${template.id}`;
  await renderApp(proxy, { session: owner, path: `${formPath}/fill` });
  await screen.findByText('Submit');
  setAirplaneMode(true);
  await restartApp(`${formPath}/fill`);
  await takePhoto();
  await submitOffline();

  await restartApp(`${formPath}/responses`);
  await screen.findByText('Pending');
  setAirplaneMode(false);
  await screen.findByRole('link', { name: /Test Owner/ });
  expect(screen.queryByText('Pending')).toBeNull();
  expect(await listStoredAnswers()).toEqual([['photo']]);
});

test('a guest’s draft outlives a kill and the picker’s cache, is offered without its answers, and uploads its photo and video', async () => {
  await startDraft();
  rmSync(await takePhoto(), { force: true });
  await recordVideo();

  await restartApp(linkPath);
  await screen.findByText(/^This device has a draft from/);
  expect(screen.getByLabelText('Site')).toHaveDisplayValue('');
  await pressButton('Resume');
  await screen.findByDisplayValue('Depot');
  await submitForm();
  expect(await listStoredAnswers()).toEqual([['Depot', 'photo', 'video']]);
});

test('a queued response and a draft are accepted against the version they were started with', async () => {
  await startDraft(owner);
  await submitOffline();
  await pressButton('Fill in another');
  await fillField('Site', 'Yard');
  unwrapReply(
    await owner.client.put(`/templates/${template.id}`, {
      ...buildTemplateInput([
        buildQuestion('number', { label: 'Floor', required: true }),
      ]),
      version: template.version,
    }),
  );

  setAirplaneMode(false);
  await restartApp(linkPath);
  await screen.findByText(/The form has changed since/);
  await submitForm();
  await waitFor(async () =>
    expect((await listStoredAnswers()).sort()).toEqual([['Depot'], ['Yard']]),
  );
  await pressButton('Fill in another');
  expect(await screen.findByLabelText('Floor')).toBeOnTheScreen();
});

test.each([
  [500, 'Internal Server Error', /error 500/],
  [413, 'Request Entity Too Large', /too large \(error 413\)/],
  [200, '<h1>Hotel Wi-Fi</h1>', /sign in to this Wi-Fi/],
  [200, '{"status":"submitted"}', /did not confirm/],
])(
  'status %i with body %s leaves the response on the device with its cause',
  async (status, body, expectedCause) => {
    proxy.setFaults(({ url }) =>
      url.endsWith('/submit') ? { status, body } : undefined,
    );
    await startDraft();
    await submitForm('Response not sent');
    await restartApp(UNSENT_PATH);
    await screen.findByText(expectedCause);
    expect(screen.queryByText(/Depot/)).toBeNull();

    await pressButton('Retry');
    proxy.setFaults();
    await screen.findByText('Everything is sent');
    expect(await listStoredAnswers()).toEqual([['Depot']]);
  },
);

test('a timed retry repeats a submit whose reply was lost, although NetInfo says offline', async () => {
  const faults = ['dropReply'];
  proxy.setFaults(({ url }) =>
    url.endsWith('/submit') ? faults.shift() : undefined,
  );
  await startDraft();
  reportNetworkState(false);
  await submitForm();
  expect(faults).toEqual([]);
  expect(await listStoredAnswers()).toEqual([['Depot']]);
});

test('a response to a form that closed is sent once the form reopens', async () => {
  await startDraft();
  await owner.client.post(`/templates/${template.id}/close`);
  await submitForm(/no longer accepting responses/);
  await owner.client.post(`/templates/${template.id}/publish`);
  await screen.findByText('Response submitted');
  expect(await listStoredAnswers()).toEqual([['Depot']]);
});

test('a refused file blocks no later response, and shows at its question with the other answers kept', async () => {
  await startDraft();
  await takePhoto();
  await recordVideo(Buffer.from('This is not a video.'));
  await submitForm('Response not sent');
  await pressButton('Fill in another');
  await fillField('Site', 'Yard');
  await submitForm();

  await restartApp(UNSENT_PATH);
  await pressButton('Correct answers');
  await screen.findByDisplayValue('Depot');
  const refusalPattern = /^This file is damaged or is not a video/;
  expect(screen.getByRole('alert', { name: refusalPattern })).toBeOnTheScreen();
  await pressButton('Remove video');
  await pressButton('Remove');
  expect(screen.queryByRole('alert', { name: refusalPattern })).toBeNull();
  await waitFor(() => expect(listDeviceFiles()).toHaveLength(1));
  await submitForm();
  expect(await listStoredAnswers()).toEqual([['Depot', 'photo'], ['Yard']]);
});

test('answers that conflict with a submitted response can be sent as a new one', async () => {
  proxy.setFaults(({ url }) =>
    url.endsWith('/submit') ? 'dropReply' : undefined,
  );
  await startDraft();
  await takePhoto();
  await submitForm(/^Response (pending|not sent)$/);
  await screen.unmount();
  const [response] = await listDeviceResponses();
  await deviceStorage.setItem(
    getStorageKey(response),
    serializeResponse(response).replaceAll('Depot', 'Yard'),
  );

  proxy.setFaults();
  await renderApp(proxy, { path: UNSENT_PATH });
  await pressButton('Send as a new response');
  await screen.findByText('Everything is sent');
  expect(await listStoredAnswers()).toEqual([
    ['Yard', 'photo'],
    ['Depot', 'photo'],
  ]);
});

test('after a token expires, the answers wait for that account, unseen and unsent by another', async () => {
  const responder = await signUpOwner(server, 'First Responder');
  await startDraft(responder);
  await responder.client.post('/auth/logout');
  await submitForm(/Your session has ended/);

  await restartApp(UNSENT_PATH, owner);
  await screen.findByText('Everything is sent');
  expect(await listStoredAnswers()).toEqual([]);

  await tokenStorage.clearSession();
  await restartApp();
  await fillField('E-mail address', responder.user.email);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  await waitFor(async () =>
    expect(await listStoredResponses(owner, template)).toMatchObject([
      { respondentName: 'First Responder', answers: [{ textValue: 'Depot' }] },
    ]),
  );
});

test('a guest’s queued response stays anonymous when someone signs in', async () => {
  await startDraft();
  await submitOffline();
  await restartApp(undefined, owner);
  await pressControl('link', 'Unsent (1)');
  setAirplaneMode(false);
  await screen.findByText('Everything is sent');
  expect(await listStoredResponses(owner, template)).toMatchObject([
    { respondentName: null, respondentUserId: null },
  ]);
});

test('deleting a draft removes its answers and files', async () => {
  await startDraft();
  await takePhoto();
  await restartApp(UNSENT_PATH);
  await pressButton('Delete');
  await screen.findByText('Delete this draft?');
  await pressButton('Delete');
  await screen.findByText('Everything is sent');
  expect(await listDeviceResponses()).toEqual([]);
  expect(listDeviceFiles()).toEqual([]);
});

test('500 queued responses survive a restart and are all sent', async () => {
  await startDraft();
  await submitOffline();
  await screen.unmount();
  const [response] = await listDeviceResponses();
  for (let index = 1; index < 500; index += 1) {
    const copy = { ...response, id: randomUUID(), serverId: randomUUID() };
    await deviceStorage.setItem(getStorageKey(copy), serializeResponse(copy));
  }
  await renderApp(proxy);
  await screen.findByRole('link', { name: 'Unsent (500)' });

  setAirplaneMode(false);
  await waitFor(
    async () => expect((await listDeviceResponses()).length).toBe(0),
    { timeout: 150_000, interval: 500 },
  );
  const { responseCount } = unwrapReply(
    await owner.client.get(`/templates/${template.id}`),
  );
  expect(responseCount).toBe(500);
}, 180_000);

describe('failing storage', () => {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(() => warnSpy.mockRestore());

  test('a full device says at once that the answer is not saved, and can still submit it', async () => {
    let isFull = true;
    const storage = Object.assign(Object.create(deviceStorage), {
      setItem: (key, value) =>
        isFull
          ? Promise.reject(new Error('database or disk is full'))
          : deviceStorage.setItem(key, value),
    });
    await renderApp(proxy, { path: linkPath, services: { storage } });
    await fillField('Site', 'Depot');
    await screen.findByRole('alert', { name: /answers are not saved/ });
    expect(screen.queryByText('Saved on this device')).toBeNull();

    isFull = false;
    await pressButton('Save again');
    await screen.findByText('Saved on this device');

    isFull = true;
    await fillField('Site', 'Depot 2');
    await submitForm();
    expect(await listStoredAnswers()).toEqual([['Depot 2']]);
    expect(await listDeviceResponses()).toEqual([]);
  });

  test('an unreadable entry is reported, is never deleted, and blocks nothing', async () => {
    await startDraft();
    await submitOffline();
    const [response] = await listDeviceResponses();
    const entries = {
      'response:guest:truncated': serializeResponse(response).slice(0, 50),
      'response:guest:malformed': serializeResponse({
        ...response,
        values: { id: 7 },
      }),
      'response:guest:newer': JSON.stringify({ schemaVersion: 2, response }),
    };
    await deviceStorage.setMany(entries);

    await restartApp(UNSENT_PATH);
    await screen.findByText(/3 saved responses could not be read/);
    setAirplaneMode(false);
    await waitFor(async () =>
      expect(await listStoredAnswers()).toEqual([['Depot']]),
    );
    expect(await deviceStorage.getMany(Object.keys(entries))).toEqual(entries);
  });
});
