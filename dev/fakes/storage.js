import { addFailureInjection } from './failureInjection';

export const READ_METHODS = ['getItem', 'getMany', 'getAllKeys'];
export const WRITE_METHODS = ['setItem', 'setMany', 'removeItem', 'removeMany'];

/** AsyncStorage over `entries`, a Map of key to text whose writes may be async. */
export function createFakeStorage(entries = new Map()) {
  const getValue = key => entries.get(key) ?? null;

  return {
    entries,
    ...addFailureInjection({
      getItem: getValue,
      getMany: keys =>
        Object.fromEntries(keys.map(key => [key, getValue(key)])),
      getAllKeys: () => [...entries.keys()],
      async setItem(key, value) {
        await entries.set(key, value);
      },
      async setMany(values) {
        await Promise.all(
          Object.keys(values).map(key => entries.set(key, values[key])),
        );
      },
      async removeItem(key) {
        await entries.delete(key);
      },
      async removeMany(keys) {
        await Promise.all(keys.map(key => entries.delete(key)));
      },
    }),
  };
}
