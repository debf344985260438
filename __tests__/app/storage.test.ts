import { MEGABYTE } from '@inkfield/core';
import { createNativeServices } from '../../src/platform/native';
import { deviceStorage } from '../../test/app/deviceStorage';

const { storage } = createNativeServices({ serverUrl: '' });
const LONG_VALUE = `a${'😀'.repeat(MEGABYTE)}${'語'.repeat(MEGABYTE)}`;

// Android stores a row as UTF-8, and cannot read one that exceeds its 2 MB CursorWindow.
beforeAll(() => {
  const { getItem } = deviceStorage;
  jest.spyOn(deviceStorage, 'getItem').mockImplementation(async key => {
    const value = await getItem(key);
    if (Buffer.byteLength(value ?? '') > 2 * MEGABYTE) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value && Buffer.from(value).toString();
  });
});
afterEach(() => deviceStorage.clear());

test('a value over 2 MB reads back whole, under one key', async () => {
  await storage.setItem('draft', LONG_VALUE);
  const { draft, missing } = await storage.getMany(['draft', 'missing']);
  expect(
    [await storage.getItem('draft'), draft].map(value => value === LONG_VALUE),
  ).toEqual([true, true]);
  expect(missing).toBeNull();
  expect(await storage.getAllKeys()).toEqual(['draft']);
});

test('a long value can be shortened, and its removal leaves no row', async () => {
  await storage.setItem('draft', LONG_VALUE);
  await storage.setItem('draft', 'short');
  expect(await storage.getItem('draft')).toBe('short');

  await storage.removeMany(['draft']);
  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
