import {
  COLLECTION_KEYS,
  parseCollections,
  serializeCollection,
} from './collections';
import {
  findExpiredKeys,
  findKeysByCard,
  readNewestPartitions,
  readRecentResults,
  readResultRange,
  stageResults,
} from './resultPartitions';
import { createWriteBuffer, isCorruptKey } from './writeBuffer';

const SCHEMA_VERSION = '1';

export class NewerVersionError extends Error {}

function createDatabase(storage, buffer, initialRecords) {
  let writtenRecords = initialRecords;
  let unstagedResults = [];

  function getChangedEntries(records) {
    const changedEntries = {};
    for (const key of COLLECTION_KEYS) {
      if (records[key] !== writtenRecords[key]) {
        const text = serializeCollection(key, records[key]);
        if (text !== serializeCollection(key, writtenRecords[key])) {
          changedEntries[key] = text;
        }
      }
    }
    return changedEntries;
  }

  async function removeKeys(keys) {
    if (keys.length > 0) {
      await storage.removeMany(keys);
    }
  }

  return {
    /** Writes the collections that changed, and everything staged. */
    async writeRecords(records) {
      const entries = getChangedEntries(records);
      if (Object.keys(entries).length > 0 || buffer.hasStagedEntries()) {
        await buffer.writeEntries({
          schemaVersion: SCHEMA_VERSION,
          ...entries,
        });
      }
      writtenRecords = records;
    },

    addResult(result) {
      unstagedResults.push(result);
    },

    /** Stages the added results for the next writeRecords call. */
    async stageAddedResults() {
      const resultCount = unstagedResults.length;
      if (resultCount > 0) {
        await stageResults(
          buffer,
          unstagedResults.filter(({ cardId }) => writtenRecords.cards[cardId]),
        );
        unstagedResults = unstagedResults.slice(resultCount);
      }
    },

    readRecentResults: cardId => readRecentResults(buffer, cardId),

    readResultsSince: (cardId, sinceMs) =>
      readResultRange(buffer, cardId, sinceMs),

    async removeCardResults(cardId) {
      const keys = await storage.getAllKeys();
      await removeKeys(findKeysByCard(keys, id => id === cardId));
    },

    /**
     * Removes expired results. Results without a card stay while a corrupt
     * copy exists, since that copy may hold the card.
     */
    async pruneResults() {
      const keys = await buffer.getAllKeys();
      const hasCorruptCopy = keys.some(isCorruptKey);
      const orphanedKeys = hasCorruptCopy
        ? []
        : findKeysByCard(keys, cardId => !writtenRecords.cards[cardId]);
      await removeKeys([...findExpiredKeys(keys), ...orphanedKeys]);
      return { hasCorruptCopy };
    },

    getCorruptCopyCount: buffer.getCorruptCopyCount,
  };
}

/**
 * Reads and validates what launch needs, and writes nothing. Rejects when a
 * read fails, and with NewerVersionError for data from a later app version.
 * The caller serializes calls to `database`.
 */
export async function openDatabase(storage) {
  const buffer = createWriteBuffer(storage);
  const entries = await storage.getMany(['schemaVersion', ...COLLECTION_KEYS]);
  const version = entries.schemaVersion ?? SCHEMA_VERSION;
  if (Number(version) > Number(SCHEMA_VERSION)) {
    throw new NewerVersionError(
      `schemaVersion ${version} is newer than ${SCHEMA_VERSION}`,
    );
  }
  if (version !== SCHEMA_VERSION) {
    buffer.stageRepair('schemaVersion', version, SCHEMA_VERSION);
  }

  const { records, corruptKeys } = parseCollections(entries);
  for (const key of corruptKeys) {
    buffer.stageRepair(
      key,
      entries[key],
      serializeCollection(key, records[key]),
    );
  }

  return {
    records,
    recentResults: await readNewestPartitions(
      buffer,
      Object.keys(records.cards),
    ),
    database: createDatabase(storage, buffer, records),
  };
}
