import { millisecondsInDay } from 'date-fns/constants';
import {
  RECENT_RESULT_COUNT,
  RESULT_RETENTION_DAYS,
} from '../Constants/limits';
import { parseJson } from '../Utils/parseJson';
import { isValidCheckResult } from './recordSchemas';

// A partition is the key `checkResults.<cardId>.<UTC day>`, which holds that
// day's results in the order in which they were recorded.
const PARTITION_PREFIX = 'checkResults';

const getUtcDay = time => new Date(time).toISOString().slice(0, 10);

const getOldestRetainedDay = () =>
  getUtcDay(Date.now() - RESULT_RETENTION_DAYS * millisecondsInDay);

function getPartitionKey({ cardId, startedAt }) {
  return `${PARTITION_PREFIX}.${cardId}.${getUtcDay(startedAt)}`;
}

function parsePartitionKeys(keys) {
  return keys
    .filter(key => key.startsWith(`${PARTITION_PREFIX}.`))
    .map(key => {
      const [, cardId, day] = key.split('.');
      return { key, cardId, day };
    });
}

/**
 * Each card's unexpired partition keys, newest first. Days after today come
 * last: they were written before the clock moved backwards.
 */
function groupKeysByCard(keys) {
  const today = getUtcDay(Date.now());
  const oldestDay = getOldestRetainedDay();
  const partitions = parsePartitionKeys([...keys].sort().reverse());
  const keysByCard = new Map();
  for (const { cardId, key } of [
    ...partitions.filter(({ day }) => day >= oldestDay && day <= today),
    ...partitions.filter(({ day }) => day > today),
  ]) {
    if (!keysByCard.has(cardId)) {
      keysByCard.set(cardId, []);
    }
    keysByCard.get(cardId).push(key);
  }
  return keysByCard;
}

function parsePartition(buffer, key, text) {
  const list = parseJson(text ?? '[]');
  const results = Array.isArray(list) ? list.filter(isValidCheckResult) : [];
  if (!Array.isArray(list) || results.length < list.length) {
    buffer.stageRepair(key, text, JSON.stringify(results));
  }
  return results;
}

/** Resolves to one array of valid results for each of `keys`. */
async function readPartitions(buffer, keys) {
  const entries = await buffer.getMany(keys);
  return keys.map(key => parsePartition(buffer, key, entries[key]));
}

async function listCardKeys(buffer, cardId) {
  const prefix = `${PARTITION_PREFIX}.${cardId}.`;
  return (await buffer.getAllKeys()).filter(key => key.startsWith(prefix));
}

export function findExpiredKeys(keys) {
  const oldestDay = getOldestRetainedDay();
  return parsePartitionKeys(keys)
    .filter(({ day }) => day < oldestDay)
    .map(({ key }) => key);
}

export function findKeysByCard(keys, matchesCardId) {
  return parsePartitionKeys(keys)
    .filter(({ cardId }) => matchesCardId(cardId))
    .map(({ key }) => key);
}

/** Stages all of `results`, or none when the read rejects. */
export async function stageResults(buffer, results) {
  const keys = [...new Set(results.map(getPartitionKey))];
  const partitions = await readPartitions(buffer, keys);
  for (const result of results) {
    partitions[keys.indexOf(getPartitionKey(result))].push(result);
  }
  keys.forEach((key, index) =>
    buffer.stageEntry(key, JSON.stringify(partitions[index])),
  );
}

/** Recent results by card id, newest first, from one partition per card. */
export async function readNewestPartitions(buffer, cardIds) {
  const keysByCard = groupKeysByCard(await buffer.getAllKeys());
  const checkedCardIds = cardIds.filter(cardId => keysByCard.has(cardId));
  const partitions = await readPartitions(
    buffer,
    checkedCardIds.map(cardId => keysByCard.get(cardId)[0]),
  );
  return Object.fromEntries(
    checkedCardIds.map((cardId, index) => [
      cardId,
      partitions[index].slice(-RECENT_RESULT_COUNT).reverse(),
    ]),
  );
}

/** The card's last RECENT_RESULT_COUNT results, newest first. */
export async function readRecentResults(buffer, cardId) {
  const cardKeys = await listCardKeys(buffer, cardId);
  const keys = groupKeysByCard(cardKeys).get(cardId) ?? [];
  let results = [];
  for (const key of keys) {
    const [partition] = await readPartitions(buffer, [key]);
    results = results.concat(partition.reverse());
    if (results.length >= RECENT_RESULT_COUNT) {
      break;
    }
  }
  return results.slice(0, RECENT_RESULT_COUNT);
}

/** The card's results from `sinceMs` until now, oldest first. */
export async function readResultRange(buffer, cardId, sinceMs) {
  const since = new Date(sinceMs).toISOString();
  const now = new Date().toISOString();
  const firstDay = getUtcDay(sinceMs);
  const keys = parsePartitionKeys((await listCardKeys(buffer, cardId)).sort())
    .filter(({ day }) => day >= firstDay)
    .map(({ key }) => key);
  return (await readPartitions(buffer, keys))
    .flat()
    .filter(({ startedAt }) => startedAt >= since && startedAt <= now)
    .sort((first, second) => (first.startedAt < second.startedAt ? -1 : 1));
}
