import { LIMITS } from '@inkfield/core';
import sharp from 'sharp';
import { setGrantedPlan } from '../../server/src/services/plans';
import {
  createClient,
  publishTemplate,
  signUpOwner,
  signUpPremiumOwner,
  submitAnswers,
  unwrapReply,
} from '../../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { listStoredKeys } from '../../test/mediaForm';
import { createJpeg, createPng } from '../../test/mediaUpload';

let server;
let guest;
beforeAll(async () => {
  server = await startFakeServer();
  guest = createClient(server);
});
afterAll(() => server.stop());

function uploadLogo({ client }, content) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'logo');
  return client.put('/account/logo', form);
}

test('the logo is on the fill page, the record page and the PDF only while the plan is premium', async () => {
  const owner = await signUpPremiumOwner(server);
  const { logoUrl } = unwrapReply(
    await uploadLogo(owner, await createPng({ width: 301, height: 97 })),
  );
  const template = await publishTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(12)),
  );
  const responseId = await submitAnswers(server, template, [
    { questionId: template.questions[0].id, textValue: 'Fine' },
  ]);
  const { secureToken } = unwrapReply(
    await owner.client.post(`/responses/${responseId}/secure-link`),
  );
  const fetchText = async url =>
    unwrapReply(await guest.get(url, { responseType: 'text' }));
  const findLogo = async () => [
    (await fetchText(`/f/${template.shareSlug}`)).includes(logoUrl),
    (await fetchText(`/r/${secureToken}`)).includes(logoUrl),
    /\/Width 301\b/.test(await fetchText(`/secure/${secureToken}/pdf`)),
  ];
  expect(await findLogo()).toEqual([true, true, true]);

  await setGrantedPlan(server.context, owner.user.id, 'free');
  expect(await findLogo()).toEqual([false, false, false]);
  expect(
    (await guest.get(`/forms/${template.shareSlug}`)).data.questions,
  ).toHaveLength(12);

  await setGrantedPlan(server.context, owner.user.id, 'premium');
  expect(await findLogo()).toEqual([true, true, true]);
});

test('a replaced or removed logo loses its URL and its file', async () => {
  const owner = await signUpPremiumOwner(server);
  const listFiles = () =>
    listStoredKeys(server.context.mediaStorage, owner.user.id);
  const first = unwrapReply(await uploadLogo(owner, await createPng()));
  const second = unwrapReply(
    await uploadLogo(owner, await createJpeg({ width: 4000, height: 1000 })),
  );
  const { data } = await guest.get(second.logoUrl, {
    responseType: 'arraybuffer',
  });
  expect(await sharp(data).metadata()).toMatchObject({
    format: 'png',
    width: 640,
    height: 160,
  });
  expect((await guest.get(first.logoUrl)).status).toBe(404);
  expect(await listFiles()).toHaveLength(1);

  expect((await owner.client.delete('/account/logo')).data.logoUrl).toBeNull();
  expect((await guest.get(second.logoUrl)).status).toBe(404);
  expect(await listFiles()).toEqual([]);
});

test('a free plan, a file that is no image and an oversized file are refused, and the logo stays', async () => {
  const freeReply = await uploadLogo(
    await signUpOwner(server),
    await createPng(),
  );
  expect(freeReply.data.code).toBe('premium_required');

  const owner = await signUpPremiumOwner(server);
  const { logoUrl } = unwrapReply(await uploadLogo(owner, await createPng()));
  expect((await uploadLogo(owner, 'plain text')).data.code).toBe(
    'invalid_media',
  );
  expect(
    (await uploadLogo(owner, Buffer.alloc(LIMITS.logoBytes + 1))).data.code,
  ).toBe('payload_too_large');
  expect((await guest.get(logoUrl)).status).toBe(200);
});
