import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { fromBufferPromise } from 'yauzl';
import { insertGeneratedResponses } from '../../dev/bulkResponses';
import { generateZip } from '../../server/src/export/zip';
import { withTemporaryDirectory } from '../../server/src/media/temporaryFiles';
import { HOUR_MS } from '../../server/src/utils/time';
import {
  createClient,
  downloadFile,
  publishTemplate,
  signUpOwner,
  submitAnswers,
} from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFakeServer } from '../../test/fakeServer';
import { readCsv, readZip } from '../../test/readExport';
import { submitFullRecord } from '../../test/records';
import { waitUntil } from '../../test/waitUntil';

let server;
let owner;
let template;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
});
beforeEach(async () => {
  template = await publishTemplate(
    owner,
    buildTemplateInput([
      buildQuestion('longText', { label: 'Text' }),
      buildQuestion('number', { label: 'Number' }),
    ]),
  );
});
afterAll(() => server.stop());

const downloadExport = (query = 'format=csv') =>
  downloadFile(owner.client, `/templates/${template.id}/export?${query}`);
const submitValues = (textValue, numberValue?, respondentName?) =>
  submitAnswers(
    server,
    template,
    [
      { questionId: template.questions[0].id, textValue },
      { questionId: template.questions[1].id, numberValue },
    ],
    { respondentName },
  );

test.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)'])(
  'the text %s stays text, and −5 stays a number',
  async text => {
    await submitValues(text, -5, text);
    expect(readCsv(await downloadExport())).toMatchObject([
      { 'Submitted by': `'${text}`, Text: `'${text}`, Number: '-5' },
    ]);
  },
);

test('the CSV has a byte order mark, and keeps accents, quotes and line breaks', async () => {
  const text = 'Zoë said "yes", then;\nleft';
  await submitValues(text);
  const content = await downloadExport();
  expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(content)).toMatchObject([
    { 'Submitted by': 'Anonymous', Text: text, Number: '' },
  ]);
});

test('a locale with a decimal comma gets the separators that its Excel expects', async () => {
  await submitValues('a', -1.5);
  expect(String(await downloadExport('locale=de-DE'))).toMatch(
    /;"a";-1,5\r\n$/,
  );
  expect(String(await downloadExport('locale=en-GB'))).toMatch(
    /,"a",-1\.5\r\n$/,
  );
});

test('an export follows the search and the dates, with times in the given zone', async () => {
  const ids = [
    await submitValues('Cracked mirror'),
    await submitValues('Fine'),
  ];
  await submitValues('Cracked lamp');
  await server.context.database.Response.update(
    { submittedAt: new Date('2026-03-13T11:30:00Z') },
    { where: { id: ids } },
  );
  const query =
    'search=cracked&startDate=2026-03-14&endDate=2026-03-14&timeZone=Pacific/Auckland';

  const content = await downloadExport(query);
  expect(readCsv(content)).toMatchObject([
    {
      'Response ID': ids[0],
      'Submitted (Pacific/Auckland)': '2026-03-14 00:30:00',
    },
  ]);
  expect(
    (await readZip(await downloadExport(`${query}&format=zip`))).get(
      'responses.csv',
    ),
  ).toEqual(content);
});

test('questions with the same label get distinct headers', async () => {
  template = await publishTemplate(
    owner,
    buildTemplateInput(
      ['Kitchen', 'Walls', 'Walls', 'Hall', 'Walls'].map(label =>
        buildQuestion(label === 'Walls' ? 'shortText' : 'section', { label }),
      ),
    ),
  );
  expect(String(await downloadExport())).toMatch(
    /,"Kitchen: Walls","Kitchen: Walls \(2\)","Hall: Walls"\r\n$/,
  );
});

test('an export of several pages has each response once, with its own answers', async () => {
  const responseCount = 2500;
  await insertGeneratedResponses(server.context, template, {
    responseCount,
    seed: 1,
    dayCount: 1,
    endTime: new Date(),
  });
  const numberAnswers = await server.context.database.Answer.findAll({
    where: { questionId: template.questions[1].id },
    raw: true,
  });

  const rows = readCsv(await downloadExport());
  expect(rows).toHaveLength(responseCount);
  expect(
    Object.fromEntries(
      rows
        .filter(row => row.Number)
        .map(row => [row['Response ID'], Number(row.Number)]),
    ),
  ).toEqual(
    Object.fromEntries(
      numberAnswers.map(answer => [answer.responseId, answer.numberValue]),
    ),
  );
});

