const CORRUPT_KEY_PREFIX = 'corrupt.';

export const isCorruptKey = key => key.startsWith(CORRUPT_KEY_PREFIX);

/**
 * Wraps `storage` with entries that are staged until a write succeeds. Reads
 * see staged entries. The caller serializes all calls.
 */
export function createWriteBuffer(storage) {
  let stagedEntries = {};
  let corruptCopyCount = 0;

  return {
    async getMany(keys) {
      const entries = await storage.getMany(keys);
      return Object.fromEntries(
        keys.map(key => [key, stagedEntries[key] ?? entries[key]]),
      );
    },

    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return [...new Set([...keys, ...Object.keys(stagedEntries)])];
    },

    stageEntry(key, text) {
      stagedEntries[key] = text;
    },

    /** Stages both, so the copy and the overwrite share one transaction. */
    stageRepair(key, corruptText, repairedText) {
      stagedEntries[`${CORRUPT_KEY_PREFIX}${key}.${Date.now()}`] = corruptText;
      stagedEntries[key] = repairedText;
      corruptCopyCount += 1;
    },

    getCorruptCopyCount: () => corruptCopyCount,

    hasStagedEntries: () => Object.keys(stagedEntries).length > 0,

    /** Writes the staged entries and `entries` in one transaction. */
    async writeEntries(entries) {
      await storage.setMany({ ...stagedEntries, ...entries });
      stagedEntries = {};
    },
  };
}
