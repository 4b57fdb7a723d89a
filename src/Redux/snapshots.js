import { v4 as createUuid } from 'uuid';
import { createFailedReading } from '../Api/balanceReading';
import { BalanceStatus, FailureReason } from '../Constants/enums';
import { balanceSnapshotSchema, pickFields } from '../Storage/recordSchemas';
import { getAvailableAmount } from '../Utils/balanceSummary';

/** Failures that occur before any request is sent. */
const LOCAL_REASONS = [FailureReason.OFFLINE, FailureReason.KEYCHAIN_LOCKED];

/** The time of the last request for the balance, or null. */
export function getLastAttemptTime(snapshot) {
  if (!snapshot) {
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

/**
 * Turns a reading that skipped the token route into the billing routes' own
 * result, no limit or a rejected key. It stays partial when `previous`, which
 * may be undefined, has an amount that only the token route can update.
 */
export function resolveSkippedReading(previous, reading) {
  if (reading.reason !== FailureReason.INTERVAL_SKIPPED) {
    return reading;
  }
  const isOk = reading.status === BalanceStatus.OK;
  if (!isOk && previous?.status === BalanceStatus.AUTH_ERROR) {
    return createFailedReading(previous.reason, reading.format);
  }
  if (getAvailableAmount(previous) !== null) {
    return reading;
  }
  return isOk
    ? { ...reading, reason: null }
    : createFailedReading(FailureReason.KEY_REJECTED, reading.format);
}

function applyFailedReading(previous, { status, reason, format }) {
  // Replacing auth_error would let refresh-when-opened retry a rejected key.
  if (
    previous.status === BalanceStatus.AUTH_ERROR &&
    status === BalanceStatus.NETWORK_ERROR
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

/** Keeps the amounts and their time, and replaces an outdated failure. */
function applyPartialReading(previous, reading) {
  if (previous.status === BalanceStatus.OK) {
    return previous;
  }
  return reading.status === BalanceStatus.OK
    ? { ...previous, status: BalanceStatus.OK, reason: null, failedAt: null }
    : applyFailedReading(previous, reading);
}

/** Returns the card's snapshot after `reading`; `previous` may be undefined. */
export function applyReading(cardId, previous, reading) {
  if (previous && reading.reason === FailureReason.INTERVAL_SKIPPED) {
    return applyPartialReading(previous, reading);
  }
  if (previous && reading.status !== BalanceStatus.OK) {
    return applyFailedReading(previous, reading);
  }
  return createSnapshot(cardId, reading);
}
