import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { LIMITS } from '@inkfield/core';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { sendRequest } from '../../src/api/client';
import { changeAnswer, submitDraft } from '../../src/fill/draftActions';
import { openEditor, releaseEditor } from '../../src/fill/editorLifecycle';
import { createFillStore } from '../../src/fill/fillStore';
import { createNativeServices } from '../../src/platform/native';
import {
  getMediaPath,
  MEDIA_DIRECTORY,
} from '../../src/platform/native/mediaPaths';
import { tokenStorage } from '../../src/platform/native/tokenStorage';
import { startQueue } from '../../src/queue/startQueue';
import { restoreSession } from '../../src/store/sessionSlice';
import {
  createClient,
  publishTemplate,
  signUpPremiumOwner,
  TEST_PASSWORD,
  unwrapReply,
} from '../../test/apiClient';
import {
  listDeviceFiles,
  listDeviceResponses,
} from '../../test/app/deviceStorage';
import { startFakeServer } from '../../test/app/fakeServer';
import { reportNetworkState } from '../../test/app/network';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFaultProxy } from '../../test/faultProxy';
import { createJpeg } from '../../test/mediaUpload';
import { listStoredResponses } from '../../test/storedResponses';

const PHOTO_WIDTHS = [64, 480];

let server, proxy, owner, deviceSession, tokenRows, photos;
beforeAll(async () => {
  server = await startFakeServer({
    settings: { RESPONSES_PER_MINUTE: '100000' },
  });
  proxy = await startFaultProxy(server);
  owner = await signUpPremiumOwner(server);
  const { id: userId, email, displayName } = owner.user;
  const { token } = unwrapReply(
    await createClient(server).post('/auth/login', {
      email,
      password: TEST_PASSWORD,
    }),
  );
  deviceSession = { token, userId, displayName };
  tokenRows = await server.context.database.AuthToken.findAll({ raw: true });
  photos = await Promise.all(
    PHOTO_WIDTHS.map(width => createJpeg({ width, height: width })),
  );
  // The small photo is then one chunk, and the large one three.
  jest.replaceProperty(
    LIMITS,
    'uploadChunkBytes',
    Math.ceil(photos[1].length / 3),
  );
  // A killed process logs the calls that it can no longer make.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterAll(async () => {
  await proxy.stop();
  await server.stop();
});

/** Runs the queue, and restarts it before or after the storage, file or network calls that `restartSteps` numbers. */
function startDevice(restartSteps) {
  const device = { restartCount: 0, queuedIds: new Set() };
  let stepCount = 0;

  function launchProcess() {
    const appProcess = { isKilled: false };
    function countStep() {
      if (!appProcess.isKilled && restartSteps.includes(stepCount++)) {
        appProcess.kill();
        device.restartCount += 1;
        launchProcess();
      }
      if (appProcess.isKilled) {
        throw new Error('The process was killed');
      }
    }
    const guardCall =
      call =>
      async (...parameters) => {
        await Promise.resolve().then(countStep);
        return call(...parameters).finally(countStep);
      };
    const guardMethods = (service, names) =>
      Object.fromEntries(
        names.map(name => [name, guardCall(service[name].bind(service))]),
      );

    const { storage, mediaFiles, ...otherServices } = createNativeServices({
      serverUrl: proxy.url,
    });
    const services = {
      ...otherServices,
      mediaFiles: guardMethods(mediaFiles, Object.keys(mediaFiles)),
      storage: {
        ...guardMethods(storage, ['getItem', 'removeItem', 'getAllKeys']),
        setItem: guardCall((key, json) => {
          const { id, status } = JSON.parse(json).response;
          if (status === 'submitting') {
            device.queuedIds.add(id);
          }
          return storage.setItem(key, json);
        }),
      },
    };
    appProcess.store = createFillStore(services);
    const stopQueue = startQueue(
      appProcess.store,
      services,
      guardCall(sendRequest),
    );
    appProcess.kill = () => {
      appProcess.isKilled = true;
      stopQueue();
    };
    device.process = appProcess;
  }
  launchProcess();
  return device;
}

function storePhoto(content, index) {
  const localMedia = {
    id: randomUUID(),
    kind: 'photo',
    mimeType: 'image/jpeg',
    bytes: content.length,
  };
  mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  writeFileSync(getMediaPath(localMedia), content);
  return { mediaId: localMedia.id, localMedia, textValue: `Caption ${index}` };
}

/** Fills in and submits one response; after a restart, the user resumes the draft. */
async function fillResponse(
  device,
  template,
  { isViaLink, photoCount },
  index,
) {
  const [textQuestion, photoQuestion] = template.questions;
  const photoValues = photos.slice(0, photoCount).map(storePhoto);
  let responseId;
  while (!device.queuedIds.has(responseId)) {
    const { dispatch, getState } = device.process.store;
    const editor = {
      editorId: randomUUID(),
      generation: 0,
      form: template,
      target: isViaLink
        ? { shareSlug: template.shareSlug }
        : { templateId: template.id },
    };
    await waitFor(() => expect(getState().queue.isLoaded).toBe(true), {
      interval: 1,
    });
    if (!isViaLink) {
      await signIn(device);
    }
    await dispatch(openEditor(editor, responseId));
    ({ responseId } = getState().editors[editor.editorId]);
    // The owner's Fill screen closes when the session ends.
    if (isViaLink || getState().session.current) {
      await dispatch(
        changeAnswer(editor, textQuestion.id, [
          { textValue: `Response ${index}` },
        ]),
      );
      await dispatch(changeAnswer(editor, photoQuestion.id, photoValues));
      await dispatch(submitDraft(editor));
    }
    await dispatch(releaseEditor(editor.editorId));
    if (
      !device.queuedIds.has(responseId) &&
      getState().queue.responses[responseId]?.userId
    ) {
      await signIn(device);
    }
  }
}

