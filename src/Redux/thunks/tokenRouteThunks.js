import { millisecondsInMinute } from 'date-fns/constants';
import { selectIsRefreshing, selectTokenRouteRecords } from '../selectors';
import { tokenRouteQueued, tokenRouteRequested } from '../slices/recordsSlice';

// The route allows 20 requests in 20 minutes, shared with the console login.
const TOKEN_ROUTE_INTERVAL_MS = 5 * millisecondsInMinute;

// The absolute value keeps a clock that moved backwards from blocking the route.
function isWithinInterval({ requestedAt }) {
  return (
    requestedAt !== null &&
    Math.abs(Date.now() - Date.parse(requestedAt)) < TOKEN_ROUTE_INTERVAL_MS
  );
}

function getQueueTime(record) {
  return record?.queuedAt ? Date.parse(record.queuedAt) : Infinity;
}

/**
 * Returns whether the card may request new-api's token route on `host` now.
 * Otherwise it queues the card. Cards refresh concurrently, so without the queue
 * the fastest one would take every interval.
 */
export function acquireTokenRoute(cardId, host) {
  return (dispatch, getState) => {
    const state = getState();
    const records = selectTokenRouteRecords(state);
    // A queued card that is not refreshing, such as a hidden one, blocks no other.
    const hasPriority = record =>
      selectIsRefreshing(state, record.cardId) &&
      getQueueTime(record) < getQueueTime(records[cardId]);
    const isAvailable = !Object.values(records)
      .filter(record => record.host === host)
      .some(record => isWithinInterval(record) || hasPriority(record));

    const payload = { cardId, host, now: new Date().toISOString() };
    dispatch(
      isAvailable ? tokenRouteRequested(payload) : tokenRouteQueued(payload),
    );
    return isAvailable;
  };
}
