import { ProviderKind } from '../Constants/enums';

export const BALANCE_FIELDS = ['total', 'granted', 'toppedUp'];
export const QUOTA_FIELDS = ['quotaLimit', 'used', 'remaining'];

/**
 * Returns which groups of a snapshot's fields apply to a card: the account
 * balance, the key's quota, or both. Before any values are known, it returns
 * the group that the provider kind usually reports.
 */
export function getBalanceSections(providerKind, snapshot) {
  const hasAnyAmount = fields =>
    fields.some(field => Number.isFinite(snapshot?.[field]));
  const hasBalance = hasAnyAmount(BALANCE_FIELDS);
  const hasQuota = hasAnyAmount(QUOTA_FIELDS) || Boolean(snapshot?.isUnlimited);

  if (hasBalance || hasQuota) {
    return { hasBalance, hasQuota };
  }
  const isRelay = providerKind === ProviderKind.RELAY;
  return { hasBalance: !isRelay, hasQuota: isRelay };
}

/** Returns the snapshot's quota windows, or its overall limit as one window. */
export function listQuotaWindows({ windows, quotaLimit, used, remaining }) {
  if (windows.length > 0 || quotaLimit === null) {
    return windows;
  }
  return [
    { period: 'total', limit: quotaLimit, used, remaining, resetsAt: null },
  ];
}
