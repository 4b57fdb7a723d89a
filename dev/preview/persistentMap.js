import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A Map that survives reloads. It writes through to AsyncStorage's web build,
 * which uses IndexedDB: localStorage is too small for 30 days of results.
 * `set` and `delete` resolve once the change is durable.
 * `seedEntries`, when given, replaces the stored entries.
 */
export async function openPersistentMap(name, seedEntries) {
  const database = createAsyncStorage(`preview-${name}`);
  if (seedEntries) {
    await database.clear();
    await database.setMany(
      mapValues(Object.fromEntries(seedEntries), JSON.stringify),
    );
  }
  const stored = await database.getMany(await database.getAllKeys());
  const entries = new Map(Object.entries(mapValues(stored, JSON.parse)));

  return {
    get: key => entries.get(key),
    keys: () => entries.keys(),
    async set(key, value) {
      await database.setItem(key, JSON.stringify(value));
      entries.set(key, value);
    },
    async delete(key) {
      await database.removeItem(key);
      entries.delete(key);
    },
  };
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );
}
