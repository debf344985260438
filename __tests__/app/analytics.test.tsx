import { screen, waitFor, within } from '@testing-library/react-native';
import Share from 'react-native-share';
import { publishAnsweredSurvey } from '../../test/analytics';
import { signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import { pressButton, pressControl } from '../../test/app/interactions';
import { reportNetworkState } from '../../test/app/network';
import { renderApp } from '../../test/app/renderApp';

const THREE_ROWS = [
  ['Good', 5],
  ['Worn', 2],
  ['Good', 4],
];

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

async function openAnalytics(targetServer, rows) {
  const owner = await signUpOwner(targetServer);
  const { id } = await publishAnsweredSurvey(targetServer, owner, rows);
  await renderApp(targetServer, { session: owner, path: `/app/forms/${id}` });
  await pressControl('link', 'Analytics');
}

test('acceptance check 11: Survey analytics', async () => {
  await openAnalytics(server, THREE_ROWS);
  const card = within(await screen.findByLabelText('Condition'));
  const counts = card
    .getAllByRole('button')
    .map(bar => Number(within(bar).getByText(/^\d+$/).props.children));
  expect(counts).toEqual([2, 1, 0]);
  expect(
    card.getByText('Percentages are of the 3 who answered.'),
  ).toBeOnTheScreen();
});

test('pressing a bar filters the other charts and the texts, until the filter is cleared', async () => {
  await openAnalytics(server, THREE_ROWS);
  await screen.findByText('Remark 2');
  await pressButton('Good: 2, 67%');
  await screen.findByRole('button', { name: 'Rated 2: 0, 0%' });
  expect(screen.getByText('4.5')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Worn: 1, 33%' }),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText('Remark 2').length).toBe(0));

  await pressButton('Clear filter: Condition Good');
  expect(await screen.findByText('Remark 2')).toBeOnTheScreen();
});

test('text answers are paged, and one opens its response', async () => {
  await openAnalytics(server, [...THREE_ROWS, ...THREE_ROWS]);
  await screen.findByText('4 of 6 answers');
  await pressButton('Show more');
  await pressControl('link', /Remark 1/);
  expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
});

test('Export PDF opens the share sheet with the report', async () => {
  await openAnalytics(server, THREE_ROWS);
  await screen.findByText('Remark 1');
  await pressButton('Export PDF');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringMatching(/Report\.pdf$/) }),
    ),
  );
});

test('a survey without responses offers to share it', async () => {
  await openAnalytics(server, []);
  await screen.findByText('No responses yet');
  expect(screen.getByRole('link', { name: 'Share' })).toBeOnTheScreen();
});

test('offline, a new filter asks for a connection instead of showing unfiltered figures', async () => {
  const stoppedServer = await startFakeServer();
  await openAnalytics(stoppedServer, THREE_ROWS);
  await screen.findByText('Remark 1');
  await stoppedServer.stop();
  reportNetworkState(false);

  await pressButton('Good: 2, 67%');
  await screen.findByText('This needs a connection');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.queryByText('Total responses')).toBeNull();
});
