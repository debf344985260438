import { randomUUID } from 'node:crypto';
import type { MediaKind, Template } from '@inkfield/core';
import type { MediaStorage } from '../server/src/adapters/mediaStorage';
import {
  publishTemplate,
  signUpOwner,
  startResponse,
  type StartedResponse,
  type TestOwner,
} from './apiClient';
import { buildQuestion, buildTemplateInput } from './factories';
import type { FakeServer } from './fakeServer';
import type { TestMedia } from './mediaUpload';

export interface MediaForm {
  owner: TestOwner;
  template: Template;
  /** A guest's unsubmitted response. */
  response: StartedResponse;
  /** Returns a new media item for the question that takes `kind`. */
  buildMedia: (kind: MediaKind, content: Buffer, poster?: Buffer) => TestMedia;
}

/** Signs up an owner, and publishes a form with a photo, a video and a signature question. */
export async function createMediaForm(
  server: Pick<FakeServer, 'url'>,
): Promise<MediaForm> {
  const questions = {
    photo: buildQuestion('photo', { maxPhotoCount: 20 }),
    video: buildQuestion('video'),
    signature: buildQuestion('signature'),
  };
  const owner = await signUpOwner(server);
  const template = await publishTemplate(
    owner,
    buildTemplateInput(Object.values(questions)),
  );
  return {
    owner,
    template,
    response: await startResponse(server, template),
    buildMedia: (kind, content, poster) => ({
      id: randomUUID(),
      questionId: questions[kind === 'annotatedPhoto' ? 'photo' : kind].id,
      kind,
      content,
      poster,
    }),
  };
}

/** Returns the sorted keys in `mediaStorage` that contain `text`, such as an owner's or response's ID. */
export async function listStoredKeys(
  mediaStorage: MediaStorage,
  text = '',
): Promise<string[]> {
  const keys: string[] = [];
  for await (const { key } of mediaStorage.listObjects()) {
    keys.push(key);
  }
  return keys.filter(key => key.includes(text)).sort();
}
