import { fireEvent, screen } from '@testing-library/react-native';
import { publishTemplate, signUpPremiumOwner } from '../../test/apiClient';
import { drawStroke, finishDrawing } from '../../test/app/capture';
import { startFakeServer } from '../../test/app/fakeServer';
import { renderApp } from '../../test/app/renderApp';
import {
  buildQuestion,
  buildTemplateInput,
  buildTextQuestions,
} from '../../test/factories';

let server;
beforeAll(async () => {
  server = await startFakeServer();
});
afterAll(() => server.stop());

test('an open Signature Pad keeps its strokes when its question leaves the rendered window', async () => {
  const { shareSlug } = await publishTemplate(
    await signUpPremiumOwner(server),
    buildTemplateInput([
      buildQuestion('signature'),
      ...buildTextQuestions(200),
    ]),
  );
  await renderApp(server, { path: `/f/${shareSlug}` });
  const button = await screen.findByRole('button', { name: 'Add signature' });
  await fireEvent(button, 'touchStart');
  await fireEvent.press(button);
  await drawStroke();

  await fireEvent.scroll(screen.getByLabelText('Item 1'), {
    nativeEvent: { contentOffset: { y: 30_000 } },
  });
  await screen.findByLabelText('Item 170');
  expect(screen.queryByLabelText('Item 15')).toBeNull();

  await finishDrawing('Accept');
  expect(
    await screen.findByRole('img', { name: 'Your signature' }),
  ).toBeOnTheScreen();
});
