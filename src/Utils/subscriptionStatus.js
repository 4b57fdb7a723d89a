function getStatusName({ active, inTrial, wasActive }) {
  if (active) {
    return inTrial ? 'trial' : 'active';
  }
  return wasActive ? 'expired' : 'free';
}

/**
 * Returns `{ status, periodEndsAt }`. periodEndsAt is null unless it is in the
 * future: Android reports no date, and a billing grace period has a past one.
 */
export function getSubscriptionStatus(entitlement, now) {
  const { active, expiresAt } = entitlement;
  const hasFutureEnd = active && expiresAt && new Date(expiresAt) > now;
  return {
    status: getStatusName(entitlement),
    periodEndsAt: hasFutureEnd ? expiresAt : null,
  };
}
