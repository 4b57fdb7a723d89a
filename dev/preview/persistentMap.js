import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/**
 * A Map that survives reloads. It writes through to AsyncStorage's web build,
 * which uses IndexedDB: localStorage is too small for 30 days of results.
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
    set(key, value) {
      entries.set(key, value);
      database.setItem(key, JSON.stringify(value));
    },
    delete(key) {
      entries.delete(key);
      database.removeItem(key);
    },
  };
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );
}
