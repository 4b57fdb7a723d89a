const LOW_REMAINING_FRACTION = 0.1;
const LOW_REMAINING_DAYS = 3;

/** Returns the lesser of the balance and the remaining quota, or null. */
export function getAvailableAmount(snapshot) {
  const amounts = [snapshot?.total, snapshot?.remaining].filter(
    Number.isFinite,
  );
  return amounts.length > 0 ? Math.min(...amounts) : null;
}

export function getRemainingFraction({ remaining, quotaLimit }) {
  if (!Number.isFinite(remaining) || !Number.isFinite(quotaLimit)) {
    return null;
  }
  return quotaLimit > 0 ? Math.min(Math.max(remaining / quotaLimit, 0), 1) : 0;
}

/**
 * Returns the one figure that a card shows, or null when there is none:
 * - `limit`: `amount` is left of `limit`
 * - `balance`: `amount` is left
 * - `unlimited`: no limit; `amount` is the usage, or null
 * - `usage`: `amount` is the usage; what is left is unknown
 */
export function getBalanceSummary(snapshot) {
  if (!snapshot) {
    return null;
  }
  const { currency, remaining, quotaLimit, used, isUnlimited } = snapshot;
  const summary = { currency, limit: null, remainingFraction: null };

  const amount = getAvailableAmount(snapshot);
  if (amount !== null) {
    const remainingFraction = getRemainingFraction(snapshot);
    return amount === remaining && remainingFraction !== null
      ? {
          kind: 'limit',
          amount,
          currency,
          limit: quotaLimit,
          remainingFraction,
        }
      : { ...summary, kind: 'balance', amount };
  }
  if (isUnlimited) {
    return { ...summary, kind: 'unlimited', amount: used };
  }
  return Number.isFinite(used)
    ? { ...summary, kind: 'usage', amount: used }
    : null;
}

/**
 * Zero and below is always low. Above zero, the card's `threshold` decides;
 * without one, low means under 10% of a limit or under 3 days of `forecast`.
 */
export function isLowBalance({ snapshot, threshold, forecast }) {
  const amount = getAvailableAmount(snapshot);
  if (amount === null) {
    return false;
  }
  if (amount <= 0) {
    return true;
  }
  if (Number.isFinite(threshold)) {
    return amount < threshold;
  }
  return (
    (getRemainingFraction(snapshot) ?? 1) < LOW_REMAINING_FRACTION ||
    (forecast?.remainingDays ?? Infinity) < LOW_REMAINING_DAYS
  );
}
