import { BalanceStatus } from '../Constants/enums';
import { getFailureStatus } from './balanceError';

/** Returns a reading that has every key; absent `fields` are empty. */
export function createReading(fields) {
  return {
    status: BalanceStatus.OK,
    reason: null,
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
    ...fields,
  };
}

export function createFailedReading(reason, format = null) {
  return createReading({ status: getFailureStatus(reason), reason, format });
}
