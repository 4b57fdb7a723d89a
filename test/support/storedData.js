export function readStored(storage, key) {
  return JSON.parse(storage.entries.get(key));
}

/** The keys of the storage or keychain fake that start with `prefix`. */
export function listKeys({ entries }, prefix) {
  return [...entries.keys()].filter(key => key.startsWith(prefix));
}
