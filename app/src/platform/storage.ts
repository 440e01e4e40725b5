import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { KeyValue } from './key-value';

/** Android cannot read back a value over 2 MB, and a character takes up to 3 bytes. */
const partLength = 500_000;

const partKeys = (key: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${key}#${index}`);

const storedPartKeys = async (key: string) =>
  partKeys(key, Number(await AsyncStorage.getItem(key)));

function split(value: string): string[] {
  if (value.length <= partLength) return [value];
  // Half of a surrogate pair would not survive the trip through UTF-8.
  const end = (value.codePointAt(partLength - 1) ?? 0) > 0xffff ? partLength - 1 : partLength;
  return [value.slice(0, end), ...split(value.slice(end))];
}

/** Each operation takes two steps, which must not interleave with another's. */
const inTurn = pLimit(1);

/** Holds values of any length: the key holds a count of parts, stored beside it. */
export const storage: KeyValue = {
  getItem: (key) =>
    inTurn(async () => {
      const keys = await storedPartKeys(key);
      if (keys.length === 0) return null;
      return (await AsyncStorage.multiGet(keys)).map(([, part]) => part).join('');
    }),
  setItem: (key, value) =>
    inTurn(async () => {
      const parts = split(value);
      const spare = (await storedPartKeys(key)).slice(parts.length);
      await AsyncStorage.multiSet([
        [key, String(parts.length)],
        ...parts.map((part, index): [string, string] => [`${key}#${index}`, part]),
      ]);
      if (spare.length > 0) await AsyncStorage.multiRemove(spare);
    }),
  removeItem: (key) =>
    inTurn(async () => AsyncStorage.multiRemove([key, ...(await storedPartKeys(key))])),
};
