import { readFileSync } from 'node:fs';
import { downloadFile } from '@dr.pogodin/react-native-fs';
import { screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { createClient, signUpOwner, submitAnswers } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { readCsv } from '../../test/readExport';
import { readPdf } from '../../test/readPdf';
import {
  FULL_RECORD_TEXTS,
  SIGNATURE_SIZE,
  submitFullRecord,
} from '../../test/records';

let server;
let owner;
let record;
beforeAll(async () => {
  server = await startFakeServer();
  owner = await signUpOwner(server);
});
beforeEach(async () => {
  record = await submitFullRecord(server, owner);
  Share.open.mockClear();
});
afterAll(() => server.stop());

const openResponses = (target = server) =>
  renderApp(target, {
    session: owner,
    path: `/app/forms/${record.template.id}/responses`,
  });

async function openResponseDetail(target?) {
  await openResponses(target);
  await pressControl('link', /Zoë Martin/);
  await screen.findByText('The left mirror is cracked.');
}

async function readSharedFile() {
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{ url, type }] = Share.open.mock.lastCall;
  return { type, content: readFileSync(decodeURI(url.replace('file://', ''))) };
}

test('acceptance check 8: Secure link revoke', async () => {
  await openResponseDetail();
  await pressButton('Secure Link');
  await pressButton('Create link');
  const url = (await screen.findByText(/\/r\/\w{32}$/)).props.children;
  expect((await createClient(server).get(url)).data.name).toBe('record');

  await pressButton('Revoke link');
  await pressButton('Revoke');
  await screen.findByText(/The link was revoked/);

  const { status, data: page } = await createClient(server).get(url);
  expect(status).toBe(404);
  expect(page.props.message).toContain('not found');
});

test('acceptance check 9: PDF export', async () => {
  await openResponseDetail();
  await pressButton('Export PDF');

  const { type, content } = await readSharedFile();
  const { text, imageSizes } = readPdf(content);
  expect(type).toBe('application/pdf');
  for (const expectedText of FULL_RECORD_TEXTS) {
    expect(text).toContain(expectedText);
  }
  expect(imageSizes).toContainEqual(SIGNATURE_SIZE);
});

test('a failed download shows a message and shares nothing, and Retry exports', async () => {
  downloadFile.mockReturnValueOnce({
    promise: Promise.resolve({ statusCode: 503 }),
  });
  await openResponseDetail();
  await pressButton('Export PDF');
  await screen.findByText(/could not be downloaded/);
  expect(Share.open).not.toHaveBeenCalled();

  await pressButton('Retry');
  expect((await readSharedFile()).type).toBe('application/pdf');
});

test('a search narrows both the list and the export', async () => {
  await submitAnswers(server, record.template, []);
  await openResponses();
  await screen.findByText('Anonymous');
  await fillField('Search responses', 'mirror');
  await waitFor(() => expect(screen.queryByText('Anonymous')).toBeNull());

  await pressButton('Export');
  await pressButton('Export CSV');
  expect(readCsv((await readSharedFile()).content)).toMatchObject([
    { 'Response ID': record.responseId },
  ]);
});

test('the photo viewer steps through the images of a record', async () => {
  await openResponseDetail();
  await pressButton('Enlarge: Photos, photo 1');
  await screen.findByText('1 of 3');
  await pressButton('Next photo');
  expect(
    await screen.findByRole('img', { name: 'Front left tire' }),
  ).toBeOnTheScreen();
});

test('deleting a response returns to a list without it', async () => {
  await openResponseDetail();
  await pressButton('Delete response');
  await pressButton('Delete');
  expect(await screen.findByText('No responses yet')).toBeOnTheScreen();
});

test('an opened record reopens offline, where exporting says that it needs a connection', async () => {
  const stoppedServer = await startFakeServer();
  await stoppedServer.stop();
  await openResponseDetail();
  await screen.unmount();

  await openResponseDetail(stoppedServer);
  await pressButton('Export PDF');
  expect(
    await screen.findByText(/Exporting needs a connection/),
  ).toBeOnTheScreen();
});
