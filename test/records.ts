import type { Answer, Question, Template } from '@inkfield/core';
import {
  publishTemplate,
  startResponse,
  unwrapReply,
  type TestOwner,
} from './apiClient';
import { buildQuestion, buildTemplateInput } from './factories';
import { createJpeg, createPng, readFixture, uploadMedia } from './mediaUpload';

export const PHOTO_SIZE = { width: 640, height: 480 };
export const POSTER_SIZE = { width: 320, height: 180 };
export const SIGNATURE_SIZE = { width: 600, height: 200 };

/** What a record of `submitFullRecord` shows in the `en-US` locale. */
export const FULL_RECORD_TEXTS = [
  'Zoë Martin',
  'TRK-2041',
  'The left mirror is cracked.',
  '128,450',
  'Worn',
  'Other: Mud flap',
  '3 of 5',
  'Mar 14, 2027',
  'Front left tire',
];

export interface FullRecord {
  template: Template;
  responseId: string;
}

/** Publishes a form with every question type, and submits an answer to each. */
export async function submitFullRecord(
  server: { url: string },
  owner: TestOwner,
): Promise<FullRecord> {
  const textEntries: [Question, Omit<Answer, 'questionId'>][] = [
    [
      buildQuestion('shortText', { label: 'Vehicle' }),
      { textValue: 'TRK-2041' },
    ],
    [
      buildQuestion('longText', { label: 'Remarks' }),
      { textValue: 'The left mirror is cracked.' },
    ],
    [buildQuestion('number', { label: 'Odometer' }), { numberValue: 128_450 }],
    [
      buildQuestion('singleChoice', { label: 'Tires' }),
      { choiceValues: ['Worn'] },
    ],
    [
      buildQuestion('multiChoice', { label: 'Body', allowOther: true }),
      { choiceValues: ['Damaged'], textValue: 'Mud flap' },
    ],
    [buildQuestion('rating', { label: 'Condition' }), { numberValue: 3 }],
    [buildQuestion('date', { label: 'Date' }), { dateValue: '2027-03-14' }],
  ];
  const photo = buildQuestion('photo', { label: 'Photos', maxPhotoCount: 2 });
  const video = buildQuestion('video', { label: 'Walk-around' });
  const signature = buildQuestion('signature', { label: 'Signature' });
  const template = await publishTemplate(
    owner,
    buildTemplateInput([
      ...textEntries.map(([question]) => question),
      buildQuestion('section', { label: 'Evidence' }),
      photo,
      video,
      signature,
    ]),
  );

  const response = await startResponse(server, template);
  const answers: Answer[] = textEntries.map(([{ id }, value]) => ({
    questionId: id,
    ...value,
  }));
  for (const { textValue, ...media } of [
    {
      questionId: photo.id,
      kind: 'photo' as const,
      content: await createJpeg(PHOTO_SIZE),
    },
    {
      questionId: photo.id,
      kind: 'annotatedPhoto' as const,
      content: await createJpeg({ ...PHOTO_SIZE, color: 'red' }),
      textValue: 'Front left tire',
    },
    {
      questionId: video.id,
      kind: 'video' as const,
      content: readFixture('browser.webm'),
      poster: await createJpeg(POSTER_SIZE),
    },
    {
      questionId: signature.id,
      kind: 'signature' as const,
      content: await createPng(SIGNATURE_SIZE),
    },
  ]) {
    answers.push({
      questionId: media.questionId,
      mediaId: await uploadMedia(response, media),
      textValue,
    });
  }
  unwrapReply(
    await response.client.post(`/responses/${response.id}/submit`, {
      answers,
      respondentName: 'Zoë Martin',
    }),
  );
  return { template, responseId: response.id };
}
