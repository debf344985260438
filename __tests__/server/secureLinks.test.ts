import { createClient, signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/fakeServer';
import { submitFullRecord } from '../../test/records';

let server;
let owner;
let viewer;
let record;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
  viewer = createClient(server);
});
beforeEach(async () => {
  record = await submitFullRecord(server, owner);
});
afterAll(() => server.stop());

const createLink = async (body?) =>
  (await owner.client.post(`/responses/${record.responseId}/secure-link`, body))
    .data;

/** Returns the URLs of the page, the record, the PDF, a photo and its thumbnail. */
async function listLinkUrls({ url, secureToken }) {
  const { props } = (await viewer.get(url)).data;
  const { media } = props.record.answers.find(answer => answer.media);
  return [
    url,
    `/secure/${secureToken}`,
    props.pdfUrl,
    media.url,
    media.thumbnailUrl,
  ];
}

const getStatuses = urls =>
  Promise.all(urls.map(async url => (await viewer.get(url)).status));

test('revoking ends the page, its media and its PDF, and a new link has a new token', async () => {
  const link = await createLink();
  const urls = await listLinkUrls(link);
  expect(link.secureToken).toMatch(/^[A-Za-z0-9]{32}$/);
  expect(await getStatuses(urls)).toEqual(Array(5).fill(200));

  await owner.client.post(`/secure/${link.secureToken}/revoke`);
  expect(await getStatuses(urls)).toEqual(Array(5).fill(404));

  const newLink = await createLink();
  expect(await getStatuses([newLink.url, link.url])).toEqual([200, 404]);
});

test('concurrent and repeated requests return one link', async () => {
  const links = await Promise.all([createLink(), createLink(), createLink()]);
  expect(links).toEqual(Array(3).fill(await createLink()));
});

test('only the owner can revoke a link', async () => {
  const { url, secureToken } = await createLink();
  const otherOwner = await signUpOwner(server);
  expect((await viewer.post(`/secure/${secureToken}/revoke`)).status).toBe(401);
  expect(
    (await otherOwner.client.post(`/secure/${secureToken}/revoke`)).status,
  ).toBe(404);
  expect((await viewer.get(url)).status).toBe(200);
});

test('the links of a deleted template stop until it is restored', async () => {
  const urls = await listLinkUrls(await createLink());
  await owner.client.delete(`/templates/${record.template.id}`);
  expect(await getStatuses(urls)).toEqual(Array(5).fill(404));
  await owner.client.post(`/templates/${record.template.id}/restore`);
  expect(await getStatuses(urls)).toEqual(Array(5).fill(200));
});

test('a link reveals neither the owner nor the media of another response', async () => {
  const { secureToken } = await createLink();
  const otherRecord = await submitFullRecord(server, owner);
  const { answers } = (
    await owner.client.get(`/responses/${otherRecord.responseId}`)
  ).data;

  const recordJson = JSON.stringify(
    (await viewer.get(`/secure/${secureToken}`)).data,
  );
  for (const privateText of [
    owner.user.id,
    owner.user.email,
    record.template.shareSlug,
    'signature=',
  ]) {
    expect(recordJson).not.toContain(privateText);
  }
  expect(
    await getStatuses([
      `/secure/${secureToken}/media/${answers.at(-1).mediaId}`,
      `/secure/${secureToken}/media/abc`,
      `/r/${secureToken.slice(1)}`,
      '/r/%00',
    ]),
  ).toEqual([404, 404, 404, 404]);
  expect((await owner.client.post('/secure/%00/revoke')).status).toBe(404);
});

test('the token reaches no log, referrer, cache or search index', async () => {
  const link = await createLink();
  const urls = await listLinkUrls(link);
  const replies = await Promise.all(urls.map(url => viewer.get(url)));
  await owner.client.post(`/secure/${link.secureToken}/revoke`);
  replies.push(await viewer.get(link.url));

  for (const { headers } of replies) {
    expect({ ...headers }).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  }
  expect(server.logLines.join()).toContain('/r/:token');
  expect(server.logLines.join()).not.toContain(link.secureToken);
});

test.each([
  ['de-CH,de;q=0.9', 'de-CH'],
  ['*, en_US, fr;q=0.5', 'fr'],
  ['', undefined],
])(
  'Accept-Language %j gives the locale %s, in the zone of the link',
  async (header, locale) => {
    const { url } = await createLink({ timeZone: 'Pacific/Auckland' });
    const { data } = await viewer.get(url, {
      headers: { 'Accept-Language': header },
    });
    expect(data.props.displayLocale).toEqual({
      locale,
      timeZone: 'Pacific/Auckland',
    });
  },
);

test('public PDFs are rate limited per address', async () => {
  const { secureToken } = await createLink();
  const { rateLimiter } = server.context;
  await Promise.allSettled(
    Array.from({ length: 30 }, () =>
      rateLimiter.consume('publicPdfPerAddress', '127.0.0.1'),
    ),
  );
  const { status } = await viewer.get(`/secure/${secureToken}/pdf`);
  await rateLimiter.reset('publicPdfPerAddress', '127.0.0.1');
  expect(status).toBe(429);
});
