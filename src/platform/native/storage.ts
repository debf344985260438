import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { runSerially } from '../../utils/runSerially';
import type { KeyValueStorage } from '../keyValueStorage';

/** Android writes a row of any size, but reads none over 2 MB. This is at most 1.5 MB as UTF-8. */
const MAX_PART_LENGTH = 500_000;
/** Starts each part that another follows, and separates a key from its part index. */
const PART_MARKER = '\u001F';

const rows = createAsyncStorage('inkfield');

function getPartKey(key: string, partIndex: number): string {
  return partIndex === 0 ? key : `${key}${PART_MARKER}${partIndex}`;
}

function splitValue(
  key: string,
  value: string,
  partIndex = 0,
): Record<string, string> {
  const partKey = getPartKey(key, partIndex);
  if (value.length <= MAX_PART_LENGTH) {
    return { [partKey]: value };
  }
  const endsInsideSurrogatePair =
    (value.codePointAt(MAX_PART_LENGTH - 1) ?? 0) > 0xffff;
  const length = MAX_PART_LENGTH - Number(endsInsideSurrogatePair);
  return {
    [partKey]: PART_MARKER + value.slice(0, length),
    ...splitValue(key, value.slice(length), partIndex + 1),
  };
}

async function readParts(key: string, partIndex = 0): Promise<string | null> {
  const part = await rows.getItem(getPartKey(key, partIndex));
  return part?.startsWith(PART_MARKER)
    ? part.slice(1) + ((await readParts(key, partIndex + 1)) ?? '')
    : part;
}

/** Also removes the parts that an earlier, longer value left. */
async function removeParts(key: string): Promise<void> {
  const partKeys = [key];
  while ((await rows.getItem(getPartKey(key, partKeys.length))) !== null) {
    partKeys.push(getPartKey(key, partKeys.length));
  }
  await rows.removeMany(partKeys);
}

/** AsyncStorage, with a long value split into rows that are written together. */
export function createStorage(): KeyValueStorage {
  const getItem: KeyValueStorage['getItem'] = key =>
    runSerially(key, () => readParts(key));
  const removeItem: KeyValueStorage['removeItem'] = key =>
    runSerially(key, () => removeParts(key));
  return {
    getItem,
    removeItem,
    setItem: (key, value) =>
      runSerially(key, () => rows.setMany(splitValue(key, value))),
    getAllKeys: async () =>
      (await rows.getAllKeys()).filter(key => !key.includes(PART_MARKER)),
    getMany: async keys =>
      Object.fromEntries(
        await Promise.all(
          keys.map(async key => [key, await getItem(key)] as const),
        ),
      ),
    async removeMany(keys) {
      await Promise.all(keys.map(removeItem));
    },
  };
}