test('the ZIP holds the CSV and exactly the files that it names', async () => {
  const record = await submitFullRecord(server, owner);
  template = record.template;
  const contentsByName = await readZip(await downloadExport('format=zip'));
  const [row] = readCsv(contentsByName.get('responses.csv'));
  expect(row).toMatchObject({
    'Submitted by': 'Zoë Martin',
    Vehicle: 'TRK-2041',
    Odometer: '128450',
    Tires: 'Worn',
    Body: 'Damaged; Other: Mud flap',
    Condition: '3',
    Date: '2027-03-14',
    'Evidence: Photos (captions)': '2: Front left tire',
  });

  const fileNames = ['Photos', 'Walk-around', 'Signature'].flatMap(label =>
    row[`Evidence: ${label}`].split('\n'),
  );
  const { answers } = (
    await owner.client.get(`/responses/${record.responseId}`)
  ).data;
  const storedContents = await Promise.all(
    answers
      .filter(answer => answer.media)
      .map(({ media }) => downloadFile(owner.client, media.url)),
  );
  expect([...contentsByName.keys()]).toEqual(['responses.csv', ...fileNames]);
  expect(fileNames.map(name => contentsByName.get(name))).toEqual(
    storedContents,
  );
});

test('a file that is gone from storage is listed, and the rest is exported', async () => {
  const record = await submitFullRecord(server, owner);
  template = record.template;
  const { database, mediaStorage } = server.context;
  const video = await database.Media.findOne({
    where: { ownerResponseId: record.responseId, kind: 'video' },
  });
  await mediaStorage.deleteObjects([video.fileKey]);

  const contentsByName = await readZip(await downloadExport('format=zip'));
  expect(contentsByName.size).toBe(5);
  expect(String(contentsByName.get('missing-files.txt'))).toMatch(
    /Walk-around - 1\.webm\r\n$/,
  );
});

test('a cancelled download closes the file that was being read', async () => {
  ({ template } = await submitFullRecord(server, owner));
  const endlessFile = new Readable({
    read: size => endlessFile.push(Buffer.alloc(size)),
  });
  jest
    .spyOn(server.context.mediaStorage, 'readObject')
    .mockResolvedValueOnce(endlessFile);

  const { data: body } = await owner.client.get(
    `/templates/${template.id}/export?format=zip`,
    { responseType: 'stream' },
  );
  await waitUntil('the file is being read', () => endlessFile.readableDidRead);
  body.destroy();

  await waitUntil('the file is closed', () => endlessFile.destroyed);
  expect(server.logLines.join()).not.toContain('Request failed');
});

test('a storage failure ends the download with an error, not with a short archive', async () => {
  ({ template } = await submitFullRecord(server, owner));
  jest
    .spyOn(server.context.mediaStorage, 'readObject')
    .mockResolvedValueOnce(Readable.from([Buffer.alloc(10)]))
    .mockRejectedValueOnce(new Error('Storage is unreachable'));
  await expect(downloadExport('format=zip')).rejects.toThrow();
});

test('an archive of more than 65,535 entries is readable, with checksums', async () => {
  const content = Buffer.from('content');
  const entries = Array.from({ length: 66_000 }, (_, index) => ({
    name: `é${index}`,
    content: [content],
  }));
  const archive = await fromBufferPromise(
    await withTemporaryDirectory(directory =>
      buffer(generateZip(entries, '2027-03-14', path.join(directory, 'spool'))),
    ),
  );
  const { value: entry } = await archive.eachEntry().next();
  expect(archive.entryCount).toBe(66_000);
  expect([
    entry.fileName,
    entry.crc32,
    entry.getLastModDate().getDate(),
  ]).toEqual(['é0', crc32(content), 14]);
});

test('a download link has a safe file name, needs no token, grants only its query, and expires', async () => {
  template = await publishTemplate(
    owner,
    buildTemplateInput([buildQuestion('date')], {
      title: `../A/B: "C"? #1 ${'检'.repeat(100)}`,
    }),
  );
  const { data: file } = await owner.client.post(
    `/templates/${template.id}/export-link`,
    {
      format: 'csv',
      search: "Zoë's 50% & more",
    },
  );
  const getStatus = async url => (await createClient(server).get(url)).status;

  expect(file.fileName).toMatch(
    /^A B C 1 检{24} - Responses - \d{4}-\d\d-\d\d\.csv$/,
  );
  expect(await getStatus(file.url)).toBe(200);
  expect(await getStatus(file.url.replace('format=csv', 'format=zip'))).toBe(
    401,
  );
  server.advanceClock(HOUR_MS);
  expect(await getStatus(file.url)).toBe(401);
});
