import { createTemplate } from '../test/apiClient';
import { buildTemplateInput, buildTextQuestions } from '../test/factories';
import { expect, signIn, test } from './support/fixtures';
import { getButton } from './support/locators';

const MOVE_STEP_COUNT = 20;

test.use({ hasTouch: true });

test.beforeEach(async ({ page, owner }) => {
  const { id } = await createTemplate(
    owner,
    buildTemplateInput(buildTextQuestions(9)),
  );
  await signIn(page, owner, `/app/builder/${id}`);
  await expectOrder(page, '123456789');
});

function expectOrder(page, itemNumbers) {
  return expect(page.getByRole('button').getByText(/^Item \d$/)).toHaveText(
    [...itemNumbers].map(itemNumber => `Item ${itemNumber}`),
  );
}

async function getHandleCenter(page, index) {
  const { x, y, width, height } = await page
    .getByTestId('drag-handle')
    .nth(index)
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Calls `movePointer` once per frame, as a hand does. */
async function moveInSteps(page, start, end, movePointer) {
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await movePointer(
      start.x,
      start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT,
    );
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function swipeScreen(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  await moveInSteps(page, start, end, (x, y) =>
    dispatchTouch('touchMove', [{ x, y }]),
  );
  await dispatchTouch('touchEnd', []);
}

async function dragWithMouse(page, fromIndex, toIndex) {
  const start = await getHandleCenter(page, fromIndex);
  const end = await getHandleCenter(page, toIndex);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await moveInSteps(page, start, end, (x, y) => page.mouse.move(x, y));
  await page.mouse.up();
}

test('a mouse drags a question, also after the cards have shifted', async ({
  page,
}) => {
  await page.setViewportSize({ width: 600, height: 1800 });
  await dragWithMouse(page, 0, 2);
  await expectOrder(page, '231456789');

  await getButton(page, /^Item 4/).click();
  await getButton(page, 'Delete question').click();
  await getButton(page, /^Item 2/).click();
  await getButton(page, 'Delete question').hover();
  await dragWithMouse(page, 5, 2);
  await expectOrder(page, '23715689');
});

test('a finger drags by the handle, and scrolls anywhere else', async ({
  page,
}) => {
  const start = await getHandleCenter(page, 2);
  const end = await getHandleCenter(page, 0);
  await swipeScreen(page, start, end);
  await expectOrder(page, '312456789');

  await page.touchscreen.tap(start.x, start.y);
  await expect(page.getByText('Item 7')).not.toBeInViewport();
  await expect(page.locator('#question-list')).toHaveCSS('overflow-y', 'auto');
  await swipeScreen(page, { x: 200, y: 700 }, { x: 200, y: 200 });
  await expect(page.getByText('Item 7')).toBeInViewport();
  await expectOrder(page, '312456789');
});

test('the keyboard moves a question, and keeps its focus', async ({ page }) => {
  await getButton(page, /^Item 1/).press('Enter');
  await getButton(page, 'Move question down').press('Enter');
  await expectOrder(page, '213456789');
  await page.keyboard.press('Enter');
  await expectOrder(page, '231456789');
});
