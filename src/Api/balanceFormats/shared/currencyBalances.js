const MAX_OTHER_BALANCE_COUNT = 4;

// Positive, negative, zero, then missing.
const TOTAL_SIGN_ORDER = [1, -1, 0, null];

function getSignRank({ total }) {
  return TOTAL_SIGN_ORDER.indexOf(total === null ? null : Math.sign(total));
}

// The server's order varies between requests, so it must not decide a tie.
function compareBalances(first, second) {
  return (
    getSignRank(first) - getSignRank(second) ||
    Number(second.currency === 'USD') - Number(first.currency === 'USD') ||
    String(first.currency).localeCompare(String(second.currency))
  );
}

/**
 * Maps one balance per currency, [{currency, total, granted, toppedUp}], to
 * fields of a reading. Currencies are never added.
 */
export function summarizeBalances(balances) {
  const [primary, ...others] = [...balances].sort(compareBalances);
  return {
    ...primary,
    otherBalances: others
      .filter(({ total }) => total !== null && total !== 0)
      .slice(0, MAX_OTHER_BALANCE_COUNT),
  };
}
