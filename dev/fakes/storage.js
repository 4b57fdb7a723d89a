import { addFailureInjection } from './failureInjection';

export const READ_METHODS = ['getItem', 'getMany', 'getAllKeys'];
export const WRITE_METHODS = ['setItem', 'setMany', 'removeItem', 'removeMany'];

/** AsyncStorage over `entries`, a Map of key to text. */
export function createFakeStorage(entries = new Map()) {
  const getValue = key => entries.get(key) ?? null;

  return {
    entries,
    ...addFailureInjection({
      getItem: getValue,
      getMany: keys =>
        Object.fromEntries(keys.map(key => [key, getValue(key)])),
      getAllKeys: () => [...entries.keys()],
      setItem(key, value) {
        entries.set(key, value);
      },
      setMany(values) {
        Object.keys(values).forEach(key => entries.set(key, values[key]));
      },
      removeItem(key) {
        entries.delete(key);
      },
      removeMany(keys) {
        keys.forEach(key => entries.delete(key));
      },
    }),
  };
}
