import {
  fetchAnalytics,
  publishSurvey,
  replaceQuestions,
} from '../../test/analytics';
import {
  createClient,
  downloadFile,
  signUpPremiumOwner,
  startResponse,
  submitAnswers,
  unwrapReply,
} from '../../test/apiClient';
import { buildQuestion } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { createJpeg, uploadMedia } from '../../test/mediaUpload';
import { readPdf } from '../../test/readPdf';

let server;
let owner;
let clockMs = Date.now();
beforeAll(async () => {
  server = await startFakeServer({
    dependencies: { clock: { now: () => new Date(clockMs) } },
  });
  owner = await signUpPremiumOwner(server);
});
afterAll(() => server.stop());

async function listPages(template, question, filter = {}) {
  const pages = [];
  let cursor;
  do {
    const page = unwrapReply(
      await owner.client.get(
        `/analytics/${template.id}/questions/${question.id}/answers`,
        { params: { ...filter, cursor, limit: 2 } },
      ),
    );
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

function listTexts(pages) {
  return pages.map(page => page.map(answer => answer.textValue));
}

async function submitPhotos(template, { id: questionId }, captions) {
  clockMs += 1000;
  const response = await startResponse(server, template);
  const answers = [];
  for (const textValue of captions) {
    const mediaId = await uploadMedia(response, {
      questionId,
      kind: 'photo',
      content: await createJpeg(),
    });
    answers.push({ questionId, mediaId, textValue });
  }
  unwrapReply(
    await response.client.post(`/responses/${response.id}/submit`, { answers }),
  );
}

describe('answer pages', () => {
  test('responses of the same millisecond each appear once', async () => {
    const question = buildQuestion('date');
    const template = await publishSurvey(owner, [question]);
    const responseIds = await Promise.all(
      Array.from({ length: 5 }, () =>
        submitAnswers(server, template, [
          { questionId: question.id, dateValue: '2027-03-14' },
        ]),
      ),
    );
    const answers = (await listPages(template, question)).flat();
    expect(answers.map(answer => answer.responseId).sort()).toEqual(
      responseIds.sort(),
    );
    expect(answers[0].dateValue).toBe('2027-03-14');
  });

  test('texts are newest first and follow the filter; a choice question lists "Other"', async () => {
    const [choice, text] = [
      buildQuestion('singleChoice', { allowOther: true }),
      buildQuestion('longText'),
    ];
    const template = await publishSurvey(owner, [choice, text]);
    const values = [
      { choiceValues: ['Good'] },
      { textValue: 'Missing' },
      { choiceValues: ['Good'] },
    ];
    for (const [index, value] of values.entries()) {
      clockMs += 1000;
      await submitAnswers(server, template, [
        { questionId: choice.id, ...value },
        { questionId: text.id, textValue: `Note ${index}` },
      ]);
    }
    const otherFilter = { filterQuestionId: choice.id };
    expect(listTexts(await listPages(template, text))).toEqual([
      ['Note 2', 'Note 1'],
      ['Note 0'],
    ]);
    expect(
      listTexts(
        await listPages(template, text, {
          ...otherFilter,
          filterValue: 'Good',
        }),
      ),
    ).toEqual([['Note 2', 'Note 0']]);
    expect(listTexts(await listPages(template, text, otherFilter))).toEqual([
      ['Note 1'],
    ]);
    expect(
      listTexts(await listPages(template, text, { endDate: '2000-01-01' })),
    ).toEqual([[]]);
    expect(listTexts(await listPages(template, choice))).toEqual([['Missing']]);
  });

  test('several photos count as one answer, and keep their order across pages', async () => {
    const question = buildQuestion('photo', { maxPhotoCount: 3 });
    const template = await publishSurvey(owner, [question]);
    await submitPhotos(template, question, ['Roof']);
    await submitPhotos(template, question, ['Front', 'Side', 'Back']);

    expect((await fetchAnalytics(owner, template)).questions).toMatchObject([
      { answerCount: 2, mediaCount: 4, skippedCount: 0 },
    ]);
    const pages = await listPages(template, question);
    expect(listTexts(pages)).toEqual([
      ['Front', 'Side'],
      ['Back', 'Roof'],
    ]);
    const thumbnail = await createClient(server).get(
      pages[0][0].media.thumbnailUrl,
    );
    expect(thumbnail.headers['content-type']).toBe('image/jpeg');
  });
});

describe('report PDF', () => {
  test('it has the figures, sections, removed options, texts and thumbnails', async () => {
    const choice = buildQuestion('singleChoice', { label: 'Walls' });
    const [number, text, photo] = ['number', 'longText', 'photo'].map(type =>
      buildQuestion(type),
    );
    const section = buildQuestion('section', {
      label: 'Details',
      visibilityCondition: {
        questionId: choice.id,
        operator: 'equals',
        value: 'Worn',
      },
    });
    const template = await publishSurvey(owner, [
      choice,
      photo,
      number,
      section,
      text,
    ]);
    for (const [option, numberValue] of [
      ['Good', 1000],
      ['Good', 1000],
      ['Worn', 2000.5],
    ]) {
      await submitAnswers(server, template, [
        { questionId: choice.id, choiceValues: [option] },
        { questionId: number.id, numberValue },
        { questionId: text.id, textValue: '#panic() *stays* text' },
      ]);
    }
    await submitPhotos(template, photo, ['Ceiling']);
    await replaceQuestions(owner, template, [
      { ...choice, options: ['Sound', 'Worn'] },
      photo,
      number,
      section,
      text,
    ]);

    const pdf = readPdf(
      await downloadFile(
        owner.client,
        `/analytics/${template.id}/pdf?locale=en-US`,
      ),
    );
    for (const expectedText of [
      'Tenant survey',
      'Total responses 4',
      'Sound 0 0%',
      'Worn 1 33%',
      'Good (removed) 2 67%',
      'Percentages are of the 3 who answered.',
      'Mean 1,333.5',
      'Details Shown when “Walls” is “Worn”.',
      '1 answered · 0 skipped · 3 not asked',
      '#panic() *stays* text',
      'Ceiling',
    ]) {
      expect(pdf.text).toContain(expectedText);
    }
    expect(pdf.imageSizes).toEqual([{ width: 400, height: 300 }]);
  });

  test('its link needs no token, and cannot be altered', async () => {
    const choice = buildQuestion('singleChoice', {
      options: ['Café & bar’s “A+”', "It's 50% off"],
    });
    const template = await publishSurvey(owner, [choice]);
    const { url } = unwrapReply(
      await owner.client.post(`/analytics/${template.id}/pdf-link`, {
        filterQuestionId: choice.id,
        filterValue: choice.options[0],
      }),
    );
    const guest = createClient(server);
    expect(readPdf(await downloadFile(guest, url)).text).toMatch(
      /Only responses with this answer\s+A singleChoice question\s+Café & bar/,
    );
    expect(
      (await guest.get(url.replace('filterValue', 'ignored'))).status,
    ).toBe(401);
  });
});
