import { BalanceStatus, FailureReason } from '../Constants/enums';

const STATUS_BY_REASON = {
  [FailureReason.KEY_REJECTED]: BalanceStatus.AUTH_ERROR,
  [FailureReason.KEY_EXPIRED]: BalanceStatus.AUTH_ERROR,
  [FailureReason.KEY_EXHAUSTED]: BalanceStatus.AUTH_ERROR,
  [FailureReason.UNKNOWN_FORMAT]: BalanceStatus.UNSUPPORTED,
  [FailureReason.INVALID_URL]: BalanceStatus.UNSUPPORTED,
  [FailureReason.INSECURE_URL]: BalanceStatus.UNSUPPORTED,
};

export function getFailureStatus(reason) {
  return STATUS_BY_REASON[reason] ?? BalanceStatus.NETWORK_ERROR;
}

/** A provider or network failure. It never carries response text. */
export class BalanceError extends Error {
  constructor(reason, httpStatus = null) {
    super(`Balance request failed: reason=${reason}, httpStatus=${httpStatus}`);
    this.name = 'BalanceError';
    this.reason = reason;
    this.status = getFailureStatus(reason);
    this.httpStatus = httpStatus;
  }
}

/** Resolves to {value} or, for a BalanceError, {error}. Other errors are bugs. */
export async function settleRequest(promise) {
  try {
    return { value: await promise };
  } catch (error) {
    if (error instanceof BalanceError) {
      return { error };
    }
    throw error;
  }
}
