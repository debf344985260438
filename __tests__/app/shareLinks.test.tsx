import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { publishTemplate, signUpOwner } from '../../test/apiClient';
import { startFakeServer } from '../../test/app/fakeServer';
import { fillField, pressButton } from '../../test/app/interactions';
import { renderApp } from '../../test/app/renderApp';
import { buildQuestion, buildTemplateInput } from '../../test/factories';

const EMPTY_HOME_TEXT = 'No forms yet. Create one.';

let server, responder, siteTemplate, vehicleTemplate;
beforeAll(async () => {
  server = await startFakeServer();
  responder = await signUpOwner(server);
  const owner = await signUpOwner(server);
  [siteTemplate, vehicleTemplate] = await Promise.all(
    ['Site name', 'Vehicle number'].map(label =>
      publishTemplate(
        owner,
        buildTemplateInput([buildQuestion('shortText', { label })]),
      ),
    ),
  );
});
afterAll(() => server.stop());

async function deliverLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url }));
}

describe.each([
  ['signed in', () => responder, EMPTY_HOME_TEXT],
  ['signed out', () => undefined, 'Create an account'],
])('%s', (_name, getSession, firstScreenText) => {
  describe.each([
    ['a web link', ({ shareSlug }) => `${server.url}/f/${shareSlug}`],
    ['an inkfield:// link', ({ shareSlug }) => `inkfield://f/${shareSlug}`],
  ])('%s', (_name, getLink) => {
    test('opens its form at launch, and Back leads to the first screen', async () => {
      jest
        .spyOn(Linking, 'getInitialURL')
        .mockResolvedValueOnce(getLink(siteTemplate));
      await renderApp(server, { session: getSession() });
      expect(await screen.findByLabelText(/Site name/)).toBeOnTheScreen();

      await pressButton('Back');
      expect(await screen.findByText(firstScreenText)).toBeOnTheScreen();
    });

    test('opens its form while the app runs, also with a query string', async () => {
      await renderApp(server, { session: getSession() });
      await screen.findByText(firstScreenText);

      await deliverLink(`${getLink(siteTemplate)}?utm_source=mail`);
      expect(await screen.findByLabelText(/Site name/)).toBeOnTheScreen();
    });
  });

  test('opening the same link again keeps the answers on screen', async () => {
    const path = `/f/${siteTemplate.shareSlug}`;
    await renderApp(server, { session: getSession(), path });
    await fillField(/Site name/, 'North depot');
    await screen.findByText('Saved on this device');

    await deliverLink(server.url + path);
    expect(await screen.findByLabelText(/Site name/)).toHaveDisplayValue(
      'North depot',
    );
  });
});

test('a link that arrives while another form is open keeps that form’s answers', async () => {
  await renderApp(server, {
    session: responder,
    path: `/f/${siteTemplate.shareSlug}`,
  });
  await fillField(/Site name/, 'North depot');

  await deliverLink(`inkfield://f/${vehicleTemplate.shareSlug}`);
  expect(await screen.findByLabelText(/Vehicle number/)).toHaveDisplayValue('');

  await deliverLink(`inkfield://f/${siteTemplate.shareSlug}`);
  expect(await screen.findByDisplayValue('North depot')).toBeOnTheScreen();
});
