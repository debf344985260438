import {
  downloadFile,
  grantPremium,
  publishTemplate,
  signUpOwner,
  startResponse,
  submitAnswers,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import {
  createJpeg,
  createPng,
  readFixture,
  uploadMedia,
} from '../../test/mediaUpload';
import { readPdf } from '../../test/readPdf';
import {
  FULL_RECORD_TEXTS,
  PHOTO_SIZE,
  POSTER_SIZE,
  SIGNATURE_SIZE,
  submitFullRecord,
} from '../../test/records';

let server;
let owner;
let fullRecord;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
  fullRecord = await submitFullRecord(server, owner);
});
afterAll(() => server.stop());

const downloadPdf = (responseId, query = '') =>
  downloadFile(owner.client, `/responses/${responseId}/pdf?${query}`);

async function renderTexts(texts) {
  const questions = texts.map(() => buildQuestion('longText'));
  const template = await publishTemplate(owner, buildTemplateInput(questions));
  const answers = questions.map(({ id }, index) => ({
    questionId: id,
    textValue: texts[index],
  }));
  return downloadPdf(await submitAnswers(server, template, answers));
}

test('the PDF has the title, zoned times, every answer and image, and page numbers', async () => {
  const { text, imageSizes } = readPdf(
    await downloadPdf(
      fullRecord.responseId,
      'locale=en-US&timeZone=Asia/Tokyo',
    ),
  );
  for (const expectedText of [
    'Site inspection',
    'Evidence',
    'Page 1 of',
    ...FULL_RECORD_TEXTS,
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).toMatch(/Submitted \w+ \d+, \d+, \d+:\d+ [AP]M GMT\+9/);
  expect(text).toMatch(/Video, 0:0[1-9]/);
  expect(imageSizes).toEqual([
    PHOTO_SIZE,
    PHOTO_SIZE,
    POSTER_SIZE,
    SIGNATURE_SIZE,
  ]);
});

test.each([
  ['en-US', 'America/Los_Angeles', 612, 'Mar 14, 2027'],
  ['en-NZ', 'Pacific/Auckland', 595, '14 Mar 2027'],
  ['de', 'Europe/Berlin', 595, '14. März 2027'],
])(
  'in %s and %s the page is %d points wide and the date is %s',
  async (locale, timeZone, pageWidth, dateText) => {
    const pdf = readPdf(
      await downloadPdf(
        fullRecord.responseId,
        `locale=${locale}&timeZone=${timeZone}`,
      ),
    );
    expect(pdf.pageWidth).toBe(pageWidth);
    expect(pdf.text).toContain(dateText);
  },
);

test('every supported script is drawn with the bundled fonts and no empty box', async () => {
  const content = await renderTexts([
    '轮胎磨损严重 輪胎',
    'タイヤが摩耗',
    '타이어가 마모',
    'الإطار تالف',
    'הצמיג שחוק',
    'टायर क्षतिग्रस्त है',
    'ยางสึกหรอ น้ำมัน',
    'Привет Ελλάδα Tiếng Việt 👍',
  ]);
  const fontFamilies = new Set(
    content.toString('latin1').match(/(?<=\/BaseFont ?\/[A-Z]{6}\+)\w+/g),
  );
  // Noto Sans has Devanagari too, so that family is needed only where a system copy lacks it.
  fontFamilies.delete('NotoSansDevanagari');

  expect(readPdf(content).missingGlyphCount).toBe(0);
  expect([...fontFamilies].sort()).toEqual([
    'NotoEmoji',
    ...['', 'Arabic', 'Hebrew', 'JP', 'KR', 'SC', 'Thai'].map(
      script => `NotoSans${script}`,
    ),
  ]);
});

test('other living scripts and check marks have no empty box', async () => {
  const content = await renderTexts([
    'বাংলা தமிழ் తెలుగు ગુજરાતી ਪੰਜਾਬੀ ಕನ್ನಡ മലയാളം සිංහල',
    'ខ្មែរ ລາວ မြန်မာ አማርኛ հայերեն ქართული ✓ ✗ ☐',
  ]);
  expect(readPdf(content).missingGlyphCount).toBe(0);
});

test('a character that no font has is drawn as a box and does not fail the PDF', async () => {
  expect(
    readPdf(await renderTexts(['\u{50000}'])).missingGlyphCount,
  ).toBeGreaterThan(0);
});

test.each([
  ['Arabic', 'الإطار FIRST تالف LAST'],
  ['Hebrew', 'הצמיג FIRST שחוק LAST'],
])('%s runs from right to left', async (_script, answer) => {
  const { textRuns } = readPdf(await renderTexts([answer]));
  const findRightEdge = word =>
    textRuns.find(run => run.text.includes(word)).rightEdge;
  expect(findRightEdge('FIRST')).toBeGreaterThan(findRightEdge('LAST'));
});

test('markup stays text, and long answers stay whole and on the page', async () => {
  const markup = '#image("x") $x^2$ *bold* <a> @b // "c" \\ --';
  const { text, textRuns, pageWidth } = readPdf(
    await renderTexts([
      markup,
      'W'.repeat(5000),
      '!'.repeat(500),
      'Q\n'.repeat(200),
    ]),
  );
  expect(text).toContain(markup);
  expect([/W/g, /!/g, /Q/g].map(pattern => text.match(pattern).length)).toEqual(
    [5000, 500, 200],
  );
  expect(Math.max(...textRuns.map(run => run.rightEdge))).toBeLessThan(
    pageWidth - 40,
  );
});

test('a skipped question is marked, and one hidden by its condition is left out', async () => {
  const walls = buildQuestion('singleChoice', { label: 'Walls' });
  const template = await publishTemplate(
    owner,
    buildTemplateInput([
      walls,
      buildQuestion('photo', {
        label: 'Damage',
        visibilityCondition: {
          questionId: walls.id,
          operator: 'equals',
          value: 'Damaged',
        },
      }),
      buildQuestion('shortText', { label: 'Notes' }),
    ]),
  );
  const id = await submitAnswers(server, template, [
    { questionId: walls.id, choiceValues: ['Good'] },
  ]);
  expect(readPdf(await downloadPdf(id)).text).toContain(
    'Walls Good Notes Not answered',
  );
});

test('a HEIC photo and a video without a poster are both shown', async () => {
  const questions = [buildQuestion('photo'), buildQuestion('video')];
  const response = await startResponse(
    server,
    await publishTemplate(owner, buildTemplateInput(questions)),
  );
  const answers = [];
  for (const { id: questionId, type: kind } of questions) {
    const content = readFixture(kind === 'photo' ? 'photo.heic' : 'h264.mp4');
    answers.push({
      questionId,
      mediaId: await uploadMedia(response, { questionId, kind, content }),
    });
  }
  await response.client.post(`/responses/${response.id}/submit`, { answers });

  const { text, imageSizes } = readPdf(await downloadPdf(response.id));
  expect(imageSizes).toHaveLength(1);
  expect(text).toContain('Video, 0:02');
});

async function renderPhotos(photos) {
  const question = buildQuestion('photo', { maxPhotoCount: photos.length });
  const questionId = question.id;
  const response = await startResponse(
    server,
    await publishTemplate(owner, buildTemplateInput([question])),
  );
  const answers = [];
  for (const content of photos) {
    const mediaId = await uploadMedia(response, {
      questionId,
      kind: 'photo',
      content,
    });
    answers.push({ questionId, mediaId });
  }
  await response.client.post(`/responses/${response.id}/submit`, { answers });
  return readPdf(await downloadPdf(response.id));
}

test('a large set of photos is reduced to print size', async () => {
  const photos = await Promise.all(
    Array.from({ length: 9 }, (_, index) =>
      createJpeg({ width: 2048, height: 512, color: `#${index}00` }),
    ),
  );
  expect((await renderPhotos(photos)).imageSizes).toEqual(
    Array(9).fill({ width: 1280, height: 320 }),
  );
});

test('a JPEG that was accepted with invalid scan parameters is shown', async () => {
  const photo = await createJpeg();
  const spectralEndOffset = photo.indexOf(Buffer.of(0xff, 0xda)) + 12;
  photo[spectralEndOffset] = 64;
  expect((await renderPhotos([photo])).imageSizes).toEqual([
    { width: 640, height: 480 },
  ]);
});

async function uploadLogo(size) {
  await grantPremium(server, owner);
  await owner.client.putForm(
    '/account/logo',
    { file: new File([await createPng(size)], 'logo.png') },
    { env: { FormData } },
  );
}

test('a PDF never shows the logo of an earlier document', async () => {
  for (const width of [100, 200, 300]) {
    const size = { width, height: width };
    await uploadLogo(size);
    expect(readPdf(await renderTexts(['Text'])).imageSizes).toEqual([size]);
  }
});

test('the logo is in the PDF and the shared record only while the plan is premium', async () => {
  const logoSize = { width: 300, height: 100 };
  await uploadLogo(logoSize);
  const { data: link } = await owner.client.post(
    `/responses/${fullRecord.responseId}/secure-link`,
  );
  const readBranding = async () => [
    readPdf(await downloadPdf(fullRecord.responseId)).imageSizes[0],
    (await owner.client.get(`/secure/${link.secureToken}`)).data.logoUrl,
  ];
  expect(await readBranding()).toEqual([
    logoSize,
    expect.stringContaining('/logos/'),
  ]);

  await server.context.database.User.update(
    { planRenewsAt: new Date(0) },
    { where: { id: owner.user.id } },
  );
  expect(await readBranding()).toEqual([PHOTO_SIZE, null]);
});
