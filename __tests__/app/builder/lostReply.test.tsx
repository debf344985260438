import { screen } from '@testing-library/react-native';
import { signUpOwner } from '../../../test/apiClient';
import { startFakeServer } from '../../../test/app/fakeServer';
import { fillField, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { startFaultProxy } from '../../../test/faultProxy';

let server, proxy;
beforeAll(async () => {
  server = await startFakeServer();
  proxy = await startFaultProxy(server);
});
afterAll(async () => {
  await proxy.stop();
  await server.stop();
});

test('Retry after the reply to the first Save was lost leaves one form, with the latest edits', async () => {
  const owner = await signUpOwner(server);
  await renderApp(proxy, { session: owner, path: '/app/builder' });
  await fillField('Title', 'First');
  proxy.setFaults(({ method }) =>
    method === 'POST' ? 'dropReply' : undefined,
  );
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });

  proxy.setFaults();
  await fillField('Title', 'Retried');
  await pressButton('Retry');
  await screen.findByText('All changes saved');

  const { data } = await owner.client.get('/templates');
  expect(data.items).toMatchObject([{ title: 'Retried' }]);
});
