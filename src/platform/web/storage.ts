import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../keyValueStorage';

const store = createStore('inkfield', 'entries');

/**
 * A browser can close a tab's database connection, as Safari does in the background. AsyncStorage's
 * web adapter then fails every later write, whereas idb-keyval opens the database again.
 */
export const storage: KeyValueStorage = {
  getItem: async key => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: key => del(key, store),
  getAllKeys: () => keys<string>(store),
  async getMany(itemKeys) {
    const values = await getMany<string | undefined>(itemKeys, store);
    return Object.fromEntries(
      itemKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  removeMany: itemKeys => delMany(itemKeys, store),
};