async function signIn(device) {
  await server.context.database.AuthToken.bulkCreate(tokenRows, {
    ignoreDuplicates: true,
  });
  await tokenStorage.writeSession(deviceSession);
  await device.process.store.dispatch(restoreSession());
}

const SERVER_EVENTS = {
  expireToken: () =>
    createClient(server, deviceSession.token).post('/auth/logout'),
  closeTemplate: ({ id }) => owner.client.post(`/templates/${id}/close`),
  async editTemplate({ id }) {
    const { version, questions } = unwrapReply(
      await owner.client.get(`/templates/${id}`),
    );
    await owner.client.put(`/templates/${id}`, {
      ...buildTemplateInput([
        ...questions.slice(1),
        buildQuestion('number', { required: true }),
      ]),
      version,
    });
  },
};

const scenarioArbitrary = fc.record({
  isSignedIn: fc.boolean(),
  responses: fc.array(
    fc.record({
      isViaLink: fc.boolean(),
      photoCount: fc.nat(PHOTO_WIDTHS.length),
    }),
    { minLength: 1, maxLength: 2 },
  ),
  /** One item for each request, in order. */
  faults: fc.array(
    fc.option(
      fc.constantFrom(
        'dropRequest',
        'dropReply',
        'truncateRequest',
        { status: 502, body: 'Bad Gateway' },
        { status: 200, body: '<h1>Hotel Wi-Fi</h1>' },
        { status: 200, body: '{"status":"submitted"}' },
        ...Object.keys(SERVER_EVENTS),
      ),
      { nil: undefined, freq: 2 },
    ),
    { minLength: 8, maxLength: 24, size: 'max' },
  ),
  restartSteps: fc.array(fc.nat(80), { maxLength: 4 }),
});

/** Reconnects until `assertState` passes, since a reconnection ends the queue's backoff. */
function reconnectUntil(assertState) {
  return waitFor(
    async () => {
      reportNetworkState(false);
      reportNetworkState(true);
      await assertState(await listDeviceResponses());
    },
    { interval: 5 },
  );
}

async function listStoredAnswers(template) {
  return (await listStoredResponses(owner, template))
    .map(({ answers }) =>
      answers
        .map(({ textValue, media }) => `${textValue} ${media?.width}`)
        .join(),
    )
    .sort();
}

test('through 200 fault sequences, each response is stored once and whole, or stays on the device with its reason', async () => {
  const faultedCalls = new Set();
  let restartCount = 0;

  async function runScenario({ isSignedIn, responses, faults, restartSteps }) {
    const template = await publishTemplate(
      owner,
      buildTemplateInput([
        buildQuestion('shortText', { required: true }),
        buildQuestion('photo', { maxPhotoCount: 2 }),
      ]),
    );
    const expectedAnswers = responses.map(({ photoCount }, index) =>
      [
        `Response ${index} undefined`,
        ...PHOTO_WIDTHS.slice(0, photoCount).map(
          (width, photoIndex) => `Caption ${photoIndex} ${width}`,
        ),
      ].join(),
    );
    const remainingFaults = [...faults];
    const serverEvents = [];
    proxy.setFaults(async ({ url }) => {
      const fault = remainingFaults.shift();
      faultedCalls.add(`${fault?.body ?? fault} ${url.split('/').at(-1)}`);
      if (!SERVER_EVENTS[fault]) {
        return fault;
      }
      serverEvents.push(SERVER_EVENTS[fault](template));
      await serverEvents.at(-1);
    });
    await tokenStorage.clearSession();
    const device = startDevice(restartSteps);
    try {
      if (isSignedIn) {
        await signIn(device);
      }
      for (const [index, response] of responses.entries()) {
        await fillResponse(device, template, response, index);
      }

      // Only a closed form or an ended session outlasts the retries.
      let unsentResponses;
      await reconnectUntil(async deviceResponses => {
        unsentResponses = deviceResponses;
        const session = await tokenStorage.readSession();
        expect(
          deviceResponses.filter(
            ({ userId, failure }) =>
              failure?.code !== 'template_closed' && !(userId && !session),
          ),
        ).toHaveLength(0);
      });
      const storedAnswers = await listStoredAnswers(template);
      expect(expectedAnswers).toEqual(expect.arrayContaining(storedAnswers));
      expect(
        storedAnswers.length + unsentResponses.length,
      ).toBeGreaterThanOrEqual(responses.length);

      proxy.setFaults();
      await Promise.all(serverEvents);
      await owner.client.post(`/templates/${template.id}/publish`);
      await reconnectUntil(async deviceResponses => {
        if (!device.process.store.getState().session.current) {
          await signIn(device);
        }
        expect(deviceResponses).toHaveLength(0);
      });
      expect(await listStoredAnswers(template)).toEqual(expectedAnswers);
      expect(listDeviceFiles()).toEqual([]);
    } finally {
      device.process.kill();
      restartCount += device.restartCount;
    }
  }

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    seed: 3,
    numRuns: 200,
    endOnFailure: true,
  });
  // Each of the nine faults, and none, met each of the four calls.
  expect(faultedCalls.size).toBe(10 * 4);
  expect(restartCount).toBeGreaterThan(100);
}, 600_000);
