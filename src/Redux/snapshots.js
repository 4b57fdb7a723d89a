import { v4 as createUuid } from 'uuid';
import { BalanceStatus, FailureReason } from '../Constants/enums';
import { balanceSnapshotSchema, pickFields } from '../Storage/recordSchemas';

/** Failures that occur before any request is sent. */
const LOCAL_REASONS = [FailureReason.OFFLINE, FailureReason.KEYCHAIN_LOCKED];

/** The reading of a refresh that sent no request. */
export function createFailedReading(status, reason) {
  return {
    status,
    reason,
    currency: null,
    total: null,
    granted: null,
    toppedUp: null,
    quotaLimit: null,
    used: null,
    remaining: null,
    isUnlimited: false,
    limitPeriod: null,
    windows: [],
    otherBalances: [],
    expiresAt: null,
    format: null,
    tokenRouteRequestedAt: null,
  };
}

/** The time of the last complete attempt to read the balance, or null. */
export function getLastAttemptTime(snapshot) {
  if (!snapshot || snapshot.reason === FailureReason.INTERVAL_SKIPPED) {
    return null;
  }
  return LOCAL_REASONS.includes(snapshot.reason)
    ? snapshot.fetchedAt
    : snapshot.failedAt ?? snapshot.fetchedAt;
}

function createSnapshot(cardId, reading) {
  const now = new Date().toISOString();
  const isOk = reading.status === BalanceStatus.OK;
  return pickFields(balanceSnapshotSchema, {
    ...reading,
    id: createUuid(),
    cardId,
    fetchedAt: isOk ? now : null,
    failedAt: isOk ? null : now,
    rawNote: null,
  });
}

/** A reading without the token route is partial, so existing amounts stay. */
function applySkippedReading(previous, reading) {
  const hasRecovered =
    previous.status === BalanceStatus.NETWORK_ERROR &&
    reading.status === BalanceStatus.OK;
  if (!hasRecovered) {
    return previous;
  }
  return previous.fetchedAt === null
    ? createSnapshot(previous.cardId, reading)
    : { ...previous, status: BalanceStatus.OK, reason: null, failedAt: null };
}

function applyFailedReading(previous, { status, reason, format }) {
  // Replacing auth_error would let refresh-when-opened retry a rejected key.
  if (
    previous.status === BalanceStatus.AUTH_ERROR &&
    LOCAL_REASONS.includes(reason)
  ) {
    return previous;
  }
  return {
    ...previous,
    status,
    reason,
    failedAt: new Date().toISOString(),
    format: format ?? previous.format,
  };
}

/** Returns the card's snapshot after `reading`; `previous` may be undefined. */
export function applyReading(cardId, previous, reading) {
  if (previous && reading.reason === FailureReason.INTERVAL_SKIPPED) {
    return applySkippedReading(previous, reading);
  }
  if (previous && reading.status !== BalanceStatus.OK) {
    return applyFailedReading(previous, reading);
  }
  return createSnapshot(cardId, reading);
}
