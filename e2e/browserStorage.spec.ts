import { attachPhoto, getMediaQuestion } from './support/capture';
import { openFillPage, submitForm, waitUntilUsable } from './support/fill';
import { expect } from './support/fixtures';
import { test } from './support/offline';

function countStoredFiles(page) {
  return page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('inkfield-media').onsuccess = ({ target }) => {
          const request = target.result
            .transaction('files')
            .objectStore('files')
            .count();
          request.onsuccess = () => resolve(request.result);
        };
      }),
  );
}

async function reloadWhenSaved(page) {
  await expect(page.getByText('Saved on this device')).not.toHaveAttribute(
    'aria-busy',
    'true',
  );
  await page.reload();
  await waitUntilUsable(page);
}

test('answers are saved again after the browser closes the database connection', async ({
  page,
  baseURL,
  template,
}) => {
  await openFillPage(page, template);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: baseURL,
    storageTypes: 'indexeddb',
  });

  await page.getByLabel('Site').pressSequentially('Depot');
  await reloadWhenSaved(page);

  await expect(page.getByRole('textbox', { name: 'Site' })).toHaveValue(
    'Depot',
  );
});

test('a day-old file that no draft references is deleted, and the draft’s own is kept', async ({
  page,
  template,
  listStoredAnswers,
}) => {
  await openFillPage(page, template);
  await attachPhoto(getMediaQuestion(page, 'Damage'));
  await page.evaluate(() => {
    indexedDB.open('inkfield-media').onsuccess = ({ target }) =>
      target.result
        .transaction('files', 'readwrite')
        .objectStore('files')
        .put({ file: new Blob(['orphan']), storedAtMs: Date.now() }, 'orphan');
  });
  await expect.poll(() => countStoredFiles(page)).toBe(2);

  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await reloadWhenSaved(page);

  await expect.poll(() => countStoredFiles(page)).toBe(1);
  await submitForm(page);
  expect(await listStoredAnswers()).toEqual([['photo']]);
});

test('a page that is not a secure context says so', async ({
  page,
  template,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto(template.shareUrl);
  await expect(page.getByText(/needs a secure connection/)).toBeVisible();
});

test('a photo is kept and sent where IndexedDB refuses a Blob, as in a private Safari tab', async ({
  page,
  template,
  listStoredAnswers,
}) => {
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (value.file instanceof Blob) {
        throw new DOMException(
          'Error preparing Blob/File data',
          'UnknownError',
        );
      }
      return put.call(this, value, key);
    };
  });
  await openFillPage(page, template);
  await attachPhoto(getMediaQuestion(page, 'Damage'));
  await reloadWhenSaved(page);
  await submitForm(page);
  expect(await listStoredAnswers()).toEqual([['photo']]);
});
